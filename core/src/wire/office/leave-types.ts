import * as z from 'zod';
import { LIMITS } from '../../vocabulary';
import { requiredText } from '../fields';
import { leaveType } from '../replies';
import { formRequest } from './common';

/** As a cell of the leave types' file: absent keeps what is stored, and null is an empty cell. */
const cell = z.union([requiredText(LIMITS.longText, 0), z.number(), z.boolean()]).nullish();

export const leaveTypeChange = z.strictObject({
  name: cell,
  nameHi: cell,
  allowsHalfDay: cell,
  maxDaysPerApplication: cell,
  carriesForward: cell,
  carryLimit: cell,
  credited: cell,
  creditDays: cell,
  countsHolidays: cell,
  needsBalance: cell,
  chargedTo: cell,
  chargeRate: cell,
  entersBook: cell,
  offered: cell,
  ...formRequest.shape,
});

export const newLeaveType = leaveTypeChange.extend({
  code: requiredText(LIMITS.code),
  name: requiredText(LIMITS.longText),
});

export const leaveTypeSettings = leaveType.extend({ entersBook: z.boolean().nullable() });
export const leaveTypeList = z.object({ items: z.array(leaveTypeSettings) });

export type LeaveTypeChange = z.output<typeof leaveTypeChange>;
export type LeaveTypeSettings = z.infer<typeof leaveTypeSettings>;
