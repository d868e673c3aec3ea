import type { FastifyRequest } from 'fastify';
import { CommandError } from '../command-error.js';
import type { Context } from '../context.js';
import { prepared, type Queryable } from '../database/database.js';
import { Refused } from '../refused.js';

export interface Clerk {
  id: string;
  /** The officer at the head of the clerk's scope, or null when that is everyone. */
  underId: string | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes whose access is `clerk`. */
    clerk: Clerk;
  }
}

const readClerk = prepared(
  'select employee_id as id, under_id as "underId" from clerks where employee_id = $1',
);

export async function clerkOf(database: Queryable, employeeId: string): Promise<Clerk> {
  const [clerk] = await database.query<Clerk>(readClerk, [employeeId]);
  if (!clerk) throw new Refused({ code: 'not-allowed' });
  return clerk;
}

export async function requireClerk({ database }: Context, request: FastifyRequest): Promise<void> {
  request.clerk = await clerkOf(database, request.caller.employeeId);
}

async function employeeWithCode(database: Queryable, code: string) {
  const [employee] = await database.query<{ id: string; name: string; active: boolean }>(
    'select id, name, active from employees where upper(employee_code) = upper($1)',
    [code.trim()],
  );
  if (!employee) throw new CommandError(`No employee has the code "${code}".`);
  return employee;
}

/** Makes someone a clerk, or gives a clerk another scope: under an officer, or with null, everyone. */
export async function appointClerk(database: Queryable, code: string, underCode: string | null) {
  const clerk = await employeeWithCode(database, code);
  const officer = underCode === null ? null : await employeeWithCode(database, underCode);
  if (!clerk.active) throw new CommandError(`Employee ${code} is not active, and so cannot be a clerk.`);
  await database.query(
    'insert into clerks values ($1, $2) on conflict (employee_id) do update set under_id = $2',
    [clerk.id, officer?.id ?? null],
  );
  return { clerk, officer };
}

export async function removeClerk(database: Queryable, code: string) {
  const employee = await employeeWithCode(database, code);
  const removed = await database.query('delete from clerks where employee_id = $1 returning 1', [
    employee.id,
  ]);
  return { employee, wasClerk: removed.length > 0 };
}
