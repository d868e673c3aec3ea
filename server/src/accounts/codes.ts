import { CommandError } from '../command-error.js';
import type { Transaction } from '../database/database.js';
import { advisoryLocks } from '../database/locks.js';
import { after, DAY } from '../durations.js';
import type { Context } from '../context.js';
import { withoutAccess } from './links.js';
import { oneTimeCodes, randomCode } from './secrets.js';
import { employeeWithCode, foldedCode } from './typed-code.js';

const CODE_LIFE = 7 * DAY;
const BATCH = 1000;

/** Someone to issue a code to. One with no Employee record yet has no id, name or office. */
export interface Recipient {
  employee_id: string | null;
  employee_code: string;
  name: string | null;
  office: string | null;
}

type OnRecord = Record<keyof Recipient, string>;

export type IssuedCode<To = OnRecord> = To & { one_time_code: string; expires_at: string };

type Deliver<To> = (codes: AsyncIterable<IssuedCode<To>>) => Promise<void>;

interface Issuing {
  now: Date;
  /** The clerk, or null for the operator. */
  issuerId: string | null;
  /** Passes over whoever has a password or a live code. */
  onlyNew: boolean;
}

export async function recipientsByCode({ database }: Context, codes: string[]): Promise<Recipient[]> {
  const rows = await database.query<Recipient & { owner: string | null }>(
    `select e.id as employee_id, coalesce(e.employee_code, given.code) as employee_code, e.name, e.office,
       owner.employee_code as owner
     from unnest($codes::text[]) with ordinality given (code, position)
     left join lateral ${employeeWithCode('given.code')} e on true
     left join employees owner on e.id is null and upper(owner.auth_subject) = upper(given.code)
     order by given.position`,
    { codes },
  );
  const misnamed = rows.find(({ owner }) => owner !== null);
  if (misnamed) {
    throw new CommandError(
      `${misnamed.employee_code} is the auth_subject of employee ${misnamed.owner}. Give the employee code.`,
    );
  }
  return [...new Map(rows.map((row) => [row.employee_code.toUpperCase(), row])).values()];
}

/** Runs for the new take turns, so that nobody is handed two slips of which one is dead. */
async function activeAmong(transaction: Transaction, ids: string[] | null, { now, onlyNew }: Issuing) {
  if (onlyNew) await transaction.script(`select pg_advisory_xact_lock(${advisoryLocks.newCodes}, 0)`);
  return transaction.query<OnRecord>(
    `select id as employee_id, employee_code, name, office from employees e
     where active and ($ids::uuid[] is null or id = any ($ids)) and (not $onlyNew or ${withoutAccess('e', '$now')})
     order by office_key(office), employee_code`,
    { ids, onlyNew, now },
  );
}

/** Stores the table `issued`. Sign-ins hold their account's row, so the sessions are deleted once it is ours. */
async function takeAccountsBack(
  { query, script }: Transaction,
  { now, issuerId, onlyNew }: Issuing,
): Promise<void> {
  await script(`
    analyze issued;
    select count(*) from (select from accounts join issued using (employee_id) order by subject for update of accounts) held`);
  if (onlyNew) {
    await query(
      `delete from issued i using employees e where e.id = i.employee_id and not ${withoutAccess('e', '$now')}`,
      { now },
    );
  }
  await query(
    `insert into sign_in_codes (id, employee_id, issued_at, issued_by)
     select id, employee_id, $now, $issuerId from issued`,
    { now, issuerId },
  );
  await script(`
    delete from accounts a using issued i join employees e on e.id = i.employee_id
    where a.employee_id = e.id and a.subject <> upper(e.auth_subject);
    insert into accounts as a (subject, employee_id, code_id, code_hash, code_expires_at)
    select upper(coalesce(e.auth_subject, i.employee_code)), i.employee_id, i.id, code_hash, expires_at
    from issued i left join employees e on e.id = i.employee_id order by 1
    on conflict (subject) do update set
      (employee_id, code_id, code_hash, code_expires_at)
        = (excluded.employee_id, excluded.code_id, excluded.code_hash, excluded.code_expires_at),
      password_hash = null, code_key_hash = null,
      has_signed_in = (a.employee_id = excluded.employee_id and (a.has_signed_in or a.password_hash is not null)) is true;
    delete from sessions where employee_id in (select employee_id from issued);
    delete from sign_in_failures where employee_code in (select ${foldedCode('employee_code')} from issued);
    drop table issued`);
}

/** Nothing is stored until `deliver` has taken every code, so an interrupted run locks nobody out. */
async function issue<To extends Recipient>(
  transaction: Transaction,
  recipients: To[],
  issuing: Issuing,
  deliver: Deliver<To>,
): Promise<void> {
  const expires_at = after(issuing.now, CODE_LIFE).toISOString();
  await transaction.script(`
    create temporary table issued (
      employee_id uuid, employee_code text, code_hash text, expires_at timestamptz, id uuid default gen_random_uuid())`);
  async function* codes() {
    for (let start = 0; start < recipients.length; start += BATCH) {
      const batch = recipients
        .slice(start, start + BATCH)
        .map((recipient) => ({ ...recipient, one_time_code: randomCode(), expires_at }));
      await transaction.query(
        'insert into issued select *, $expires_at from unnest($ids::uuid[], $codes::text[], $hashes::text[])',
        {
          ids: batch.map(({ employee_id }) => employee_id),
          codes: batch.map(({ employee_code }) => employee_code),
          hashes: await Promise.all(batch.map(({ one_time_code }) => oneTimeCodes.hashOf(one_time_code))),
          expires_at,
        },
      );
      yield* batch;
    }
  }
  await deliver(codes());
  if (recipients.some(({ employee_id }) => employee_id === null)) {
    // An import under way and an account that waits for it would not see each other, and never be linked.
    await transaction.script('lock table employees in share mode');
  }
  await takeAccountsBack(transaction, issuing);
}

/** A new code takes the account back: its password, earlier code, sessions and failed sign-ins all go. */
export function issueCodes(
  { database, now }: Context,
  recipients: Recipient[],
  deliver: Deliver<Recipient>,
): Promise<void> {
  return database.transaction((transaction) =>
    issue(transaction, recipients, { now: now(), issuerId: null, onlyNew: false }, deliver),
  );
}

/** For every active employee with neither a password nor a live code. */
export function issueCodesToNew({ database, now }: Context, deliver: Deliver<OnRecord>): Promise<void> {
  return database.transaction(async (transaction) => {
    const issuing = { now: now(), issuerId: null, onlyNew: true };
    await issue(transaction, await activeAmong(transaction, null, issuing), issuing, deliver);
  });
}

/** For those of these employees who are active, by office and code, inside the caller's transaction. */
export async function issueCodesTo(
  transaction: Transaction,
  employeeIds: string[],
  issuing: Issuing,
): Promise<IssuedCode[]> {
  const issued: IssuedCode[] = [];
  await issue(transaction, await activeAmong(transaction, employeeIds, issuing), issuing, async (codes) => {
    for await (const code of codes) issued.push(code);
  });
  return issued;
}
