import { expect } from 'vitest';
import type { TestDatabase } from '../support/databases.js';
import { filesOf, useDesk } from './desk.js';

export const BOOK = 'employee_code,section,title,from_date';

/** The desk, with ways to read Meera's book and to change it as Asha, who keeps it. */
export function useBooks(context: TestDatabase) {
  const desk = useDesk(context);
  const { office, asha, ids } = desk;
  const book = () => office.meera.read('/service-book');

  async function write(
    section: string,
    title: string,
    details: object = {},
    from: string | null = null,
    code = 'meera',
  ) {
    const [entry] = await office.sql(
      `insert into service_book_entries (employee_id, section, title, details, from_date)
       values ($1, $2, $3, $4::text::json, $5::text::date) returning id`,
      ...[ids[code], section, title, JSON.stringify(details), from],
    );
    return (await desk.omkar.get(`people/${ids[code]}/book`)).items.find(({ id }: any) => id === entry.id);
  }

  function send(clerk: string, rows: string[], answers: object | undefined, query: string) {
    const form = filesOf({ 'book.csv': rows.join('\n') });
    if (answers) form.append('answers', JSON.stringify({ book: answers }));
    return desk.as(clerk).post(`uploads?${query}`, form);
  }

  return {
    ...desk,
    book,
    write,
    history: async () => (await office.meera.read('/service-book/history')).items,
    preview: (rows: string[], answers?: object, clerk = 'asha', query = '') =>
      send(clerk, rows, answers, query),
    async upload(rows: string[], answers?: object, clerk = 'asha', query = '') {
      const { faults, fingerprint } = await send(clerk, rows, answers, query);
      expect(faults).toEqual([]);
      const report = await send(clerk, rows, answers, `${query}&confirm=${fingerprint}`);
      expect(report.stale).toBe(false);
      return report;
    },
    correct: ({ id, section, title, fromDate, toDate, updatedAt }: any, form: object) =>
      asha.call('POST', `book/${id}/correct`, {
        section,
        title,
        fromDate,
        toDate,
        updatedAt,
        reason: 'As certified',
        ...form,
      }),
    strike: ({ id, updatedAt }: any, form: object = {}) =>
      asha.call('POST', `book/${id}/strike`, { updatedAt, reason: 'Entered twice', ...form }),
    report: (body: object, key?: string, code = 'meera') =>
      office
        .as(code)
        .call(
          'POST',
          '/service-book/queries',
          { section: 'personal', note: 'My birth year is 1974', ...body },
          key ? { 'idempotency-key': key } : {},
        ),
  };
}
