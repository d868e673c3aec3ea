import type { IsoDate } from '../dates';

/** Approved leave in one year. `usedFromJuly` is the part of it on dates from 1 July. */
export interface Approved {
  year: number;
  used: number;
  usedFromJuly: number;
}

export interface Usage extends Approved {
  pending: number;
  pendingFromJuly: number;
}

/** A figure that the office stated for a year. */
export interface Opening {
  year: number;
  opening: number;
  /** The figure holds the credits dated before this day. */
  asOn: IsoDate;
  /** The leave that earlier years had approved when the figure was stated, if any. */
  approvedBefore: readonly Approved[] | null;
}

export interface Credit {
  date: IsoDate;
  days: number;
}

/** All that is stored about one person's leave of one type, in days. Every balance follows from it. */
export interface LeaveAccount {
  openings: readonly Opening[];
  credits: readonly Credit[];
  usage: readonly Usage[];
}

export const EMPTY_ACCOUNT: LeaveAccount = { openings: [], credits: [], usage: [] };

/** The account once a year's figure is stated anew, as the database would store it, or removed. */
export function withOpening(
  account: LeaveAccount,
  year: number,
  figure: Pick<Opening, 'opening' | 'asOn'> | null,
): LeaveAccount {
  const stored = account.openings.find((opening) => opening.year === year);
  const openings = account.openings.filter((opening) => opening !== stored);
  if (figure) {
    const approvedBefore =
      stored?.opening === figure.opening
        ? stored.approvedBefore
        : account.usage
            .filter((usage) => usage.year < year && usage.used > 0)
            .map(({ year, used, usedFromJuly }) => ({ year, used, usedFromJuly }));
    openings.push({ year, opening: figure.opening, asOn: figure.asOn, approvedBefore });
  }
  return { ...account, openings };
}
