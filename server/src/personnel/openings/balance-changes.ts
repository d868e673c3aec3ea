import { createHash } from 'node:crypto';
import { message, type ChangedOpening } from '@employee-records/core/import-messages';
import { firstFew } from '../faults.js';
import { LIMITS } from '../limits.js';
import { REMOVE } from '@employee-records/core/typed-values';
import {
  changeIn,
  openingFault,
  valuesOf,
  yearsAlteredByType,
  type PlannedAccount,
} from './balance-guards.js';
import { countRows, createTempTable, locate, mayOverwrite, note, reportAt, type Load } from '../load.js';
import { readTypes } from '../leave-types/plan.js';

const ACCOUNT = 'employee_id, leave_type_code';
const ACCOUNTS_AT_A_TIME = 1000;
const SETTINGS_OF_BALANCES = ['carries_forward', 'carry_limit', 'needs_balance', 'charged_to'];

/** The types whose balances would be worked out another way, each with the first setting that changes. */
const retyped = `(
  select p.code as leave_type_code, p.place, setting from planned_leave_types p join leave_types t using (code),
    coalesce(${SETTINGS_OF_BALANCES.map((name) => `case when p.${name} is distinct from t.${name} then '${name}' end`)}) setting
  where setting is not null)`;

/** New people have no balance to change. */
const changedAccounts = `
  select ${ACCOUNT} from planned_openings where not is_new
  union select ${ACCOUNT} from planned_credits where not is_new
  union select id, leave_type_code from ${retyped} t, reachable_employees`;

/** `offset 0` makes the stored years a look-up for each account, where a join would sum the whole state's. */
const plannedAccounts = `
  select k.employee_code as "employeeCode", leave_type_code as code, t.place as "typePlace", t.setting,
    json_agg(json_build_object(
      'year', year, 'stated', y.stated, 'credited', y.credited, 'late', coalesce(y.late, 0),
      'used', coalesce(y.used, 0), 'pending', coalesce(y.pending, 0),
      'place', p.place, 'restated', p.opening, 'newCredits', c.days,
      'earlier', (
        select opening from opening_history h
        where (h.employee_id, h.year, h.leave_type_code) = (p.employee_id, p.year, p.leave_type_code)
        order by write_order desc limit 1)
    ) order by year) as years
  from (
    select y.* from changed_accounts a,
      lateral (select * from leave_years where (${ACCOUNT}) = (a.employee_id, a.leave_type_code) offset 0) y
  ) y
  full join (select * from planned_openings where not is_new) p using (${ACCOUNT}, year)
  full join (select ${ACCOUNT}, year, sum(days) as days from planned_credits where not is_new group by 1, 2, 3) c
    using (${ACCOUNT}, year)
  join known_employees k on k.id = employee_id
  left join ${retyped} t using (leave_type_code)
  group by 1, 2, 3, 4 order by min(p.place), 1, 2`;

type AccountRow = PlannedAccount & { code: string; typePlace: number | null; setting: string };

async function* readAccounts(load: Load): AsyncGenerator<AccountRow> {
  const { transaction, options } = load;
  const typesIn = async (table: Parameters<typeof readTypes>[1]) =>
    new Map((await readTypes(load, table)).map((type) => [type.code, type]));
  const [before, after] = [await typesIn('leave_types'), await typesIn('known_leave_types')];
  await transaction.script(`declare planned_accounts no scroll cursor for ${plannedAccounts}`);
  for (let more = true; more;) {
    const rows = await transaction.query<AccountRow>(`fetch ${ACCOUNTS_AT_A_TIME} from planned_accounts`);
    for (const row of rows) {
      const [typeBefore, typeAfter] = [before.get(row.code), after.get(row.code)];
      if (typeBefore && typeAfter) yield { ...row, typeBefore, typeAfter, thisYear: options.thisYear };
    }
    more = rows.length === ACCOUNTS_AT_A_TIME;
  }
  await transaction.script('close planned_accounts');
}

/** What the import would do to balances that people already have. */
export class BalanceChanges {
  count = 0;
  /** Of what matters in a preview. Days applied for meanwhile do not, unless the balance would now be overdrawn. */
  readonly digest = createHash('sha256');
  private readonly overdrawn: ChangedOpening[] = [];
  private readonly others: ChangedOpening[] = [];

  add(change: ChangedOpening): void {
    const { availableBefore, availableAfter, ...opening } = change;
    const kept = availableAfter < 0 ? this.overdrawn : this.others;
    if (kept.length < LIMITS.listed) kept.push(change);
    this.digest.update(JSON.stringify([opening, availableAfter < 0]));
    this.count += 1;
  }

  list(): ChangedOpening[] {
    return [...this.overdrawn, ...this.others].slice(0, LIMITS.listed);
  }
}

/** The sheets that are an export without `stated_opening`, whose `opening` has credits and carried days in it. */
const partsWithWholeOpenings = ({ sheets }: Load) =>
  sheets.filter((sheet) => sheet.wholeOpenings).map(({ part }) => part);

/** Works out each changed balance before and after, and reports the rows that would make or lose days. */
export async function checkBalances(load: Load): Promise<BalanceChanges> {
  const changes = new BalanceChanges();
  await createTempTable(load, 'changed_accounts', changedAccounts);
  if ((await countRows(load, 'changed_accounts')) === 0) return changes;

  const exported = partsWithWholeOpenings(load);
  const readBack: number[] = [];
  const underCredits: string[] = [];
  for await (const account of readAccounts(load)) {
    const { years, typePlace } = account;
    for (const year of years) {
      if (year.place === null || !exported.includes(locate(year.place).part)) continue;
      if (year.restated !== changeIn(account, year.year).openingBefore) continue;
      readBack.push(year.place);
      year.place = null;
    }

    const altered = typePlace === null ? [] : yearsAlteredByType(account);
    for (const year of altered) {
      const change = changeIn(account, year);
      changes.add(change);
      if (typePlace !== null && !mayOverwrite(load))
        reportAt(load, typePlace, account.setting, null, message('alters-balance', valuesOf(change)));
    }

    for (const year of years) {
      if (year.place === null && year.newCredits === null) continue;
      const change = changeIn(account, year.year);
      const isFirstFigure = year.stated === null && year.newCredits === null && change.openingBefore === 0;
      if (!isFirstFigure && !altered.includes(year.year)) changes.add(change);
      if (year.place === null) continue;
      const cause = openingFault(mayOverwrite(load), year, change, account);
      if (cause) reportAt(load, year.place, 'opening', String(year.restated ?? REMOVE), cause);
      if (year.restated !== null && year.credited)
        underCredits.push(`${account.employeeCode} ${account.code} ${year.year}`);
    }
  }
  if (underCredits.length > 0) note(load, message('credits-on-top', { balances: firstFew(underCredits) }));
  await load.transaction.script(
    `delete from planned_openings where place in (select unnest('{${readBack}}'::bigint[]))`,
  );
  return changes;
}
