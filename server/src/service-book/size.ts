/** A book is sent in one reply, which a worker and then a cheap phone must hold. Thirty years take under 1 MB. */
export const LARGEST_BOOK_BYTES = 10 * 1024 * 1024;

/** SQL for what a stored or staged entry counts towards that. Its ids, dates and field names take the 300. */
export const entryBytes = (row: string): string =>
  `(300::bigint + octet_length(${row}.title) + octet_length(${row}.details::text))`;

/** The latest changes travel with the book, so a history that a faulty system has swollen must not sink it. */
export const HISTORY_PAGE_BYTES = 1024 * 1024;
