import {
  blockedDates,
  dateInIndia,
  laterOf,
  lengthOf,
  movesFor,
  partOf,
  toDays,
  toTenths,
  type IsoDate,
  type LedgerKind,
  type LedgerMove,
  type Status,
  type Terms,
} from '@employee-records/core';
import { namedApplication, type NamedApplication } from '../applications/reassign-from.js';

export interface Recorded extends NamedApplication, Terms {
  status: Status | 'deleted';
  halfDay?: boolean;
  days: number;
  daysRestored: number | null;
  restoredFrom: IsoDate | null;
  blockedUntil: IsoDate | null;
  decided: boolean;
  cancelledAt: string | null;
  cancelledByOffice: boolean | null;
  rows: [year: number, kind: LedgerKind, change: number][] | null;
  chargedAsRecorded: boolean | null;
  datedAsRecorded: boolean | null;
}

/** SQL for a value that all of an application's ledger rows should share. It is null where they do not. */
const shared = (column: string) => `case when min(${column}) = max(${column}) then min(${column}) end`;

/** SQL for every application as `Recorded`. */
export const applicationsWithLedger = `
  select ${namedApplication}, a.status, a.half_day as "halfDay", a.days, a.days_restored as "daysRestored",
    to_json(a.free_dates) as "freeDates", a.charged_to as "chargedTo", a.charge_rate as "chargeRate",
    a.restored_from as "restoredFrom", a.blocked_until as "blockedUntil", a.decided_at is not null as decided,
    a.cancelled_at as "cancelledAt", a.cancelled_by <> a.employee_id as "cancelledByOffice", ledger.rows,
    ledger.account = concat_ws(' ', a.employee_id, a.charged_to, a.leave_type_code) as "chargedAsRecorded",
    (ledger.from_date, ledger.to_date) = (a.from_date, a.to_date) as "datedAsRecorded"
  from applications a join employees e on e.id = a.employee_id
  left join (
    select application_id, json_agg(json_build_array(year, kind, change)) as rows,
      ${shared(`concat_ws(' ', employee_id, leave_type_code, coalesce(taken_as, leave_type_code)) collate "C"`)} as account,
      ${shared('from_date')} as from_date, ${shared('to_date')} as to_date
    from balance_ledger group by 1
  ) ledger on ledger.application_id = a.id`;

const KINDS_BY_STATUS: Record<Recorded['status'], LedgerKind[]> = {
  pending: ['reserve'],
  deleted: ['reserve', 'release'],
  rejected: ['reserve', 'release'],
  approved: ['reserve', 'release', 'debit'],
  cancelled: ['reserve', 'release', 'debit'],
};

const restoredPart = (application: Recorded) =>
  application.restoredFrom === null ? null : partOf(application, { fromDate: application.restoredFrom });

/** Each correction adds a restore row, so a year's are taken together. */
function listMoves(moves: LedgerMove[]): string {
  const lines = new Map<string | number, LedgerMove>();
  for (const [index, move] of moves.entries()) {
    const line = move.kind === 'restore' ? `restore ${move.year}` : index;
    lines.set(line, { ...move, change: move.change + (lines.get(line)?.change ?? 0) });
  }
  const texts = [...lines.values()].map(({ year, kind, change }) => `${year} ${kind} ${toDays(change)}`);
  return texts.sort().join(', ') || 'nothing';
}

/** Says what is wrong, if anything is. */
type Check = (application: Recorded) => string | false;

const daysMatchDates: Check = (application) => {
  const length = toDays(lengthOf(application));
  return application.days !== length && `it records ${application.days} days, but its dates make ${length}`;
};

const decisionMatchesStatus: Check = ({ status, decided }) =>
  decided === (status === 'pending' || status === 'deleted') &&
  `it is ${status}, but records ${decided ? 'a' : 'no'} decision`;

const cancellationMatchesStatus: Check = (application) => {
  const { status, fromDate, toDate, restoredFrom, cancelledAt, cancelledByOffice } = application;
  if (status !== 'cancelled')
    return (restoredFrom ?? cancelledAt) !== null && `it is ${status}, but records a cancellation`;
  if (!cancelledAt || !restoredFrom || restoredFrom > toDate) return 'it is cancelled, but restores no date';
  const due = laterOf(fromDate, cancelledByOffice ? restoredFrom : dateInIndia(cancelledAt));
  return restoredFrom !== due && `it restores from ${restoredFrom}, but its cancellation calls for ${due}`;
};

const daysRestoredMatchDates: Check = (application) => {
  const restored = application.kind === 'leave' && restoredPart(application);
  const [recorded, due] = [application.daysRestored ?? 0, restored ? toDays(lengthOf(restored)) : 0];
  return recorded !== due && `it records ${recorded} days restored, but ${due} were due`;
};

const blocksItsDates: Check = ({ status, fromDate, toDate, restoredFrom, blockedUntil }) => {
  const due =
    status === 'deleted' ? null : (blockedDates({ status, fromDate, toDate, restoredFrom })?.toDate ?? null);
  const say = (last: IsoDate | null) => (last ? `its dates up to ${last}` : 'no date');
  return blockedUntil !== due && `it blocks ${say(blockedUntil)}, but should block ${say(due)}`;
};

const ledgerMatchesStatus: Check = (application) => {
  const { status, rows } = application;
  const restored = restoredPart(application);
  const due = listMoves([
    ...movesFor(application, KINDS_BY_STATUS[status]),
    ...(restored ? movesFor(restored, ['restore']) : []),
  ]);
  const found = listMoves(
    (rows ?? []).map(([year, kind, change]) => ({ year, kind, change: toTenths(change) })),
  );
  return found !== due && `being ${status} calls for ${due}, but the ledger has ${found}`;
};

const ledgerHasItsAccount: Check = ({ rows, chargedAsRecorded }) =>
  rows !== null && !chargedAsRecorded && 'the ledger charges it to another employee or leave type';

const ledgerHasItsDates: Check = ({ rows, datedAsRecorded }) =>
  rows !== null && !datedAsRecorded && 'the ledger has it on other dates';

const CHECKS = [
  daysMatchDates,
  decisionMatchesStatus,
  cancellationMatchesStatus,
  daysRestoredMatchDates,
  blocksItsDates,
  ledgerMatchesStatus,
  ledgerHasItsAccount,
  ledgerHasItsDates,
];

/** Holds an application against what its dates, terms and status call for. */
export const differencesOf = (application: Recorded): string[] =>
  CHECKS.map((check) => check(application)).filter((text) => text !== false);
