import { beforeEach, describe, expect, test } from 'vitest';
import { appointClerk, removeClerk } from '../../src/office/clerks.js';
import { describeOnPostgres } from '../support/databases.js';
import { leave, tour } from '../support/office.js';
import { filesOf, JULY_CREDIT, PAPER_LEAVE, useDesk } from './desk.js';

/** Whom a call is about: Meera, or the clerk herself. */
interface Subject {
  code: string;
  id: string;
  leave: { id: string; version: number; fromDate: string };
  colleagueId: string;
  officerId: string;
  handoverId: string;
}

interface Row {
  request(subject: Subject): [path: string, body?: object];
  /** The status for a clerk of another scope, and for the clerk on her own record. */
  outsider: 200 | 404;
  own: 200 | 403;
}

const listing = (path: string): Row => ({ request: () => [path], outsider: 200, own: 200 });
const change = (request: Row['request']): Row => ({ request, outsider: 404, own: 403 });
const correction = ({ version, fromDate }: Subject['leave']) => ({
  version,
  restoreFrom: fromDate,
  reason: 'Not taken',
});

const CALLS: Record<string, Row[]> = {
  'GET /office/overview': [listing('overview')],
  'GET /office/to-do': [listing('to-do')],
  'GET /office/to-do/:list': [listing('to-do/waiting')],
  'GET /office/people': [listing('people'), listing('people?q=meera')],
  'GET /office/people/:id': [{ request: ({ id }) => [`people/${id}`], outsider: 404, own: 200 }],
  'GET /office/register': [listing('register?month=2027-03')],
  'GET /office/exports/:file': ['leave', 'tours', 'balances', 'service-book', 'register'].map((file) =>
    listing(`exports/${file}.csv?month=2027-03`),
  ),
  'GET /office/templates/:table': [listing('templates/employees')],
  'GET /office/log': [
    listing('log'),
    { request: ({ id }) => [`log?employeeId=${id}`], outsider: 404, own: 200 },
  ],
  'GET /office/progress': [listing('progress')],
  'POST /office/codes': [
    change(({ id }) => ['codes', { employeeIds: [id] }]),
    { request: () => ['codes', { new: true }], outsider: 200, own: 200 },
  ],
  'POST /office/credits': [
    change(({ id }) => ['credits', { ...JULY_CREDIT, employeeIds: [id] }]),
    change(({ id }) => ['credits', { ...JULY_CREDIT, employeeIds: [id.toUpperCase()], dryRun: true }]),
    { request: () => ['credits', { ...JULY_CREDIT, designation: 'Assistant' }], outsider: 200, own: 200 },
  ],
  'POST /office/people/:id/leave': [change(({ id }) => [`people/${id}/leave`, PAPER_LEAVE])],
  'POST /office/people/:id/officer': [
    change(({ id, colleagueId }) => [`people/${id}/officer`, { officerId: colleagueId }]),
  ],
  'POST /office/people/:id/reassign': [change(({ id }) => [`people/${id}/reassign`])],
  'POST /office/applications/:id/correct': [
    change(({ leave }) => [`applications/${leave.id}/correct`, correction(leave)]),
  ],
  'POST /office/applications/:id/change-kind': [
    change(({ leave }) => [
      `applications/${leave.id}/change-kind`,
      { ...correction(leave), leaveTypeCode: 'CL', orderNumber: '9/2027' },
    ]),
  ],
  'POST /office/handovers': [change(({ id, officerId }) => ['handovers', { fromId: officerId, toId: id }])],
  'POST /office/handovers/:id/back': [
    { request: ({ handoverId }) => [`handovers/${handoverId}/back`], outsider: 404, own: 200 },
  ],
  'POST /office/book-entries': [{ request: () => ['book-entries', {}], outsider: 200, own: 200 }],
  'POST /office/uploads': [
    {
      request: ({ code }) => [
        'uploads?overwrite=true',
        filesOf({ 'a.csv': `employee_code,leave_type,year,opening\n${code.toUpperCase()},EL,2027,99` }),
      ],
      outsider: 200,
      own: 200,
    },
  ],
};

const WRITTEN_BY_OTHERS = /Family function|Ward 4|98160|Get well|Plans changed|Inspection of works|Kinnaur/;

describeOnPostgres("a clerk's limits", (context) => {
  const { office, ids, as, asha, omkar, stored } = useDesk(context);
  const subjects: Record<string, Subject> = {};

  test('every call of the desk is for clerks alone', async () => {
    const { paths } = await office.signedOut.read('/openapi.json');
    const routes = Object.entries<object>(paths).filter(([path]) => path.startsWith('/office/'));
    expect(routes.length).toBeGreaterThan(20);
    for (const [path, methods] of routes) {
      for (const method of Object.keys(methods)) {
        const { status } = await office.anil.call(method.toUpperCase(), path.replace(/\{\w+\}/g, ids.meera));
        expect(status, `${method} ${path}`).toBe(403);
      }
    }
  });

  describe('with leave, tours and a handover on record', () => {
    beforeEach(async () => {
      await office.setOpening('asha', 'EL', 2027, 30);
      const { id: handoverId } = await omkar.post('handovers', { fromId: ids.anil, toId: ids.kavita });
      for (const code of ['meera', 'asha']) {
        const applicant = office.as(code);
        const approved = async (body: object) =>
          (await office.kavita.decide(await applicant.submit(body), 'approve', 'Get well')).body;
        await approved(tour('2027-03-04', '2027-03-05', { destination: 'Kinnaur' }));
        await applicant.cancel(await approved(leave('2027-03-09', '2027-03-12')));
        await applicant.submit(leave('2027-04-05'));
        subjects[code] = {
          code,
          id: ids[code],
          leave: await approved(
            leave('2027-03-01', '2027-03-02', { leaveAddress: 'Ward 4', contact: '9816012345' }),
          ),
          colleagueId: ids.ravi,
          officerId: ids.anil,
          handoverId,
        };
      }
      office.setTime('2027-03-20T10:00:00+05:30');
    });

    const rows = Object.entries(CALLS).flatMap(([route, rows]) => rows.map((row) => [route, row] as const));
    test.each(rows)('%s', async (route, row) => {
      const method = route.split(' ')[0] as 'GET' | 'POST';
      const call = (caller: string, about = 'meera') =>
        as(caller).call(method, ...row.request(subjects[about]));
      const ownRows = async () =>
        (await stored())
          .slice(0, -1)
          .flat()
          .filter(({ t }) => t.includes(ids.asha) && !t.includes(ids.meera));

      await appointClerk(context.database, 'ravi', null);
      await removeClerk(context.database, 'ravi');
      const before = await stored();
      for (const caller of ['meera', 'anil', 'ravi'])
        expect(await call(caller), caller).toMatchObject({ status: 403, body: { code: 'not-allowed' } });

      const outsider = await call('tenzin');
      expect(outsider.status, outsider.text).toBe(row.outsider);
      expect(outsider.text).not.toMatch(new RegExp(`[Mm]eera|asha|[Aa]nil|[Kk]avita|Rohru|${ids.meera}`));
      expect(await stored()).toEqual(before);

      const ownBefore = await ownRows();
      const own = await call('asha', 'asha');
      expect(own.status, own.text).toBe(row.own);
      expect(await ownRows()).toEqual(ownBefore);

      const allowed = await call('asha');
      expect(allowed.status, allowed.text).toBeLessThan(300);
      expect(allowed.text).not.toMatch(WRITTEN_BY_OTHERS);
      expect(allowed.text).not.toMatch(/kavita|sunita|tenzin/i);
    });

    test('a refusal tells no more than a reply would', async () => {
      const { leave } = subjects.meera;
      const stale = await asha.call('POST', `applications/${leave.id}/correct`, {
        ...correction(leave),
        version: 1,
      });
      const onTour = await asha.call('POST', `people/${ids.meera}/leave`, {
        ...PAPER_LEAVE,
        fromDate: '2027-03-05',
        toDate: '2027-03-05',
      });
      expect(stale.body).toMatchObject({ code: 'changed', current: { id: leave.id, version: 2 } });
      expect(onTour.body).toMatchObject({
        code: 'overlap',
        conflict: { kind: 'tour', fromDate: '2027-03-04' },
      });
      expect(stale.text + onTour.text).not.toMatch(WRITTEN_BY_OTHERS);
    });
  });

  test('a clerk who leaves is not a clerk on returning', async () => {
    await office.setActive('asha', false);
    await office.setActive('asha', true);
    expect((await asha.call('GET', 'people')).status).toBe(403);
  });

  test('no clerk gets a code for another, and a batch says who was left out', async () => {
    expect((await omkar.call('POST', 'codes', { employeeIds: [ids.asha] })).status).toBe(403);
    expect(await omkar.post('codes', { employeeIds: [ids.asha, ids.meera] })).toMatchObject({
      items: [{ employeeCode: 'meera' }],
      leftOut: [{ employeeCode: 'asha' }],
    });
  });

  test('nobody is sent to an officer outside the scope, and its head is not moved', async () => {
    const status = async (path: string, body: object) => (await asha.call('POST', path, body)).status;
    expect(await status(`people/${ids.meera}/officer`, { officerId: ids.sunita })).toBe(404);
    expect(await status(`people/${ids.meera}/officer`, { officerId: ids.asha })).toBe(403);
    expect(await status(`people/${ids.anil}/officer`, { officerId: ids.meera })).toBe(403);
    expect(await status('handovers', { fromId: ids.anil, toId: ids.sunita })).toBe(404);
    expect(await status('handovers', { fromId: ids.sunita, toId: ids.anil })).toBe(404);
  });
});
