import { beforeEach, expect, it } from 'vitest';
import { recountApplication } from '../../src/applications/recount.js';
import { describeOnPostgres } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';
import { newsFor } from './support.js';

describeOnPostgres('recounting after a holiday changes', (context) => {
  const office = useOffice(context);
  const { meera, ravi, anil } = office;
  const casual = (fromDate: string, toDate: string) =>
    meera.submit(leave(fromDate, toDate, { leaveTypeCode: 'CL' }));
  async function setHolidays(...dates: string[]) {
    await office.sql('delete from holidays');
    await office.sql(`insert into holidays (date, name) select unnest($1::date[]), 'A fair'`, dates);
  }
  async function recount({ id }: any, dryRun = false) {
    const { id: clerkId } = (await ravi.read('/me')).employee;
    return context.database.transaction((transaction) =>
      recountApplication({ transaction, clerkId, dryRun, now: office.records().now() }, id),
    );
  }
  beforeEach(() => office.sql(`update leave_types set counts_holidays = false where code = 'CL'`));

  it('frees a new holiday in pending leave, and later steps use the new count', async () => {
    const sent = await casual('2027-04-05', '2027-04-07');
    expect(await recount(sent)).toBeNull();
    await setHolidays('2027-04-06');
    const [written, toAnil] = [await office.written(), await newsFor(anil)];
    expect(await recount(sent, true)).toMatchObject({ daysBefore: 3, daysAfter: 2 });
    expect(await office.written()).toEqual(written);

    const { application }: any = await recount(sent);
    expect(await meera.balance('CL')).toMatchObject({ pending: 2, used: 0 });
    expect(await toAnil()).toMatchObject([{ event: 'submitted', cause: 'office' }]);
    expect(await anil.approve(application)).toMatchObject({ days: 2, freeDates: ['2027-04-06'] });
    expect(await meera.balance('CL')).toMatchObject({ pending: 0, used: 2 });
  });

  it('charges a holiday that was removed, unless the balance falls short', async () => {
    await setHolidays('2027-04-06');
    const approved = await anil.approve(await casual('2027-04-05', '2027-04-07'));
    await office.setOpening('meera', 'CL', 2027, 2);
    await setHolidays('2027-04-07');
    expect(await recount(approved)).toMatchObject({ daysBefore: 2, daysAfter: 2 });
    await setHolidays();
    await expect(recount(approved)).rejects.toThrow('Insufficient balance: 0 days available.');

    await office.setOpening('meera', 'CL', 2027, 8);
    const { application }: any = await recount(approved);
    expect(await meera.balance('CL')).toMatchObject({ used: 3, available: 5 });
    expect((await meera.cancel(application)).body.daysRestored).toBe(3);
    expect(await meera.balance('CL')).toMatchObject({ used: 0 });
  });

  it('charges a year that the leave had touched only on a holiday', async () => {
    await office.setOpening('meera', 'CL', 2028, 8);
    await setHolidays('2028-01-01');
    const sent = await casual('2027-12-31', '2028-01-01');
    await setHolidays();
    await recount(sent);
    expect(await meera.balance('CL', 2028)).toMatchObject({ pending: 1 });
  });

  it('leaves alone what counts every day', async () => {
    const earned = await meera.submit(leave('2027-04-05', '2027-04-11'));
    await setHolidays('2027-04-06');
    expect(await recount(earned)).toBeNull();
    await office.sql('update leave_types set counts_holidays = false');
    expect(await recount(earned)).toBeNull();
  });
});
