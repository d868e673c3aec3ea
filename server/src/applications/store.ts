import { blockedDates, replay, toDays, type Application, type Step } from '@employee-records/core';
import { recordChange } from '../changes/record.js';
import { withNamedValues, type Call } from '../database/database.js';

/** What lets a repeat of a request be answered without being done again. */
export interface Receipt {
  callerId: string;
  key: string;
  requestHash: string;
}

/**
 * One statement writes a whole step: the application, its balances, the ledger, the feed and the receipt.
 * Both statements come from here, so they take their row locks in the same order.
 */
const stepStatement = (storeApplication: string, storeUsage: string) =>
  withNamedValues(`
    with application as (${storeApplication}),
    usage as (${storeUsage}),
    ledger as (
      insert into balance_ledger
        (employee_id, leave_type_code, application_id, from_date, to_date, year, kind, change, at)
      select $employee_id, $leave_type_code, $id, $from_date::date, $to_date::date,
        unnest($move_years::int[]), unnest($move_kinds::text[]), unnest($move_changes::numeric[]), $at
    ),
    ${recordChange}
    insert into idempotency_records (caller_id, key, request_hash, reply, created_at)
    select $caller_id, $key, $request_hash, $reply, $at where $key::text is not null`);

const fixedColumns = `id, kind, employee_id, from_date, to_date, days, leave_type_code, half_day, destination,
  mode, created_at`;
const changingColumns = `approver_id, status, version, blocked_until, reason, leave_address, contact, purpose,
  estimated_cost, days_restored, remarks, cancel_reason, decided_at, cancelled_at`;
const valuesOf = (columns: string) => columns.replace(/\w+/g, (column) => `$${column}`);

const firstStep = stepStatement(
  `insert into applications (${fixedColumns}, ${changingColumns})
   values (${valuesOf(fixedColumns)}, ${valuesOf(changingColumns)})`,
  `insert into leave_usage as u (employee_id, leave_type_code, year, used, pending)
   select $employee_id, $leave_type_code, unnest($years::int[]), 0, unnest($pending::numeric[])
   on conflict (employee_id, year, leave_type_code) do update set pending = u.pending + excluded.pending`,
);

const laterStep = stepStatement(
  `update applications set (${changingColumns}) = (${valuesOf(changingColumns)}) where id = $id`,
  `update leave_usage set
     used = used + ($used::numeric[])[array_position($years::int[], year)],
     pending = pending + ($pending::numeric[])[array_position($years::int[], year)]
   where employee_id = $employee_id::uuid and leave_type_code = $leave_type_code and year = any($years::int[])`,
);

function toColumns(application: Application) {
  const leave = application.kind === 'leave' ? application : undefined;
  const tour = application.kind === 'tour' ? application : undefined;
  return {
    id: application.id,
    kind: application.kind,
    employee_id: application.employeeId,
    approver_id: application.approverId,
    status: application.status,
    version: application.version,
    from_date: application.fromDate,
    to_date: application.toDate,
    blocked_until: blockedDates(application)?.toDate,
    days: application.days,
    leave_type_code: leave?.leaveTypeCode,
    half_day: leave?.halfDay,
    reason: leave?.reason,
    leave_address: leave?.leaveAddress,
    contact: leave?.contact,
    days_restored: leave?.daysRestored,
    purpose: tour?.purpose,
    destination: tour?.destination,
    mode: tour?.mode,
    estimated_cost: tour?.estimatedCost,
    remarks: application.remarks,
    cancel_reason: application.cancelReason,
    created_at: application.createdAt,
    decided_at: application.decidedAt,
    cancelled_at: application.cancelledAt,
  };
}

const erased = {
  status: 'deleted',
  blocked_until: null,
  reason: null,
  leave_address: null,
  contact: null,
  purpose: null,
  estimated_cost: null,
};

export function storeStep({ event, application, moves }: Step, at: Date, receipt?: Receipt): Call {
  const totals = replay(moves);
  const statement = application.version === 1 ? firstStep : laterStep;
  return statement(toColumns(application), event === 'deleted' ? erased : {}, {
    years: totals.map(({ year }) => year),
    used: totals.map(({ used }) => toDays(used)),
    pending: totals.map(({ pending }) => toDays(pending)),
    move_years: moves.map(({ year }) => year),
    move_kinds: moves.map(({ kind }) => kind),
    move_changes: moves.map(({ change }) => toDays(change)),
    event,
    at: at.toISOString(),
    caller_id: receipt?.callerId,
    key: receipt?.key,
    request_hash: receipt?.requestHash,
    reply: receipt && JSON.stringify(application),
  });
}
