import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify';
import { CommandError } from '../command-error.js';
import type { Database } from '../database/database.js';
import { inSnapshot } from './snapshot.js';

/** Each column is its heading, or its heading and the SQL that gives it. */
type Columns = (string | [heading: string, expression: string])[];

const applicationsOf = (kind: string, fields: Columns) => ({
  columns: [
    ['id', 'a.id'],
    ['employee_code', 'e.employee_code'],
    ['approver_code', 'approver.employee_code'],
    ...fields,
    ...['created_at', 'decided_at', 'cancelled_at'],
  ] satisfies Columns,
  from: `applications a join employees e on e.id = a.employee_id join employees approver on approver.id = a.approver_id
    where a.kind = '${kind}' and a.status <> 'deleted' order by a.created_at, a.write_order`,
});

const FILES: Record<string, { columns: Columns; from: string }> = {
  'leave.csv': applicationsOf(
    'leave',
    'leave_type_code from_date to_date half_day days reason leave_address contact status remarks cancel_reason days_restored'.split(
      ' ',
    ),
  ),
  'tours.csv': applicationsOf(
    'tour',
    'purpose destination from_date to_date mode estimated_cost days status remarks cancel_reason'.split(' '),
  ),
  'balances.csv': {
    columns: [
      ...['employee_code', 'leave_type_code', 'year'],
      ['opening', 'coalesce(opening, 0)'],
      ['used', 'coalesce(used, 0)'],
      ['pending', 'coalesce(pending, 0)'],
      ['available', 'coalesce(opening, 0) - coalesce(used + pending, 0)'],
    ],
    from: `opening_balances full join leave_usage using (employee_id, leave_type_code, year)
      join employees e on e.id = employee_id order by employee_code, year, leave_type_code`,
  },
};

/** The mark makes a spreadsheet read Hindi as Hindi. A negative number is no formula, and stays a number. */
const CSV: Options = {
  header: true,
  bom: true,
  escape_formulas: true,
  quoted_match: /[;\t\r]/,
  cast: { boolean: String, number: (value) => ({ value: String(value), escape_formulas: false }) },
};

/** Writes the three files from one moment of the database. Earlier ones stay until all three are whole. */
export async function exportFiles(
  database: Database,
  folder: string,
): Promise<{ file: string; rows: number }[]> {
  const draft = await mkdir(folder, { recursive: true })
    .then(() => mkdtemp(join(folder, '.export-')))
    .catch((error: NodeJS.ErrnoException) => {
      throw new CommandError(`Cannot write to the folder ${folder} (${error.code}).`);
    });
  try {
    const counts = new Map<string, number>();
    await inSnapshot(database, async (scan) => {
      for (const [name, { columns, from }] of Object.entries(FILES)) {
        const pairs = columns.map((column) => (typeof column === 'string' ? [column, column] : column));
        const selected = pairs.map(([heading, expression]) => `${expression} as ${heading}`);
        const csv = stringify({ ...CSV, columns: pairs.map(([heading]) => String(heading)) });
        const file = createWriteStream(join(draft, name), { mode: 0o600 });
        let count = 0;
        const rows = Readable.from(scan(`select ${selected.join(', ')} from ${from}`));
        await pipeline(
          rows.map((row) => (count++, row)),
          csv,
          file,
        );
        counts.set(name, count);
      }
    });
    for (const name of counts.keys()) await rename(join(draft, name), join(folder, name));
    return [...counts].map(([name, rows]) => ({ file: join(folder, name), rows }));
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
