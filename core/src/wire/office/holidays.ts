import * as z from 'zod';
import { LIMITS } from '../../vocabulary';
import { faulting } from '../fields';
import { holiday, person } from '../replies';
import { date, days, id, text } from '../replies/common';
import { formRequest, givenId } from './common';
import { formReply } from './report';

/** As typed. The rules are those of a file's cells. */
const cell = z.string().max(LIMITS.longText);

export const holidaysQuery = z.object({ year: z.coerce.number().int().min(1900).max(2999) });

export const holidayList = z.object({
  items: z
    .array(holiday.extend({ office: text.nullable() }))
    .describe("The weekly rules, and the year's dates"),
});

export const holidayRequest = formRequest
  .extend({
    date: cell.optional().describe('A date, or a weekly rule such as `2nd Saturday`'),
    name: cell.optional(),
    nameHi: cell.optional(),
    office: cell.optional().describe('Empty for every office'),
    replaces: z
      .object({ date: cell, office: cell })
      .optional()
      .describe('The holiday that goes. Alone, it is removed'),
    recount: z
      .array(givenId)
      .max(1000)
      .default([])
      .describe('Those of the touched applications to count again'),
  })
  .refine(({ date, replaces }) => date !== undefined || replaces, faulting({ code: 'required' }, 'date'));

const touchedLeave = z.object({
  id,
  number: text,
  person,
  fromDate: date,
  toDate: date,
  daysBefore: days,
  daysAfter: days,
});

export const holidayReply = formReply.extend({
  touched: z.array(touchedLeave).describe('Leave that would now count for other days: the first 1,000'),
  recounted: z.array(id),
  short: z.array(id).describe('Not recounted, because the balance cannot meet the further days'),
});

export type ListedHoliday = z.infer<typeof holidayList>['items'][number];
export type HolidayRequest = z.output<typeof holidayRequest>;
export type HolidayReply = z.infer<typeof holidayReply>;
export type TouchedLeave = z.infer<typeof touchedLeave>;
