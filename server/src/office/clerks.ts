import type { Person } from '@employee-records/core';
import { callerRead, callerWithId, type Caller } from '../accounts/caller.js';
import { personWithId } from '../accounts/employee.js';
import { employeeWithCode } from '../accounts/typed-code.js';
import { CommandError } from '../command-error.js';
import type { Database, Queryable } from '../database/database.js';
import { addToLog } from '../personnel/log.js';
import { Refused } from '../refused.js';

export interface Clerk {
  id: string;
  /** The officer at the head of the clerk's scope, or null when that is everyone. */
  underId: string | null;
  /** Whether the clerk reads and writes the service books in that scope. */
  books: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes whose access is `clerk`. */
    clerk: Clerk;
  }
}

const readGrant = callerRead<Clerk | { id: null }>(
  'select employee_id as id, under_id as "underId", books from caller left join clerks on employee_id = caller.id',
);

export async function requireClerk(database: Queryable, caller: Caller): Promise<Clerk> {
  const [clerk] = await readGrant(database, caller);
  if (clerk.id === null) throw new Refused({ code: 'not-allowed' });
  return clerk;
}

export const clerkOf = (database: Queryable, employeeId: string): Promise<Clerk> =>
  requireClerk(database, callerWithId(employeeId));

async function findByCode(database: Queryable, code: string) {
  const [employee] = await database.query<{ id: string; name: string; active: boolean }>(
    `select id, name, active from ${employeeWithCode('$code')} e`,
    { code: code.trim() },
  );
  if (!employee) throw new CommandError(`No employee has the code "${code}".`);
  return employee;
}

/** Makes someone a clerk, or replaces a clerk's grant. The scope is under an officer, or with null, everyone. */
export function appointClerk(
  database: Database,
  code: string,
  underCode: string | null,
  { books = false, now = new Date() } = {},
) {
  return database.transaction(async (transaction) => {
    const clerk = await findByCode(transaction, code);
    const officer = underCode === null ? null : await findByCode(transaction, underCode);
    if (!clerk.active) throw new CommandError(`Employee ${code} is not active, and so cannot be a clerk.`);
    await transaction.query(
      `insert into clerks (employee_id, under_id, books) values ($id, $underId, $books)
       on conflict (employee_id) do update set under_id = $underId, books = $books`,
      { id: clerk.id, underId: officer?.id, books },
    );
    const appointment = { action: 'clerk-appointed', officerId: officer?.id, details: { books } } as const;
    await addToLog({ transaction, now }, appointment, [clerk.id]);
    return { clerk, officer };
  });
}

/** The database then voids the slips that the clerk issued and nobody has used. */
export function removeClerk(database: Database, code: string, now = new Date()) {
  return database.transaction(async (transaction) => {
    const employee = await findByCode(transaction, code);
    const removed = await transaction.query(
      'delete from clerks where employee_id = $id returning 1',
      employee,
    );
    if (removed.length > 0) await addToLog({ transaction, now }, { action: 'clerk-removed' }, [employee.id]);
    return { employee, wasClerk: removed.length > 0 };
  });
}

export interface Grant {
  clerk: Person;
  under: Person | null;
  books: boolean;
}

export const listClerks = (database: Queryable): Promise<Grant[]> =>
  database.query(`
    select ${personWithId('e.id')} as clerk, ${personWithId('under_id')} as under, books
    from clerks join employees e on e.id = employee_id order by e.employee_code`);
