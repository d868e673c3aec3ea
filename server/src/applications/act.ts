import {
  act,
  type Action,
  type Application,
  type Circumstances,
  type Kind,
  type Person,
  type Refusal,
  type Step,
} from '@employee-records/core';
import * as z from 'zod';
import { accountOf, toBalances, yearAt, type Account } from '../leave-account/balances.js';
import type { Context } from '../context.js';
import { peopleIn, peopleWithIds, personIn, storedColumns, toApplication, type StoredRow } from './rows.js';
import { lockForWrite, readForWrite, write, type Actor, type Write } from './write.js';

/** An application of either kind, unless one is named. */
export interface Target {
  id: string;
  kind?: Kind;
}

const applicationId = z.guid().toLowerCase();

const lockApplicant = lockForWrite('(select employee_id from applications where id = $4)');

const readWith = (account: string) =>
  readForWrite(
    `${storedColumns}, ${peopleWithIds(`${peopleIn('a')} || actor.id`)} as people, ${account} as account`,
    'left join applications a on a.id = $6',
  );

const readForApproval = readWith('null');
const readForGivingBack = readWith(accountOf('a.employee_id', 'a.charged_to'));

type HeldRow = StoredRow & { people: Person[]; account: Account | null };

/** The write that changes an application. Only an approval leaves the available days as they are. */
export function laterStep(
  id: string | null,
  { approving }: { approving: boolean },
  decide: (
    application: Application,
    circumstances: Circumstances,
    officerId: string | null,
  ) => Step | Refusal,
): Write<HeldRow> {
  return {
    lock: [lockApplicant, [id]],
    read: [approving ? readForApproval : readForGivingBack, [id]],
    decide(row, policy, now, actorId) {
      if (row.id === null) return { code: 'not-found' };
      const { people, officerId, account } = row;
      const actor = personIn(row, actorId) as Person;
      const application = toApplication(row, { people, types: policy.types });
      const step = decide(application, { actor, now, deleted: row.status === 'deleted' }, officerId);
      if ('code' in step) return step;
      return { step, officerId, balances: account ? toBalances(account, policy, yearAt(now)) : [] };
    },
  };
}

/** Deletes, cancels, approves or rejects. Throws `Refused` when the cycle does not allow it. */
export async function actOnApplication(
  context: Context,
  actor: Actor,
  target: Target,
  action: Action,
): Promise<Application> {
  const id = applicationId.safeParse(target.id).data ?? null;
  const step = laterStep(
    id,
    { approving: action.type === 'approve' },
    (application, circumstances, officerId) => {
      const concernsActor = [application.employeeId, officerId].includes(circumstances.actor.id);
      const found = concernsActor && application.kind === (target.kind ?? application.kind);
      return found ? act(application, action, circumstances) : { code: 'not-found' };
    },
  );
  return write(context, actor, [id, target.kind, action], step);
}
