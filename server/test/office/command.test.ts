import { afterAll, expect, test } from 'vitest';
import { describeOnPostgres } from '../support/databases.js';
import { bundleProgram } from '../support/program.js';
import { useDesk } from './desk.js';

const program = bundleProgram();
afterAll(() => program.remove());

describeOnPostgres('the clerk command', (context) => {
  const { office, as, stored } = useDesk(context);
  const clerk = (line: string) =>
    program.start(['clerk', ...line.split(' ')], { DATABASE_URL: context.url }).ended;

  test('appoints, narrows and removes', async () => {
    await clerk('RAVI --all');
    expect(await as('ravi').find()).toHaveLength(8);
    expect((await clerk('ravi --under sunita')).stdout).toContain(
      'Ravi is now a clerk for Sunita and everyone below.',
    );
    expect(await as('ravi').find()).toEqual(['sunita', 'tenzin']);
    await clerk('ravi --remove');
    expect((await as('ravi').call('GET', 'people')).status).toBe(403);
  });

  test('lists the clerks, and logs each appointment and removal', async () => {
    await clerk('ravi --under sunita --books');
    await clerk('tenzin --remove');
    expect((await clerk('--list')).stdout.split('\n')).toEqual([
      'asha asha, Rohru: for anil Anil and everyone below, with their service books',
      'omkar omkar, Rohru: for everyone, with their service books',
      'ravi Ravi, Theog: for sunita Sunita and everyone below, with their service books',
      '',
    ]);
    expect((await as('omkar').get('log')).items).toMatchObject([
      { action: 'clerk-removed', clerk: null, people: [{ name: 'Tenzin' }] },
      {
        action: 'clerk-appointed',
        officer: { name: 'Sunita' },
        details: { books: true },
        people: [{ name: 'Ravi' }],
      },
    ]);
  });

  test.each([
    ['ravi --books', 2],
    ['ravi --remove --books', 2],
    ['ravi --list', 2],
    ['--all', 2],
    ['ravi', 2],
    ['ravi --all --remove', 2],
    ['nobody --all', 1],
    ['ravi --under ', 1],
    ['meera --all', 1],
  ])('"%s" changes nothing', async (line, status) => {
    await office.setActive('meera', false);
    const before = await stored();
    expect(await clerk(line)).toMatchObject({ status, stdout: '' });
    expect(await stored()).toEqual(before);
  });
});
