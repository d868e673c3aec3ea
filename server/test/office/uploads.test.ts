import { LARGEST_UPLOAD_BYTES } from '@employee-records/core/office';
import { expect, test } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { filesOf, useDesk } from './desk.js';

const EMPLOYEES = 'employee_code,name,designation,office,department,reporting_officer_code';
const NEW_HIRE = `${EMPLOYEES}\n0042,Dolma Negi,Patwari,Theog,Revenue,meera`;
const opening = (code: string, days: number) =>
  `employee_code,leave_type,year,opening\n${code},EL,2027,${days}`;

describeOnBoth('uploads', (context) => {
  const { office, asha, omkar, stored } = useDesk(context);
  const preview = (clerk: typeof asha, csv: string) =>
    clerk.post('uploads?overwrite=true', filesOf({ 'सूची.csv': csv }));
  const confirm = (clerk: typeof asha, csv: string, { fingerprint }: any, key?: string) =>
    clerk.post(
      `uploads?overwrite=true&confirm=${encodeURIComponent(fingerprint)}`,
      filesOf({ 'सूची.csv': csv }),
      key,
    );

  test('a preview writes nothing, and confirming writes and logs it once', async () => {
    const before = await stored();
    const report = await preview(asha, NEW_HIRE);
    expect(report).toMatchObject({ added: 1, dryRun: true, read: [{ file: 'सूची.csv' }] });
    expect(await stored()).toEqual(before);

    const first = await confirm(asha, NEW_HIRE, report, 'one key');
    expect(first).toMatchObject({ added: 1, dryRun: false, stale: false });
    expect(await confirm(asha, NEW_HIRE, report, 'one key')).toEqual(first);
    await expect
      .poll(async () => (await asha.call('GET', 'progress', undefined, 'one key')).body.percent)
      .toBeGreaterThan(0);
    expect((await asha.get('log')).items).toMatchObject([
      { action: 'upload', details: { tables: ['employees'] }, people: [{ employeeCode: '0042' }] },
    ]);
  });

  test('records that changed since the preview give a new preview', async () => {
    const report = await preview(asha, opening('meera', 40));
    await office.setOpening('meera', 'EL', 2027, 35);
    expect(await confirm(asha, opening('meera', 40), report)).toMatchObject({
      stale: true,
      changedOpenings: [{ openingBefore: 35 }],
    });
    expect((await office.meera.balance()).opening).toBe(35);
  });

  test.each([
    ["an outsider's balance", 'asha', opening('sunita', 99)],
    [
      "an outsider's credit",
      'asha',
      'employee_code,leave_type,date,days,order_number\nsunita,EL,2027-07-01,5,1',
    ],
    ["an outsider's book", 'asha', 'employee_code,section,title\nsunita,training,Typing'],
    ['an outsider pulled in', 'asha', `${EMPLOYEES}\nsunita,S,Clerk,Theog,Revenue,anil`],
    ['an outsider renumbered in', 'asha', `${EMPLOYEES},previous_code\n77,S,Clerk,Theog,Revenue,anil,sunita`],
    ["the head's officer pulled beneath him", 'asha', `${EMPLOYEES}\nkavita,K,Clerk,Theog,Revenue,meera`],
    ['a new person outside the scope', 'asha', `${EMPLOYEES}\n77,New,Clerk,Theog,Revenue,sunita`],
    ['a new person under nobody', 'asha', `${EMPLOYEES}\n77,New,Clerk,Theog,Revenue,`],
    ['someone sent outside', 'asha', `${EMPLOYEES}\nmeera,Meera,Clerk,Theog,Revenue,sunita`],
    ['a subject', 'asha', `${EMPLOYEES},auth_subject\nmeera,Meera,Clerk,Theog,Revenue,anil,other`],
    ['leave types', 'asha', 'code,name,allows_half_day\nEL,Earned Leave,yes'],
    ['holidays', 'asha', 'date,name\n2027-08-15,Independence Day'],
    ["the clerk's own balance", 'omkar', opening('omkar', 99)],
    [
      "the clerk's own credit",
      'omkar',
      'employee_code,leave_type,date,days,order_number\nomkar,EL,2027-07-01,5,1',
    ],
    ["the clerk's own record", 'omkar', `${EMPLOYEES}\nomkar,omkar,Director,Rohru,Revenue,anil`],
    ["the clerk's own book", 'omkar', 'employee_code,section,title\nomkar,salary,Increment'],
    [
      "another clerk's active mark",
      'omkar',
      `${EMPLOYEES},active\nasha,asha,Assistant,Rohru,Revenue,anil,no`,
    ],
    [
      "another clerk's code",
      'omkar',
      `${EMPLOYEES},previous_code\n77,asha,Assistant,Rohru,Revenue,anil,asha`,
    ],
    [
      "another clerk's subject",
      'omkar',
      `${EMPLOYEES},auth_subject\nasha,asha,Assistant,Rohru,Revenue,anil,other`,
    ],
  ])('%s cannot be uploaded', async (_, code, csv) => {
    const clerk = code === 'asha' ? asha : omkar;
    const before = await stored();
    const report = await preview(clerk, csv);
    await confirm(clerk, csv, report);
    expect(await stored()).toEqual(before);
    expect(report.faultCount + report.notes.length).toBeGreaterThan(0);
    expect(JSON.stringify(report)).not.toMatch(/Sunita|Kavita/);
  });

  test("a clerk's choices of table and column are remembered for her once saved, and a value is not", async () => {
    const sheet = (code: string) =>
      `Staff of the tehsil\nGPF,Who,Cadre,Unit,Boss\n${code},Dolma Negi,Patwari,Theog,meera`;
    const names = ['employee_code', 'name', 'designation', 'office', 'reporting_officer_code'];
    const choices = { table: 'employees', columns: names.map((name, at) => [`#${at + 1}`, name]) };
    const send = (clerk: typeof asha, code: string, answers: object = {}, query = '') => {
      const form = filesOf({ 'a.csv': sheet(code) });
      form.append('answers', JSON.stringify({ sheets: [{ of: 'a.csv', ...answers }] }));
      return clerk.post(`uploads${query}`, form);
    };
    const [unread] = (await send(asha, '501')).sheets;
    expect(unread).toMatchObject({ table: null, headerRow: 2 });
    expect(unread.columns[1]).toMatchObject({ heading: 'Who', cells: ['Dolma Negi'] });

    const answers = { ...choices, values: { department: 'Revenue' } };
    const { fingerprint } = await send(asha, '501', answers);
    expect((await send(asha, '502')).sheets).toMatchObject([{ table: null }]);
    expect(await send(asha, '501', answers, `?confirm=${fingerprint}`)).toMatchObject({
      added: 1,
      dryRun: false,
      sheets: [],
    });

    expect(await send(asha, '502')).toMatchObject({
      faults: [{ code: 'new-people-lack', column: 'department' }],
      sheets: [{ table: 'employees', remembered: true, columns: names.map((readAs) => ({ readAs })) }],
    });
    expect((await send(omkar, '502')).sheets).toMatchObject([{ table: null }]);
  });

  test('answers that make no sense are refused', async () => {
    for (const answers of ['{', '{"sheets":[{"table":"payroll"}]}']) {
      const form = filesOf({ 'a.csv': NEW_HIRE });
      form.append('answers', answers);
      expect((await asha.call('POST', 'uploads', form)).status).toBe(422);
    }
  });

  test('files that together pass the limit are refused, and so is a request with none', async () => {
    const half = new Uint8Array(LARGEST_UPLOAD_BYTES / 2 + 1);
    expect((await asha.call('POST', 'uploads', filesOf({ 'a.csv': half, 'b.csv': half }))).status).toBe(413);
    expect((await asha.call('POST', 'uploads', {})).status).toBe(400);
  });
});
