import { prepared, type BoundStatement } from '../database/database.js';
import { DAY, HOUR, MINUTE, SECOND } from '../durations.js';
import { Refused } from '../refused.js';
import { foldedCode } from './typed-code.js';

const FREE_FAILURES = 5;
const FIRST_DELAY = 30 * SECOND;
const LONGEST_DELAY = 15 * MINUTE;
export const FAILURE_MEMORY = DAY;

/** From all addresses together. One-time codes are too random to need it, so no stranger can hold one up. */
const PASSWORDS_AN_HOUR = 100;

/** A whole office shares one address, so its limit is loose. */
export const ADDRESS_FAILURES = 500;
const ADDRESS_WINDOW = 15 * MINUTE;

/** Failures at one kind of secret never delay a try at another. */
export interface Attempt {
  employeeCode: string;
  address: string;
  secret: 'password' | 'one-time code' | 'current password';
}

export interface Failures {
  failures_in_a_row: number;
  last_failed_at: string | null;
  /** The time of the failure that must leave the limit's window before another fits. */
  code_full_since: string | null;
  address_full_since: string | null;
}

const ofCode = `employee_code = ${foldedCode('$employeeCode')}`;
const nthLatest = (nth: number, condition: string) =>
  `(select at from sign_in_failures where secret = $secret and ${condition} order by at desc offset ${nth - 1} limit 1)`;

/** SQL for one row of `Failures`. It takes the fields of an `Attempt`, and `now`. */
export const failuresOfAttempt = `(
  select count(*) as failures_in_a_row, max(at) as last_failed_at,
    ${nthLatest(PASSWORDS_AN_HOUR, `${ofCode} and secret = 'password'`)} as code_full_since,
    ${nthLatest(ADDRESS_FAILURES, 'address = $address')} as address_full_since
  from sign_in_failures
  where ${ofCode} and address = $address and secret = $secret and not forgiven
    and at > $now::timestamptz - interval '${FAILURE_MEMORY} milliseconds')`;

/** Throws `Refused` while the attempt has to wait. */
export function throttle(failures: Failures, now: Date): void {
  const left = (since: string | null, wait: number) => (since ? Date.parse(since) + wait - now.getTime() : 0);
  const doublings = failures.failures_in_a_row - FREE_FAILURES;
  const wait = Math.max(
    doublings < 0 ? 0 : left(failures.last_failed_at, Math.min(FIRST_DELAY * 2 ** doublings, LONGEST_DELAY)),
    left(failures.code_full_since, HOUR),
    left(failures.address_full_since, ADDRESS_WINDOW),
  );
  if (wait > 0) throw new Refused({ code: 'slow-down', retryAfterSeconds: Math.ceil(wait / SECOND) });
}

const insertFailure = prepared(`
  insert into sign_in_failures (employee_code, address, secret, at)
  values (${foldedCode('$employeeCode')}, $address, $secret, $now)`);

export const countFailure = (attempt: Attempt, now: Date): BoundStatement => [
  insertFailure,
  { ...attempt, now },
];

/** SQL that ends an `Attempt`'s run of failures. They still count towards the wider limits. */
export const forgiveFailures = `
  update sign_in_failures set forgiven = true where ${ofCode} and address = $address and not forgiven`;
