import { gather } from '../topics';
import { book } from './book';
import { clerks } from './clerks';
import { credits } from './credits';
import { employees } from './employees';
import { holidays } from './holidays';
import { leaveTypes } from './leave-types';
import { openings } from './openings';
import { reading } from './reading';
import { values } from './values';

const topics = [reading, values, employees, leaveTypes, holidays, openings, credits, book, clerks];

export const english = {
  faults: gather(topics, 'faults'),
  notes: gather(topics, 'notes'),
  fields: gather(topics, 'fields'),
  remedies: gather(topics, 'remedies'),
  tables: {
    employees: 'Employees',
    leave_types: 'Leave types',
    holidays: 'Holidays',
    openings: 'Opening balances',
    credits: 'Credits',
    entries: 'Service book',
  },
  report: {
    sheet: 'sheet "{{sheet}}"',
    row: 'row {{row}}',
    column: 'column {{column}}',
    value: 'value "{{value}}"',
    counts: '{{added}} added, {{changed}} changed, {{unchanged}} unchanged, {{removed}} removed',
    carrying: 'Leave types that carry forward: {{carryForward}}. Leave types that lapse: {{lapse}}.',
    added: 'new',
    changed: 'changed',
    removed: 'removed',
    table: 'Table',
    record: 'Record',
    change: 'Change',
    field: 'Field',
    before: 'Before',
    after: 'After',
    effect: 'Effect',
    none: 'none',
    yes: 'yes',
    no: 'no',
    overwrite: 'Overwrite what is stored',
  },
} as const;

/** The command line speaks English only. */
export const commandLineRemedies = gather(topics, 'commandLineRemedies');
