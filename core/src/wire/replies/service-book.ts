import * as z from 'zod';
import { SECTIONS } from '../../vocabulary';
import { date, id, text, timestamp } from './common';

export const serviceBookEntry = z.object({
  id,
  employeeId: id,
  section: z.enum(SECTIONS),
  title: text,
  fromDate: date.nullable(),
  toDate: date.nullable(),
  details: z.unknown().meta({ description: 'Labels and values, exactly as the personnel system wrote them' }),
  updatedAt: timestamp,
});
export const serviceBook = z.object({ items: z.array(serviceBookEntry) });

export type ServiceBookEntry = z.infer<typeof serviceBookEntry>;
