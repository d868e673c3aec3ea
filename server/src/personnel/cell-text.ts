import { countCharacters, isStorable } from '@employee-records/core';
import { message } from '@employee-records/core/import-messages';
import { formatCount } from '../text.js';
import type { Cause } from './faults.js';
import { LIMITS } from './limits.js';

/** One quick test passes nearly every cell. */
const NEEDS_A_LOOK = /[\0\r#?àâÃ\ufffd\ud800-\udfff]/;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|CALC!|#{3,})$/;
/** What becomes of Hindi words, and of ₹ before an amount, in a code page that lacks them. */
const LOST_LETTERS = /(^|\s)\?{2,} \?{2,}|^\?{3,}$|^\? ?\d[\d,.]*$/;
/** Indian scripts, ₹, dashes, quotation marks and accents, when their UTF-8 is read as Windows-1252. */
const GARBLED = /à[¤-µ]|â‚¹|â€|Ã[¡-¼]/;

/** The harm that an encoding has done to the text, if any. */
export function textDamage(text: string, mayHaveLostLetters = false) {
  if (text.includes('\ufffd')) return 'not-unicode';
  if (!isStorable(text)) return 'damaged-character';
  if (GARBLED.test(text)) return 'garbled';
  return mayHaveLostLetters && LOST_LETTERS.test(text) ? 'lost-letters' : undefined;
}

export function cleanText(text: string, mayHaveLostLetters: boolean): string | Cause {
  if (text.length > LIMITS.cellCharacters && countCharacters(text) > LIMITS.cellCharacters) {
    return message('long-cell', { limit: formatCount(LIMITS.cellCharacters) });
  }
  if (!NEEDS_A_LOOK.test(text)) return text;
  if (SPREADSHEET_ERROR.test(text)) return message('spreadsheet-error');
  const damage = textDamage(text, mayHaveLostLetters);
  return damage ? message(damage) : text.replace(/\r\n?/g, '\n');
}
