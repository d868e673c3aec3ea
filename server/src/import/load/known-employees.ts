import { formatCount } from '../../text.js';
import { keepAs, reportRows, type Load } from './context.js';

const withoutZeros = (code: string) => `ltrim(${code}, '0')`;

/** Makes `known_employees`: everyone who will exist after the import, by upper-cased code. */
export async function listKnownEmployees(load: Load): Promise<void> {
  await keepAs(
    load,
    'known_employees',
    `select upper(employee_code) as key, id, employee_code, false as is_new from employees
     union all
     select key_code, gen_random_uuid(), employee_code, true from merged_employees m
     where not exists (select from employees e where upper(e.employee_code) = m.key_code)`,
  );
  await reportRows<{ stored: string }>(
    load,
    'employee_code',
    `select m.place, m.employee_code as value, min(stored.employee_code) as stored
     from merged_employees m
     join known_employees k on k.key = m.key_code and k.is_new
     join known_employees stored on ${withoutZeros('stored.key')} = ${withoutZeros('k.key')} and not stored.is_new
     group by 1, 2`,
    ({ stored }) =>
      `This new code differs from the stored ${stored} only by leading zeros, which a spreadsheet drops. Format the column as Text and write ${stored}.`,
  );
}

/** Reports the codes in a staged column that belong to nobody. */
export async function reportUnknownEmployees(load: Load, table: string, column: string, noun = 'employee') {
  if (!load.readInFull) return;
  await reportRows<{ similar: string | null }>(
    load,
    column,
    `select place, ${column} as value, alike.code as similar
     from ${table} s
     left join (select ${withoutZeros('key')} as stem, min(employee_code) as code from known_employees group by 1) alike
       on alike.stem = ${withoutZeros(`upper(s.${column})`)}
     where s.${column} <> '' and not exists (select from known_employees k where k.key = upper(s.${column}))`,
    ({ similar }) =>
      similar === null
        ? `Unknown ${noun}: no employee has this code, in these files or in the database.`
        : `Unknown ${noun}. The code differs from ${similar} only by leading zeros, which a spreadsheet drops.`,
  );
}

/** Not a fault, because some departments do number their staff 1, 2, … 100. */
export async function noteUnequalCodes(load: Load): Promise<void> {
  const lengths = await load.transaction.query<{ digits: number; count: number; example: string }>(
    `select length(key) as digits, count(*), min(key) as example from known_employees
     where key ~ '^[0-9]+$' and exists (select from known_employees where is_new and key ~ '^[0-9]+$')
     group by 1 order by 1`,
  );
  if (lengths.length < 2) return;
  const groups = lengths.map(
    ({ digits, count, example }) => `${formatCount(count)} of ${digits} digits (${example})`,
  );
  load.notes.push(
    `Employee codes are of unequal length, which suggests that a spreadsheet dropped leading zeros: ${groups.join(', ')}.`,
  );
}
