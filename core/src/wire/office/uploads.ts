import * as z from 'zod';
import { changeReport, IMPORT_TABLES, type Origin } from '../../import-messages/report';
import { requiredText } from '../fields';
import { bookAnswers } from './book';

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
export const [DETAIL, REMARK] = ['detail', 'remark'];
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
  book: bookAnswers.optional(),
  moveApplications: z.boolean().optional(),
});

export type UploadAnswers = z.output<typeof uploadAnswers>;

export const sheetId = ({ file, sheet }: Origin): string => (sheet === null ? file : `${file}:${sheet}`);

const name = z.string();

/** A sheet's first rows, and how it was read. */
const shownSheet = z.object({
  file: name,
  sheet: name.nullable(),
  table: z.enum(SHEET_KINDS).nullable().describe('Null until the office says'),
  remembered: z.boolean().describe('Read as this clerk last had a sheet with these headings read'),
  headerRow: z.int(),
  firstRows: z.array(z.object({ number: z.int(), text: name })).describe('The rows that could be the header'),
  columns: z.array(
    z.object({
      heading: name,
      readAs: name,
      mayBe: name.optional().describe('The column that it may be. The desk asks before it saves'),
      cells: z.array(name),
    }),
  ),
  choices: z.array(name).describe('What a column can be'),
  lacks: z.array(z.object({ column: name, needed: z.boolean() })),
  marks: z
    .array(z.object({ text: name, example: name, meaning: markMeaning.nullable() }))
    .describe('Remarks and group headings that bear on their rows'),
});

export type ShownSheet = z.infer<typeof shownSheet>;

export const uploadReport = changeReport.extend({
  sheets: z.array(shownSheet).describe('The first 100. Empty once the files are saved'),
});

export type UploadReport = z.infer<typeof uploadReport>;
