import { FAILURE_MEMORY } from './accounts/throttle.js';
import { after, DAY, HOUR } from './durations.js';
import { logFailure } from './log.js';
import { reviewWatchedBalances } from './office/deficits.js';
import type { Context } from './context.js';

const BATCH = 5000;

/** Each kind of row that is spent some time after the moment in one of its columns. */
const spentRows = [
  { table: 'access_tokens', column: 'expires_at', keptFor: 0 },
  { table: 'sessions', column: 'expires_at', keptFor: 0 },
  { table: 'sign_in_failures', column: 'at', keptFor: FAILURE_MEMORY },
  { table: 'idempotency_records', column: 'created_at', keptFor: 8 * DAY },
  { table: 'office_receipts', column: 'created_at', keptFor: 8 * DAY },
  { table: 'changes', column: 'at', keptFor: 90 * DAY },
  {
    table: 'accounts',
    column: 'code_expires_at',
    // Until then, whoever types the code is told that it has expired.
    keptFor: 90 * DAY,
    clear: 'update accounts set code_hash = null, code_expires_at = null',
  },
];

/** Works in short batches and passes over locked rows, so it neither waits for a request nor delays one. */
export async function clearSpentRows({ database, now }: Context): Promise<void> {
  for (const { table, column, keptFor, clear = `delete from ${table}` } of spentRows) {
    const statement = `${clear} where ctid = any(array(
      select ctid from ${table} where ${column} < $1 limit ${BATCH} for update skip locked)) returning 1`;
    let cleared;
    do cleared = await database.query(statement, [after(now(), -keptFor)]);
    while (cleared.length === BATCH);
  }
}

/** Clears now and every hour, until the returned function is called. */
export function startHousekeeping(context: Context): () => Promise<void> {
  const stopping = new AbortController();
  const clear = () =>
    clearSpentRows(context)
      .then(() => reviewWatchedBalances(context, stopping.signal))
      .catch((error) => logFailure('housekeeping', error));
  let running = clear();
  const timer = setInterval(() => (running = running.then(clear)), HOUR);
  return () => {
    clearInterval(timer);
    stopping.abort();
    return running;
  };
}
