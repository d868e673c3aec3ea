import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { importWords, type Change } from '@employee-records/core/import-messages';
import type { Transaction } from '../database/database.js';
import { changeJson, LINE_ORDER } from '../personnel/preview.js';
import { csvOf } from '../reports/csv.js';
import { scanRows } from '../reports/snapshot.js';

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
