import { blockedDates, replay, type Application, type Person, type Step } from '@employee-records/core';
import { changeValues, recordChange, type News } from '../changes/record.js';
import { prepared, type BoundStatement } from '../database/database.js';
import { COLUMNS, numberOf } from './rows.js';

/** What lets a repeat of a request be answered without being done again. */
export interface Receipt {
  callerId: string;
  key: string;
  requestHash: string;
  reply: Application;
}

/** A step of the cycle, with what storing it needs to know. */
export interface Storable extends News {
  /** After a handover, the officers whom a forwarded application is to go back to. */
  lentBy?: string[];
  recount?: boolean;
  dryRun?: boolean;
}

/** A number is taken only as the application is stored, so that a refusal leaves no gap. */
export type Stored = Pick<Application, 'number'>;

const written = Object.entries(COLUMNS).flatMap(([field, { name, written }]) =>
  name ? [{ field, name, written }] : [],
);
const namesOf = (columns: typeof written) => columns.map(({ name }) => name);
const alsoWritten = ['approver_id', 'blocked_until'];
const allColumns = [...namesOf(written), ...alsoWritten];
const changingColumns = [
  ...namesOf(written.filter((column) => column.written === 'each step')),
  ...alsoWritten,
];
const assigned = (names: string[]) => names.map((name) => `${name} = $${name}`);

const USAGE = `(
  select year, used / 10 as used, pending / 10 as pending,
    "usedFromJuly" / 10 as used_from_july, "pendingFromJuly" / 10 as pending_from_july
  from json_to_recordset($usage::text::json)
    as tenths (year int, used numeric, pending numeric, "usedFromJuly" numeric, "pendingFromJuly" numeric))`;
const FIGURES = ['used', 'pending', 'used_from_july', 'pending_from_july'];
const addedFrom = (row: string) => FIGURES.map((name) => `${name} = u.${name} + ${row}.${name}`).join(', ');

const insertApplication = `
  application as (
    insert into applications as a (${allColumns.join(', ')}, write_order)
    values (${allColumns.map((name) => `$${name}`).join(', ')},
      case when $dryRun then 0 else nextval('applications_write_order_seq') end)
    returning ${numberOf('a')} as number
  ), usage as (
    insert into leave_usage as u (employee_id, leave_type_code, year, ${FIGURES.join(', ')})
    select $employee_id, $charged_to, year, ${FIGURES.join(', ')} from ${USAGE} added
    on conflict (employee_id, year, leave_type_code) do update set ${addedFrom('excluded')}
  )`;

const updateApplication = (...assignments: string[]) => `
  application as (
    update applications a set ${[...assigned(changingColumns), ...assignments].join(', ')}
    where id = $id returning ${numberOf('a')} as number
  ), usage as (
    update leave_usage u set ${addedFrom('added')} from ${USAGE} added
    where u.employee_id = $employee_id and u.leave_type_code = $charged_to and u.year = added.year
  )`;

const addForward = `
  forward as (
    insert into forwards (application_id, place, by_id, to_id, remarks, at)
    values ($id, $forwardPlace, $forwardedBy, $approver_id, $forwardRemarks, $at)
  )`;

/** What a deletion leaves of the applicant's own words, in the application and in its receipts. */
const ERASED = {
  leave: { reason: '', leaveAddress: null, contact: null, forwards: [] },
  tour: { purpose: '', estimatedCost: null, forwards: [] },
};

const erasedColumns = namesOf(written.filter(({ field }) => field in ERASED.leave || field in ERASED.tour));

/** An officer's remarks may repeat the applicant's words, and the reply to a forwarding holds them all. */
const eraseWords = `
  forwarded as (update forwards set remarks = null where application_id = $id returning by_id),
  replies as (
    update idempotency_records set reply = (reply::jsonb || $erased::text::jsonb)::text
    where (caller_id, key) in (
        select $employee_id::uuid, $request_key::text
        union all select caller_id, key from forwarded join idempotency_records on caller_id = by_id)
      and reply::jsonb ->> 'id' = $id::text
  )`;

/**
 * One statement writes a whole step: the application, its balances, the ledger, the feed and the receipt.
 * They all come from here, so they take their row locks in the same order.
 */
const stepStatement = (parts: string[], reply = '$reply') =>
  prepared(`
    with ${parts.join(',')},
    ledger as (
      insert into balance_ledger (employee_id, leave_type_code, application_id, from_date, to_date,
        year, kind, change, at, taken_as, recorded_by, recount)
      select $employee_id, $charged_to, $id, $from_date::date, $to_date::date,
        year, kind, change / 10, $at, nullif($leave_type_code::text, $charged_to::text), $clerkId::uuid, $recount
      from json_to_recordset($moves::text::json) as move (year int, kind text, change numeric)
    ),
    ${recordChange},
    receipt as (
      insert into idempotency_records (caller_id, key, request_hash, reply, created_at)
      select $callerId, $key, $requestHash, ${reply}, $at from application where $key::text is not null
    )
    select number from application`);

const STATEMENTS = {
  first: stepStatement([insertApplication], `replace($reply, '"number":""', '"number":' || to_json(number))`),
  later: stepStatement([updateApplication()]),
  recount: stepStatement([updateApplication(...assigned(['days', 'free_dates']))]),
  reassignment: stepStatement([updateApplication('lent_by = $lentBy')]),
  forwarding: stepStatement([updateApplication('lent_by = null', 'forwarded_by = $forwardedBy'), addForward]),
  deletion: stepStatement([updateApplication(...erasedColumns.map((name) => `${name} = null`)), eraseWords]),
};

function statementFor({ step, move, recount }: Storable) {
  if (step.application.version === 1) return STATEMENTS.first;
  if (step.event === 'deleted') return STATEMENTS.deletion;
  if (move) return move.forwarded ? STATEMENTS.forwarding : STATEMENTS.reassignment;
  return recount ? STATEMENTS.recount : STATEMENTS.later;
}

function toColumns({ application, event }: Step) {
  const columns: Record<string, unknown> = {};
  for (const { field, name } of written) {
    const value = (application as Record<string, unknown>)[field];
    // A person is stored as their id.
    columns[name] = (value as Partial<Person> | undefined)?.id ?? value;
  }
  if (event === 'deleted') columns.status = 'deleted';
  columns.blocked_until = event === 'deleted' ? null : blockedDates(application)?.toDate;
  return columns;
}

/** The statement gives one row, a `Stored`. */
export function storeStep(storable: Storable, at: Date, receipt?: Receipt): BoundStatement {
  const { step, officerId, clerkId, lentBy, recount = false, dryRun = false } = storable;
  const { application, moves } = step;
  const erased = step.event === 'deleted' ? ERASED[application.kind] : undefined;
  const values = Object.assign(toColumns(step), changeValues(storable), {
    approver_id: officerId,
    usage: JSON.stringify(replay(moves)),
    moves: JSON.stringify(moves),
    forwardPlace: application.forwards.length,
    forwardRemarks: application.forwards.at(-1)?.remarks,
    erased: JSON.stringify(erased),
    clerkId,
    lentBy,
    recount,
    dryRun,
    at: at.toISOString(),
    callerId: receipt?.callerId,
    key: receipt?.key,
    requestHash: receipt?.requestHash,
    reply: receipt && JSON.stringify(erased ? { ...receipt.reply, ...erased } : receipt.reply),
  });
  return [statementFor(storable), values];
}
