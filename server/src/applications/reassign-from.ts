import { formatRange, type DateRange, type Kind } from '@employee-records/core';
import { CommandError } from '../command-error.js';
import type { Context } from '../context.js';
import { reassignApplications, type HeldApplication } from './reassign.js';

export interface NamedApplication extends DateRange {
  id: string;
  kind: Kind;
  employeeCode: string;
}

/** SQL for a `NamedApplication`, from an application `a` and its employee `e`. */
export const namedApplication = `a.id, a.kind, e.employee_code as "employeeCode",
  a.from_date as "fromDate", a.to_date as "toDate"`;

export const describeApplication = (application: NamedApplication): string =>
  `${application.employeeCode}, ${application.kind} ${formatRange(application)}`;

const describe = ({ application, applicant }: HeldApplication) =>
  describeApplication({ ...application, employeeCode: applicant.employeeCode });

/** Moves an officer's live applications to their applicants' present officers, and says what it did. */
export async function reassignFrom(context: Context, officerCode: string) {
  const [officer] = await context.database.query<{ id: string }>(
    'select id from employees where upper(employee_code) = upper($1)',
    [officerCode.trim()],
  );
  if (!officer) throw new CommandError(`No employee has the code "${officerCode}".`);
  const { moved, left } = await context.database.transaction((transaction) =>
    reassignApplications(transaction, { fromIds: [officer.id], now: context.now() }),
  );
  return {
    moved: moved.map((held) => `${describe(held)}: moved to ${held.application.approver.name}.`),
    left: left.map(
      (held) => `${describe(held)}: not moved, as the applicant has no active reporting officer.`,
    ),
  };
}
