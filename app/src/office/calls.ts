import { changeLine } from '@employee-records/core/import-messages';
import * as wire from '@employee-records/core/office';
import { employee, pageOf } from '@employee-records/core/replies';
import type * as z from 'zod';
import { type Call, json } from '../services/http';

/** Work for a whole state can take minutes. */
const timeoutMs = 15 * 60_000;

export const get = <Data>(path: string, reply: z.ZodType<Data>, params?: object): Call<Data> => ({
  url: `/office/${path}`,
  params,
  read: json(reply),
});

export const post =
  <Data>(path: string, reply: z.ZodType<Data>) =>
  (data: object): Call<Data> => ({ ...get(path, reply), method: 'POST', data, timeoutMs });

export type Paged = { cursor?: string; limit?: number };

export const getOverview = () => get('overview', wire.overview);
export const getToDo = () => get('to-do', wire.toDo);
export const getToDoList = ({ list, ...page }: Paged & { list: wire.ToDoList }) =>
  get(`to-do/${list}`, pageOf(wire.toDoItem), page);
export const getPeople = (query: Paged & { q: string; office?: string }) =>
  get('people', pageOf(employee), query);
export const getPerson = (id: string) => get(`people/${encodeURIComponent(id)}`, wire.personFile);
export const getRegister = (query: Paged & { month: string }) =>
  get('register', pageOf(wire.registerRow), query);
export const getLog = (query: Paged & { employeeId?: string; date?: string }) =>
  get('log', pageOf(wire.logEntry), query);
export const getLoggedChanges = (id: number, query: Paged & { employeeId?: string }) =>
  get(`log/${id}/changes`, pageOf(changeLine), query);
export const getProgress = (idempotencyKey: string) => ({
  ...get('progress', wire.progressReply),
  idempotencyKey,
});

/**
 * A browser drops the byte-order mark as it reads, and Excel needs it to show Hindi. A proxy may pass on a broken
 * reply as if it had ended, so a file of another length than the server gave is a failed call.
 */
const readFile: Call<Blob>['read'] = ({ text, fileLength }) => {
  const file = new Blob(['\uFEFF', text], { type: 'text/csv' });
  if (fileLength !== undefined && file.size !== Number(fileLength)) throw new Error('The file was cut off');
  return file;
};

export const getFile = (path: string, params?: object): Call<Blob> => ({
  url: `/office/${path}`,
  params,
  timeoutMs,
  read: readFile,
});

/** The same preview as a file, with all its lines. */
export const asSheet = (preview: Call<unknown>, sheet: string): Call<Blob> => ({
  ...preview,
  params: { ...preview.params, sheet },
  read: readFile,
});

export const addPerson = post('people', wire.personReply);
export const changePerson =
  (id: string) =>
  (data: object): Call<wire.PersonReply> => ({
    ...post(`people/${id}`, wire.personReply)(data),
    method: 'PATCH',
  });
export const issueCodes = post('codes', wire.codesReply);
export const recordLeave = (id: string) => post(`people/${id}/leave`, wire.deskApplication);
export const correct = (id: string) => post(`applications/${id}/correct`, wire.deskApplication);
export const changeKind = (id: string) => post(`applications/${id}/change-kind`, wire.deskApplication);
export const changeOfficer = (id: string) => post(`people/${id}/officer`, wire.officerReply);
export const reassign = (id: string) => post(`people/${id}/reassign`, wire.movedReply);
export const handOver = post('handovers', wire.movedReply);
export const handBack = (id: string) => post(`handovers/${id}/back`, wire.movedReply);
export const enterInBooks = post('book-entries', wire.bookEntriesReply);
