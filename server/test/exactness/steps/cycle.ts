// Applying, deciding, withdrawing and repeating, and the office's recordings and corrections.
import { assertAgrees } from '../comparison.js';
import { turn, yearIn } from '../model/calendar.js';
import { anyoneActive, chooseAction, chooseLeave, chooseSubmission } from '../model/choices.js';
import type { Entry, Expected } from '../model/register.js';
import { contentOf, correct, perform, submit, type Request } from '../model/rules.js';
import { actions, applyForLeave, applyForTour, desk, send } from '../rig/client.js';
import type { Scene, Weighted } from '../scene.js';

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

/** The rarest thing about an application. */
function sortOf({ kind, type, halfDay, account, marks, fromDate, toDate }: Entry) {
  if (kind === 'tour') return 'tour';
  if (halfDay) return 'half day';
  if (!account) return 'leave with no balance';
  if (account.type.code !== type) return 'leave charged to another type';
  if (marks.some(({ worth }) => worth === 0)) return 'leave with free dates';
  if (yearIn(fromDate) !== yearIn(toDate)) return 'leave across years';
  const late = account.type.carries && [...account.stated.keys()].some((year) => year > yearIn(toDate));
  return late ? 'leave before a stated year' : 'leave';
}

const refusalOf = ({ status, body }: Expected) => (status >= 400 ? `refused: ${body.code}` : undefined);

export function cycleSteps(scene: Scene): Weighted {
  const { register, dice, compare, clerk, anyServer } = scene;
  const sent: (Request & { at: number })[] = [];

  async function write(request: Request) {
    scene.attempt = [request.caller.code, request.action, contentOf(request), request.key];
    const reply = await send(anyServer(), { ...callFor(request), key: request.key });
    const { repeat, ...expected } = perform(register, request, reply.body?.id);
    assertAgrees('reply', reply, expected);
    if (expected.status >= 400) return refusalOf(expected)!;

    const entry =
      'entry' in request ? request.entry : register.entries.find(({ id }) => id === reply.body.id)!;
    await compare.afterWrite(entry);
    if (repeat) return 'repeat answered';
    const cutShort = request.action === 'cancel' && entry.fromDate < register.today;
    return cutShort ? 'cancel once started' : `${request.action} ${sortOf(entry)}`;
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

  async function record() {
    const applicant = anyoneActive(dice, register);
    const { fromDate, toDate, ...rest } = chooseLeave(dice, register, applicant);
    const age = dice.pick([0, 0, 60, 365, 700]);
    const form = { ...rest, fromDate: turn(fromDate, -age), toDate: turn(toDate, -age) };
    scene.attempt = ['record for', applicant.code, form];
    const more = { leaveTypeCode: form.type, halfDay: form.halfDay };
    const reply = await send(anyServer(), desk.record(clerk, applicant, form.fromDate, form.toDate, more));
    const expected = submit(register, applicant, form, reply.body.id, clerk);
    assertAgrees('reply', reply, expected);
    if (expected.status < 300) await compare.afterWrite(register.entries.at(-1)!);
    return refusalOf(expected) ?? 'record paper leave';
  }

  async function correctOne() {
    const wanted = dice.pick(['approved', 'approved', 'approved', 'cancelled', 'cancelled', 'pending']);
    const entry = dice.pick(register.entries.filter(({ status }) => status === wanted));
    if (!entry) return record();
    const restoreFrom = turn(dice.pick(entry.marks).date, dice.percent(85) ? 0 : dice.pick([-1, 1]));
    const version = entry.version + (dice.percent(95) ? 0 : 1);
    scene.attempt = ['correct', entry.status, entry.fromDate, entry.toDate, restoreFrom];
    const reply = await send(anyServer(), desk.correct(clerk, { ...entry, version }, restoreFrom));
    const expected = correct(register, entry, version, restoreFrom, clerk);
    // A clerk is not shown who forwarded it, or with what remarks.
    delete expected.body.forwards;
    assertAgrees('reply', reply, expected);
    if (expected.status < 300) await compare.afterWrite(entry);
    return refusalOf(expected) ?? `correct what was ${wanted}`;
  }

  return [
    [56, () => writeAnew(chooseSubmission(dice, register))],
    [74, () => writeAnew(chooseAction(dice, register))],
    [12, retry],
    [6, record],
    [7, correctOne],
  ];
}
