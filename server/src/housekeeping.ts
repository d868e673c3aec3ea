import { FAILURE_MEMORY } from './accounts/throttle.js';
import { after, DAY, HOUR, MINUTE } from './durations.js';
import { logFailure } from './log.js';
import { reviewWatchedBalances } from './office/deficits.js';
import { advanceDay } from './personnel/employees/service-day.js';
import type { Context } from './context.js';

const BATCH = 5000;

/** Each kind of row that is spent some time after the moment in one of its columns. */
const spentRows = [
  { table: 'access_tokens', column: 'expires_at', keptFor: 0 },
  { table: 'sessions', column: 'expires_at', keptFor: 0 },
  { table: 'sign_in_failures', column: 'at', keptFor: FAILURE_MEMORY },
  { table: 'idempotency_records', column: 'created_at', keptFor: 8 * DAY },
  { table: 'office_receipts', column: 'created_at', keptFor: 8 * DAY },
  { table: 'sign_in_codes', column: 'issued_at', keptFor: 366 * DAY },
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

/** Runs a job now and then again, never two at once. The returned function stops it, and waits for it. */
function repeat(interval: number, job: (stopping: AbortSignal) => Promise<unknown>): () => Promise<unknown> {
  const stopping = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const run = async (): Promise<void> => {
    await job(stopping.signal).catch((error) => logFailure('housekeeping', error));
    if (!stopping.signal.aborted) timer = setTimeout(() => (running = run()), interval);
  };
  let running = run();
  return () => {
    stopping.abort();
    clearTimeout(timer);
    return running;
  };
}

/** Keeps at it until the returned function is called. */
export function startHousekeeping(context: Context): () => Promise<unknown> {
  const stops = [
    repeat(HOUR, () => clearSpentRows(context)),
    repeat(HOUR, () => advanceDay(context.database, context.now())),
    repeat(MINUTE, (stopping) => reviewWatchedBalances(context, stopping)),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
}
