import { countCharacters, LIMITS as FIELD_LIMITS, SECTIONS, type Section } from '@employee-records/core';

/** Why a cell cannot be used. Returned rather than thrown, since one file can have millions. */
export class Invalid {
  constructor(readonly cause: string) {}
}

/** Takes a trimmed cell that is not empty, and a workbook's value behind it. Gives text for the database. */
export type Parser = (shown: string, exact: string | undefined) => string | Invalid;

/** For comparing names, whatever their case, spaces and punctuation. */
export const simplify = (name: string): string => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export const withLatinDigits = (text: string): string =>
  text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - '०'.charCodeAt(0)));

export const parseText: Parser = (shown) => shown;

/** `="004512"` and `'004512` are the two ways of making a spreadsheet keep leading zeros. */
const ZERO_GUARD = /^="(.*)"$|^'(.*)$/s;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const REWRITTEN_AS_NUMBER = /^\d([.,]\d+)?E\+\d+$|^\d+\.0+$|^\d{1,3}(,\d\d\d?)*,\d{3}$/i;
const DATE_VALUE = /^\d{4}-\d\d-\d\d$/;

export const parseCode: Parser = (shown, exact) => {
  if (exact === undefined && /^[\w/-]{1,32}$/.test(shown)) return shown;
  // A format such as 000000 is how a workbook shows leading zeros. Any other only decorates the number.
  const padsWithZeros = /^\D*\d+$/.test(shown) && /^\d+$/.test(exact ?? '');
  const written = exact === undefined || padsWithZeros ? shown : exact;
  const code = written.replace(INVISIBLE, '').replace(ZERO_GUARD, '$1$2').trim();
  if (REWRITTEN_AS_NUMBER.test(code) || DATE_VALUE.test(exact ?? '')) {
    return new Invalid(
      'A spreadsheet has turned this code into a number or a date. Format the column as Text and enter it again.',
    );
  }
  if (code === '' || /\p{Cc}/u.test(code)) return new Invalid('A code must be visible text on one line.');
  if (countCharacters(code) <= FIELD_LIMITS.code) return code;
  return new Invalid(`A code has at most ${FIELD_LIMITS.code} characters.`);
};

export const parseFlag: Parser = (shown) => {
  if (/^(yes|y|true|t|1|हाँ|हां)$/i.test(shown)) return 'true';
  if (/^(no|n|false|f|0|नहीं)$/i.test(shown)) return 'false';
  return new Invalid('Write yes or no.');
};

const TAB_NAMES: Partial<Record<Section, string>> = {
  personal: 'Personal details',
  leave: 'Leave history',
  tour: 'Tour history',
  service: 'Service history',
};
const sectionsByName = new Map<string, Section>(
  SECTIONS.flatMap((section) => [
    [section, section],
    [simplify(TAB_NAMES[section] ?? section), section],
  ]),
);

export const parseSection: Parser = (shown) =>
  sectionsByName.get(shown) ??
  sectionsByName.get(simplify(shown)) ??
  new Invalid(`Unknown section. The sections are ${SECTIONS.join(', ')}.`);

const MOST_DAYS = 9999;

export const parseOpening: Parser = (shown, exact) => {
  const text = exact ?? withLatinDigits(shown);
  const [, sign, whole = '', mark, fraction = ''] = /^([+-]?)(\d*)(?:([.,])(\d*))?$/.exec(text) ?? [];
  if (whole + fraction === '') return new Invalid('Write a number of days, such as 30 or 7.5.');
  if (mark === ',' && fraction.length === 3 && Number(whole) > 0) {
    return new Invalid('The comma could mark thousands or decimals. Write it like 1200 or 1.2.');
  }
  if (/[1-9]/.test(fraction.slice(1)))
    return new Invalid(`An opening cannot be finer than a tenth of a day (${text}).`);
  if (sign === '-' && /[1-9]/.test(text)) return new Invalid('An opening cannot be negative.');
  if (Number(whole) > MOST_DAYS) return new Invalid(`An opening is at most ${MOST_DAYS}.9 days.`);
  return `${Number(whole)}.${fraction[0] ?? 0}`;
};

const wholeNumber =
  (least: number, most: number, advice: string): Parser =>
  (shown, exact) => {
    const [, digits] = /^(\d+)(?:[.,]00?)?$/.exec(exact ?? withLatinDigits(shown)) ?? [];
    return Number(digits) >= least && Number(digits) <= most ? String(Number(digits)) : new Invalid(advice);
  };

export const parseYear = wholeNumber(1900, 2999, 'Write one calendar year in four digits, such as 2027.');

export const parseMaximum = wholeNumber(
  1,
  MOST_DAYS,
  `Write a whole number of days from 1 to ${MOST_DAYS}, or leave the cell empty for no limit.`,
);
