import {
  dateInIndia,
  invalid,
  LIMITS,
  yearOf,
  type FieldFault,
  type LeaveType,
} from '@employee-records/core';
import { wireName, type ImportFault, type ImportReport } from '@employee-records/core/import-messages';
import type {
  CreditReply,
  CreditRequest,
  ReduceRequest,
  RefusedFor,
  WithdrawReply,
  WithdrawRequest,
} from '@employee-records/core/office';
import { readPolicy, typeOf } from '../leave-account/policy.js';
import { reduceCredit } from '../personnel/credits/leavers.js';
import { proposeOrder, type Order } from '../personnel/credits/order.js';
import { readOutcome, refusedPeople } from '../personnel/credits/outcome.js';
import { withdrawOrder } from '../personnel/credits/withdraw.js';
import { Refused } from '../refused.js';
import { changeAtDesk } from './records.js';
import { findInReach, findPeople, knownId, peopleWithIds, scopeFilter } from './scope.js';
import type { Desk } from './write.js';

const PEOPLE_NAMED = 10;

async function findType({ transaction }: Desk, code: string): Promise<LeaveType> {
  const type = typeOf(await readPolicy(transaction), code);
  if (!type) throw new Refused(invalid('leaveTypeCode', { code: 'unknown-leave-type' }));
  return type;
}

/** The ids as stored, of people who are all in scope. A clerk does nothing for themselves alone. */
async function findNamed({ transaction, clerk }: Desk, employeeIds: string[]): Promise<string[]> {
  const ids = (await findPeople(transaction, clerk, employeeIds)).map(({ id }) => id);
  if (ids.every((id) => id === clerk.id)) throw new Refused({ code: 'not-allowed' });
  return ids;
}

async function toOrder(desk: Desk, request: CreditRequest): Promise<Order> {
  const { transaction, clerk } = desk;
  const employeeIds = request.employeeIds && (await findNamed(desk, request.employeeIds));
  const chosen = new Map(request.overrides?.map(({ employeeId, days }) => [knownId(employeeId), days]));
  if (chosen.size > 0) await findPeople(transaction, clerk, [...chosen.keys()]);
  return {
    ...request,
    employeeIds,
    overrides: [...chosen].map(([employeeId, days]) => ({ employeeId, days })),
    type: await findType(desk, request.leaveTypeCode),
    clerkId: clerk.id,
    inScope: employeeIds ? 'true' : await scopeFilter(transaction, clerk),
    forMany: employeeIds?.length !== 1,
  };
}

/** A fault of the rows, as the request's field has it. Its sentence is in the refusal's `report`. */
function asFieldFault({ code, column }: ImportFault, { date }: Order, now: Date): [string, FieldFault] {
  const field = column === 'leave_type' ? 'leaveTypeCode' : wireName(column ?? 'body');
  const lastYear = yearOf(dateInIndia(now)) + LIMITS.yearsAhead;
  if (code === 'credit-differs' || code === 'no-own-balance') return [field, { code }];
  if (code === 'credit-before-stated') return [field, { code: 'credit-before-opening' }];
  if (field === 'date' && date < '1900') return [field, { code: 'too-early', date: '1900-01-01' }];
  if (field === 'date' && yearOf(date) > lastYear)
    return [field, { code: 'too-late', date: `${lastYear}-12-31` }];
  return [field, { code: 'not-valid' }];
}

async function refusalOfOrder(
  { transaction, now }: Desk,
  order: Order,
  report: ImportReport,
  first: ImportFault,
) {
  const ids = await refusedPeople(transaction, first.code);
  const people = await peopleWithIds(transaction, ids.slice(0, PEOPLE_NAMED));
  const refusedFor: RefusedFor = { people, peopleTotal: ids.length };
  return new Refused(
    Object.assign(invalid(...asFieldFault(first, order, now)), ids.length > 0 && refusedFor, { report }),
  );
}

/** An order is a form with a row for each person. Its preview shows each balance, so none needs Overwrite. */
export async function credit(desk: Desk, request: CreditRequest): Promise<CreditReply> {
  const { transaction, clerk } = desk;
  const { leaveTypeCode, date, days, orderNumber, dryRun, confirm } = request;
  const order = await toOrder(desk, request);
  const report = await changeAtDesk(desk, await proposeOrder(transaction, order), {
    order,
    dryRun,
    expect: confirm,
    overwrite: true,
    logAs: { action: 'credit', orderNumber, details: { leaveTypeCode, date, days } },
  });
  const [fault] = report.faults;
  if (fault) throw await refusalOfOrder(desk, order, report, fault);

  const { leavesOutClerk, ...outcome } = await readOutcome(transaction, order);
  return {
    ...outcome,
    added: report.added,
    unchanged: outcome.bases.given ?? 0,
    leftOut: await peopleWithIds(transaction, leavesOutClerk ? [clerk.id] : []),
    fingerprint: report.fingerprint,
    stale: report.stale,
  };
}

export async function withdraw(desk: Desk, request: WithdrawRequest): Promise<WithdrawReply> {
  const { transaction, clerk } = desk;
  const { leavesOutClerk, ...outcome } = await withdrawOrder(desk, {
    ...request,
    employeeIds: request.employeeIds ? await findNamed(desk, request.employeeIds) : null,
    type: await findType(desk, request.leaveTypeCode),
    clerkId: clerk.id,
    inScope: await scopeFilter(transaction, clerk),
  });
  return { ...outcome, leftOut: await peopleWithIds(transaction, leavesOutClerk ? [clerk.id] : []) };
}

export async function reduce(desk: Desk, id: string, request: ReduceRequest): Promise<WithdrawReply> {
  const { id: employeeId } = await findInReach(desk, id, 'records');
  return reduceCredit(desk, { ...request, employeeId, type: await findType(desk, request.leaveTypeCode) });
}
