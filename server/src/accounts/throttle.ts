import { prepared, type Call } from '../database/database.js';
import { after, DAY, MINUTE, SECOND } from '../durations.js';
import { Refused } from '../refused.js';

const FREE_FAILURES = 5;
const FIRST_DELAY = 30 * SECOND;
const LONGEST_DELAY = 15 * MINUTE;
export const FAILURE_MEMORY = DAY;

/** A whole office shares one address, so its limit is loose. */
export const ADDRESS_FAILURES = 500;
const ADDRESS_WINDOW = 15 * MINUTE;

export interface Failures {
  failures: number;
  last_failed_at: string;
}

/** SQL for the `Failures` under a key, or null. */
export const failuresUnder = (key: string): string =>
  `(select to_json(f) from sign_in_failures f where f.key = upper(${key}))`;

const windowOf = (now: Date) => Math.floor(now.getTime() / ADDRESS_WINDOW);
export const addressKey = (address: string, now: Date): string => `address:${windowOf(now)}:${address}`;

function refuseUntil(until: number, now: Date): void {
  const retryAfterSeconds = Math.ceil((until - now.getTime()) / SECOND);
  if (retryAfterSeconds > 0) throw new Refused({ code: 'slow-down', retryAfterSeconds });
}

export function throttleAccount(record: Failures | null, now: Date): void {
  if (!record || record.failures < FREE_FAILURES) return;
  const delay = Math.min(FIRST_DELAY * 2 ** (record.failures - FREE_FAILURES), LONGEST_DELAY);
  refuseUntil(Date.parse(record.last_failed_at) + delay, now);
}

export function throttleAddress(record: Failures | null, now: Date): void {
  if (record && record.failures >= ADDRESS_FAILURES) refuseUntil((windowOf(now) + 1) * ADDRESS_WINDOW, now);
}

const countFailureStatement = prepared(`
  insert into sign_in_failures as f (key, failures, last_failed_at)
  select upper(key), 1, $2 from unnest($1::text[]) key
  on conflict (key) do update
  set failures = case when f.last_failed_at < $3 then 1 else f.failures + 1 end, last_failed_at = $2`);

export const countFailure = (keys: string[], now: Date): Call => [
  countFailureStatement,
  [keys, now, after(now, -FAILURE_MEMORY)],
];
