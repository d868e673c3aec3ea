import type { Person } from '@employee-records/core';
import { reportingOfficerOf } from '../accounts/employee.js';
import { prepared, type Decision } from '../database/database.js';
import type { Context } from '../context.js';
import { applicationColumns, toApplication, withApprover, type ApplicationRow } from './rows.js';
import { storeStep } from './store.js';
import { lockApplicantOf } from './write.js';

export type Reassignment =
  | { outcome: 'moved'; officer: Person }
  | { outcome: 'no-longer-pending' | 'no-reporting-officer' | 'same-officer' };

const readPending = prepared(`
  select ${applicationColumns}, ${reportingOfficerOf('applicant')} as officer
  from applications a ${withApprover} join employees applicant on applicant.id = a.employee_id
  where a.id = $1 and a.status = 'pending'`);

/** Moves one pending application to its applicant's present reporting officer, who sees it as submitted. */
export function reassignApplication({ database, now }: Context, id: string): Promise<Reassignment> {
  return database.readThenWrite(
    [lockApplicantOf, [id]],
    [readPending, [id]],
    ([row]: (ApplicationRow & { officer: Person | null })[]): Decision<Reassignment> => {
      if (!row) return { result: { outcome: 'no-longer-pending' } };
      const { officer, approverId, version } = row;
      if (!officer) return { result: { outcome: 'no-reporting-officer' } };
      if (officer.id === approverId) return { result: { outcome: 'same-officer' } };
      const application = {
        ...toApplication(row),
        approverId: officer.id,
        approver: officer,
        version: version + 1,
      };
      return {
        write: storeStep({ event: 'submitted', application, moves: [] }, now()),
        result: { outcome: 'moved', officer },
      };
    },
  );
}
