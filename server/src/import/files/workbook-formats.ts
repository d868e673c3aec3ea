import { format, getFormatDateInfo, isDateFormat, isValidFormat } from 'numfmt';
import { YEARS } from '@employee-records/core/typed-values';
import type { WorkbookArchive } from './workbook-archive.js';

const DAYS_FROM_1900_TO_1904 = 1462;

/** ECMA-376 part 1, 18.8.30. Formats 14 and 22 follow the computer's region, here India. */
const BUILT_IN: Record<string, string> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  14: 'dd-mm-yyyy',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: 'dd-mm-yyyy hh:mm',
  37: '#,##0;(#,##0)',
  38: '#,##0;(#,##0)',
  39: '#,##0.00;(#,##0.00)',
  40: '#,##0.00;(#,##0.00)',
  45: 'mm:ss',
  46: '[h]:mm:ss',
  47: 'mm:ss.0',
  48: '##0.0E+0',
};

/** Turns a number cell into the text that the spreadsheet shows, and the value behind that text. */
export type NumberReader = (value: number) => { shown: string; exact: string };

/** A spreadsheet keeps 15 digits. Longer numbers have lost their last ones, and the exponent shows it. */
function allDigits(value: number): string {
  const kept = Number(value.toPrecision(15));
  return Math.abs(kept) >= 1e15 ? kept.toExponential().toUpperCase() : String(kept);
}

export const readPlainNumber: NumberReader = (value) => {
  const exact = allDigits(value);
  return { shown: exact, exact };
};

function readerFor(pattern: string | undefined, countsFrom1904: boolean): NumberReader {
  if (!pattern || /^(general|@)$/i.test(pattern) || !isValidFormat(pattern)) return readPlainNumber;
  if (!isDateFormat(pattern)) return (value) => ({ shown: format(pattern, value), exact: allDigits(value) });

  const { year, month, day } = getFormatDateInfo(pattern);
  const hasDate = year || month || day;
  return (value) => {
    // A year typed into a cell that is formatted as a date is shown as a day in 1905.
    if (hasDate && Number.isInteger(value) && value >= YEARS.first && value <= YEARS.last) {
      return readPlainNumber(value);
    }
    const serial = hasDate && countsFrom1904 ? value + DAYS_FROM_1900_TO_1904 : value;
    const shown = format(pattern, serial);
    if (!hasDate) return { shown, exact: shown };
    // Typing "Oct 2026" stores the first of the month, under a format that hides the day.
    const date = format('yyyy-mm-dd', serial);
    return { shown, exact: day ? date : date.replace(month ? /-01$/ : /-01-01$/, '') };
  };
}

/** A reader for each cell style of the workbook, by the style's index. */
export async function readNumberFormats(
  archive: WorkbookArchive,
  part: string,
  countsFrom1904: boolean,
): Promise<NumberReader[]> {
  const patterns = new Map(Object.entries(BUILT_IN));
  const formatIds: string[] = [];
  let list = '';
  await archive.parseWhole(part, {
    open(name, { numFmtId = '0', formatCode = '' }) {
      if (name === 'numFmts' || name === 'cellXfs') list = name;
      else if (list === 'numFmts' && name === 'numFmt') patterns.set(numFmtId, formatCode);
      else if (list === 'cellXfs' && name === 'xf') formatIds.push(numFmtId);
    },
    close(name) {
      if (name === list) list = '';
    },
  });
  const readers = new Map(
    [...new Set(formatIds)].map((id) => [id, readerFor(patterns.get(id), countsFrom1904)]),
  );
  return formatIds.map((id) => readers.get(id) ?? readPlainNumber);
}
