import { reassignFrom } from '../../src/applications/reassign-from.js';
import { assertAgrees, startComparing } from './comparison.js';
import { startOf, yearIn } from './model/calendar.js';
import { anyoneActive, anyOpening, chooseAction, chooseSubmission, chooseTime } from './model/choices.js';
import type { Dice } from './model/choices.js';
import { Register, TYPES, type Member } from './model/register.js';
import { contentOf, perform, reassign, type Request } from './model/rules.js';
import { actions, applyForLeave, applyForTour, send } from './rig/client.js';
import { personnelSystem } from './rig/personnel.js';
import type { Pair } from './rig/pair.js';

const KEY_LIFE = 7 * 86_400_000;

function callFor(request: Request) {
  const { caller } = request;
  if (request.action !== 'submit') {
    return actions[request.action](caller, { ...request.entry, version: request.version });
  }
  const { fromDate, toDate, type, halfDay } = request.form;
  return type
    ? applyForLeave(caller, fromDate, toDate, { leaveTypeCode: type, halfDay })
    : applyForTour(caller, fromDate, toDate);
}

/** A new office of five people and a retired one, in the December before a leap year. */
export async function startEpisode({ database, servers, setClock }: Pair, dice: Dice) {
  const register = new Register(startOf('2027-12-24'));
  const personnel = personnelSystem(database);
  const sent: (Request & { at: number })[] = [];
  const anyServer = () => dice.pick(servers);
  let attempt = '';

  async function setOpening(member: Member, type: string, year: number) {
    member.openings.set(`${type} ${year}`, anyOpening(dice));
    await personnel.setOpening(member, type, year, member.openings.get(`${type} ${year}`)!);
  }

  async function setOfficer(member: Member, officer: Member | null) {
    member.officer = officer;
    await personnel.transfer(member, officer?.id ?? null);
  }

  for (const active of [true, true, true, true, true, false]) {
    const records = { officer: null, openings: new Map(), ledger: [], news: [], keys: new Map() };
    const member = { ...(await personnel.hire(undefined, {}, active)), active, ...records };
    register.members.push(member);
    await setOfficer(member, register.members[0]);
    for (const type of Object.keys(TYPES)) {
      for (const year of [2027, 2028, 2029]) if (dice.percent(90)) await setOpening(member, type, year);
    }
  }
  await setOfficer(register.members[0], register.members[1]);
  await setClock(register.time);
  const compare = await startComparing(register, servers);

  async function write(request: Request) {
    attempt = `${request.action} ${contentOf(request)}`;
    const reply = await send(anyServer(), { ...callFor(request), key: request.key });
    const { repeat, ...expected } = perform(register, request, reply.body?.id);
    assertAgrees('reply', reply, expected);

    const entry =
      'entry' in request ? request.entry : register.entries.find(({ id }) => id === reply.body.id);
    const { kind } = 'entry' in request ? request.entry : request.form;
    await compare.afterWrite(anyServer(), entry?.applicant ?? request.caller, kind, entry);

    if (repeat) return 'repeat answered';
    if (expected.status >= 400) return `refused: ${expected.body.code}`;
    if (entry!.halfDay) return `${request.action} half day`;
    if (request.action === 'cancel' && entry!.fromDate < register.today) return 'cancel once started';
    const spansYears = kind === 'leave' && yearIn(entry!.fromDate) !== yearIn(entry!.toDate);
    return `${request.action} ${kind}${spansYears ? ' across years' : ''}`;
  }

  function writeAnew(request: Request) {
    if (dice.percent(25)) return write(request);
    sent.push({ ...request, key: `key-${sent.length}`, at: register.time });
    return write(sent.at(-1)!);
  }

  function retry() {
    const earlier = dice.pick(sent.filter(({ at }) => register.time - at <= KEY_LIFE));
    const other = chooseAction(dice, register);
    if (!earlier) return writeAnew(other);
    return write(dice.percent(70) ? earlier : { ...other, key: earlier.key });
  }

  const officeWork = (work: (member: Member) => Promise<string>) => async () => {
    const member = anyoneActive(dice, register);
    attempt = await work(member);
    await compare.home(anyServer(), member);
    return attempt;
  };

  const transfer = officeWork(async (member) => {
    const other = dice.pick(register.members.filter((other) => other.active && other !== member));
    await setOfficer(member, dice.percent(85) ? other : dice.pick([null, member, register.members.at(-1)!]));
    return 'transfer';
  });
  const changeOpening = officeWork(async (member) => {
    await setOpening(
      member,
      dice.pick(Object.keys(TYPES)),
      yearIn(register.today) + dice.pick([-1, 0, 0, 1]),
    );
    return 'change of opening';
  });
  const moveWaiting = officeWork(async (officer) => {
    reassign(register, officer);
    await reassignFrom({ database, now: () => new Date(register.time) }, officer.code);
    return 'reassign';
  });
  const moveClock = officeWork(async () => {
    register.time = chooseTime(dice, register);
    await setClock(register.time);
    return `clock to ${/12-31|01-01|02-29/.exec(register.today)?.[0] ?? 'another time'}`;
  });

  const weighted: [number, () => Promise<string>][] = [
    [30, () => writeAnew(chooseSubmission(dice, register))],
    [44, () => writeAnew(chooseAction(dice, register))],
    [10, retry],
    [7, moveClock],
    [4, transfer],
    [4, changeOpening],
    [1, moveWaiting],
  ];
  const steps = weighted.flatMap(([weight, step]) => Array<typeof step>(weight).fill(step));

  return {
    /** Takes one random step, compares, and names what came of it. */
    step: () => dice.pick(steps)(),
    compareEverything: () => compare.everything(servers[0]),
    lastAttempt: () => `${attempt} at ${register.now}`,
  };
}
