import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { brokenConstraint, type Database } from '../../../src/database/database.js';
import { asSource, type Cells } from '../../../src/demo/sheets.js';
import { fromSources } from '../../../src/import/read-sheets.js';
import { changeRecords } from '../../../src/personnel/change-records.js';
import { verifyRecords } from '../../../src/reports/verify.js';
import { sessionFor } from '../../support/sessions.js';
import type { LeaveType } from '../model/account.js';
import type { Particulars } from '../model/credentials.js';
import type { Holiday } from '../model/register.js';

export interface Employee {
  id: string;
  code: string;
  token: string;
}

export interface Credit {
  employee: { id: string; code: string };
  type: string;
  date: string;
  days: number;
  orderNumber: string;
}

type Known = { id: string };

/** Sessions are dated far ahead, so that no move of the clock ends them. */
const SIGNED_IN_AT = new Date('2900-01-01');
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const typeColumns = (type: LeaveType) => ({
  code: type.code,
  name: `${type.code} Leave`,
  allows_half_day: type.halfDays,
  max_days_per_application: type.maximum,
  carries_forward: type.carries,
  carry_limit: type.limit,
  credited: type.credited,
  counts_holidays: type.countsHolidays,
  needs_balance: type.needsBalance,
  charged_to: type.chargedTo,
  charge_rate: type.rate,
  offered: type.offered,
});

/** What the personnel system does, by writing its tables directly or by an import. */
export function personnelSystem(database: Database) {
  /** `null` removes it. */
  const setOpening = (
    { id }: Known,
    type: string,
    year: number,
    opening: number | null,
    asOn = `${year}-01-01`,
  ) =>
    opening === null
      ? database.query(
          'delete from opening_balances where (employee_id, leave_type_code, year) = ($1, $2, $3)',
          [id, type, year],
        )
      : database.query(
          `insert into opening_balances (employee_id, leave_type_code, year, opening, as_on) values ($1, $2, $3, $4, $5)
           on conflict (employee_id, year, leave_type_code) do update set opening = $4`,
          [id, type, year, opening, asOn],
        );

  async function add(person: Particulars & { office: string; officerId?: string }) {
    const id = randomUUID();
    const { code, subject, name, office, officerId, active } = person;
    await database.query(`insert into employees values ($1, $2, $3, $4, 'Clerk', $5, 'Forest', $6, $7)`, [
      ...[id, code, subject, name, office, officerId, active],
    ]);
    return id;
  }

  const signIn = ({ id }: Known) => sessionFor(database, id, SIGNED_IN_AT);

  /** Adds an employee, signed in, with openings of earned leave by year. */
  async function hire(officer?: Employee, earnedLeave: Record<number, number> = {}): Promise<Employee> {
    const code = `E${randomUUID().replaceAll('-', '').toUpperCase()}`;
    await database.query(`insert into leave_types values ('CL', 'Casual Leave', true, 5, false),
      ('EL', 'Earned Leave', false, 180, false), ('HPL', 'Half Pay Leave', false, null, false) on conflict do nothing`);
    const id = await add({
      code,
      subject: code,
      name: code,
      active: true,
      office: 'Kullu',
      officerId: officer?.id,
    });
    for (const [year, days] of Object.entries(earnedLeave)) await setOpening({ id }, 'EL', +year, days);
    return { id, code, token: (await signIn({ id })).accessToken };
  }

  const transfer = ({ id }: Known, officerId: string | null) =>
    database.query('update employees set reporting_officer_id = $2 where id = $1', [id, officerId]);

  /** Two people can only trade codes or subjects while the first one's are set aside. */
  const amend = (changes: [Known, Partial<Particulars>][]) =>
    database.transaction(async (transaction) => {
      const update = ({ id }: Known, { code, subject, name, active }: Partial<Particulars>) =>
        transaction.query(
          `update employees set employee_code = coalesce($2, employee_code), name = coalesce($4, name),
             auth_subject = coalesce(case when $3 = coalesce($2, employee_code) then '' else $3 end, auth_subject),
             active = coalesce($5, active)
           where id = $1`,
          [id, code, subject, name, active],
        );
      const [first, { code, subject }] = changes[0];
      if (changes.length > 1) await update(first, { code: code && 'ASIDE', subject: subject && 'ASIDE' });
      for (const change of changes.toReversed()) await update(...change);
    });

  function setType(type: LeaveType) {
    const columns = Object.keys(typeColumns(type));
    return database.query(
      `insert into leave_types (${columns}) values (${columns.map((_, index) => `$${index + 1}`)})
       on conflict (code) do update set ${columns.slice(1).map((name) => `${name} = excluded.${name}`)}`,
      Object.values(typeColumns(type)),
    );
  }

  function addHoliday({ when, office }: Holiday) {
    const weekday = WEEKDAYS.findIndex((name) => when.endsWith(name));
    return database.query(
      `insert into holidays (date, weekday, week, name, office) values ($1, $2, $3, 'Fair', $4) on conflict do nothing`,
      weekday < 0 ? [when, null, null, office] : [null, weekday, parseInt(when) || null, office],
    );
  }

  async function credit({ employee, type, date, days, orderNumber }: Credit) {
    try {
      const added = await database.query(
        `insert into leave_credits (employee_id, leave_type_code, date, days, order_number)
         values ($1, $2, $3, $4, $5) on conflict do nothing returning 1`,
        [employee.id, type, date, days, orderNumber],
      );
      return added.length > 0 ? 'added' : 'repeated';
    } catch (error) {
      if (brokenConstraint(error)?.startsWith('credit_')) return 'refused';
      throw error;
    }
  }

  /** The columns that a file of employees must have. */
  const rowOf = ({ code, name, office }: { code: string; name: string; office: string }) => ({
    ...{ employee_code: code, name, office },
    ...{ designation: 'Clerk', department: 'Forest' },
  });

  /** Imports with `--overwrite`. */
  const tryToLoad = (records: Cells[], now: Date) =>
    database.transaction((transaction) =>
      changeRecords(transaction, fromSources([asSource('office.xlsx', records)]), { overwrite: true, now }),
    );

  async function load(records: Cells[], now: Date) {
    const report = await tryToLoad(records, now);
    assert.deepEqual(report.faults, []);
    return report;
  }

  return {
    add,
    signIn,
    hire,
    transfer,
    amend,
    setOpening,
    setType,
    addHoliday,
    credit,
    rowOf,
    tryToLoad,
    load,
  };
}

/** The differences that `verify` finds. */
export async function differencesIn(database: Database) {
  const differences: string[] = [];
  await verifyRecords(database, ({ level, text }) => level === 'difference' && differences.push(text));
  return differences;
}
