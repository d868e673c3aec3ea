import { describe, expect, it } from 'vitest';
import { hasPostgres } from '../support/databases.js';
import { actions, applyForLeave, desk, get } from './rig/client.js';
import { march, outcomeOf, tally, usePair } from './rig/racing.js';

const ROUNDS = Array.from({ length: 8 }, (_, round) => round);

describe.skipIf(!hasPostgres)("races with the clerk's corrections and handovers", () => {
  const { done, hire, hireTwo, hireClerk, race, duel, balanceOf, applicationsOf } = usePair();

  it.each([
    ['the same dates', march(11), march(15), 'overlap'],
    ['the same days', '2027-01-01', '2027-01-16', 'insufficient-balance'],
  ])('gives %s to a recording or to an application', async (_, fromDate, toDate, refusal) => {
    const clerk = await hireClerk();
    for (const round of ROUNDS) {
      const { applicant } = await hireTwo();
      const replies = await duel(round, [
        desk.record(clerk, applicant, fromDate, toDate),
        applyForLeave(applicant, march(15), march(19)),
      ]);
      expect(tally(replies)).toEqual({ 201: 1, [`422 ${refusal}`]: 1 });
      const [{ days }] = await applicationsOf(applicant);
      expect(await balanceOf(applicant)).toMatchObject({ available: 20 - days });
    }
  });

  it('records once under a key that is sent to both processes', async () => {
    const [{ applicant }, clerk] = [await hireTwo(), await hireClerk()];
    const call = { ...desk.record(clerk, applicant, march(11), march(15)), key: 'one' };
    expect(tally(await race(Array(4).fill(call)))).toEqual({ 201: 4 });
    expect(await balanceOf(applicant)).toMatchObject({ used: 5 });
  });

  it('restores the days of one of a correction and a cancellation', async () => {
    const clerk = await hireClerk();
    for (const round of ROUNDS) {
      const { applicant } = await hireTwo();
      const approved = await done(desk.record(clerk, applicant, '2027-03-06', march(15)));
      const replies = await duel(round, [
        desk.correct(clerk, approved, '2027-03-08'),
        actions.cancel(applicant, approved),
      ]);
      expect(tally(replies)).toEqual({ 200: 1, '409 changed': 1 });
      expect(await balanceOf(applicant)).toMatchObject({ used: replies[0].status === 200 ? 2 : 4 });
    }
  });

  it('leaves nothing with an officer whose staff apply, and who approves, during the handover', async () => {
    const clerk = await hireClerk();
    for (const round of ROUNDS) {
      const { applicant, officer } = await hireTwo();
      const standIn = await hire();
      const pending = await done(applyForLeave(applicant, march(11), march(12)));
      const rival =
        round < 4 ? applyForLeave(applicant, march(15), march(19)) : actions.approve(officer, pending);
      const [handover, reply] = await duel(round, [desk.handOver(clerk, officer, standIn), rival]);

      expect(outcomeOf(handover)).toBe(201);
      expect(round < 4 ? [201] : [200, '404 not-found']).toContain(outcomeOf(reply));
      for (const { approverId } of await applicationsOf(applicant)) expect(approverId).toBe(standIn.id);
      expect(await balanceOf(applicant)).toMatchObject({ used: reply.status === 200 ? 2 : 0 });
    }
  });

  it('keeps an application with its officer through two handovers at once, and two handings back', async () => {
    const [{ applicant, officer }, clerks] = [await hireTwo(), [await hireClerk(), await hireClerk()]];
    const standIns = [await hire(), await hire()];
    await done(applyForLeave(applicant, march(15), march(19)));

    const handovers = await race(
      clerks.map((clerk, index) => desk.handOver(clerk, officer, standIns[index])),
    );
    const { reportingOfficer } = await done(get(applicant, '/me'));
    expect(await applicationsOf(applicant)).toMatchObject([{ approverId: reportingOfficer.id, version: 2 }]);

    const { body } = handovers[standIns.findIndex(({ id }) => id === reportingOfficer.id)];
    expect(tally(await race(clerks.map((clerk) => desk.handBack(clerk, body))))).toEqual({ 200: 2 });
    expect(await applicationsOf(applicant)).toMatchObject([{ approverId: officer.id, version: 3 }]);
  });
});
