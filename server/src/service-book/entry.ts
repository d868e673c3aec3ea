import type { ServiceBookEntry } from '@employee-records/core';
import { isoInstant } from '../database/json.js';

/** SQL for each field of the wire's entry, from a row of the book or of its history. */
export const entryFields = (row: string): Record<keyof ServiceBookEntry, string> => ({
  id: `${row}.id`,
  employeeId: `${row}.employee_id`,
  section: `${row}.section`,
  title: `${row}.title`,
  fromDate: `${row}.from_date`,
  fromPrecision: `${row}.from_precision`,
  toDate: `${row}.to_date`,
  toPrecision: `${row}.to_precision`,
  details: `${row}.details`,
  updatedAt: isoInstant(`${row}.updated_at`),
});
