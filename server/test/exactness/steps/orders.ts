// Credits by SQL, by import and at the desk, orders for the whole office, withdrawals, joiners and leavers.
import { assertAgrees } from '../comparison.js';
import { halfOf, isSameOrder } from '../model/account.js';
import { turn, yearIn } from '../model/calendar.js';
import { anyoneActive, anyWay, anyYear, typeWithBalance } from '../model/choices.js';
import { credit, shareOf } from '../model/orders.js';
import { hasOwnBalance } from '../model/register.js';
import { desk, post, send, succeed } from '../rig/client.js';
import type { Credit } from '../rig/personnel.js';
import type { Scene, Weighted } from '../scene.js';

export function orderSteps(scene: Scene): Weighted {
  const { register, dice, database, personnel, compare, clerk, anyServer, now } = scene;
  const anyDays = () => dice.pick([15, 15, 15, 2.5, -4, -30]);
  let orders = 0;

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
      const { status, body } = await send(anyServer(), desk.credit(clerk, credit, { overwrite: true }));
      if (status !== 200 && status !== 422) return body;
      return status === 422 ? 'refused' : body.added > 0 ? 'added' : 'repeated';
    },
  };

  async function creditOne() {
    const [employee, type] = [anyoneActive(dice, register), typeWithBalance(dice, register)];
    const way = dice.percent(15) ? 'desk' : anyWay(dice);
    const account = register.account(employee, type);
    const { date, orderNumber, days } = (dice.percent(45) && account.credits.at(-1)) || {
      days: anyDays(),
      date: `${anyYear(dice, register)}-${dice.pick(['01-01', '06-30', '07-01', '07-01', '12-31'])}`,
      orderNumber: `Order ${dice.below(3)}`,
    };
    const typed = dice.pick([orderNumber, orderNumber.toUpperCase().replace(' ', '')]);
    const entry = { date, orderNumber: typed, days: dice.percent(70) ? days : anyDays() };
    scene.attempt = ['credit', employee.code, type, entry, way];
    const outcome = await crediting[way]({ employee, type, ...entry });
    assertAgrees('outcome', outcome, credit(account, entry, way));
    await compare.account(employee, type, yearIn(date));
    return outcome === 'added' ? `credit by ${way}` : `credit ${outcome}`;
  }

  async function creditEveryone() {
    const type = dice.pick(register.types.filter(({ credited }) => credited));
    if (!type) return creditOne();
    const within = turn(register.today, dice.pick([0, 0, 0, -60, 180]));
    const date = `${yearIn(within)}-${halfOf(within).endsWith('first') ? '01' : '07'}-01`;
    const order = { date, days: dice.pick([15, 10]), orderNumber: `Everyone ${orders++}` };
    scene.attempt = ['credit everyone', type, order];
    const employeeIds = register.members.map(({ id }) => id);
    await succeed(
      anyServer(),
      post(clerk, '/office/credits', { ...order, leaveTypeCode: type.code, employeeIds }),
    );
    const shares = register.members.map((member) => {
      const account = register.account(member, type.code);
      const days = shareOf(member, account, order);
      if (days > 0) account.credits.push({ ...order, days });
      return days;
    });
    await compare.everyBalance();
    return shares.some((days) => days > 0 && days < order.days)
      ? 'an order with a part'
      : 'an order for everyone';
  }

  async function withdraw() {
    const type = dice.pick(register.types.filter(hasOwnBalance)).code;
    const one = anyoneActive(dice, register);
    const order = dice.pick(register.account(one, type).counted());
    if (!order) return creditOne();
    const { date, orderNumber } = order;
    const from = dice.percent(50) ? [one] : undefined;
    scene.attempt = ['withdraw', type, order, from?.[0].code];
    const body = {
      leaveTypeCode: type,
      date,
      orderNumber,
      reason: 'Issued in error',
      employeeIds: from && [one.id],
    };
    await succeed(anyServer(), post(clerk, '/office/credits/withdraw', body));
    for (const entry of (from ?? register.members).flatMap(
      (member) => register.account(member, type).credits,
    )) {
      if (entry.date === date && isSameOrder(entry.orderNumber, orderNumber)) entry.withdrawn = true;
    }
    await compare.everyBalance();
    return 'withdraw an order';
  }

  /** At most one person is about to leave, so that the office keeps enough people. */
  async function changeService() {
    const member = anyoneActive(dice, register);
    const mayLeave = register.members.every((other) => other.active && (!other.leftOn || other === member));
    member.joinedOn = dice.percent(50) ? turn(register.today, -dice.below(70)) : null;
    member.leftOn = mayLeave && dice.percent(50) ? turn(register.today, dice.below(40)) : null;
    scene.attempt = ['dates of service', member.code, member.joinedOn, member.leftOn];
    await database.query('update employees set joined_on = $2, left_on = $3 where id = $1', [
      member.id,
      member.joinedOn,
      member.leftOn,
    ]);
    return member.leftOn ? 'a leaver' : 'a joiner';
  }

  return [
    [8, creditOne],
    [2, creditEveryone],
    [1, withdraw],
    [3, changeService],
  ];
}
