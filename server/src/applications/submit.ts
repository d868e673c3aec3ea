import { randomUUID } from 'node:crypto';
import {
  checkSubmission,
  dateInIndia,
  LIMITS,
  submit,
  type Application,
  type Booking,
  type Filing,
  type LeaveSubmission,
  type LeaveType,
  type Person,
  type Refusal,
  type Step,
  type Submission,
  type SubmissionFacts,
  type TourSubmission,
} from '@employee-records/core';
import { reportingOfficerOf } from '../accounts/employee.js';
import { accountOf, toBalances, yearAt, type Account } from '../leave-account/balances.js';
import { holidaysAt, typeOf } from '../leave-account/policy.js';
import type { Context } from '../context.js';
import { jsonObject } from '../database/json.js';
import { briefColumns, briefJoins } from './briefs.js';
import { numberOf } from './rows.js';
import { lockForWrite, readForWrite, write, type Actor, type Write } from './write.js';

export type SubmissionRequest = ({ kind: 'leave' } & LeaveSubmission) | ({ kind: 'tour' } & TourSubmission);

const lockApplicant = lockForWrite('$4');

const readFacts = readForWrite(
  `applicant.id as "employeeId", applicant.office, ${reportingOfficerOf('applicant')} as officer,
   fresh.write_order as "writeOrder", ${numberOf('fresh')} as number,
   ${accountOf('applicant.id', 'coalesce(asked.charged_to, asked.code)')} as account,
   (select count(*) from applications
     where employee_id = applicant.id and kind in ('leave', 'tour') and created_at >= $11) as "sentThisYear",
   array_to_json(array(
     select json_build_object('brief', ${jsonObject(briefColumns)},
       'blocks', json_build_object('fromDate', a.from_date, 'toDate', a.blocked_until))
     from applications a ${briefJoins}
     where a.employee_id = applicant.id and a.blocked_until is not null
       and daterange(a.from_date, a.blocked_until, '[]') && daterange($9::date, greatest($9, $10::date), '[]'))) as bookings`,
  `cross join lateral (select $7::text as kind, nextval('applications_write_order_seq') as write_order
     where actor.id is not null) fresh
   left join employees applicant on applicant.id = coalesce($6, actor.id) left join leave_types asked on asked.code = $8`,
);

interface FactsRow {
  employeeId: string;
  office: string;
  officer: Person | null;
  writeOrder: number;
  number: string;
  account: Account;
  sentThisYear: number;
  bookings: Booking[];
}

/** What the rules are given for a first step. `submission` is whole only if the checks pass. */
interface Opening extends Pick<FactsRow, 'officer' | 'sentThisYear'> {
  facts: SubmissionFacts;
  submission: Submission;
  filing: Pick<Filing, 'id' | 'number' | 'employeeId' | 'now'>;
}

/** The write that makes an application: the actor's own, unless the office names an applicant. */
export function firstStep(
  applicantId: string | null,
  request: SubmissionRequest,
  thisYear: number,
  decide: (opening: Opening) => Step | Refusal,
): Write<FactsRow> {
  const typeCode = request.kind === 'leave' ? request.leaveTypeCode : null;
  const newYear = `${thisYear}-01-01T00:00:00+05:30`;
  return {
    lock: [lockApplicant, [applicantId]],
    read: [readFacts, [applicantId, request.kind, typeCode, request.fromDate, request.toDate, newYear]],
    decide(
      { employeeId, office, officer, writeOrder, number, account, sentThisYear, bookings },
      policy,
      now,
    ) {
      const balances = toBalances(account, policy, thisYear);
      const type = typeOf(policy, typeCode) ?? null;
      const holidays = type?.countsHolidays === false ? holidaysAt(policy, office) : [];
      const leave = request.kind === 'leave' ? { type, balances, holidays } : undefined;
      const step = decide({
        officer,
        sentThisYear,
        facts: { today: dateInIndia(now), hasOfficer: officer !== null, bookings, leave },
        submission: request.kind === 'leave' ? { ...request, type: type as LeaveType, holidays } : request,
        filing: { id: randomUUID(), number, employeeId, now },
      });
      return 'code' in step ? step : { step, officerId: officer?.id ?? null, writeOrder, balances };
    },
  };
}

/** Submits a request whose fields have passed their schema. Throws `Refused` for the first rule it breaks. */
export function submitApplication(
  context: Context,
  actor: Actor,
  request: SubmissionRequest,
): Promise<Application> {
  const limit = LIMITS.submissionsPerYear;
  const decide = ({ officer, sentThisYear, facts, submission, filing }: Opening): Step | Refusal =>
    sentThisYear >= limit
      ? { code: 'too-many', limit }
      : (checkSubmission(request, facts) ??
        submit(submission, {
          ...filing,
          approver: officer as Person,
          requestKey: actor.idempotencyKey ?? null,
        }));
  return write(context, actor, request, firstStep(null, request, yearAt(context.now()), decide));
}
