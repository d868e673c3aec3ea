import { expect, it } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour, useOffice } from '../support/office.js';

describeOnBoth('the cycle', (context) => {
  const office = useOffice(context);
  const { meera, anil } = office;
  const ledger = async (year = 2027) =>
    (await meera.read(`/leave-balances/EL/ledger?year=${year}`)).items.map((item: any) => [
      item.kind,
      item.change,
    ]);
  const approved = async (request: object) => anil.approve(await meera.submit(request));

  it('shows the opening balance as available before any application', async () => {
    expect(await meera.balance()).toMatchObject({ opening: 30, used: 0, pending: 0, available: 30 });
    expect(await meera.read('/leave-balances/EL/ledger')).toMatchObject({
      opening: 30,
      openingParts: [{ kind: 'stated', days: 30 }],
      items: [],
    });
  });

  it('reserves the days and sends the application to the reporting officer', async () => {
    const application = await meera.submit(
      leave('2027-03-15', '2027-03-19', { contact: ' +91 94180-12345 ' }),
    );
    expect(application).toMatchObject({
      status: 'pending',
      version: 1,
      days: 5,
      leaveTypeName: 'Earned Leave',
      contact: '+91 94180-12345',
      leaveAddress: null,
      approver: { name: 'Anil' },
      createdAt: '2027-03-10T04:30:00.000Z',
    });
    expect(await meera.balance()).toMatchObject({ pending: 5, available: 25 });
    expect((await meera.read('/leave-applications')).items).toEqual([application]);
    expect((await anil.read('/approvals?kind=leave')).items).toMatchObject([{ application }]);
  });

  it('releases the days of a deleted application, and keeps only its ledger rows and dates', async () => {
    const application = await meera.submit(leave('2027-03-15', '2027-03-19', { leaveAddress: 'Kullu' }));
    expect((await meera.remove(application)).status).toBe(204);
    expect(await meera.balance()).toMatchObject({ pending: 0, available: 30 });
    expect(await meera.read('/leave-applications')).toEqual({ items: [], total: 0, nextCursor: null });
    expect((await anil.read(`/approvals?kind=leave&id=${application.id}`)).items).toEqual([]);
    expect((await meera.read('/leave-balances/EL/ledger')).items).toMatchObject([
      { kind: 'release', change: 5, fromDate: '2027-03-15', toDate: '2027-03-19' },
      { kind: 'reserve', change: -5, applicationId: application.id },
    ]);
    expect(JSON.stringify(await office.written())).not.toMatch(/Family function|Kullu/);
    await meera.submit(leave('2027-03-15', '2027-03-19'));
  });

  it('turns reserved days into used ones on approval, which needs no remarks', async () => {
    const application = await approved(leave('2027-03-15', '2027-03-19'));
    expect(application).toMatchObject({ status: 'approved', version: 2, remarks: null });
    expect((await meera.read('/leave-applications')).items).toEqual([application]);
    expect(await meera.balance()).toMatchObject({ used: 5, pending: 0, available: 25 });
    expect(await ledger()).toEqual([
      ['debit', -5],
      ['release', 5],
      ['reserve', -5],
    ]);
  });

  it('rejects only with remarks, and then releases the days', async () => {
    const application = await meera.submit(leave('2027-03-15', '2027-03-19'));
    expect((await anil.decide(application, 'reject', '  ')).body.fields).toHaveProperty('remarks');
    const { body } = await anil.decide(application, 'reject', 'लेखा परीक्षा है');
    expect(body).toMatchObject({ status: 'rejected', remarks: 'लेखा परीक्षा है' });
    expect(await meera.balance()).toMatchObject({ used: 0, pending: 0, available: 30 });
    expect((await meera.cancel(body)).body).toMatchObject({ code: 'changed', current: body });
  });

  it('restores every day of a leave cancelled before it starts, which is final', async () => {
    const { body } = await meera.cancel(await approved(leave('2027-03-11', '2027-03-15')));
    expect(body).toMatchObject({ status: 'cancelled', daysRestored: 5, cancelReason: 'Plans changed' });
    expect((await meera.read('/leave-applications')).items).toEqual([body]);
    expect(await meera.balance()).toMatchObject({ used: 0, available: 30 });
    expect((await meera.remove(body)).status).toBe(409);
    expect((await meera.cancel(body)).status).toBe(409);
  });

  it('restores from today once a leave has started, and keeps the days taken blocked', async () => {
    const { body } = await meera.cancel(await approved(leave('2027-03-08', '2027-03-12')));
    expect(body.daysRestored).toBe(3);
    expect(await meera.balance()).toMatchObject({ used: 2, available: 28 });
    expect((await meera.apply(leave('2027-03-09'))).body.conflict.status).toBe('cancelled');
    await meera.submit(leave('2027-03-10', '2027-03-12'));
  });

  it('allows cancelling until midnight in India on the last day', async () => {
    const application = await approved(leave('2027-03-10', '2027-03-11'));
    office.setTime('2027-03-12T00:00:00+05:30');
    expect((await meera.cancel(application)).body).toMatchObject({ status: 422, code: 'already-ended' });
    office.setTime('2027-03-11T23:59:59+05:30');
    expect((await meera.cancel(application)).body.daysRestored).toBe(1);
  });

  it('charges each day to its own year, and restores it there', async () => {
    await office.setOpening('meera', 'EL', 2028, 15);
    const application = await approved(leave('2027-12-29', '2028-01-02'));
    expect([(await meera.balance()).used, (await meera.balance('EL', 2028)).used]).toEqual([3, 2]);
    office.setTime('2027-12-31T12:00:00+05:30');
    expect((await meera.cancel(application)).body.daysRestored).toBe(3);
    expect([(await ledger())[0], (await ledger(2028))[0]]).toEqual([
      ['restore', 1],
      ['restore', 2],
    ]);
    expect([(await meera.balance()).used, (await meera.balance('EL', 2028)).used]).toEqual([2, 0]);
  });

  it('counts a half day as 0.5, both ways', async () => {
    const application = await approved(
      leave('2027-03-15', '2027-03-15', { leaveTypeCode: 'CL', halfDay: true }),
    );
    expect(await meera.balance('CL')).toMatchObject({ used: 0.5, available: 7.5 });
    expect((await meera.cancel(application)).body.daysRestored).toBe(0.5);
    expect((await meera.balance('CL')).available).toBe(8);
  });

  it('keeps used and pending apart', async () => {
    await approved(leave('2027-03-15', '2027-03-15', { leaveTypeCode: 'CL' }));
    await meera.submit(leave('2027-03-22', '2027-03-24', { leaveTypeCode: 'CL' }));
    expect(await meera.balance('CL')).toMatchObject({ used: 1, pending: 3, available: 4 });
  });

  it('gives one figure in the balance, the ledger and the review', async () => {
    await approved(leave('2027-03-15', '2027-03-18'));
    await meera.submit(leave('2027-03-22', '2027-03-23'));
    const fromLedger = (await ledger()).reduce((sum: number, [, change]: any) => sum + change, 30);
    const [review] = (await anil.read('/approvals?kind=leave')).items;
    expect([(await meera.balance()).available, fromLedger, review.balances[0].available]).toEqual([
      24, 24, 24,
    ]);
  });

  it('tells an officer who approves a deleted application that it was withdrawn', async () => {
    const application = await meera.submit(leave('2027-03-15'));
    await meera.remove(application);
    const { body } = await anil.decide(application, 'approve');
    expect(body).toMatchObject({ status: 409, detail: 'This application has changed', current: null });
    expect((await meera.balance()).used).toBe(0);
  });

  it('shows the record as it now is to an employee who deletes too late', async () => {
    const application = await meera.submit(leave('2027-03-15'));
    const current = await anil.approve(application);
    expect((await meera.remove(application)).body).toMatchObject({ status: 409, current });
  });

  it('still decides when the opening has dropped below what is reserved', async () => {
    const application = await meera.submit(leave('2027-03-15', '2027-03-19'));
    await office.setOpening('meera', 'EL', 2027, 2);
    expect((await meera.apply(leave('2027-04-01'))).body.detail).toBe(
      'Insufficient balance: 0 days available.',
    );
    await anil.approve(application);
    expect(await meera.balance()).toMatchObject({ used: 5, available: -3 });
  });

  it('lists balances from last year on, and has no ledger where there is no balance', async () => {
    for (const year of [2025, 2026, 2028]) await office.setOpening('meera', 'HPL', year, 20);
    const { items } = await meera.read('/leave-balances');
    expect(items.map((item: any) => `${item.year} ${item.leaveTypeCode}`)).toEqual([
      '2026 HPL',
      '2027 CL',
      '2027 EL',
      '2028 HPL',
    ]);
    expect((await meera.call('GET', '/leave-balances/HPL/ledger')).status).toBe(404);
    await office.sql('delete from opening_balances');
    expect(await meera.read('/leave-balances')).toEqual({ items: [], leaveTypes: [], holidays: [] });
  });

  it('takes a tour through the same states without touching a balance', async () => {
    const application = await approved(tour('2027-03-15', '2027-03-17', { estimatedCost: 0 }));
    expect(application).toMatchObject({ kind: 'tour', days: 3, estimatedCost: 0, status: 'approved' });
    expect((await meera.cancel({ ...application, kind: 'leave' })).status).toBe(404);
    const { body: cancelled } = await meera.cancel(application);
    expect((await meera.remove(await meera.submit(tour('2027-03-16')))).status).toBe(204);
    expect((await meera.read('/tour-applications')).items).toEqual([cancelled]);
    expect((await meera.read('/leave-applications')).items).toEqual([]);
    expect(await office.sql('select from balance_ledger union all select from leave_usage')).toEqual([]);
  });
});
