import {
  describeApplication,
  namedApplication,
  type NamedApplication,
} from '../applications/reassign-from.js';
import type { Database } from '../database/database.js';
import { scanBalances } from './balances.js';
import { DIFFERENCES, DIFFERENCES_OF_APPLICATIONS } from './differences.js';
import { inSnapshot } from './snapshot.js';

export type Finding = { level: 'difference' | 'warning'; text: string };

/** Nothing but the office's own changes takes a balance below zero, and the database notes whose they touch. */
const mayBeOverdrawn = { select: 'select employee_id from watched_balances', values: [] };

const strandedApplications = `
  select ${namedApplication}, officer.employee_code as officer
  from applications a join employees e on e.id = a.employee_id join employees officer on officer.id = a.approver_id
  where a.status = 'pending' and not officer.active order by officer.employee_code, a.created_at`;

/** Replays the ledger against every balance and application. Gives the number of applications checked. */
export function verifyRecords(
  database: Database,
  tell: (finding: Finding) => void,
  now = new Date(),
): Promise<number> {
  const differ = (text: string) => tell({ level: 'difference', text });
  const warn = (text: string) => tell({ level: 'warning', text });
  return inSnapshot(database, async (snapshot) => {
    const { scan } = snapshot;
    for (const query of DIFFERENCES) {
      for await (const { text } of scan<{ text: string }>(`${query} order by text`)) differ(text);
    }
    for (const query of DIFFERENCES_OF_APPLICATIONS) {
      for await (const found of scan<NamedApplication & { text: string }>(query))
        differ(`${describeApplication(found)} (${found.id}): ${found.text}.`);
    }
    for await (const balance of scanBalances(snapshot, now, mayBeOverdrawn)) {
      const { employeeCode, leaveTypeCode, year, available, broughtForward } = balance;
      // A deficit is named in the year that it arises, and not again in each year that it is carried to.
      if (available < Math.min(0, broughtForward))
        warn(
          `${employeeCode} ${leaveTypeCode} ${year}: the balance is negative, with ${available} days available.`,
        );
    }
    for await (const stranded of scan<NamedApplication & { officer: string }>(strandedApplications)) {
      warn(
        `${describeApplication(stranded)}: pending with ${stranded.officer}, who is inactive. Run "reassign ${stranded.officer}".`,
      );
    }
    const [checked] = await snapshot.query<{ count: number }>('select count(*) from applications');
    return checked?.count ?? 0;
  });
}
