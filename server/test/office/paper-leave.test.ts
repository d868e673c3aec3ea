import { expect, test } from 'vitest';
import { describeOnPostgres } from '../support/databases.js';
import { PAPER_LEAVE, useDesk } from './desk.js';

describeOnPostgres('previews of paper leave and corrections', (context) => {
  const { office, asha, ids, stored } = useDesk(context);

  test('they give the days in the units of the balance charged, and store nothing, not even a number', async () => {
    await office.sql(`insert into leave_types (code, name, allows_half_day, max_days_per_application, charged_to, charge_rate)
      values ('COM', 'Commuted Leave', false, 3, 'HPL', 2)`);
    await office.setOpening('meera', 'HPL', 2027, 21);
    const commuted = { ...PAPER_LEAVE, leaveTypeCode: 'COM' };
    const before = await stored();
    expect(await asha.post(`people/${ids.meera}/leave`, { ...commuted, dryRun: true }, 'key')).toMatchObject({
      days: 5,
      balances: [{ leaveTypeCode: 'HPL', year: 2027, before: 21, after: 11 }],
      maximumPassed: 3,
    });
    expect(await stored()).toEqual(before);

    const { id, version, number } = await asha.post(`people/${ids.meera}/leave`, commuted, 'key');
    const next = await asha.post(`people/${ids.ravi}/leave`, { ...PAPER_LEAVE, dryRun: true });
    expect(next).toMatchObject({ maximumPassed: null, balances: [{ before: 30, after: 25 }] });
    const second = await asha.post(`people/${ids.ravi}/leave`, PAPER_LEAVE);
    expect(Number(second.number.slice(2))).toBe(Number(number.slice(2)) + 1);

    const correction = { version, restoreFrom: '2027-01-07', reason: 'Rejoined early', dryRun: true };
    expect((await asha.post(`applications/${id}/correct`, correction)).balances).toMatchObject([
      { before: 11, after: 15 },
    ]);
    const change = { ...correction, leaveTypeCode: 'EL', orderNumber: '8/2027' };
    expect((await asha.post(`applications/${id}/change-kind`, change)).balances).toMatchObject([
      { leaveTypeCode: 'EL', before: 30, after: 28 },
      { leaveTypeCode: 'HPL', before: 11, after: 15 },
    ]);
    expect(await office.meera.balance('HPL')).toMatchObject({ available: 11 });
  });
});
