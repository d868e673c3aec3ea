import { turn } from '../model/calendar.js';
import { actions, applyForLeave, applyForTour, type ActionName, type Call } from './client.js';
import type { Employee } from './personnel.js';

const FATES: ActionName[][] = [
  ['approve'],
  ['reject'],
  ['delete'],
  ['approve', 'cancel'],
  ['approve', 'cancel'],
];
const EVENTS = { approve: 'approved', reject: 'rejected', delete: 'deleted', cancel: 'cancelled' };
const MOST_KEPT = 100;

/**
 * Takes one person's two-day applications through the cycle, one after another from a future date, and
 * remembers all that the server acknowledged. `deliver` gives the body of a call's success.
 */
export function createWriter(
  applicant: Employee,
  officer: Employee,
  firstDate: string,
  deliver: (call: Call) => Promise<any>,
) {
  const events: string[] = [];
  const applications = new Map<string, any>();
  let [cycles, kept] = [0, 0];
  const write = (call: Call) => deliver({ ...call, key: `${applicant.id} ${events.length}` });

  async function cycle() {
    const fromDate = turn(firstDate, 2 * kept);
    const apply = cycles % 3 === 2 ? applyForTour : applyForLeave;
    const fate = FATES[cycles++ % FATES.length || (kept < MOST_KEPT ? 0 : 1)];
    let application = await write(apply(applicant, fromDate, turn(fromDate, 1)));
    const { id, requestKey } = application;
    events.push(`submitted ${id}`);
    for (const action of fate) {
      const decides = action === 'approve' || action === 'reject';
      application = await write(actions[action](decides ? officer : applicant, application));
      events.push(`${EVENTS[action]} ${id}`);
    }
    if (application) applications.set(id, { ...application, requestKey });
    if (application?.status === 'approved') kept++;
  }

  const daysUsed = () =>
    2 *
    [...applications.values()].filter(({ kind, status }) => kind === 'leave' && status === 'approved').length;

  return { applicant, events, applications, cycle, daysUsed };
}

export const eventOf = ({ event, application }: any) => `${event} ${application.id}`;
