import {
  balancesFrom,
  dateInIndia,
  toDays,
  toTenths,
  yearOf,
  type AccountYear,
} from '@employee-records/core';
import { readPolicy } from '../leave-account/policy.js';
import { inScope, type Scope } from './scope.js';
import type { Snapshot } from './snapshot.js';

interface Holder {
  employeeCode: string;
  name: string;
  office: string;
  years: (AccountYear & { leave_type_code: string })[];
}

/** Every balance, with the parts of its opening, by employee code, year and type. */
export async function* scanBalances(snapshot: Snapshot, now: Date, scope?: Scope) {
  const { types } = await readPolicy(snapshot);
  const thisYear = yearOf(dateInIndia(now));
  const holders = snapshot.scan<Holder>(
    `select e.employee_code as "employeeCode", e.name, e.office, (
       select coalesce(json_agg(y), '[]') from (
         select leave_type_code, year, stated, credited, late, used, pending from leave_years where employee_id = e.id
       ) y) as years
     from employees e where ${inScope('e.id', scope)} order by e.employee_code`,
    scope?.values,
  );
  for await (const { years, ...holder } of holders) {
    const balances = types.flatMap((type) => {
      const stored = years.filter((year) => year.leave_type_code === type.code);
      return balancesFrom(type, stored, thisYear).map((balance) => {
        const { stated = null, credited = null } = stored.find(({ year }) => year === balance.year) ?? {};
        const fromEarlierYears = toDays(
          toTenths(balance.opening) - toTenths(stated ?? 0) - toTenths(credited ?? 0),
        );
        return {
          ...holder,
          ...balance,
          statedOpening: stated,
          credited: credited ?? 0,
          broughtForward: stated === null ? fromEarlierYears : 0,
          lateChanges: stated === null ? 0 : fromEarlierYears,
        };
      });
    });
    yield* balances.sort((a, b) => a.year - b.year);
  }
}
