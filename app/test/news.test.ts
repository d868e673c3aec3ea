import { createStore } from '../src/store/create';
import { api } from '../src/store/api';
import { alertFor, newsIn } from '../src/store/sync/news';
import { sync } from '../src/store/sync/slice';
import { startStrings } from '../src/strings';

startStrings('en');

function change(event, cause, mine) {
  const status = event === 'submitted' || event === 'deleted' ? 'pending' : event;
  const application = {
    id: 'a',
    kind: 'leave',
    applicantName: 'Meera',
    fromDate: '2027-03-15',
    toDate: '2027-03-15',
    status,
  };
  return { event, cause, mine, application };
}

/** The title of the alert, if any, that each poll raises. */
function alertsFor(polls, { mine, held = [] }) {
  const store = createStore();
  store.dispatch(api.util.upsertQueryEntries([{ endpointName: 'applications', arg: 'leave', value: held }]));
  return polls.map((poll) => {
    const changes = poll.map((words) => change(words.split(' ')[0], words.split(' ')[1] ?? null, mine));
    const news = newsIn(changes, store.getState());
    store.dispatch(sync.actions.feedRead({ touched: [], changes, news }));
    return alertFor(news)?.title();
  });
}

test('an approval is told once, whenever the leave is then reassigned', () => {
  const polls = [['approved', 'approved reassigned'], ['approved reassigned']];
  expect(alertsFor(polls, { mine: true })).toEqual(['Your leave was approved', undefined]);
});

test("the office's correction is told, unless the leave was already known to be cancelled", () => {
  const polls = [['cancelled office'], ['cancelled office']];
  expect(alertsFor(polls, { mine: true })).toEqual(['The office corrected your leave', undefined]);
  expect(alertsFor(polls, { mine: true, held: [{ id: 'a', status: 'cancelled' }] })).toEqual([
    undefined,
    undefined,
  ]);
});

test('an officer hears of a pending application each time that it comes to him, and only once', () => {
  const polls = [
    ['submitted reassigned'],
    ['submitted reassigned'],
    ['deleted reassigned'],
    ['submitted reassigned'],
  ];
  expect(alertsFor(polls, { mine: false })).toEqual([
    'Meera applied for leave',
    undefined,
    undefined,
    'Meera applied for leave',
  ]);
});
