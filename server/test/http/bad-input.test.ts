import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour, useOffice } from '../support/office.js';

const json = { 'content-type': 'application/json' };
const awkward = [
  ...[
    null,
    true,
    -1,
    0.5,
    2 ** 31,
    1e21,
    [],
    {},
    '',
    ' ',
    'a\0b',
    '\ud800',
    'x'.repeat(501),
    `'); --`,
    '{"a"}',
    '\\',
  ],
  ...[
    '0000-01-01',
    '1000-01-01',
    '9999-12-31',
    '2027-02-29',
    '2027-3-1',
    'infinity',
    '99999999999999.1',
    '1.9999999999999999',
  ],
];

describeOnBoth('bad input', (context) => {
  const office = useOffice(context);
  const { meera, anil } = office;

  it.each([
    ['cut-off JSON', '{"reason":', json, 'malformed'],
    ['a prototype', '{"__proto__":{"halfDay":true}}', json, 'malformed'],
    ['bytes that are not UTF-8', Buffer.from('{"reason":"caf\xe9 visit"}', 'latin1'), json, 'malformed'],
    ['a form', 'reason=Family', { 'content-type': 'application/x-www-form-urlencoded' }, 'malformed'],
    ['a broken content type', '{}', { 'content-type': ';;' }, 'malformed'],
    ['over 64 KiB', JSON.stringify({ reason: 'x'.repeat(65_536) }), json, 'too-large'],
    ['no body', undefined, json, 'invalid'],
    ['a list', '[]', json, 'invalid'],
    ['deep nesting', `{"reason":${'['.repeat(30_000)}${']'.repeat(30_000)}}`, json, 'invalid'],
    ['an overlong key', leave('2027-04-01'), { 'idempotency-key': 'k'.repeat(256) }, 'invalid'],
  ])('refuses %s', async (_, payload, headers, code) => {
    expect((await meera.call('POST', '/leave-applications', payload, headers)).body.code).toBe(code);
    expect((await office.written()).flat()).toEqual([]);
  });

  it('names every field at fault', async () => {
    const { body } = await meera.apply(leave('2027-02-30', '', { reason: 'abc', contact: '12' }));
    expect(Object.keys(body.fields)).toEqual(['fromDate', 'toDate', 'reason', 'contact']);
  });

  it.each([
    ['/approvals', 422],
    ['/approvals?kind=leave&kind=tour', 422],
    ['/leave-applications?limit=201', 422],
    ['/leave-applications?status=deleted', 422],
    ['/leave-applications?id=7', 422],
    ['/leave-applications?cursor=x', 422],
    ['/service-book?section=medical', 422],
    ['/leave-balances/EL/ledger?year=27', 422],
    ['/leave-balances/E%00L/ledger', 404],
    [`/leave-balances/${'E'.repeat(500)}/ledger`, 404],
    ['/leave-balances/%E0%A4/ledger', 400],
    ['/nowhere', 404],
  ])('answers GET %.50s with %i', async (url, status) => {
    expect((await meera.call('GET', url)).status).toBe(status);
  });

  it('checks the fields of an action before looking for the application', async () => {
    expect((await meera.call('DELETE', '/leave-applications/7')).status).toBe(422);
    expect((await meera.call('DELETE', '/leave-applications/7?version=1')).status).toBe(404);
    expect((await anil.decide({ id: crypto.randomUUID(), version: 1 }, 'approve')).status).toBe(404);
  });

  it('takes a DELETE or a sign-out that names a content type and sends nothing', async () => {
    expect((await meera.remove(await meera.submit(leave('2027-04-01')), json)).status).toBe(204);
    const form = { 'content-type': 'application/x-www-form-urlencoded' };
    expect((await meera.call('POST', '/auth/logout', undefined, form)).status).toBe(204);
  });

  it('never fails on an awkward value in any field, and writes nothing when it refuses', async () => {
    const pending = await meera.submit(leave('2027-05-01'));
    const approved = await anil.approve(await meera.submit(leave('2027-05-02')));
    const page = { status: 'pending', id: pending.id, limit: 1, cursor: '1.1' };
    const requests: [typeof meera, string, string, object][] = [
      [
        meera,
        'POST',
        '/leave-applications',
        leave('2027-04-01', undefined, { halfDay: false, leaveAddress: '', contact: '' }),
      ],
      [meera, 'POST', '/tour-applications', tour('2027-04-02', undefined, { estimatedCost: 1 })],
      [meera, 'POST', `/leave-applications/${approved.id}/cancel`, { cancelReason: 'No', version: 2 }],
      [anil, 'POST', `/approvals/${pending.id}/decision`, { version: 1, decision: 'reject', remarks: 'No' }],
      [meera, 'POST', '/auth/login', { employeeCode: 'ravi', oneTimeCode: 'ABC' }],
      [meera, 'POST', '/auth/refresh', { refreshToken: 'a.b' }],
      [meera, 'POST', '/auth/password', { currentPassword: 'a guess', newPassword: 'a new password' }],
      [meera, 'DELETE', `/leave-applications/${pending.id}`, { version: 9 }],
      [meera, 'GET', '/leave-applications', page],
      [anil, 'GET', '/approvals', { kind: 'leave', ...page }],
      [meera, 'GET', '/changes', { since: '0.0' }],
      [meera, 'GET', '/leave-balances/EL/ledger', { year: 2027 }],
    ];
    for (const [client, method, url, fields] of requests) {
      for (const changed of Object.keys(fields).flatMap((field) =>
        awkward.map((value) => ({ ...fields, [field]: value })),
      )) {
        const before = method === 'GET' ? null : await office.written();
        const { status } = await (method === 'POST'
          ? client.call(method, url, changed)
          : client.call(method, `${url}?${new URLSearchParams(changed as any)}`));
        expect(status, `${url} ${JSON.stringify(changed)}`).toBeLessThan(500);
        if (before && status >= 400) expect(await office.written()).toEqual(before);
      }
    }
  });

  it('gives back any text that it accepts, unchanged', async () => {
    const anyText = fc.string({ unit: 'binary', maxLength: 190 }).filter((text) => !text.includes('\0'));
    const keepsText = fc.asyncProperty(anyText, async (text) => {
      const destination = `"\\${text}<`;
      const application = await meera.submit(tour('2027-04-01', undefined, { destination }));
      expect((await meera.read('/tour-applications')).items[0].destination).toBe(destination);
      await meera.remove(application);
    });
    await fc.assert(keepsText, { seed: 2027, numRuns: 25 });
  });

  it("logs a failure without the request's or the database's words", async () => {
    const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    await office.sql('alter table applications add constraint broken check (reason::int > 0)');
    const { body } = await meera.apply(leave('2027-04-01', undefined, { reason: 'Private matter' }));
    await office.sql('alter table applications drop constraint broken');
    expect(body).toEqual({
      status: 500,
      code: 'server-error',
      detail: 'The server had a problem. Try again.',
    });
    expect(JSON.parse(String(log.mock.calls[0][0]))).toMatchObject({
      where: 'POST /leave-applications',
      code: '22P02',
    });
    expect(JSON.stringify(log.mock.calls)).not.toContain('Private');
    log.mockRestore();
  });
});
