import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { importFiles } from '../../src/import/import.js';
import { scopeSql } from '../../src/accounts/scope.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';
import { BOOK, CREDITS, EMPLOYEES, lines, OPENINGS, TYPES, useFolders } from '../import/files.js';

const STAFF = `${EMPLOYEES},reporting_officer_code,active,previous_code`;
const row = (code: string, name: string, more: string) => `${code},${name},Driver,Theog,Revenue,${more}`;

// Ravi is the clerk for Anil's people: Anil, Meera and himself.
describeOnBoth("a clerk's upload", (context) => {
  const office = useOffice(context);
  const folderOf = useFolders();
  let ids: Record<string, string>;
  beforeEach(async () => {
    ids = Object.fromEntries(
      (await office.sql('select employee_code, id from employees')).map(Object.values),
    );
  });

  function upload(files: string[][], { all = false, ...options }: any = {}) {
    const folder = folderOf(Object.fromEntries(files.map((rows, index) => [index, lines(...rows)])));
    const clerk = {
      id: ids.ravi,
      books: true,
      scope: all ? null : (employees: string) => scopeSql(ids.anil, employees),
    };
    const named = files.map((_, index) => ({
      path: join(folder, String(index)),
      name: `upload ${index}.csv`,
    }));
    return importFiles(context.database, named, { now: office.records().now(), clerk, ...options });
  }
  const codesOf = (messages: { code: string }[]) => messages.map(({ code }) => code);
  const staff = async () =>
    (
      await office.sql(`select concat_ws(' ', e.employee_code, e.designation, o.employee_code, e.active) as text
      from employees e left join employees o on o.id = e.reporting_officer_id`)
    ).map(({ text }) => text);

  test('someone outside the scope gets the same report as a code that nobody has', async () => {
    const files = [
      [
        STAFF,
        row('tenzin', 'X', ',yes,'),
        row('meera', 'Meera', 'sunita,yes,'),
        row('N2', 'Y', 'sunita,yes,'),
        row('N1', 'Sunita', 'anil,yes,sunita'),
      ],
      [OPENINGS, 'sunita,EL,2027,1', '0sunita,EL,2027,1'],
      [CREDITS, 'sunita,EL,01/07/2027,15,A'],
      [BOOK, 'sunita,salary,May,,'],
    ];
    const report = await upload(files);
    expect(report.faultCount).toBe(8);
    expect(report.faults[0].file).toBe('upload 0.csv');
    await office.sql(
      `update employees set employee_code = id, auth_subject = id where name in ('Sunita', 'Tenzin')`,
    );
    await office.sql('delete from former_codes');
    expect(await upload(files)).toEqual(report);
  });

  test('a clerk cannot become the officer of someone, and so read their reasons', async () => {
    for (const all of [false, true]) {
      const report = await upload([[STAFF, row('meera', 'Meera', 'ravi,yes,')]], { all, overwrite: true });
      expect(codesOf(report.faults)).toEqual(['clerk-as-officer']);
    }
  });

  test.each([
    ['pulling someone in', [row('tenzin', 'X', 'anil,yes,')]],
    ['taking their code by renumbering', [row('tenzin', 'Meera', 'anil,yes,meera')]],
    ['taking their code but for its zeros', [row('0tenzin', 'X', 'anil,yes,')]],
    ['leaving someone with no officer', [row('meera', 'Meera', ',yes,')]],
    ['new people who report only to each other', [row('N1', 'X', 'N2,yes,'), row('N2', 'Y', 'N1,yes,')]],
  ])('%s is refused', async (_, rows) => {
    const report = await upload([[STAFF, ...rows]], { overwrite: true });
    expect(codesOf(report.faults).filter((code) => code !== 'line-loops')).toEqual(
      rows.map(() => 'outside-scope'),
    );
    expect(JSON.stringify(report)).not.toMatch(/Tenzin|sunita/);
  });

  test("new people land inside, while the clerk's own rows and his officer's access are left out", async () => {
    const people = [
      STAFF,
      row('N2', 'Y', 'N1,yes,'),
      row('N1', 'X', 'meera,yes,'),
      row('ravi', 'Ravi', 'meera,yes,'),
      row('anil', 'Anil', 'N1,no,'),
    ];
    const report = await upload([
      people,
      [OPENINGS, 'ravi,EL,2027,99', 'N1,EL,2027,5'],
      [CREDITS, 'ravi,EL,01/07/2027,15,A', 'meera,EL,01/07/2027,15,A'],
      [BOOK, 'ravi,service,Promoted,,'],
    ]);
    expect(codesOf(report.noteDetails)).toEqual([
      'officer-kept',
      'clerks-kept',
      ...Array(4).fill('own-rows'),
    ]);
    const logged = await context.database.query(
      'select e.name from office_log_people join employees e on e.id = employee_id order by 1',
    );
    expect(logged.map(({ name }: any) => name)).toEqual(['Anil', 'Meera', 'X', 'Y']);
    expect(report.changedEmployees[0]).toMatchObject({
      employeeCode: 'anil',
      changes: [{ column: 'designation', before: 'Clerk', after: 'Driver' }],
    });
    expect(await staff()).toEqual(
      expect.arrayContaining(['ravi Clerk anil t', 'anil Driver kavita t', 'N2 Driver N1 t']),
    );
    expect(await office.ravi.balance()).toMatchObject({ opening: 30 });
    expect((await office.ravi.read('/service-book')).items).toEqual([]);
    expect(
      await office.sql(
        'select recorded_by as id from leave_credits union all select stated_by from opening_balances where opening = 5',
      ),
    ).toEqual([{ id: ids.ravi }, { id: ids.ravi }]);
  });

  test("neither his own code nor his officer's changes, even for a clerk of the whole department", async () => {
    const before = await office.sql('select * from employees order by id');
    const renumbering = await upload(
      [[STAFF, row('A9', 'Anil', 'kavita,yes,anil'), row('R9', 'Ravi', 'anil,yes,ravi')]],
      { all: true },
    );
    const resubjecting = await upload([[`${EMPLOYEES},auth_subject`, 'anil,Anil,Clerk,Theog,Revenue,mine']], {
      all: true,
    });
    expect([renumbering, resubjecting].flatMap(({ noteDetails }) => codesOf(noteDetails))).toEqual([
      'clerks-kept',
      'clerks-kept',
    ]);
    expect(await office.sql('select * from employees order by id')).toEqual(before);
  });

  test('leave types, holidays and subjects need a clerk of the whole department', async () => {
    const files = [
      [`${TYPES},needs_balance`, 'HPL,Half Pay Leave,no,no'],
      ['date,name', '25/12/2027,Christmas'],
      [`${EMPLOYEES},auth_subject`, 'meera,Meera,Clerk,Theog,Revenue,m2'],
    ];
    expect(codesOf((await upload(files)).faults)).toEqual([
      'table-needs-all',
      'table-needs-all',
      'column-needs-all',
    ]);
    expect((await upload(files, { all: true })).tables).toMatchObject([{ changed: 1 }, {}, { added: 1 }]);
  });

  test('a confirmation writes only what its preview showed', async () => {
    const files = [
      [STAFF, row('N1', 'X', 'meera,yes,'), row('N2', 'Y', 'N1,yes,')],
      [OPENINGS, 'meera,EL,2027,5'],
    ];
    const confirm = (preview: any) => upload(files, { overwrite: true, expect: preview.fingerprint });
    const first = await upload(files, { overwrite: true, dryRun: true });
    await office.setOpening('meera', 'EL', 2027, 40);
    const second = await confirm(first);
    expect(second).toMatchObject({ stale: true, changedOpenings: [{ openingBefore: 40 }] });

    const long = await office.meera.submit(leave('2027-04-01', '2027-04-06'));
    expect(await confirm(second)).toMatchObject({ stale: true, changedOpenings: [{ availableAfter: -1 }] });
    expect(await staff()).toHaveLength(6);

    await office.meera.remove(long);
    await office.meera.submit(leave('2027-03-15'));
    await office.setOpening('anil', 'EL', 2027, 40);
    expect(await confirm(second)).toMatchObject({ stale: false, added: 2, changed: 1 });
    expect(await office.meera.balance()).toMatchObject({ opening: 5 });
  });
});
