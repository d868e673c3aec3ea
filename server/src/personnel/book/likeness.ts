// A row that is like a stored entry may correct it, or be another entry, such as a second daughter.
import { message } from '@employee-records/core/import-messages';
import { countRows, type Load, mayOverwrite, note, reportRows, withIndexLookups } from '../load.js';
import { applicationNumberIn, detailText, detailValues, ORDER_LABEL } from './details.js';
import { isEntry, keyOf, nameRows, STORED_COLUMNS, unmatchedEntries, plainTitle } from './matching.js';
import { givesDetail, replacesBooks } from './options.js';

/** Among very many entries with one key, a row is compared only with those written about as early. */
const NEIGHBOURS = 20;

/** Leave that was withdrawn and then recorded again from the same date is two entries. */
const mayBeOneApplication = `(${applicationNumberIn('s.details')} <> ${applicationNumberIn('b.details')}) is not true`;

const sharedDetails = `(select count(*) from jsonb_each(s.said) given where b.said -> given.key = given.value)`;

const sameKey = `(${keyOf('s')}) = (${keyOf('b')}) and ${mayBeOneApplication}`;

const numbered = (row: string, order: string) => `
  ${row}.*, ${detailValues(`${row}.details`)} as said, count(*) over (partition by ${keyOf(row)}) as sharing,
  row_number() over (partition by ${keyOf(row)} order by ${order}) as turn`;

const candidatesByKey = `
  with s as materialized (
    select ${numbered('s', 'place')} from unmatched_rows s where exists (select from ${unmatchedEntries} b where ${sameKey})),
  b as materialized (
    select ${numbered('b', 'write_order')} from ${unmatchedEntries} b where exists (select from s where ${sameKey}))
  select s.place, b.employee_id, b.write_order, 'key', b.sharing > s.sharing, ${sharedDetails}, abs(s.turn - b.turn)
  from s join b on abs(s.turn - b.turn) <= ${NEIGHBOURS} and ${sameKey}`;

const withOrder = (rows: string, unpaired: string) => `
  select *, ${detailValues('details')} as said from (
    select *, order_key(${detailText('details', ORDER_LABEL)}) as order_key from ${rows} x
    where not exists (select from likenesses l where ${unpaired})) keyed where order_key <> ''`;

const candidatesByOrder = `
  select s.place, b.employee_id, b.write_order, 'order', count(*) over (partition by s.place) > 1, ${sharedDetails}, 0
  from (${withOrder('unmatched_rows', 'l.place = x.place')}) s
  join (${withOrder(unmatchedEntries, isEntry('l', 'x'))}) b
    on (upper(s.employee_code), s.section, s.order_key) = (b.employee_code, b.section, b.order_key)
  where (${plainTitle('s')} = ${plainTitle('b')} or s.from_date = b.from_date) and ${mayBeOneApplication}`;

/** So far only the entries with a row's title have been fetched. */
const fetchEntriesOfSameDate = `
  insert into stored_entries
  select ${STORED_COLUMNS} from named_books k join service_book_entries b on b.employee_id = k.id
  where (b.employee_id, b.section, b.from_date) in (
      select n.id, section, from_date from unmatched_rows s join named_books n on n.key = upper(s.employee_code))
    and not exists (select from stored_entries held where ${isEntry('held', 'b')});
  analyze stored_entries`;

const closest = (partition: string) =>
  `row_number() over (partition by ${partition} order by shared desc, distance, place, write_order) = 1`;

/** Pairs rows and entries one to one, beginning with those that share the most details. */
async function pairUp(load: Load, candidates: string): Promise<void> {
  await load.transaction.script(`insert into candidates ${candidates}; analyze candidates`);
  while ((await countRows(load, 'candidates')) > 0) {
    await load.transaction.script(`
      insert into likenesses (place, employee_id, write_order, alike_in, several)
      select place, employee_id, write_order, alike_in, several
      from (select *, ${closest('place')} and ${closest('employee_id, write_order')} as mutual from candidates) c
      where mutual;
      analyze likenesses;
      delete from candidates where place in (select place from likenesses);
      delete from candidates where (employee_id, write_order) in (select employee_id, write_order from likenesses)`);
  }
}

/** What the command's options say of a row with a stored entry's key, as an answer for all. */
function answerOfOptions(load: Load) {
  if (load.options.addEntries && !replacesBooks(load)) return 'another';
  return mayOverwrite(load) ? 'correction' : undefined;
}

async function recordAnswers(load: Load): Promise<void> {
  const { book, clerk } = load.options;
  await load.transaction.query(
    `update likenesses l set answer = coalesce(
       $each::text::jsonb ->> place::text,
       case when not several or $replace or given = 'another' then given end)
     from (values ('key', $byKey::text), ('order', $byOrder::text)) for_all (alike_in, given)
     where for_all.alike_in = l.alike_in`,
    {
      each: JSON.stringify(book?.each ?? {}),
      replace: replacesBooks(load),
      byKey: (book ? book.all : answerOfOptions(load)) ?? null,
      byOrder: (clerk ? book?.all : 'another') ?? null,
    },
  );
}

interface Unanswered {
  several: boolean;
  columns: string[];
}

/** Names only the row's own columns, which keeps what the book says out of the report. */
const unanswered = `
  select s.place, s.title as value, l.several, to_json((array_remove(array[
      case when s.from_precision <> b.from_precision then 'from_date' end,
      case when (s.to_date, s.to_precision) is distinct from (b.to_date, b.to_precision) and s.to_date is not null
        then 'to_date' end], null)
    || array(
      select label from json_each_text(s.details::json) given (label, text)
      where text is distinct from ${detailValues('b.details')} ->> lower(btrim(label))))[:5]) as columns
  from likenesses l join unmatched_rows s using (place) join stored_entries b on ${isEntry('l', 'b')}
  where l.answer is null`;

async function reportUnanswered(load: Load): Promise<void> {
  if (load.options.clerk) {
    return reportRows<{ count: number }>(
      load,
      'title',
      'select min(place) as place, null as value, count(*) from likenesses where answer is null having count(*) > 0',
      ({ count }) => message('entry-questions', { count }),
    );
  }
  await reportRows<Unanswered>(load, 'title', unanswered, ({ several, columns }) =>
    several ? message('unclear-correction') : message('correction', { columns }),
  );
  const rows = await nameRows(load, `likenesses where alike_in = 'order'`);
  if (rows.length > 0) note(load, message('alike-entries', { rows }));
}

/**
 * Makes `likenesses`, which pairs rows with the entries that they may correct. `alike_in` is null where that is
 * certain, and `several` marks a row that is as like another entry. An open `answer` is a fault.
 */
export async function findLikenesses(load: Load): Promise<void> {
  const { transaction, options } = load;
  const pair = 'place bigint, employee_id uuid, write_order bigint, alike_in text, several boolean';
  await transaction.script(`
    create temp table likenesses (${pair}, answer text) on commit drop;
    create temp table candidates (${pair}, shared bigint, distance bigint) on commit drop;
    insert into likenesses
    select place, employee_id, entered_as, null, false, 'correction' from finished_rows
    where as_exported and entered_as is not null and corrected`);
  if (options.entryForm) {
    const { entry } = options.entryForm;
    if (!entry) return;
    return transaction.script(`
      insert into likenesses select place, employee_id, write_order, null, false, '${entry.misfiled ? 'misfiled' : 'correction'}'
      from staged_entries, stored_entries`);
  }
  if ((await countRows(load, 'unmatched_rows')) === 0) return;

  await pairUp(load, candidatesByKey);
  if (givesDetail(load, ORDER_LABEL) && !replacesBooks(load)) {
    await withIndexLookups(load, () => transaction.script(fetchEntriesOfSameDate));
    await pairUp(load, candidatesByOrder);
  }
  await recordAnswers(load);
  await reportUnanswered(load);
}
