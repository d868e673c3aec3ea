import { act, type Action, type Application, type Kind } from '@employee-records/core';
import * as z from 'zod';
import { Refused } from '../refused.js';
import type { Context } from '../context.js';
import { applicationColumns, toApplication, withApprover, type ApplicationRow } from './rows.js';
import { lockApplicantOf, readForWrite, write, type Actor } from './write.js';

/** An application of either kind, unless one is named. */
export interface Target {
  id: string;
  kind?: Kind;
}

const applicationId = z.guid().toLowerCase();

const readApplication = readForWrite(
  applicationColumns,
  `left join applications a on a.id = $3 ${withApprover}`,
);

/** Deletes, cancels, approves or rejects. Throws `Refused` when the cycle does not allow it. */
export async function actOnApplication(
  context: Context,
  actor: Actor,
  target: Target,
  action: Action,
): Promise<Application> {
  const id = applicationId.safeParse(target.id).data;
  if (!id) throw new Refused({ code: 'not-found' });
  return write<ApplicationRow>(context, actor, {
    request: [id, target.kind, action],
    lock: [lockApplicantOf, [id]],
    read: [readApplication, [id]],
    decide(row, now) {
      if (row.id === null || row.kind !== (target.kind ?? row.kind)) return { code: 'not-found' };
      return act(toApplication(row), action, {
        actorId: actor.employeeId,
        now,
        deleted: row.status === 'deleted',
      });
    },
  });
}
