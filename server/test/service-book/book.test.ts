import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { PASSWORD, useOffice } from '../support/office.js';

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

  /** Gives a way to ask for the book with headers of one's own, and see the reply as it is sent. */
  async function signIn(employeeCode: string) {
    const login = await office.signedOut.call('POST', '/auth/login', { employeeCode, password: PASSWORD });
    const authorization = `Bearer ${login.body.accessToken}`;
    return (headers = {}, url = '/service-book') =>
      office.app.inject({ url, headers: { authorization, ...headers } });
  }
  const holding = (etag: unknown) => ({ 'if-none-match': etag });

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

  it('places an entry with only an end date by that date', async () => {
    await add('education', 'undated', null);
    await add('education', 'school', '1990-04-01');
    await add('education', 'diploma', '2004-07-01');
    await add('education', 'degree passed', null);
    await office.sql(`update service_book_entries set to_date = '1998-06-30' where title = 'degree passed'`);
    expect(await titles('/service-book')).toEqual(['diploma', 'degree passed', 'school', 'undated']);
  });

  it('says how closely each date is known, and holds a month or year to its own first and last day', async () => {
    await add('education', 'B.Sc.', '2003-07-01');
    const set = (columns: string) => office.sql(`update service_book_entries set ${columns}`);
    expect((await meera.read('/service-book')).items).toMatchObject([
      { fromPrecision: 'day', toPrecision: 'day' },
    ]);

    await set(`from_precision = 'month', to_date = '2006-12-31', to_precision = 'year'`);
    expect((await meera.read('/service-book')).items).toMatchObject([
      { fromDate: '2003-07-01', fromPrecision: 'month', toDate: '2006-12-31', toPrecision: 'year' },
    ]);
    await expect(set(`from_date = '2003-07-15'`)).rejects.toThrow('from_date_starts_its_period');
    await expect(set(`to_date = '2006-06-30'`)).rejects.toThrow('to_date_ends_its_period');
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
    const ask = await signIn('meera');
    const reply = await ask({ 'accept-encoding': 'gzip' });
    expect(reply.headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
    expect(JSON.parse(gunzipSync(reply.rawPayload).toString()).items).toHaveLength(1000);
  });

  it('answers 304 with no body while the book is unchanged, whatever happens to other books', async () => {
    await add('salary', 'Pay', '2020-01-01');
    const [ask, askAsRavi] = [await signIn('meera'), await signIn('ravi')];
    const { etag } = (await ask()).headers;
    await office.sql(`insert into service_book_entries (employee_id, section, title)
      select id, 'salary', 'Pay' from employees where employee_code = 'ravi'`);

    for (const held of [etag, `"another", ${etag}`, String(etag).replace('W/', ''), '*']) {
      expect(await ask(holding(held))).toMatchObject({ statusCode: 304, body: '', headers: { etag } });
    }
    expect((await ask(holding('"another"'))).statusCode).toBe(200);
    expect((await ask(holding(etag), '/service-book?section=family')).statusCode).toBe(200);
    expect((await askAsRavi(holding(etag))).statusCode).toBe(200);
    await office.setActive('meera', false);
    expect((await ask(holding(etag))).statusCode).toBe(401);
  });

  it('sends the book again after any change by SQL, even one that no trigger sees', async () => {
    const restore = (pay: number) => `truncate service_book_entries restart identity;
      insert into service_book_entries (id, employee_id, section, title, details, updated_at)
      select md5(title)::uuid, e.id, 'salary', title, '{"Pay": ${pay}}', '2027-01-01'
      from employees e, unnest('{April, May}'::text[]) title where employee_code = 'meera' order by title`;
    const update = (columns: string) => `update service_book_entries set ${columns}`;
    const changes = [
      restore(100),
      restore(200),
      update(`title = case title when 'April' then 'May' else 'April' end`),
      update(`details = '{"Pay": 200.0}'`),
      update(`section = 'service'`),
      update(`from_date = '2020-01-01'`),
      update(`from_precision = 'year'`),
      update(`to_date = '2020-12-31'`),
      update(`to_precision = 'month'`),
      update(`updated_at = '2027-01-02'`),
      update('id = gen_random_uuid()'),
      update('write_order = -write_order'),
      update(`employee_id = (select id from employees where employee_code = 'ravi') where title = 'May'`),
      `delete from service_book_entries where title = 'April'`,
      restore(100),
      'truncate service_book_entries',
    ];
    const ask = await signIn('meera');
    let { etag } = (await ask()).headers;
    for (const change of changes) {
      await context.database.transaction((transaction) =>
        transaction.script(`set local session_replication_role = replica; ${change}`),
      );
      const reply = await ask(holding(etag));
      expect(reply.statusCode, change).toBe(200);
      etag = reply.headers.etag;
      expect((await ask(holding(etag))).statusCode, change).toBe(304);
    }
  });

  it('refuses a book of more than 10 MB, and still sends its smaller sections', async () => {
    const addScans = (count: number) =>
      office.sql(`insert into service_book_entries (employee_id, section, title, details)
        select id, 'personal', 'Scan', json_build_object('Image', repeat('x', 1000000))
        from employees, generate_series(1, ${count}) where employee_code = 'meera'`);
    await add('salary', 'Pay', null);
    await addScans(10);
    expect(await titles('/service-book')).toHaveLength(11);

    await addScans(1);
    const { body } = await meera.call('GET', '/service-book');
    expect(body.code).toBe('book-too-large');
    expect(await titles('/service-book?section=salary')).toEqual(['Pay']);
  });
});
