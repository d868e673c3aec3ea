import { asBalances, hasOwnBalance, toDays, yearsOf, type AccountYear } from '@employee-records/core';
import { yearAt } from '../leave-account/balances.js';
import { readPolicy } from '../leave-account/policy.js';
import { accountOfType, accountsWhere, type StoredAccounts } from '../leave-account/stored.js';
import { inScope, type Scope } from './scope.js';
import type { Snapshot } from './snapshot.js';

interface Holder {
  employeeCode: string;
  name: string;
  office: string;
  accounts: StoredAccounts;
}

/** The mid-year lapse is counted among the late changes too, so that the first four parts add up to the opening. */
function partsOf({ stated, asOn, broughtForward, credited, lateChange, firstHalf }: AccountYear) {
  const lapsed = firstHalf?.lapsed ?? 0;
  return {
    statedOpening: stated === null ? null : toDays(stated),
    asOn,
    broughtForward: toDays(broughtForward),
    credited: toDays(credited),
    lateChanges: toDays(lateChange - lapsed),
    lapsedMidYear: toDays(lapsed),
  };
}

/** Every balance, with the parts of its opening, by employee code, year and type. */
export async function* scanBalances(snapshot: Snapshot, now: Date, scope?: Scope) {
  const types = (await readPolicy(snapshot)).types.filter(hasOwnBalance);
  const thisYear = yearAt(now);
  const holders = snapshot.scan<Holder>(
    `select e.employee_code as "employeeCode", e.name, e.office, ${accountsWhere('employee_id = e.id')} as accounts
     from employees e where ${inScope('e.id', scope)} order by e.employee_code`,
    scope?.values,
  );
  for await (const { accounts, ...holder } of holders) {
    const balances = types.flatMap((type) => {
      const years = yearsOf(type, accountOfType(accounts, type.code), thisYear);
      return asBalances(type, years, thisYear).map((balance, index) => ({
        ...holder,
        ...balance,
        ...partsOf(years[index] as AccountYear),
      }));
    });
    yield* balances.sort((a, b) => a.year - b.year);
  }
}
