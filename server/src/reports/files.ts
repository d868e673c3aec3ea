import { numberOf } from '../applications/rows.js';
import { isoInstant } from '../database/json.js';
import { scanBalances } from './balances.js';
import { ENTRY_DETAILS, finishedEntries } from './book-entries.js';
import type { CsvColumn } from './csv.js';
import { REGISTER_ORDER, registerOf } from './register.js';
import { inScope, type Scope } from './scope.js';
import type { Snapshot } from './snapshot.js';
import { daysBetween, isTakenInService, lastInService } from '../leave-account/taken.js';

export interface ExportOptions {
  scope?: Scope;
  /** Leaves out what an applicant or an officer wrote, which a clerk never sees. */
  forClerk?: boolean;
  /** `YYYY-MM`, for the register. */
  month?: string;
}

export interface Table {
  columns: CsvColumn[];
  rows(snapshot: Snapshot): AsyncIterable<object>;
}

type TableOf = (now: Date, options: ExportOptions) => Table;

const words = (text: string) => text.trim().split(/\s+/);
const asHeaded = (header: string) => ({ header, key: header });
const inCamelCase = (header: string) => ({
  header,
  key: header.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
});

const PRIVATE = words(
  'reason leave_address contact purpose destination estimated_cost remarks cancel_reason',
);

const applicationsOf =
  (kind: string, fields: string, more = ''): TableOf =>
  (_, { scope, forClerk }) => {
    const codeOf = (id: string) =>
      `case when ${inScope(id, scope)} then (select employee_code from employees where id = ${id}) end`;
    const derived: Record<string, string> = {
      employee_code: 'e.employee_code',
      approver_code: codeOf('a.approver_id'),
      created_at: isoInstant('a.created_at'),
      decided_at: isoInstant('a.decided_at'),
      cancelled_at: isoInstant('a.cancelled_at'),
      application_number: numberOf('a'),
      name: 'e.name',
      office: 'e.office',
      taken_from: `case when ${isTakenInService} then a.from_date end`,
      taken_to: `case when ${isTakenInService} then ${lastInService} end`,
      days_taken: `case when ${isTakenInService} then ${daysBetween('a.from_date', lastInService)} else 0 end`,
      decided_by_code: codeOf('a.decided_by'),
      cancelled_by_code: codeOf('a.cancelled_by'),
      free_dates: `array_to_string(a.free_dates, ' ')`,
    };
    const all = words(`id employee_code approver_code ${fields} created_at decided_at cancelled_at
      application_number name office taken_from taken_to days_taken decided_by_code cancelled_by_code ${more}`);
    const headings = all.filter((heading) => !(forClerk && PRIVATE.includes(heading)));
    const query = `
      select ${headings.map((heading) => `${derived[heading] ?? `a.${heading}`} as ${heading}`).join(', ')}
      from applications a join employees e on e.id = a.employee_id
      where a.kind = '${kind}' and a.status <> 'deleted' and ${inScope('a.employee_id', scope)}
      order by a.created_at, a.write_order`;
    return { columns: headings.map(asHeaded), rows: ({ scan }) => scan(query, scope?.values) };
  };

const BALANCE_HEADINGS = words(`employee_code leave_type_code year opening used pending available
  stated_opening brought_forward credited late_changes usable carried_forward lapsed name office lapsed_mid_year as_on`);

const REGISTER_HEADINGS = words(`employee_code name designation office kind leave_type_code leave_type_name
  from_date to_date days application_number`);

/** Outside programs may read columns by position, so new ones go last. */
export const TABLES = {
  'leave.csv': applicationsOf(
    'leave',
    'leave_type_code from_date to_date half_day days reason leave_address contact status remarks cancel_reason days_restored',
    'half free_dates charged_to charge_rate order_number',
  ),
  'tours.csv': applicationsOf(
    'tour',
    'purpose destination from_date to_date mode estimated_cost days status remarks cancel_reason',
  ),
  'balances.csv': (now, { scope }) => ({
    columns: BALANCE_HEADINGS.map(inCamelCase),
    rows: (snapshot) => scanBalances(snapshot, now, scope),
  }),
  'service-book.csv': (now, { scope, forClerk }) => ({
    columns: [
      ...['employee_code', 'section'].map(asHeaded),
      { header: 'title', key: forClerk ? 'plain_title' : 'title' },
      ...['from_date', 'to_date', ...ENTRY_DETAILS].map(asHeaded),
    ],
    rows: ({ scan }) =>
      scan(
        `${finishedEntries(now, scope)} order by employee_code, from_date, "Application number"`,
        scope?.values,
      ),
  }),
  'register.csv': (_, { scope, month = '' }) => {
    const query = `
      select *, number as "applicationNumber" from (${registerOf(month, scope)}) spells order by ${REGISTER_ORDER}`;
    return { columns: REGISTER_HEADINGS.map(inCamelCase), rows: ({ scan }) => scan(query, scope?.values) };
  },
} satisfies Record<string, TableOf>;
