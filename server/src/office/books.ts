import type { Employee, Section } from '@employee-records/core';
import type { ImportReport } from '@employee-records/core/import-messages';
import type { AddEntryRequest, CorrectEntryRequest, StrikeEntryRequest } from '@employee-records/core/office';
import { callerWithId } from '../accounts/caller.js';
import type { Context } from '../context.js';
import { detailRows } from '../personnel/book/details.js';
import type { NamedEntry } from '../personnel/book/options.js';
import { addToLog, type Logged } from '../personnel/log.js';
import { formRows, fromForm } from '../personnel/rows.js';
import { Refused } from '../refused.js';
import { readBook } from '../service-book/book.js';
import { closeQuery } from './book-queries.js';
import type { Clerk } from './clerks.js';
import { submitForm, wasSaved } from './records.js';
import { findOther, findPerson, knownId, scopeFilter } from './scope.js';
import type { Desk } from './write.js';

/** The book as JSON text, with all of its history, whoever's it was. A clerk reads her own as any owner does. */
export async function openBook({ database, now }: Context, clerk: Clerk, personId: string): Promise<string> {
  const { id } = await findPerson(database, clerk, personId);
  const { json } = await readBook(database, callerWithId(id), {
    reader: id === clerk.id ? 'owner' : 'clerk',
  });
  await addToLog({ transaction: database, clerk, now: now() }, { action: 'book-open' }, [id]);
  return json as string;
}

const SAMPLE = { books: 200, entriesOfEach: 3, labels: 20 };

/** The labels that a fifth or more of some entries in scope have, in their usual order. */
export async function usualLabels({ database }: Context, clerk: Clerk, section: Section): Promise<string[]> {
  const rows = await database.query<{ label: string }>(
    `with sample as (
       select details::text from (select id from employees e where ${await scopeFilter(database, clerk)} limit ${SAMPLE.books}) e,
         lateral (select details from service_book_entries where employee_id = e.id and section = $section
           order by write_order desc limit ${SAMPLE.entriesOfEach}) b)
     select min(label) as label from sample, lateral ${detailRows('details')} detail
     group by key having count(*) * 5 >= (select count(*) from sample) order by avg(nth), 1 limit ${SAMPLE.labels}`,
    { section },
  );
  return rows.map(({ label }) => label);
}

type EntryForm = Pick<AddEntryRequest, 'section' | 'title' | 'dryRun' | 'confirm' | 'queryId'> &
  Partial<AddEntryRequest>;

async function submitEntry(
  desk: Desk,
  owner: Employee,
  action: Logged['action'],
  { section, title, fromDate = null, toDate = null, details, dryRun, confirm, queryId }: EntryForm,
  entry?: NamedEntry,
): Promise<{ report: ImportReport }> {
  const row = { employee_code: owner.employeeCode, section, title, from_date: fromDate, to_date: toDate };
  const report = await submitForm(desk, fromForm(formRows('entries', [row], details)), {
    dryRun,
    expect: confirm,
    entryForm: { entry },
    logAs: { action },
  });
  if (queryId && wasSaved(report) && report.added + report.changed + report.removed > 0)
    await closeQuery(desk, owner.id, queryId, 'corrected', entry?.reason ?? null);
  return { report };
}

export async function addEntry(desk: Desk, personId: string, form: AddEntryRequest) {
  return submitEntry(desk, await findOther(desk.transaction, desk.clerk, personId), 'book-add', form);
}

/** An entry that has gone is still found, so that it is refused as changed. */
async function findEntry({ transaction, clerk }: Desk, entryId: string, form: StrikeEntryRequest) {
  const id = knownId(entryId);
  const [found] = await transaction.query<{ employeeId: string }>(
    `select employee_id as "employeeId" from (
       select employee_id from service_book_entries where id = $id
       union all select employee_id from service_book_history where entry_id = $id) books
     where $hint::uuid is null or employee_id = $hint limit 1`,
    { id, hint: form.employeeId === undefined ? null : knownId(form.employeeId) },
  );
  if (!found) throw new Refused({ code: 'not-found' });
  const { updatedAt, reason, misfiled } = form;
  const owner = await findOther(transaction, clerk, found.employeeId);
  return { owner, entry: { ...found, id, updatedAt, reason, misfiled } };
}

export async function correctEntry(desk: Desk, entryId: string, form: CorrectEntryRequest) {
  const { owner, entry } = await findEntry(desk, entryId, form);
  return submitEntry(desk, owner, 'book-correct', form, { ...entry, removeDetails: form.removeDetails });
}

export async function strikeEntry(desk: Desk, entryId: string, form: StrikeEntryRequest) {
  const { owner, entry } = await findEntry(desk, entryId, form);
  // Of the row, only its employee is read.
  const row = { ...form, section: 'personal', title: entry.id } as const;
  return submitEntry(desk, owner, 'book-strike', row, { ...entry, strike: true });
}

/** Hides from the book's owner what an entry said before one of its changes, and earlier. */
export async function markMisfiled(
  desk: Desk,
  personId: string,
  form: { changeId: number; dryRun: boolean },
) {
  const { id } = await findOther(desk.transaction, desk.clerk, personId);
  const change = 'employee_id = $id and id = $changeId';
  const values = { id, changeId: form.changeId };
  const [found] = await desk.transaction.query<{ misfiled: boolean }>(
    `select misfiled from service_book_history where ${change}`,
    values,
  );
  if (!found) throw new Refused({ code: 'not-found' });
  if (form.dryRun || found.misfiled) return {};
  await desk.transaction.query(`update service_book_history set misfiled = true where ${change}`, values);
  await addToLog(desk, { action: 'book-misfiled' }, [id]);
  return {};
}
