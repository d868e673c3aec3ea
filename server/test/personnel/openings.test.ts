import { expect, test } from 'vitest';
import { describeFaults, describeImport, importFiles } from '../../src/import/import.js';
import { describeOnPostgres } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';
import { cause, CREDITS, lines, OPENINGS, TYPES, useFolders } from '../import/files.js';

const OVERWRITE = { overwrite: true };
const CARRYING = `${TYPES},carries_forward,carry_limit`;
const KINDS = `${CARRYING},counts_holidays,needs_balance,charged_to,charge_rate,offered,name_hi`;

describeOnPostgres('importing the leave account', (context) => {
  const office = useOffice(context);
  const folderOf = useFolders();
  const run = (rows: string[], options = {}, ...more: string[][]) => {
    const files = Object.fromEntries([rows, ...more].map((file, index) => [`${index}.csv`, lines(...file)]));
    return importFiles(context.database, [folderOf(files)], { now: office.records().now(), ...options });
  };
  const load: typeof run = async (...args) => {
    const report = await run(...args);
    expect(report.faults).toEqual([]);
    return report;
  };
  const faultsOf = async (...args: Parameters<typeof run>) => (await run(...args)).faults;
  const carry = () => load([CARRYING, 'EL,Earned Leave,no,yes,300']);
  const opening = async (year: number) => (await office.meera.balance('EL', year))?.opening;

  test('the kinds of leave are read, and a file without their columns leaves them alone', async () => {
    await load([
      KINDS,
      'COM,Commuted,no,,,,,Half Pay Leave,2,,',
      'MAT,Maternity,no,,,,no,,,no,प्रसूति',
      'EL,Earned Leave,no,yes,300,no,,el,1,,',
    ]);
    const types = await office.sql('select * from leave_types order by code');
    expect(types).toMatchObject([
      { code: 'CL', carries_forward: false },
      { code: 'COM', charged_to: 'HPL', charge_rate: 2, needs_balance: true, offered: true },
      { code: 'EL', carries_forward: true, carry_limit: 300, counts_holidays: false, charged_to: null },
      { code: 'HPL' },
      { code: 'MAT', needs_balance: false, offered: false, name_hi: 'प्रसूति' },
    ]);
    const report = await load([TYPES, 'EL,Earned Leave,no', 'COM,Commuted,no', 'MAT,Maternity,no'], {
      replace: true,
    });
    expect(await office.sql('select * from leave_types order by code')).toEqual(types);
    const carrying = 'Leave types that carry forward: EL. Leave types that lapse: CL, HPL.';
    expect(describeImport(report)).toContain(carrying);
    expect(describeFaults(await run([OPENINGS, 'nobody,EL,2027,1']))).toContain(carrying);
  });

  test.each([
    [['X,X,no,no,300,,,,,,'], 'carries_forward must be yes'],
    [['X,X,no,yes,,,no,,,,'], 'no balance of its own to carry'],
    [['X,X,no,yes,,,,EL,,,'], 'no balance of its own to carry'],
    [['X,X,no,,,,no,EL,,,'], 'needs_balance must be yes'],
    [['X,X,no,,,,,X,2,,'], 'must name another type'],
    [['X,X,no,,,,,EL,1.5,,'], 'whole number'],
    [['X,X,no,,,,,PL,,,'], 'Unknown leave type'],
    [['X,X,no,,,,,Y,,,', 'Y,Y,no,,,,,EL,,,'], 'X is charged to Y'],
  ])('the settings %j are refused', async (rows, words) => {
    expect(await faultsOf([KINDS, ...rows], OVERWRITE)).toMatchObject([cause(words, { row: 2 })]);
  });

  test("a setting that alters someone's present balance takes --overwrite, and shows before and after", async () => {
    await office.setOpening('meera', 'HPL', 2026, 40);
    const rows = [CARRYING, 'HPL,Half Pay Leave,no,yes,'];
    expect(await faultsOf(rows)).toMatchObject([
      cause('meera, HPL 2027: available would go from 0 to 40. Add --overwrite', {
        column: 'carries_forward',
      }),
    ]);
    expect(describeImport(await load(rows, OVERWRITE))).toContain('meera Meera HPL 2027 – Available: 0 → 40');
    expect(await load([CARRYING, 'HPL,Half Pay Leave,no,yes,40'])).toMatchObject({
      changed: 1,
      changedOpenings: [],
    });
    for (const settings of ['yes,39.5,,,,,,', 'no,,,,,,,', 'no,,,no,,,,']) {
      expect((await faultsOf([KINDS, `HPL,Half Pay Leave,no,${settings}`]))[0]).toMatchObject(
        cause('from 40 to'),
      );
    }
  });

  test("a January credit loaded as next year's opening stops carrying, until it becomes a credit", async () => {
    await load([OPENINGS, 'meera,EL,2028,15']);
    const types = [CARRYING, 'EL,Earned Leave,no,yes,300'];
    expect(await faultsOf(types)).toMatchObject([cause(/meera in 2028.*"remove".*Credits/)]);
    expect(await faultsOf([OPENINGS, 'meera,EL,2028,remove'])).toMatchObject([cause(/removes.*--overwrite/)]);
    const repair = () =>
      load(types, OVERWRITE, [OPENINGS, 'meera,EL,2028,Remove'], [CREDITS, 'meera,EL,01/01/2028,15,1/2028']);
    expect(await repair()).toMatchObject({
      added: 1,
      changed: 1,
      removed: 1,
      unchanged: 0,
      changedOpenings: [{ openingBefore: 15, openingAfter: 45 }],
    });
    expect(await opening(2028)).toBe(45);
    expect(await repair()).toMatchObject({ unchanged: 3 });
  });

  test('an opening below what the year brings forward takes --overwrite', async () => {
    await carry();
    expect(await faultsOf([OPENINGS, 'meera,EL,2028,15', 'ravi,EL,2030,29.5'])).toMatchObject([
      cause(/brings forward 30.*from 30 to 15.*use Credits/),
      cause('brings forward 30'),
    ]);
    expect((await load([OPENINGS, 'ravi,EL,2028,30'])).notes).toEqual([
      expect.stringContaining('stated for EL 2028'),
    ]);
    await load([OPENINGS, 'meera,EL,2028,15'], OVERWRITE);
    expect(await opening(2028)).toBe(15);
  });

  test("last year's file, loaded again, does not bring back days that were moved or removed", async () => {
    await load([OPENINGS, 'meera,EL,2027,0', 'meera,EL,2028,45', 'ravi,EL,2027,remove'], OVERWRITE);
    expect(await faultsOf([OPENINGS, 'meera,EL,2027,30', 'ravi,EL,2027,30'])).toMatchObject([
      cause('last lowered, from 30'),
      cause('last lowered'),
    ]);
    await load([OPENINGS, 'meera,EL,2027,5'], OVERWRITE);
    expect(await load([OPENINGS, 'meera,EL,2027,6'])).toMatchObject({ changed: 1 });
  });

  test('a rollover that would strand pending days, or move spent ones, is refused even with --overwrite', async () => {
    const application = await office.meera.submit(leave('2027-12-01', '2027-12-10'));
    const rollover = (left: number) =>
      faultsOf([OPENINGS, `meera,EL,2027,${left}`, `meera,EL,2028,${45 - left}`], OVERWRITE);
    expect(await rollover(10)).toMatchObject([cause(/while 10 are pending.*carries_forward/, { row: 2 })]);
    await office.anil.approve(application);
    expect(await rollover(0)).toMatchObject([cause(/left with -10.*carries_forward/, { row: 2 })]);
    expect(await rollover(10)).toEqual([]);
  });

  test('a higher figure that would wipe out days released late takes --overwrite', async () => {
    await carry();
    const application = await office.anil.approve(
      await office.meera.submit(leave('2027-12-01', '2027-12-10')),
    );
    await load([OPENINGS, 'meera,EL,2028,35']);
    await office.meera.cancel(application);
    expect(await load([OPENINGS, 'meera,EL,2028,35'])).toMatchObject({ unchanged: 1 });
    expect(await faultsOf([OPENINGS, 'meera,EL,2028,36'])).toMatchObject([cause('from 45 to 36')]);
  });

  test('as_on is the day of loading, kept within its year, and a corrected figure keeps it', async () => {
    const asOn = async () =>
      (
        await office.sql(`select as_on from opening_balances where leave_type_code = 'HPL' order by year`)
      ).map((row) => row.as_on);
    await load([OPENINGS, 'meera,HPL,2026,5', 'meera,HPL,2027,5', 'meera,HPL,2028,5']);
    office.setTime('2027-09-06T10:00:00+05:30');
    await load([`${OPENINGS},as_on`, 'meera,HPL,2027,6,']);
    expect(await asOn()).toEqual(['2026-12-31', '2027-03-10', '2028-01-01']);
    expect(await load([`${OPENINGS},as_on`, 'meera,HPL,2027,6,02/01/2027'])).toMatchObject({
      changed: 1,
      changes: [
        { record: 'HPL 2027', fields: [{ field: 'as_on', before: '2027-03-10', after: '2027-01-02' }, {}] },
      ],
    });
    expect(await faultsOf([`${OPENINGS},as_on`, 'meera,HPL,2027,6,31/12/2026'])).toMatchObject([
      { code: 'as-on-other-year', column: 'as_on' },
    ]);
  });

  test('a figure is previewed with pending days held on top of it, and the report names whose they are', async () => {
    await carry();
    await office.anil.approve(await office.meera.submit(leave('2027-04-01', '2027-04-04')));
    await office.meera.submit(leave('2027-12-01', '2027-12-05'));
    const report = await load([OPENINGS, 'meera,EL,2028,41', 'ravi,EL,2028,45']);
    expect(report.noteDetails).toContainEqual(
      expect.objectContaining({ code: 'pending-on-top', values: { balances: ['meera EL 2028'] } }),
    );
    expect(report.changes[0].fields.at(-1)).toEqual({ field: 'available', before: '21', after: '36' });
    expect(await opening(2028)).toBe(36);
  });

  test('a deduction that takes a year, or a later one, below zero takes --overwrite', async () => {
    await carry();
    await office.meera.submit(leave('2028-01-01', '2028-01-25'));
    await load([CREDITS, 'meera,EL,2027-04-01,-5,7/2027']);
    const deduction = [CREDITS, 'meera,EL,2027-04-01,-1,8/2027'];
    expect(await faultsOf(deduction)).toMatchObject([
      { code: 'deduction-below-zero', values: { year: 2028, before: 0, after: -1 } },
    ]);
    expect(await load(deduction, OVERWRITE)).toMatchObject({ changes: [{ effect: { code: 'takes-days' } }] });
  });

  test('an opening or a credit more than five years ahead is refused', async () => {
    await load([OPENINGS, 'meera,CL,2032,8']);
    expect(
      await faultsOf([OPENINGS, 'meera,CL,2033,8'], OVERWRITE, [CREDITS, 'meera,CL,01/01/2072,8,A']),
    ).toMatchObject([cause('slip'), cause('slip')]);
  });

  test('credits add to the opening once, however the order is typed again', async () => {
    const report = await load([
      `${CREDITS},note`,
      'meera,EL,01/07/2027,15,Estt 12/2027,July',
      'meera,EL,01/08/2027,-2½,13/2027,',
    ]);
    expect(report).toMatchObject({ added: 2, changedOpenings: [{ openingBefore: 30, openingAfter: 42.5 }] });
    expect(await load([CREDITS, 'MEERA,Earned Leave,2027-07-01,15,ESTT12/2027'])).toMatchObject({
      added: 0,
      unchanged: 1,
    });
    expect(await faultsOf([CREDITS, 'meera,EL,2027-07-01,10,Estt 12/2027'], OVERWRITE)).toMatchObject([
      cause('with 15 as its days'),
    ]);
    expect(await opening(2027)).toBe(42.5);
    expect((await load([CREDITS, 'meera,EL,2027-07-01,15,99/2027'], { dryRun: true })).notes).toEqual([
      expect.stringContaining('under another order number'),
    ]);
    expect((await load([OPENINGS, 'meera,EL,2027,45'], { dryRun: true })).notes).toEqual([
      expect.stringContaining('count on top'),
    ]);
  });

  test('a credit that could never count is refused', async () => {
    await carry();
    await load([KINDS, 'MAT,Maternity,no,,,,no,,,,']);
    const credits = [
      CREDITS,
      'meera,EL,01/07/2026,15,A',
      'ravi,EL,01/07/2027,15,A',
      'meera,MAT,01/07/2027,15,A',
      'meera,EL,01/07/2027,0,A',
      'meera,EL,Jul 2027,15,A',
    ];
    expect(await faultsOf(credits, OVERWRITE, [OPENINGS, 'ravi,EL,2028,60'])).toMatchObject(
      [
        'opening of 2027 is stated',
        'opening of 2028 is stated',
        'no balance of its own',
        '0 days',
        'Write a date',
      ].map((words) => cause(words)),
    );
  });

  test('an export without stated_opening reads back without counting credits or carried days again', async () => {
    await carry();
    await load([CREDITS, 'meera,EL,01/07/2027,15,A']);
    const exported = [
      'employee_code,leave_type_code,year,opening,used,pending,available',
      'meera,EL,2027,45,0,0,45',
      'meera,EL,2028,45,0,0,45',
      'ravi,EL,2027,30,0,0,30',
    ];
    expect(await load(exported, OVERWRITE)).toMatchObject({ unchanged: 3, changedOpenings: [] });
    expect([await opening(2027), await opening(2028)]).toEqual([45, 45]);
  });

  test('holidays are dates or weekly rules, and --replace makes the years named equal to the files', async () => {
    const holidays = async () =>
      (
        await office.sql(
          `select concat_ws(' ', date, weekday, week, name, office) as text from holidays order by date, weekday, week`,
        )
      ).map(({ text }) => text);
    const first = [
      'दिनांक,त्योहार,कार्यालय',
      '14/04/2027,Baisakhi,',
      '14/04/2027,Ambedkar Jayanti,All',
      '15/04/2027,Fair,theog',
      '26/01/2028,Republic Day,',
      'दूसरा शनिवार,Closed,',
      'Every Monday,Closed,Museum',
    ];
    expect(await load(first)).toMatchObject({
      added: 5,
      notes: expect.arrayContaining([expect.stringMatching(/nobody yet: Museum\.$/)]),
    });
    expect(await load(first)).toMatchObject({ unchanged: 6 });
    const later = ['2028-01-26 Republic Day', '1 Closed Museum', '6 2 Closed'];
    expect(await holidays()).toEqual([
      '2027-04-14 Ambedkar Jayanti / Baisakhi',
      '2027-04-15 Fair theog',
      ...later,
    ]);

    expect(
      await load(['date,name', '14/04/2027,Baisakhi', '25/12/2027,Christmas'], { replace: true }),
    ).toMatchObject({ added: 1, changed: 1, removed: 0 });
    expect(await holidays()).toEqual([
      '2027-04-14 Baisakhi',
      '2027-04-15 Fair theog',
      '2027-12-25 Christmas',
      ...later,
    ]);
    expect(await load(['date,name', 'Saturday,Closed'], { replace: true })).toMatchObject({
      added: 1,
      removed: 1,
    });
    expect(await faultsOf(['date,name', '2nd and 4th Saturday,Closed'])).toMatchObject([
      cause('one weekly rule'),
    ]);
  });
});
