import { expect, test } from 'vitest';
import { describeOnPostgres } from '../support/databases.js';
import { leave } from '../support/office.js';
import { useDesk } from './desk.js';

describeOnPostgres('moving staff and applications', (context) => {
  const { office, omkar, ids, stored } = useDesk(context);

  async function previewThenDo(path: string, body = {}) {
    const before = await stored();
    const { id, ...preview } = await omkar.post(path, { ...body, dryRun: true }, path);
    expect(await stored()).toEqual(before);
    const done = await omkar.post(path, body, path);
    expect(done).toMatchObject(preview);
    expect(done.applications).toBe(1);
    return done;
  }

  test('a dry run of a handover, its return or a reassignment tells what would move, and moves nothing', async () => {
    await office.meera.submit(leave('2027-03-15'));
    const { id } = await previewThenDo('handovers', { fromId: ids.anil, toId: ids.sunita });
    await previewThenDo(`handovers/${id}/back`);
    await office.setOfficer('meera', 'sunita');
    await previewThenDo(`people/${ids.meera}/reassign`);
  });

  test('choosing the present officer again still moves what the last one holds', async () => {
    await office.meera.submit(leave('2027-03-15'));
    await office.setOfficer('meera', 'sunita');
    const reply = await omkar.post(`people/${ids.meera}/officer`, { officerId: ids.sunita, reassign: true });
    expect(reply.applications).toBe(1);
  });
});
