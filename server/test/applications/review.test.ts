import { expect, it } from 'vitest';
import { recordLeave } from '../../src/applications/office.js';
import { reassignFrom } from '../../src/applications/reassign-from.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour, useOffice } from '../support/office.js';
import { idsIn, newsFor, review } from './support.js';

describeOnBoth('what an officer reads', (context) => {
  const office = useOffice(context);
  const { meera, ravi, tenzin, anil, sunita } = office;
  const set = (code: string, assignments: string) =>
    office.sql(`update employees set ${assignments} where employee_code = $1`, code);
  const casual = (fromDate: string, toDate = fromDate, more = {}) =>
    leave(fromDate, toDate, { leaveTypeCode: 'CL', ...more });

  it('counts a colleague whose office is typed differently, out of the staff there', async () => {
    await set('meera', `office = 'GMS Fagu'`);
    await set('ravi', `office = 'GMS  FAGU'`);
    await office.setOfficer('tenzin', 'anil');
    await anil.approve(await ravi.submit(tour('2027-04-02', '2027-04-09')));
    await anil.approve(await tenzin.submit(leave('2027-04-01')));
    expect(await review(anil, await meera.submit(leave('2027-04-01', '2027-04-03')))).toMatchObject({
      overlaps: [{ applicantName: 'Ravi' }, { applicantName: 'Tenzin' }],
      sameOffice: { approved: 1, pending: 0 },
      staffAway: { away: 2, of: 2, on: '2027-04-02' },
    });
  });

  it('counts as away together only those who are away on one date', async () => {
    await office.setOfficer('tenzin', 'anil');
    await anil.approve(await ravi.submit(leave('2027-04-01')));
    await anil.approve(await tenzin.submit(leave('2027-04-03')));
    expect(await review(anil, await meera.submit(leave('2027-04-01', '2027-04-03')))).toMatchObject({
      sameOffice: { approved: 2 },
      staffAway: { away: 2, of: 3, on: '2027-04-01' },
    });
  });

  it('counts nobody as away after their last day of service', async () => {
    const ravis = await anil.approve(await ravi.submit(leave('2027-04-01', '2027-04-10')));
    const sent = await meera.submit(leave('2027-04-05', '2027-04-06'));
    await set('ravi', `left_on = '2027-04-05'`);
    expect((await review(anil, sent)).overlaps).toMatchObject([{ toDate: '2027-04-05' }]);
    expect(await idsIn(anil, 'on=2027-04-06')).toEqual([sent.id]);

    for (const leaving of [`left_on = '2027-04-04'`, 'left_on = null, active = false']) {
      await set('ravi', leaving);
      expect(await review(anil, sent)).toMatchObject({ overlapTotal: 0, staffAway: { away: 1, of: 1 } });
    }
    expect(await idsIn(anil, 'on=2027-04-01')).not.toContain(ravis.id);
  });

  it('shows leave that adjoins, and the days between that nobody is charged', async () => {
    await office.sql(`insert into holidays (weekday, week, name) values (6, 2, 'Second Saturday')`);
    const before = await anil.approve(await meera.submit(casual('2027-04-05', '2027-04-08')));
    const monday = await meera.submit(leave('2027-04-12'));
    await meera.submit(leave('2027-04-14'));
    const friday = await meera.submit(leave('2027-04-09'));
    expect((await review(anil, friday)).absence).toMatchObject({
      fromDate: '2027-04-05',
      toDate: '2027-04-12',
      adjoining: [{ id: before.id, status: 'approved', label: 'Casual Leave' }, { id: monday.id }],
      daysBetween: ['2027-04-10', '2027-04-11'],
    });
    await meera.remove(friday);
    expect((await review(anil, monday)).absence).toBeNull();
  });

  it('shows no leave that was sent to another officer', async () => {
    await sunita.approve(await tenzin.submit(leave('2027-04-01')));
    await office.setOfficer('tenzin', 'anil');
    expect((await review(anil, await tenzin.submit(leave('2027-04-02')))).absence).toBeNull();
  });

  it('keeps what he decided, and says where the rest went', async () => {
    const approved = await anil.approve(await meera.submit(leave('2027-04-01')));
    const [moved, deleted] = [
      await meera.submit(leave('2027-05-03')),
      await meera.submit(leave('2027-06-01')),
    ];
    await meera.remove(deleted);
    await office.setOfficer('meera', 'sunita');
    const toAnil = await newsFor(anil);
    await reassignFrom(office.records(), 'anil');

    expect((await toAnil()).map(({ movedTo }: any) => movedTo.name)).toEqual(['Sunita', 'Sunita']);
    expect(await anil.read('/approvals?kind=leave&status=approved')).toMatchObject({
      total: 1,
      items: [{ application: { id: approved.id, decidedBy: { name: 'Anil' } }, balances: [] }],
    });
    const gone = async (officer: typeof anil, { id }: any) =>
      (await officer.read(`/approvals?kind=leave&id=${id}`)).gone;
    expect(await gone(anil, moved)).toMatchObject({ movedTo: { name: 'Sunita' } });
    expect(await gone(anil, deleted)).toEqual({ movedTo: null });
    expect(await gone(ravi, moved)).toBeUndefined();

    await meera.cancel({ ...approved, version: 3 });
    expect((await toAnil()).at(-1).event).toBe('cancelled');
    expect(await idsIn(anil, 'kind=leave&status=cancelled')).toEqual([approved.id]);
  });

  it('gives a clerk no way to read what she recorded', async () => {
    const { id: clerkId } = (await ravi.read('/me')).employee;
    const { id: employeeId } = (await meera.read('/me')).employee;
    const paper = { ...leave('2027-02-01'), halfDay: false, orderNumber: 'E/1' };
    const recorded = await context.database.transaction((transaction) =>
      recordLeave({ transaction, clerkId, now: office.records().now() }, employeeId, paper),
    );
    expect(await review(ravi, recorded)).toBeUndefined();
    expect(await idsIn(ravi, 'kind=leave&status=approved')).toEqual([]);
  });

  it('lists the same applications without their background, when asked to', async () => {
    for (const person of [meera, ravi]) await anil.approve(await person.submit(leave('2027-04-01')));
    const list = async (more = '') => (await anil.read(`/approvals?kind=leave&status=approved${more}`)).items;
    const [full, quick] = [await list(), await list('&background=false')];
    expect(full).toMatchObject(Array(2).fill({ overlapTotal: 1, balances: [{ used: 1 }] }));
    expect(quick).toMatchObject(
      full.map(({ application, applicant }: any) => ({
        application,
        applicant,
        balances: [],
        withoutBackground: true,
      })),
    );
  });

  it('finds past decisions by part of a name or code', async () => {
    const meeras = await anil.approve(await meera.submit(leave('2027-04-01')));
    await anil.approve(await ravi.submit(leave('2027-04-01')));
    await set('meera', `name = 'मीरा Devi'`);
    for (const name of ['DEV', 'मीरा', 'meera'])
      expect(await idsIn(anil, `kind=leave&status=approved&name=${encodeURIComponent(name)}`)).toEqual([
        meeras.id,
      ]);
    expect((await anil.read('/approvals?kind=leave&status=approved&name=%25')).total).toBe(0);
  });
});
