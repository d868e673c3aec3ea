import { expect, it } from 'vitest';
import { reassignFrom } from '../../src/applications/reassign-from.js';
import { describeOnPostgres } from '../support/databases.js';
import { leave, tour, useOffice } from '../support/office.js';

describeOnPostgres('reassigning', (context) => {
  const office = useOffice(context);
  const { meera, ravi, anil, sunita } = office;
  const reassign = () => reassignFrom(office.records(), ' ANIL ');

  async function newsFor(person: typeof meera) {
    const { cursor } = await person.read('/changes');
    return async () =>
      (await person.read(`/changes?since=${cursor}`)).items.map(
        ({ event, cause }: any) => `${event} ${cause}`,
      );
  }

  it("moves one person's pending and unfinished leave after her transfer, and tells all three", async () => {
    const ended = await anil.approve(await meera.submit(leave('2027-03-01', '2027-03-09')));
    const running = await anil.approve(await meera.submit(leave('2027-03-10')));
    const pending = await meera.submit(leave('2027-04-01'));
    await ravi.submit(leave('2027-04-01'));
    await office.setOfficer('meera', 'sunita');
    expect((await sunita.decide(pending, 'approve')).status).toBe(404);
    const [toMeera, toAnil, toSunita] = await Promise.all([meera, anil, sunita].map(newsFor));

    expect(await reassign()).toEqual({
      moved: ['meera, leave 10 Mar 2027: moved to Sunita.', 'meera, leave 1 Apr 2027: moved to Sunita.'],
      left: [],
    });
    expect(await toAnil()).toEqual(['deleted reassigned', 'deleted reassigned']);
    expect(await toSunita()).toEqual(['approved reassigned', 'submitted reassigned']);
    expect(await toMeera()).toEqual(await toSunita());
    expect((await meera.read('/leave-applications')).items).toMatchObject([
      { id: pending.id, version: 2, approver: { name: 'Sunita' }, reassignedAt: expect.any(String) },
      { id: running.id, approver: { name: 'Sunita' }, decidedBy: { name: 'Anil' } },
      { id: ended.id, approver: { name: 'Anil' }, reassignedAt: null },
    ]);
    expect((await anil.read('/me')).counts.pendingApprovals).toBe(1);
    expect((await anil.decide(pending, 'approve')).status).toBe(404);
    await sunita.approve({ ...pending, version: 2 });
    expect(await meera.balance()).toMatchObject({ used: 11, pending: 0 });
    expect(await reassign()).toEqual({ moved: [], left: [] });
  });

  it('names what has nobody to go to', async () => {
    await meera.submit(tour('2027-04-01', '2027-04-02'));
    await office.setActive('anil', false);
    expect((await reassign()).left).toEqual([
      'meera, tour 1–2 Apr 2027: not moved, as the applicant has no active reporting officer.',
    ]);
    await expect(reassignFrom(office.records(), 'nobody')).rejects.toThrow(
      'No employee has the code "nobody".',
    );
  });

  it('leaves someone an officer for as long as an application waits for them', async () => {
    await meera.submit(leave('2027-04-01'));
    for (const code of ['meera', 'ravi']) await office.setOfficer(code, 'sunita');
    expect((await anil.read('/me')).isOfficer).toBe(true);
    await reassign();
    expect((await anil.read('/me')).isOfficer).toBe(false);
  });
});
