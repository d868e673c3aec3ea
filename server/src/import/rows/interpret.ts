import { IGNORE, type SheetAnswers, type SheetKind } from '@employee-records/core/office';
import { message, type Message, type NoteCode, type Origin } from '@employee-records/core/import-messages';
import { simplify } from '@employee-records/core/typed-values';
import { textDamage } from '../../personnel/cell-text.js';
import { Unreadable } from '../../personnel/faults.js';
import type { Answers } from '../answers.js';
import { LIMITS } from '../limits.js';
import { filledCells, type Row } from '../sheet.js';
import { isPlaceName, type Candidate } from './columns.js';
import { candidatesIn, isRecord, legacyFontIn, likeliestHeader, withoutHeader } from './header.js';
import { holdsHeadings } from './headings.js';
import type { Table } from './tables.js';
import {
  hasBalances,
  headersOf,
  proposeTable,
  readingsOf,
  titlesSayTaken,
  wholeTables,
  type Proposal,
} from './which-table.js';

/** What a clerk chose for a sheet, which holds for the next one with the same headings. */
export type Choices = Pick<SheetAnswers, 'table' | 'columns'>;

export interface SheetTop {
  origin: Origin;
  /** Its first rows that are not blank: enough to hold a header, and to show what stands under it. */
  top: Row[];
  answers: Answers;
}

export interface Interpreting {
  thisYear: number;
  byType: Table;
  recall?(headings: string): Choices | undefined;
}

/** How a sheet is read. A staff list that also has balances has two headers. */
export interface Interpretation extends Proposal {
  table: SheetKind | null;
  candidate: Candidate;
  /** What stands above the header, the nearest first, and the sheet's name. */
  titles: string[];
  /** The office's choices, with those that were remembered. */
  choices: Choices;
  remembered: boolean;
  /** It has every column of its table, so the leave types cannot change what it is. */
  isWhole: boolean;
  note?: Message<NoteCode>;
}

export const headingsKey = ({ headings }: Candidate): string =>
  headings
    .map(({ label }) => simplify(label))
    .join()
    .replace(/,+$/, '');

/** Looks past title rows for the header. */
function findHeader({ top, answers }: SheetTop, { byType, thisYear, recall }: Interpreting): Candidate {
  if (answers.headerRow === 0) return withoutHeader(top);
  const candidates = [
    ...candidatesIn(answers.headerRow ? top.filter(({ number }) => number >= (answers.headerRow ?? 0)) : top),
  ];
  if (answers.headerRow) return candidates[0] ?? withoutHeader([]);
  // What is said of a place would fit a title as well as the header.
  const placing = {
    ...answers,
    thisYear,
    columns: answers.columns.filter(([theirs]) => !isPlaceName(theirs)),
  };
  const possible = candidates.filter((candidate) => !isRecord(candidate));
  return (
    possible.find(
      (one) => recall?.(headingsKey(one)) ?? wholeTables(readingsOf(one, byType, placing)).length > 0,
    ) ??
    possible.find((one) => hasBalances(readingsOf(one, byType, placing))) ??
    likeliestHeader(top, candidates)
  );
}

/** Headings that only the export's leave.csv and tours.csv, or its register.csv, have together. */
const EXPORTED_APPLICATIONS = [
  ['employee_code', 'approver_code', 'status'],
  ['employee_code', 'kind', 'days', 'application_number'],
];

/** The note for a sheet that is no table: a cover page or instructions, or a list that the export wrote. */
function whyNoTable({ origin, top }: SheetTop): Message<NoteCode> | undefined {
  const first = top[0]?.cells ?? [];
  if (
    !first.includes('section') &&
    EXPORTED_APPLICATIONS.some((names) => names.every((name) => first.includes(name)))
  )
    return message('exported-applications');
  const isSentence = (row: Row) => filledCells(row).length === 1 && !holdsHeadings(row.cells.join());
  const isRemarks = origin.sheet !== null && top.length < LIMITS.rowsAboveHeader && top.every(isSentence);
  return isRemarks ? message('remarks-sheet') : undefined;
}

/** A cause that lies before the question of which table this is. */
function whyNoHeadings(top: Row[], candidate: Candidate): Unreadable | undefined {
  if (candidate.row === 0) return new Unreadable('no-header-row');
  const font = legacyFontIn(top, candidate);
  const damage = candidate.headings.map(({ label }) => textDamage(label, true)).find(Boolean);
  return font ? new Unreadable('legacy-font', { font }) : damage && new Unreadable(damage);
}

/** Reads a sheet as the office says, or else as it last said of these headings, or else as they propose. */
export function interpret(sheet: SheetTop, context: Interpreting): Interpretation {
  const { origin, top, answers } = sheet;
  const { thisYear, byType } = context;
  const candidate = findHeader(sheet, context);
  const above = top.filter(({ number }) => number < (candidate.row || (candidate.rowsBelow[0]?.number ?? 0)));
  const titles = [...above.map((row) => filledCells(row).join(' ')).reverse(), origin.sheet ?? ''];

  const recalled = candidate.row > 0 ? context.recall?.(headingsKey(candidate)) : undefined;
  const isRecalled =
    recalled && recalled.table !== IGNORE && (answers.table ?? recalled.table) === recalled.table;
  const earlier = isRecalled ? recalled : {};
  const choices = {
    table: answers.table ?? earlier.table,
    columns: [...(earlier.columns ?? []), ...answers.columns],
  };
  const readings = readingsOf(candidate, byType, { ...answers, columns: choices.columns, thisYear });
  const outcome = ({ headers, question }: Proposal, more: Partial<Interpretation> = {}): Interpretation => ({
    table: headers[0]?.table.id ?? null,
    isWhole: !question && wholeTables(readings).some((header) => header === headers[0]),
    remembered: Boolean(isRecalled),
    ...{ headers, question, candidate, titles, choices, ...more },
  });
  const leftOut = (note: Message<NoteCode>, remembered = false) =>
    outcome({ headers: [] }, { table: IGNORE, note, remembered });

  if (choices.table === IGNORE) return leftOut(message('left-out'));
  const note = choices.table ? undefined : whyNoTable(sheet);
  if (note) return leftOut(note);
  const proposal = choices.table
    ? { headers: headersOf(choices.table, readings) }
    : proposeTable(readings, titles, thisYear);
  // Only a sheet that would be asked about is left out again, as a good one may share its headings.
  if (proposal.question && recalled?.table === IGNORE) return leftOut(message('left-out'), true);
  const givesDays = proposal.headers.some(({ table }) => table.id === 'credits' || table.id === 'openings');
  if (givesDays && !answers.table && titlesSayTaken(titles))
    return outcome({ headers: [], question: new Unreadable('leave-taken') });
  return outcome({
    ...proposal,
    question: proposal.question && (whyNoHeadings(top, candidate) ?? proposal.question),
  });
}
