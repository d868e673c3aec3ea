import { expect, it } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour, useOffice } from '../support/office.js';

describeOnBoth('submitting', (context) => {
  const office = useOffice(context);
  const { meera, anil } = office;
  const refusal = async (request: object) => (await meera.apply(request)).body;
  const statuses = (replies: any[]) => replies.map(({ status }) => status).sort();
  const casual = { leaveTypeCode: 'CL' };

  it('refuses a date outside the service', async () => {
    await office.sql(
      `update employees set joined_on = '2027-03-01', left_on = '2027-04-30' where name = 'Meera'`,
    );
    expect(await refusal(leave('2027-02-28', '2027-03-01'))).toMatchObject({
      faults: { fromDate: { code: 'too-early', date: '2027-03-01' } },
      detail: 'The first day cannot be earlier than 1 Mar 2027, the first day of service.',
    });
    expect((await refusal(tour('2027-04-30', '2027-05-01'))).detail).toBe(
      'The last day cannot be later than 30 Apr 2027, the last day of service.',
    );
    await meera.submit(tour('2027-03-01', '2027-04-30'));
  });

  it('takes no number for a refusal or a repeat', async () => {
    const once = () => meera.apply(leave('2027-03-15'), { 'idempotency-key': 'once' });
    const first = Number((await once()).body.number.slice(2));
    await once();
    await refusal(leave('2027-03-15'));
    await refusal(leave('2027-04-01', '2027-06-01'));
    expect((await meera.submit(leave('2027-03-16'))).number).toBe(`L-${first + 1}`);
  });

  it('refuses more days than are available', async () => {
    await meera.submit(leave('2027-03-15', '2027-03-19'));
    expect(await refusal(leave('2027-04-01', '2027-04-26'))).toEqual({
      status: 422,
      code: 'insufficient-balance',
      detail: 'Insufficient balance: 25 days available.',
      available: 25,
      year: 2027,
    });
  });

  it('counts undecided applications against the balance', async () => {
    await office.setOpening('meera', 'CL', 2027, 3);
    for (const day of [15, 16, 17]) await meera.submit(leave(`2027-03-${day}`, undefined, casual));
    const { detail } = await refusal(leave('2027-03-18', undefined, casual));
    expect(detail).toBe('Insufficient balance: 0 days available.');
  });

  it('takes nothing from one year when the next has no balance', async () => {
    expect(await refusal(leave('2027-12-30', '2028-01-02'))).toMatchObject({ available: 0, year: 2028 });
    expect((await meera.balance()).available).toBe(30);
  });

  it('frees rejected dates, and names the approved leave that is in the way', async () => {
    await anil.decide(await meera.submit(leave('2027-03-15', '2027-03-16')), 'reject', 'Audit');
    const { id } = await anil.approve(await meera.submit(leave('2027-03-22', '2027-03-23')));
    await meera.submit(leave('2027-03-15', '2027-03-16'));
    expect(await refusal(leave('2027-03-23', '2027-03-24'))).toMatchObject({
      code: 'overlap',
      detail: 'These dates overlap your approved leave (Earned Leave, 22–23 Mar 2027).',
      conflict: { id, kind: 'leave', applicantName: 'Meera', label: 'Earned Leave' },
    });
  });

  it("lets leave and tours block each other's dates, naming the earliest", async () => {
    await meera.submit(tour('2027-04-14'));
    await anil.approve(await meera.submit(leave('2027-04-10', '2027-04-12')));
    expect((await refusal(tour('2027-04-11', '2027-04-14'))).conflict.kind).toBe('leave');
    expect((await refusal(leave('2027-04-13', '2027-04-14'))).conflict).toMatchObject({ label: 'Rohru' });
  });

  it.each([
    ['missing', () => office.setOfficer('meera', null)],
    ['the applicant', () => office.setOfficer('meera', 'meera')],
    ['inactive', () => office.setActive('anil', false)],
  ])('refuses when the reporting officer is %s', async (_, arrange) => {
    await arrange();
    for (const request of [leave('2027-03-15'), tour('2027-03-15')]) {
      expect((await refusal(request)).detail).toBe('No reporting officer assigned.');
    }
    expect((await meera.read('/me')).reportingOfficer).toBeNull();
  });

  it('goes back 30 days from today in India, and no further', async () => {
    office.setTime('2027-03-09T18:30:00Z');
    expect((await meera.read('/me')).today).toBe('2027-03-10');
    expect((await refusal(tour('2027-02-07'))).fields.fromDate).toContain('8 Feb 2027');
    await meera.submit(leave('2027-02-08'));
  });

  it('reports the first rule broken: type, dates, half day, maximum, officer', async () => {
    await office.setOfficer('meera', null);
    const faults = async (request: object) => Object.keys((await refusal(request)).fields);
    expect(await faults(leave('2027-03-15', '2027-03-14', { leaveTypeCode: 'XX' }))).toEqual([
      'leaveTypeCode',
    ]);
    expect(await faults(leave('2027-03-15', '2027-03-14', { halfDay: true }))).toEqual(['toDate']);
    expect(await faults(leave('2027-03-15', '2027-03-15', { halfDay: true }))).toEqual(['halfDay']);
    expect(await refusal(leave('2027-03-15', '2027-03-30', casual))).toMatchObject({ maximum: 5 });
    expect((await refusal(leave('2027-03-15', '2027-05-30'))).code).toBe('no-reporting-officer');
  });

  it('stores one of twenty identical submissions sent at once', async () => {
    const replies = await Promise.all(Array.from({ length: 20 }, () => meera.apply(leave('2027-03-15'))));
    expect(statuses(replies)).toEqual([201, ...Array(19).fill(422)]);
  });

  it('accepts four of eight five-day applications against twenty days', async () => {
    await office.setOpening('meera', 'EL', 2027, 20);
    const months = ['04', '05', '06', '07', '08', '09', '10', '11'];
    const replies = await Promise.all(
      months.map((month) => meera.apply(leave(`2027-${month}-01`, `2027-${month}-05`))),
    );
    expect(statuses(replies)).toEqual([201, 201, 201, 201, 422, 422, 422, 422]);
    expect((await meera.balance()).available).toBe(0);
  });

  it('lets only one of a withdrawal and an approval succeed', async () => {
    const application = await meera.submit(leave('2027-03-15'));
    await anil.read('/me');
    const [removal, approval] = await Promise.all([
      meera.remove(application),
      anil.decide(application, 'approve'),
    ]);
    expect([
      [204, 409],
      [409, 200],
    ]).toContainEqual([removal.status, approval.status]);
    expect(await meera.balance()).toMatchObject({ pending: 0, used: approval.status === 200 ? 1 : 0 });
  });

  it('has the database itself refuse overlapping dates', async () => {
    await meera.submit(leave('2027-03-15'));
    await meera.submit(tour('2027-03-16'));
    const overlap = office.sql(`update applications set from_date = '2027-03-15'`);
    await expect(overlap).rejects.toThrow('applications_never_overlap');
  });

  const key = (value: string) => ({ 'idempotency-key': value });

  it('answers a repeat of each write with its first reply, and does it once', async () => {
    async function twice(send: () => Promise<any>) {
      const [first, concurrent] = await Promise.all([send(), send()]);
      const before = await office.written();
      for (const repeat of [concurrent, await send()]) {
        expect([repeat.status, repeat.text]).toEqual([first.status, first.text]);
      }
      expect(first.status).toBeLessThan(300);
      expect(await office.written()).toEqual(before);
      return first.body;
    }
    const submitted = await twice(() => meera.apply(leave('2027-03-15'), key('one')));
    const approved = await twice(() => anil.decide(submitted, 'approve', undefined, key('one')));
    await twice(() => meera.cancel(approved, key('two')));
    const journey = await meera.submit(tour('2027-03-20'));
    await twice(() => meera.remove(journey, key('three')));
    expect((await meera.apply(leave('2027-03-15'), key('one'))).body).toEqual(submitted);
  });

  it('refuses a key that comes back with other content, but not one that was only refused', async () => {
    expect((await meera.apply(leave('2027-03-15', '2027-05-15'), key('one'))).status).toBe(422);
    const { body } = await meera.apply(leave('2027-03-15'), key('one'));
    expect((await meera.apply(leave('2027-03-16'), key('one'))).body.code).toBe('key-reused');
    expect((await meera.remove(body, key('one'))).body.code).toBe('key-reused');
  });

  it("gives one key to only one of an officer's simultaneous decisions", async () => {
    const applications = [
      await meera.submit(leave('2027-03-15')),
      await office.ravi.submit(leave('2027-03-15')),
    ];
    const replies = await Promise.all(
      applications.map((one) => anil.decide(one, 'approve', undefined, key('one'))),
    );
    expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual(['approved', 'key-reused']);
  });
});
