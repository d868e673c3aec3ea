import { expect, test } from 'vitest';
import { appointClerk } from '../../src/office/clerks.js';
import { describeOnBoth } from '../support/databases.js';
import { leave } from '../support/office.js';
import { useDesk } from './desk.js';

describeOnBoth('reporting lines', (context) => {
  const { office, ids, as, asha, omkar, hire, lines } = useDesk(context);
  const handOver = (from: string, to: string, clerk = omkar) =>
    clerk.post('handovers', { fromId: ids[from], toId: ids[to] });
  const handBack = ({ id }: any, clerk = omkar) => clerk.post(`handovers/${id}/back`);

  /** Lists, exports and single look-ups each walk the lines in their own way, and must agree. */
  async function scopeOf(code: string) {
    const listed = (await as(code).find()).sort();
    const exported = await as(code).get('exports/balances.csv');
    for (const [other, id] of Object.entries(ids)) {
      expect((await as(code).call('GET', `people/${id}`)).status, other).toBe(
        listed.includes(other) ? 200 : 404,
      );
      if (other in office) expect(exported.includes(other), other).toBe(listed.includes(other));
    }
    return listed;
  }

  test('staff and their applications go to the stand-in, who reports upward, and come back', async () => {
    const before = await lines();
    await office.meera.submit(leave('2027-03-15'));
    await office.ravi.submit(leave('2027-03-16'));
    const handover = await handOver('anil', 'ravi', asha);
    expect(handover).toMatchObject({ people: 2, applications: 2, leftOut: [{ employeeCode: 'asha' }] });
    expect(await lines()).toEqual({ ...before, meera: 'ravi', ravi: 'kavita' });
    expect((await office.ravi.read('/approvals?kind=leave')).items).toMatchObject([
      { applicant: { name: 'Meera' } },
    ]);
    expect((await office.kavita.read('/approvals?kind=leave')).items).toMatchObject([
      { applicant: { name: 'Ravi' } },
    ]);

    expect(await handBack(handover, asha)).toMatchObject({ people: 2, applications: 2 });
    expect(await handBack(handover, asha)).toMatchObject({ people: 0, applications: 0 });
    expect(await lines()).toEqual(before);
    expect((await office.anil.read('/approvals?kind=leave')).total).toBe(2);
  });

  test('a handover changes no scope, even if the absent officer is then transferred', async () => {
    await hire('peon', 'meera');
    const before = [await scopeOf('asha'), await scopeOf('tenzin')];
    await handOver('anil', 'sunita');
    expect([await scopeOf('asha'), await scopeOf('tenzin')]).toEqual(before);
    await office.setOfficer('anil', 'sunita');
    expect(await scopeOf('tenzin')).toEqual(['anil', 'sunita', 'tenzin']);
  });

  test('someone whose line has changed since is not handed back, even if it changed back', async () => {
    const handover = await handOver('anil', 'sunita');
    await office.setOfficer('meera', 'kavita');
    await office.setOfficer('meera', 'sunita');
    await handBack(handover);
    expect(await lines()).toMatchObject({ meera: 'sunita', ravi: 'anil' });
    expect(await scopeOf('tenzin')).toContain('meera');
  });

  test.each([
    ['in turn', [1, 0]],
    ['out of turn', [0, 1]],
  ])('two handovers in a chain, ended %s, leave everyone where they began', async (_, order) => {
    const before = await lines();
    const handovers = [await handOver('anil', 'sunita'), await handOver('sunita', 'kavita')];
    expect(await lines()).toMatchObject({ meera: 'kavita', tenzin: 'kavita' });
    for (const index of order) {
      await handBack(handovers[index]);
      expect(await scopeOf('tenzin')).toEqual(['sunita', 'tenzin']);
    }
    expect(await lines()).toEqual(before);
  });

  test('staff go neither to their own officer again nor to one who has left', async () => {
    const handover = await handOver('sunita', 'anil');
    await office.setActive('sunita', false);
    for (const toId of [ids.anil, ids.sunita])
      expect((await omkar.call('POST', 'handovers', { fromId: ids.anil, toId })).status).toBe(422);
    expect((await omkar.call('POST', `handovers/${handover.id}/back`)).status).toBe(422);
  });

  test('a stand-in from lower down makes no loop', async () => {
    await hire('peon', 'meera');
    const before = await lines();
    const handover = await handOver('anil', 'peon');
    expect(await lines()).toMatchObject({ ravi: 'peon', peon: 'meera', meera: 'kavita' });
    await handBack(handover);
    expect(await lines()).toEqual(before);
  });

  test('the log counts and names the staff, and neither officer among them', async () => {
    await handBack(await handOver('anil', 'sunita'));
    const { items } = await omkar.get('log');
    expect(items).toMatchObject([
      { action: 'hand-back', peopleTotal: 3, officer: { name: 'Anil' }, details: { fromId: ids.sunita } },
      { action: 'hand-over', peopleTotal: 3, officer: { name: 'Sunita' }, details: { fromId: ids.anil } },
    ]);
    expect(items[1].people.map(({ employeeCode }: any) => employeeCode).sort()).toEqual([
      'asha',
      'meera',
      'ravi',
    ]);
  });

  test('a scope whose lines loop has an end', async () => {
    await office.setOfficer('anil', 'meera');
    await appointClerk(context.database, 'asha', 'meera');
    expect(await scopeOf('asha')).toEqual(['anil', 'asha', 'meera', 'ravi']);
  });

  test('after a change of officer, applications move only when the clerk says so', async () => {
    await office.meera.submit(leave('2027-03-15'));
    expect(await asha.post(`people/${ids.meera}/officer`, { officerId: ids.ravi })).toMatchObject({
      applications: 0,
    });
    expect(await asha.post(`people/${ids.meera}/reassign`)).toMatchObject({ applications: 1 });
    expect((await office.ravi.read('/approvals?kind=leave')).total).toBe(1);
    const back = { officerId: ids.anil, reassign: true };
    expect(await asha.post(`people/${ids.meera}/officer`, back)).toMatchObject({ applications: 1 });
  });
});
