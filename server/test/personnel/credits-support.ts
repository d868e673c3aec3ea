import { beforeEach } from 'vitest';
import { importFiles } from '../../src/import/import.js';
import { lines, useFolders } from '../import/files.js';
import { useDesk } from '../office/desk.js';
import type { TestDatabase } from '../support/databases.js';

export const JULY = { leaveTypeCode: 'EL', date: '2027-07-01', days: 15, orderNumber: 'FIN/41/2027' };
export const JANUARY = { ...JULY, date: '2027-01-01', orderNumber: 'FIN/1/2027' };

export const withdrawalOf = ({ leaveTypeCode, date, orderNumber }: typeof JULY, more = {}) => ({
  ...{ leaveTypeCode, date, orderNumber, reason: 'Entered by mistake' },
  ...more,
});

/** Each listed person's value of one field, by code. */
export const byCode = ({ items }: any, field = 'days') =>
  Object.fromEntries(items.map((item: any) => [item.employeeCode, item[field]]));

/**
 * The desk's office, where earned leave carries up to 300 and is credited 15 each half-year. Everyone's 2027 is
 * stated at 30, as on 1 January. Asha's people are Anil, Meera, Ravi and herself.
 */
export function useCredits(context: TestDatabase) {
  const desk = useDesk(context);
  const { office } = desk;
  const folderOf = useFolders();
  const setType = (settings: string, code = 'EL') =>
    office.sql(`update leave_types set ${settings} where code = $1`, code);
  const state = (code: string, opening: number, asOn = '2027-01-01') =>
    office.sql(
      `insert into opening_balances (employee_id, leave_type_code, year, opening, as_on)
       values ($1, 'EL', date_part('year', $3::date), $2, $3)
       on conflict (employee_id, year, leave_type_code) do update set opening = $2, as_on = $3`,
      ...[desk.ids[code], opening, asOn],
    );

  beforeEach(async () => {
    await setType(`carries_forward = true, carry_limit = 300, credited = 'half-yearly', credit_days = 15`);
    for (const code of ['asha', 'omkar']) await state(code, 30);
    await office.sql(`update opening_balances set as_on = '2027-01-01'`);
  });

  return {
    ...desk,
    setType,
    state,
    serve: (code: string, joinedOn: string | null, leftOn: string | null = null) =>
      office.sql(
        'update employees set joined_on = $2, left_on = $3 where id = $1',
        desk.ids[code],
        joinedOn,
        leftOn,
      ),
    available: async (code: string, year = 2027) =>
      (await desk.omkar.get(`people/${desk.ids[code]}`)).balances.find(
        (balance: any) => balance.leaveTypeCode === 'EL' && balance.year === year,
      )?.available,
    /** Imports sheets, each given as its lines, as the operator. */
    importing: (sheets: string[][], options = {}) =>
      importFiles(
        context.database,
        [folderOf(Object.fromEntries(sheets.map((rows, index) => [`${index}.csv`, lines(...rows)])))],
        { now: office.records().now(), ...options },
      ),
  };
}

export const codesOf = ({ faults }: any) => faults.map(({ code }: any) => code);
