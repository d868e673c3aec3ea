import { format, getFormatDateInfo, isDateFormat, isValidFormat } from 'numfmt';
import { remembering, YEARS } from '@employee-records/core/typed-values';
import type { WorkbookArchive } from './workbook-archive.js';
import { legacyFont } from './workbook-text.js';

const DAYS_FROM_1900_TO_1904 = 1462;

const forEach = (ids: number[], pattern: string) => Object.fromEntries(ids.map((id) => [id, pattern]));
const inLakhs = (sign: string, decimals = '') =>
  String.raw`[>=10000000]${sign}##\,##\,##\,##0${decimals};[>=100000]${sign}##\,##\,##0${decimals};${sign}#,##0${decimals}`;

/** ECMA-376 part 1, 18.8.30. Money and short dates follow the computer's region, here India. */
const BUILT_IN: Record<string, string> = {
  ...forEach([5, 6, 42], inLakhs('"₹"')),
  ...forEach([7, 8, 44], inLakhs('"₹"', '.00')),
  ...forEach([14, 27, 28, 29, 30, 31, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58], 'dd-mm-yyyy'),
  ...forEach([21, 32, 33, 34, 35], 'h:mm:ss'),
  ...forEach([37, 38, 41], '#,##0;(#,##0)'),
  ...forEach([39, 40, 43], '#,##0.00;(#,##0.00)'),
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  22: 'dd-mm-yyyy hh:mm',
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

export interface CellStyle {
  readNumber: NumberReader;
  font?: string;
}

/** The workbook's cell styles, by their index. */
export async function readStyles(
  archive: WorkbookArchive,
  part: string,
  countsFrom1904: boolean,
): Promise<CellStyle[]> {
  const patterns = new Map(Object.entries(BUILT_IN));
  const fonts: (string | undefined)[] = [];
  const styles: { numFmtId: string; fontId: string }[] = [];
  let list = '';
  await archive.parseWhole(part, {
    open(name, { numFmtId = '0', formatCode = '', fontId = '0', val }) {
      if (name === 'numFmts' || name === 'fonts' || name === 'cellXfs') list = name;
      else if (list === 'numFmts' && name === 'numFmt') patterns.set(numFmtId, formatCode);
      else if (list === 'fonts' && name === 'font') fonts.push(undefined);
      else if (list === 'fonts' && name === 'name') fonts[fonts.length - 1] = legacyFont(val);
      else if (list === 'cellXfs' && name === 'xf') styles.push({ numFmtId, fontId });
    },
    close(name) {
      if (name === list) list = '';
    },
  });
  const readerOf = remembering((id) => readerFor(patterns.get(id), countsFrom1904));
  return styles.map(({ numFmtId, fontId }) => ({
    readNumber: readerOf(numFmtId),
    font: fonts[Number(fontId)],
  }));
}
