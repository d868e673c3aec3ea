import { blockedDates, replay, toDays, type Application, type Step } from '@employee-records/core';
import { recordChange } from '../changes/record.js';
import { prepared, type Call, type Prepared } from '../database/database.js';

/** What lets a repeat of a request be answered without being done again. */
export interface Receipt {
  callerId: string;
  key: string;
  requestHash: string;
}

/**
 * One statement writes a whole step: the application ($1, as JSON), balances ($2), ledger ($3), feed ($4 at $5)
 * and receipt ($6 to $9). Both statements share this order, so they take their row locks in the same order.
 */
const stepStatement = (storeApplication: string, storeUsage: string): Prepared =>
  prepared(`
    with given as (select * from json_populate_record(null::applications, $1::text::json)),
    stored as (${storeApplication} returning a.id, a.employee_id, a.approver_id, a.leave_type_code),
    delta as (
      select employee_id, leave_type_code, totals.*
      from stored, json_to_recordset($2::text::json) totals (year int, used numeric, pending numeric)
    ),
    usage as (${storeUsage}),
    ledger as (
      insert into balance_ledger (employee_id, leave_type_code, application_id, year, kind, change, at)
      select employee_id, leave_type_code, id, move.year, move.kind, move.change, $5
      from stored, json_to_recordset($3::text::json) move (year int, kind text, change numeric)
    ),
    ${recordChange('$4', '$5')}
    insert into idempotency_records (caller_id, key, request_hash, reply, created_at)
    select $6, $7, $8, $9, $5 where $7::text is not null`);

const fixedColumns = `id, kind, employee_id, from_date, to_date, days, leave_type_code, half_day, destination,
  mode, created_at`;
const changingColumns = `approver_id, status, version, blocked_until, reason, leave_address, contact, purpose,
  estimated_cost, days_restored, remarks, cancel_reason, decided_at, cancelled_at`;

const firstStep = stepStatement(
  `insert into applications as a (${fixedColumns}, ${changingColumns})
   select ${fixedColumns}, ${changingColumns} from given`,
  `insert into leave_usage as u (employee_id, leave_type_code, year, used, pending) select * from delta
   on conflict (employee_id, year, leave_type_code) do update set pending = u.pending + excluded.pending`,
);

const laterStep = stepStatement(
  `update applications a set (${changingColumns}) = (select ${changingColumns} from given)
   where a.id = (select id from given)`,
  `update leave_usage u set used = u.used + delta.used, pending = u.pending + delta.pending from delta
   where u.employee_id = (select employee_id from stored)
     and (u.year, u.leave_type_code) = (delta.year, delta.leave_type_code)`,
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
  const columns = toColumns(application);
  const usage = replay(moves).map(({ year, used, pending }) => ({
    year,
    used: toDays(used),
    pending: toDays(pending),
  }));
  return [
    application.version === 1 ? firstStep : laterStep,
    [
      JSON.stringify(event === 'deleted' ? { ...columns, ...erased } : columns),
      JSON.stringify(usage),
      JSON.stringify(moves.map(({ year, kind, change }) => ({ year, kind, change: toDays(change) }))),
      event,
      at.toISOString(),
      ...(receipt
        ? [receipt.callerId, receipt.key, receipt.requestHash, JSON.stringify(application)]
        : [null, null, null, null]),
    ],
  ];
}
