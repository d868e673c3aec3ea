import type { Phone } from './phone.js';

type Tap = string | RegExp;
export type Visit = [title: string, tapsFromHome: Tap[], shows: string];

/** Every screen that Sunita Sharma (100003) has, with something that only her records can put there. */
export const EMPLOYEE_SCREENS: Visit[] = [
  ['Leave Balance', [/^Leave Balance/], '241 days available'],
  ['Ledger', [/^Leave Balance/, /^Earned Leave/], 'Returned after cancelling'],
  ['My Leave', [/^My Leave/], 'Repairs to the family house'],
  ['Leave Detail', [/^My Leave/, /^Casual Leave Pending/], "Daughter's convocation"],
  ['Apply Leave', [/^Earned Leave/], 'Rajinder Chauhan'],
  ['My Tours', [/^My Tours/], 'Tour to Sunni'],
  ['Tour Detail', [/^My Tours/, /^Tour to Dharamshala/], '₹5,200'],
  ['Apply Tour', [/^My Tours/, 'New'], 'Rajinder Chauhan'],
  ['Service Book', [/^Service Book/], 'Late Shri Hari Ram Sharma'],
  ['Search', [/^Service Book/, 'Search the service book'], 'Type a name'],
  ['Profile', ['Profile'], 'Rajinder Chauhan'],
  ['Change password', ['Profile', 'Change password'], 'Current password'],
];

/** Those that her officer (100002) has besides. */
export const OFFICER_SCREENS: Visit[] = [
  ['Approvals', [/^Pending approvals/], 'देवेन्द्र सिंह ठाकुर'],
  ['Review', [/^Pending approvals/, /Sunita Sharma/], "Daughter's convocation"],
];

export const SCREENS_OF = { 100003: EMPLOYEE_SCREENS, 100002: OFFICER_SCREENS };

/** Opens each screen from Home, and runs a check on it. */
export async function visitEach(phone: Phone, visits: Visit[], check: (visit: Visit) => Promise<void>) {
  for (const visit of visits) {
    const [title, taps, shows] = visit;
    await phone.tap(...taps);
    await phone.isOn(title);
    await phone.sees(shows);
    await check(visit);
    await phone.goHome();
  }
}
