import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeOnPostgres } from '../support/databases.js';
import { useCredits, withdrawalOf } from './credits-support.js';

const year = fc.constantFrom(2027, 2028);
const credit = fc.record({
  date: fc.tuple(year, fc.constantFrom('01-01', '06-30', '07-01', '11-15')).map((parts) => parts.join('-')),
  days: fc.constantFrom(15, 2.5, -10),
});
const event = fc.oneof(
  credit.map((order) => ({ order })),
  fc.record({ year, opening: fc.constantFrom(20, 295, 315) }),
  fc.record({ year, month: fc.constantFrom('03', '06', '09', '12') }),
);
const events = fc.array(event, { maxLength: 3 });

describeOnPostgres('a withdrawn order', (context) => {
  const { ids, omkar, hire, state } = useCredits(context);
  let serial = 0;

  /** Whether it was accepted. */
  async function happen(code: string, { order, year, opening, month }: any, number: string) {
    const employeeIds = [ids[code]];
    const paper = { leaveTypeCode: 'EL', orderNumber: number };
    if (opening) return Boolean(await state(code, opening, `${year}-01-01`));
    const { status } = await (order
      ? omkar.call('POST', 'credits', { ...paper, ...order, employeeIds })
      : omkar.call('POST', `people/${ids[code]}/leave`, {
          ...paper,
          fromDate: `${year}-${month}-25`,
          toDate: `${year}-${month}-29`,
        }));
    return status < 300;
  }
  const balances = async (code: string) => (await omkar.get(`people/${ids[code]}`)).balances;

  test(
    'leaves the balances of a twin who never had it, whatever happened meanwhile',
    { timeout: 120_000 },
    async () => {
      let withdrawn = 0;
      const property = fc.asyncProperty(events, credit, events, async (earlier, mistake, later) => {
        const [person, twin] = [`p${serial}`, `t${serial++}`];
        for (const code of [person, twin]) {
          await hire(code, 'anil');
          await state(code, 310);
        }
        async function forBoth(event: object) {
          const number = `n${serial++}`;
          const outcomes = [await happen(person, event, number), await happen(twin, event, number)];
          // Leave that only one of them can afford makes them no longer twins.
          fc.pre(outcomes[0] === outcomes[1]);
        }
        for (const event of earlier) await forBoth(event);
        await happen(person, { order: mistake }, 'mistake');
        for (const event of later) await forBoth(event);

        const order = { ...mistake, leaveTypeCode: 'EL', orderNumber: 'mistake' };
        withdrawn += (
          await omkar.post('credits/withdraw', withdrawalOf(order, { employeeIds: [ids[person]] }))
        ).withdrawn;
        expect(await balances(person)).toEqual(await balances(twin));
      });
      await fc.assert(property, { seed: 41, numRuns: 15 });
      expect(withdrawn).toBeGreaterThan(8);
    },
  );
});
