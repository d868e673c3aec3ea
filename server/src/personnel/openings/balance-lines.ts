import { daysBetween, yearOf } from '@employee-records/core';
import { message, type Change } from '@employee-records/core/import-messages';
import type { PreviewLine } from '../preview.js';
import type { BalanceChange } from './balance-guards.js';
import type { PlannedAccount } from './planned-accounts.js';

type Value = string | number | null | undefined;

const field = (name: string, before: Value, after: Value) => ({
  field: name,
  before: before?.toString() ?? null,
  after: after?.toString() ?? null,
});

function effectOf({ availableBefore, availableAfter, lapsing }: BalanceChange): Change['effect'] {
  const days = daysBetween(availableBefore, availableAfter);
  if (days > 0 && availableAfter < 0) return message('overdraws', { days: -availableAfter });
  if (lapsing > 0) return message('lapses-mid-year', { days: lapsing });
  return days > 0 ? message('takes-days', { days }) : null;
}

/** The preview's line for one year of one account: what its rows say, and the days available before and after. */
export function lineOf(account: PlannedAccount, change: BalanceChange): PreviewLine {
  const { year } = change;
  const row = account.openings.find((opening) => opening.year === year);
  const stored = account.stored.openings.find((opening) => opening.year === year);
  const credits = account.credits.filter(({ date }) => yearOf(date) === year);
  const isRemoval = row?.opening === null;
  const restated = row
    ? [
        field('opening', stored?.opening, row.opening),
        field('as_on', stored?.asOn, isRemoval ? null : row.asOn),
      ]
    : [];
  const isAddition = row ? stored === undefined : credits.length > 0;
  return {
    table: row ? 'openings' : credits.length > 0 ? 'credits' : 'leave_types',
    place: (row ?? credits[0] ?? account.setting)?.place ?? null,
    change: isRemoval ? 'removed' : isAddition ? 'added' : 'changed',
    employeeId: account.employeeId,
    employeeCode: account.employeeCode,
    name: account.name,
    record: `${account.typeAfter.code} ${year}`,
    fields: [
      ...restated.filter(({ before, after }) => before !== after),
      ...credits.map(({ days, orderNumber, date }) =>
        field('credit', null, `${days} (${orderNumber}, ${date})`),
      ),
      field('available', change.availableBefore, change.availableAfter),
    ],
    effect: effectOf(change),
  };
}
