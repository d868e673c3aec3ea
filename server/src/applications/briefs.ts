import type { Brief } from '@employee-records/core';

/** SQL for what a `Brief` needs beside its application `a`. */
export const briefJoins = `
  join employees e on e.id = a.employee_id left join leave_types t on t.code = a.leave_type_code`;

/** The columns of a `Brief`, from an application `a` and its `briefJoins`. */
export const briefColumns = {
  id: 'a.id',
  kind: 'a.kind',
  applicantName: 'e.name',
  applicantCode: 'e.employee_code',
  office: 'e.office',
  label: 'coalesce(a.destination, t.name, a.leave_type_code)',
  labelHi: 't.name_hi',
  fromDate: 'a.from_date',
  toDate: 'a.to_date',
  status: 'a.status',
} satisfies Record<keyof Brief, string>;
