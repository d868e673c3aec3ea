import type { Section } from '@employee-records/core';
import * as wire from '@employee-records/core/office';
import { bookQuery, pageOf } from '@employee-records/core/replies';
import * as z from 'zod';
import { type EntryText, readDetails, wholeBook } from '../../services/serviceBook';
import { get, post } from '../calls';

export const getBook = (personId: string) => ({ ...wholeBook, url: `/office/people/${personId}/book` });
export const getUsualLabels = (section: Section) => get('book-labels', wire.bookLabels, { section });
export const getOpenQueries = (limit: number) => get('book-queries', pageOf(wire.openQuery), { limit });

export const addEntry = (personId: string) => post(`people/${personId}/book`, wire.formReply);
export const correctEntry = (id: string) => post(`book/${id}/correct`, wire.formReply);
export const strikeEntry = (id: string) => post(`book/${id}/strike`, wire.formReply);
export const markMisfiled = (personId: string) => post(`people/${personId}/book/misfiled`, z.object({}));
export const answerQuery = (id: string) => post(`book-queries/${id}/answer`, bookQuery);

export const readPreviewed = (entry: wire.PreviewedEntry): EntryText => ({
  ...entry,
  details: readDetails(entry.details),
});
