import { NOTHING } from './vocabulary';

/** For comparing words, whatever their case, spaces and punctuation. Hindi marks an abbreviation with a zero. */
export const simplify = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=[\u0900-\u094d])[0०](?!\p{N})|\u093c|[^\p{L}\p{M}\p{N}]/gu, '')
    .replaceAll('\u0901', '\u0902');

/** A test for text that is one of these words. */
export function isOneOf(words: string[]): (text: string) => boolean {
  const known = new Set(words.map(simplify));
  return (text) => known.has(simplify(text));
}

/** The source of a regular expression for any of these words. */
export const anyOf = (words: string[]): string =>
  `(?:${words.map((word) => word.replace(/[.*+?^$|()[\]{}\\/]/g, '\\$&')).join('|')})`;

function wordAfter(start: string, words: string[]): (text: string) => boolean {
  const pattern = new RegExp(String.raw`${start}${anyOf(words)}(?![\p{L}\p{M}])`, 'iu');
  return (text) => pattern.test(text);
}

/** A test for text that has one of these words among its own. */
export const hasOneOf = (words: string[]) => wordAfter(String.raw`(?<![\p{L}\p{M}])`, words);

export const beginsWithOneOf = (words: string[]) => wordAfter(String.raw`^\P{L}*`, words);

const isWordForNothing = isOneOf(NOTHING);

/** True for a dash, `NA` and the like. */
export const saysNothing = (text: string): boolean =>
  !/\d/.test(text) && (/^[\p{Pd}._\s]*$/u.test(text) || isWordForNothing(text));

const MOST_REMEMBERED = 50_000;

/** For reading the few thousand dates and words that a state's books repeat millions of times. */
export function remembering<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= MOST_REMEMBERED) results.clear();
      results.set(text, (result = read(text)));
    }
    return result;
  };
}
