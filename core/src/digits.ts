export const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** A Hindi keyboard types its own digits. */
export const withLatinDigits = (text: string): string =>
  text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
