import { dateInIndia, yearOf } from '@employee-records/core';
import * as wire from '@employee-records/core/office';
import * as z from 'zod';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { sendWhole } from '../http/downloads.js';
import { readPolicy, typeColumns, typeOf } from '../leave-account/policy.js';
import { BROUGHT_FORWARD_COLUMNS, broughtForwardRows } from '../personnel/leave-types/brought-forward.js';
import { formRows, fromForm } from '../personnel/rows.js';
import { Refused } from '../refused.js';
import { streamTable } from '../reports/export.js';
import type { Clerk } from './clerks.js';
import { formWasSaved, submitForm } from './records.js';
import { csv, forClerks, headers } from './route.js';
import { writeOnce, type Desk } from './write.js';

const params = z.object({ code: wire.newLeaveType.shape.code });

function requireWholeDepartment({ underId }: Clerk): void {
  if (underId !== null) throw new Refused({ code: 'not-allowed' });
}

async function findType(database: Parameters<typeof readPolicy>[0], code: string) {
  const type = typeOf(await readPolicy(database), code);
  if (!type) throw new Refused({ code: 'not-found' });
  return type;
}

const asColumn = (field: string) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** The preview shows every balance that a setting changes, so confirming it is the Overwrite. */
async function saveType(desk: Desk, code: string, change: wire.LeaveTypeChange, onlyNew: boolean) {
  const { dryRun, confirm, ...fields } = change;
  requireWholeDepartment(desk.clerk);
  if (!onlyNew) await findType(desk.transaction, code);
  const row = Object.fromEntries(Object.entries(fields).map(([field, value]) => [asColumn(field), value]));
  const report = await submitForm(
    desk,
    fromForm({ ...formRows('leave_types', [{ ...row, code }]), onlyNew }),
    {
      dryRun,
      expect: confirm,
      overwrite: true,
      logAs: { action: 'leave-type', details: { leaveTypeCode: code.toUpperCase() } },
    },
  );
  return { report };
}

export function leaveTypeRoutes(api: Api, context: Context): void {
  const { database, now } = context;

  api.get(
    '/office/leave-types',
    forClerks('The leave types and their settings', {}, wire.leaveTypeList),
    async () => ({
      items: await database.query<wire.LeaveTypeSettings>(
        `select ${typeColumns}, enters_book as "entersBook" from leave_types order by not offered, code`,
      ),
    }),
  );
  api.post(
    '/office/leave-types',
    forClerks('Add a leave type', { headers, body: wire.newLeaveType }, wire.formReply),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => saveType(desk, request.body.code, request.body, true),
        formWasSaved,
      ),
  );
  api.patch(
    '/office/leave-types/:code',
    forClerks(
      'Change or retire a leave type',
      { headers, params, body: wire.leaveTypeChange },
      wire.formReply,
    ),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => saveType(desk, request.params.code, request.body, false),
        formWasSaved,
      ),
  );
  api.get(
    '/office/leave-types/:code/brought-forward',
    forClerks('What each person brought into this year, as opening balances to upload', { params }, csv),
    async ({ clerk, params }, reply) => {
      requireWholeDepartment(clerk);
      const [type, year] = [await findType(database, params.code), yearOf(dateInIndia(now()))];
      const file = streamTable(context, {
        columns: BROUGHT_FORWARD_COLUMNS.map((header) => ({ header, key: header })),
        rows: ({ scan }) => broughtForwardRows(scan, type, year),
      });
      return sendWhole(reply, 'brought-forward.csv', file);
    },
  );
}
