import fc from 'fast-check';
import { expect, test } from 'vitest';
import { importFiles } from '../../src/import/import.js';
import { useFolders } from '../import/files.js';
import { BOOK, useBooks } from '../office/books.js';
import { describeOnPostgres } from '../support/databases.js';

// Few values, so that rows often meet stored entries.
const row = fc.record({
  section: fc.constantFrom('family', 'service'),
  title: fc.constantFrom('Daughter', 'तैनाती'),
  from: fc.constantFrom('', '2012-04-01'),
  Name: fc.constantFrom('', 'Asha', 'Usha', 'नीशा "N"'),
  Order: fc.constantFrom('', '1/2012', '2/2012'),
});
const rows = fc.array(row, { minLength: 1, maxLength: 3 });
const pick = fc.nat();

const statement = fc.oneof(
  fc.record({ sql: fc.constant('insert'), row }),
  fc.record({ sql: fc.constantFrom('update', 'delete', 'move'), row, pick }),
  fc.record({ sql: fc.constantFrom('touch', 'rewrite', 'truncate', 'check constraints', 'savepoint') }),
);

const step = fc.oneof(
  fc.record({
    by: fc.constant('import'),
    rows,
    option: fc.constantFrom('none', 'overwrite', 'replace', 'addEntries'),
  }),
  fc.record({ by: fc.constant('upload'), rows, all: fc.constantFrom('correction', 'another', 'misfiled') }),
  fc.record({ by: fc.constantFrom('add', 'correct', 'strike'), row, pick }),
  fc.record({ by: fc.constant('sql'), statements: fc.array(statement, { minLength: 1, maxLength: 4 }) }),
);

const detailsOf = ({ Name, Order }: any) => Object.entries({ Name, Order }).filter(([, value]) => value);
const said = ({ section, title, fromDate, details }: any) =>
  JSON.stringify([section, title, fromDate, Object.entries(details).sort()]);

describeOnPostgres('a book under random uploads, forms and SQL', (context) => {
  const { ids, asha, hire, preview, correct, strike } = useBooks(context);
  const folderOf = useFolders();

  function sqlOf({ sql, row, pick }: any, owner: string): string {
    const own = `service_book_entries where employee_id = '${owner}'`;
    const one = `write_order = (select write_order from ${own} order by 1 offset ${(pick ?? 0) % 3} limit 1)`;
    const columns = 'employee_id, section, title, from_date, details';
    const details = row && `'${JSON.stringify(Object.fromEntries(detailsOf(row)))}'`;
    return {
      insert: `insert into service_book_entries (${columns})
        values ('${owner}', '${row?.section}', '${row?.title}', nullif('${row?.from}', '')::date, ${details})`,
      update: `update service_book_entries set title = '${row?.title}', details = ${details} where ${one}`,
      delete: `delete from service_book_entries where ${one}`,
      move: `update service_book_entries set employee_id = '${ids.ravi}' where ${one}`,
      touch: 'update service_book_entries set title = title',
      rewrite: `with gone as (delete from ${own} returning ${columns}) insert into service_book_entries (${columns}) table gone`,
      truncate: 'truncate service_book_entries',
      'check constraints': 'set constraints all immediate; set constraints all deferred',
      savepoint: 'savepoint s',
    }[sql as string]!;
  }

  async function take(step: any, code: string, entries: any[]) {
    const quoted = (text: string) => `"${text.replaceAll('"', '""')}"`;
    const lines = [
      `${BOOK},Name,Order`,
      ...(step.rows ?? []).map((row: any) =>
        [code, row.section, row.title, row.from, row.Name, row.Order].map(quoted).join(),
      ),
    ];
    const entry = entries[step.pick % entries.length];
    const form = step.row && { ...step.row, fromDate: step.row.from, details: detailsOf(step.row) };
    switch (step.by) {
      case 'import':
        return importFiles(context.database, [folderOf({ 'book.csv': lines.join('\n') })], {
          [step.option]: true,
        });
      case 'upload': {
        const { fingerprint } = await preview(lines, { all: step.all });
        return fingerprint && preview(lines, { all: step.all }, 'asha', `confirm=${fingerprint}`);
      }
      case 'add':
        return asha.post(`people/${ids[code]}/book`, form);
      case 'correct':
        return (
          entry && expect((await correct(entry, { ...form, removeDetails: ['Order'] })).status).toBe(200)
        );
      case 'strike':
        return entry && expect((await strike(entry)).status).toBe(200);
      default:
        return context.database.transaction(({ script }) =>
          script(step.statements.map((one: any) => sqlOf(one, ids[code])).join(';')),
        );
    }
  }

  test('holds every value that it ever held, in it or in its history', { timeout: 120_000 }, async () => {
    let books = 0;
    const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 10 }), async (steps) => {
      const code = `owner${books++}`;
      await hire(code, 'anil');
      const everHeld = new Set<string>();
      let before = { items: [] as any[], history: [] as any[] };
      for (const one of steps) {
        await take(one, code, before.items);
        const book = await asha.get(`people/${ids[code]}/book`);
        for (const entry of book.items) everHeld.add(said(entry));
        const kept = [...book.items, ...book.history.map((change: any) => change.before)].map(said);
        expect(kept).toEqual(expect.arrayContaining([...everHeld]));

        const added = book.history.length - before.history.length;
        expect(book.history.slice(added).map(({ before }: any) => said(before))).toEqual(
          before.history.map(({ before }) => said(before)),
        );
        const onlyRewritten = one.statements?.every(({ sql }: any) =>
          ['touch', 'rewrite', 'savepoint'].includes(sql),
        );
        if (onlyRewritten) expect(added).toBe(0);
        before = book;
      }
    });
    await fc.assert(property, { seed: 20270310, numRuns: Number(process.env.BOOK_RUNS ?? 8) });
  });
});
