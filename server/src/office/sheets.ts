import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { importWords, type Change } from '@employee-records/core/import-messages';
import type { Context } from '../context.js';
import type { Transaction } from '../database/database.js';
import { firstLoans } from '../personnel/employees/known.js';
import { changeJson, LINE_ORDER } from '../personnel/preview.js';
import { csvOf } from '../reports/csv.js';
import { streamTable } from '../reports/export.js';
import { scanRows } from '../reports/snapshot.js';
import type { Clerk } from './clerks.js';
import { scopeFilter } from './scope.js';

const STAFF_COLUMNS = [
  'employee_code',
  'name',
  'designation',
  'office',
  'department',
  'reporting_officer_code',
  'active',
  'joined_on',
  'left_on',
];

/** In the columns of an upload. It names everyone's usual officer, so it stays true when a handover ends. */
export const streamStaffList = (context: Context, clerk: Clerk): Readable =>
  streamTable(context, {
    columns: STAFF_COLUMNS.map((header) => ({ header, key: header })),
    async *rows(snapshot) {
      yield* snapshot.scan<object>(`
        with staff as (select * from employees e where ${await scopeFilter(snapshot, clerk)})
        select e.employee_code, e.name, e.designation, e.office, e.department, e.joined_on, e.left_on,
          officer.employee_code as reporting_officer_code, case when e.active then 'yes' else 'no' end as active
        from staff e left join ${firstLoans} loan on loan.employee_id = e.id
        left join staff officer on officer.id = coalesce(loan.officer_before, e.reporting_officer_id)
        order by e.employee_code collate "C"`);
    },
  });

/** A deduction stays a number, where as text it would be taken for a formula. */
const asCell = (text: string) => (/^-\d+(\.\d+)?$/.test(text) ? Number(text) : text);

/** Every line of the preview that the transaction has just made, with a row for each field. */
export function writePreview(transaction: Transaction, language: 'en' | 'hi', to: Writable): Promise<void> {
  const words = importWords(language, 'desk');
  const lines = scanRows<{ line: Change }>(
    transaction,
    `select ${changeJson('line')} as line from previewed_changes line order by ${LINE_ORDER}`,
  );
  async function* rows() {
    for await (const { line } of lines) {
      const subject = [
        words.table(line.table),
        line.employeeCode,
        line.name,
        line.record,
        words.changeKind(line.change),
      ];
      const fields = line.fields.map(({ field, before, after, beforeName, afterName }) => [
        words.field(field),
        line.change === 'added' ? '' : asCell(words.value(before, beforeName)),
        line.change === 'removed' ? '' : asCell(words.value(after, afterName)),
      ]);
      for (const field of fields.length > 0 ? fields : [['', '', '']])
        yield [...subject, ...field, line.effect && words.say(line.effect)];
    }
  }
  const columns = words.sheetHeadings.map((header, index) => ({ header, key: String(index) }));
  return pipeline(csvOf(columns, rows()), to);
}
