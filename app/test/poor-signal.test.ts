// The real store against the stand-in, with a person who edits, sends and restarts at random on a bad line.
import { formatRange, plusDays } from '@employee-records/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addListener } from '@reduxjs/toolkit';
import { FATES, poorLine } from './support/poorLine';
import { api, applyFor, hireTeam, withStandIn } from './support/standIn';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 3) }, (_, index) => index + 1);
const STEPS = { employee: 120, officer: 60 };
const BY_ANOTHER = 'Typed elsewhere';

let app, line, toasts;
const outcomesSeen = new Set();

withStandIn();
beforeAll(() => {
  line = poorLine();
  require('../src/strings').startStrings('en');
  toasts = jest.spyOn(require('../src/services/device/toast'), 'showToast');
  const parts = [
    'create',
    'applications',
    'approvals',
    'balances',
    'drafts',
    'source',
    'outbox/sending',
    'outbox/slice',
    'session/signIn',
  ];
  app = Object.assign({}, ...parts.map((part) => require(`../src/store/${part}`)));
  line.detach();
});

function randomFrom(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  const next = () => ((state = Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  return { chance: (odds) => next() < odds, pick: (items) => items[Math.floor(next() * items.length)] };
}

/** Every edit types new words, so they tell which moment of the screen the server was given. */
const wordsIn = (fields) => fields.reason ?? fields.purpose ?? fields.cancelReason ?? fields.remarks;
const wordsOf = ({ reason, purpose, cancelReason, remarks }) =>
  [reason, purpose, cancelReason, remarks].filter(Boolean);

async function live(role, seed) {
  const { chance, pick } = randomFrom(seed);
  const codes = { employee: `E-${role}-${seed}`, officer: `O-${role}-${seed}` };
  const asEmployee = (...call) => api(codes.employee, ...call);
  await hireTeam(codes.employee, codes.officer);

  let store, lastForm;
  let server = [];
  let count = 0;
  /** By slot: what the person sees in the form, and which of their intentions it is for. */
  const screen = new Map();
  /** By its words: each form that was on the screen at a tap. */
  const sent = new Map();
  /** By key: the first reply to each write that the server carried out. */
  const carriedOut = new Map();
  const messages = [];

  line.late = [];
  line.onCarriedOut = ({ headers, data }, reply) => {
    const key = headers['Idempotency-Key'];
    if (!carriedOut.has(key))
      carriedOut.set(key, data && { words: wordsIn(JSON.parse(data)), ...JSON.parse(reply.data) });
  };

  const attemptIn = (slot) => store.getState().drafts.attempts[slot];
  const nextDate = () => plusDays('2027-03-15', count++);
  const shownOf = ({ kind, id }) =>
    role === 'officer'
      ? app.selectListedApproval(store.getState(), id)?.application
      : app.selectApplications(store.getState(), kind)?.find((shown) => shown.id === id);
  const everSeen = new Map();
  const shown = (status) =>
    [...everSeen.values()].map(shownOf).filter((application) => application?.status === status);

  function launch() {
    store = app.createStore();
    function effect({ payload: { write, outcome } }) {
      outcomesSeen.add(`${write.type} ${outcome.kind}`);
      for (const [text] of toasts.mock.calls.splice(0)) messages.push({ write, text: text() });
    }
    store.dispatch(addListener({ actionCreator: app.writeEnded, effect }));
    return store.dispatch(app.start);
  }

  function edit(slot, fieldsWith) {
    const values = fieldsWith(`Words ${count++}`);
    screen.set(slot, { intent: count, ...screen.get(slot), values });
    store.dispatch(app.drafts.actions.edited({ slot, values }));
  }

  function discard(slot) {
    screen.delete(slot);
    store.dispatch(app.drafts.actions.discarded(slot));
  }

  async function send(write) {
    line.nextWrite = pick(FATES);
    line.storedAtSending = undefined;
    const killed = chance(0.2);
    line.readsFail ||= killed;
    await store.dispatch(app.sendWrite(write));
    if (!killed) return;
    await line.quiet();
    messages.length = 0;
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(line.storedAtSending);
    Object.assign(line, { readsFail: chance(0.3), nextWrite: pick(FATES) });
    await launch();
  }

  /** Opens a form, perhaps edits it, and perhaps taps its button, as the screens allow. */
  async function fillIn(slot, fieldsWith, writeOf, { edits = chance(0.6), taps = chance(0.9) } = {}) {
    lastForm = { slot, again: (how) => fillIn(slot, fieldsWith, writeOf, how) };
    if (attemptIn(slot)?.state === 'overtaken') {
      if (chance(0.5)) return discard(slot);
      store.dispatch(app.outbox.actions.settled(slot));
      screen.delete(slot);
    }
    if (!screen.has(slot) || edits) edit(slot, fieldsWith);
    if (!taps) return;
    sent.set(wordsIn(screen.get(slot).values), screen.get(slot));
    await send(writeOf(screen.get(slot).values));
  }

  function apply(kind) {
    const fromDate = nextDate();
    // Some are far more than the balance, and so are refused.
    const leave = { leaveTypeCode: 'EL', fromDate, toDate: chance(0.2) ? '2029-12-31' : fromDate };
    const tour = { destination: 'Shimla', mode: 'road', fromDate, toDate: fromDate };
    const fieldsWith = (words) =>
      kind === 'leave' ? { ...leave, reason: words } : { ...tour, purpose: words };
    return fillIn(kind, fieldsWith, (body) => ({ type: 'submit', kind, body }));
  }

  function actOn(status, type, fieldsWith?) {
    const { id, kind, version } = shown(status)[0] ?? {};
    const writeOf = (values?) => ({ type, kind, id, body: { ...values, version } });
    return id && (fieldsWith ? fillIn(id, fieldsWith, writeOf) : send(writeOf()));
  }

  const elsewhere = (status, act) => () => {
    const those = server.filter((application) => application.status === status);
    return those.length > 0 && act(chance(0.7) ? those[0] : those.at(-1));
  };
  const withdraw = elsewhere('pending', ({ kind, id, version }) =>
    asEmployee('DELETE', `/${kind}-applications/${id}?version=${version}`),
  );
  const cancel = elsewhere('approved', ({ kind, id, version }) =>
    asEmployee('POST', `/${kind}-applications/${id}/cancel`, { version, cancelReason: BY_ANOTHER }),
  );
  const decide = elsewhere('pending', ({ id, version }) =>
    api(codes.officer, 'POST', `/approvals/${id}/decision`, {
      version,
      decision: pick(['approve', 'approve', 'reject']),
      remarks: BY_ANOTHER,
    }),
  );

  async function comeIntoSignal() {
    line.readsFail = false;
    await store.dispatch(app.syncRecords);
    await line.quiet();
    await readServer();
    const state = store.getState();
    const open = Object.values<any>(state.drafts.attempts).filter((attempt) => attempt.state !== 'overtaken');
    expect(open.filter(({ key }) => carriedOut.has(key))).toEqual([]);
    for (const known of everSeen.values())
      expect(shownOf(known)?.version).toBe(server.find(({ id }) => id === known.id)?.version);
    expect(app.balancesTopic.select(state).data.value).toEqual(
      await api(codes[role], 'GET', '/leave-balances'),
    );
  }

  const times = (weight, step) => Array(weight).fill(step);
  const steps = [
    ...times(2, comeIntoSignal),
    ...times(2, () => line.late.shift()?.()),
    launch,
    withdraw,
    () => chance(0.3) && screen.size > 0 && discard(pick([...screen.keys()])),
    ...{
      employee: [
        ...times(7, () => apply('leave')),
        ...times(2, () => apply('tour')),
        ...times(2, () => actOn('pending', 'delete')),
        ...times(5, () => actOn('approved', 'cancel', (cancelReason) => ({ cancelReason }))),
        ...times(3, decide),
      ],
      officer: [
        ...times(10, () =>
          actOn('pending', 'decide', (remarks) => ({ decision: pick(['approve', 'reject']), remarks })),
        ),
        ...times(4, () => applyFor(codes.employee, nextDate()).then(() => store.dispatch(app.syncRecords))),
        cancel,
      ],
    }[role],
  ];

  // Most of what can go wrong does so while a write is unconfirmed, so the walk lingers there.
  const stepsWhileUnconfirmed = [
    ...times(2, () => lastForm.again({ edits: false })),
    () => lastForm.again({ edits: true }),
    () => lastForm.again({ edits: true, taps: false }),
    ...times(2, { employee: decide, officer: cancel }[role]),
    withdraw,
    comeIntoSignal,
  ];
  const isUnconfirmed = (attempt = attemptIn(lastForm?.slot)) =>
    ['sending', 'unconfirmed'].includes(attempt?.state);
  const nextStep = () => pick(isUnconfirmed() && chance(0.75) ? stepsWhileUnconfirmed : steps);

  async function readServer() {
    const lists = await Promise.all(
      ['leave', 'tour'].map((kind) => asEmployee('GET', `/${kind}-applications?limit=200`)),
    );
    server = lists.flatMap(({ items }) => items);
    for (const application of server) everSeen.set(application.id, application);
  }

  function onlyWhatWasOnScreenIsStoredAndOnce() {
    const stored = [...carriedOut.values()].filter(Boolean);
    for (const application of stored) {
      const { decision, ...fields } = sent.get(application.words).values;
      expect(application).toMatchObject(fields);
      if (decision) expect(application.status).toContain(decision);
    }
    const intents = stored.map(({ words }) => sent.get(words).intent);
    expect(intents).toEqual([...new Set(intents)]);
  }

  function nothingTypedHasVanished() {
    for (const [slot, { values }] of screen) {
      const kept = store.getState().drafts.forms[slot];
      if (!kept && [...carriedOut.values()].some((done) => done?.words === wordsIn(values)))
        screen.delete(slot);
      else expect(kept).toEqual(values);
    }
    for (const { state, key } of Object.values<any>(store.getState().drafts.attempts)) {
      if (state === 'overtaken') expect(carriedOut.has(key)).toBe(true);
    }
  }

  function isTrue({ write, text }) {
    const words = wordsIn(write.body);
    const wentThrough = [...carriedOut.values()].some((done) => words && done?.words === words);
    const present = server.find((application) => wordsOf(application).includes(words));
    const standsAs = (status) =>
      present?.status === status.toLowerCase() && text.includes(formatRange(present));
    const claims = [
      [/could not confirm/, () => true],
      [/did not go through/, () => !wentThrough],
      [/^Sent to Kavita Negi/, () => standsAs('pending')],
      [/^(Approved|Rejected): .* Meera Thakur/, standsAs],
      [/Status now: (\w+)/, standsAs],
      [/since been deleted/, () => wentThrough && !present],
      [/had gone through\.$/, () => wentThrough],
      [/^Application deleted/, () => !server.some(({ id }) => id === write.id)],
      [/^Leave cancelled\. (\d+) days? restored/, (days) => present?.daysRestored === Number(days)],
      [/^Tour cancelled/, () => present?.status === 'cancelled'],
    ] as const;
    return claims.some(([pattern, holds]) => pattern.test(text) && holds(pattern.exec(text)[1]));
  }

  line.readsFail = false;
  await launch();
  await store.dispatch(app.signIn({ employeeCode: codes[role], password: 'any' }));
  await comeIntoSignal();
  for (let left = STEPS[role]; left >= 0; left--) {
    line.readsFail = chance(0.5);
    await (left > 0 ? nextStep() : comeIntoSignal)();
    await line.quiet();
    line.nextWrite = 'answered';
    await readServer();
    onlyWhatWasOnScreenIsStoredAndOnce();
    nothingTypedHasVanished();
    expect(messages.splice(0).filter((message) => !isTrue(message))).toEqual([]);
  }
}

describe.each(['employee', 'officer'])('on a poor line, an %s', (role) => {
  test.each(SEEDS)(
    'sends only what is on the screen, once, loses no text and is told the truth (seed %i)',
    (seed) => live(role, seed),
  );
});

test('those runs meet each outcome of a submission, a cancellation and a decision', () => {
  const expected = ['submit', 'cancel', 'decide'].flatMap((type) =>
    ['done', 'earlier', 'unconfirmed'].map((kind) => `${type} ${kind}`),
  );
  expect([...outcomesSeen]).toEqual(expect.arrayContaining([...expected, 'submit refused', 'delete done']));
});
