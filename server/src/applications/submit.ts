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
  type Service,
  type Step,
  type Submission,
  type SubmissionFacts,
  type TourSubmission,
} from '@employee-records/core';
import { callerStatement, type Caller } from '../accounts/caller.js';
import { reportingOfficerOf } from '../accounts/employee.js';
import type { Context } from '../context.js';
import { jsonObject } from '../database/json.js';
import { lockFor } from '../database/locks.js';
import { toBalances, yearAt } from '../leave-account/balances.js';
import { accountOf, type StoredAccounts } from '../leave-account/stored.js';
import { holidaysAt, typeOf } from '../leave-account/policy.js';
import { briefColumns, briefJoins } from './briefs.js';
import { readForStep, takeStep, type PlannedStep } from './write.js';

export type SubmissionRequest = ({ kind: 'leave' } & LeaveSubmission) | ({ kind: 'tour' } & TourSubmission);

const APPLICANT_ID = 'coalesce($applicantId, caller.id)';

const lock = callerStatement(`select ${lockFor('applicant', APPLICANT_ID)} from caller`);

const read = readForStep(
  `applicant.id as "employeeId", applicant.office, applicant.joined_on as "joinedOn", applicant.left_on as "leftOn",
   ${reportingOfficerOf('applicant')} as officer,
   ${accountOf('applicant.id', 'coalesce(asked.charged_to, asked.code)')} as account,
   (select count(*) from applications
     where employee_id = applicant.id and kind in ('leave', 'tour') and created_at >= $newYear) as "sentThisYear",
   array_to_json(array(
     select json_build_object('brief', ${jsonObject(briefColumns)},
       'blocks', json_build_object('fromDate', a.from_date, 'toDate', a.blocked_until))
     from applications a ${briefJoins}
     where a.employee_id = applicant.id and a.blocked_until is not null
       and daterange(a.from_date, a.blocked_until, '[]')
         && daterange($fromDate::date, greatest($fromDate, $toDate::date), '[]'))) as bookings`,
  `left join employees applicant on applicant.id = ${APPLICANT_ID} left join leave_types asked on asked.code = $typeCode`,
);

interface FactsRow extends Service {
  employeeId: string;
  office: string;
  officer: Person | null;
  account: StoredAccounts;
  sentThisYear: number;
  bookings: Booking[];
}

/** What the rules are given for a first step. `submission` is whole only if the checks pass. */
interface Draft extends Pick<FactsRow, 'officer' | 'sentThisYear'> {
  facts: SubmissionFacts;
  submission: Submission;
  filing: Pick<Filing, 'id' | 'employeeId' | 'now'>;
}

/** The step that makes an application: the caller's own, unless the office names an applicant. */
export function firstStep(
  applicantId: string | null,
  request: SubmissionRequest,
  thisYear: number,
  rule: (draft: Draft) => Step | Refusal,
): PlannedStep<FactsRow> {
  const { fromDate, toDate } = request;
  const typeCode = request.kind === 'leave' ? request.leaveTypeCode : null;
  return {
    lock,
    read,
    values: { applicantId, typeCode, fromDate, toDate, newYear: `${thisYear}-01-01T00:00:00+05:30` },
    decide({ employeeId, office, joinedOn, leftOn, officer, account, sentThisYear, bookings }, policy, now) {
      const type = typeOf(policy, typeCode) ?? null;
      const holidays = type?.countsHolidays === false ? holidaysAt(policy, office) : [];
      const leave =
        request.kind === 'leave'
          ? { type, balances: toBalances(account, policy, thisYear), holidays }
          : undefined;
      const service = { joinedOn, leftOn };
      const step = rule({
        officer,
        sentThisYear,
        facts: { today: dateInIndia(now), service, hasOfficer: officer !== null, bookings, leave },
        submission: request.kind === 'leave' ? { ...request, type: type as LeaveType, holidays } : request,
        filing: { id: randomUUID(), employeeId, now },
      });
      return 'code' in step ? step : { step, officerId: officer?.id ?? null };
    },
  };
}

/** Submits a request whose fields have passed their schema. Throws `Refused` for the first rule it breaks. */
export function submitApplication(
  context: Context,
  caller: Caller,
  request: SubmissionRequest,
  key?: string,
): Promise<Application> {
  const limit = LIMITS.submissionsPerYear;
  const step = firstStep(null, request, yearAt(context.now()), (draft) => {
    const { officer, sentThisYear, facts, submission, filing } = draft;
    if (sentThisYear >= limit) return { code: 'too-many', limit };
    return (
      checkSubmission(request, facts) ??
      submit(submission, { ...filing, approver: officer as Person, requestKey: key ?? null })
    );
  });
  return takeStep(context, caller, step, { request, key });
}
