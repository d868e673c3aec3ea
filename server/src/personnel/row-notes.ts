import { message } from '@employee-records/core/import-messages';
import { firstFew } from './faults.js';
import { LIMITS } from './limits.js';

export type SkippedAs = 'header-rows' | 'vacant-rows' | 'caption-rows';
type Kind = SkippedAs | 'ditto-rows' | 'empty-words' | 'read-otherwise';

/** Gathers the rows of one sheet that were skipped or read as something else, into one note of each kind. */
export class RowNotes {
  private readonly kinds = new Map<Kind, { rows: string[]; count: number }>();

  add(kind: Kind, row: number, text?: string): void {
    const noted = this.kinds.get(kind) ?? { rows: [], count: 0 };
    this.kinds.set(kind, noted);
    if (noted.count++ < LIMITS.named) noted.rows.push(text ? `${row} (${text})` : String(row));
  }

  list() {
    return [...this.kinds].map(([kind, { rows, count }]) => message(kind, { rows: firstFew(rows, count) }));
  }
}
