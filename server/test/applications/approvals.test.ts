import { expect, it } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour, useOffice } from '../support/office.js';

describeOnBoth('approvals and lists', (context) => {
  const office = useOffice(context);
  const { meera, ravi, anil, sunita, tenzin } = office;
  const idsOf = (items: any[]) => items.map((item) => (item.application ?? item).id);
  const listed = async (query: string, officer = anil) =>
    idsOf((await officer.read(`/approvals?${query}`)).items);

  async function submitDays(count: number) {
    const applications = [];
    for (let day = 10; day < 10 + count; day++)
      applications.push(await meera.submit(leave(`2027-04-${day}`)));
    return applications;
  }

  it("lists only an officer's own subordinates, by kind, earliest submitted first", async () => {
    const first = await ravi.submit(leave('2027-05-01'));
    office.wait(1000);
    const [second, journey] = [
      await meera.submit(leave('2027-04-01')),
      await meera.submit(tour('2027-04-05')),
    ];
    await tenzin.submit(leave('2027-04-01'));
    expect(await listed('kind=leave')).toEqual([first.id, second.id]);
    expect(await listed('kind=tour')).toEqual([journey.id]);
    expect(await anil.read('/me')).toMatchObject({
      isOfficer: true,
      counts: { pendingLeave: 0, pendingApprovals: 3, pendingLeaveApprovals: 2, pendingTourApprovals: 1 },
    });
    expect(await meera.read('/me')).toMatchObject({
      isOfficer: false,
      counts: { pendingLeave: 1, pendingTours: 1 },
    });
  });

  it('lists past decisions latest changed first, and finds any status by id', async () => {
    const [first, second] = await submitDays(2);
    await anil.approve(second);
    office.wait(1000);
    await anil.approve(first);
    expect(await listed('kind=leave')).toEqual([]);
    expect(await listed('kind=leave&status=approved')).toEqual([first.id, second.id]);
    expect(await listed(`kind=leave&id=${second.id}`)).toEqual([second.id]);
  });

  it('shows the balance of the years that the leave touches, net of it', async () => {
    await office.setOpening('meera', 'EL', 2027, 6);
    await office.setOpening('meera', 'EL', 2028, 15);
    await meera.submit(leave('2028-01-10', '2028-01-12'));
    const [{ balances, applicant }] = (await anil.read('/approvals?kind=leave')).items;
    expect(balances).toMatchObject([{ leaveTypeCode: 'EL', year: 2028, available: 12 }]);
    expect(applicant.name).toBe('Meera');
  });

  it("shows ten of the team's overlapping applications, and counts them all", async () => {
    const { id } = await ravi.submit(tour('2027-04-01', '2027-04-30'));
    const [rejected, approved, ...pending] = await submitDays(13);
    await anil.decide(rejected, 'reject', 'Audit');
    await anil.approve(approved);
    await meera.submit(leave('2027-05-01'));
    await tenzin.submit(leave('2027-04-05'));
    const [review] = (await anil.read(`/approvals?kind=tour&id=${id}`)).items;
    expect(idsOf(review.overlaps)).toEqual(idsOf([approved, ...pending]).slice(0, 10));
    expect(review).toMatchObject({ overlapTotal: 12, balances: [] });
  });

  async function threeOutInMarch() {
    await office.setOfficer('tenzin', 'anil');
    await office.sql(`update employees set office = 'Rohru' where employee_code = 'tenzin'`);
    await tenzin.submit(tour('2027-03-01', '2027-03-31'));
    await ravi.cancel(await anil.approve(await ravi.submit(leave('2027-03-07', '2027-03-13'))));
    return meera.submit(leave('2027-03-09', '2027-03-12'));
  }

  it("puts the applicant's own office first among overlaps, with days taken before a cancellation", async () => {
    const { id } = await threeOutInMarch();
    await ravi.submit(leave('2027-03-12'));
    expect((await anil.read(`/approvals?kind=leave&id=${id}`)).items[0]).toMatchObject({
      sameOffice: { approved: 1, pending: 0 },
      overlaps: [
        { applicantCode: 'ravi', status: 'cancelled', fromDate: '2027-03-07', toDate: '2027-03-09' },
        { applicantCode: 'ravi', status: 'pending' },
        { applicantCode: 'tenzin', office: 'Rohru' },
      ],
    });
  });

  it('lists who is away on a date, to their own officer alone', async () => {
    await threeOutInMarch();
    const away = async (query: string, officer = anil) =>
      (await officer.read(`/approvals?${query}`)).items
        .map(({ applicant }: any) => applicant.employeeCode)
        .sort();
    expect(await away('on=2027-03-09')).toEqual(['meera', 'ravi', 'tenzin']);
    expect(await away('on=2027-03-10&kind=leave')).toEqual(['meera']);
    expect(await away('on=2027-03-09&status=cancelled')).toEqual(['ravi']);
    expect(await away('on=2027-03-09', sunita)).toEqual([]);
  });

  it("filters an employee's list by status and id", async () => {
    const [first, second] = await submitDays(2);
    await anil.approve(first);
    const own = (query: string) => meera.read(`/leave-applications?${query}`);
    expect(await own('status=approved')).toMatchObject({ total: 1, items: [{ id: first.id }] });
    expect(await own(`id=${second.id}`)).toMatchObject({ total: 1, items: [second] });
  });

  it.each([
    ['/leave-applications?limit=2', meera, (ids: string[]) => ids.toReversed()],
    ['/approvals?kind=leave&limit=2', anil, (ids: string[]) => ids],
  ])('pages %s without skipping or repeating while others write', async (url, reader, inOrder) => {
    const expected = inOrder(idsOf(await submitDays(6)));
    let page = await reader.read(url);
    expect(page.total).toBe(6);
    const seen = idsOf(page.items);
    for (const id of seen) await meera.remove({ kind: 'leave', id, version: 1 });
    const added = await meera.submit(leave('2027-06-01'));
    while (page.nextCursor) {
      page = await reader.read(`${url}&cursor=${page.nextCursor}`);
      seen.push(...idsOf(page.items));
    }
    expect(seen.filter((id) => id !== added.id)).toEqual(expected);
  });
});
