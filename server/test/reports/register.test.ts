import { expect, test } from 'vitest';
import { readRegister } from '../../src/reports/register.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour } from '../support/office.js';
import { cellsOf, scopeOf, useReports } from './support.js';

describeOnBoth("a month's register", (context) => {
  const { office, exported, addKindsOfLeave } = useReports(context);
  const { meera, ravi, anil } = office;
  const approved = async (who: typeof meera, body: object) => anil.approve(await who.submit(body));
  const read = (query: object) => readRegister(office.records(), { month: '2027-03', limit: 50, ...query });
  const spellsOf = async (month: string) =>
    cellsOf((await read({ month })).items, 'employeeCode leaveTypeCode fromDate toDate days');

  test('has the days that were taken, cut to the month', async () => {
    await addKindsOfLeave();
    await approved(meera, leave('2027-02-25', '2027-03-02'));
    await meera.cancel(await approved(meera, leave('2027-03-08', '2027-03-12', { leaveTypeCode: 'COM' })));
    await approved(meera, leave('2027-03-12', '2027-03-15', { leaveTypeCode: 'CL' }));
    await approved(meera, leave('2027-03-16', '2027-03-16', { leaveTypeCode: 'CL', halfDay: true }));
    await meera.cancel(await approved(meera, leave('2027-03-17')));
    await anil.decide(await meera.submit(leave('2027-03-18')), 'reject', 'Not then');
    await meera.submit(leave('2027-03-19'));
    await approved(ravi, leave('2027-02-28', '2027-03-01', { leaveTypeCode: 'CL' }));
    await approved(ravi, tour('2027-03-30', '2027-04-01'));

    expect(await spellsOf('2027-02')).toEqual(['meera,EL,2027-02-25,2027-02-28,4']);
    expect(await spellsOf('2027-04')).toEqual(['ravi,,2027-04-01,2027-04-01,1']);
    expect(await spellsOf('2027-05')).toEqual([]);
    const march = [
      'meera,EL,2027-03-01,2027-03-02,2',
      'meera,COM,2027-03-08,2027-03-09,2',
      'meera,CL,2027-03-12,2027-03-15,2',
      'meera,CL,2027-03-16,2027-03-16,0.5',
      'ravi,CL,2027-03-01,2027-03-01,1',
      'ravi,,2027-03-30,2027-03-31,2',
    ];
    expect(await spellsOf('2027-03')).toEqual(march);
    const { register } = await exported('2027-03');
    expect(cellsOf(register, 'employee_code leave_type_code from_date to_date days')).toEqual(march);
    expect(register[5]).toMatchObject({ name: 'Ravi', designation: 'Clerk', office: 'Theog', kind: 'tour' });
  });

  test('pages through a scope, also past a spell that is cancelled meanwhile', async () => {
    const spells = [];
    for (const day of [21, 22, 23]) spells.push(await approved(ravi, leave(`2027-03-${day}`)));
    await approved(meera, leave('2027-03-21'));
    const first = await read({ scope: scopeOf('ravi'), limit: 2 });
    await ravi.cancel(spells[1]);
    const second = await read({ scope: scopeOf('ravi'), limit: 2, cursor: first.nextCursor });

    expect(cellsOf([...first.items, ...second.items], 'number')).toEqual(cellsOf(spells, 'number'));
    expect([first.total, second.total, second.nextCursor]).toEqual([3, 2, null]);
  });

  test('leaves out leave approved for dates after someone has left, as the export does', async () => {
    await approved(ravi, leave('2027-03-18', '2027-03-22'));
    await approved(ravi, leave('2027-03-25'));
    await office.sql(`update employees set left_on = '2027-03-20' where employee_code = 'ravi'`);
    expect(await spellsOf('2027-03')).toEqual(['ravi,EL,2027-03-18,2027-03-20,3']);
    expect(cellsOf((await exported()).leave, 'days taken_to days_taken')).toEqual(['5,2027-03-20,3', '1,,0']);
  });

  test.each([{ month: '2027-13' }, { month: `2027-03'` }, { cursor: 'next' }])(
    'refuses %o',
    async (query) => {
      await expect(read(query)).rejects.toMatchObject({
        refusal: { faults: { [Object.keys(query)[0]]: {} } },
      });
    },
  );
});
