import * as wire from '@employee-records/core/office';
import { employee, pageOf } from '@employee-records/core/replies';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { sendWhole } from '../http/downloads.js';
import { readPersonFile, searchPeople } from './people.js';
import { addPerson, changeOfficer, changePerson } from './person-forms.js';
import { formWasSaved } from './records.js';
import { sendToPresentOfficer } from './reporting-lines.js';
import { csv, forClerks, headers, params } from './route.js';
import { streamStaffList } from './staff-list.js';
import { writeOnce, writeUnlessDryRun } from './write.js';

export function peopleRoutes(api: Api, context: Context): void {
  api.get(
    '/office/people',
    forClerks(
      'People, by part of a name, code or office',
      { querystring: wire.peopleQuery },
      pageOf(employee),
    ),
    ({ clerk, query }) => searchPeople(context, clerk, query),
  );
  api.get(
    '/office/people/:id',
    forClerks("A person's balances and applications", { params }, wire.personFile),
    (request) => readPersonFile(context, request.clerk, request.params.id),
  );
  api.get(
    '/office/staff-list',
    forClerks('Everyone in scope, as a file to upload', {}, csv),
    ({ clerk }, reply) => sendWhole(reply, 'employees.csv', streamStaffList(context, clerk)),
  );
  api.post(
    '/office/people',
    forClerks(
      'Add a person. A preview is answered with 200',
      { headers, body: wire.newPersonRequest },
      wire.personReply,
      201,
    ),
    async (request, reply) => {
      const added = await writeOnce(context, request, (desk) => addPerson(desk, request.body), formWasSaved);
      if (added.employee) reply.code(201);
      return added;
    },
  );
  api.patch(
    '/office/people/:id',
    forClerks(
      "Change a person's details",
      { headers, params, body: wire.personChangeRequest },
      wire.personReply,
    ),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => changePerson(desk, request.params.id, request.body),
        formWasSaved,
      ),
  );
  api.post(
    '/office/people/:id/officer',
    forClerks(
      'Change the reporting officer',
      { headers, params, body: wire.officerRequest },
      wire.officerReply,
    ),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => changeOfficer(desk, request.params.id, request.body),
        formWasSaved,
      ),
  );
  api.post(
    '/office/people/:id/reassign',
    forClerks(
      'Send live applications to the present officer',
      { headers, params, body: wire.dryRunRequest },
      wire.movedReply,
    ),
    (request) => writeUnlessDryRun(context, request, (desk) => sendToPresentOfficer(desk, request.params.id)),
  );
}
