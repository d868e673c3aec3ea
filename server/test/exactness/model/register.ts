// The model's records. It stores no balance: each is counted afresh from the marks against single dates.
import { dateAt, yearIn } from './calendar.js';

export const TYPES: Record<string, { halfDays: boolean; maximum: number }> = {
  CL: { halfDays: true, maximum: 5 },
  EL: { halfDays: false, maximum: 180 },
  HPL: { halfDays: false, maximum: Infinity },
};

export interface Member {
  id: string;
  code: string;
  token: string;
  active: boolean;
  officer: Member | null;
  /** By `type year`. */
  openings: Map<string, number>;
  ledger: { balance: string; applicationId: string; kind: string; change: number }[];
  /** Events not yet compared with the feed. */
  news: object[];
  /** The first success under each idempotency key. */
  keys: Map<string, { content: string; reply: Expected }>;
}

export interface Form {
  kind: 'leave' | 'tour';
  type?: string;
  halfDay?: boolean;
  fromDate: string;
  toDate: string;
}

export interface Entry extends Form {
  id: string;
  applicant: Member;
  approver: Member;
  status: 'pending' | 'approved' | 'rejected' | 'cancelled' | 'deleted';
  version: number;
  marks: { date: string; worth: number; state: 'reserved' | 'taken' | 'free' }[];
  daysRestored: number | null;
  times: Record<'createdAt' | 'decidedAt' | 'cancelledAt', string | null>;
}

export interface Expected {
  status: number;
  body: any;
}

export const total = (marks: { worth: number }[]) => marks.reduce((sum, { worth }) => sum + worth, 0);
export const yearsOf = (marks: { date: string }[]) => [...new Set(marks.map(({ date }) => yearIn(date)))];
export const inYear = <Mark extends { date: string }>(marks: Mark[], year: number) =>
  marks.filter(({ date }) => yearIn(date) === year);

export class Register {
  members: Member[] = [];
  /** In the order submitted. */
  entries: Entry[] = [];

  constructor(public time: number) {}

  get today() {
    return dateAt(this.time);
  }

  get now() {
    return new Date(this.time).toISOString();
  }

  entriesOf(member: Member) {
    return this.entries.filter(({ applicant, status }) => applicant === member && status !== 'deleted');
  }

  waitingFor(officer: Member) {
    return this.entries.filter(({ approver, status }) => approver === officer && status === 'pending');
  }

  balance(member: Member, leaveTypeCode: string, year: number) {
    const ofType = this.entriesOf(member).filter(({ type }) => type === leaveTypeCode);
    const marks = ofType.flatMap((entry) => inYear(entry.marks, year));
    const opening = member.openings.get(`${leaveTypeCode} ${year}`) ?? 0;
    const used = total(marks.filter(({ state }) => state === 'taken'));
    const pending = total(marks.filter(({ state }) => state === 'reserved'));
    const available = Number((opening - used - pending).toFixed(1));
    return { leaveTypeCode, year, opening, used, pending, available };
  }
}

export function officerOf(member: Member) {
  return member.officer?.active && member.officer !== member ? member.officer : null;
}

/** An application as the API should show it. */
export function shown(entry: Entry) {
  const { id, kind, fromDate, toDate, status, version, type, halfDay, daysRestored } = entry;
  return {
    ...{ id, kind, fromDate, toDate, status, version, days: total(entry.marks), ...entry.times },
    ...{ employeeId: entry.applicant.id, approverId: entry.approver.id },
    ...(kind === 'leave' && { leaveTypeCode: type, halfDay, daysRestored }),
  };
}
