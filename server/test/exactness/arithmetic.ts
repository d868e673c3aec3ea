// One person's account in `core` beside the model's, with no server or database between, so that a million steps
// are soon taken.
import * as core from '@employee-records/core';
import { assertAgrees } from './comparison.js';
import { Account, type LeaveType, type Mark } from './model/account.js';
import { everyDate, turn, yearIn } from './model/calendar.js';
import { anyAsOn, anyOpening, chooseTypeChange, type Dice } from './model/choices.js';
import { PLAIN_TYPE } from './model/register.js';
import { shortfall } from './model/submission.js';

const YEARS = [2026, 2027, 2028, 2029];
const THIS_YEAR = 2027;

interface Leave {
  span: core.Span;
  marks: Mark[];
  pending: boolean;
}

function usageOf(leave: Leave[]) {
  const usage = new Map<number, core.Usage>();
  for (const { span, pending } of leave) {
    for (const { year, half, tenths } of core.chargesByHalfYear(span)) {
      const row = usage.get(year) ?? { year, used: 0, usedFromJuly: 0, pending: 0, pendingFromJuly: 0 };
      const figure = pending ? 'pending' : 'used';
      row[figure] += tenths / 10;
      if (half === 2) row[`${figure}FromJuly`] += tenths / 10;
      usage.set(year, row);
    }
  }
  return [...usage.values()];
}

export function startAccount(dice: Dice) {
  const type: LeaveType = { ...PLAIN_TYPE, code: 'EL', carries: true, limit: 30, credited: 'half-yearly' };
  const model = new Account(type);
  let leave: Leave[] = [];
  let openings: core.LeaveAccount['openings'] = [];
  let attempt: unknown[] = [];

  const stored = () => ({ openings, credits: model.counted(), usage: usageOf(leave) });
  const { code, needsBalance, chargedTo } = type;
  const settings = () =>
    ({
      code,
      needsBalance,
      chargedTo,
      carriesForward: type.carries,
      carryLimit: type.limit,
      credited: type.credited,
    }) as core.LeaveType;
  const balances = () => core.balancesFrom(settings(), stored(), THIS_YEAR);
  const anyDate = () =>
    turn(`${dice.pick(YEARS)}-${dice.pick(['01-01', '04-01', '07-01', '10-01'])}`, dice.below(16) - 8);

  function apply() {
    const [fromDate, rate] = [anyDate(), dice.pick([1, 1, 1, 2])];
    const span = {
      fromDate,
      toDate: turn(fromDate, dice.pick([0, 1, 4, 9, 24])),
      chargedTo: code,
      chargeRate: rate,
    };
    const marks = everyDate(fromDate, span.toDate).map((date): Mark => ({
      date,
      year: yearIn(date),
      worth: 1,
      cost: rate,
      state: 'reserved',
    }));
    attempt = ['apply', span];
    const short = core.shortfallOf(span, balances());
    const expected = shortfall(model, { ...type, rate: 1 }, marks)?.body;
    assertAgrees(
      'shortfall',
      short && [short.year, short.tenths / 10],
      expected ? [expected.year, expected.available] : null,
    );
    if (short) return 'refused: insufficient-balance';
    model.move(marks, 'reserved');
    leave.push({ span, marks, pending: true });
    return 'submit';
  }

  function decide() {
    const one = dice.pick(leave.filter(({ pending }) => pending));
    if (!one) return apply();
    one.pending = false;
    const approving = dice.percent(65);
    model.move(one.marks, approving ? 'taken' : 'returned');
    if (!approving) leave = leave.filter((other) => other !== one);
    return approving ? 'approve' : 'reject';
  }

  function cancel() {
    const one = dice.pick(leave.filter(({ pending }) => !pending));
    if (!one) return decide();
    model.move(one.marks.splice(dice.below(one.marks.length)), 'returned');
    one.span = core.partOf(one.span, { toDate: one.marks.at(-1)?.date });
    leave = leave.filter(({ marks }) => marks.length > 0);
    return 'cancel';
  }

  function state() {
    const year = dice.pick(YEARS);
    const earlier = model.stated.get(year);
    const [days, asOn] = [
      earlier && dice.percent(50) ? null : anyOpening(dice),
      earlier?.asOn ?? anyAsOn(dice, year),
    ];
    attempt = ['state', year, days, asOn];
    model.state(year, days, asOn);
    ({ openings } = core.withOpening(stored(), year, days === null ? null : { opening: days, asOn }));
    return days === null ? 'remove an opening' : earlier ? 'restate an opening' : 'state an opening';
  }

  function credit() {
    const date = `${dice.pick(YEARS)}-${dice.pick(['01-01', '06-30', '07-01', '07-01', '12-31'])}`;
    attempt = ['credit', date];
    model.credits.push({ date, days: dice.pick([15, 15, 15, 10, 2.5, -4, -30]), orderNumber: '' });
    return 'credit';
  }

  function withdraw() {
    const one = dice.pick(model.counted());
    if (!one) return credit();
    one.withdrawn = true;
    return 'withdraw an order';
  }

  function changeType() {
    attempt = ['change', Object.assign(type, chooseTypeChange(dice, type))];
    return 'change a type';
  }

  const steps = [
    apply,
    apply,
    apply,
    apply,
    apply,
    decide,
    decide,
    decide,
    cancel,
    state,
    state,
    credit,
    credit,
    credit,
    withdraw,
    changeType,
  ];
  return {
    async step() {
      const outcome = dice.pick(steps)();
      const listed = balances();
      const inModel = listed.map(({ year }) => {
        const { opening, used, pending, available } = model.balance(year);
        return { year, opening, used, pending, available };
      });
      assertAgrees('balances', listed, inModel);
      assertAgrees(
        'missing years',
        model.recordedYears().filter((year) => !listed.some((one) => one.year === year)),
        [],
      );
      const one = dice.pick(listed);
      if (one) assertAgrees(`usable in ${one.year}`, one.usable, model.usable(`${one.year}-12-31`));
      return outcome;
    },
    lastAttempt: () => JSON.stringify([attempt, type, stored()]),
  };
}
