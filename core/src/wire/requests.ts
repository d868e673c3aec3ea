import * as z from 'zod';
import { withLatinDigits } from '../digits';
import type { FieldFault } from '../refusals';
import { HALVES, KINDS, LIMITS, SECTIONS, STATUSES, TRAVEL_MODES } from '../vocabulary';
import { faulting, isoDate, limitedText, optionalText, queryInteger, requiredText } from './fields';

const LARGEST_VERSION = 2 ** 31 - 1;
const version = z.int().min(0).max(LARGEST_VERSION);

function isContact(text: string | null): boolean {
  if (text === null) return true;
  const digits = text.replace(/\D/g, '').length;
  return /^\(?\+?[\d ()-]+$/.test(text) && digits >= 6 && digits <= 15;
}

const isCost = (rupees: number) => Number.isInteger(rupees) && rupees >= 0 && rupees <= LIMITS.estimatedCost;

export const leaveSubmission = z
  .object({
    leaveTypeCode: requiredText(LIMITS.code),
    fromDate: isoDate,
    toDate: isoDate,
    halfDay: z.boolean().nullish().transform(Boolean),
    reason: requiredText(LIMITS.longText, LIMITS.shortestReason),
    leaveAddress: optionalText(LIMITS.leaveAddress),
    contact: optionalText(40)
      .transform((text) => text && withLatinDigits(text))
      .refine(isContact, faulting({ code: 'not-a-contact' })),
    half: z
      .enum(HALVES)
      .nullish()
      .transform((half) => half ?? undefined)
      .optional(),
  })
  .refine(({ half, halfDay }) => halfDay || !half, faulting({ code: 'not-valid' }, 'half'));

export const tourSubmission = z.object({
  purpose: requiredText(LIMITS.longText),
  destination: requiredText(LIMITS.destination),
  fromDate: isoDate,
  toDate: isoDate,
  mode: z.enum(TRAVEL_MODES),
  estimatedCost: z
    .number()
    .refine(isCost, faulting({ code: 'not-a-cost' }))
    .nullish()
    .transform((rupees) => rupees ?? null),
});

export const cancelRequest = z.object({ version, cancelReason: requiredText(LIMITS.longText) });

export const decisionRequest = z
  .object({ version, decision: z.enum(['approve', 'reject']), remarks: optionalText(LIMITS.longText) })
  .refine(
    ({ decision, remarks }) => decision === 'approve' || remarks !== null,
    faulting({ code: 'remarks-required' }, 'remarks'),
  );

export const forwardRequest = z.object({ version, remarks: optionalText(LIMITS.longText) });

export const bookQueryRequest = z.object({
  section: z.enum(SECTIONS),
  entryId: z
    .guid()
    .toLowerCase()
    .nullish()
    .transform((id) => id ?? null),
  note: requiredText(LIMITS.longText),
});

/** Passwords are never trimmed. */
const password = (shortest: number) => limitedText(z.string(), shortest, LIMITS.longestPassword);

export const loginRequest = z
  .object({
    employeeCode: requiredText(LIMITS.code),
    password: password(1).nullish(),
    oneTimeCode: requiredText(LIMITS.code).nullish(),
    sharedDevice: z.boolean().optional().describe('The session then ends after 30 minutes with no activity'),
  })
  .refine(
    (login) => (typeof login.password === 'string') !== (typeof login.oneTimeCode === 'string'),
    faulting({ code: 'one-credential' }, 'password'),
  );

export const refreshRequest = z.object({ refreshToken: requiredText(500) });

export const passwordRequest = z
  .object({
    currentPassword: password(1).nullish(),
    newPassword: password(LIMITS.shortestPassword),
  })
  .refine(
    ({ currentPassword, newPassword }) =>
      currentPassword?.normalize('NFKC') !== newPassword.normalize('NFKC'),
    faulting({ code: 'password-unchanged' }, 'newPassword'),
  );

/** The one rule for a new password that depends on whose it is. */
export function newPasswordFault(newPassword: string, employeeCode: string): FieldFault | null {
  return newPassword.trim().toUpperCase() === employeeCode.toUpperCase()
    ? { code: 'password-is-code' }
    : null;
}

const cursor = requiredText(200).optional();

export const applicationsQuery = z.object({
  status: z.enum(STATUSES).optional(),
  id: z.guid().optional(),
  limit: queryInteger(1, LIMITS.largestPage).default(LIMITS.defaultPage),
  cursor,
});
export const approvalsQuery = applicationsQuery
  .extend({
    kind: z.enum(KINDS).optional(),
    on: isoDate.optional(),
    forwarded: z.literal('true').optional().describe('Those that the caller forwarded'),
    background: z
      .enum(['true', 'false'])
      .optional()
      .describe('False leaves out balances and overlaps, and is quicker'),
    name: requiredText(LIMITS.code, 0).optional().describe("Part of the applicant's name or code"),
  })
  .refine(({ kind, on }) => kind ?? on, faulting({ code: 'required' }, 'kind'));
export const deleteQuery = z.object({ version: queryInteger(0, LARGEST_VERSION) });
export const serviceBookQuery = z.object({ section: z.enum(SECTIONS).optional() });
export const ledgerQuery = z.object({ year: queryInteger(1000, 9999).optional() });
export const changesQuery = z.object({ since: cursor });

export type LeaveSubmission = z.output<typeof leaveSubmission>;
export type TourSubmission = z.output<typeof tourSubmission>;
export type BookQueryRequest = z.output<typeof bookQueryRequest>;
export type LoginRequest = z.output<typeof loginRequest>;
export type PasswordRequest = z.output<typeof passwordRequest>;
export type ApplicationsQuery = z.output<typeof applicationsQuery>;
export type ApprovalsQuery = z.output<typeof approvalsQuery>;
