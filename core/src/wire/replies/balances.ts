import * as z from 'zod';
import { EVENTS, LEDGER_KINDS, OPENING_PARTS } from '../../vocabulary';
import { person } from './accounts';
import { count, date, days, id, text, timestamp } from './common';

export const leaveType = z.object({
  code: text,
  name: text,
  nameHi: text.nullable(),
  allowsHalfDay: z.boolean(),
  maxDaysPerApplication: count.nullable(),
  carriesForward: z.boolean(),
  carryingSaid: z.boolean().meta({ description: 'False until the office has said whether the type carries' }),
  carryLimit: days.nullable(),
  credited: z
    .enum(['yearly', 'half-yearly'])
    .nullable()
    .meta({ description: 'Null until the office has said' }),
  creditDays: days.nullable().meta({ description: 'The usual credit for one such period' }),
  countsHolidays: z.boolean(),
  needsBalance: z.boolean(),
  chargedTo: text.nullable().meta({ description: 'Another type whose balance gives the days' }),
  chargeRate: count,
  offered: z.boolean(),
});

export const holiday = z.object({
  date: date.nullable(),
  weekday: count.nullable().meta({ description: 'In place of a date: 0 for Sunday to 6 for Saturday' }),
  week: count.nullable().meta({ description: 'Only the first, second… such weekday of each month' }),
  name: text,
  nameHi: text.nullable(),
});

export const balance = z.object({
  leaveTypeCode: text,
  year: count,
  opening: days,
  used: days,
  pending: days,
  available: days,
  usable: days.meta({ description: 'What can be applied for without taking any year below zero' }),
  carriedForward: days.nullable(),
  lapsed: days.nullable(),
  stated: z.boolean().meta({ description: 'The opening was stated, so nothing is brought forward on top' }),
  firstHalf: z
    .object({
      available: days.meta({ description: 'What January to June leaves' }),
      limit: days
        .nullable()
        .meta({ description: 'The most that passes into July, once July has its credit' }),
      lapsed: days.meta({ description: 'What is above that limit. The opening is lower by it' }),
    })
    .nullable()
    .meta({ description: 'Null unless the year is kept as two halves' }),
  leaveType,
});
export const balances = z.object({
  items: z.array(balance),
  leaveTypes: z.array(leaveType),
  holidays: z.array(holiday),
});

const takenAs = leaveType.pick({ name: true, nameHi: true, chargeRate: true }).nullable();

export const ledgerItem = z.object({
  id,
  employeeId: id,
  leaveTypeCode: text,
  applicationId: id,
  change: days,
  kind: z.enum(LEDGER_KINDS),
  at: timestamp,
  year: count,
  fromDate: date,
  toDate: date,
  event: z.enum(EVENTS),
  number: text,
  orderNumber: text.nullable(),
  by: person.nullable(),
  takenAs,
  recount: z.boolean().meta({ description: 'The days were counted again, because a holiday changed' }),
});

export const openingPart = z.object({
  kind: z.enum(OPENING_PARTS),
  days,
  date: date.nullable(),
  orderNumber: text.nullable(),
  note: text.nullable(),
  by: person.nullable(),
  lapsedMidYear: z.boolean().meta({ description: 'Marks the late_change that is what lapsed on 30 June' }),
  withdrawn: days.nullable().meta({ description: 'The days of a withdrawn credit, which counts for 0' }),
});

export const ledger = z.object({
  opening: days,
  openingParts: z.array(openingPart),
  items: z.array(ledgerItem),
});

export const statementItem = z.object({
  date,
  kind: z.enum(['stated', 'late_change', 'credit', 'withdrawn', 'leave', 'lapsed', 'unused', 'not_carried']),
  days,
  balance: days.meta({ description: 'The one before, plus days' }),
  half: z.literal([1, 2]).nullable().meta({ description: 'Null unless the year is kept as two halves' }),
  figure: days
    .nullable()
    .meta({ description: 'The figure that was stated, or the days that were withdrawn' }),
  asOn: date.nullable(),
  toDate: date.nullable(),
  number: text.nullable(),
  takenAs,
  orderNumber: text.nullable(),
  note: text.nullable(),
});

export const statement = z.object({
  items: z.array(statementItem).meta({ description: 'Oldest first, without pending leave' }),
  pending: z.array(z.object({ number: text, fromDate: date, toDate: date, days, takenAs })),
  balances: z.array(balance.pick({ year: true, available: true })).meta({
    description: 'With pending leave counted, from this year to the last of the account',
  }),
  employee: person,
  leaveType,
  today: date,
});

export type LeaveType = z.infer<typeof leaveType>;
export type Holiday = z.infer<typeof holiday>;
export type Balance = z.infer<typeof balance>;
export type Balances = z.infer<typeof balances>;
export type LedgerItem = z.infer<typeof ledgerItem>;
export type OpeningPart = z.infer<typeof openingPart>;
export type Ledger = z.infer<typeof ledger>;
export type StatementItem = z.infer<typeof statementItem>;
export type Statement = z.infer<typeof statement>;
