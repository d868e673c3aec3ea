import {
  hasOwnBalance,
  isStorable,
  toDays,
  yearsOf,
  type Ledger,
  type LedgerItem,
  type OpeningPart,
  type Tenths,
} from '@employee-records/core';
import { callerRead, type Caller } from '../accounts/caller.js';
import { personWithId } from '../accounts/employee.js';
import { numberOf } from '../applications/rows.js';
import type { Context } from '../context.js';
import { isoInstant, jsonRows } from '../database/json.js';
import { Refused } from '../refused.js';
import { yearAt } from './balances.js';
import { heldPolicy, policyUnless, typeOf, type LeavePolicy } from './policy.js';
import { accountOf, accountOfType, type StoredAccounts } from './stored.js';

const ofThisBalance = (row: string, year = `${row}.year`) =>
  `${row}.employee_id = caller.id and ${row}.leave_type_code = $code and ${year} = $year::int`;

/** The first figure that the office stated, and then what each later one added or took away. */
const statedParts = jsonRows(
  {
    kind: `'stated'`,
    days: 'opening - lag(opening, 1, 0) over (order by write_order)',
    date: `(stated_at at time zone interval '+05:30')::date`,
    by: personWithId('stated_by'),
  },
  `(select opening, stated_at, stated_by, write_order from opening_history h where ${ofThisBalance('h')}
    union all
    select opening, stated_at, stated_by, null from opening_balances o where ${ofThisBalance('o')}
  ) figures order by write_order`,
);

const creditParts = jsonRows(
  {
    kind: `'credit'`,
    days: 'days',
    withdrawn: 'withdrawn',
    date: 'date',
    orderNumber: 'order_number',
    note: 'note',
    by: personWithId('recorded_by'),
  },
  `(select employee_id, leave_type_code, date, order_number, recorded_by, recorded_at, note, days, null as withdrawn
    from counted_credits
    union all
    select employee_id, leave_type_code, date, order_number, recorded_by, recorded_at, reason, 0, days
    from withdrawn_credits
  ) c where ${ofThisBalance('c', `date_part('year', date)`)} order by date, recorded_at, order_number`,
);

/** SQL for an application's own type, where its days come from another's balance. */
export const takenAs = (row: string): string => `case when ${row}.leave_type_code <> ${row}.charged_to then (
  select json_build_object('name', name, 'nameHi', name_hi, 'chargeRate', ${row}.charge_rate)
  from leave_types where code = ${row}.leave_type_code) end`;

const items = jsonRows(
  {
    id: 'l.id',
    employeeId: 'l.employee_id',
    leaveTypeCode: 'l.leave_type_code',
    applicationId: 'l.application_id',
    change: 'l.change',
    kind: 'l.kind',
    at: isoInstant('l.at'),
    year: 'l.year',
    fromDate: 'l.from_date',
    toDate: 'l.to_date',
    event: `case when l.kind = 'reserve' or l.recount and l.kind = 'release' then 'submitted'
      when l.recount then 'approved' when l.kind = 'restore' then 'cancelled'
      when a.status in ('rejected', 'deleted') then a.status::text else 'approved' end`,
    number: numberOf('a'),
    orderNumber: 'a.order_number',
    by: personWithId('l.recorded_by'),
    takenAs: takenAs('a'),
    recount: 'l.recount',
  } satisfies Record<keyof LedgerItem, string>,
  `balance_ledger l join applications a on a.id = l.application_id where ${ofThisBalance('l')} order by l.write_order desc`,
);

type Part = Pick<OpeningPart, 'kind' | 'days'> & Partial<OpeningPart>;

interface LedgerRow {
  account: StoredAccounts;
  policy: LeavePolicy | null;
  stated: Part[];
  credits: Part[];
  items: LedgerItem[];
}

const readRows = callerRead<LedgerRow>(`
  select ${accountOf('caller.id', '$code')} as account, ${policyUnless('$policyVersion')} as policy,
    ${statedParts} as stated, ${creditParts} as credits, ${items} as items
  from caller`);

const NO_DETAILS = {
  date: null,
  orderNumber: null,
  note: null,
  by: null,
  lapsedMidYear: false,
  withdrawn: null,
};

const lateChange = (tenths: Tenths, details?: Partial<OpeningPart>): Part[] =>
  tenths === 0 ? [] : [{ kind: 'late_change', days: toDays(tenths), ...details }];

export async function readLedger(
  { database, now, cache }: Context,
  caller: Caller,
  code: string,
  year: number,
): Promise<Ledger> {
  const held = heldPolicy(cache);
  const [{ account, policy, stated, credits, items }] = await readRows(database, caller, {
    code: isStorable(code) ? code : null,
    year,
    policyVersion: held.version,
  });
  const type = typeOf(held.current(policy), code);
  const years = type && hasOwnBalance(type) ? yearsOf(type, accountOfType(account, code), yearAt(now())) : [];
  const balance = years.find((candidate) => candidate.year === year);
  if (!balance) throw new Refused({ code: 'not-found' });

  const broughtForward: Part[] =
    type?.carriesForward && balance !== years[0]
      ? [{ kind: 'brought_forward', days: toDays(balance.broughtForward), date: `${year}-01-01` }]
      : [];
  const midYear = `${year}-06-30`;
  const isBeforeJuly = ({ date }: Part) => (date ?? '') <= midYear;
  const parts = [
    ...(balance.stated === null ? broughtForward : stated),
    ...lateChange(balance.lateChange),
    ...credits.filter(isBeforeJuly),
    ...lateChange(-(balance.firstHalf?.lapsed ?? 0), { date: midYear, lapsedMidYear: true }),
    ...credits.filter((credit) => !isBeforeJuly(credit)),
  ];
  return {
    opening: toDays(balance.opening),
    openingParts: parts.map((part) => ({ ...NO_DETAILS, ...part })),
    items,
  };
}
