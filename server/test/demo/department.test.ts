import { dateInIndia, SECTIONS, STATUSES, yearOf } from '@employee-records/core';
import { expect, test } from 'vitest';
import { balancesOf } from '../../src/leave-account/balances.js';
import { loadDemoDepartment } from '../../src/demo/department.js';
import { verifyRecords } from '../../src/reports/verify.js';
import { describeOnBoth } from '../support/databases.js';
import { useImports } from '../import/files.js';

const MOMENTS = [
  '2027-01-01T00:00',
  '2027-01-25T09:00',
  '2028-02-29T12:00',
  '2027-07-01T00:01',
  '2027-12-18T12:00',
  '2031-12-31T23:59',
];

describeOnBoth('the demo department', (context) => {
  const { sql, stored } = useImports(context);

  test.each(MOMENTS)('is whole at %s in India', async (moment) => {
    const now = new Date(`${moment}+05:30`);
    const today = dateInIndia(now);
    const year = yearOf(today);
    await loadDemoDepartment(context.database, now);

    const { employees, entries } = await stored();
    expect(Object.fromEntries(employees.map(({ code, officer }) => [code, officer]))).toMatchObject({
      100001: '100002',
      100002: '100005',
      100003: '100002',
      100004: '100005',
      100005: null,
    });
    expect(await sql('select employee_code from clerks join employees on id = employee_id')).toEqual([
      { employee_code: '100007' },
    ]);

    const ids = (
      await sql(`select id from employees where employee_code in ('100001', '100002') order by employee_code`)
    ).map(({ id }) => id);
    const balances = await balancesOf(context.database, ids, year);
    const [asha, rajinder] = ids.map((id) =>
      balances.get(id)!.filter((one) => one.leaveTypeCode === 'EL' && one.year >= year),
    );
    expect(asha).toMatchObject(
      [year, year + 1].map((year) => ({ year, opening: 30, available: 30, usable: 30 })),
    );
    expect(rajinder[0]).toMatchObject({ stated: false, opening: today < `${year}-07-01` ? 210 : 225 });

    const sectionsOf = (owner: string) =>
      new Set(entries.filter(({ code }) => code === owner).map(({ section }) => section));
    expect(sectionsOf('100003')).toEqual(new Set(SECTIONS));
    expect(sectionsOf('100001')).not.toContain('training');
    expect(entries.filter(({ from, to }) => from > today || to > today)).toEqual([]);
    const appointed = entries.find(({ code, section }) => code === '100003' && section === 'joining').from;
    expect(Math.floor((Date.parse(today) - Date.parse(appointed)) / (365.25 * 86_400_000))).toBe(30);

    const applications = await sql(
      'select employee_code as code, kind, status, status_since from applications join employees e on e.id = employee_id',
    );
    const statusesOf = (owner: string) =>
      new Set(
        applications
          .filter(({ code, kind }) => code === owner && kind === 'leave')
          .map(({ status }) => status),
      );
    expect(applications.filter(({ code }) => code === '100001')).toEqual([]);
    expect(statusesOf('100003')).toEqual(new Set(STATUSES));
    expect(statusesOf('100004')).toEqual(new Set(['approved', 'pending']));
    expect(applications.map(({ kind }) => kind)).toContain('tour');
    expect(applications.filter(({ status_since }) => new Date(status_since) > now)).toEqual([]);

    const findings: unknown[] = [];
    await verifyRecords(context.database, (finding) => findings.push(finding), now);
    expect(findings).toEqual([]);
  });
});
