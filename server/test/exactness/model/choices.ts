// What happens next, drawn so that steps often land on the edge of a rule.
import { hash } from 'node:crypto';
import type { LeaveType } from './account.js';
import { fiveYearsAfter, startOf, turn, yearIn } from './calendar.js';
import {
  hasOwnBalance,
  PLAIN_TYPE,
  yearsOf,
  type Form,
  type Holiday,
  type Member,
  type Register,
} from './register.js';
import type { Request } from './rules.js';

export function seededDice(seed: string) {
  let rolls = 0;
  const below = (limit: number) => hash('sha256', `${seed} ${rolls++}`, 'buffer').readUInt32BE() % limit;
  return {
    below,
    percent: (chance: number) => below(100) < chance,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
  };
}

export type Dice = ReturnType<typeof seededDice>;

export const anyoneActive = (dice: Dice, { members }: Register) =>
  dice.pick(members.filter(({ active }) => active));

export const anyOpening = (dice: Dice) => dice.pick([0, 0.5, 2, 4.5, 7.3, 8, 12, 20, 30, 33, 45, 200, 300]);

export const anyYear = (dice: Dice, { today }: Register) => yearIn(today) + dice.pick([-1, 0, 0, 1, 1, 2]);

export const anyAsOn = (dice: Dice, year: number) =>
  `${year}-${dice.pick(['01-01', '01-01', '01-01', '03-10', '07-01', '07-02'])}`;

export const typeWithBalance = (dice: Dice, { types }: Register) =>
  dice.pick(['EL', 'EL', ...types.filter(hasOwnBalance).map(({ code }) => code)]);

/** An import takes as long as twenty other steps. */
export const anyWay = (dice: Dice) => (dice.percent(12) ? 'import' : 'SQL');

/** The types that always have a balance of their own, so that others can be charged to them. */
export const WITH_BALANCE = ['CL', 'EL', 'HPL'];
export const OFFICES = ['Kullu', 'Mandi'];

/** A setting or two of one type, which do not contradict its others. */
export function chooseTypeChange(dice: Dice, type: LeaveType): Partial<LeaveType> {
  const { carries, limit, credited, needsBalance, chargedTo, rate } = PLAIN_TYPE;
  const lapsing = { carries, limit, credited, needsBalance, chargedTo, rate };
  const anyPeriod = () => dice.pick([null, 'yearly', 'half-yearly', 'half-yearly', 'half-yearly'] as const);
  const carrying = {
    ...lapsing,
    carries: true,
    credited: anyPeriod(),
    limit: dice.pick([null, 5, 12.5, 30, 300]),
  };
  const withoutBalance = [
    { ...lapsing, needsBalance: false },
    { ...lapsing, chargedTo: dice.pick(WITH_BALANCE), rate: dice.pick([1, 2, 3]) },
  ];
  if (!type.offered) return { offered: true };
  return dice.pick([
    { offered: false },
    { halfDays: !type.halfDays },
    { countsHolidays: !type.countsHolidays },
    { maximum: dice.pick([null, 5, 180]) },
    { ...lapsing, credited: anyPeriod() },
    carrying,
    ...(WITH_BALANCE.includes(type.code) ? [carrying, carrying] : withoutBalance),
  ]);
}

const anyOffices = (dice: Dice) => dice.pick([null, null, ...OFFICES]);

export function chooseWeeklyHoliday(dice: Dice): Holiday {
  const week = dice.pick(['', '1st ', '2nd ', '2nd ', '3rd ', '4th ', '5th ']);
  return { when: week + dice.pick(['Monday', 'Wednesday', 'Saturday']), office: anyOffices(dice) };
}

export function chooseHoliday(dice: Dice, { today }: Register): Holiday {
  if (dice.percent(30)) return chooseWeeklyHoliday(dice);
  const dates = [turn(today, dice.below(12) - 4), `${yearIn(today)}-12-31`, `${yearIn(today) + 1}-01-01`];
  return { when: dice.pick(dates), office: anyOffices(dice) };
}

function chooseDates(dice: Dice, register: Register, applicant: Member) {
  const { today } = register;
  const length = dice.percent(4) ? dice.pick([-1, 179, 180, 400]) : dice.pick([0, 0, 0, 1, 1, 2, 3, 4, 5, 9]);
  if (dice.percent(3)) {
    const toDate = turn(fiveYearsAfter(today), dice.below(2));
    return { fromDate: turn(toDate, -length), toDate };
  }
  if (dice.percent(8)) {
    const newYear = `${yearIn(turn(today, -5)) + 1}-01-01`;
    return { fromDate: turn(newYear, -1 - dice.below(3)), toDate: turn(newYear, dice.below(4)) };
  }
  if (dice.percent(8)) {
    const july = `${yearIn(turn(today, 155))}-07-01`;
    const fromDate = turn(july, 1 - dice.below(8));
    return { fromDate, toDate: turn(fromDate, dice.below(9)) };
  }
  const own = register.entriesOf(applicant).filter(({ toDate }) => toDate >= turn(today, -10));
  const fromDate = dice.pick([
    () => turn(today, dice.below(6) - 4),
    () => turn(today, dice.below(4)),
    () => turn(today, dice.below(120) - 30),
    () => turn(today, dice.below(120)),
    () => turn(today, -30 - dice.below(2)),
    () => turn(`${yearIn(turn(today, -25))}-12-31`, 1 - dice.below(5)),
    () => turn(`${yearIn(turn(today, 280))}-03-01`, -dice.below(4)),
    () =>
      turn(dice.pick(own.flatMap(({ fromDate, toDate }) => [fromDate, toDate])) ?? today, dice.below(3) - 1),
  ])();
  return { fromDate, toDate: turn(fromDate, length) };
}

export function chooseLeave(dice: Dice, register: Register, applicant: Member): Form {
  const dates = chooseDates(dice, register, applicant);
  const type = register.type(dice.pick(['CL', 'CL', 'CL', 'EL', 'EL', 'EL', 'HPL', 'ML', 'COM', 'MAT']));
  const halfDay = dice.percent(type.halfDays && dates.fromDate === dates.toDate ? 70 : 2);
  return { kind: 'leave', type: type.code, halfDay, ...dates };
}

export function chooseSubmission(dice: Dice, register: Register): Request {
  const caller = anyoneActive(dice, register);
  const form: Form = dice.percent(15)
    ? { kind: 'tour', ...chooseDates(dice, register, caller) }
    : chooseLeave(dice, register, caller);
  return { action: 'submit', caller, form };
}

/** Mostly the right person on an application in the right state; sometimes not. */
export function chooseAction(dice: Dice, register: Register): Request {
  const action = dice.pick([
    'approve',
    'approve',
    'approve',
    'forward',
    'reject',
    'delete',
    'cancel',
    'cancel',
  ] as const);
  const fitting = register.entries.filter(
    ({ status }) => status === (action === 'cancel' ? 'approved' : 'pending'),
  );
  const [yesterday, tomorrow] = [turn(register.today, -1), turn(register.today, 1)];
  const notOver = fitting.filter(({ toDate }) => toDate >= yesterday);
  const current = notOver.filter(({ fromDate }) => fromDate <= tomorrow);
  const awkward = notOver.filter(({ halfDay, marks }) => halfDay || yearsOf(marks).length > 1);
  const entry = dice.pick(
    dice.pick([register.entries, fitting, notOver, notOver, current, current, awkward]),
  );
  if (!entry) return chooseSubmission(dice, register);

  const entitled = action === 'delete' || action === 'cancel' ? entry.applicant : entry.approver;
  const caller = entitled && dice.percent(88) ? entitled : anyoneActive(dice, register);
  return { action, caller, entry, version: entry.version + (dice.percent(92) ? 0 : dice.pick([-1, 1])) };
}

/** Always forward: to either side of a midnight in India, or of the one in Greenwich, 5½ hours later. */
export function chooseTime(dice: Dice, { time, today }: Register) {
  const year = yearIn(today);
  const landmarks = [
    turn(`${year}-03-01`, -1),
    `${year}-06-28`,
    `${year}-12-20`,
    `${year}-12-31`,
    `${year + 1}-01-01`,
  ];
  const landmark = landmarks.find((date) => date > today)!;
  const wanted = dice.percent(30) ? landmark : turn(today, dice.pick([0, 1, 1, 1, 1, 2, 3, 35]));
  const date = wanted < landmark ? wanted : landmark;
  const sinceMidnight = dice.pick([0, 0, 19_799_999, 19_800_000, 86_399_999, dice.below(86_400_000)]);
  return Math.max(time + 1, startOf(date) + sinceMidnight);
}
