import { hash } from 'node:crypto';
import type { ShownSheet } from '@employee-records/core/office';
import type { SheetOptions } from '../import/read-sheets.js';
import type { Choices } from '../import/rows/interpret.js';
import type { Desk } from './write.js';

const digestOf = (headings: string) => hash('sha256', headings);

/** Recalls how this clerk had sheets read, and gathers how the present ones are. */
export async function sheetMemory({ transaction, clerk }: Desk) {
  const rows = await transaction.query<{ headings_digest: string; choices: Choices }>(
    'select headings_digest, choices from sheet_choices where clerk_id = $1',
    [clerk.id],
  );
  const stored = new Map(rows.map((row) => [row.headings_digest, row.choices]));
  const chosen = new Map<string, Choices>();
  const shown: ShownSheet[] = [];

  const options: SheetOptions = {
    recall: (headings) => stored.get(digestOf(headings)),
    onSheet(sheet, made) {
      shown.push(sheet);
      if (!made) return;
      const { table, columns } = made.choices;
      // Of two sheets with the same headings, the one that was read is the one to remember.
      if (table !== 'ignore' || !chosen.has(digestOf(made.headings)))
        chosen.set(digestOf(made.headings), { table, columns: [...new Map(columns)] });
    },
  };

  async function remember(): Promise<void> {
    await transaction.query(
      `insert into sheet_choices select $1, key, value from json_each($2::text::json)
       on conflict (clerk_id, headings_digest) do update set choices = excluded.choices`,
      [clerk.id, JSON.stringify(Object.fromEntries(chosen))],
    );
  }
  return { options, shown, remember };
}
