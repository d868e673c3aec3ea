import * as z from 'zod';
import { count, text } from '../replies/common';
import { serviceBookEntry } from '../replies/service-book';

/** `misfiled` is a correction of an entry that held what was someone else's. */
export const entryAnswer = z.enum(['correction', 'another', 'misfiled']);

const previewedEntry = serviceBookEntry
  .omit({ id: true, employeeId: true, updatedAt: true })
  .extend({ details: text.describe('JSON') });

const whose = z.object({ employeeCode: text, name: text });

const entryChange = whose.extend({ before: previewedEntry.nullable(), after: previewedEntry.nullable() });

const entryQuestion = whose.extend({
  key: text,
  stored: previewedEntry,
  given: previewedEntry,
  several: z
    .boolean()
    .describe('Other entries are as like the row, so an answer for all cannot make it a correction'),
  answer: entryAnswer.nullable(),
});

/** The part of a report that holds books' text, which only a clerk who keeps them gets. Each list is a first page. */
export const bookReport = z.object({
  questions: z.array(entryQuestion),
  questionCount: count,
  changes: z.array(entryChange),
  changeCount: count,
});

export type EntryAnswer = z.infer<typeof entryAnswer>;
export type PreviewedEntry = z.infer<typeof previewedEntry>;
export type EntryChange = z.infer<typeof entryChange>;
export type EntryQuestion = z.infer<typeof entryQuestion>;
export type BookReport = z.infer<typeof bookReport>;
