import { formatRange, type DateRange, type Kind } from '@employee-records/core';
import { reassignApplication } from './index.js';
import { CommandError } from '../command-error.js';
import type { Context } from '../context.js';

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

const OBSTACLES = {
  'no-reporting-officer': 'the applicant has no active reporting officer',
  'same-officer': 'the applicant still reports to this officer',
};

/** Moves an officer's pending applications one by one, each under its applicant's lock. */
export async function reassignFrom(context: Context, officerCode: string) {
  const [officer] = await context.database.query<{ id: string }>(
    'select id from employees where upper(employee_code) = upper($1)',
    [officerCode.trim()],
  );
  if (!officer) throw new CommandError(`No employee has the code "${officerCode}".`);
  const pending = await context.database.query<NamedApplication>(
    `select ${namedApplication} from applications a join employees e on e.id = a.employee_id
     where a.approver_id = $1 and a.status = 'pending' order by a.created_at, a.write_order`,
    [officer.id],
  );

  const moved: string[] = [];
  const left: string[] = [];
  for (const application of pending) {
    const result = await reassignApplication(context, application.id);
    const name = describeApplication(application);
    if (result.outcome === 'moved') moved.push(`${name}: moved to ${result.officer.name}.`);
    else if (result.outcome !== 'no-longer-pending')
      left.push(`${name}: not moved, as ${OBSTACLES[result.outcome]}.`);
  }
  return { moved, left };
}
