import * as z from 'zod';
import { LIMITS } from '../../vocabulary';
import { isoDate, requiredText } from '../fields';
import { leaveApplication, tourApplication } from '../replies';
import { cancelRequest, leaveSubmission } from '../requests';
import { days, text } from '../replies/common';
import { flag, orderNumber, personInScope } from './common';

export const recordRequest = z
  .object(leaveSubmission.shape)
  .pick({ leaveTypeCode: true, fromDate: true, toDate: true, halfDay: true })
  .extend({ orderNumber, dryRun: flag });

export const correctionRequest = cancelRequest
  .pick({ version: true })
  .extend({ restoreFrom: isoDate, reason: requiredText(LIMITS.longText), dryRun: flag });

export const changeKindRequest = correctionRequest.extend({
  leaveTypeCode: requiredText(LIMITS.code),
  orderNumber,
});

const seenByClerk = {
  id: true,
  kind: true,
  number: true,
  employeeId: true,
  approverId: true,
  fromDate: true,
  toDate: true,
  days: true,
  status: true,
  version: true,
  restoredFrom: true,
  createdAt: true,
  decidedAt: true,
  cancelledAt: true,
} as const;
const officers = { approver: personInScope, decidedBy: personInScope, cancelledBy: personInScope };

/** The dates and state of an application. Fields are picked, so one added later stays hidden from clerks. */
export const deskApplication = z.discriminatedUnion('kind', [
  leaveApplication
    .pick({
      ...seenByClerk,
      leaveTypeCode: true,
      leaveTypeName: true,
      leaveTypeNameHi: true,
      halfDay: true,
      half: true,
      freeDates: true,
      chargedTo: true,
      chargeRate: true,
      daysRestored: true,
      orderNumber: true,
    })
    .extend(officers),
  tourApplication.pick(seenByClerk).extend(officers),
]);

/** The application as recording or correcting leaves it, and what that does. With `dryRun`, what it would. */
export const leaveOutcome = z.intersection(
  deskApplication,
  z.object({
    balances: z
      .array(z.object({ leaveTypeCode: text, year: z.int(), before: days, after: days }))
      .describe('The available days of each balance that changes'),
    maximumPassed: days
      .nullable()
      .describe("The type's most days in one application, if this leave has more"),
  }),
);

export type LeaveOutcome = z.infer<typeof leaveOutcome>;
export type DeskApplication = z.infer<typeof deskApplication>;
