import { expect, it } from 'vitest';
import { reassignFrom } from '../../src/applications/reassign-from.js';
import { reassignApplications } from '../../src/applications/reassign.js';
import { describeOnBoth, describeOnPostgres } from '../support/databases.js';
import { leave, tour, useOffice } from '../support/office.js';
import { forward, idsIn, newsFor, review, tryForward } from './support.js';

describeOnBoth('forwarding', (context) => {
  const office = useOffice(context);
  const { meera, ravi, anil, sunita, kavita } = office;

  it("goes to the officer's own officer, stays pending in its place, and moves no days", async () => {
    const sent = await meera.submit(leave('2027-04-01', '2027-04-10'));
    office.wait(60_000);
    const later = await sunita.submit(leave('2027-05-03'));
    const [toMeera, toAnil, toKavita] = await Promise.all([meera, anil, kavita].map(newsFor));
    office.wait(60_000);

    const forwarded = await forward(anil, sent, ' Beyond my powers ');
    expect(forwarded).toMatchObject({
      ...{ status: 'pending', version: 2, number: sent.number, createdAt: sent.createdAt, requestKey: null },
      approver: { name: 'Kavita' },
      forwards: [{ by: { name: 'Anil' }, to: { name: 'Kavita' }, remarks: 'Beyond my powers' }],
    });
    expect((await meera.read('/leave-applications')).items).toEqual([forwarded]);
    expect(await idsIn(kavita, 'kind=leave')).toEqual([sent.id, later.id]);
    expect(await idsIn(anil, 'kind=leave')).toEqual([]);
    expect(await meera.balance()).toMatchObject({ pending: 10, used: 0 });
    expect((await meera.read('/leave-balances/EL/ledger')).items).toHaveLength(1);
    const moved = { cause: 'reassigned', movedTo: { name: 'Kavita' }, forwardedBy: { name: 'Anil' } };
    expect(await toMeera()).toMatchObject([{ ...moved, event: 'submitted' }]);
    expect(await toKavita()).toMatchObject([{ ...moved, event: 'submitted' }]);
    expect(await toAnil()).toMatchObject([{ ...moved, event: 'deleted' }]);
  });

  it('lets the forwarder read it and its outcome, but not the balance', async () => {
    const forwarded = await forward(anil, await meera.submit(leave('2027-04-01')));
    const toAnil = await newsFor(anil);
    expect((await review(kavita, forwarded)).balances).toMatchObject([{ available: 29 }]);
    await kavita.approve(forwarded);

    expect(await review(anil, forwarded)).toMatchObject({
      application: { status: 'approved', decidedBy: { name: 'Kavita' } },
      balances: [],
    });
    expect(await idsIn(anil, 'kind=leave&forwarded=true')).toEqual([forwarded.id]);
    expect(await idsIn(anil, 'on=2027-04-01')).toEqual([forwarded.id]);
    expect(await toAnil()).toMatchObject([{ event: 'approved', cause: null, movedTo: null }]);
    expect(await review(sunita, forwarded)).toBeUndefined();
    const colleagues = await review(anil, await ravi.submit(tour('2027-04-01')));
    expect(colleagues).toMatchObject({ sameOffice: { approved: 1 }, staffAway: { away: 2, of: 2 } });
  });

  it('is refused with nobody to take it', async () => {
    const sent = await meera.submit(tour('2027-04-01'));
    const refusal = async (officer = anil, application = sent) =>
      (await tryForward(officer, application)).body.code;
    for (const officer of [null, 'anil', 'meera']) {
      await office.setOfficer('anil', officer);
      expect(await refusal()).toBe('no-reporting-officer');
    }
    await office.setOfficer('anil', 'kavita');
    await office.setActive('kavita', false);
    expect(await refusal()).toBe('no-reporting-officer');
    await office.setActive('kavita', true);
    await office.setOfficer('kavita', 'anil');
    expect(await refusal(kavita, await forward(anil, sent))).toBe('no-reporting-officer');
  });

  it("follows a decision's rules of authority, version and retry", async () => {
    const sent = await meera.submit(leave('2027-04-01'));
    expect((await tryForward(meera, sent)).body.code).toBe('own-application');
    expect((await tryForward(sunita, sent)).status).toBe(404);
    expect((await tryForward(anil, { ...sent, version: 2 })).status).toBe(409);
    expect((await tryForward(anil, sent, 'x'.repeat(501))).body.faults.remarks.code).toBe('too-long');

    const key = { 'idempotency-key': 'once' };
    const first = await tryForward(anil, sent, 'Please see', key);
    const written = await office.written();
    expect((await tryForward(anil, sent, 'Please see', key)).body).toEqual(first.body);
    expect((await anil.decide(sent, 'approve', undefined, key)).body).toMatchObject({
      code: 'key-reused',
      first: first.body,
    });
    expect((await anil.decide(sent, 'approve')).body).toMatchObject({ code: 'changed', current: first.body });
    expect((await anil.decide(first.body, 'approve')).status).toBe(404);
    expect((await meera.remove(sent)).status).toBe(409);
    expect(await office.written()).toEqual(written);
  });

  it("erases the applicant's reason from the forwarder's receipt when she deletes it", async () => {
    const sent = await meera.submit(leave('2027-04-01', '2027-04-01', { reason: 'A private matter' }));
    const { body } = await tryForward(anil, sent, 'For a private matter', { 'idempotency-key': 'once' });
    expect((await meera.remove(body)).status).toBe(204);
    const kept = [await office.written(), await office.sql('select * from forwards')];
    expect(JSON.stringify(kept)).not.toContain('private matter');
    expect(await idsIn(anil, 'kind=leave&forwarded=true')).toEqual([]);
    expect((await kavita.read(`/approvals?kind=leave&id=${sent.id}`)).gone).toEqual({ movedTo: null });
  });
});

describeOnPostgres('a forwarded application, when officers change', (context) => {
  const office = useOffice(context);
  const { meera, anil } = office;
  const holder = async () => (await meera.read('/leave-applications')).items[0].approver.name;
  const idOf = async (code: string) =>
    (await office.sql('select id from employees where employee_code = $1', code))[0].id;
  const move = (reassignment: object) =>
    context.database.transaction((transaction) =>
      reassignApplications(transaction, { employeeIds: [], now: office.records().now(), ...reassignment }),
    );
  const handOver = async (from: string, to: string, more = {}) =>
    move({ handover: { fromId: await idOf(from), toId: await idOf(to) }, ...more });
  const handBack = async (to: string) => move({ handBackTo: await idOf(to) });
  const withKavita = async () => forward(anil, await meera.submit(leave('2027-04-01')));

  it("is reassigned to the forwarder's present officer, or else back to the forwarder", async () => {
    await withKavita();
    await office.setOfficer('meera', 'tenzin');
    expect((await reassignFrom(office.records(), 'kavita')).moved).toEqual([]);
    await office.setOfficer('anil', 'sunita');
    await move({ employeeIds: [await idOf('anil')] });
    expect(await holder()).toBe('Sunita');
    await office.setActive('sunita', false);
    await reassignFrom(office.records(), 'sunita');
    expect(await holder()).toBe('Anil');
    await office.setActive('anil', false);
    await reassignFrom(office.records(), 'anil');
    expect(await holder()).toBe('Tenzin');
  });

  it('follows its holder to a stand-in and back, wherever the forwarder has gone', async () => {
    await withKavita();
    await office.setOfficer('anil', null);
    await handOver('kavita', 'sunita');
    expect(await holder()).toBe('Sunita');
    await handOver('sunita', 'tenzin');
    await handBack('sunita');
    expect(await holder()).toBe('Sunita');
    await handOver('sunita', 'tenzin');
    await handBack('kavita');
    await handBack('sunita');
    expect(await holder()).toBe('Kavita');
  });

  it('never goes to its applicant, nor where a clerk who is its applicant would send it', async () => {
    await withKavita();
    await handOver('kavita', 'sunita', { clerkId: await idOf('meera') });
    expect(await holder()).toBe('Kavita');
    await office.setOfficer('anil', 'meera');
    await handOver('kavita', 'meera');
    expect(await holder()).toBe('Anil');
    await handBack('kavita');
    expect(await holder()).toBe('Kavita');
  });
});
