import { countCharacters, LIMITS as FIELD_LIMITS, SECTIONS, withLatinDigits } from '../index';
import { message, type Cause } from '../import-messages/message';
import { anyOf, isOneOf, saysNothing, simplify } from './matching';
import * as vocabulary from './vocabulary';

/**
 * Takes a trimmed cell that is not empty, and a workbook's value behind it. Gives text for the database, which
 * is empty if the cell means nothing. A fault is returned rather than thrown, since one file can have millions.
 */
export type Parser = (shown: string, exact: string | undefined, thisYear: number) => string | Cause;

export const parseAsWritten: Parser = (shown) => shown;

/** Text pasted from a web page has no-break spaces, with which one office or order would be two. */
export const parseText = (shown: string): string => shown.replaceAll('\u00a0', ' ');

export const textOfAtMost =
  (limit: number): Parser =>
  (shown) =>
    countCharacters(shown) <= limit ? parseText(shown) : message('long-cell', { limit });

export const orNothing =
  (parse: Parser): Parser =>
  (shown, exact, thisYear) =>
    saysNothing(shown) ? '' : parse(shown, exact, thisYear);

/** Nil is also a name. */
export const parseName: Parser = (shown) =>
  saysNothing(shown) && !/^\p{Lu}\p{Ll}+$/u.test(shown) ? message('no-name') : parseText(shown);

/** `="004512"` and `'004512` are the two ways of making a spreadsheet keep leading zeros. */
const ZERO_GUARD = /^="(.*)"$|^'(.*)$/s;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const REWRITTEN_AS_NUMBER = /^\d([.,]\d+)?E\+\d+$|^\d+\.0+$|^\d{1,3}(,\d\d\d?)*,\d{3}$/i;
const DATE_VALUE = /^\d{4}(-\d\d){1,2}$/;

export const parseCode: Parser = (shown, exact) => {
  if (exact === undefined && /^[\w/-]{1,32}$/.test(shown)) return shown;
  // A format such as 000000 is how a workbook shows leading zeros. Any other only decorates the number.
  const padsWithZeros = /^\D*\d+$/.test(shown) && /^\d+$/.test(exact ?? '');
  const written = exact === undefined || padsWithZeros ? shown : exact;
  const code = written.replace(INVISIBLE, '').replace(ZERO_GUARD, '$1$2').trim();
  if (REWRITTEN_AS_NUMBER.test(code) || DATE_VALUE.test(exact ?? '')) return message('rewritten-code');
  if (code === '' || /\p{Cc}/u.test(code)) return message('invisible-code');
  return countCharacters(code) <= FIELD_LIMITS.code
    ? code
    : message('long-code', { limit: FIELD_LIMITS.code });
};

const isAwaited = isOneOf(vocabulary.NO_CODE_YET);

/** A stray mark, or words such as a heading's in a language that is not known here. */
const UNLIKE_A_CODE = /^[^\p{L}\p{N}]*$|^[\p{L}\p{M}.]+( [\p{L}\p{M}.]+)+$/u;

export const isNoCode = (text: string): boolean => !/\d/.test(text) && (saysNothing(text) || isAwaited(text));

export const parseEmployeeCode: Parser = (shown, exact, thisYear) =>
  isNoCode(shown) || UNLIKE_A_CODE.test(shown) ? message('no-code') : parseCode(shown, exact, thisYear);

function flag(yes: string[], no: string[]): Parser {
  const [isYes, isNo] = [isOneOf(yes), isOneOf(no)];
  return (shown) => (isYes(shown) ? 'true' : isNo(shown) ? 'false' : message('not-a-flag'));
}

export const parseFlag = flag(vocabulary.YES, vocabulary.NO);
export const parseActive = flag(
  [...vocabulary.YES, ...vocabulary.SERVING],
  [...vocabulary.NO, ...vocabulary.LEFT],
);
export const parseRetired = orNothing(
  flag([...vocabulary.YES, ...vocabulary.LEFT], [...vocabulary.NO, ...vocabulary.SERVING]),
);

const sectionsByName = new Map(
  SECTIONS.flatMap((section) =>
    [section, ...vocabulary.SECTION_NAMES[section]].map((name) => [simplify(name), section]),
  ),
);

export const parseSection: Parser = (shown) =>
  sectionsByName.get(shown) ??
  sectionsByName.get(simplify(shown)) ??
  message('unknown-section', { sections: [...SECTIONS] });

const MOST_DAYS = 9999;
const HIGHEST_RATE = 10;
const UNIT = new RegExp(String.raw` ?${anyOf(vocabulary.DAY_UNITS)}\.?$`, 'i');
const HALF = / ?½$|(^|[ +-])1\/2$/;
const isZero = isOneOf(vocabulary.ZERO);
const withoutUnit = (shown: string) => withLatinDigits(shown).replace(UNIT, '').trim();

/** Days to a tenth, of either sign. */
export const parseDays: Parser = (shown, exact) => {
  const text =
    exact ??
    withoutUnit(shown)
      .replace(/^[−–]/, '-')
      .replace(/^-(?=1\/2)/, '-0 ')
      .replace(HALF, '.5');
  const [, sign, whole = '', mark, fraction = ''] = /^([+-]?)(\d*)(?:([.,])(\d*))?$/.exec(text) ?? [];
  if (whole + fraction === '') return isZero(shown) ? '0.0' : message('not-days');
  if (mark === ',' && fraction.length === 3 && Number(whole) > 0) return message('ambiguous-comma');
  if (/[1-9]/.test(fraction.slice(1))) return message('fine-days', { days: text });
  if (Number(whole) > MOST_DAYS) return message('many-days', { limit: `${MOST_DAYS}.9` });
  return `${sign === '-' && /[1-9]/.test(text) ? '-' : ''}${Number(whole)}.${fraction[0] ?? 0}`;
};

const daysUnless =
  (refused: RegExp, cause: Cause): Parser =>
  (shown, exact, thisYear) => {
    const days = parseDays(shown, exact, thisYear);
    return typeof days === 'string' && refused.test(days) ? cause : days;
  };

const parseDaysInHand = daysUnless(/^-/, message('negative-days'));
export const parseCredit = daysUnless(/^0\.0$/, message('zero-credit'));

export const REMOVE = 'remove';
const isRemoval = isOneOf(vocabulary.REMOVE);

export const parseOpening: Parser = (shown, exact, thisYear) => {
  const days = parseDays(shown, exact, thisYear);
  return typeof days !== 'string' && isRemoval(shown) ? REMOVE : days;
};

const wholeNumber =
  (least: number, most: number, cause: Cause): Parser =>
  (shown, exact) => {
    const [, digits] = /^(\d+)(?:[.,]00?)?$/.exec(exact ?? withoutUnit(shown)) ?? [];
    return Number(digits) >= least && Number(digits) <= most ? String(Number(digits)) : cause;
  };

export const parseYear = wholeNumber(1900, 2999, message('not-a-year'));
export const parseRate = orNothing(
  wholeNumber(1, HIGHEST_RATE, message('not-a-rate', { limit: HIGHEST_RATE })),
);

const isUnlimited = isOneOf(vocabulary.NO_LIMIT);

/** A limit of "Nil" could mean no limit or no days, so it is refused. */
const limit =
  (parse: Parser): Parser =>
  (shown, exact, thisYear) => {
    if (isZero(shown)) return message('not-days');
    return isUnlimited(shown) || saysNothing(shown) ? '' : parse(shown, exact, thisYear);
  };

export const parseMaximum = limit(wholeNumber(1, MOST_DAYS, message('not-a-maximum', { limit: MOST_DAYS })));
export const parseCarryLimit = limit(parseDaysInHand);

const isEveryOffice = isOneOf(vocabulary.EVERY_OFFICE);

export const parseOfficeOrAll = orNothing((shown) => (isEveryOffice(shown) ? '' : parseText(shown)));
