import {
  blockedDates,
  lateChanges,
  replay,
  toDays,
  type Application,
  type Balance,
  type Person,
  type Step,
} from '@employee-records/core';
import { changeValues, recordChange } from '../changes/record.js';
import { withNamedValues, type Call } from '../database/database.js';
import { COLUMNS } from './rows.js';

/** What lets a repeat of a request be answered without being done again. */
export interface Receipt {
  callerId: string;
  key: string;
  requestHash: string;
  reply: Application;
}

/** A step of the cycle, with what storing it needs to know. */
export interface Storable {
  step: Step;
  /** The officer who holds the application after the step, if any does. */
  officerId: string | null;
  /** Given for a reassignment. */
  formerOfficerId?: string;
  /** Given for a first step: the place in the table that the application's number was made from. */
  writeOrder?: number;
  /** Those charged, before the step. Needed only when a later year's opening is stated. */
  balances?: Balance[];
  clerkId?: string;
}

/** What a deletion leaves of the applicant's own words, in the application and in its receipts. */
const ERASED = {
  leave: { reason: '', leaveAddress: null, contact: null },
  tour: { purpose: '', estimatedCost: null },
};

const written = Object.entries(COLUMNS).flatMap(([field, { name, written }]) =>
  name ? [{ field, name, written }] : [],
);
const namesOf = (columns: typeof written) => columns.map(({ name }) => name);
const alsoWritten = ['approver_id', 'blocked_until'];
const allColumns = [...namesOf(written), ...alsoWritten, 'write_order'];
const changingColumns = [
  ...namesOf(written.filter((column) => column.written === 'each step')),
  ...alsoWritten,
];
const erasedColumns = namesOf(written.filter(({ field }) => field in ERASED.leave || field in ERASED.tour));

const insertApplication = `
  application as (
    insert into applications (${allColumns.join(', ')}) values (${allColumns.map((name) => `$${name}`).join(', ')})
  ), usage as (
    insert into leave_usage as u (employee_id, leave_type_code, year, used, pending)
    select $employee_id, $charged_to, unnest($years::int[]), unnest($used::numeric[]), unnest($pending::numeric[])
    on conflict (employee_id, year, leave_type_code)
    do update set used = u.used + excluded.used, pending = u.pending + excluded.pending
  )`;

const updateApplication = (cleared: string[] = []) => `
  application as (
    update applications
    set ${[...changingColumns.map((name) => `${name} = $${name}`), ...cleared.map((name) => `${name} = null`)].join(', ')}
    where id = $id
  ), usage as (
    update leave_usage set
      used = used + ($used::numeric[])[array_position($years::int[], year)],
      pending = pending + ($pending::numeric[])[array_position($years::int[], year)]
    where employee_id = $employee_id::uuid and leave_type_code = $charged_to and year = any($years::int[])
  )`;

const eraseFirstReply = `
  first_reply as (
    update idempotency_records set reply = (reply::jsonb || $erased::text::jsonb)::text
    where caller_id = $employee_id and key = $request_key and reply::jsonb ->> 'id' = $id::text
  )`;

const addLateChanges = `
  late as (
    insert into late_changes (employee_id, leave_type_code, year, stated_at, application_id, days, at)
    select employee_id, leave_type_code, year, stated_at, $id, days, $at
    from unnest($late_years::int[], $late_days::numeric[]) late (year, days) join opening_balances using (year)
    where employee_id = $employee_id and leave_type_code = $charged_to
  )`;

/**
 * One statement writes a whole step: the application, its balances, the ledger, the feed and the receipt.
 * They all come from here, so they take their row locks in the same order.
 */
const stepStatement = (start: string, ...more: string[]) =>
  withNamedValues(`
    with ${start},
    ledger as (
      insert into balance_ledger
        (employee_id, leave_type_code, application_id, from_date, to_date, year, kind, change, at, taken_as, recorded_by)
      select $employee_id, $charged_to, $id, $from_date::date, $to_date::date,
        unnest($move_years::int[]), unnest($move_kinds::text[]), unnest($move_changes::numeric[]), $at,
        nullif($leave_type_code::text, $charged_to::text), $clerk_id::uuid
    ),
    ${[...more, recordChange].join(',')}
    insert into idempotency_records (caller_id, key, request_hash, reply, created_at)
    select $caller_id, $key, $request_hash, $reply, $at where $key::text is not null`);

const statementsFrom = (start: string, ...more: string[]) => ({
  usual: stepStatement(start, ...more),
  late: stepStatement(start, ...more, addLateChanges),
});

const firstStep = statementsFrom(insertApplication);
const laterStep = statementsFrom(updateApplication());
const deletion = statementsFrom(updateApplication(erasedColumns), eraseFirstReply);

function toColumns(application: Application) {
  const columns: Record<string, unknown> = {};
  for (const { field, name } of written) {
    const value = (application as Record<string, unknown>)[field];
    // A person is stored as their id.
    columns[name] = (value as Partial<Person> | undefined)?.id ?? value;
  }
  return columns;
}

export function storeStep(storable: Storable, at: Date, receipt?: Receipt): Call {
  const { step, officerId, writeOrder, balances = [], clerkId } = storable;
  const { application, moves } = step;
  const deleted = step.event === 'deleted';
  const erased = deleted ? ERASED[application.kind] : undefined;
  const totals = replay(moves);
  const late = lateChanges(balances, moves);
  const statements = deleted ? deletion : writeOrder === undefined ? laterStep : firstStep;
  return statements[late.length > 0 ? 'late' : 'usual'](toColumns(application), changeValues(storable), {
    status: deleted ? 'deleted' : application.status,
    blocked_until: deleted ? null : blockedDates(application)?.toDate,
    erased: JSON.stringify(erased),
    approver_id: officerId,
    write_order: writeOrder,
    years: totals.map(({ year }) => year),
    used: totals.map(({ used }) => toDays(used)),
    pending: totals.map(({ pending }) => toDays(pending)),
    move_years: moves.map(({ year }) => year),
    move_kinds: moves.map(({ kind }) => kind),
    move_changes: moves.map(({ change }) => toDays(change)),
    late_years: late.map(({ year }) => year),
    late_days: late.map(({ tenths }) => toDays(tenths)),
    clerk_id: clerkId,
    at: at.toISOString(),
    caller_id: receipt?.callerId,
    key: receipt?.key,
    request_hash: receipt?.requestHash,
    reply: receipt && JSON.stringify(erased ? { ...receipt.reply, ...erased } : receipt.reply),
  });
}
