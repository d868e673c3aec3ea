import type { ImportTable } from '@employee-records/core/import-messages';
import { entries } from './book/columns.js';
import type { RecordKind } from './columns.js';
import { credits } from './credits/columns.js';
import { employees } from './employees/columns.js';
import { holidays } from './holidays/columns.js';
import { leaveTypes } from './leave-types/columns.js';
import { openings } from './openings/columns.js';

export const KINDS: Record<ImportTable, RecordKind> = {
  employees,
  leave_types: leaveTypes,
  holidays,
  openings,
  credits,
  entries,
};
