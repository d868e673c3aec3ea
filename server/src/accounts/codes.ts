import { CommandError } from '../command-error.js';
import { after, DAY } from '../durations.js';
import type { Context } from '../context.js';
import { oneTimeCodes, randomCode } from './secrets.js';

const CODE_LIFE = 7 * DAY;
const BATCH = 1000;

/** Someone to issue a code to. One with no Employee record yet has no name or office. */
export interface Recipient {
  employee_code: string;
  subject: string;
  name: string | null;
  office: string | null;
}

export interface IssuedCode extends Recipient {
  one_time_code: string;
  expires_at: string;
}

export async function recipientsByCode({ database }: Context, codes: string[]): Promise<Recipient[]> {
  const rows = await database.query<Recipient & { owner: string | null }>(
    `select coalesce(e.employee_code, given.code) as employee_code, e.name, e.office,
       upper(coalesce(e.auth_subject, given.code)) as subject, owner.employee_code as owner
     from unnest($1::text[]) with ordinality given (code, position)
     left join employees e on upper(e.employee_code) = upper(given.code)
     left join employees owner on e.id is null and upper(owner.auth_subject) = upper(given.code)
     order by given.position`,
    [codes],
  );
  const misnamed = rows.find(({ owner }) => owner !== null);
  if (misnamed) {
    throw new CommandError(
      `${misnamed.employee_code} is the auth_subject of employee ${misnamed.owner}. Give the employee code.`,
    );
  }
  return [...new Map(rows.map((row) => [row.subject, row])).values()];
}

/** Active employees with neither a password nor a live code. */
export function recipientsWithoutAccess({ database, now }: Context): Promise<Recipient[]> {
  return database.query(
    `select e.employee_code, upper(e.auth_subject) as subject, e.name, e.office
     from employees e left join accounts a on a.subject = upper(e.auth_subject)
     where e.active and a.password_hash is null and (a.code_expires_at > $1) is not true
     order by e.office, e.employee_code`,
    [now()],
  );
}

/**
 * Replaces each recipient's code, making the account if needed. Nothing is stored until `deliver` has taken
 * every batch, so an interrupted run leaves no live code that nobody has seen.
 */
export function issueCodes(
  { database, now }: Context,
  recipients: Recipient[],
  deliver: (batches: AsyncIterable<IssuedCode>) => Promise<void>,
): Promise<void> {
  const expires_at = after(now(), CODE_LIFE).toISOString();
  return database.transaction(async (transaction) => {
    await transaction.script('create temporary table issued (subject text, code_hash text) on commit drop');
    async function* issued() {
      for (let start = 0; start < recipients.length; start += BATCH) {
        const batch = recipients
          .slice(start, start + BATCH)
          .map((recipient) => ({ ...recipient, one_time_code: randomCode(), expires_at }));
        await transaction.query('insert into issued select * from unnest($1::text[], $2::text[])', [
          batch.map(({ subject }) => subject),
          await Promise.all(batch.map(({ one_time_code }) => oneTimeCodes.hashOf(one_time_code))),
        ]);
        yield* batch;
      }
    }
    await deliver(issued());
    await transaction.query(
      `insert into accounts (subject, code_hash, code_expires_at) select subject, code_hash, $1 from issued
       on conflict (subject) do update set code_hash = excluded.code_hash, code_expires_at = $1`,
      [expires_at],
    );
  });
}
