import * as z from 'zod';
import { LEDGER_KINDS } from '../../vocabulary';
import { count, date, days, id, text, timestamp } from './common';

export const leaveType = z.object({
  code: text,
  name: text,
  allowsHalfDay: z.boolean(),
  maxDaysPerApplication: count.nullable(),
});

export const balance = z.object({
  leaveTypeCode: text,
  year: count,
  opening: days,
  used: days,
  pending: days,
  available: days,
  leaveType,
});
export const balances = z.object({ items: z.array(balance) });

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
});
export const ledger = z.object({ opening: days, items: z.array(ledgerItem) });

export type LeaveType = z.infer<typeof leaveType>;
export type Balance = z.infer<typeof balance>;
export type LedgerItem = z.infer<typeof ledgerItem>;
export type Ledger = z.infer<typeof ledger>;
