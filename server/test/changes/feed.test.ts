import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { clearSpentRows } from '../../src/housekeeping.js';
import { DAY } from '../../src/durations.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour, useOffice } from '../support/office.js';

describeOnBoth('the change feed', (context) => {
  const office = useOffice(context);
  const { meera, ravi, anil } = office;
  const cursorOf = async (client: typeof meera) => (await client.read('/changes')).cursor;
  const poll = (client: typeof meera, cursor: string) => client.read(`/changes?since=${cursor}`);
  const date = (days: number) => new Date(Date.UTC(2027, 3, 1 + days)).toISOString().slice(0, 10);

  it('starts from now, and answers an idle poll in under 200 bytes', async () => {
    await meera.submit(leave('2027-04-01'));
    const start = await meera.read('/changes');
    expect(start).toMatchObject({ items: [], more: false, reset: false, today: '2027-03-10' });
    const idle = await meera.call('GET', `/changes?since=${start.cursor}`);
    expect(idle.body).toEqual(start);
    expect(idle.text.length).toBeLessThan(200);
  });

  it('gives applicant and approver each event in order, with the status that it left and no reasons', async () => {
    const start = await cursorOf(meera);
    await meera.cancel(await anil.approve(await meera.submit(leave('2027-04-01'))));
    await anil.decide(await meera.submit(tour('2027-04-02')), 'reject', 'Audit');
    await meera.remove(await meera.submit(tour('2027-04-03')));

    for (const [client, mine] of [
      [meera, true],
      [anil, false],
    ] as const) {
      const feed = await poll(client, start);
      expect(
        feed.items.map(
          ({ event, application }: any) => `${event}: ${application.status} ${application.label}`,
        ),
      ).toEqual([
        'submitted: pending Earned Leave',
        'approved: approved Earned Leave',
        'cancelled: cancelled Earned Leave',
        'submitted: pending Rohru',
        'rejected: rejected Rohru',
        'submitted: pending Rohru',
        'deleted: pending Rohru',
      ]);
      expect(new Set(feed.items.map((item: any) => item.mine))).toEqual(new Set([mine]));
      expect(JSON.stringify(feed)).not.toMatch(/Family function|Audit|Plans changed|Inspection/);
      expect((await poll(client, feed.cursor)).items).toEqual([]);
    }
  });

  it('shows a poller beside concurrent writers every event exactly once, in pages', async () => {
    const start = await cursorOf(anil);
    const [sent, seen]: string[][] = [[], []];
    let writing = true;
    const writers = [meera, ravi].flatMap((client) =>
      [0, 1, 2].map(async (lane) => {
        for (let day = lane; day < 105; day += 3) sent.push((await client.submit(tour(date(day)))).id);
      }),
    );
    const done = Promise.all(writers).finally(() => (writing = false));
    for (let cursor = start, again = true; again;) {
      await setImmediate();
      again = writing;
      const feed = await poll(anil, cursor);
      seen.push(...feed.items.map((item: any) => item.application.id));
      cursor = feed.cursor;
      again ||= feed.more;
    }
    await done;
    expect(seen.sort()).toEqual(sent.sort());

    const first = await poll(anil, start);
    const second = await poll(anil, first.cursor);
    expect([first.items.length, first.more, second.items.length, second.more]).toEqual([
      200,
      true,
      10,
      false,
    ]);
  });

  it("resets a cursor that is made up, or someone else's", async () => {
    await meera.submit(leave('2027-04-01'));
    const others = await cursorOf(anil);
    await meera.submit(leave('2027-04-02'));
    const cursor = await cursorOf(meera);
    for (const unknown of ['nonsense', '99.1', '99999999999999999999.1', '0.5', others]) {
      expect(await poll(meera, unknown)).toMatchObject({ items: [], reset: true, cursor });
    }
  });

  it('resets a cursor from before a restore, even once its position exists again', async () => {
    await meera.submit(leave('2027-04-01'));
    const beforeRestore = await cursorOf(meera);
    await office.sql('truncate changes, feed_heads');
    for (const day of [1, 2]) {
      await meera.submit(leave(date(day)));
      expect((await poll(meera, beforeRestore)).reset).toBe(true);
    }
  });

  it('resets only those who missed an event that has been cleared', async () => {
    const behind = await cursorOf(meera);
    await meera.submit(leave('2027-04-01'));
    const upToDate = await cursorOf(meera);
    office.wait(91 * DAY);
    await clearSpentRows(office.records());
    await meera.submit(leave('2027-07-01'));
    expect(await poll(meera, upToDate)).toMatchObject({ reset: false, items: [{ event: 'submitted' }] });
    expect(await poll(meera, behind)).toMatchObject({ reset: true, items: [] });
  });
});
