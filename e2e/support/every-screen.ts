import { TABS } from './books.js';
import type { Office } from './office.js';
import type { Phone } from './phone.js';
import { loseNextReply } from './writes.js';

/** Visits every screen and dialog, with their errors and empty states, and calls `stop` at each. */
export async function visitEveryScreen(phone: Phone, office: Office, stop: (name: string) => Promise<void>) {
  const visit = async (name: string, ...taps: Parameters<Phone['tap']>) => {
    await phone.tap(...taps);
    await stop(name);
  };
  const head = await office.hire('Kavita Negi');
  const openings = { 'CL 2027': 8, 'EL 2027': 300.5, 'EL 2028': 15, 'HPL 2028': 20 };
  const officer = await office.hire('Venkatanarasimharajuvaripeta Subrahmanyam', { officer: head, openings });
  const [first, second] = [
    await office.hire('रमेश चन्द ठाकुर', { officer }),
    await office.hire('Meera Thakur', { officer }),
  ];
  await office.leave(first, '2027-03-15', '2027-03-19');
  await office.cancel(await office.approve(office.leave(second, '2027-03-09', '2027-03-11')));
  await office.tour(second, '2027-03-18');
  await office.leave(
    await office.hire('Anil Verma', { officer, office: 'Block Office, Rampur' }),
    '2027-03-16',
  );
  await office.approve(office.leave(officer, '2027-03-08', '2027-03-12'));
  const pending = await office.leave(officer, '2027-12-29', '2028-01-02');

  await phone.open();
  await visit('sign-in', 'Sign in');
  await visit('sign-in by code', 'Use a one-time code');
  await phone.field('Employee code').fill(officer);
  await phone.field('One-time code').fill('12345678');
  await phone.tap('Sign in');
  await phone.field(/^New password$/).fill('apple orchard road');
  await phone.field('New password again').fill('apple orchard road');
  await visit('first password');
  await phone.tap('Save password');
  await phone.sees('Pending approvals');
  await phone.settled();
  await visit('home');
  await visit('balances', /^Leave Balance/);
  await visit('ledger', /^Earned Leave/);
  await visit('next year', 'Back', phone.tab('2028'));
  await visit('my leave', 'Back', /^My Leave/);
  await visit('pending leave', /Pending/);
  await visit('delete', 'Delete');
  await visit('approved leave', 'Keep it', 'Back', /Approved/);
  await visit('cancel', 'Cancel leave', 'Cancel leave');
  await visit('blank leave form', 'Keep leave', 'Back', 'New', 'Submit');
  await phone.select('Leave type').selectOption('CL');
  await phone.pickDates('2027-03-12');
  await phone.field('Reason').fill('बहन की शादी');
  await visit('leave form', phone.checkbox('Half day'));
  await visit('calendar', /^Dates/);
  await phone.tap('Close', 'Submit');
  await phone.sees('These dates overlap');
  await visit('refused leave');
  await visit('home with a draft', 'Back', 'Back');
  await visit('draft waiting', /^Earned Leave/);
  await visit('discard', 'Go on with draft', 'Discard draft');
  await visit('no tours', 'Discard', 'Back', /^My Tours/);
  await phone.goHome();
  await phone.fillTour('Shimla', ['2027-03-22']);
  await visit('tour form');
  const line = await loseNextReply(phone);
  await phone.tap('Submit');
  await phone.sees('We could not confirm');
  await visit('unconfirmed');
  await phone.field('Destination').fill('Rampur');
  await line.mend();
  await phone.tap('Retry');
  await phone.sees('Your earlier try had gone through');
  await visit('earlier try');
  await phone.tap('Discard my changes');
  await visit('my tours');
  await visit('tour', /^Tour to Shimla/);
  await visit('approvals', 'Back', 'Back', /^Pending approvals/);
  await visit('review', /रमेश/, phone.radio('Reject'), 'Confirm');
  await visit('forward', 'Forward to Kavita Negi');
  await visit('who is away', 'Close', 'Back', 'Who is away');
  await visit('day to look at', /^Date: /);
  await visit('staff away', phone.checkbox(/^16 Mar/));
  await visit('cancellations', 'Back', phone.radio('Cancelled'));
  await visit('past review', /^Meera/);
  await visit('empty section', 'Back', 'Back', /^Service Book/);
  await office.approve(pending);
  const tour = await office.tour(first, '2027-04-05');
  await phone.open('news');
  await phone.sees('Your leave was approved');
  await visit('news');
  const unreadable = { items: [{ ...tour, createdAt: 'some day' }], total: 1, nextCursor: null };
  await phone.page.route('**/tour-applications?*', (route) => route.fulfill({ json: unreadable }));
  await phone.tap('Back', /^My Tours/, 'Refresh');
  await phone.sees('This screen could not be shown');
  await visit('screen that failed');
  await phone.page.unrouteAll();
  await visit('profile', 'Start again', 'Profile');
  await visit('password', 'Change password', 'Save password');
  await visit('sign out', 'Back', 'Sign out');
  await phone.tap('Sign out');

  await phone.signIn('100003');
  await visit('home of long service');
  await visit('balances carried forward', /^Leave Balance/);
  await visit('ledger with credits', /^Earned Leave/);
  await phone.tap('Back', 'Back', /^Service Book/);
  for (const section of TABS) {
    await visit(section, phone.tab(new RegExp(`^${section} \\(`)));
  }
  await visit('years', 'Go to year');
  await visit('print', 'Close', 'Print or save as PDF');
  await visit('search', 'Close', 'Search the service book');
  await phone.page.getByRole('searchbox').fill('promoted');
  await visit('search results');
  await visit('found entry', /^Promoted to Junior/);
  await phone.goHome();
  await office.fault('offline', '/', 1000);
  await phone.tap('Apply for leave');
  await phone.sees('Connect to the internet to do this.');
  await visit('offline');
}
