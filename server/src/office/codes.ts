import type { CodesReply, CodesRequest } from '@employee-records/core/office';
import { issueCodesTo } from '../accounts/codes.js';
import { neverSignedIn, withoutAccess } from '../accounts/links.js';
import { Refused } from '../refused.js';
import { addToLog } from '../personnel/log.js';
import { findPeople, scopeFilter, splitByReach } from './scope.js';
import type { Desk } from './write.js';

async function everyoneNew({ transaction, clerk, now }: Desk, { office, unused }: CodesRequest) {
  return transaction.query<{ id: string }>(
    `select e.id from employees e
     where e.active and ($office::text is null or office_key(e.office) = office_key($office)) and ${await scopeFilter(transaction, clerk)}
       and (${withoutAccess('e', '$now')} ${unused ? `or ${neverSignedIn('e')}` : ''})
     order by office_key(e.office), e.employee_code`,
    { now, office },
  );
}

export async function issueSlips(desk: Desk, request: CodesRequest): Promise<CodesReply> {
  const { transaction, clerk, now } = desk;
  const { employeeIds, unused, limit, dryRun } = request;
  const people = await (employeeIds
    ? findPeople(transaction, clerk, employeeIds)
    : everyoneNew(desk, request));
  const asked = people.map(({ id }) => id);
  const { allowed, leftOut } = await splitByReach(desk, asked, 'account');
  if (employeeIds && allowed.length === 0) throw new Refused({ code: 'not-allowed' });

  const chosen = dryRun ? [] : allowed.slice(0, limit);
  const issued = await issueCodesTo(transaction, chosen, {
    now,
    issuerId: clerk.id,
    onlyNew: request.new && !unused,
  });
  if (issued.length > 0)
    await addToLog(
      desk,
      { action: 'codes' },
      issued.map((code) => code.employee_id),
    );
  return {
    items: issued.map(({ employee_code, name, office, one_time_code, expires_at }) => ({
      employeeCode: employee_code,
      name,
      office,
      oneTimeCode: one_time_code,
      expiresAt: expires_at,
    })),
    remaining: allowed.length - chosen.length,
    leftOut,
  };
}
