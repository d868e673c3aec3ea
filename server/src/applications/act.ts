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
import { accountOf, toBalances, yearAt, type Account } from '../balances/balances.js';
import type { Context } from '../context.js';
import { Refused } from '../refused.js';
import { peopleIn, peopleWithIds, personIn, storedColumns, toApplication, type StoredRow } from './rows.js';
import { lockApplicantOf, readForWrite, write, type Actor, type Write } from './write.js';

/** An application of either kind, unless one is named. */
export interface Target {
  id: string;
  kind?: Kind;
}

const applicationId = z.guid().toLowerCase();

export function idOf(text: string): string {
  const id = applicationId.safeParse(text).data;
  if (!id) throw new Refused({ code: 'not-found' });
  return id;
}

const readWith = (account: string) =>
  readForWrite(
    `${storedColumns}, ${peopleWithIds(`${peopleIn('a')} || $1::uuid`)} as people, ${account} as account`,
    'left join applications a on a.id = $4',
  );

const readForApproval = readWith('null');
const readForGivingBack = readWith(accountOf('a.employee_id', 'a.charged_to'));

type HeldRow = StoredRow & { people: Person[]; account: Account | null };

/** The write that changes an application. Only an approval leaves the available days as they are. */
export function laterStep(
  id: string,
  { approving }: { approving: boolean },
  decide: (
    application: Application,
    circumstances: Circumstances,
    officerId: string | null,
  ) => Step | Refusal,
): Write<HeldRow> {
  return {
    lock: [lockApplicantOf, [id]],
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
  const id = idOf(target.id);
  const step = laterStep(
    id,
    { approving: action.type === 'approve' },
    (application, circumstances, officerId) => {
      const concernsActor = [application.employeeId, officerId].includes(actor.employeeId);
      const found = concernsActor && application.kind === (target.kind ?? application.kind);
      return found ? act(application, action, circumstances) : { code: 'not-found' };
    },
  );
  return write(context, actor, [id, target.kind, action], step);
}
