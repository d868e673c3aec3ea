// One person's days of one leave type. No balance is stored: each is counted afresh from the marks against
// single dates, and whatever can still be applied for is found by trying.
import { yearIn } from './calendar.js';

export interface LeaveType {
  code: string;
  halfDays: boolean;
  maximum: number | null;
  carries: boolean;
  limit: number | null;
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

interface Charge {
  year: number;
  cost: number;
}

interface Year {
  year: number;
  stated: number | undefined;
  late: number;
  credited: number;
  used: number;
  pending: number;
}

export const tidy = (days: number) => Math.round(days * 10) / 10 + 0;

export class Account {
  /** By year, with the late changes that have come since the figure was stated. */
  stated = new Map<number, { days: number; late: number }>();
  credits: { date: string; days: number; orderNumber: string }[] = [];
  /** Those that are reserved or taken. */
  marks: Mark[] = [];
  ledger: { year: number; applicationId: string; kind: string; change: number }[] = [];

  constructor(public type: LeaveType) {}

  /** The years in which the office has put something, or leave is charged. */
  recordedYears() {
    const charged = this.marks.filter(({ cost }) => cost > 0);
    const years = [...charged.map(({ year }) => year), ...this.credits.map(({ date }) => yearIn(date))];
    return [...new Set([...this.stated.keys(), ...years])];
  }

  /** Every year from the first on record to the last, and as far as those named. */
  private years(...named: number[]): Year[] {
    const ends = [...this.recordedYears(), ...named];
    const years = new Map<number, Year>();
    for (let year = Math.min(...ends); year <= Math.max(...ends); year++) {
      const { days: stated, late = 0 } = this.stated.get(year) ?? {};
      years.set(year, { year, stated, late, credited: 0, used: 0, pending: 0 });
    }
    for (const { date, days } of this.credits) years.get(yearIn(date))!.credited += days;
    for (const { year, cost, state } of this.marks) {
      if (cost > 0) years.get(year)![state === 'taken' ? 'used' : 'pending'] += cost;
    }
    return [...years.values()];
  }

  /** Goes down the page, a year to a line. */
  private workOut(years: Year[]) {
    const { carries, limit } = this.type;
    let carried = 0;
    return years.map(({ year, stated, late, credited, used, pending }) => {
      const parts = {
        stated: stated ?? 0,
        brought_forward: stated === undefined ? carried : 0,
        credit: tidy(credited),
        late_change: carries ? late : 0,
      };
      const opening = tidy(parts.stated + parts.brought_forward + parts.credit + parts.late_change);
      const available = tidy(opening - used - pending);
      carried = carries ? Math.min(available, limit ?? Infinity) : 0;
      return { year, parts, opening, used, pending, available, carried };
    });
  }

  /** Gives each stated year of `after` the difference that leave has made to what the year before it leaves. */
  private addLateChanges(before: Year[], after: Year[]) {
    const earlier = this.workOut(before);
    for (let line = 1; line < after.length; line++) {
      if (after[line].stated === undefined) continue;
      const difference = this.workOut(after)[line - 1].carried - earlier[line - 1].carried;
      after[line].late = tidy(after[line].late + difference);
    }
  }

  /** Whether these days can be had: no year that they lower may end below zero. */
  canMeet(charges: Charge[]) {
    const before = this.years(...charges.map(({ year }) => year));
    const after = before.map((line) => ({ ...line }));
    for (const { year, cost } of charges) after.find((line) => line.year === year)!.pending += cost;
    this.addLateChanges(before, after);
    const earlier = this.workOut(before);
    return this.workOut(after).every(
      ({ available }, line) => available >= Math.min(0, earlier[line].available),
    );
  }

  /** Tries ever longer leave, on top of any other charges, in big strides and then in small ones. */
  usable(year: number, others: Charge[] = []) {
    let days = 0;
    for (const stride of [100, 30, 10, 3, 1, 0.3, 0.1]) {
      while (this.canMeet([...others, { year, cost: days + stride }])) days = tidy(days + stride);
    }
    return days;
  }

  balance(year: number) {
    return this.workOut(this.years(year)).find((line) => line.year === year)!;
  }

  /** Puts marks in a state, adding those that are new. */
  move(marks: Mark[], state: Mark['state']) {
    const touched = marks.map(({ year }) => year);
    const before = this.years(...touched);
    for (const mark of marks) mark.state = state;
    this.marks = [...new Set([...this.marks, ...marks])].filter((mark) => mark.state !== 'returned');
    const after = this.years(...touched);
    this.addLateChanges(before, after);
    for (const { year, stated, late } of after) {
      if (stated !== undefined) this.stated.set(year, { days: stated, late });
    }
  }

  /** `null` removes the stated opening. */
  state(year: number, days: number | null) {
    if (days === null) this.stated.delete(year);
    else if (this.stated.get(year)?.days !== days) this.stated.set(year, { days, late: 0 });
  }

  credit(entry: Account['credits'][number]): 'added' | 'repeated' | 'refused' {
    const { date, days, orderNumber } = entry;
    const first = this.credits.find((other) => other.date === date && other.orderNumber === orderNumber);
    if (first) return first.days === days ? 'repeated' : 'refused';
    if (this.type.carries && [...this.stated.keys()].some((year) => year > yearIn(date))) return 'refused';
    this.credits.push(entry);
    return 'added';
  }
}
