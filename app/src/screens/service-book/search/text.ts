import { withLatinDigits } from '@employee-records/core';

const PUNCTUATION = /[!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u2027\u2030-\u205e₹−।॥॰]+/g;

/** Drops what people do not type or cannot see: case, accents, the nukta, joiners and apostrophes. */
export const plain = (text: string): string =>
  withLatinDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u093c|[\u00ad\u200b-\u200f'’]/g, '');

/** Hindi writes a nasal as a dot or as a half letter: चंद and चन्द are one name. */
export const oneNasal = (text: string): string => text.replace(/[ङञणम]\u094d|\u0901|\u0902/g, 'न्');

/** Words between spaces, with `/` for any punctuation inside one: `B.Sc., ₹5,200–20,200` gives ` b/sc 5200/20200 `. */
export const spaced = (text: string): string =>
  ` ${plain(text)} `
    .replace(/(\d),(?=(\d\d,){0,6}\d{3}(?!\d))/g, '$1')
    .replace(/(\d) *[-/\u2010-\u2015] *(?=\d)/g, '$1/')
    .replace(PUNCTUATION, '/')
    .replace(/\/\s[\s/]*|\s[\s/]+|[^\S ]/g, ' ');

/** Keeps a word or number from running on into the next field. */
const FIELD_BREAK = '\0';

/** Both as written and with one nasal, since a word half typed may end on the letter itself: कम, for कम्प्यूटर. */
export function searchable(fields: readonly (string | null)[]): string {
  const written = spaced(fields.join(` ${FIELD_BREAK} `));
  const nasal = oneNasal(written);
  return nasal === written ? written : written + FIELD_BREAK + nasal;
}
