import { expect, test } from 'vitest';
import { cause, lines, TYPES, useImports } from '../import/files.js';
import { describeOnBoth } from '../support/databases.js';

describeOnBoth('the settings of leave types, by file', (context) => {
  const { load, refuse, sql } = useImports(context);
  const types = (columns: string, ...rows: string[]) => ({
    'types.csv': lines(`${TYPES},${columns}`, ...rows),
  });
  const stored = async (column: string) =>
    (await sql(`select ${column} as value from leave_types order by code`)).map(({ value }) => value);

  test('a blank carries_forward is "no" only beside an answer, and otherwise says nothing', async () => {
    const blank = types('carries_forward', 'CL,Casual Leave,yes,', 'EL,Earned Leave,no,');
    expect((await load(blank)).notes).toEqual([expect.stringMatching(/not said.*CL, EL/)]);
    expect(await stored('carries_forward')).toEqual([null, null]);
    await load(types('carries_forward', 'CL,Casual Leave,yes,', 'EL,Earned Leave,no,yes'));
    expect(await stored('carries_forward')).toEqual([false, true]);
    expect(await load(blank)).toMatchObject({ changed: 0, notes: [] });
  });

  test('credited is read in either language, kept by a blank, and cleared by "remove"', async () => {
    const columns = 'credited,credit_days';
    await load(types(columns, 'CL,Casual Leave,yes,वार्षिक,8', 'EL,Earned Leave,no,Half Yearly,15 days'));
    expect(await stored('credited')).toEqual(['yearly', 'half-yearly']);
    expect(await stored('credit_days')).toEqual([8, 15]);
    await load(types(columns, 'CL,Casual Leave,yes,remove,', 'EL,Earned Leave,no,,15'));
    expect(await stored('credited')).toEqual([null, 'half-yearly']);
    expect(await stored('credit_days')).toEqual([null, 15]);
  });

  test.each([
    ['credited', 'monthly', 'yearly or half-yearly'],
    ['credit_days', '0', 'more than 0'],
    ['carry_limit', '300', 'carries_forward must be yes'],
    ['needs_balance,credited', 'no,yearly', 'no balance of its own to credit'],
  ])('%s of %s is refused', async (columns, cells, words) => {
    expect(await refuse(types(columns, `EL,Earned Leave,no,${cells}`))).toMatchObject([cause(words)]);
  });

  test('the preview has each setting before and after, and what retiring a type takes away', async () => {
    const columns = 'carries_forward,carry_limit,offered,enters_book';
    expect((await load(types(columns, 'EL,Earned Leave,no,yes,240,,'))).changes).toMatchObject([
      { change: 'added', record: 'EL', fields: [{ field: 'name' }, { after: 'true' }, { after: '240' }] },
    ]);
    expect((await load(types(columns, 'EL,Earned Leave,no,yes,300,no,no'))).changes).toMatchObject([
      {
        change: 'changed',
        name: 'Earned Leave',
        fields: [
          { field: 'carry_limit', before: '240', after: '300' },
          { field: 'enters_book', before: null, after: 'false' },
          { field: 'offered', before: 'true', after: 'false' },
        ],
        effect: { code: 'type-retired' },
      },
    ]);
  });
});
