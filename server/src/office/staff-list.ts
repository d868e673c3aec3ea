import type { Readable } from 'node:stream';
import type { Context } from '../context.js';
import { firstLoans } from '../personnel/employees/known.js';
import { streamTable } from '../reports/export.js';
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
