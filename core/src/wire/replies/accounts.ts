import * as z from 'zod';
import { count, date, id, timestamp, text } from './common';

export const person = z.object({
  id,
  employeeCode: text,
  name: text,
  designation: text,
  office: text,
  active: z.boolean(),
});

export const employee = person.extend({
  authSubject: text,
  department: text,
  reportingOfficerId: id.nullable(),
  joinedOn: date.nullish().meta({ description: 'The first day of service' }),
  leftOn: date.nullish().meta({ description: 'The last day of service' }),
});

export const tokens = z.object({ accessToken: text, refreshToken: text });
export const loginReply = tokens.extend({ employee, mustSetPassword: z.boolean() });

const signInCode = z.object({
  issuedAt: timestamp,
  issuedBy: person.nullable().meta({ description: 'Null for the operator' }),
  usedAt: timestamp.nullable(),
});

export const me = z.object({
  employee,
  reportingOfficer: person.nullable(),
  isOfficer: z.boolean(),
  hasApprovals: z.boolean().optional().meta({ description: 'Holds, decided or forwarded any application' }),
  isClerk: z.boolean(),
  personnelTag: text.meta({ description: 'Changes with the personnel data that lists and ledgers show' }),
  applicantsTag: text.meta({ description: "The same, for the applicants in an officer's pending lists" }),
  signInCodes: z
    .array(signInCode)
    .optional()
    .meta({ description: 'The latest one-time codes, newest first' }),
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
export type SignInCode = z.infer<typeof signInCode>;
export type Me = z.infer<typeof me>;
