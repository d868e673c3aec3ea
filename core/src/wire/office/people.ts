import * as z from 'zod';
import { requiredText } from '../fields';
import { employee } from '../replies';
import { codesReply } from './codes';
import { flag, formRequest, givenId, name } from './common';
import { movedReply } from './handovers';
import { formReply } from './report';

/** Read as a file's cell is, so a date may also be typed with the day first. */
const typed = requiredText(100, 0);

const details = z.object({
  employeeCode: name,
  name,
  designation: name,
  office: name,
  department: name,
  reportingOfficerId: givenId.nullish(),
  authSubject: name.optional(),
  active: z.boolean().optional(),
  joinedOn: typed.nullish().describe('The first day of service. Null clears it, and blank changes nothing'),
  leftOn: typed.nullish().describe('The last day of service. Null clears it, and blank changes nothing'),
});

export const newPersonRequest = formRequest.extend({
  ...details.shape,
  openings: z
    .array(z.object({ leaveTypeCode: name, opening: z.union([z.number(), typed]) }))
    .max(200)
    .default([])
    .describe('For the present year. A blank one is passed over. The fault of the first is under `opening0`'),
  asOn: typed.optional().describe('The openings hold the credits dated before this day. Today if blank'),
  slip: flag.describe('Also issues their sign-in code'),
});

export const personChangeRequest = formRequest.extend({
  ...details.partial().shape,
  moveApplications: flag.describe("Also sends the person's live applications to a new officer"),
});

export const personReply = formReply.extend({
  employee: employee.nullable().describe('As stored. Null while a new person is not saved'),
  slip: codesReply.shape.items.element.optional(),
});

export const officerReply = movedReply.extend(formReply.shape);

export type NewPersonRequest = z.output<typeof newPersonRequest>;
export type PersonChangeRequest = z.output<typeof personChangeRequest>;
export type PersonReply = z.infer<typeof personReply>;
