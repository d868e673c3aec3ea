import { LIMITS } from '../limits.js';
import type { Attributes } from './workbook-archive.js';

/** Fonts from before Unicode, which draw an Indian script in place of the Latin letters that are stored. */
const LEGACY_FONT = new RegExp(
  String.raw`kruti|devlys|chanakya|walkman|shusha|shivaji|shree-?(dev|lipi|guj)|^(k\d{3}|4c|aps|dvb?w?-|ml-tt|lmg)|` +
    String.raw`^(agra|amar|ajay|aman|arjun|kundli|richa|kiran|yogesh|surekh|preeti|kantipur|bamini|nudi|asees|joy|satluj)\b|` +
    String.raw`anmol|gurbani|terafont`,
  'i',
);

export const legacyFont = (name = ''): string | undefined =>
  LEGACY_FONT.test(name) && !/uni/i.test(name) ? name : undefined;

/** Digits and the marks between them mean themselves in such a font, and so does Unicode text. */
const hasLatinLetters = (text: string) => /[a-z\u00c0-\u00ff]/i.test(text);

/** A cell's text. Where its runs have fonts of their own, `font` is a legacy one among them, or null for none. */
export type CellText = string | { text: string; font: string | null };

export const textOf = (cell: CellText): string => (typeof cell === 'string' ? cell : cell.text);

export function legacyFontOf(cell: CellText, cellFont: string | undefined): string | undefined {
  if (typeof cell !== 'string') return cell.font ?? undefined;
  return cellFont && hasLatinLetters(cell) ? cellFont : undefined;
}

/** Gathers the text of a string item or a cell: its runs, without the pronunciation guides (`rPh`). */
export class TextCollector {
  private parts = '';
  private inText = false;
  private inGuide = false;
  private runFont: string | undefined;
  private legacyRun: string | undefined;
  private usesCellFont = false;

  open(name: string, { val }: Attributes): void {
    if (name === 't' || name === 'v') this.inText = !this.inGuide;
    else if (name === 'rPh') this.inGuide = true;
    else if (name === 'rFont') this.runFont = val;
  }

  text(text: string): void {
    if (!this.inText || this.parts.length > 2 * LIMITS.cellCharacters) return;
    this.parts += text;
    if (!hasLatinLetters(text)) return;
    if (this.runFont === undefined) this.usesCellFont = true;
    else this.legacyRun ??= legacyFont(this.runFont);
  }

  close(name: string): void {
    this.inText = false;
    if (name === 'rPh') this.inGuide = false;
    else if (name === 'r') this.runFont = undefined;
  }

  /** Characters that XML cannot carry are written as `_x000D_`. */
  take(): CellText {
    const { parts, legacyRun, usesCellFont } = this;
    [this.parts, this.legacyRun, this.usesCellFont] = ['', undefined, false];
    const text = parts.includes('_x')
      ? parts.replace(/_x([0-9A-F]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
      : parts;
    return legacyRun || (!usesCellFont && hasLatinLetters(text)) ? { text, font: legacyRun ?? null } : text;
  }
}
