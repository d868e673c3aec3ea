// The office's orders: who is credited, with how many days, and when a credit is refused.
import { halfOf, isSameOrder, type Account, type Credit } from './account.js';
import { everyDate, yearIn } from './calendar.js';
import type { Member } from './register.js';

export type Way = 'SQL' | 'import' | 'desk';

const isBeforeStatedYear = (account: Account, date: string) =>
  account.type.carries && [...account.stated.keys()].some((year) => year > yearIn(date));

/** The product does not guess whether the ceiling holds in July. */
const dependsOnUnsaidSetting = (account: Account, { date, days }: Credit) =>
  account.type.credited === null &&
  days > 0 &&
  halfOf(date).endsWith('second') &&
  (account.stated.get(yearIn(date))?.asOn ?? '') <= `${yearIn(date)}-07-01` &&
  account.inJune(yearIn(date)) > (account.type.limit ?? Infinity);

/** One credit for one person, with every stop that can be overridden overridden. */
export function credit(account: Account, entry: Credit, way: Way): 'added' | 'repeated' | 'refused' {
  const first = account.credits.find(
    ({ date, orderNumber }) => date === entry.date && isSameOrder(orderNumber, entry.orderNumber),
  );
  if (first) return first.days === entry.days || (first.withdrawn && way === 'desk') ? 'repeated' : 'refused';
  if (isBeforeStatedYear(account, entry.date)) return 'refused';
  if (way !== 'SQL' && dependsOnUnsaidSetting(account, entry)) return 'refused';
  account.credits.push(entry);
  return 'added';
}

export const serves = ({ joinedOn, leftOn }: Member, date: string) =>
  date >= (joinedOn ?? '') && date <= (leftOn ?? '9');

/** What an order for the whole office gives one person, for a type that is credited by the year or half-year. */
export function shareOf(member: Member, account: Account, { date, days }: Credit) {
  const year = yearIn(date);
  const stated = account.stated.get(year);
  const isJoiner = stated?.days === 0 && member.joinedOn?.startsWith(`${year}`);
  if ((stated && stated.asOn > date && !isJoiner) || isBeforeStatedYear(account, date)) return 0;

  const period = everyDate(`${year}-01-01`, `${year}-12-31`).filter(
    (day) => account.type.credited === 'yearly' || halfOf(day) === halfOf(date),
  );
  const months = [...new Set(period.map((day) => day.slice(0, 7)))];
  const completed = months.filter((month) =>
    period.every((day) => !day.startsWith(month) || serves(member, day)),
  );
  return Math.floor((days * completed.length) / months.length + 0.5);
}
