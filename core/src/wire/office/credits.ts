import * as z from 'zod';
import { LIMITS } from '../../vocabulary';
import { isoDate, optionalText, requiredText } from '../fields';
import { person } from '../replies';
import { count, date, days, text } from '../replies/common';
import { employeeIds, orderNumber, name, flag, leftOut } from './common';

export const halfYearStart = (date: string) => `${date.slice(0, 4)}-${date.slice(5) < '07' ? '01' : '07'}-01`;

const isCredit = (days: number) => days !== 0 && Math.abs(days) < 1000 && Number(days.toFixed(1)) === days;

/** Strict, because a misspelt filter would otherwise credit everyone. */
export const creditRequest = z.strictObject({
  leaveTypeCode: requiredText(LIMITS.code),
  date: isoDate,
  days: z.number().refine(isCredit),
  orderNumber,
  note: optionalText(LIMITS.longText),
  employeeIds: employeeIds.optional(),
  designation: name.optional(),
  dryRun: flag,
});

export const creditReply = z.object({
  added: count,
  unchanged: count,
  leftOut,
  similar: z
    .array(z.object({ orderNumber: text, date, days, people: count }))
    .describe('Other credits of this type that the same people have in the same half-year'),
});

/** Added to the refusal of a credit: the first few of the people for whom it cannot be given. */
export const refusedFor = z.object({ people: z.array(person), peopleTotal: count });

export type CreditRequest = z.output<typeof creditRequest>;
export type CreditReply = z.infer<typeof creditReply>;
export type RefusedFor = z.infer<typeof refusedFor>;
