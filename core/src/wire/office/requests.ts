import * as z from 'zod';
import { isoDate, optionalText } from '../fields';
import { applicationsQuery } from '../requests';
import { formRequest, givenId, name, flag } from './common';

export const pageQuery = applicationsQuery.pick({ limit: true, cursor: true });
export const peopleQuery = pageQuery.extend({ q: optionalText(100), office: name.optional() });
export const logQuery = pageQuery.extend({ employeeId: givenId.optional(), date: isoDate.optional() });

const month = z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/);
export const registerQuery = pageQuery.extend({ month });
export const exportQuery = z.object({ month: month.optional() });

export const sheetQuery = z.object({ sheet: z.enum(['en', 'hi']) });

export const officerRequest = formRequest.extend({
  officerId: givenId.nullable().describe('Null for no officer'),
  reassign: flag.describe("Also sends the person's live applications to the new officer"),
});
export type PageQuery = z.output<typeof pageQuery>;
export type PeopleQuery = z.output<typeof peopleQuery>;
export type LogQuery = z.output<typeof logQuery>;
export type OfficerRequest = z.output<typeof officerRequest>;
