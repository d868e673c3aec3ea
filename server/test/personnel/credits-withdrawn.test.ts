import { expect, test } from 'vitest';
import { CREDITS } from '../import/files.js';
import { describeOnBoth } from '../support/databases.js';
import { byCode, codesOf, JANUARY, JULY, useCredits, withdrawalOf } from './credits-support.js';

describeOnBoth('withdrawing an order', (context) => {
  const { office, ids, asha, omkar, serve, state, available, importing } = useCredits(context);
  const withdraw = (more = {}) => omkar.post('credits/withdraw', withdrawalOf(JULY, more));

  test('it is previewed, then counts for nothing, and brings back what had lapsed', async () => {
    await state('meera', 310);
    await asha.post('credits', JULY);
    const preview = await withdraw({ orderNumber: 'fin/41/ 2027', dryRun: true });
    expect(preview.items).toContainEqual(
      expect.objectContaining({ employeeCode: 'meera', days: -15, before: 315, after: 310 }),
    );
    expect(await available('meera')).toBe(315);
    expect(await withdraw()).toEqual(preview);
    expect([await available('meera'), await available('ravi')]).toEqual([310, 30]);
    expect(await office.sql('select from leave_credits')).toHaveLength(4);
    expect((await withdraw()).withdrawn).toBe(0);
    expect((await omkar.get('log')).items).toMatchObject([
      { action: 'withdraw', peopleTotal: 4, details: { reason: 'Entered by mistake' } },
      { action: 'credit' },
    ]);
  });

  test('it reaches only those named, and only people in scope', async () => {
    await omkar.post('credits', JULY);
    expect(byCode(await withdraw({ employeeIds: [ids.ravi] }))).toEqual({ ravi: -15 });
    const outsider = withdrawalOf(JULY, { employeeIds: [ids.tenzin] });
    expect((await asha.call('POST', 'credits/withdraw', outsider)).status).toBe(404);
    expect(Object.keys(byCode(await asha.post('credits/withdraw', withdrawalOf(JULY))))).toEqual([
      'anil',
      'asha',
      'meera',
    ]);
    expect((await omkar.get('credits?year=2027')).items).toMatchObject([
      { days: 15, people: 4, withdrawn: 4 },
    ]);
    expect((await asha.get('credits?year=2027')).items).toMatchObject([{ people: 0, withdrawn: 4 }]);
    expect((await asha.call('POST', 'credits/withdraw', withdrawalOf(JULY, { reason: ' ' }))).status).toBe(
      422,
    );
  });

  test('a file, SQL or the order itself repeats it in vain, and only an explicit choice enters it again', async () => {
    await asha.post('credits', JULY);
    await withdraw();
    const report = await importing([[CREDITS, 'meera,EL,01/07/2027,15,fin/41/2027']], { overwrite: true });
    expect(report).toMatchObject({
      added: 0,
      faults: [],
      notes: [expect.stringMatching(/stay withdrawn: meera/)],
    });
    expect(codesOf(await importing([[CREDITS, 'meera,EL,01/07/2027,10,FIN/41/2027']]))).toEqual([
      'credit-was-withdrawn',
    ]);
    await office.sql(
      `insert into leave_credits values ($1, 'EL', '2027-07-01', 15, 'Fin/41/2027')`,
      ids.meera,
    );
    expect(await asha.post('credits', JULY)).toMatchObject({ added: 0, bases: { withdrawn: 4 } });
    expect(await available('meera')).toBe(30);

    await asha.post('credits', { ...JULY, days: 10, orderNumber: 'fin/41/2027', enterAgain: true });
    expect(await available('meera')).toBe(40);
    expect(await importing([[CREDITS, 'meera,EL,01/07/2027,15,FIN/41/2027']])).toMatchObject({
      added: 0,
      faults: [],
    });
    await withdraw();
    expect(await available('meera')).toBe(30);
  });

  test('an order withdrawn for its wrong date is entered on the right one without a question', async () => {
    await asha.post('credits', { ...JULY, date: '2027-01-07' });
    await withdraw({ date: '2027-01-07' });
    expect(await asha.post('credits', JULY)).toMatchObject({ added: 4, similar: [] });
  });

  test("a leaver's credits are offered for reducing, each to its part, and once", async () => {
    for (const order of [JANUARY, JULY]) await asha.post('credits', order);
    await asha.post('credits', {
      ...JANUARY,
      date: '2027-02-03',
      days: 5,
      orderNumber: 'Joining time',
      employeeIds: [ids.meera],
    });
    const excess = async () => (await asha.get(`people/${ids.meera}/excess-credits`)).items;
    expect(await excess()).toEqual([]);
    await serve('meera', null, '2027-04-30');
    expect(await excess()).toMatchObject([
      { date: '2027-01-01', days: 15, part: 10 },
      { date: '2027-07-01', days: 15, part: 0 },
    ]);
    const reduce = (order: typeof JULY) =>
      asha.post(`people/${ids.meera}/reduce-credit`, withdrawalOf(order));
    expect((await reduce(JANUARY)).items).toMatchObject([{ days: -5, before: 65, after: 60 }]);
    await reduce(JULY);
    expect([(await reduce(JANUARY)).withdrawn, await excess(), await available('meera')]).toEqual([
      0,
      [],
      45,
    ]);
    expect(await asha.post('credits', JANUARY)).toMatchObject({ added: 0, unchanged: 4 });
  });
});

describeOnBoth("a clerk's own row", (context) => {
  const { office, ids, asha, omkar, serve, setType, available } = useCredits(context);
  const others = () => [ids.anil, ids.meera, ids.ravi];
  const own = async (order: object) => byCode(await asha.post('credits', { ...order, dryRun: true })).asha;
  const giving = (days: number, ...people: string[]) =>
    people.map((code) => ({ employeeId: ids[code], days }));

  test('it is what most others get, and at most the usual credit', async () => {
    expect(await own({ ...JULY, days: 200 })).toBe(15);
    expect(await own({ ...JULY, days: 5, overrides: giving(15, 'asha') })).toBe(5);
    expect(await own({ ...JULY, overrides: giving(3, 'meera', 'ravi') })).toBe(3);
    expect(await own({ ...JULY, overrides: giving(0, 'meera', 'ravi') })).toBe(0);
    expect(await own({ ...JULY, employeeIds: [...others(), ids.asha] })).toBe(0);
    for (const code of ['meera', 'ravi']) await serve(code, '2027-09-01');
    expect(await own(JULY)).toBe(15);
    await serve('asha', '2027-09-01');
    expect(await own({ ...JULY, days: 200 })).toBe(10);
  });

  test('she has it once for the present period and once for the next', async () => {
    for (const order of [JANUARY, JULY]) await asha.post('credits', order);
    for (const date of ['2027-02-01', '2027-12-31', '2028-01-01']) {
      const { leftOut, added } = await asha.post('credits', { ...JULY, date, orderNumber: date });
      expect([added, leftOut]).toMatchObject([3, [{ employeeCode: 'asha' }]]);
    }
    expect(await available('asha', 2028)).toBe(60);
  });

  test.each([
    ['named together', () => [{ employeeIds: others() }]],
    ['with herself left out', () => [{ overrides: giving(0, 'asha') }]],
    ['by designation', () => [{ designation: 'Clerk' }]],
    ['one at a time', () => others().map((id) => ({ employeeIds: [id], orderNumber: id }))],
  ])('200 days deducted from the others, %s, go from her too', async (_, deductions) => {
    await setType('credit_days = null');
    await asha.post('credits', { ...JULY, days: 200 });
    for (const whom of deductions())
      await asha.post('credits', { ...JULY, days: -200, orderNumber: 'Undo', ...whom });
    expect([await available('asha'), await available('ravi')]).toEqual([30, 30]);
  });

  const order = (days: number, orderNumber: string, more = {}) =>
    asha.post('credits', { ...JULY, days, orderNumber, ...more });
  const withdrawFrom = (...employeeIds: string[]) =>
    asha.post('credits/withdraw', withdrawalOf({ ...JULY, orderNumber: 'A' }, { employeeIds }));

  test.each<[string, (() => Promise<unknown>)[]]>([
    [
      'spelling the order otherwise for herself',
      [
        () => order(200, 'A', { employeeIds: others() }),
        () => order(200, 'a'),
        () => order(-200, 'B', { employeeIds: others() }),
      ],
    ],
    ['deducting first', [() => order(-200, 'B', { employeeIds: others() }), () => order(200, 'A')]],
    [
      'withdrawing from one and then deducting from another',
      [
        () => order(200, 'A'),
        () => withdrawFrom(ids.meera),
        () => order(-200, 'B', { employeeIds: [ids.ravi] }),
      ],
    ],
    [
      'deducting from one and then withdrawing from another',
      [
        () => order(200, 'A'),
        () => order(-200, 'B', { employeeIds: [ids.ravi] }),
        () => withdrawFrom(ids.meera),
      ],
    ],
  ])('she keeps nothing by %s', async (_, steps) => {
    await setType('credit_days = null');
    for (const step of steps) await step();
    expect([await available('asha'), await available('ravi')]).toEqual([30, 30]);
  });

  test('giving the others a different figure each does not leave hers as the commonest', async () => {
    await setType('credit_days = null');
    await order(200, 'A');
    await order(-1, 'B', { overrides: [...giving(-200, 'meera'), ...giving(-199, 'ravi')] });
    expect(await available('asha')).toBe(31);
  });

  test('she cannot choose to have a credit that her own stated figure holds', async () => {
    await office.setOpening('asha', 'EL', 2027, 30);
    await office.sql(`update opening_balances set as_on = '2027-09-01' where employee_id = $1`, ids.asha);
    await order(15, 'A', { overrides: giving(15, 'asha') });
    expect([await available('asha'), await available('ravi')]).toEqual([30, 45]);
  });

  test("her colleagues' separate encashments leave her usual credit alone, and one order takes no more than it", async () => {
    await asha.post('credits', JULY);
    for (const id of others())
      await asha.post('credits', { ...JULY, days: -10, orderNumber: id, employeeIds: [id] });
    expect(await available('asha')).toBe(45);
    await asha.post('credits', { ...JULY, days: -20, orderNumber: 'All', employeeIds: others() });
    expect(await available('asha')).toBe(30);
  });

  test('a withdrawal reaches her once it has reached most of the others, and not before', async () => {
    await asha.post('credits', JULY);
    const withdraw = (...employeeIds: string[]) =>
      asha.call('POST', 'credits/withdraw', withdrawalOf(JULY, { employeeIds }));
    expect((await withdraw(ids.asha)).status).toBe(403);
    expect((await withdraw(ids.meera, ids.asha)).body).toMatchObject({
      withdrawn: 1,
      leftOut: [{ employeeCode: 'asha' }],
    });
    expect(byCode((await withdraw(ids.ravi)).body)).toEqual({ asha: -15, ravi: -15 });
  });

  test("she cannot withdraw another clerk's deduction from herself", async () => {
    const deduction = { ...JULY, days: -10 };
    await omkar.post('credits', { ...deduction, employeeIds: [ids.asha, ids.meera] });
    await asha.post('credits/withdraw', withdrawalOf(deduction));
    expect([await available('asha'), (await office.meera.balance()).available]).toEqual([20, 30]);
  });
});
