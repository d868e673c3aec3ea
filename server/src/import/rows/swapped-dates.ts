import { message } from '@employee-records/core/import-messages';
import type { FaultDetail } from '../../personnel/faults.js';
import type { Row } from '../sheet.js';

/** Fewer of either kind could be chance. */
const ENOUGH_EVIDENCE = 3;

/**
 * A spreadsheet set to month-first dates, given day-first ones, makes 05/01/2020 the first of May and leaves
 * 25/01/2020 as text. Each cell then reads as a sound date, and only the column as a whole shows the damage.
 */
export class SwappedDateWatch {
  private dateCells = 0;
  private lateTexts = 0;
  private disproved = false;
  private example: Pick<FaultDetail, 'row' | 'value'> | undefined;

  constructor(
    private readonly column: string,
    private readonly heading: string | undefined,
    private readonly index: number,
  ) {}

  see({ number, cells, exact }: Row): void {
    if (this.disproved || !exact) return;
    const [, cellDay] = /^\d{4}-\d\d-(\d\d)$/.exec(exact[this.index] ?? '') ?? [];
    const [, textDay] = /^\s*(\d\d?)[-/]\d\d?[-/]\d{4}/.exec(cells[this.index] ?? '') ?? [];
    if (cellDay) {
      this.dateCells += 1;
      this.disproved = Number(cellDay) > 12;
      this.example ??= { row: number, value: cells[this.index] };
    } else if (textDay) {
      this.lateTexts += 1;
      this.disproved = Number(textDay) <= 12;
    }
  }

  fault(): FaultDetail | undefined {
    if (this.disproved || Math.min(this.dateCells, this.lateTexts) < ENOUGH_EVIDENCE) return undefined;
    return {
      ...this.example,
      column: this.column,
      heading: this.heading,
      ...message('swapped-dates'),
    };
  }
}
