import * as z from 'zod';
import { SECTIONS } from '../../vocabulary';
import { person } from './accounts';
import { count, date, id, text, timestamp } from './common';

const section = z.enum(SECTIONS);
const precision = z.enum(['day', 'month', 'year']).meta({
  description:
    "How closely the date is known. For a month or a year, the dates are the period's first and last day",
});

export const serviceBookEntry = z.object({
  id,
  employeeId: id,
  section,
  title: text,
  fromDate: date.nullable(),
  fromPrecision: precision,
  toDate: date.nullable(),
  toPrecision: precision,
  details: z.unknown().meta({ description: 'Labels and values, exactly as the personnel system wrote them' }),
  updatedAt: timestamp,
});

export const bookChange = z.object({
  id: count,
  entryId: id,
  change: z.enum(['corrected', 'removed']),
  at: timestamp,
  by: person.nullable().meta({ description: 'The clerk, or null for the personnel system' }),
  reason: text.nullable(),
  misfiled: z.boolean().meta({
    description: "It was someone else's, so the book's owner gets no title, dates or details in `before`",
  }),
  before: serviceBookEntry,
});

/** A mistake that an employee has reported. Without an entry, something is missing from the section. */
export const bookQuery = z.object({
  id,
  requestKey: text.nullable(),
  section,
  entryId: id.nullable(),
  note: text,
  createdAt: timestamp,
  status: z.enum(['open', 'corrected', 'answered']),
  answer: text.nullable(),
  closedBy: person.nullable(),
  closedAt: timestamp.nullable(),
});

/** All but `items` come only with the whole book. */
export const serviceBook = z.object({
  items: z.array(serviceBookEntry),
  history: z.array(bookChange).optional().meta({ description: 'The first page of `/service-book/history`' }),
  queries: z.array(bookQuery).optional(),
  canReport: z.boolean().optional().meta({ description: 'A clerk other than its owner keeps this book' }),
});

export const bookHistory = z.object({
  items: z.array(bookChange),
  more: z.boolean().meta({ description: "Older changes follow, with the last item's id as `before`" }),
});

export type DatePrecision = z.infer<typeof precision>;
export type ServiceBookEntry = z.infer<typeof serviceBookEntry>;
export type BookChange = z.infer<typeof bookChange>;
export type BookQuery = z.infer<typeof bookQuery>;
