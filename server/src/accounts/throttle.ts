import { prepared, type Call } from '../database/database.js';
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

/** The values $1 to $4 of a statement about an attempt. */
export const attemptValues = ({ employeeCode, address, secret }: Attempt, now: Date): unknown[] => [
  employeeCode,
  address,
  secret,
  now,
];

export interface Failures {
  failures_in_a_row: number;
  last_failed_at: string | null;
  /** The time of the failure that must leave the limit's window before another fits. */
  code_full_since: string | null;
  address_full_since: string | null;
}

const ofCode = `employee_code = ${foldedCode('$1')}`;
const nthLatest = (nth: number, condition: string) =>
  `(select at from sign_in_failures where secret = $3 and ${condition} order by at desc offset ${nth - 1} limit 1)`;

/** SQL for one row of the attempt's `Failures`. */
export const failuresOfAttempt = `(
  select count(*) as failures_in_a_row, max(at) as last_failed_at,
    ${nthLatest(PASSWORDS_AN_HOUR, `${ofCode} and secret = 'password'`)} as code_full_since,
    ${nthLatest(ADDRESS_FAILURES, 'address = $2')} as address_full_since
  from sign_in_failures
  where ${ofCode} and address = $2 and secret = $3 and not forgiven
    and at > $4::timestamptz - interval '${FAILURE_MEMORY} milliseconds')`;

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

const insertFailure = prepared(
  `insert into sign_in_failures (employee_code, address, secret, at) values (${foldedCode('$1')}, $2, $3, $4)`,
);

export const countFailure = (attempt: Attempt, now: Date): Call => [
  insertFailure,
  attemptValues(attempt, now),
];

/** SQL that ends a code's run of failures from an address. They still count towards the wider limits. */
export const forgive = (employeeCode: string, address: string): string => `
  update sign_in_failures set forgiven = true
  where employee_code = ${foldedCode(employeeCode)} and address = ${address} and not forgiven`;
