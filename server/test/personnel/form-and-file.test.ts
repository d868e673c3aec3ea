import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { filesOf, useDesk } from '../office/desk.js';
import { describeOnPostgres } from '../support/databases.js';

const COLUMNS: Record<string, string> = {
  name: 'name',
  designation: 'designation',
  office: 'office',
  department: 'department',
  officer: 'reporting_officer_code',
  active: 'active',
  joinedOn: 'joined_on',
  leftOn: 'left_on',
};

const among = fc.constantFrom;
const text = among(
  'Theog',
  'मीरा ठाकुर',
  'A, "B"',
  'Rohru',
  'Junior\u00a0Clerk',
  ' Kotkhai ',
  'Jubbal',
  '#N/A',
);
const date = among(null, '2020-01-06', '31/01/2027', '१०/०३/२०२७', '1/12/27', '2020-01-06', '30/02/2027');
const person = among('a', 'b', 'c');
const fields = {
  name: text,
  designation: text,
  office: text,
  department: text,
  officer: fc.option(person),
  active: fc.boolean(),
  joinedOn: date,
  leftOn: date,
};
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ who: person, set: fc.record(fields, { requiredKeys: [] }) }) },
  fc.record({
    who: among('d'),
    set: fc.record(fields, { requiredKeys: ['name', 'designation', 'office', 'department'] }),
  }),
);

describeOnPostgres('a form and a file', (context) => {
  const { office, ids, omkar, hire } = useDesk(context);

  /** Each route has a small office of its own, whose codes begin with a prefix. */
  const storedUnder = async (prefix: string) =>
    JSON.stringify(
      await office.sql(
        `select e.employee_code, e.name, e.designation, e.office, e.department, o.employee_code as officer, e.active, e.joined_on, e.left_on
         from employees e left join employees o on o.id = e.reporting_officer_id
         where starts_with(e.employee_code, $1) order by 1`,
        prefix,
      ),
    ).replaceAll(prefix, '');

  async function byForm(code: string, { officer, ...set }: any, prefix: string) {
    const body = { ...set, reportingOfficerId: officer && ids[prefix + officer] };
    const reply = await (ids[code]
      ? omkar.call('PATCH', `people/${ids[code]}`, body)
      : omkar.call('POST', 'people', { ...body, employeeCode: code }));
    expect([200, 201, 422]).toContain(reply.status);
    if (reply.status === 201) ids[code] = reply.body.employee.id;
    return reply.body.report.faults;
  }

  async function byFile(code: string, set: any, prefix: string) {
    const cell = (field: string) =>
      field === 'officer' ? set.officer && prefix + set.officer : String(set[field] ?? 'remove');
    const row = Object.fromEntries(Object.keys(set).map((field) => [COLUMNS[field], cell(field)]));
    const files = filesOf({ 'a.csv': stringify([{ employee_code: code, ...row }], { header: true }) });
    const { faults, fingerprint } = await omkar.post('uploads?overwrite=true', files);
    if (fingerprint) await omkar.post(`uploads?overwrite=true&confirm=${fingerprint}`, files);
    return faults;
  }

  test('are accepted or refused alike, and store the same', { timeout: 120_000 }, async () => {
    let round = 0;
    const outcomes = new Set<string>();
    const steps = fc.array(
      step.filter(({ set }) => Object.keys(set).length > 0),
      { minLength: 8, maxLength: 8 },
    );
    const property = fc.asyncProperty(steps, async (changes) => {
      const [form, file] = [`F${++round}-`, `U${round}-`];
      for (const prefix of [form, file])
        for (const [code, officer] of [
          ['a', 'anil'],
          ['b', `${prefix}a`],
          ['c', `${prefix}b`],
        ])
          await hire(prefix + code, officer, code);
      for (const { who, set } of changes) {
        const faults = await Promise.all([byForm(form + who, set, form), byFile(file + who, set, file)]);
        const [ofForm, ofFile] = faults.map((list) =>
          list.map(({ code, column }: any) => `${column} ${code}`),
        );
        expect(ofForm).toEqual(ofFile);
        expect(await storedUnder(form)).toEqual(await storedUnder(file));
        outcomes.add(ofForm[0] ?? 'saved');
      }
    });
    await fc.assert(property, { seed: 22, numRuns: Number(process.env.ROUNDS ?? 6), endOnFailure: true });
    expect([...outcomes]).toEqual(expect.arrayContaining(['saved', 'reporting_officer_code line-loops']));
  });
});
