import { describe, expect, it } from 'vitest';
import { hasPostgres } from '../support/databases.js';
import { actions, applyForLeave, desk, get, type Call } from './rig/client.js';
import type { Employee } from './rig/personnel.js';
import { march, outcomeOf, tally, usePair } from './rig/racing.js';

const ROUNDS = Array.from({ length: 6 }, (_, round) => round);

const forward = (who: Employee, { id, version }: any): Call => ({
  ...get(who, `/approvals/${id}/forward`),
  method: 'POST',
  body: { version },
});

describe.skipIf(!hasPostgres)('races with a forwarding', () => {
  const { done, hire, hireClerk, duel, balanceOf, applicationsOf } = usePair();

  /** Five days are pending with `officer`, who reports to `higher`. */
  async function line() {
    const higher = await hire();
    const officer = await hire(higher);
    const applicant = await hire(officer);
    return {
      higher,
      officer,
      applicant,
      pending: await done(applyForLeave(applicant, march(15), march(19))),
    };
  }

  it.each(['delete', 'approve', 'reject'] as const)('lets one of forward and %s succeed', async (rival) => {
    for (const round of ROUNDS) {
      const { higher, officer, applicant, pending } = await line();
      const replies = await duel(round, [
        forward(officer, pending),
        actions[rival](rival === 'delete' ? applicant : officer, pending),
      ]);
      const forwarded = replies[0].status === 200;
      const [winner, loser] = forwarded ? replies : replies.toReversed();
      expect(loser).toMatchObject({ status: 409, body: { code: 'changed', current: winner.body } });
      expect(await applicationsOf(applicant)).toEqual(winner.body ? [winner.body] : []);
      expect((await done(get(higher, '/approvals?kind=leave'))).total).toBe(forwarded ? 1 : 0);
      expect(await balanceOf(applicant)).toMatchObject({
        pending: forwarded ? 5 : 0,
        used: !forwarded && rival === 'approve' ? 5 : 0,
      });
    }
  });

  it('leaves nothing with a higher officer who is just being handed over, and brings it back to them', async () => {
    const clerk = await hireClerk();
    for (const round of ROUNDS) {
      const [{ higher, officer, applicant, pending }, standIn] = [await line(), await hire()];
      const replies = await duel(round, [desk.handOver(clerk, higher, standIn), forward(officer, pending)]);
      expect(tally(replies)).toEqual({ 200: 1, 201: 1 });
      expect(await applicationsOf(applicant)).toMatchObject([{ approverId: standIn.id, forwards: [{}] }]);
      await done(desk.handBack(clerk, replies[0].body));
      expect(await applicationsOf(applicant)).toMatchObject([{ approverId: higher.id }]);
    }
  });

  it('sends it up or to the stand-in when its forwarder is being handed over', async () => {
    const clerk = await hireClerk();
    for (const round of ROUNDS) {
      const [{ higher, officer, applicant, pending }, standIn] = [await line(), await hire()];
      const [handover, reply] = await duel(round, [
        desk.handOver(clerk, officer, standIn),
        forward(officer, pending),
      ]);
      expect(outcomeOf(handover)).toBe(201);
      expect([200, '404 not-found']).toContain(outcomeOf(reply));
      const holder = reply.status === 200 ? higher : standIn;
      expect(await applicationsOf(applicant)).toMatchObject([{ approverId: holder.id, version: 2 }]);
    }
  });
});
