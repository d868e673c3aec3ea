import { basename } from 'node:path';
import { message } from '@employee-records/core/import-messages';
import type { MarkMeaning, ShownSheet } from '@employee-records/core/office';
import {
  anyOf,
  hasOneOf,
  isOneOf,
  saysNothing,
  SERVING,
  simplify,
} from '@employee-records/core/typed-values';
import { abridge, firstFew, quoted } from '../../personnel/faults.js';
import { LIMITS } from '../../personnel/limits.js';
import type { Part } from '../../personnel/rows.js';
import { cellOf, filledCells, type Row } from '../sheet.js';
import { placeOf, readPlaces, remarkColumns, type Header } from './columns.js';
import { isKnownHeading, toHeading } from './headings.js';
import { CLOSED, FILLERS, FOR_SOME, HAS_LEFT, OPEN } from './mark-words.js';

/** Words that bear on a row. A meaning of null has to be asked for. */
interface Mark {
  text: string;
  meaning: MarkMeaning | null;
}

interface MarkRules {
  /** The meaning that sets a row apart. */
  apart: MarkMeaning;
  question: 'may-be-open' | 'may-have-left';
  note: 'open-days' | 'marked-as-left';
  title(text: string): Mark | undefined;
  caption(text: string): Mark | undefined;
  /** Undefined for a row that answers the question in a column of its own. */
  inRow(row: Row): (Mark | undefined)[] | undefined;
}

const wholeWords = (words: string[], flags: string) =>
  new RegExp(String.raw`(?<![\p{L}\p{M}])${anyOf(words)}(?![\p{L}\p{M}])`, flags);

const [saysClosed, saysOpen, saysForSome] = [hasOneOf(CLOSED), hasOneOf(OPEN), hasOneOf(FOR_SOME)];
const PLAIN_WORDS = wholeWords([...CLOSED, ...FILLERS], 'giu');
const isPlain = (text: string) =>
  !/[\p{L}\p{N}*#†✓✔]/u.test(text.replace(PLAIN_WORDS, '').replace(/\d{4}/g, ''));

/** What the known words say. A remark with any other word may say the opposite, and is asked about. */
function ofHoliday(text: string, isRemark = false): Mark | undefined {
  if (saysOpen(text)) return { text, meaning: saysClosed(text) ? null : 'open' };
  if (saysForSome(text) || (isRemark && !saysNothing(text) && !isPlain(text))) return { text, meaning: null };
  return saysClosed(text) ? { text, meaning: 'closed' } : undefined;
}

/** A festival's own name may have any word, so only what is added to it is doubted. */
function ofHolidayName(text: string): Mark | undefined {
  if (saysOpen(text)) return ofHoliday(text);
  const added = /(?:[([,]| [-–] ).*/s.exec(text)?.[0] ?? '';
  if (saysForSome(added) || /[*#†½]|\(R\)|^(0?\.5|1\/2|half)$/i.test(text)) return { text, meaning: null };
  return saysClosed(added) ? { text, meaning: 'closed' } : undefined;
}

function holidayRules(header: Header): MarkRules {
  const remarks = new Map(remarkColumns(header).map(({ index, label }) => [index, label]));
  const unexamined = [placeOf(header, 'date'), placeOf(header, 'office')];
  function inCell(cell: string, index: number): Mark | undefined {
    const heading = remarks.get(index);
    const isUnheaded =
      header.row === 0 && !header.ignored.includes(index) && !readPlaces(header).includes(index);
    if (heading === undefined && !(isUnheaded && /\p{L}/u.test(cell))) return ofHolidayName(cell);
    // Under a heading such as "Restricted", a tick or a yes means nothing by itself.
    if (heading && saysOpen(heading) && !saysClosed(heading) && !saysNothing(cell))
      return { text: `${heading}: ${cell}`, meaning: null };
    return ofHoliday(cell, true);
  }
  return {
    apart: 'open',
    question: 'may-be-open',
    note: 'open-days',
    title: (text) => ofHoliday(text),
    caption: (text) => ofHoliday(text) ?? ofHoliday(text, true),
    inRow: (row) =>
      row.cells.map((cell, index) => (unexamined.includes(index) ? undefined : inCell(cell.trim(), index))),
  };
}

const LEFT_WORD = wholeWords(HAS_LEFT, 'iu');
const saysServing = hasOneOf(SERVING);

function staffRules(header: Header): MarkRules {
  const answering = ['active', 'retired', 'left_on'].map((name) => placeOf(header, name));
  function ofStaff(text: string): Mark | undefined {
    if (LEFT_WORD.test(text)) return { text, meaning: null };
    return saysServing(text) ? { text, meaning: 'serving' } : undefined;
  }
  function inCell(cell: string): Mark | undefined {
    const word = LEFT_WORD.exec(cell) ?? /^(left|inactive)$/i.exec(cell);
    return word ? { text: word[0], meaning: null } : undefined;
  }
  return {
    apart: 'left',
    question: 'may-have-left',
    note: 'marked-as-left',
    title: ofStaff,
    caption: ofStaff,
    inRow: (row) =>
      answering.some((index) => cellOf(row, index))
        ? undefined
        : header.others.map(({ index }) => inCell(cellOf(row, index))),
  };
}

const isKind = isOneOf([...CLOSED, ...OPEN]);
const NAMES_A_KIND = /^[^(]*(holiday|अवकाश|छुट्टि|छुट्टी)/i;

/** A row with no date that names a kind of holiday heads the rows below it, in whichever column it stands. */
export function isHolidayCaption(header: Header, row: Row): boolean {
  if (header.table.id !== 'holidays') return false;
  const cells = [...new Set(filledCells(row))];
  if (cells.length === 1) return ofHoliday(cells.join().replace(/\(.*/s, '')) !== undefined;
  const date = cellOf(row, placeOf(header, 'date'));
  const remarks = remarkColumns(header).map(({ index }) => cellOf(row, index));
  const namesKind = (cell: string) =>
    (NAMES_A_KIND.test(cell) || isKind(cell)) && !remarks.includes(cell) && ofHoliday(cell) !== undefined;
  return (/^(\d{4})?$/.test(date) || isKnownHeading(toHeading(date))) && cells.some(namesKind);
}

/**
 * Follows the titles, group headings and remarks of a sheet, which may say that the office stays open on a
 * holiday, or that someone has left. A row's own remark outweighs the heading above it.
 */
export class Marks {
  /** Those that set a row apart, or that the office is asked about. */
  readonly seen = new Map<string, ShownSheet['marks'][number] & { row: number }>();
  private readonly rules: MarkRules | undefined;
  private readonly answers: Map<string, MarkMeaning>;
  private readonly nameAt: number;
  private readonly apartRows: string[] = [];
  private apartCount = 0;
  private above: Mark | undefined;

  constructor(header: Header, titles: string[], file: string, answers: Record<string, MarkMeaning>) {
    const { id } = header.table;
    this.rules =
      id === 'holidays' ? holidayRules(header) : id === 'employees' ? staffRules(header) : undefined;
    this.answers = new Map(Object.entries(answers).map(([text, meaning]) => [keyOf(text), meaning]));
    this.nameAt = placeOf(header, 'name');
    const nameHeading = header.headings[this.nameAt]?.label ?? '';
    this.above = [nameHeading, ...titles].map((title) => this.rules?.title(title)).find(Boolean);
    // A file's name is too loose to act on.
    if (!this.above && id === 'holidays' && saysOpen(basename(file)))
      this.above = { text: basename(file), meaning: null };
  }

  /** Takes a row that is no record. A repeated header may begin another list too. */
  passHeading(row: Row, isCaption: boolean): void {
    const text = [...new Set(filledCells(row))].join(' ');
    this.above = this.rules?.[isCaption ? 'caption' : 'title'](text) ?? this.above;
  }

  setsApart(row: Row): boolean {
    const inRow = this.rules?.inRow(row);
    if (!inRow) return false;
    const own = inRow.flatMap((mark) => (mark ? [this.answered(mark)] : []));
    const above = this.above && this.answered(this.above);
    const isApart = (mark?: Mark) => mark?.meaning === this.rules?.apart;
    const isOverruled = own.some(({ meaning }) => meaning !== null);
    const marks = [...own, ...(above && !isOverruled ? [above] : [])];
    const deciding = marks.find(isApart);
    for (const mark of deciding ? [deciding] : marks) this.list(mark, row, isApart(mark));
    if (deciding && this.apartCount++ < LIMITS.named)
      this.apartRows.push(`${row.number} (${quoted(cellOf(row, this.nameAt))}: ${deciding.text})`);
    return deciding !== undefined;
  }

  /** Asks about the words that were not understood, and names the rows that were set apart. */
  reportTo(part: Part): void {
    if (!this.rules) return;
    for (const { text, meaning, row } of this.seen.values())
      if (meaning === null) part.fault({ row, ...message(this.rules.question, { mark: text }) });
    if (this.apartCount > 0)
      part.note(message(this.rules.note, { rows: firstFew(this.apartRows, this.apartCount) }));
  }

  private answered({ text, meaning }: Mark): Mark {
    return { text: abridge(text), meaning: this.answers.get(keyOf(abridge(text))) ?? meaning };
  }

  private list(mark: Mark, row: Row, isApart: boolean): void {
    const key = keyOf(mark.text);
    if (this.seen.has(key) || !(isApart || mark.meaning === null || this.answers.has(key))) return;
    const like = [...this.seen.values()].filter(
      ({ meaning }) => (meaning === null) === (mark.meaning === null),
    );
    if (like.length < LIMITS.listed)
      this.seen.set(key, { ...mark, row: row.number, example: abridge(cellOf(row, this.nameAt)) });
  }
}

const keyOf = (text: string) => simplify(text) || text;
