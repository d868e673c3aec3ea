import type { LeaveType } from '@employee-records/core';
import { message } from '@employee-records/core/import-messages';
import { REMOVE, simplify } from '@employee-records/core/typed-values';
import { typeColumns } from '../../leave-account/policy.js';
import { firstFew, quoted } from '../faults.js';
import { LIMITS } from '../limits.js';
import { keepDeskEdits } from './desk-edits.js';
import { NAMES, SETTINGS, shown } from './settings.js';
import { codesByName, type NamedType } from './names.js';
import {
  createTempTable,
  firstFewOf,
  hasRows,
  mayOverwrite,
  note,
  reportRows,
  ROWS_PER_PART,
  type Load,
  type Plan,
} from '../load.js';
import { mergeByKey } from '../merge.js';
import { changedFields } from '../preview.js';

/** An absent column keeps what is stored, so a file from before a setting existed does not reset it. */
const rowsAsTypes = `
  select m.place, coalesce(t.code, m.key_code) as code, t.code is null as is_new,
    ${Object.entries(SETTINGS).map(
      ([name, [type, initial]]) =>
        `case when m.${name} is null then coalesce(t.${name}, ${initial}) else nullif(m.${name}, '')::${type} end as ${name}`,
    )}
  from merged_leave_types m full join leave_types t on upper(t.code) = m.key_code`;

/** A blank `carries_forward` is "no" only in a sheet that answers for some other type. Elsewhere it says nothing. */
const readBlanks = `
  update staged_leave_types s set carries_forward = (
    select 'false' from staged_leave_types other
    where other.place / ${ROWS_PER_PART} = s.place / ${ROWS_PER_PART} and other.carries_forward <> '' limit 1)
  where carries_forward = '';
  update staged_leave_types set credited = '' where credited = '${REMOVE}'`;

export const hasOwnBalance = (type: string): string =>
  `(${type}.needs_balance and ${type}.charged_to is null)`;

/** Reads `leave_types`, or `known_leave_types`, which has them as the import would leave them. */
export function readTypes(load: Load, table: 'leave_types' | 'known_leave_types'): Promise<LeaveType[]> {
  return load.transaction.query(
    `select ${typeColumns} from ${table} order by code limit ${LIMITS.leaveTypes}`,
  );
}

/** Puts codes in a column that names leave types, as in `C.L.` or `Earned Leave`, and reports what is left. */
export async function resolveLeaveTypes(load: Load, table: string, column = 'leave_type'): Promise<void> {
  const { transaction } = load;
  const unknown = `${table} s where s.${column} <> ''
    and not exists (select from known_leave_types t where upper(t.code) = upper(s.${column}))`;
  const written = await transaction.query<{ text: string }>(
    `select distinct ${column} as text from ${unknown} order by 1 limit ${10 * LIMITS.leaveTypes}`,
  );
  if (written.length === 0) return;

  const types = await transaction.query<NamedType>(
    `select code, coalesce(name, '') as name, name_hi from known_leave_types order by 1 limit ${LIMITS.leaveTypes}`,
  );
  const codes = codesByName(types);
  const found = written
    .map(({ text }) => ({ text, code: codes.get(simplify(text)) }))
    .filter(({ code }) => code);
  if (found.length > 0) {
    await transaction.query(
      `update ${table} s set ${column} = found.code
       from json_to_recordset($1::text::json) found (text text, code text) where s.${column} = found.text`,
      [JSON.stringify(found)],
    );
    note(
      load,
      message('types-read', { types: firstFew(found.map(({ text, code }) => `${quoted(text)} → ${code}`)) }),
    );
  }
  if (!load.readInFull) return;
  await reportRows(load, column, `select place, ${column} as value from ${unknown}`, () =>
    types.length > 0
      ? message('unknown-type', { codes: firstFew(types.map(({ code }) => code)) })
      : message('no-types'),
  );
}

/** Reports the rows of a planned table that would give days to a type that keeps none. */
export function reportTypesWithoutBalance(load: Load, rows: string): Promise<void> {
  return reportRows<{ value: string }>(
    load,
    'leave_type',
    `select p.place, t.code as value from ${rows} p join known_leave_types t on t.code = p.leave_type_code where not ${hasOwnBalance('t')}`,
    ({ value }) => message('no-own-balance', { type: value }),
  );
}

const CONTRADICTIONS = [
  ['limit-without-carrying', 'carry_limit', 'carry_limit is not null and carries_forward is not true'],
  ['carrying-without-balance', 'carries_forward', `carries_forward and not ${hasOwnBalance('t')}`],
  [
    'crediting-without-balance',
    'credited',
    `num_nonnulls(credited, credit_days) > 0 and not ${hasOwnBalance('t')}`,
  ],
  ['charged-without-balance', 'charged_to', 'charged_to is not null and not needs_balance'],
  ['rate-without-other-type', 'charge_rate', 'charge_rate <> 1 and charged_to is null'],
] as const;

async function reportContradictions(load: Load): Promise<void> {
  for (const [code, column, condition] of CONTRADICTIONS) {
    await reportRows<{ type: string }>(
      load,
      column,
      `select place, null as value, code as type from planned_leave_types t where ${condition}`,
      ({ type }) => message(code, { type }),
    );
  }
  await reportRows<{ type: string; other: string }>(
    load,
    'charged_to',
    `select coalesce(t.place, other.place) as place, null as value, t.code as type, other.code as other
     from known_leave_types t join known_leave_types other on other.code = t.charged_to where not ${hasOwnBalance('other')}`,
    ({ type, other }) => message('charged-to-no-balance', { type, other }),
  );
}

/** Offices used to load January's credit as next year's opening, which would now shut out what is carried. */
function reportCarryingIntoStatedYears(load: Load): Promise<void> {
  return reportRows<{ type: string; count: number; employee: string; year: number }>(
    load,
    'carries_forward',
    `select distinct on (p.code) p.place, null as value, p.code as type, e.employee_code as employee, o.year,
       count(*) over (partition by p.code)
     from planned_leave_types p join leave_types t using (code)
     join opening_balances o on o.leave_type_code = p.code and o.year > ${load.options.thisYear}
     join employees e on e.id = o.employee_id
     where p.carries_forward and t.carries_forward is not true order by p.code, o.year, e.employee_code`,
    ({ type, count, employee, year }) => message('carrying-into-stated', { type, count, employee, year }),
  );
}

/** Says what a setting left unsaid holds up, and that a changed one reaches back. */
async function noteSettings(load: Load): Promise<void> {
  const types = await firstFewOf(
    load,
    `select code from known_leave_types t where carries_forward is null and ${hasOwnBalance('t')}`,
  );
  if (types.length > 0) note(load, message('carrying-unknown', { types }));

  const rulesOf = (type: string) =>
    `(${type}.carries_forward is true, ${type}.carry_limit, ${type}.credited is not distinct from 'half-yearly')`;
  const changed = await load.transaction.query<{ type: string; wasSaid: boolean }>(
    `select code as type, t.carries_forward is not null as "wasSaid"
     from planned_leave_types p join leave_types t using (code)
     where ${rulesOf('p')} is distinct from ${rulesOf('t')}
       and (exists (select from opening_balances where leave_type_code = code)
         or exists (select from leave_credits where leave_type_code = code))
     order by code`,
  );
  for (const { type, wasSaid } of changed)
    note(load, message(wasSaid ? 'changed-for-every-year' : 'said-for-every-year', { type }));
}

/** A new type is compared with the defaults, so that its line has only what was chosen. */
const previewLines = `
  select p.place, case when p.is_new then 'added' else 'changed' end, null::uuid, null::text, p.name, p.code,
    ${changedFields(
      Object.fromEntries(
        Object.entries(SETTINGS).map(([name, [, initial]]) => [
          name,
          [`coalesce(${shown('t', name)}, ${initial})`, shown('p', name)],
        ]),
      ),
    )},
    case when t.offered and not p.offered
      then json_build_object('code', 'type-retired', 'values', json_build_object('type', p.code)) end
  from planned_leave_types p left join leave_types t using (code)`;

async function checkChangedTypes(load: Load): Promise<void> {
  if (load.sheets.some(({ table, onlyNew }) => table === 'leave_types' && onlyNew)) {
    const stored =
      'select place, code as value from known_leave_types where place is not null and not is_new';
    await reportRows(load, 'code', stored, () => message('type-exists'));
  }
  await reportRows(
    load,
    'code',
    `select max(place) as place, null as value from known_leave_types having count(*) > ${LIMITS.leaveTypes} and bool_or(is_new)`,
    () => message('many-types', { limit: LIMITS.leaveTypes }),
  );
  await reportContradictions(load);
  if (!mayOverwrite(load)) await reportCarryingIntoStatedYears(load);
  await noteSettings(load);
}

/** Makes `known_leave_types`, and `planned_leave_types` of those that are new or changed. */
export async function planLeaveTypes(load: Load): Promise<Plan> {
  const settingsOf = (row: string) => NAMES.map((name) => `${row}.${name}`).join(', ');
  const given = hasRows(load, 'leave_types');
  if (given) await load.transaction.script(readBlanks);
  await mergeByKey(load, {
    table: 'leave_types',
    key: { code: 'upper(code)' },
    keyNames: ['code'],
    values: NAMES,
    codes: ['charged_to'],
  });
  await createTempTable(load, 'known_leave_types', rowsAsTypes);
  if (given) {
    await resolveLeaveTypes(load, 'known_leave_types', 'charged_to');
    await load.transaction.script(`
      update known_leave_types t set charged_to = nullif(other.code, t.code)
      from known_leave_types other where upper(other.code) = upper(t.charged_to)`);
    if (!mayOverwrite(load)) await keepDeskEdits(load);
  }
  await createTempTable(
    load,
    'planned_leave_types',
    `select p.* from known_leave_types p left join leave_types t using (code)
     where p.is_new or (${settingsOf('p')}) is distinct from (${settingsOf('t')})`,
  );
  if (given) await checkChangedTypes(load);

  return {
    added: 'planned_leave_types where is_new',
    changed: 'planned_leave_types where not is_new',
    previewed: '(select p, t from planned_leave_types p left join leave_types t using (code))',
    changes: given ? previewLines : undefined,
    apply: () =>
      load.transaction.script(`
        insert into leave_types (code, ${NAMES}) select code, ${NAMES} from planned_leave_types
        on conflict (code) do update set (${NAMES}) = (${settingsOf('excluded')})`),
  };
}
