import type { NoteCode } from '@employee-records/core/import-messages';
import type { BookReport } from '@employee-records/core/office';
import { jsonObject } from '../../database/json.js';
import { saidFields } from '../../service-book/entry.js';
import type { Load } from '../load.js';
import { isEntry, newRows } from './matching.js';

const SHOWN = 100;

const entryJson = (row: string) => jsonObject(saidFields(row));

/** Someone who is new in this import has only a staged name. */
const NAME = `coalesce(
  (select name from employees where id = k.id),
  (select min(name) from staged_employees where upper(employee_code) = k.key), '')`;

const page = (rows: string, order: string, fields: Record<string, string>) => `array_to_json(array(
  select ${jsonObject({ employeeCode: 'k.employee_code', name: NAME, ...fields })}
  from (select * from ${rows} order by ${order} limit ${SHOWN}) line
  join (select key, id, employee_code from named_books) k using (key) order by ${order}))`;

const questions = `(
  select b.employee_code as key, place, several, answer, b as stored, s as given
  from likenesses l join unmatched_rows s using (place) join stored_entries b on ${isEntry('l', 'b')}
  where alike_in is not null) question`;

const changes = `(
  select employee_code as key, 1 as rank, write_order as place, ${entryJson('r')} as before, null::json as after from removals r
  union all
  select c.employee_code, 2, place, ${entryJson('b')}, ${entryJson('c')} from corrections c join stored_entries b on ${isEntry('c', 'b')}
  union all
  select upper(employee_code), 3, place, null, ${entryJson('s')} from ${newRows}) change`;

/** The entries themselves, before and after. This is never logged, and only a clerk who keeps the books gets it. */
export async function readBookReport({ transaction }: Load): Promise<BookReport> {
  const [report] = await transaction.query<BookReport>(`
    select (select count(*) from ${questions}) as "questionCount", (select count(*) from ${changes}) as "changeCount",
      ${page(questions, 'answer is not null, place', {
        key: 'line.place::text',
        stored: entryJson('(stored)'),
        given: entryJson('(given)'),
        several: 'several',
        answer: 'answer',
      })} as questions,
      ${page(changes, 'rank, place', { before: 'before', after: 'after' })} as changes`);
  return report as BookReport;
}

const linesOf = (rows: string, change: string, fields: string, effect: string) => `
  select k.place, '${change}', k.id, k.employee_code, ${NAME}, null, ${fields}, ${effect}
  from (select upper(employee_code) as key, count(*) from ${rows} group by 1) counted join named_books k using (key)`;

const counted = (code: NoteCode) =>
  `json_build_object('code', '${code}', 'values', json_build_object('count', count))`;

/**
 * Lines for the general preview and the log, which say whose book changes and in how many entries, and no more.
 * The command line's additions replace nothing and can be a whole state's, so they have no lines.
 */
export function previewLines({ options }: Load): string {
  const added = `json_build_array(json_build_object('field', 'entries', 'before', null, 'after', count::text))`;
  return [
    linesOf('corrections', 'changed', `'[]'::json`, counted('entries-corrected')),
    linesOf('removals', 'removed', `'[]'`, counted('entries-removed')),
    ...(options.clerk ? [linesOf(newRows, 'added', added, 'null')] : []),
  ].join(' union all ');
}
