import { faults } from './faults';
import { notes } from './notes';

export const english = {
  faults,
  notes,
  tables: {
    employees: 'Employees',
    leave_types: 'Leave types',
    holidays: 'Holidays',
    openings: 'Opening balances',
    credits: 'Credits',
    entries: 'Service book',
  },
  employeeColumns: {
    employee_code: 'Employee code',
    name: 'Name',
    designation: 'Designation',
    office: 'Office',
    department: 'Department',
    reporting_officer_code: 'Reporting officer',
    active: 'Active',
    auth_subject: 'Account',
  },
  report: {
    sheet: 'sheet "{{sheet}}"',
    row: 'row {{row}}',
    column: 'column {{column}}',
    value: 'value "{{value}}"',
    counts: '{{added}} added, {{changed}} changed, {{unchanged}} unchanged, {{removed}} removed',
    opening:
      '{{employeeCode}} {{leaveTypeCode}} {{year}}: opening {{openingBefore}} to {{openingAfter}}, available {{availableBefore}} to {{availableAfter}}',
    carrying: 'Leave types that carry forward: {{carryForward}}. Leave types that lapse: {{lapse}}.',
    new: 'new',
    none: 'none',
    yes: 'yes',
    no: 'no',
    overwrite: 'Overwrite what is stored',
  },
  /** For the desk, which has no flags. A remedy that is not here is left unsaid. */
  remedies: {
    overwrite: 'Tick "Overwrite what is stored" to apply it.',
    year: 'Add a column headed Year.',
    column: 'Head the columns as the template does.',
    chooseOpening: 'Keep the columns with that figure, and remove the others.',
    records: 'among your people',
    reassign: "Hand over that officer's staff.",
    redate: 'Ask whoever runs the server to import this file.',
  },
} as const;

/** The command line speaks English only. */
export const commandLineRemedies = {
  overwrite: 'Add --overwrite to apply it.',
  year: 'Add --year YYYY, or a column headed year.',
  column: 'Rename them, or map each with --column "THEIRS=ours".',
  chooseOpening:
    'Name that column, as in --column "Balance=opening" or --column "EL Balance=EL", or remove the others.',
  records: 'in the database',
  reassign: 'Give them another officer, then run reassign.',
  redate: 'Import the whole section with --replace to give it its dates.',
  ignore: 'To pass over a column, add --column "THEIRS=ignore".',
  replace: 'Or use --replace.',
  encoding: 'Or name the code page, as in --encoding windows-1252.',
  noEncoding: 'If you gave --encoding, import this file apart, without it.',
  questionMarks: 'If they are meant, add --encoding utf-8.',
  database: 'Or set DATABASE_URL and use "import --dry-run".',
} as const;
