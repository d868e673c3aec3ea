import type { ServiceBookEntry } from '@employee-records/core';
import { isoInstant } from '../database/json.js';

/** SQL for each field of what an entry says, from a row that is stored, replaced or staged. */
export const saidFields = (row: string) => ({
  section: `${row}.section`,
  title: `${row}.title`,
  fromDate: `${row}.from_date`,
  fromPrecision: `${row}.from_precision`,
  toDate: `${row}.to_date`,
  toPrecision: `${row}.to_precision`,
  details: `${row}.details`,
});

/** The same for the whole of the wire's entry. */
export const entryFields = (row: string): Record<keyof ServiceBookEntry, string> => ({
  id: `${row}.id`,
  employeeId: `${row}.employee_id`,
  ...saidFields(row),
  updatedAt: isoInstant(`${row}.updated_at`),
});
