import type { Section } from '@employee-records/core';
import { type Caller, callerRead } from '../accounts/caller.js';
import type { Queryable } from '../database/database.js';
import { selectList } from '../database/json.js';
import { version } from '../package.js';
import { Refused } from '../refused.js';
import { entryFields } from './entry.js';
import { historyDigest, historyPage, type Reader } from './history.js';
import { hasBookClerk, ownQueries, queriesDigest } from './queries.js';
import { entryBytes, LARGEST_BOOK_BYTES } from './size.js';

const askedFor = 'b.employee_id = caller.id and ($section::text is null or b.section = $section)';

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
  select entry from service_book_entries b cross join lateral (select ${selectList(entryFields('b'))}) entry
  where ${askedFor}
  order by coalesce(b.from_date, b.to_date) desc nulls last, b.updated_at desc, b.write_order))::text`;

const canReport = hasBookClerk('caller.id');

/** Names the release, since another may word the same entries differently. */
const tag = `'"' || concat_ws('-', '${version}', $section::text, to_hex(hashtextextended(row(
  (select bit_xor(digest) from service_book_entries where employee_id = caller.id),
  ${historyDigest}, ${queriesDigest}, ${canReport})::text, 0))) || '"'`;

const readTag = callerRead<{ tag: string }>(`select ${tag} as tag from caller`);

const contents = (reader: Reader) =>
  callerRead<{ tag: string; items: string | null; rest: string | null }>(`
    select ${tag} as tag, case when not ${tooLarge} then ${items} end as items,
      case when $section is null then
        format(',"history":%s,"queries":%s,"canReport":%s',
          (select items from (${historyPage(reader)}) page), ${ownQueries}, ${canReport}::text)
      end as rest
    from caller`);

const readContents = { owner: contents('owner'), clerk: contents('clerk') };

interface Request {
  reader: Reader;
  section?: Section;
  ifNoneMatch?: string;
}

interface Book {
  /** Weak, because compression changes the bytes. */
  etag: string;
  /** The reply as JSON text, or `null` when the reader's copy is still right. */
  json: string | null;
}

/** The whole book comes with its history and its owner's reports, so that one call keeps a phone up to date. */
export async function readBook(
  database: Queryable,
  caller: Caller,
  { reader, section, ifNoneMatch }: Request,
): Promise<Book> {
  const values = { section: section ?? null };
  if (ifNoneMatch) {
    const [present] = await readTag(database, caller, values);
    if (ifNoneMatch === '*' || ifNoneMatch.includes(present.tag))
      return { etag: `W/${present.tag}`, json: null };
  }
  const [book] = await readContents[reader](database, caller, values);
  if (book.items === null) throw new Refused({ code: 'book-too-large' });
  return { etag: `W/${book.tag}`, json: `{"items":${book.items}${book.rest ?? ''}}` };
}
