import * as z from 'zod';
import { SECTIONS } from '../../vocabulary';
import { date, id, text, timestamp } from './common';

const precision = z.enum(['day', 'month', 'year']).meta({
  description:
    "How closely the date is known. For a month or a year, the dates are the period's first and last day",
});

export const serviceBookEntry = z.object({
  id,
  employeeId: id,
  section: z.enum(SECTIONS),
  title: text,
  fromDate: date.nullable(),
  fromPrecision: precision,
  toDate: date.nullable(),
  toPrecision: precision,
  details: z.unknown().meta({ description: 'Labels and values, exactly as the personnel system wrote them' }),
  updatedAt: timestamp,
});
export const serviceBook = z.object({ items: z.array(serviceBookEntry) });

export type DatePrecision = z.infer<typeof precision>;
export type ServiceBookEntry = z.infer<typeof serviceBookEntry>;
