import * as z from 'zod';
import { LIMITS, SECTIONS } from '../../vocabulary';
import { faulting, optionalText, requiredText } from '../fields';
import { bookQuery, person } from '../replies';
import { count, text } from '../replies/common';
import { entryAnswer } from './book-report';
import { flag, formRequest, givenId, leftOut } from './common';

export type * from './book-report';

export const bookEntriesRequest = z.object({ dryRun: flag });

export const bookEntriesReply = z.object({
  added: count,
  changed: count,
  unchanged: count,
  tooLarge: count.describe('Not added, because the book would pass its limit'),
  leftOut,
});

/** Whether each uploaded row that is like a stored entry corrects it. With this given, Overwrite decides none. */
export const bookAnswers = z.object({
  each: z
    .record(z.string().regex(/^\d{1,15}$/), entryAnswer)
    .default({})
    .describe("By the question's `key`"),
  all: entryAnswer.optional().describe('For the questions that `each` leaves open'),
  reason: optionalText(LIMITS.longText),
});

const section = z.enum(SECTIONS);
const reason = requiredText(LIMITS.longText);
const typedDate = optionalText(40).describe('A day, a month or a year, as a file may give it');
const queryId = givenId.optional().describe('The report that this puts right');

const details = z
  .array(z.tuple([requiredText(200), requiredText(10_000)]))
  .max(500)
  .refine(
    (pairs) => new Set(pairs.map(([label]) => label.toLowerCase())).size === pairs.length,
    faulting({ code: 'not-valid' }),
  )
  .default([])
  .describe('Pairs of a label and its value, with no label twice');

const entryFields = { section, title: requiredText(10_000), fromDate: typedDate, toDate: typedDate, details };

export const addEntryRequest = formRequest.extend({ ...entryFields, queryId });

export const strikeEntryRequest = formRequest.extend({
  updatedAt: z.iso.datetime({ offset: true }).describe('Of the entry as it was seen'),
  reason,
  misfiled: flag.describe("It was someone else's, so hide it from the book's owner"),
  employeeId: givenId.optional().describe('Whose entry it is, which spares a search of every book'),
  queryId,
});

export const correctEntryRequest = strikeEntryRequest.extend({
  ...entryFields,
  removeDetails: z.array(text).max(500).default([]).describe('Any other detail that is not given is kept'),
});

export const misfiledRequest = z.object({ changeId: z.int().min(1), dryRun: flag });

export const answerQueryRequest = z.object({
  answer: reason,
  corrected: flag.describe('The book has been put right in some other way'),
  dryRun: flag,
});

export const openQuery = bookQuery.extend({ person, entryTitle: text.nullable() });

export const bookLabelsQuery = z.object({ section });
export const bookLabels = z.object({ labels: z.array(text) });

export type BookEntriesReply = z.infer<typeof bookEntriesReply>;
export type BookAnswers = z.output<typeof bookAnswers>;
export type AddEntryRequest = z.output<typeof addEntryRequest>;
export type StrikeEntryRequest = z.output<typeof strikeEntryRequest>;
export type CorrectEntryRequest = z.output<typeof correctEntryRequest>;
export type AnswerQueryRequest = z.output<typeof answerQueryRequest>;
export type OpenQuery = z.infer<typeof openQuery>;
