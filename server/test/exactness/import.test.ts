import { describe, expect, it } from 'vitest';
import type { Database } from '../../src/database/database.js';
import { reassignFrom } from '../../src/applications/reassign-from.js';
import { hasPostgres } from '../support/databases.js';
import { actions, applyForLeave, send, succeed } from './rig/client.js';
import { personnelSystem, type Employee } from './rig/personnel.js';
import { march, outcomeOf, usePair } from './rig/racing.js';
import { behindLock } from './rig/waiting.js';
import { createWriter } from './rig/writer.js';

/** Rewrites each person's row and opening, and the leave type. */
async function importOver(database: Database, reportsTo: [Employee, Employee][], opening: number) {
  const { load, rowOf } = personnelSystem(database);
  const records = reportsTo.flatMap(([{ code }, officer]) => [
    { ...rowOf({ code, name: code, office: `Range ${opening}` }), reporting_officer_code: officer.code },
    { employee_code: code, leave_type: 'EL', year: 2027, opening },
  ]);
  const type = { code: 'EL', name: `Earned Leave ${opening}`, allows_half_day: 'no' };
  expect(await load([...records, type], new Date(march(10)))).toMatchObject({ changed: records.length + 1 });
}

describe.skipIf(!hasPostgres)("writes during the office's commands", () => {
  const { pair, done, hire, hireTwo, balanceOf, applicationsOf } = usePair();

  it('go by the old records until an import commits, and by the new ones after', async () => {
    const { applicant, officer } = await hireTwo();
    const successor = await hire();
    async function wholeCycle() {
      await done(actions.delete(applicant, await done(applyForLeave(applicant, march(11), march(30)))));
      const toCancel = await done(applyForLeave(applicant, march(11), march(30)));
      await done(actions.cancel(applicant, await done(actions.approve(officer, toCancel))));
      await done(actions.approve(officer, await done(applyForLeave(applicant, march(15), march(19)))));
      expect(await balanceOf(applicant)).toMatchObject({ opening: 20, used: 5 });
    }
    const pausedBeforeCommit: Database = {
      ...pair.database,
      transaction: (work) => pair.database.transaction((on) => work(on).finally(wholeCycle)),
    };

    await importOver(
      pausedBeforeCommit,
      [
        [applicant, successor],
        [officer, successor],
      ],
      7,
    );

    expect(await balanceOf(applicant)).toMatchObject({ opening: 7, used: 5, available: 2 });
    const tooLong = await send(pair.servers[1], applyForLeave(applicant, march(22), march(24)));
    expect(tooLong.body.detail).toBe('Insufficient balance: 2 days available.');
    expect(await done(applyForLeave(applicant, march(22), march(23)))).toMatchObject({
      approverId: successor.id,
    });
  });

  it('all succeed, and none is overwritten, while ten imports commit', async () => {
    const officer = await hire();
    const applicants = await Promise.all(Array.from({ length: 4 }, () => hire(officer)));
    const reportsTo = [officer, ...applicants].map((who): [Employee, Employee] => [who, officer]);
    await importOver(pair.database, reportsTo, 300);
    const writers = applicants.map((applicant, index) =>
      createWriter(applicant, officer, march(15), (call) => succeed(pair.servers[index % 2], call)),
    );

    let importing = true;
    async function imports() {
      for (let opening = 301; opening <= 310; opening++) await importOver(pair.database, reportsTo, opening);
    }
    const writes = writers.map(async ({ cycle }) => {
      while (importing) await cycle();
    });
    await Promise.all([imports().finally(() => (importing = false)), ...writes]);

    for (const { applicant, daysUsed } of writers) {
      expect(await balanceOf(applicant)).toMatchObject({ opening: 310, used: daysUsed(), pending: 0 });
    }
  });

  it('leave an application with the new officer, whether or not the old one decided it before reassign', async () => {
    for (let round = 0; round < 10; round++) {
      const { applicant, officer } = await hireTwo();
      const successor = await hire();
      const pending = await done(applyForLeave(applicant, march(15), march(19)));
      await importOver(pair.database, [[applicant, successor]], 21 + round);
      const records = { database: pair.database, now: () => new Date(pending.createdAt) };
      const [reply] = await behindLock(pair.database, 'lock table applications in exclusive mode', () =>
        Promise.all([
          send(pair.servers[0], actions.approve(officer, pending)),
          reassignFrom(records, officer.code),
        ]),
      );
      const [{ status, approverId, version }] = await applicationsOf(applicant);
      expect([outcomeOf(reply), status, approverId, version]).toEqual(
        reply.status === 404
          ? ['404 not-found', 'pending', successor.id, 2]
          : [200, 'approved', successor.id, 3],
      );
    }
  });
});
