// The model's records.
import { Account, type LeaveType, type Mark } from './account.js';
import { dateAt, namesOf } from './calendar.js';
import type { Person } from './credentials.js';

export interface Member extends Person {
  token: string;
  office: string;
  officer: Member | null;
  joinedOn?: string | null;
  leftOn?: string | null;
  /** The open handovers that led to the present officer, earliest first, each with the officer before it. */
  lent: { handover: string; from: Member }[];
  accounts: Map<string, Account>;
  /** Events not yet compared with the feed. */
  news: object[];
  /** The first success under each idempotency key. */
  keys: Map<string, { content: string; reply: Expected; entry: Entry }>;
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
  /** Nobody, for leave that the office recorded for someone with no officer. */
  approver: Member | null;
  /** Earliest first. */
  forwards: { by: Member; to: Member }[];
  /** The officers who held it, once forwarded, when their staff were handed over. */
  lentBy: Member[];
  status: 'pending' | 'approved' | 'rejected' | 'cancelled' | 'deleted';
  version: number;
  /** What it was charged to. */
  account: Account | null;
  marks: Mark[];
  decidedBy: Person | null;
  cancelledBy: Person | null;
  times: Record<'createdAt' | 'decidedAt' | 'cancelledAt', string | null>;
}

export interface Holiday {
  /** A date, or a weekly rule. */
  when: string;
  office: string | null;
}

export interface Expected {
  status: number;
  body: any;
}

export const total = (marks: Mark[], figure: 'worth' | 'cost' = 'worth') =>
  marks.reduce((sum, mark) => sum + mark[figure], 0);
export const yearsOf = (marks: Mark[]) => [...new Set(marks.map(({ year }) => year))];
export const blocking = ({ marks }: Entry) => marks.filter(({ state }) => state !== 'returned');

/** What the marks take from each year, leaving out a year that has only free dates. */
export const chargesOf = (marks: Mark[]) =>
  yearsOf(marks)
    .map((year) => ({
      year,
      cost: total(
        marks.filter((mark) => mark.year === year),
        'cost',
      ),
    }))
    .filter(({ cost }) => cost > 0);

export const PLAIN_TYPE = {
  halfDays: false,
  maximum: null,
  carries: false,
  limit: null,
  credited: null,
  countsHolidays: true,
  needsBalance: true,
  chargedTo: null,
  rate: 1,
  offered: true,
};

export const hasOwnBalance = ({ needsBalance, chargedTo }: LeaveType) => needsBalance && !chargedTo;

export class Register {
  members: Member[] = [];
  /** In the order submitted. */
  entries: Entry[] = [];
  holidays: Holiday[] = [];
  types: LeaveType[] = [
    { ...PLAIN_TYPE, code: 'CL', halfDays: true, maximum: 5, countsHolidays: false },
    { ...PLAIN_TYPE, code: 'EL', maximum: 180, carries: true, limit: 30, credited: 'half-yearly' },
    { ...PLAIN_TYPE, code: 'HPL', carries: true, credited: 'half-yearly' },
    { ...PLAIN_TYPE, code: 'ML' },
    { ...PLAIN_TYPE, code: 'COM', chargedTo: 'HPL', rate: 2 },
    { ...PLAIN_TYPE, code: 'MAT', needsBalance: false, maximum: 180 },
  ];
  time = 0;
  today = '';
  now = '';

  setClock(time: number) {
    Object.assign(this, { time, today: dateAt(time), now: new Date(time).toISOString() });
  }

  type(code: string) {
    return this.types.find((type) => type.code === code)!;
  }

  account({ accounts }: Member, code: string) {
    return accounts.get(code) ?? accounts.set(code, new Account(this.type(code))).get(code)!;
  }

  isHoliday({ office }: Member, date: string) {
    const names = namesOf(date);
    const listed = this.holidays.filter((holiday) => (holiday.office ?? office) === office);
    return names.includes('Sunday') || listed.some(({ when }) => names.includes(when));
  }

  entriesOf(member: Member) {
    return this.entries.filter(({ applicant, status }) => applicant === member && status !== 'deleted');
  }

  heldBy(officer: Member) {
    return this.entries.filter(({ approver }) => approver === officer);
  }

  seenBy(officer: Member) {
    return this.entries.filter(
      (entry) => entry.approver === officer || entry.forwards.some(({ by }) => by === officer),
    );
  }

  waitingFor(officer: Member) {
    return this.heldBy(officer).filter(({ status }) => status === 'pending');
  }
}

/** Whoever holds it, has forwarded it, or decided it as an officer. */
export const readersOf = ({ approver, forwards, decidedBy }: Entry) =>
  [...new Set([approver, ...forwards.map(({ by }) => by), decidedBy])].filter(
    (one): one is Member => one !== null && 'news' in one,
  );

export function officerOf(member: Member) {
  return member.officer?.active && member.officer !== member ? member.officer : null;
}

/** An application as the API should show it. */
export function shown(entry: Entry) {
  const { id, kind, fromDate, toDate, status, version, type, halfDay, marks, decidedBy, cancelledBy } = entry;
  const forwards = entry.forwards.map(({ by, to }) => ({ by: { id: by.id }, to: { id: to.id } }));
  return {
    ...{ id, kind, fromDate, toDate, status, version, days: total(marks), ...entry.times },
    ...{ employeeId: entry.applicant.id, approverId: (entry.approver ?? decidedBy)!.id },
    ...{ decidedBy: decidedBy && { id: decidedBy.id }, cancelledBy: cancelledBy && { id: cancelledBy.id } },
    ...(forwards.length > 0 && { forwards }),
    ...(kind === 'leave' && {
      leaveTypeCode: type,
      halfDay,
      freeDates: marks.filter(({ worth }) => worth === 0).map(({ date }) => date),
      daysRestored: status === 'cancelled' ? total(marks) - total(blocking(entry)) : null,
    }),
  };
}
