import { beforeEach, expect, test } from 'vitest';
import { importFiles } from '../../src/import/import.js';
import { differencesIn } from '../exactness/rig/personnel.js';
import { useFolders } from '../import/files.js';
import { describeOnBoth } from '../support/databases.js';
import { leave } from '../support/office.js';
import { filesOf, useDesk } from './desk.js';

const FAIR = { date: '17/3/27', name: 'Spring fair', nameHi: 'बसंत मेला' };
const replaces = { date: '2027-03-17', office: '' };

describeOnBoth('holidays at the desk', (context) => {
  const { office, asha, omkar, stored } = useDesk(context);
  const list = async () =>
    (await asha.get('holidays?year=2027')).items.map(({ date, week, weekday, name, nameHi, office }: any) =>
      [date ?? `${weekday}/${week}`, name, nameHi, office].filter(Boolean).join(' '),
    );
  const folderOf = useFolders();
  const casual = (from: string, to: string) => leave(from, to, { leaveTypeCode: 'CL' });
  async function upload(csv: string, options = '') {
    const files = () => filesOf({ 'holidays.csv': csv });
    const { fingerprint } = await omkar.post(`uploads?${options}`, files());
    return omkar.post(`uploads?${options}&confirm=${fingerprint}`, files());
  }
  beforeEach(() => office.sql(`update leave_types set counts_holidays = false where code = 'CL'`));

  test('a holiday is added, renamed, moved and removed, each after a preview that writes nothing', async () => {
    const before = await stored();
    const { report } = await omkar.post('holidays', { ...FAIR, dryRun: true });
    expect(report.changes).toMatchObject([{ change: 'added', name: 'Spring fair', record: '2027-03-17' }]);
    expect(await stored()).toEqual(before);

    await omkar.post('holidays', { ...FAIR, confirm: report.fingerprint });
    await omkar.post('holidays', { date: 'दूसरा शनिवार', name: 'Closed', office: 'Theog' });
    expect(await list()).toEqual(['2027-03-17 Spring fair बसंत मेला', '6/2 Closed Theog']);

    const renamed = await omkar.post('holidays', { ...FAIR, name: 'Lavi fair', replaces });
    expect(renamed.report.changes).toMatchObject([
      { change: 'changed', fields: [{ field: 'name', before: 'Spring fair', after: 'Lavi fair' }] },
    ]);
    const moved = await omkar.post('holidays', { date: '18/03/2027', name: 'Lavi fair', replaces });
    expect(moved.report.changes).toMatchObject([
      { change: 'removed', record: '2027-03-17', effect: { code: 'holiday-removed' } },
      { change: 'added', record: '2027-03-18' },
    ]);
    const removed = await omkar.post('holidays', { replaces: { date: '2nd Saturday', office: 'THEOG' } });
    expect(removed.report.changes).toMatchObject([{ name: 'Closed (Theog)', record: '2nd Saturday' }]);
    expect(await list()).toEqual(['2027-03-18 Lavi fair']);
  });

  test('a bad date or a clerk of one office changes nothing', async () => {
    const before = await stored();
    const { status, body } = await omkar.call('POST', 'holidays', { ...FAIR, date: '31/02/2027', replaces });
    expect([status, body.report.faults[0].code]).toEqual([422, 'no-such-date']);
    expect((await asha.call('POST', 'holidays', FAIR)).status).toBeGreaterThanOrEqual(403);
    expect(await stored()).toEqual(before);
  });

  test('removing a wrong holiday names the leave that it made free, and recounts only what is ticked', async () => {
    await omkar.post('holidays', FAIR);
    const meeras = await office.anil.approve(await office.meera.submit(casual('2027-03-16', '2027-03-18')));
    const ravis = await office.ravi.submit(casual('2027-03-17', '2027-03-18'));
    await office.tenzin.submit(leave('2027-03-16', '2027-03-18'));

    const { touched } = await omkar.post('holidays', { replaces, dryRun: true });
    expect(touched).toMatchObject([
      { id: meeras.id, person: { name: 'Meera' }, daysBefore: 2, daysAfter: 3 },
      { id: ravis.id, daysBefore: 1, daysAfter: 2 },
    ]);
    expect(await omkar.post('holidays', { replaces, recount: [meeras.id] })).toMatchObject({
      recounted: [meeras.id],
    });
    expect(await office.meera.balance('CL')).toMatchObject({ used: 3, available: 5 });
    expect(await office.ravi.balance('CL')).toMatchObject({ pending: 1, available: 7 });
    expect(await differencesIn(context.database)).toEqual([]);
  });

  test('a weekly rule touches the leave on its days, and a short balance holds up nobody else', async () => {
    await omkar.post('holidays', { date: '2nd Saturday', name: 'Closed' });
    await office.setOpening('ravi', 'CL', 2027, 1);
    const meeras = await office.meera.submit(casual('2027-03-12', '2027-03-13'));
    const ravis = await office.ravi.submit(casual('2027-03-12', '2027-03-13'));
    await office.tenzin.submit(casual('2027-03-19', '2027-03-20'));
    const reply = await omkar.post('holidays', {
      replaces: { date: '2nd Saturday', office: '' },
      recount: [meeras.id, ravis.id],
    });
    expect(reply.touched).toHaveLength(2);
    expect(reply).toMatchObject({ recounted: [meeras.id], short: [ravis.id] });
  });

  test('a clerk does not recount her own leave', async () => {
    await office.setOpening('omkar', 'CL', 2027, 8);
    const own = await office.as('omkar').submit(casual('2027-03-16', '2027-03-17'));
    expect((await omkar.call('POST', 'holidays', { ...FAIR, recount: [own.id] })).status).toBe(403);
    expect(await list()).toEqual([]);
  });

  test('an old file does not bring back what the desk moved, and the rest of it loads', async () => {
    await upload('date,name\n2027-03-17,Spring fair');
    await omkar.post('holidays', { date: '2027-03-18', name: 'Spring fair', replaces });
    const old = 'date,name\n2027-03-17,Spring fair\n2027-08-15,Independence Day';
    expect((await upload(old)).noteDetails).toMatchObject([{ code: 'holidays-kept' }]);
    expect(await list()).toEqual(['2027-03-18 Spring fair', '2027-08-15 Independence Day']);
    await upload(old, 'overwrite=true');
    expect(await list()).toContain('2027-03-17 Spring fair');
  });

  test("replacing one office's holidays leaves everyone else's alone", async () => {
    await upload('date,name,office\n2027-01-26,Republic Day,\n2027-03-17,Fair,Theog\n2027-04-01,Mela,Rohru');
    await importFiles(context.database, [folderOf({ 'h.csv': 'date,name,office\n2027-03-18,Fair,THEOG' })], {
      replace: true,
    });
    expect(await list()).toEqual([
      '2027-01-26 Republic Day',
      '2027-03-18 Fair THEOG',
      '2027-04-01 Mela Rohru',
    ]);
  });
});
