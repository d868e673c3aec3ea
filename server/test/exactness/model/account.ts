// One person's days of one leave type, kept as a clerk would: one running figure, down the page from half-year to
// half-year. Leave is marks against single dates, and whatever can still be applied for is found by trying.
import { yearIn } from './calendar.js';

export interface LeaveType {
  code: string;
  halfDays: boolean;
  maximum: number | null;
  carries: boolean;
  limit: number | null;
  credited: 'yearly' | 'half-yearly' | null;
  countsHolidays: boolean;
  needsBalance: boolean;
  chargedTo: string | null;
  rate: number;
  offered: boolean;
}

/** One date of an application: the days that it counts for, and those that it takes from a balance. */
export interface Mark {
  date: string;
  year: number;
  worth: number;
  cost: number;
  state: 'reserved' | 'taken' | 'returned';
}

export interface Charge {
  date: string;
  cost: number;
}

export interface Credit {
  date: string;
  days: number;
  orderNumber: string;
  withdrawn?: boolean;
}

/** The days of leave in each half-year, by its name. */
type Leave = Record<string, number>;

export const tidy = (days: number) => Math.round(days * 10) / 10 + 0;

/** `2027 first` or `2027 second`. */
export const halfOf = (date: string) =>
  `${yearIn(date)} ${Number(date.split('-')[1]) <= 6 ? 'first' : 'second'}`;

export const isSameOrder = (one: string, other: string) =>
  one.toLowerCase().split(' ').join('') === other.toLowerCase().split(' ').join('');

function tally(charges: Charge[], onTopOf: Leave = {}) {
  const leave = { ...onTopOf };
  for (const { date, cost } of charges) leave[halfOf(date)] = (leave[halfOf(date)] ?? 0) + cost;
  return leave;
}

export class Account {
  /** By year, with a copy of the leave register as it was when the figure was written: sanctioned leave only. */
  stated = new Map<number, { days: number; asOn: string; register: Leave }>();
  credits: Credit[] = [];
  /** Those that are reserved or taken. */
  marks: Mark[] = [];
  ledger: { year: number; applicationId: string; kind: string; change: number }[] = [];

  constructor(public type: LeaveType) {}

  counted() {
    return this.credits.filter(({ withdrawn }) => !withdrawn);
  }

  /** The years in which the office has put something, or leave is charged. */
  recordedYears() {
    const dated = [...this.marks.filter(({ cost }) => cost > 0), ...this.counted()];
    return [...new Set([...this.stated.keys(), ...dated.map(({ date }) => yearIn(date))])];
  }

  /** Whether the clerk rules the page off on 30 June too. */
  isSplit(year: number) {
    return this.type.credited === 'half-yearly' && (this.stated.get(year)?.asOn ?? '') <= `${year}-07-01`;
  }

  /** Gives a function that writes out the whole account, up to a year, for any leave register. */
  private pageWriter(...named: number[]) {
    const { carries, limit } = this.type;
    const copied = [...this.stated.values()].flatMap(({ register }) =>
      Object.keys(register).map((half) => parseInt(half)),
    );
    const years = [...this.recordedYears(), ...copied, ...named];
    const credits = tally(this.counted().map(({ date, days }) => ({ date, cost: days })));
    const topUps = this.counted().flatMap(({ date, days }) => (days > 0 ? [halfOf(date)] : []));
    const thoughtCarried = new Map<number, number>();

    const write = (leave: Leave, lastYear = Math.max(...years)) => {
      const lines = [];
      let inHand = 0;
      for (let year = Math.min(...years); year <= lastYear; year++) {
        const [first, second] = [`${year} first`, `${year} second`];
        const stated = this.stated.get(year);
        const parts = {
          stated: stated?.days ?? 0,
          brought_forward: stated ? 0 : inHand,
          credit: 0,
          late_change: 0,
        };
        if (stated) {
          if (!thoughtCarried.has(year))
            thoughtCarried.set(year, write(stated.register, year - 1).at(-1)?.carried ?? 0);
          parts.late_change = tidy(inHand - thoughtCarried.get(year)!);
          inHand = stated.days + parts.late_change;
        }

        inHand = tidy(inHand + (credits[first] ?? 0) - (leave[first] ?? 0));
        const ruledOff = this.isSplit(year) ? [inHand] : [];
        if (this.isSplit(year) && topUps.includes(second) && limit !== null && inHand > limit) {
          parts.late_change = tidy(parts.late_change - (inHand - limit));
          inHand = limit;
        }
        const available = tidy(inHand + (credits[second] ?? 0) - (leave[second] ?? 0));
        parts.credit = tidy((credits[first] ?? 0) + (credits[second] ?? 0));
        inHand = carries ? Math.min(available, limit ?? Infinity) : 0;
        lines.push({ year, parts, available, carried: inHand, ruledOff: [...ruledOff, available] });
      }
      return lines;
    };
    return write;
  }

  /** Gives a test of whether further days can be had: no figure that they lower may be ruled off below zero. */
  private trial(years: number[]) {
    const write = this.pageWriter(...years);
    const leave = tally(this.marks);
    const figures = (charges: Charge[]) => write(tally(charges, leave)).flatMap(({ ruledOff }) => ruledOff);
    const before = figures([]);
    return (charges: Charge[]) =>
      figures(charges).every((figure, line) => figure >= Math.min(0, before[line]));
  }

  canMeet(charges: Charge[]) {
    return this.trial(charges.map(({ date }) => yearIn(date)))(charges);
  }

  /** Tries ever longer leave on a date, on top of any other charges, in big strides and then in small ones. */
  usable(date: string, others: Charge[] = []) {
    const canMeet = this.trial([...others, { date }].map((charge) => yearIn(charge.date)));
    let days = 0;
    for (const stride of [100, 30, 10, 3, 1, 0.3, 0.1]) {
      while (canMeet([...others, { date, cost: days + stride }])) days = tidy(days + stride);
    }
    return days;
  }

  balance(year: number) {
    const line = this.pageWriter(year)(tally(this.marks), year).at(-1)!;
    const [used, pending] = ['taken', 'reserved'].map((state) =>
      tidy(
        this.marks.reduce(
          (sum, mark) => sum + (mark.year === year && mark.state === state ? mark.cost : 0),
          0,
        ),
      ),
    );
    return { ...line, used, pending, opening: tidy(line.available + used + pending) };
  }

  /** What the first half leaves, whether or not the page is ruled off there. */
  inJune(year: number) {
    const { parts, ruledOff } = this.balance(year);
    const movements = [...this.counted().map(({ date, days }) => ({ date, cost: -days })), ...this.marks];
    if (ruledOff.length > 1) return ruledOff[0];
    return tidy(
      parts.stated + parts.brought_forward + parts.late_change - (tally(movements)[`${year} first`] ?? 0),
    );
  }

  /** Puts marks in a state, adding those that are new. */
  move(marks: Mark[], state: Mark['state']) {
    for (const mark of marks) mark.state = state;
    this.marks = [...new Set([...this.marks, ...marks])].filter((mark) => mark.state !== 'returned');
  }

  /** `null` removes the stated opening. A corrected figure keeps its date. */
  state(year: number, days: number | null, asOn: string) {
    const earlier = this.stated.get(year);
    const register = tally(this.marks.filter((mark) => mark.state === 'taken' && mark.year < year));
    if (days === null) this.stated.delete(year);
    else if (earlier?.days !== days) this.stated.set(year, { days, asOn: earlier?.asOn ?? asOn, register });
  }
}
