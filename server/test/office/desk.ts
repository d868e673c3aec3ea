import { beforeEach, expect } from 'vitest';
import type { TestDatabase } from '../support/databases.js';
import { useOffice } from '../support/office.js';
import { sessionFor } from '../support/sessions.js';

export function filesOf(files: Record<string, string | Uint8Array>) {
  const form = new FormData();
  for (const [name, content] of Object.entries(files)) form.append('files', new Blob([content]), name);
  return form;
}

/**
 * The usual office, and three clerks. Asha reports to Anil and is the clerk under him. Tenzin is the clerk under
 * Sunita. Omkar reports to Kavita and is the clerk for everyone. All but Tenzin keep the books.
 */
export function useDesk(context: TestDatabase) {
  const office = useOffice(context);
  const ids: Record<string, string> = {};

  async function hire(code: string, officer: string | null, name = code) {
    await office.sql(
      `insert into employees (employee_code, name, designation, office, department, reporting_officer_id)
       values ($1, $2, 'Assistant', 'Rohru', 'Revenue', (select id from employees where employee_code = $3))`,
      ...[code, name, officer],
    );
    for (const row of await office.sql('select id, employee_code from employees'))
      ids[row.employee_code] = row.id;
  }

  function as(code: string) {
    async function call(
      method: 'GET' | 'POST' | 'PATCH' | 'DELETE',
      path: string,
      payload?: object,
      key?: string,
    ) {
      const { accessToken } = await sessionFor(context.database, ids[code], office.records().now());
      const headers = { authorization: `Bearer ${accessToken}`, ...(key && { 'idempotency-key': key }) };
      const reply = await office.app.inject({ method, url: `/office/${path}`, payload, headers });
      const isJson = String(reply.headers['content-type']).includes('json');
      return { status: reply.statusCode, text: reply.body, body: isJson ? reply.json() : reply.body };
    }
    async function succeeding(...request: Parameters<typeof call>) {
      const { status, text, body } = await call(...request);
      expect(status, text).toBeLessThan(300);
      return body;
    }
    return {
      call,
      get: (path: string) => succeeding('GET', path),
      post: (path: string, body?: object, key?: string) => succeeding('POST', path, body, key),
      /** The codes of those found. */
      find: async (q = ''): Promise<string[]> =>
        (await succeeding('GET', `people?q=${encodeURIComponent(q)}`)).items.map(
          (one: any) => one.employeeCode,
        ),
    };
  }

  beforeEach(async () => {
    await hire('asha', 'anil');
    await hire('omkar', 'kavita');
    await office.sql(
      'insert into clerks (employee_id, under_id, books) values ($1, $2, true), ($3, $4, false), ($5, null, true)',
      ...[ids.asha, ids.anil, ids.tenzin, ids.sunita, ids.omkar],
    );
  });

  return {
    office,
    ids,
    hire,
    as,
    asha: as('asha'),
    omkar: as('omkar'),
    /** Each person's reporting officer, by code. */
    async lines(): Promise<Record<string, string>> {
      const rows = await office.sql(
        'select e.employee_code as code, o.employee_code as officer from employees e join employees o on o.id = e.reporting_officer_id',
      );
      return Object.fromEntries(rows.map(({ code, officer }) => [code, officer]));
    },
    /** Everything that a clerk can change. */
    stored: () =>
      Promise.all(
        `employees accounts clerks applications balance_ledger opening_balances leave_credits leave_types holidays
         service_book_entries handover_lines office_log`
          .split(/\s+/)
          .map((table) => office.sql(`select t::text from ${table} t order by 1`)),
      ),
  };
}

export const JULY_CREDIT = { leaveTypeCode: 'EL', date: '2027-07-01', days: 15, orderNumber: '41/2027' };
export const PAPER_LEAVE = {
  leaveTypeCode: 'EL',
  fromDate: '2027-01-04',
  toDate: '2027-01-08',
  orderNumber: '7/2027',
};
