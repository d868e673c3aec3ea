import type { Section, ServiceBookEntry } from '@employee-records/core';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import type { Context } from '../context.js';
import { isoInstant, selectList } from '../database/json.js';
import { version } from '../package.js';
import { Refused } from '../refused.js';
import { entryBytes, LARGEST_BOOK_BYTES } from './size.js';

const fields = selectList({
  id: 'b.id',
  employeeId: 'b.employee_id',
  section: 'b.section',
  title: 'b.title',
  fromDate: 'b.from_date',
  fromPrecision: 'b.from_precision',
  toDate: 'b.to_date',
  toPrecision: 'b.to_precision',
  details: 'b.details',
  updatedAt: isoInstant('b.updated_at'),
} satisfies Record<keyof ServiceBookEntry, string>);

const askedFor = 'b.employee_id = caller.id and ($3::text is null or b.section = $3)';

/** A running total stops at the limit, however far past it the book goes. */
const tooLarge = `exists (
  select from (
    select sum(${entryBytes('b')}) over (rows unbounded preceding) as bytes
    from service_book_entries b where ${askedFor}
  ) so_far where bytes > ${LARGEST_BOOK_BYTES})`;

/**
 * The database writes the reply's text, which carries `details` as it is stored. Parsing it here would
 * move integer-like keys to the front and respell numbers.
 */
const items = `array_to_json(array(
  select entry from service_book_entries b cross join lateral (select ${fields}) entry
  where ${askedFor}
  order by coalesce(b.from_date, b.to_date) desc nulls last, b.updated_at desc, b.write_order))::text`;

/** The tag names the release, since another may word the same entries differently. */
const bookStatement = callerQuery(`
  select tag, unchanged, case when unchanged then null when ${tooLarge} then null else ${items} end as items
  from caller
  cross join lateral (
    select '"' || concat_ws('-', '${version}', $3::text, to_hex(bit_xor(b.digest))) || '"' as tag
    from service_book_entries b where b.employee_id = caller.id
  ) book
  cross join lateral (select $4::text = '*' or strpos($4, tag) > 0 as unchanged) held`);

interface Book {
  etag: string;
  /** The entries as a JSON array, or `null` when the caller's copy is still right. */
  items: string | null;
}

export async function readBook(
  context: Context,
  accessToken: string,
  section: Section | undefined,
  ifNoneMatch = '',
): Promise<Book> {
  const [book] = await readAsCaller<{ tag: string; unchanged: boolean; items: string | null }>(
    context,
    accessToken,
    bookStatement,
    [section ?? null, ifNoneMatch],
  );
  if (book.items === null && !book.unchanged) throw new Refused({ code: 'book-too-large' });
  // Weak, because compression changes the bytes.
  return { etag: `W/${book.tag}`, items: book.items };
}
