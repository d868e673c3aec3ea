import { expect, test } from 'vitest';
import { CREDITS, OPENINGS } from '../import/files.js';
import { describeOnBoth } from '../support/databases.js';
import { byCode, codesOf, JANUARY, JULY, useCredits } from './credits-support.js';

describeOnBoth('an order of credits', (context) => {
  const { office, ids, asha, omkar, hire, stored, serve, state, setType, available, importing } =
    useCredits(context);
  const preview = (order: object) => asha.post('credits', { ...order, dryRun: true });

  test('the preview names everyone with days, before and after, and writes nothing', async () => {
    await state('meera', 315);
    const before = await stored();
    const { items, added } = await preview(JULY);
    expect(added).toBe(4);
    expect(items).toMatchObject([
      { employeeId: ids.meera, days: 15, before: 315, after: 315, effect: { code: 'lapses-mid-year' } },
      ...['anil', 'asha', 'ravi'].map((employeeCode) => ({ employeeCode, days: 15, before: 30, after: 45 })),
    ]);
    expect(await stored()).toEqual(before);
    expect((await asha.post('credits', JULY)).items).toEqual(items);
    expect(byCode(await preview({ ...JULY, q: 'RAV' }), 'basis')).toEqual({ ravi: 'given' });
  });

  test("the clerk changes someone's days and leaves someone out, and confirming again changes neither", async () => {
    const overrides = [
      { employeeId: ids.meera, days: 7.5 },
      { employeeId: ids.ravi.toUpperCase(), days: 0 },
    ];
    const given = await omkar.post('credits', { ...JULY, overrides });
    expect(given).toMatchObject({ added: 7, bases: { full: 6, chosen: 1, 'left-out': 1 } });
    expect([await available('meera'), await available('ravi')]).toEqual([37.5, 30]);
    expect(await omkar.post('credits', JULY)).toMatchObject({ added: 1, unchanged: 7 });
    expect([await available('meera'), await available('ravi')]).toEqual([37.5, 45]);
  });

  test('an override is refused for an outsider, for someone not covered, and with the other sign', async () => {
    const attempt = async (code: string, days: number, more = {}) =>
      (await asha.call('POST', 'credits', { ...JULY, ...more, overrides: [{ employeeId: ids[code], days }] }))
        .status;
    expect(await attempt('tenzin', 5)).toBe(404);
    expect(await attempt('meera', 5, { designation: 'Assistant' })).toBe(422);
    expect(await attempt('meera', -5)).toBe(422);
  });

  test('a confirmation writes nothing once the order would do something else', async () => {
    const { fingerprint } = await preview(JULY);
    await hire('nisha', 'anil');
    const fresh = await asha.post('credits', { ...JULY, confirm: fingerprint });
    expect([fresh.stale, await available('meera')]).toEqual([true, 30]);
    expect(await asha.post('credits', { ...JULY, confirm: fresh.fingerprint })).toMatchObject({
      stale: false,
      added: 5,
    });
  });

  test.each([
    ['2027-02-10', null, 10, 7],
    ['2027-02-01', null, 13, 8],
    ['2027-06-20', null, 0, 0],
    ['2027-01-01', '2027-06-30', 15, 10],
    [null, '2027-04-30', 10, 7],
    [null, '2027-04-29', 8, 5],
    ['2027-02-02', '2027-03-31', 3, 2],
    ['2027-03-02', '2027-03-30', 0, 0],
  ])('service from %s to %s earns %d of 15, and %d of 10', async (joinedOn, leftOn, ...parts) => {
    await serve('meera', joinedOn, leftOn);
    for (const [index, days] of [15, 10].entries())
      expect(byCode(await preview({ ...JANUARY, days }))).toMatchObject({ meera: parts[index], ravi: days });
  });

  test('a yearly credit is shared by twelve months; one person, or a type that has not said, gets it whole', async () => {
    await serve('meera', '2027-04-01');
    expect(byCode(await preview({ ...JANUARY, employeeIds: [ids.meera] })).meera).toBe(15);
    await setType(`credited = 'yearly'`);
    expect(byCode(await preview(JANUARY)).meera).toBe(11);
    await setType('credited = null');
    expect(byCode(await preview(JANUARY)).meera).toBe(15);
  });

  test('it covers whoever served in its period, even if they have left since', async () => {
    await hire('nisha', 'anil');
    await serve('nisha', '2027-07-01');
    await serve('meera', null, '2027-02-28');
    await serve('ravi', null, '2026-12-31');
    for (const code of ['meera', 'ravi', 'anil']) await office.setActive(code, false);
    expect(byCode(await preview(JANUARY))).toEqual({ meera: 5, asha: 15 });
  });

  test('nobody is credited what a stated figure holds, unless the clerk says so; a joiner at 0 gets their part', async () => {
    await state('meera', 120, '2027-09-15');
    await state('anil', 0, '2027-09-15');
    await serve('ravi', '2027-08-01');
    await state('ravi', 0, '2027-09-15');
    const proposed = await preview(JULY);
    expect(byCode(proposed, 'basis')).toEqual({ anil: 'held', meera: 'held', ravi: 'part', asha: 'full' });
    expect(byCode(proposed)).toEqual({ anil: 0, meera: 0, ravi: 13, asha: 15 });
    expect(byCode(await preview({ ...JULY, overrides: [{ employeeId: ids.meera, days: 15 }] })).meera).toBe(
      15,
    );

    await state('meera', 120, '2027-07-01');
    await state('anil', 50, '2028-01-01');
    expect(byCode(await preview(JULY), 'basis')).toMatchObject({ meera: 'full', anil: 'held' });
  });

  test('a new row that a figure holds stops and asks, and a stored one is never refused', async () => {
    const sheets = [
      [`${OPENINGS},as_on`, 'meera,EL,2027,120,15/09/2027'],
      [CREDITS, 'meera,EL,01/07/2027,15,41'],
    ];
    expect(codesOf(await importing(sheets))).toEqual(['credit-held']);
    expect(codesOf(await importing(sheets, { overwrite: true }))).toEqual([]);
    expect(await importing(sheets)).toMatchObject({ faults: [], added: 0 });
  });

  test('an order number is the same whatever its case and spacing, at the desk and in a file', async () => {
    await asha.post('credits', JULY);
    expect(await asha.post('credits', { ...JULY, orderNumber: 'Fin / 41/\u00a02027' })).toMatchObject({
      added: 0,
      unchanged: 4,
      similar: [],
    });
    expect(await importing([[CREDITS, 'meera,EL,01/07/2027,15,fin/41/ 2027']])).toMatchObject({
      added: 0,
      faults: [],
    });
    expect(await available('meera')).toBe(45);
  });

  test('the same number on another date stops and asks, unless the dates are 1 January and 1 July', async () => {
    await asha.post('credits', JULY);
    const again = { ...JULY, date: '2027-07-02' };
    expect((await asha.call('POST', 'credits', again)).body).toMatchObject({
      report: { faults: [{ code: 'order-on-other-date' }, {}, {}, {}] },
      peopleTotal: 4,
    });
    expect((await preview({ ...again, overwrite: true })).added).toBe(3);
    expect((await preview({ ...JULY, date: '2027-01-01' })).added).toBe(4);
    expect((await preview({ ...JULY, date: '2028-07-02' })).added).toBe(3);
    const twice = [CREDITS, 'tenzin,EL,01/07/2027,15,9', 'tenzin,EL,07/01/2027,15,9'];
    expect((await importing([twice])).faults).toMatchObject([{ code: 'order-on-other-date', row: 3 }]);
  });

  test.each([
    ['EL', '2027-07-01', 5, 'A', null, null],
    ['EL', '2027-07-01', 1500, 'A', 'many-days', 'not-valid'],
    ['EL', '2027-03-01', 16, 'old', 'credit-differs', 'credit-differs'],
    ['EL', '2027-03-02', 15, 'OLD', 'order-on-other-date', 'not-valid'],
    ['EL', '2027-01-01', 15, 'A', 'credit-held', 'not-valid'],
    ['EL', '2026-07-01', 15, 'A', 'credit-before-stated', 'credit-before-opening'],
    ['EL', '2033-01-01', 15, 'A', 'far-ahead', 'too-late'],
    ['EL', '1899-01-01', 15, 'A', expect.any(String), 'too-early'],
    ['HPL', '2027-07-01', 15, 'A', 'no-own-balance', 'no-own-balance'],
    ['CL', '2028-01-01', 8, 'A', 'carrying-not-said', 'not-valid'],
    ['XL', '2027-07-01', 15, 'A', 'unknown-type', 'unknown-leave-type'],
  ])(
    '%s on %s, %d days under %s, fares alike by file and at the desk',
    async (type, date, days, number, ...codes) => {
      await state('meera', 30, '2027-02-01');
      await setType('needs_balance = false', 'HPL');
      await setType('carries_forward = null', 'CL');
      await importing([[CREDITS, 'meera,EL,2027-03-01,15,Old']]);
      const report = await importing([[CREDITS, `meera,${type},${date},${days},${number}`]], {
        dryRun: true,
      });
      const order = { leaveTypeCode: type, date, days, orderNumber: number, employeeIds: [ids.meera] };
      const { faults = {} } = (await asha.call('POST', 'credits', order)).body;
      expect([codesOf(report)[0] ?? null, (Object.values(faults)[0] as any)?.code ?? null]).toEqual(codes);
    },
  );

  test('a deduction at the desk shows who goes below zero, first', async () => {
    await state('ravi', 5);
    expect((await preview({ ...JANUARY, days: -10 })).items[0]).toMatchObject({
      employeeCode: 'ravi',
      after: -5,
      effect: { code: 'overdraws' },
    });
  });

  test('a long order is listed a page at a time', async () => {
    await office.sql(`insert into employees (employee_code, name, designation, office, department)
      select 'x' || n, 'X', 'Clerk', 'Theog', 'Revenue' from generate_series(1, 500) n`);
    const first = await omkar.post('credits', { ...JULY, dryRun: true });
    const second = await omkar.post('credits', { ...JULY, dryRun: true, cursor: first.nextCursor });
    expect([first.total, second.nextCursor]).toEqual([508, null]);
    expect(Object.keys({ ...byCode(first), ...byCode(second) })).toHaveLength(508);
  });
});
