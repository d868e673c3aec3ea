import {
  dateInIndia,
  LEDGER_EFFECT,
  lengthOf,
  movesFor,
  spanRestored,
  toDays,
  toTenths,
  type LedgerKind,
  type LedgerMove,
  type Status,
} from '@employee-records/core';
import type { Database } from '../database/database.js';
import {
  describeApplication,
  namedApplication,
  type NamedApplication,
} from '../applications/reassign-from.js';
import { inSnapshot } from './snapshot.js';

export type Finding = { level: 'difference' | 'warning'; text: string };

const replayOf = (figure: 'used' | 'pending') => {
  const kinds = Object.entries(LEDGER_EFFECT).filter(([, effect]) => effect.figure === figure);
  return `-coalesce(sum(change) filter (where kind in (${kinds.map(([kind]) => `'${kind}'`).join(', ')})), 0)`;
};

const balanceName = `concat_ws(' ', coalesce(e.employee_code, employee_id::text), leave_type_code, year) as balance`;

const differingBalances = `
  select ${balanceName}, figure, stored, replayed
  from leave_usage u
  full join (
    select employee_id, leave_type_code, year, ${replayOf('used')} as used, ${replayOf('pending')} as pending
    from balance_ledger group by 1, 2, 3
  ) ledger using (employee_id, leave_type_code, year)
  left join employees e on e.id = employee_id
  cross join lateral (values
    ('used', coalesce(u.used, 0), coalesce(ledger.used, 0)),
    ('pending', coalesce(u.pending, 0), coalesce(ledger.pending, 0))
  ) compared (figure, stored, replayed)
  where stored <> replayed order by 1, 2`;

const negativeBalances = `
  select ${balanceName}, coalesce(opening, 0) - used - pending as available
  from leave_usage left join opening_balances using (employee_id, leave_type_code, year)
  left join employees e on e.id = employee_id
  where coalesce(opening, 0) < used + pending order by 1`;

const strandedApplications = `
  select ${namedApplication}, officer.employee_code as officer
  from applications a join employees e on e.id = a.employee_id join employees officer on officer.id = a.approver_id
  where a.status = 'pending' and not officer.active order by officer.employee_code, a.created_at`;

const applicationsWithLedger = `
  select ${namedApplication}, a.status, a.half_day as "halfDay", a.days, a.days_restored as "daysRestored",
    a.cancelled_at as "cancelledAt", a.leave_type_code as "leaveTypeCode", coalesce(ledger.rows, '[]') as rows,
    a.employee_id as "employeeId"
  from applications a join employees e on e.id = a.employee_id
  left join (
    select application_id, json_agg(json_build_array(employee_id, leave_type_code, year, kind, change)) as rows
    from balance_ledger group by 1
  ) ledger on ledger.application_id = a.id`;

interface Recorded extends NamedApplication {
  employeeId: string;
  status: Status | 'deleted';
  halfDay?: boolean;
  days: number;
  daysRestored: number | null;
  cancelledAt: string | null;
  leaveTypeCode: string | null;
  rows: [employeeId: string, leaveTypeCode: string, year: number, kind: LedgerKind, change: number][];
}

const KINDS_BY_STATUS: Record<Recorded['status'], LedgerKind[]> = {
  pending: ['reserve'],
  deleted: ['reserve', 'release'],
  rejected: ['reserve', 'release'],
  approved: ['reserve', 'release', 'debit'],
  cancelled: ['reserve', 'release', 'debit'],
};

const listMoves = (moves: LedgerMove[]) =>
  moves
    .map(({ year, kind, change }) => `${year} ${kind} ${toDays(change)}`)
    .sort()
    .join(', ') || 'nothing';

/** Holds an application against what its dates and status call for. */
function* differencesOf(application: Recorded): Generator<string> {
  const { status, days, daysRestored, cancelledAt, rows } = application;
  const length = toDays(lengthOf(application));
  if (days !== length) yield `it records ${days} days, but its dates make ${length}`;

  const expected: LedgerMove[] = [];
  if (application.kind === 'leave') {
    const restored =
      status === 'cancelled' && cancelledAt ? spanRestored(application, dateInIndia(cancelledAt)) : null;
    expected.push(
      ...movesFor(application, KINDS_BY_STATUS[status]),
      ...(restored ? movesFor(restored, ['restore']) : []),
    );
    const due = restored ? toDays(lengthOf(restored)) : 0;
    if ((daysRestored ?? 0) !== due)
      yield `it records ${daysRestored ?? 0} days restored, but ${due} were due`;
  }
  const found = listMoves(rows.map(([, , year, kind, change]) => ({ year, kind, change: toTenths(change) })));
  if (found !== listMoves(expected))
    yield `being ${status} calls for ${listMoves(expected)}, but the ledger has ${found}`;
  if (
    rows.some(
      ([employeeId, type]) => employeeId !== application.employeeId || type !== application.leaveTypeCode,
    )
  ) {
    yield 'the ledger charges it to another employee or leave type';
  }
}

/** Replays the ledger against every balance and application. Gives the number of applications checked. */
export function verifyRecords(database: Database, tell: (finding: Finding) => void): Promise<number> {
  const differ = (text: string) => tell({ level: 'difference', text });
  const warn = (text: string) => tell({ level: 'warning', text });
  return inSnapshot(database, async (scan) => {
    type Differing = { balance: string; figure: string; stored: number; replayed: number };
    for await (const { balance, figure, stored, replayed } of scan<Differing>(differingBalances)) {
      differ(`${balance}: ${figure} is ${stored}, but the ledger gives ${replayed}.`);
    }
    let checked = 0;
    for await (const application of scan<Recorded>(applicationsWithLedger)) {
      checked += 1;
      for (const text of differencesOf(application)) {
        differ(`${describeApplication(application)} (${application.id}): ${text}.`);
      }
    }
    for await (const { balance, available } of scan<{ balance: string; available: number }>(
      negativeBalances,
    )) {
      warn(`${balance}: the balance is negative, with ${available} days available.`);
    }
    for await (const stranded of scan<NamedApplication & { officer: string }>(strandedApplications)) {
      warn(
        `${describeApplication(stranded)}: pending with ${stranded.officer}, who is inactive. Run "reassign ${stranded.officer}".`,
      );
    }
    return checked;
  });
}
