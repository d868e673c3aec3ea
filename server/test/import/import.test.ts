import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { describeFaults, describeImport, importFiles } from '../../src/import/import.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';
import {
  BASE,
  BOOK,
  cause,
  EMPLOYEES,
  lines,
  OPENINGS,
  person,
  SAMPLES,
  TYPES,
  useFolders,
  useImports,
} from './files.js';

const WITH_OFFICER = `${EMPLOYEES},reporting_officer_code`;

describeOnBoth('importing', (context) => {
  const { load, attempt, stored, clear, refuse, sql } = useImports(context);

  test('the sample files load, and loading them again changes nothing', async () => {
    expect(await load(SAMPLES)).toMatchObject({ added: 38, changed: 0, unchanged: 0, removed: 0, notes: [] });
    const first = await stored();
    expect(first.employees).toContainEqual({
      code: '020533',
      name: 'गोपाल दत्त जोशी',
      designation: 'Field Assistant',
      office: 'Soil Testing Laboratory, Almora',
      department: 'Agriculture',
      officer: '010236',
      active: true,
      subject: '020533',
    });
    expect(first.types[0]).toMatchObject({
      code: 'CL',
      name: 'Casual Leave',
      allows_half_day: true,
      max_days_per_application: 7,
    });
    expect(first.openings).toContainEqual({ code: '020417', type: 'CL', year: 2026, opening: 2.5 });
    expect(first.entries[1]).toEqual({
      code: '020417',
      section: 'family',
      title: 'Diya Rawat',
      from: null,
      to: null,
      details: '{"Date of birth":"27 Aug 2021","Relation":"Daughter"}',
    });

    expect(await load(SAMPLES, { replace: true })).toMatchObject({
      added: 0,
      changed: 0,
      unchanged: 38,
      removed: 0,
    });
    expect(await stored()).toEqual(first);
  });

  test('the order of files does not matter, nor naming one twice', async () => {
    await load(SAMPLES);
    const expected = await stored();
    await clear();
    const backwards = readdirSync(SAMPLES)
      .map((name) => join(SAMPLES, name))
      .reverse();
    expect(await importFiles(context.database, [...backwards, SAMPLES])).toMatchObject({
      added: 38,
      unchanged: 0,
    });
    expect(await stored()).toEqual(expected);
  });

  test('a dry run counts and writes nothing', async () => {
    expect(await load(SAMPLES, { dryRun: true })).toMatchObject({ added: 38, dryRun: true });
    expect(Object.values(await stored()).flat()).toEqual([]);
  });

  test("an employee's row may come before the officer's, but one impossible date stops everything", async () => {
    const people = lines(WITH_OFFICER, person('A1', 'b2'), person('B2', ''));
    expect(
      await refuse({ 'people.csv': people, 'book.csv': lines(BOOK, 'A1,leave,Earned Leave,31/02/2027,') }),
    ).toEqual([
      {
        file: 'book.csv',
        sheet: null,
        row: 2,
        column: 'from_date',
        heading: 'from_date',
        value: '31/02/2027',
        cause: 'There is no such date.',
        code: 'no-such-date',
        values: {},
      },
    ]);
    await load({ 'people.csv': people });
    expect((await stored()).employees.map(({ officer }) => officer)).toEqual(['B2', null]);
  });

  test('an absent optional column keeps what is stored, and an empty cell clears it', async () => {
    const full = `${WITH_OFFICER},active,auth_subject`;
    const limited = `${TYPES},max_days_per_application`;
    await load({
      'a.csv': lines(full, person('A1', 'B2', 'no', 'asha@example.org'), person('B2', '', '', '')),
      'b.csv': lines(limited, 'CL,Casual,yes,5'),
    });

    const report = await load({
      'a.csv': lines(EMPLOYEES, 'a1,Person A1,Driver,Almora,Agriculture'),
      'b.csv': lines(TYPES, 'cl,Casual,yes'),
    });
    expect(report).toMatchObject({ added: 0, changed: 1, unchanged: 1 });
    expect(await stored()).toMatchObject({
      employees: [
        { code: 'A1', designation: 'Driver', officer: 'B2', active: false, subject: 'asha@example.org' },
        { code: 'B2' },
      ],
      types: [{ code: 'CL', max_days_per_application: 5 }],
    });

    await load(
      { 'a.csv': lines(full, person('A1', '', '', '')), 'b.csv': lines(limited, 'CL,Casual,yes,') },
      { replace: true },
    );
    expect(await stored()).toMatchObject({
      employees: [{ code: 'A1', officer: null, active: true, subject: 'A1' }, { code: 'B2' }],
      types: [{ max_days_per_application: null }],
    });
  });

  test('rows that agree about an employee are one row, and each adds the columns that it has', async () => {
    const report = await load({
      'a.csv': lines(`${EMPLOYEES},active`, person('A1', 'no'), person('A1', 'N'), person('B2', '')),
      'b.csv': lines(WITH_OFFICER, person('A1', 'B2'), person('A1', 'b2')),
    });
    expect(report).toMatchObject({ added: 2, unchanged: 3 });
    expect((await stored()).employees[0]).toMatchObject({ officer: 'B2', active: false });
  });

  test('two people can swap their auth_subject', async () => {
    const header = `${EMPLOYEES},auth_subject`;
    await load({ 'a.csv': lines(header, person('A1', 'x'), person('B2', 'y')) });
    await load({ 'a.csv': lines(header, person('A1', 'y'), person('B2', 'x')) });
    expect((await stored()).employees.map(({ subject }) => subject)).toEqual(['y', 'x']);
  });

  test('the first 100 faults are listed in file and row order, and the rest are counted', async () => {
    const rows = Array.from({ length: 300 }, (_, row) =>
      row % 2 ? `007,EL,${2000 + row},many` : `X${row},EL,2027,5`,
    );
    const report = await attempt({ ...BASE, 'openings.csv': lines(OPENINGS, ...rows) });
    expect(report.faultCount).toBe(300);
    expect(report.faults.map(({ row }) => row)).toEqual(Array.from({ length: 100 }, (_, index) => index + 2));
    expect(describeFaults(report)).toContain(
      'openings.csv, row 3, column opening, value "many": Write a number of days',
    );
    expect(describeFaults(report)).toContain('… and 200 more faults.');
  });

  test('a fault is not reported again for each row that depends on it', async () => {
    const openings = lines(OPENINGS, '008,EL,2027,5');
    expect(
      await refuse({
        ...BASE,
        'a.csv': lines(`${EMPLOYEES},active`, person('008', 'maybe')),
        'b.csv': openings,
      }),
    ).toMatchObject([cause('yes or no')]);
    expect(await refuse({ 'a.csv': 'vehicle;driver\n', 'b.csv': openings })).toMatchObject([
      cause('not clear which'),
    ]);
  });

  test('the report points out codes of unequal length, and what it did not read', async () => {
    const { notes } = await load({
      'people.csv': lines(`S.No.,${EMPLOYEES}`, `1,${person('4512')}`, `2,${person('103207')}`),
      'order.pdf': '%PDF',
      'old/people.csv': 'anything',
      '~$people.xlsx': 'lock',
    });
    expect(notes).toEqual([
      expect.stringContaining('ignored: "S.No."'),
      expect.stringContaining('old: not read'),
      expect.stringContaining('order.pdf: not read'),
      expect.stringMatching(/leading zeros.*103207, 4512/),
    ]);
  });

  test('text that could pass for SQL, COPY syntax or terminal codes stays text', async () => {
    await load({ 'a.csv': lines(EMPLOYEES, String.raw`X'); --,\N,\.,"a${'\t'}b\t",$1`) });
    expect(await sql('select employee_code, name, designation, office, department from employees')).toEqual([
      { employee_code: "X'); --", name: '\\N', designation: '\\.', office: 'a\tb\\t', department: '$1' },
    ]);
    expect(describeFaults(await attempt({ 'a.csv': lines(BOOK, '007,\u001b[2J,Title,,') }))).toContain(
      'value "\\x1b[2J"',
    );
  });
});

describeOnBoth('importing beside applications', (context) => {
  const office = useOffice(context);
  const folderOf = useFolders();
  const importText = (text: string, options = {}) =>
    importFiles(context.database, [folderOf({ 'a.csv': text })], { now: new Date('2027-03-10'), ...options });

  test('an employee with an empty officer cell loads, and cannot submit', async () => {
    expect(await importText(lines(WITH_OFFICER, person('meera', '')), { overwrite: true })).toMatchObject({
      changed: 1,
    });
    expect((await office.meera.apply(leave('2027-03-15'))).body.detail).toBe(
      'No reporting officer assigned.',
    );
  });

  test('a higher opening leaves used and pending alone', async () => {
    await office.anil.approve(await office.meera.submit(leave('2027-03-15', '2027-03-18')));
    await office.meera.submit(leave('2027-04-01', '2027-04-02'));
    const before = await office.written();
    const report = await importText(lines(OPENINGS, 'meera,EL,2027,45'));
    expect(describeImport(report)).toContain('meera Meera EL 2027 – Opening: 30 → 45; Available: 24 → 39');
    expect(await office.meera.balance()).toMatchObject({ opening: 45, used: 4, pending: 2, available: 39 });
    expect(await office.written()).toEqual(before);
  });

  test('carrying days forward by hand lowers an opening, which takes --overwrite', async () => {
    await office.anil.approve(await office.meera.submit(leave('2027-03-15', '2027-03-18')));
    const rollover = lines(OPENINGS, 'meera,EL,2027,4', 'meera,EL,2028,41');
    expect((await importText(rollover)).faults).toMatchObject([
      cause(/available would go from 26 to 0\. Add --overwrite/, { row: 2, column: 'opening', value: '4' }),
    ]);
    expect(await office.meera.balance('EL', 2028)).toBeUndefined();

    expect(await importText(rollover, { overwrite: true })).toMatchObject({ added: 1, changed: 1 });
    expect(await office.meera.balance('EL', 2027)).toMatchObject({ used: 4, available: 0 });
    expect(await office.meera.balance('EL', 2028)).toMatchObject({ available: 41 });
  });
});
