import {
  isStorable,
  toDays,
  toTenths,
  type Ledger,
  type LedgerItem,
  type OpeningPart,
} from '@employee-records/core';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import { personWithId } from '../accounts/employee.js';
import { numberOf } from '../applications/rows.js';
import type { Context } from '../context.js';
import { isoInstant, selectList } from '../database/json.js';
import { Refused } from '../refused.js';
import { accountOf, toBalances, yearAt, type Account } from './balances.js';
import { heldPolicy, policyUnless, type LeavePolicy } from './policy.js';

const ofThisBalance = (row: string) =>
  `${row}.employee_id = caller.id and ${row}.leave_type_code = $3 and ${row}.year = $4`;

const dateInIndia = (instant: string) => `(${instant} at time zone interval '+05:30')::date`;

/** The first figure that the office stated, and then what each later one added or took away. */
const statedParts = `
  select 'stated' as kind, opening - lag(opening, 1, 0) over (order by write_order) as days,
    ${dateInIndia('stated_at')} as date, null as order_number, null as note, stated_by as by_id,
    1 as place, write_order as turn
  from (
    select opening, stated_at, stated_by, write_order from opening_history h where ${ofThisBalance('h')}
    union all
    select opening, stated_at, stated_by, null from opening_balances o where ${ofThisBalance('o')}
  ) figures
  where exists (select from opening_balances o where ${ofThisBalance('o')})`;

const creditParts = `
  select 'credit', days, date, order_number, note, recorded_by, 2, row_number() over (order by date, recorded_at, order_number)
  from leave_credits where employee_id = caller.id and leave_type_code = $3 and date_part('year', date) = $4`;

const lateParts = `
  select 'late_change', days, ${dateInIndia('at')}, null, null, null, 3, write_order
  from late_changes l join opening_balances o using (employee_id, year, leave_type_code)
  where ${ofThisBalance('l')} and l.stated_at is not distinct from o.stated_at
    and (select carries_forward from leave_types where code = $3)`;

const storedParts = `array(
  select json_build_object('kind', kind, 'days', days, 'date', date, 'orderNumber', order_number, 'note', note,
    'by', ${personWithId('by_id')})
  from (${statedParts} union all ${creditParts} union all ${lateParts}) parts order by place, turn)`;

const itemColumns = selectList({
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
  event: `case when l.kind = 'reserve' then 'submitted' when l.kind = 'restore' then 'cancelled'
    when a.status in ('rejected', 'deleted') then a.status::text else 'approved' end`,
  number: numberOf('a'),
  orderNumber: 'a.order_number',
  by: personWithId('l.recorded_by'),
  takenAs: `case when l.taken_as is not null then (
    select json_build_object('name', name, 'nameHi', name_hi, 'chargeRate', a.charge_rate)
    from leave_types where code = l.taken_as) end`,
} satisfies Record<keyof LedgerItem, string>);

const ledgerStatement = callerQuery(`
  select ${accountOf('caller.id', '$3')} as account, ${policyUnless('$5')} as policy,
    array_to_json(${storedParts}) as parts,
    array_to_json(array(
      select item from balance_ledger l join applications a on a.id = l.application_id
      cross join lateral (select ${itemColumns}) item
      where ${ofThisBalance('l')} order by l.write_order desc)) as items
  from caller`);

interface LedgerRow {
  account: Account;
  policy: LeavePolicy | null;
  parts: OpeningPart[];
  items: LedgerItem[];
}

/** In a year with no stated opening, whatever its credits do not account for came from the year before. */
function broughtForward(opening: number, credits: OpeningPart[], year: number): OpeningPart {
  const tenths = credits.reduce((rest, { days }) => rest - toTenths(days), toTenths(opening));
  return {
    kind: 'brought_forward',
    days: toDays(tenths),
    date: `${year}-01-01`,
    orderNumber: null,
    note: null,
    by: null,
  };
}

export async function readLedger(
  context: Context,
  accessToken: string,
  leaveTypeCode: string,
  year: number,
): Promise<Ledger> {
  const held = heldPolicy();
  const values = [isStorable(leaveTypeCode) ? leaveTypeCode : null, year, held.version];
  const [{ account, policy, parts, items }] = await readAsCaller<LedgerRow>(
    context,
    accessToken,
    ledgerStatement,
    values,
  );
  const balances = toBalances(account, held.current(policy), yearAt(context.now()));
  const balance = balances.find((candidate) => candidate.year === year);
  if (!balance) throw new Refused({ code: 'not-found' });
  const { opening, stated, leaveType } = balance;
  const bringsForward = leaveType.carriesForward && !stated && balance !== balances[0];
  return {
    opening,
    openingParts: bringsForward ? [broughtForward(opening, parts, year), ...parts] : parts,
    items,
  };
}
