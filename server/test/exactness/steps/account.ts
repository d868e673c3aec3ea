// Openings, credits, leave types and holidays, each written by SQL or by an import.
import { assertAgrees } from '../comparison.js';
import {
  anyOpening,
  anyYear,
  chooseHoliday,
  chooseTypeChange,
  chooseWeeklyHoliday,
  anyoneActive,
} from '../model/choices.js';
import { hasOwnBalance } from '../model/register.js';
import { desk, send } from '../rig/client.js';
import { typeColumns, type Credit } from '../rig/personnel.js';
import type { Scene, Weighted } from '../scene.js';

/** States most of a year's openings, except for days that can be brought forward. */
export async function openYear({ register, dice, personnel }: Scene, year: number) {
  for (const member of register.members) {
    for (const { code, carries } of register.types.filter(hasOwnBalance)) {
      const account = register.account(member, code);
      if (!dice.percent(carries && account.balance(year).available > 5 ? 12 : 90)) continue;
      const days = anyOpening(dice);
      account.state(year, days);
      await personnel.setOpening(member, code, year, days);
    }
  }
}

export async function accountSteps(scene: Scene): Promise<Weighted> {
  const { register, dice, personnel, compare, clerk, anyServer, now } = scene;
  const typeWithBalance = () =>
    dice.pick(['EL', 'EL', ...register.types.filter(hasOwnBalance).map(({ code }) => code)]);
  // An import takes as long as twenty other steps.
  const anyWay = () => (dice.percent(12) ? 'import' : 'SQL');

  for (const year of [2027, 2028]) await openYear(scene, year);
  for (let rules = 0; rules < 4; rules++) {
    register.holidays.push(chooseWeeklyHoliday(dice));
    await personnel.addHoliday(register.holidays[rules]);
  }

  async function stateOpening() {
    const [member, type, way] = [anyoneActive(dice, register), typeWithBalance(), anyWay()];
    const account = register.account(member, type);
    const stated = dice.percent(50) ? dice.pick([...account.stated].slice(-2)) : undefined;
    const [year, days] = stated
      ? [stated[0], dice.pick([null, null, stated[1].days, anyOpening(dice)])]
      : [anyYear(dice, register), anyOpening(dice)];
    const what = days === null ? 'remove' : days === account.stated.get(year)?.days ? 'repeat' : 'state';
    scene.attempt = [what, member.code, type, year, days, way];

    const record = { employee_code: member.code, leave_type: type, year, opening: days ?? 'remove' };
    await (way === 'SQL' ? personnel.setOpening(member, type, year, days) : personnel.load([record], now()));
    account.state(year, days);
    await compare.account(member, type, year);
    return `${what} an opening by ${way}`;
  }

  const crediting = {
    SQL: (credit: Credit) => personnel.credit(credit),
    async import({ employee, type, date, days, orderNumber }: Credit) {
      const record = {
        employee_code: employee.code,
        leave_type: type,
        date,
        days,
        order_number: orderNumber,
      };
      const { faultCount, added } = await personnel.tryToLoad([record], now());
      return faultCount > 0 ? 'refused' : added > 0 ? 'added' : 'repeated';
    },
    async desk(credit: Credit) {
      const { status, body } = await send(anyServer(), desk.credit(clerk, credit));
      if (status !== 200 && status !== 422) return body;
      return body.added > 0 ? 'added' : body.unchanged > 0 ? 'repeated' : 'refused';
    },
  };

  async function addCredit() {
    const [employee, type] = [anyoneActive(dice, register), typeWithBalance()];
    const way = dice.percent(25) ? 'desk' : anyWay();
    const account = register.account(employee, type);
    const entry = {
      date: `${anyYear(dice, register)}-${dice.pick(['01-01', '07-01', '12-31'])}`,
      orderNumber: `Order ${dice.below(3)}`,
      ...(dice.percent(30) && account.credits.at(-1)),
      days: dice.pick([15, 15, 15, 2.5, -4, -30]),
    };
    scene.attempt = ['credit', employee.code, type, entry, way];
    const outcome = await crediting[way]({ employee, type, ...entry });
    assertAgrees('outcome', outcome, account.credit(entry));
    await compare.account(employee, type, Number(entry.date.slice(0, 4)));
    return outcome === 'added' ? `credit by ${way}` : `credit ${outcome}`;
  }

  async function changeType() {
    const [type, way] = [
      register.types.find(({ offered }) => !offered) ?? dice.pick(register.types),
      anyWay(),
    ];
    Object.assign(type, chooseTypeChange(dice, type));
    scene.attempt = ['change', type, way];
    await (way === 'SQL' ? personnel.setType(type) : personnel.load([typeColumns(type)], now()));
    await compare.everyBalance();
    return `change a type by ${way}`;
  }

  async function changeHolidays() {
    const [holiday, way] = [chooseHoliday(dice, register), anyWay()];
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
    [8, addCredit],
    [3, changeType],
    [3, changeHolidays],
  ];
}
