import {
  act,
  wasForwardedBy,
  type Action,
  type Application,
  type Circumstances,
  type Kind,
  type Person,
  type Refusal,
  type Step,
} from '@employee-records/core';
import * as z from 'zod';
import { callerStatement, type Caller } from '../accounts/caller.js';
import { reportingOfficerOf } from '../accounts/employee.js';
import type { Context } from '../context.js';
import { advisoryLocks, lockFor } from '../database/locks.js';
import { peopleIn, peopleWithIds, personIn, storedColumns, toApplication, type StoredRow } from './rows.js';
import { readForStep, takeStep, type PlannedStep } from './write.js';

/** An application of either kind, unless one is named. */
export interface Target {
  id: string;
  kind?: Kind;
}

const applicationId = z.guid().toLowerCase();

const applicantLock = lockFor('applicant', '(select employee_id from applications where id = $id)');

const statementsWith = (locks: string, actorsOfficer: string) => ({
  lock: callerStatement(`select ${locks} from caller`),
  read: readForStep(
    `${storedColumns}, ${peopleWithIds(`${peopleIn('a')} || caller.id`)} as people, ${actorsOfficer} as "actorsOfficer"`,
    'left join applications a on a.id = $id',
  ),
});

const usual = statementsWith(applicantLock, 'null');

/** A reassignment holds the first lock alone, so nothing is forwarded to an officer who is just being handed over. */
const forwarding = statementsWith(
  `pg_advisory_xact_lock_shared(${advisoryLocks.forwarding}, 0), ${applicantLock}`,
  reportingOfficerOf('caller'),
);

type HeldRow = StoredRow & { people: Person[]; actorsOfficer: Person | null };

type Rule = (
  application: Application,
  circumstances: Circumstances,
  officerId: string | null,
) => Step | Refusal;

/** A step that changes an application. None needs a balance: the days were checked when they were reserved. */
export const laterStep = (id: string | null, rule: Rule, statements = usual): PlannedStep<HeldRow> => ({
  ...statements,
  values: { id },
  decide(row, { types }, now) {
    if (row.id === null) return { code: 'not-found' };
    const { people, officerId, actorsOfficer } = row;
    const actor = personIn(row, row.callerId) as Person;
    const application = toApplication(row, { people, types });
    const step = rule(
      application,
      { actor, actorsOfficer, now, deleted: row.status === 'deleted' },
      officerId,
    );
    if ('code' in step) return step;
    const { approverId } = step.application;
    return approverId === application.approverId
      ? { step, officerId }
      : { step, officerId: approverId, move: { fromId: application.approverId, forwarded: true } };
  },
});

/** Deletes, cancels, approves, rejects or forwards. Throws `Refused` when the cycle does not allow it. */
export function actOnApplication(
  context: Context,
  caller: Caller,
  target: Target,
  action: Action,
  key?: string,
): Promise<Application> {
  const id = applicationId.safeParse(target.id).data ?? null;
  const rule: Rule = (application, circumstances, officerId) => {
    const actorId = circumstances.actor.id;
    const concernsActor =
      [application.employeeId, officerId].includes(actorId) || wasForwardedBy(application, actorId);
    const found = concernsActor && application.kind === (target.kind ?? application.kind);
    return found ? act(application, action, circumstances) : { code: 'not-found' };
  };
  const step = laterStep(id, rule, action.type === 'forward' ? forwarding : usual);
  return takeStep(context, caller, step, { request: [id, target.kind, action], key });
}
