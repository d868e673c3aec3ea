import {
  type Balance,
  datesOfHalf,
  daysBetween,
  type IsoDate,
  type LeaveType,
  yearOf,
} from '@employee-records/core';
import { t } from 'i18next';
import { helpContact } from '../../strings/department';
import { figureText, leaveTypeText } from '../../strings/format';

export const present = (lines: (string | false | null | undefined)[]) =>
  lines.filter((line) => typeof line === 'string');

export const hasEnded = (balance: Balance) => balance.carriedForward !== null;

/** What a balance comes to: days in hand, or what became of them when its year ended. */
export function outcomeOf({ year, available, carriedForward, lapsed, leaveType }: Balance): string[] {
  if (carriedForward === null)
    return [t('balances.daysAvailable', { count: available, figure: figureText(available) })];
  const carried = { count: Math.abs(carriedForward), next: year + 1 };
  const lines = present([
    carriedForward > 0 && t('balances.carried', carried),
    carriedForward < 0 && t('balances.shortfall', carried),
    lapsed !== null &&
      lapsed > 0 &&
      t(leaveType.carryingSaid ? 'balances.lapsed' : 'balances.unused', { count: lapsed }),
  ]);
  return lines.length > 0 ? lines : [t('balances.nothingLeft')];
}

/** Why fewer days can be applied for than the figures suggest. */
export function warningOf(balance: Balance): string | undefined {
  const { year, available, usable } = balance;
  if (available < 0) return t('balances.overdrawn', { contact: helpContact() });
  if (usable === available || hasEnded(balance)) return undefined;
  return t('balances.neededLater', { usable, year, count: daysBetween(available, usable) });
}

function carryingOf(balance: Balance, thisYear: number): string | undefined {
  const { year, stated, leaveType } = balance;
  if (!leaveType.carriesForward || hasEnded(balance)) return undefined;
  if (year > thisYear)
    return t(stated ? 'ledger.statedIncludes' : 'balances.followsLastYear', { last: year - 1 });
  const limit = leaveType.carryLimit;
  return t(limit === null ? 'balances.carries' : 'balances.carriesUpTo', { next: year + 1, limit });
}

/** What 30 June does to a year that is kept as two halves. */
function halvesOf({ year, firstHalf, available, leaveType }: Balance, today: IsoDate): string | undefined {
  if (!firstHalf) return undefined;
  const isOver = today > datesOfHalf(year, 1).toDate;
  const limit = leaveType.carryLimit;
  if (firstHalf.lapsed > 0) {
    const values = { count: firstHalf.lapsed, limit, had: firstHalf.available };
    return t(isOver ? 'balances.lapsedInJune' : 'balances.lapsesInJune', values);
  }
  if (year < yearOf(today)) return undefined;
  if (limit !== null && firstHalf.available > limit) return t('balances.limitInJune', { limit });
  if (isOver || firstHalf.available >= available) return undefined;
  return t('balances.untilJune', { figure: figureText(firstHalf.available) });
}

/** What else moves a balance. */
export function notesOn(balance: Balance, offered: readonly LeaveType[], today: IsoDate): string[] {
  return present([
    !balance.leaveType.offered && t('balances.retired'),
    halvesOf(balance, today),
    carryingOf(balance, yearOf(today)),
    ...offered
      .filter(({ chargedTo }) => chargedTo === balance.leaveTypeCode && !hasEnded(balance))
      .map((type) => t('balances.alsoCharged', { type: leaveTypeText(type), count: type.chargeRate })),
  ]);
}

/** For a type with no balance of its own. */
export function termsOfType(type: LeaveType, balances: readonly Balance[]): string[] {
  const charged = balances.find(({ leaveTypeCode }) => leaveTypeCode === type.chargedTo)?.leaveType;
  return present([
    charged
      ? t('balances.chargedTo', { type: leaveTypeText(charged), count: type.chargeRate })
      : t('balances.needsNone'),
    type.maxDaysPerApplication !== null && t('balances.atATime', { count: type.maxDaysPerApplication }),
  ]);
}
