import * as z from 'zod';
import { count, date, id, text } from './common';

export const person = z.object({ id, name: text, designation: text });

export const employee = person.extend({
  employeeCode: text,
  authSubject: text,
  office: text,
  department: text,
  reportingOfficerId: id.nullable(),
  active: z.boolean(),
});

export const tokens = z.object({ accessToken: text, refreshToken: text });
export const loginReply = tokens.extend({ employee, mustSetPassword: z.boolean() });

export const me = z.object({
  employee,
  reportingOfficer: person.nullable(),
  isOfficer: z.boolean(),
  today: date,
  counts: z.object({
    pendingLeave: count,
    pendingTours: count,
    pendingApprovals: count,
    pendingLeaveApprovals: count,
    pendingTourApprovals: count,
  }),
});

export type Person = z.infer<typeof person>;
export type Employee = z.infer<typeof employee>;
export type Tokens = z.infer<typeof tokens>;
export type LoginReply = z.infer<typeof loginReply>;
export type Me = z.infer<typeof me>;
