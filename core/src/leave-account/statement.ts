import { chargesByHalfYear, datesOfHalf, halfOf, partOf, type Span } from '../charges';
import { type IsoDate, yearOf } from '../dates';
import { type Tenths, toDays, toTenths } from '../days';
import type { LeaveType, StatementItem } from '../wire/replies';
import type { Credit, LeaveAccount } from './account';
import { type AccountYear, yearsOf } from './years';

type Details = Partial<Omit<StatementItem, 'date' | 'kind' | 'days' | 'balance' | 'half'>>;

/** An account with the papers behind it. */
export interface AccountInFull extends LeaveAccount {
  credits: readonly (Credit & Details)[];
  withdrawn: readonly (Credit & Details)[];
  /** The dates that stand as taken, of each approved or cancelled leave. */
  taken: readonly (Span & Details)[];
}

interface Line {
  date: IsoDate;
  kind: StatementItem['kind'];
  tenths: Tenths;
  details?: Details;
}

function startOfYear({ year, stated, asOn, lateChange }: AccountYear, carried: Tenths): Line[] {
  if (stated === null) return [];
  const date = `${year}-01-01`;
  const lines: Line[] = [
    { date, kind: 'stated', tenths: stated - carried, details: { figure: toDays(stated), asOn } },
  ];
  return lateChange === 0 ? lines : [...lines, { date, kind: 'late_change', tenths: lateChange }];
}

function duringYears({ credits, withdrawn, taken }: AccountInFull): Line[] {
  return [
    ...withdrawn.map(({ date, days, ...details }): Line => {
      return { date, kind: 'withdrawn', tenths: 0, details: { ...details, figure: days } };
    }),
    ...credits.map(({ date, days, ...details }): Line => {
      return { date, kind: 'credit', tenths: toTenths(days), details };
    }),
    ...taken.flatMap((leave) =>
      chargesByHalfYear(leave).map(({ year, half, tenths }): Line => {
        const { fromDate, toDate } = partOf(leave, datesOfHalf(year, half));
        return { date: fromDate, kind: 'leave', tenths: -tenths, details: { ...leave, toDate } };
      }),
    ),
  ];
}

function lapses(
  type: LeaveType,
  { year, firstHalf, available, carried }: AccountYear,
  ends: boolean,
): Line[] {
  const lost = ends ? available - carried : 0;
  const atYearEnd = lost < 0 ? 'not_carried' : type.carryingSaid ? 'lapsed' : 'unused';
  const lines: Line[] = [
    { date: `${year}-06-30`, kind: 'lapsed', tenths: -(firstHalf?.lapsed ?? 0) },
    { date: `${year}-12-31`, kind: atYearEnd, tenths: -lost },
  ];
  return lines.filter(({ tenths }) => tenths !== 0);
}

/**
 * The account as an office keeps it: sanctioned leave only, oldest first, with a running balance. It runs to this
 * year, or to a later one that has something in it.
 */
export function statementOf(type: LeaveType, account: AccountInFull, thisYear: number): StatementItem[] {
  const sanctioned = account.usage.map((usage) => ({ ...usage, pending: 0, pendingFromJuly: 0 }));
  const years = yearsOf(type, { ...account, usage: sanctioned }, thisYear);
  const entries = duringYears(account);
  const lastYear = Math.max(
    thisYear,
    ...account.openings.map(({ year }) => year),
    ...entries.map(({ date }) => yearOf(date)),
  );
  const isSplit = (year: number) => years.some((candidate) => candidate.year === year && candidate.firstHalf);

  let balance = 0;
  return [
    ...years.flatMap((year, index) => startOfYear(year, years[index - 1]?.carried ?? 0)),
    ...entries,
    ...years.flatMap((year) => lapses(type, year, year.year < lastYear)),
  ]
    .map((line, place) => ({ ...line, place }))
    .sort((a, b) => (a.date === b.date ? a.place - b.place : a.date < b.date ? -1 : 1))
    .map(({ date, kind, tenths, details = {} }) => ({
      date,
      kind,
      days: toDays(tenths),
      balance: toDays((balance += tenths)),
      half: isSplit(yearOf(date)) ? halfOf(date) : null,
      figure: details.figure ?? null,
      asOn: details.asOn ?? null,
      toDate: details.toDate ?? null,
      number: details.number ?? null,
      takenAs: details.takenAs ?? null,
      orderNumber: details.orderNumber ?? null,
      note: details.note ?? null,
    }));
}
