import { dateInIndia, yearOf } from '@employee-records/core';
import * as wire from '@employee-records/core/office';
import { REMOVE } from '@employee-records/core/typed-values';
import { lockApplications } from '../applications/locks.js';
import { recountApplication } from '../applications/recount.js';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { readPolicy } from '../leave-account/policy.js';
import { leaveTouchedByHolidays } from '../personnel/holidays/touched.js';
import { addToLog } from '../personnel/log.js';
import { formRows, fromForm } from '../personnel/rows.js';
import { Refused } from '../refused.js';
import { submitForm, wasSaved } from './records.js';
import { forClerks, headers } from './route.js';
import { writeOnce, type Desk } from './write.js';

/** False if the balance cannot meet the further days, which holds up nobody else's recount. */
async function recount(
  desk: Desk,
  { id, number, person, fromDate, toDate, daysBefore, daysAfter }: wire.TouchedLeave,
) {
  try {
    await recountApplication({ ...desk, clerkId: desk.clerk.id }, id);
  } catch (error) {
    if (error instanceof Refused) return false;
    throw error;
  }
  const details = { number, fromDate, toDate, days: daysAfter - daysBefore };
  await addToLog(desk, { action: 'recount', details }, [person.id]);
  return true;
}

/** A holiday is moved by removing it and adding it again, in one change. */
async function changeHoliday(desk: Desk, request: wire.HolidayRequest): Promise<wire.HolidayReply> {
  const { date, name = '', nameHi = '', office = '', replaces, dryRun, confirm } = request;
  const rows = [
    ...(replaces ? [{ date: replaces.date, name: REMOVE, office: replaces.office, name_hi: '' }] : []),
    ...(date === undefined ? [] : [{ date, name, office, name_hi: nameHi }]),
  ];
  const report = await submitForm(desk, fromForm(formRows('holidays', rows)), {
    dryRun,
    expect: confirm,
    overwrite: true,
    logAs: { action: 'holidays' },
  });
  const touched = await leaveTouchedByHolidays(desk.transaction, dateInIndia(desk.now));
  const reply: wire.HolidayReply = { report, touched, recounted: [], short: [] };
  if (!wasSaved(report)) return reply;

  const chosen = touched.filter(({ id }) => request.recount.includes(id));
  if (chosen.some(({ person }) => person.id === desk.clerk.id)) throw new Refused({ code: 'not-allowed' });
  await lockApplications(
    desk.transaction,
    chosen.map(({ id }) => id),
  );
  for (const leave of chosen) reply[(await recount(desk, leave)) ? 'recounted' : 'short'].push(leave.id);
  return reply;
}

export function holidayRoutes(api: Api, context: Context): void {
  api.get(
    '/office/holidays',
    forClerks(
      "A year's holidays, and the weekly rules",
      { querystring: wire.holidaysQuery },
      wire.holidayList,
    ),
    async ({ query }) => {
      const { holidays } = await readPolicy(context.database);
      return { items: holidays.filter(({ date }) => date === null || yearOf(date) === query.year) };
    },
  );
  api.post(
    '/office/holidays',
    forClerks(
      'Add, move, rename or remove a holiday',
      { headers, body: wire.holidayRequest },
      wire.holidayReply,
    ),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => changeHoliday(desk, request.body),
        ({ report }) => wasSaved(report),
      ),
  );
}
