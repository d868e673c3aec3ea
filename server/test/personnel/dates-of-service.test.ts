import { expect, test } from 'vitest';
import { advanceDay } from '../../src/personnel/employees/service-day.js';
import { useDesk } from '../office/desk.js';
import { describeOnBoth } from '../support/databases.js';
import { leave } from '../support/office.js';

describeOnBoth('dates of service', (context) => {
  const { office, ids, asha } = useDesk(context);
  const edit = (fields: object) => asha.call('PATCH', `people/${ids.meera}`, fields);
  const meera = async () =>
    (await office.sql('select active, left_on from employees where id = $1', ids.meera))[0];
  const set = (assignments: string) =>
    office.sql(`update employees set ${assignments} where id = $1`, ids.meera);

  test('someone is active on their last day, and not from the first request of the next', async () => {
    await edit({ leftOn: '31/3/27' });
    office.setTime('2027-03-31T18:29:00Z');
    expect((await asha.get(`people/${ids.meera}`)).employee).toMatchObject({
      active: true,
      leftOn: '2027-03-31',
    });
    office.setTime('2027-03-31T18:30:00Z');
    expect((await asha.get(`people/${ids.meera}`)).employee).toMatchObject({ active: false });
  });

  test("plain SQL meets the same rules, by the server's date", async () => {
    await advanceDay(context.database, new Date('2031-06-01'));
    await set(`left_on = '2031-05-31'`);
    expect(await meera()).toEqual({ active: false, left_on: '2031-05-31' });
    await set(`active = true, left_on = '2031-05-31'`);
    expect(await meera()).toEqual({ active: false, left_on: '2031-05-31' });
    await set('active = true');
    expect(await meera()).toEqual({ active: true, left_on: null });
    await set(`left_on = '2031-06-01'`);
    expect(await meera()).toEqual({ active: true, left_on: '2031-06-01' });
  });

  test('blank changes nothing, null clears, and nobody leaves before joining', async () => {
    await edit({ joinedOn: '2020-01-06', leftOn: '2027-12-31' });
    expect((await edit({ leftOn: '' })).body.employee.leftOn).toBe('2027-12-31');
    expect((await edit({ leftOn: '2019-12-31' })).body).toMatchObject({
      status: 422,
      faults: { leftOn: {} },
    });
    expect((await edit({ leftOn: null })).body.employee).toMatchObject({
      joinedOn: '2020-01-06',
      leftOn: null,
    });
  });

  test('leave approved for after the last day stays in To do until it is corrected', async () => {
    const application = await office.meera.submit(leave('2027-04-05'));
    await office.anil.approve(application);
    const { report } = (await edit({ leftOn: '2027-03-31' })).body;
    expect(report.changes[0].effect.code).toBe('service-will-end');
    expect(report.noteDetails).toMatchObject([{ code: 'leave-after-leaving' }]);
    office.setTime('2027-06-01T06:00:00Z');
    expect((await asha.get('to-do/leavers')).items).toMatchObject([
      { application: { number: application.number } },
    ]);
    await asha.post(`applications/${application.id}/correct`, {
      version: 2,
      restoreFrom: '2027-04-05',
      reason: 'Had retired',
    });
    expect((await asha.get('to-do/leavers')).total).toBe(0);
  });
});
