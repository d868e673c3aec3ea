import * as z from 'zod';
import { IMPORT_TABLES, type ImportReport, type Origin } from '../../import-messages/report';
import { requiredText } from '../fields';

export const LARGEST_UPLOAD_MB = 50;
export const LARGEST_UPLOAD_BYTES = LARGEST_UPLOAD_MB * 2 ** 20;
export const MOST_UPLOADED_FILES = 50;

export const uploadQuery = z.object({
  overwrite: z.stringbool().default(false),
  confirm: requiredText(200).optional().describe("The preview's fingerprint. Without it, nothing is written"),
});

export type UploadQuery = z.output<typeof uploadQuery>;

/** Passes over a sheet or a column. */
export const IGNORE = 'ignore';
export const SHEET_KINDS = [...IMPORT_TABLES, IGNORE] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

/** What a remark or a group heading can say of its rows: the first is how a row with none is read. */
export const MARK_MEANINGS = { holidays: ['closed', 'open'], employees: ['serving', 'left'] } as const;
export const markMeaning = z.enum(Object.values(MARK_MEANINGS).flat());
export type MarkMeaning = z.output<typeof markMeaning>;

const text = z.string().max(1000);

/** What the office says of how to read a sheet. */
export const sheetAnswers = z.object({
  of: text.optional().describe('A file, a sheet, or `file:sheet`. Without it, every sheet'),
  table: z.enum(SHEET_KINDS).optional(),
  headerRow: z.int().min(0).optional().describe('0 if the sheet has no headings'),
  columns: z
    .array(z.tuple([text, requiredText(200)]))
    .max(1000)
    .optional()
    .describe('A heading, or a place such as `#2`, and what that column is'),
  values: z.record(text, text).optional().describe('One value for each column that the sheet lacks'),
  marks: z.record(text, markMeaning).optional(),
});

export type SheetAnswers = z.output<typeof sheetAnswers>;

/** The field `answers` of an upload, as JSON. All but `sheets` are options of the change itself. */
export const uploadAnswers = z.object({
  sheets: z.array(sheetAnswers).max(2000).optional(),
  addEntries: z.boolean().optional(),
  moveApplications: z.boolean().optional(),
});

export type UploadAnswers = z.output<typeof uploadAnswers>;

export const sheetId = ({ file, sheet }: Origin): string => (sheet === null ? file : `${file}:${sheet}`);

export interface ShownColumn {
  heading: string;
  /** One of the sheet's `choices`. */
  readAs: string;
  /** What it may be instead. The desk asks, and the command line passes over it. */
  mayBe?: string;
  cells: string[];
}

/** A sheet's first rows, and how it was read. */
export interface ShownSheet extends Origin {
  /** Null until the office says. */
  table: SheetKind | null;
  /** Read as this clerk last had a sheet with these headings read. */
  remembered: boolean;
  headerRow: number;
  /** The rows that could be the header. */
  firstRows: { number: number; text: string }[];
  columns: ShownColumn[];
  /** What a column can be. */
  choices: string[];
  /** The table's columns that the sheet does not have. */
  lacks: string[];
  /** Remarks and group headings that bear on their rows. `meaning` is null until the office says. */
  marks: { text: string; example: string; meaning: MarkMeaning | null }[];
}

/** Only a preview has `sheets`. */
export type UploadReport = ImportReport & { sheets: ShownSheet[] };

export const uploadReport = z.custom<UploadReport>((reply) => 'sheets' in Object(reply));
