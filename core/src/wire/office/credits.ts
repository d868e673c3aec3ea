import * as z from 'zod';
import type { Message } from '../../import-messages/message';
import { LIMITS } from '../../vocabulary';
import { faulting, isoDate, optionalText, requiredText } from '../fields';
import { person } from '../replies';
import { count, date, days, id, text } from '../replies/common';
import { employeeIds, flag, formRequest, givenId, leftOut, name, orderNumber } from './common';

/** The most days that one credit gives or deducts. */
export const LARGEST_CREDIT = 999.9;

const orderedDays = z
  .number()
  .refine((days) => Math.abs(days) <= LARGEST_CREDIT && Number(days.toFixed(1)) === days);

const orderKey = { leaveTypeCode: requiredText(LIMITS.code), date: isoDate, orderNumber };

/** Which of the people of a long order the reply lists. */
const itemsQuery = {
  q: requiredText(100).optional().describe('Lists only those with this in their name or code'),
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
};

/** Strict, because a misspelt filter would otherwise credit everyone. */
export const creditRequest = z
  .strictObject({
    leaveTypeCode: orderKey.leaveTypeCode,
    date: isoDate,
    days: orderedDays.refine((days) => days !== 0),
    orderNumber,
    note: optionalText(LIMITS.longText),
    employeeIds: employeeIds.optional(),
    designation: name.optional(),
    ...formRequest.shape,
    overrides: z
      .array(z.strictObject({ employeeId: givenId, days: orderedDays }))
      .max(1000)
      .optional()
      .describe('Other days for some people. 0 leaves a person out'),
    enterAgain: z.boolean().optional().describe('Also reaches those for whom the order was withdrawn'),
    overwrite: z
      .boolean()
      .optional()
      .describe(
        "Goes on although the order is entered on another date, or one person's opening holds the credit",
      ),
    ...itemsQuery,
  })
  .refine(
    ({ days, overrides = [] }) => overrides.every((override) => override.days * days >= 0),
    faulting({ code: 'not-valid' }, 'overrides'),
  );

/** Why an order gives someone the days that it does, or none. */
export const CREDIT_BASES = [
  'full',
  'part',
  'chosen',
  'left-out',
  'given',
  'withdrawn',
  'held',
  'carrying-not-said',
  'credited-not-said',
  'own',
] as const;

/** `before` and `after` are the days available in the year of the order's date. */
export const creditItem = z.object({
  employeeId: id,
  employeeCode: text,
  name: text,
  joinedOn: date.nullable(),
  leftOn: date.nullable(),
  days,
  before: days,
  after: days,
  basis: z.enum(CREDIT_BASES),
  effect: z.custom<Message>().nullable().describe('What it takes away, such as days that lapse first'),
});

const listed = z.object({
  items: z.array(creditItem).describe('A page of them, beginning with the exceptions'),
  total: count,
  nextCursor: text.nullable(),
});

const counts = z.object({
  added: count,
  unchanged: count,
  leftOut,
  similar: z
    .array(z.object({ orderNumber: text, date, days, people: count }))
    .describe('Other credits of this type that the same people have in the same half-year'),
});

const outcome = listed.extend({
  bases: z.partialRecord(z.enum(CREDIT_BASES), count).describe('How many people each basis has'),
  fingerprint: text.nullable(),
  stale: z
    .boolean()
    .describe('The order would now do something else than was confirmed, so nothing was written'),
});

export const creditReply = counts.extend(outcome.shape);

/** A repeated request is answered from its receipt, which may be older than the list of people. */
export const creditReplyOrReceipt = counts.extend(outcome.partial().shape);

/** Added to the refusal of a credit: the first few of the people for whom it cannot be given. */
export const refusedFor = z.object({ people: z.array(person), peopleTotal: count });

const revision = { ...orderKey, reason: optionalText(LIMITS.longText), dryRun: flag };

/** A preview needs none. */
const hasReason = ({ reason, dryRun }: { reason: string | null; dryRun: boolean }) =>
  dryRun || reason !== null;
const reasonRequired = faulting({ code: 'required' }, 'reason');

export const withdrawRequest = z
  .strictObject({ ...revision, employeeIds: employeeIds.optional(), ...itemsQuery })
  .refine(hasReason, reasonRequired);

export const withdrawReply = listed.extend({
  withdrawn: count,
  leftOut,
  secondCopies: z.boolean().describe('The order was entered twice, and only its second copies are withdrawn'),
});

export const ordersQuery = z.object({
  year: z.string().regex(/^[12]\d{3}$/),
  employeeId: givenId.optional(),
});

export const ordersReply = z.object({
  items: z.array(
    z.object({
      leaveTypeCode: text,
      date,
      orderNumber: text,
      days: days.describe('What it gives most people'),
      people: count,
      withdrawn: count,
    }),
  ),
});

/** Credits for a period that a leaver does not serve to its end. */
export const excessCredits = z.object({
  items: z.array(z.object({ leaveTypeCode: text, date, orderNumber: text, days, part: days })),
});

export const reduceRequest = z.strictObject(revision).refine(hasReason, reasonRequired);

const ofType = refusedFor.extend({ leaveTypeCode: text });

export const creditsToDo = z.object({
  due: z.array(ofType.extend({ date })).describe('Periods that have begun without their credit'),
  doubled: z.array(ofType.extend({ date, orderNumber: text, firstDate: date, firstNumber: text })),
  notSaid: z
    .array(ofType.extend({ setting: z.enum(['carriesForward', 'credited']) }))
    .describe('Settings on which stored figures depend'),
});

export type CreditRequest = z.output<typeof creditRequest>;
export type CreditReply = z.infer<typeof creditReply>;
export type CreditItem = z.infer<typeof creditItem>;
export type CreditBasis = CreditItem['basis'];
export type CreditItems = z.infer<typeof listed>;
export type ItemsQuery = Pick<CreditRequest, keyof typeof itemsQuery>;
export type OrderKey = Pick<CreditRequest, keyof typeof orderKey>;
export type RefusedFor = z.infer<typeof refusedFor>;
export type WithdrawRequest = z.output<typeof withdrawRequest>;
export type WithdrawReply = z.infer<typeof withdrawReply>;
export type EnteredOrder = z.infer<typeof ordersReply>['items'][number];
export type ExcessCredit = z.infer<typeof excessCredits>['items'][number];
export type ReduceRequest = z.output<typeof reduceRequest>;
export type CreditsToDo = z.infer<typeof creditsToDo>;
