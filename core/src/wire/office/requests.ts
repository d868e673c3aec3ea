import * as z from 'zod';
import { LIMITS } from '../../vocabulary';
import { faulting, isoDate, optionalText, requiredText } from '../fields';
import { applicationsQuery, cancelRequest, leaveSubmission } from '../requests';

export const LARGEST_UPLOAD_MB = 50;
export const LARGEST_UPLOAD_BYTES = LARGEST_UPLOAD_MB * 2 ** 20;
export const MOST_UPLOADED_FILES = 50;

const id = requiredText(LIMITS.code);
const employeeIds = z.array(id).min(1).max(1000);
const orderNumber = requiredText(200);
const name = requiredText(LIMITS.longText);
const flag = z.boolean().default(false);

export const pageQuery = applicationsQuery.pick({ limit: true, cursor: true });
export const peopleQuery = pageQuery.extend({ q: optionalText(100), office: name.optional() });
export const logQuery = pageQuery.extend({ employeeId: id.optional(), date: isoDate.optional() });

const month = z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/);
export const registerQuery = pageQuery.extend({ month });
export const exportQuery = z.object({ month: month.optional() });

export const codesRequest = z
  .object({
    employeeIds: employeeIds.optional(),
    new: flag,
    office: name.optional().describe('With `new`: this office alone'),
    unused: flag.describe('With `new`: also those who hold a code but have never signed in'),
    limit: z.int().min(1).optional().describe('With `new`: at most this many, by office and code'),
    dryRun: flag,
  })
  .refine(
    (request) => request.new !== Boolean(request.employeeIds),
    faulting({ code: 'not-valid' }, 'employeeIds'),
  );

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

export const recordRequest = z
  .object(leaveSubmission.shape)
  .pick({ leaveTypeCode: true, fromDate: true, toDate: true, halfDay: true })
  .extend({ orderNumber });

export const correctionRequest = cancelRequest
  .pick({ version: true })
  .extend({ restoreFrom: isoDate, reason: requiredText(LIMITS.longText) });

export const changeKindRequest = correctionRequest.extend({
  leaveTypeCode: requiredText(LIMITS.code),
  orderNumber,
});

export const officerRequest = z.object({
  officerId: id,
  reassign: flag.describe("Also sends the person's live applications to the new officer"),
});
export const handoverRequest = z.object({ fromId: id, toId: id });
export const bookEntriesRequest = z.object({ dryRun: flag });

export const uploadQuery = z.object({
  overwrite: z.stringbool().default(false),
  confirm: requiredText(200).optional().describe("The preview's fingerprint. Without it, nothing is written"),
});

export type PageQuery = z.output<typeof pageQuery>;
export type PeopleQuery = z.output<typeof peopleQuery>;
export type LogQuery = z.output<typeof logQuery>;
export type CodesRequest = z.output<typeof codesRequest>;
export type CreditRequest = z.output<typeof creditRequest>;
export type OfficerRequest = z.output<typeof officerRequest>;
export type HandoverRequest = z.output<typeof handoverRequest>;
export type UploadQuery = z.output<typeof uploadQuery>;
