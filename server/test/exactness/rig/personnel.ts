import { randomUUID } from 'node:crypto';
import type { Database } from '../../../src/database/database.js';
import { verifyRecords } from '../../../src/reports/verify.js';
import { sessionFor } from '../../support/sessions.js';

export interface Employee {
  id: string;
  code: string;
  token: string;
}

/** Sessions are dated far ahead, so that no move of the clock ends them. */
const SIGNED_IN_AT = new Date('2900-01-01');

/** What the personnel system does, by writing its tables directly. */
export function personnelSystem(database: Database) {
  const setOpening = ({ id }: { id: string }, type: string, year: number, opening: number) =>
    database.query(
      `insert into opening_balances values ($1, $2, $3, $4)
       on conflict (employee_id, year, leave_type_code) do update set opening = $4`,
      [id, type, year, opening],
    );

  /** Adds an employee, signed in, with openings of earned leave by year. */
  async function hire(officer?: Employee, earnedLeave: Record<number, number> = {}, active = true) {
    const id = randomUUID();
    const code = `E${id.replaceAll('-', '').toUpperCase()}`;
    await database.query(`insert into leave_types values ('CL', 'Casual Leave', true, 5),
      ('EL', 'Earned Leave', false, 180), ('HPL', 'Half Pay Leave', false, null) on conflict do nothing`);
    await database.query(
      `insert into employees values ($1, $2, $2, $2, 'Clerk', 'Kullu', 'Forest', $3, $4)`,
      [id, code, officer?.id, active],
    );
    for (const [year, days] of Object.entries(earnedLeave)) await setOpening({ id }, 'EL', +year, days);
    return { id, code, token: (await sessionFor(database, id, SIGNED_IN_AT)).accessToken };
  }

  const transfer = ({ id }: { id: string }, officerId: string | null) =>
    database.query('update employees set reporting_officer_id = $2 where id = $1', [id, officerId]);

  return { hire, transfer, setOpening };
}

/** The differences that `verify` finds. */
export async function differencesIn(database: Database) {
  const differences: string[] = [];
  await verifyRecords(database, ({ level, text }) => level === 'difference' && differences.push(text));
  return differences;
}
