import { SECTIONS } from '@employee-records/core';
import type { Office } from './office.js';

export const TABS = [
  'Personal',
  'Education',
  'Family',
  'Training',
  'Joining',
  'Leave history',
  'Tour history',
  'Salary',
  'Service history',
];

/** `details` is JSON text, stored as it is. */
type Entry = { section: string; title: string; from_date?: string; to_date?: string; details?: string };

/** Writes straight into the table, as a personnel system may. Needs the open database. */
export function writeEntries(office: Office, code: string, entries: Entry[]) {
  return office.server.records!.database.query(
    `insert into service_book_entries (employee_id, section, title, from_date, to_date, details)
     select id, section, title, from_date, to_date, coalesce(details, '{}')::json
     from employees, json_to_recordset($2::text::json)
       as (section text, title text, from_date date, to_date date, details text)
     where employee_code = $1`,
    [code, JSON.stringify(entries)],
  );
}

const SIZES = [1, 5, 6, 28, 20, 240, 200, 420, 80];

/** 1,000 entries over 35 years, each with eight details. The oldest salary entry has order number RD/7/419. */
export function thousandEntries(): Entry[] {
  return SECTIONS.flatMap((section, tab) =>
    Array.from({ length: SIZES[tab] }, (_, age) => {
      const month = new Date(Date.UTC(2027, 1 - Math.floor((age * 420) / SIZES[tab])));
      const rupees = (base: number) => `₹${(base + ((age * 7919) % base)).toLocaleString('en-IN')}`;
      const details = {
        'Order number': `RD/${tab}/${age}`,
        Office: age % 2 ? 'Block Development Office, Theog' : 'खण्ड विकास कार्यालय, करसोग',
        'Basic pay': rupees(40_000),
        'Dearness allowance': rupees(15_000),
        'House rent allowance': rupees(2000),
        'Provident fund': rupees(9000),
        'Income tax': rupees(3000),
        'Net pay': rupees(50_000),
      };
      const from_date = month.toISOString().slice(0, 10);
      return {
        section,
        title: `${TABS[tab]} record ${age + 1}`,
        from_date,
        details: JSON.stringify(details),
      };
    }),
  );
}
