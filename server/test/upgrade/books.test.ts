import { expect, test } from 'vitest';
import { enterInServiceBooks } from '../../src/reports/book-entries.js';
import { describeOnBoth } from '../support/databases.js';
import { writtenBy } from './fixtures.js';

for (const release of ['0.1.0', '0.2.0'] as const) {
  const { dump, time } = writtenBy(release);
  describeOnBoth(
    `the books that ${release} wrote`,
    (context) => {
      const count = async (rows: string) =>
        (await context.database.query<{ count: number }>(`select count(*) from ${rows}`))[0].count;

      test('gain no clerk and no history, and keep their next change', async () => {
        await context.database.transaction((transaction) => enterInServiceBooks(transaction, new Date(time)));
        expect([await count('clerks where books'), await count('service_book_history')]).toEqual([0, 0]);
        const entries = await count('service_book_entries');
        expect(entries).toBeGreaterThan(0);
        await context.database.query('delete from service_book_entries');
        expect(await count(`service_book_history where change = 'removed'`)).toBe(entries);
      });
    },
    dump,
  );
}
