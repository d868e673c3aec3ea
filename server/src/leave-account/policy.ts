import { isSameOffice, type Holiday, type LeaveType } from '@employee-records/core';
import type { Cache } from '../context.js';
import type { Queryable } from '../database/database.js';
import { selectList } from '../database/json.js';

/** The department's kinds of leave, by code, and its holidays. */
export interface LeavePolicy {
  version: string;
  types: LeaveType[];
  holidays: (Holiday & { office: string | null })[];
}

/** SQL for a row shaped like those of `leave_types`, as a `LeaveType`. */
export const typeColumns = selectList({
  code: 'code',
  name: 'name',
  nameHi: 'name_hi',
  allowsHalfDay: 'allows_half_day',
  maxDaysPerApplication: 'max_days_per_application',
  carriesForward: 'carries_forward is true',
  carryingSaid: 'carries_forward is not null',
  carryLimit: 'carry_limit',
  credited: 'credited',
  creditDays: 'credit_days',
  countsHolidays: 'counts_holidays',
  needsBalance: 'needs_balance',
  chargedTo: 'charged_to',
  chargeRate: 'charge_rate',
  offered: 'offered',
} satisfies Record<keyof LeaveType, string>);

/** SQL for the `LeavePolicy`, which is null while it is still at the given version. */
export const policyUnless = (version: string): string => `
  case when (select version from leave_policy) = ${version}::uuid then null else json_build_object(
    'version', (select version from leave_policy),
    'types', array(select t from (select ${typeColumns} from leave_types) t order by code),
    'holidays', array(
      select h from (select date, weekday, week, name, name_hi as "nameHi", office from holidays) h
      order by date, weekday, week, office)
  ) end`;

export async function readPolicy(database: Queryable): Promise<LeavePolicy> {
  const [row] = await database.query<{ policy: LeavePolicy }>(`select ${policyUnless('null')} as policy`);
  return row?.policy as LeavePolicy;
}

declare module '../context.js' {
  interface Cache {
    leavePolicy?: LeavePolicy;
  }
}

/**
 * The policy seldom changes, so a statement is told which version the server holds and sends only a different one.
 * What `current` gives is therefore always of the same moment as the statement's other columns.
 */
export function heldPolicy(cache: Cache = {}) {
  const held = cache.leavePolicy;
  return {
    version: held?.version ?? null,
    current: (sent: LeavePolicy | null) => (sent ? (cache.leavePolicy = sent) : (held as LeavePolicy)),
  };
}

export const typeOf = (policy: LeavePolicy, code: string | null): LeaveType | undefined =>
  policy.types.find((type) => type.code === code);

export const holidaysAt = (policy: LeavePolicy, ownOffice: string): Holiday[] =>
  policy.holidays
    .filter(({ office }) => office === null || isSameOffice(office, ownOffice))
    .map(({ date, weekday, week, name, nameHi }) => ({ date, weekday, week, name, nameHi }));
