import { describe, expect, it } from 'vitest';
import { hasPostgres } from '../support/databases.js';
import { actions, applyForLeave, applyForTour, followFeed, type Call } from './rig/client.js';
import { personnelSystem, type Employee } from './rig/personnel.js';
import { march, tally, usePair } from './rig/racing.js';

const ROUNDS = Array.from({ length: 20 }, (_, round) => round);
const fiveDays = (who: Employee) => applyForLeave(who, march(15), march(19));
const eightWeeks = (who: Employee) =>
  [4, 5, 6, 7].flatMap((month) =>
    [1, 2].map((tens) => applyForLeave(who, `2027-0${month}-${tens}0`, `2027-0${month}-${tens}4`)),
  );

describe.skipIf(!hasPostgres)('races across two server processes', () => {
  const { pair, done, hire, hireTwo, race, duel, balanceOf, applicationsOf } = usePair();

  it('stores one of 20 identical submissions', async () => {
    const { applicant } = await hireTwo();
    expect(tally(await race(Array(20).fill(fiveDays(applicant))))).toEqual({ 201: 1, '422 overlap': 19 });
    expect(await applicationsOf(applicant)).toHaveLength(1);
    expect(await balanceOf(applicant)).toMatchObject({ pending: 5, available: 15 });
  });

  it('accepts four of eight 5-day applications against 20 days', async () => {
    const { applicant } = await hireTwo();
    expect(tally(await race(eightWeeks(applicant)))).toEqual({ 201: 4, '422 insufficient-balance': 4 });
    expect(await applicationsOf(applicant)).toHaveLength(4);
    expect(await balanceOf(applicant)).toMatchObject({ pending: 20, available: 0 });
  });

  it.each(['delete', 'reject'] as const)('lets one of approve and %s succeed', async (rival) => {
    for (const round of ROUNDS) {
      const { applicant, officer } = await hireTwo();
      const pending = await done(fiveDays(applicant));
      const replies = await duel(round, [
        actions.approve(officer, pending),
        actions[rival](rival === 'delete' ? applicant : officer, pending),
      ]);
      const approved = replies[0].status === 200;
      const [winner, loser] = approved ? replies : replies.toReversed();
      expect(winner.status).toBe(approved || rival === 'reject' ? 200 : 204);
      expect(loser).toMatchObject({ status: 409, body: { code: 'changed', current: winner.body } });
      expect(await applicationsOf(applicant)).toEqual(winner.body ? [winner.body] : []);
      expect(await balanceOf(applicant)).toMatchObject({ pending: 0, used: approved ? 5 : 0 });
    }
  });

  it('stores one of a leave and a tour that share a date', async () => {
    for (const round of ROUNDS) {
      const { applicant } = await hireTwo();
      const replies = await duel(round, [fiveDays(applicant), applyForTour(applicant, march(19), march(21))]);
      const [winner, loser] = replies.toSorted((a, b) => a.status - b.status);
      expect(loser).toMatchObject({
        status: 422,
        body: { code: 'overlap', conflict: { id: winner.body.id } },
      });
      expect(await applicationsOf(applicant)).toEqual([winner.body]);
      expect(await balanceOf(applicant)).toMatchObject({ pending: winner.body.kind === 'leave' ? 5 : 0 });
    }
  });

  it('restores the days once for several cancellations', async () => {
    const { applicant, officer } = await hireTwo();
    const approved = await done(actions.approve(officer, await done(fiveDays(applicant))));
    const replies = await race(Array(6).fill(actions.cancel(applicant, approved)));
    expect(tally(replies)).toEqual({ 200: 1, '409 changed': 5 });
    expect(await balanceOf(applicant)).toMatchObject({ used: 0, available: 20 });
  });

  it('never deadlocks two people who report to each other', async () => {
    const { applicant: one, officer: other } = await hireTwo();
    await personnelSystem(pair.database).transfer(other, one.id);
    const news = await followFeed(pair.servers[0], one);
    for (const round of ROUNDS) {
      const pending = await duel(round, [fiveDays(one), fiveDays(other)]);
      const approved = await duel(round, [
        actions.approve(other, pending[0].body),
        actions.approve(one, pending[1].body),
      ]);
      const cancelled = await duel(round, [
        actions.cancel(one, approved[0].body),
        actions.cancel(other, approved[1].body),
      ]);
      expect(tally([...pending, ...approved, ...cancelled])).toEqual({ 201: 2, 200: 4 });
    }
    expect(await news()).toHaveLength(ROUNDS.length * 6);
  });

  it('gives one effect and one reply to a key sent to both processes, for each kind of write', async () => {
    const { applicant, officer } = await hireTwo();
    const news = await followFeed(pair.servers[0], officer);
    async function once(key: string, status: number, call: Call) {
      const replies = await race(Array(6).fill({ ...call, key }));
      expect(replies).toEqual(Array(6).fill({ status, body: replies[0].body }));
      return replies[0].body;
    }
    await once('b', 204, actions.delete(applicant, await once('a', 201, fiveDays(applicant))));
    const approved = await once(
      'd',
      200,
      actions.approve(officer, await once('c', 201, fiveDays(applicant))),
    );
    expect(await balanceOf(applicant)).toMatchObject({ pending: 0, used: 5 });
    await once('e', 200, actions.cancel(applicant, approved));
    const events = (await news()).map(({ event }) => event);
    expect(events).toEqual(['submitted', 'deleted', 'submitted', 'approved', 'cancelled']);
  });

  it("takes one of an officer's two decisions under one key, and leaves the other pending", async () => {
    for (const round of ROUNDS) {
      const officer = await hire();
      const applicants = [await hire(officer), await hire(officer)];
      const pending = await Promise.all(applicants.map((who) => done(fiveDays(who))));
      const calls = pending.map((application) => ({ ...actions.approve(officer, application), key: 'one' }));
      const replies = await duel(round, calls);
      expect(tally(replies)).toEqual({ 200: 1, '422 key-reused': 1 });
      const balances = await Promise.all(applicants.map((who) => balanceOf(who)));
      expect(balances).toMatchObject(
        replies.map(({ status }) => (status === 200 ? { used: 5 } : { pending: 5 })),
      );
    }
  });
});

describe.skipIf(!hasPostgres)('the same race with the lock on the applicant taken out', () => {
  const { hireTwo, race, balanceOf } = usePair([
    'server/src/database/locks.ts',
    '`pg_advisory_xact_lock(',
    '`least(',
  ]);

  it('overdraws the balance, so these races do collide', async () => {
    const { applicant } = await hireTwo();
    await race([
      applyForLeave(applicant, march(11), march(25)),
      applyForLeave(applicant, '2027-04-11', '2027-04-25'),
    ]);
    expect(await balanceOf(applicant)).toMatchObject({ available: -10 });
  });
});
