import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { describeOnBoth } from './support/databases.js';
import { useOffice } from './support/office.js';

describeOnBoth('the service book', (context) => {
  const office = useOffice(context);
  const { meera } = office;
  const add = (section: string, title: string, from: string | null, updated = '2027-01-01', details = '{}') =>
    office.sql(
      `insert into service_book_entries (employee_id, section, title, from_date, updated_at, details)
       select id, $1, $2, $3::text::date, $4::text::timestamptz, $5::text::json
       from employees where employee_code = 'meera'`,
      ...[section, title, from, updated, details],
    );
  const titles = async (url: string) => (await meera.read(url)).items.map((item: any) => item.title);

  it('orders by date with undated entries last, then by update, then as written', async () => {
    await add('service', 'undated', null, '2027-02-01');
    await add('service', 'written first', '2020-01-10');
    await add('service', 'written second', '2020-01-10');
    await add('service', 'updated later', '2020-01-10', '2027-01-02');
    await add('salary', 'newest', '2026-01-10');
    const service = ['updated later', 'written first', 'written second', 'undated'];
    expect(await titles('/service-book')).toEqual(['newest', ...service]);
    expect(await titles('/service-book?section=service')).toEqual(service);
    expect(await titles('/service-book?section=training')).toEqual([]);
  });

  it('sends details as the text that was stored, and dates unmoved', async () => {
    const details = String.raw`{"Pay": 38100.50, "2": 1e3, "1": 12345678901234567890, "नाम": {"a": [null, "\u0000"]}}`;
    await add('salary', 'Pay "slip"', '2027-01-10', '2027-01-10T00:15:00.5+05:30', details);
    const { text, body } = await meera.call('GET', '/service-book');
    expect(text).toContain(`"details":${details}`);
    expect(body.items).toMatchObject([
      { title: 'Pay "slip"', fromDate: '2027-01-10', toDate: null, updatedAt: '2027-01-09T18:45:00.500Z' },
    ]);
  });

  it('shows a book to nobody but its owner, whatever they ask for', async () => {
    await add('salary', 'Pay', null);
    const { employee } = await meera.read('/me');
    for (const other of [office.anil, office.kavita, office.ravi]) {
      expect(await other.read(`/service-book?employeeId=${employee.id}&section=salary`)).toEqual({
        items: [],
      });
    }
  });

  it('sends a thousand entries in one compressed reply that is never cached', async () => {
    await office.sql(`insert into service_book_entries (employee_id, section, title)
      select id, 'salary', 'Month ' || n from employees, generate_series(1, 1000) n where employee_code = 'meera'`);
    const login = { employeeCode: 'meera', password: 'a long password' };
    const { accessToken } = (await office.signedOut.call('POST', '/auth/login', login)).body;
    const headers = { authorization: `Bearer ${accessToken}`, 'accept-encoding': 'gzip' };
    const reply = await office.app.inject({ url: '/service-book', headers });
    expect(reply.headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
    expect(JSON.parse(gunzipSync(reply.rawPayload).toString()).items).toHaveLength(1000);
  });
});
