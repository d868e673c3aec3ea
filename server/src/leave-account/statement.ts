import {
  balancesFrom,
  chargedIn,
  dateInIndia,
  hasOwnBalance,
  isStorable,
  statementOf,
  toDays,
  yearOf,
  type AccountInFull,
  type Person,
  type Span,
  type Statement,
  type StatementItem,
} from '@employee-records/core';
import { callerRead, type Caller } from '../accounts/caller.js';
import { personJson } from '../accounts/employee.js';
import { numberOf } from '../applications/rows.js';
import type { Context } from '../context.js';
import { jsonRows } from '../database/json.js';
import { Refused } from '../refused.js';
import { takenAs } from './ledger.js';
import { heldPolicy, policyUnless, typeOf, type LeavePolicy } from './policy.js';
import { accountOf, accountOfType, type StoredAccounts } from './stored.js';

interface Row extends Pick<AccountInFull, 'credits' | 'withdrawn'> {
  employee: Person;
  policy: LeavePolicy | null;
  stored: StoredAccounts;
  leave: (Span & Pick<StatementItem, 'takenAs' | 'orderNumber'> & { number: string; isPending: boolean })[];
}

const creditsIn = (view: string, note: string) =>
  jsonRows(
    { date: 'date', days: 'days', orderNumber: 'order_number', note },
    `${view} where employee_id = caller.id and leave_type_code = $code order by recorded_at, order_number`,
  );

const leave = jsonRows(
  {
    fromDate: 'from_date',
    toDate: 'blocked_until',
    halfDay: 'half_day',
    freeDates: 'free_dates',
    chargeRate: 'charge_rate',
    number: numberOf('a'),
    orderNumber: 'order_number',
    takenAs: takenAs('a'),
    isPending: `status = 'pending'`,
  },
  `applications a where employee_id = caller.id and charged_to = $code and blocked_until is not null order by from_date`,
);

const readInFull = callerRead<Row>(`
  select ${personJson('caller')} as employee, ${policyUnless('$policyVersion')} as policy,
    ${accountOf('caller.id', '$code')} as stored, ${leave} as leave,
    ${creditsIn('counted_credits', 'note')} as credits, ${creditsIn('withdrawn_credits', 'reason')} as withdrawn
  from caller`);

/** The caller's whole account of one type, for the printed paper. */
export async function readStatement(
  { database, now, cache }: Context,
  caller: Caller,
  code: string,
): Promise<Statement> {
  const held = heldPolicy(cache);
  const [{ employee, policy, stored, leave, credits, withdrawn }] = await readInFull(database, caller, {
    code: isStorable(code) ? code : null,
    policyVersion: held.version,
  });
  const leaveType = typeOf(held.current(policy), code);
  if (!leaveType || !hasOwnBalance(leaveType)) throw new Refused({ code: 'not-found' });

  const account = accountOfType(stored, code);
  const today = dateInIndia(now());
  const thisYear = yearOf(today);
  const taken = leave.filter(({ isPending }) => !isPending);
  const items = statementOf(leaveType, { ...account, credits, withdrawn, taken }, thisYear);
  const pending = leave
    .filter(({ isPending }) => isPending)
    .map((span) => {
      const { number, fromDate, toDate, takenAs } = span;
      return { number, fromDate, toDate, takenAs, days: toDays(chargedIn(span, span)) };
    });
  if (items.length + pending.length === 0) throw new Refused({ code: 'not-found' });

  const dates = [today, ...items.map(({ date }) => date), ...pending.map(({ toDate }) => toDate)];
  const lastYear = Math.max(...dates.map(yearOf));
  const balances = balancesFrom(leaveType, account, thisYear)
    .filter(({ year }) => year >= thisYear && year <= lastYear)
    .map(({ year, available }) => ({ year, available }));
  return { items, pending, balances, employee, leaveType, today };
}
