import {
  withOpening,
  type Credit,
  type IsoDate,
  type LeaveAccount,
  type LeaveType,
} from '@employee-records/core';
import { jsonRows } from '../../database/json.js';
import { accountOf, accountOfType, type StoredAccounts } from '../../leave-account/stored.js';
import { readTypes } from '../leave-types/plan.js';
import type { Load } from '../load.js';

const ACCOUNTS_AT_A_TIME = 1000;

/** A row that states a year's opening anew, or removes it if `opening` is null. */
export interface PlannedOpening {
  place: number;
  year: number;
  opening: number | null;
  asOn: IsoDate;
  /** The stated opening before its last change. */
  earlier: number | null;
}

export interface PlannedCredit extends Credit {
  place: number;
  orderNumber: string;
}

/** The row that changes how a type's balances are worked out, and the first such setting. */
interface ChangedSetting {
  place: number;
  column: string;
}

/** One person's account of one type, and what the rows would do to it. */
export interface PlannedAccount {
  employeeId: string;
  employeeCode: string;
  name: string;
  typeBefore: LeaveType;
  typeAfter: LeaveType;
  setting: ChangedSetting | undefined;
  stored: LeaveAccount;
  openings: PlannedOpening[];
  credits: PlannedCredit[];
}

export const withPlanned = (account: LeaveAccount, { year, opening, asOn }: PlannedOpening): LeaveAccount =>
  withOpening(account, year, opening === null ? null : { opening, asOn });

export const accountAfter = ({ stored, openings, credits }: PlannedAccount): LeaveAccount =>
  openings.reduce(withPlanned, { ...stored, credits: [...stored.credits, ...credits] });

const SETTINGS_OF_BALANCES: Record<string, (type: LeaveType) => unknown> = {
  carries_forward: (type) => type.carriesForward === true,
  carry_limit: (type) => type.carryLimit,
  credited: (type) => type.credited === 'half-yearly',
  needs_balance: (type) => type.needsBalance,
  charged_to: (type) => type.chargedTo,
};

async function readTypeChanges(load: Load) {
  const stored = await readTypes(load, 'leave_types');
  const planned = await load.transaction.query<{ code: string; place: number }>(
    'select code, place from planned_leave_types',
  );
  const types = new Map<string, Pick<PlannedAccount, 'typeBefore' | 'typeAfter' | 'setting'>>();
  for (const typeAfter of await readTypes(load, 'known_leave_types')) {
    const typeBefore = stored.find(({ code }) => code === typeAfter.code) ?? typeAfter;
    const place = planned.find(({ code }) => code === typeAfter.code)?.place;
    const [column] =
      Object.entries(SETTINGS_OF_BALANCES).find(([, read]) => read(typeBefore) !== read(typeAfter)) ?? [];
    const setting = column && place !== undefined ? { place, column } : undefined;
    types.set(typeAfter.code, { typeBefore, typeAfter, setting });
  }
  return types;
}

/** New people have no balance to change, and only a deduction can overdraw theirs. */
const changedAccounts = `
  select employee_id, leave_type_code from planned_openings where not is_new
  union select employee_id, leave_type_code from planned_credits where not is_new or days < 0
  union select id, code from employees, unnest($1::text[]) code where cardinality($1) > 0`;

const earlierFigure = `(
  select opening from opening_history h
  where (h.employee_id, h.year, h.leave_type_code) = (p.employee_id, p.year, p.leave_type_code)
  order by write_order desc limit 1)`;

const ofEmployee = (column: string) => `(select ${column} from employees where id = a.employee_id)`;

const ofAccount = '(p.employee_id, p.leave_type_code) = (a.employee_id, a.leave_type_code)';

const plannedAccounts = (accounts: string) => `
  select a.employee_id as "employeeId", coalesce(planned.employee_code, ${ofEmployee('employee_code')}) as "employeeCode",
    coalesce(planned.name, ${ofEmployee('name')}) as name, a.leave_type_code as code,
    ${accountOf('a.employee_id', 'a.leave_type_code')} as stored,
    ${jsonRows(
      { place: 'place', year: 'year', opening: 'opening', asOn: 'as_on', earlier: earlierFigure },
      `planned_openings p where ${ofAccount} order by year`,
    )} as openings,
    ${jsonRows(
      { place: 'place', date: 'date', days: 'days', orderNumber: 'order_number' },
      `planned_credits p where ${ofAccount} order by date, place`,
    )} as credits
  from (${accounts}) a (employee_id, leave_type_code)
  left join planned_employees planned on planned.id = a.employee_id
  order by 2, 4`;

type AccountRow = Omit<PlannedAccount, 'typeBefore' | 'typeAfter' | 'setting' | 'stored'> & {
  code: string;
  stored: StoredAccounts;
};

/**
 * The accounts that the planned openings, credits and settings touch, a batch at a time. `only` is SQL for other
 * ones, as distinct pairs of an employee's id and a type's code.
 */
export async function* readPlannedAccounts(load: Load, only?: string): AsyncGenerator<PlannedAccount[]> {
  const { transaction } = load;
  const types = await readTypeChanges(load);
  const retyped = [...types].flatMap(([code, { setting }]) => (setting ? [code] : []));
  const [accounts, values] = only ? [only, []] : [changedAccounts, [retyped]];
  if ((await transaction.query(`select from (${accounts}) account limit 1`, values)).length === 0) return;

  await transaction.script(`
    create index if not exists planned_openings_of_employee on planned_openings (employee_id);
    create index if not exists planned_credits_of_employee on planned_credits (employee_id)`);
  await transaction.query(
    `declare planned_accounts no scroll cursor for ${plannedAccounts(accounts)}`,
    values,
  );
  for (let more = true; more;) {
    const rows = await transaction.query<AccountRow>(`fetch ${ACCOUNTS_AT_A_TIME} from planned_accounts`);
    yield rows.flatMap((row) => {
      const type = types.get(row.code);
      return type ? [{ ...row, ...type, stored: accountOfType(row.stored, row.code) }] : [];
    });
    more = rows.length === ACCOUNTS_AT_A_TIME;
  }
  await transaction.script('close planned_accounts');
}
