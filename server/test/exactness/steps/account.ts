// Openings, leave types and holidays, each written by SQL or by an import.
import {
  anyAsOn,
  anyOpening,
  anyWay,
  anyYear,
  typeWithBalance,
  chooseHoliday,
  chooseTypeChange,
  chooseWeeklyHoliday,
  anyoneActive,
} from '../model/choices.js';
import { hasOwnBalance } from '../model/register.js';
import { typeColumns } from '../rig/personnel.js';
import type { Scene, Weighted } from '../scene.js';

/** States most of a year's openings, except for days that can be brought forward. */
export async function openYear({ register, dice, personnel }: Scene, year: number) {
  for (const member of register.members) {
    for (const { code, carries } of register.types.filter(hasOwnBalance)) {
      const account = register.account(member, code);
      if (!dice.percent(carries && account.balance(year).available > 5 ? 12 : 90)) continue;
      const [days, asOn] = [anyOpening(dice), anyAsOn(dice, year)];
      account.state(year, days, asOn);
      await personnel.setOpening(member, code, year, days, asOn);
    }
  }
}

export async function accountSteps(scene: Scene): Promise<Weighted> {
  const { register, dice, personnel, compare, now } = scene;

  for (const year of [2027, 2028]) await openYear(scene, year);
  for (let rules = 0; rules < 4; rules++) {
    register.holidays.push(chooseWeeklyHoliday(dice));
    await personnel.addHoliday(register.holidays[rules]);
  }

  async function stateOpening() {
    const [member, type, way] = [anyoneActive(dice, register), typeWithBalance(dice, register), anyWay(dice)];
    const account = register.account(member, type);
    const stated = dice.percent(50) ? dice.pick([...account.stated].slice(-2)) : undefined;
    const [year, days] = stated
      ? [stated[0], dice.pick([null, null, stated[1].days, anyOpening(dice)])]
      : [anyYear(dice, register), anyOpening(dice)];
    const what = days === null ? 'remove' : days === account.stated.get(year)?.days ? 'repeat' : 'state';
    const asOn = anyAsOn(dice, year);
    scene.attempt = [what, member.code, type, year, days, asOn, way];

    const record = {
      employee_code: member.code,
      leave_type: type,
      year,
      opening: days ?? 'remove',
      as_on: account.stated.has(year) ? null : asOn,
    };
    await (way === 'SQL'
      ? personnel.setOpening(member, type, year, days, asOn)
      : personnel.load([record], now()));
    account.state(year, days, asOn);
    await compare.account(member, type, year);
    return `${what} an opening by ${way}`;
  }

  async function changeType() {
    const [type, way] = [
      register.types.find(({ offered }) => !offered) ?? dice.pick(register.types),
      anyWay(dice),
    ];
    Object.assign(type, chooseTypeChange(dice, type));
    scene.attempt = ['change', type, way];
    await (way === 'SQL'
      ? personnel.setType(type)
      : personnel.load([{ ...typeColumns(type), credited: type.credited ?? 'remove' }], now()));
    await compare.everyBalance();
    return `change a type by ${way}`;
  }

  async function changeHolidays() {
    const [holiday, way] = [chooseHoliday(dice, register), anyWay(dice)];
    scene.attempt = ['holiday', holiday, way];
    if (dice.percent(8)) {
      register.holidays = [];
      await scene.database.query('delete from holidays');
      return 'clear the holidays';
    }
    register.holidays.push(holiday);
    const record = { date: holiday.when, name: 'Fair', office: holiday.office };
    await (way === 'SQL' ? personnel.addHoliday(holiday) : personnel.load([record], now()));
    return `add a holiday by ${way}`;
  }

  return [
    [8, stateOpening],
    [3, changeType],
    [3, changeHolidays],
  ];
}
