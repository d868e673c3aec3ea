// What must hold between stored records. It is SQL of its own, so that a fault in the rules that wrote them shows.
// Each query gives a `text` for every difference.
import { LEDGER_EFFECT } from '@employee-records/core';
import { namedApplication } from '../applications/reassign-from.js';
import { daysBetween } from '../leave-account/taken.js';

const codeOf = (id: string) =>
  `coalesce((select employee_code from employees where id = ${id}), ${id}::text)`;

const balanceName = (row: string) =>
  `concat_ws(' ', ${codeOf(`${row}.employee_id`)}, ${row}.leave_type_code, ${row}.year)`;

/** SQL for the days that some ledger rows leave pending, or used. */
const replayOf = (figure: 'used' | 'pending') => {
  const kinds = Object.entries(LEDGER_EFFECT).filter(([, effect]) => effect.figure === figure);
  return `-coalesce(sum(change) filter (where kind in (${kinds.map(([kind]) => `'${kind}'`).join(', ')})), 0)`;
};

/** SQL for the days that an application `a` holds in each `year` of its dates, from some day of that year on. */
const heldFrom = (month: number) => {
  const [first, last] = [
    `greatest(a.from_date, make_date(year, ${month}, 1))`,
    'least(held_until, make_date(year, 12, 31))',
  ];
  return `case when held_until is null or ${last} < ${first} then 0 else ${daysBetween(first, last)} * a.charge_rate end`;
};

/** The last date that its status and cancellation leave it, if any. */
const heldUntil = `case when a.status in ('pending', 'approved') then a.to_date
  when a.status = 'cancelled' and a.restored_from > a.from_date then a.restored_from - 1 end`;

const yearsHeld = `applications a
  cross join lateral (select ${heldUntil}) held (held_until)
  cross join lateral (select generate_series(date_part('year', a.from_date)::int, date_part('year', a.to_date)::int)) years (year)
  where a.charged_to is not null and held_until is not null`;

/** Holds two figures of `leave_usage` against a query that gives them for each balance. */
function usageUnlike(source: string, [used, pending]: [string, string], query: string): string {
  return `
    select format('%s: %s is %s, but ${source} %s.', ${balanceName('balance')}, figure,
      trim_scale(stored), trim_scale(due)) as text
    from leave_usage u
    full join (${query}) other (employee_id, leave_type_code, year, used, pending)
      using (employee_id, leave_type_code, year) as balance
    cross join lateral (values
      ('${used}', coalesce(u.${used}, 0), coalesce(other.used, 0)),
      ('${pending}', coalesce(u.${pending}, 0), coalesce(other.pending, 0))
    ) compared (figure, stored, due)
    where stored <> due`;
}

const balancesUnlikeTheirLedger = usageUnlike(
  'the ledger gives',
  ['used', 'pending'],
  `select employee_id, leave_type_code, year, ${replayOf('used')}, ${replayOf('pending')} from balance_ledger group by 1, 2, 3`,
);

const halvesUnlikeTheirLeave = usageUnlike(
  'its applications give',
  ['used_from_july', 'pending_from_july'],
  `select a.employee_id, a.charged_to, year, sum(${heldFrom(7)}) filter (where a.status <> 'pending'),
     sum(${heldFrom(7)}) filter (where a.status = 'pending')
   from ${yearsHeld} and held_until >= make_date(year, 7, 1) group by 1, 2, 3`,
);

/** A stated figure cannot have allowed for more leave than was ever taken from that year. */
const baselinesWithoutLeave = `
  select format('%s: the opening allows for %s days approved in %s, but only %s were ever applied for.',
    ${balanceName('o')}, trim_scale(before.used), before.year, trim_scale(applied)) as text
  from opening_balances o
  cross join lateral jsonb_to_recordset(o.approved_before) before (year int, used numeric)
  cross join lateral (
    select coalesce(-sum(change), 0) from balance_ledger l
    where (l.employee_id, l.year, l.leave_type_code) = (o.employee_id, before.year, o.leave_type_code)
      and (l.kind = 'reserve' or l.recount and l.kind = 'debit')
  ) ever (applied)
  where before.used > applied and o.leave_type_code in (select code from leave_types where carries_forward)`;

/** The next write for such a person would fail, or their app would never hear of it. */
const feedsBehindTheirEvents = `
  select format('%s: the change feed ends at event %s, but %s.', ${codeOf('recipient_id')}, coalesce(head.position, 0),
    coalesce('event ' || latest || ' is stored', 'there are applications to tell of')) as text
  from (select recipient_id, max(position) as latest from changes group by 1) events
  full join (select distinct employee_id as recipient_id from applications) applicants using (recipient_id)
  left join feed_heads head using (recipient_id)
  where coalesce(head.position, 0) < coalesce(latest, 1)`;

export const DIFFERENCES = [
  balancesUnlikeTheirLedger,
  halvesUnlikeTheirLeave,
  baselinesWithoutLeave,
  feedsBehindTheirEvents,
];

type Check = [isBroken: string, sentence: string, ...values: string[]];

/** SQL for a `NamedApplication` and a `text`, for each check that a row of `from` breaks. It has an application `a`. */
function applicationsBreaking(from: string, checks: Check[]): string {
  const texts = checks.map(
    ([isBroken, sentence, ...values]) =>
      `case when ${isBroken} then format(${[`'${sentence}'`, ...values].join(', ')}) end`,
  );
  return `
    select ${namedApplication}, unnest(texts) as text
    from (
      select a.id, a.kind, a.employee_id, a.from_date, a.to_date, array_remove(array[${texts.join(', ')}], null) as texts
      from ${from} where ${checks.map(([isBroken]) => `(${isBroken})`).join(' or ')}
    ) a join employees e on e.id = a.employee_id`;
}

const length = daysBetween('a.from_date', 'a.to_date');
const daysRestored = `case when a.kind = 'leave' and a.restored_from <= a.to_date
  then ${daysBetween('greatest(a.from_date, a.restored_from)', 'a.to_date')} else 0 end`;
const restoresDates = `a.cancelled_at is not null and a.restored_from <= a.to_date`;
/** The office can cancel from any date, and the applicant only from the day of cancelling. */
const restoredFrom = `greatest(a.from_date, case when a.cancelled_by <> a.employee_id then a.restored_from
  else (a.cancelled_at at time zone interval '+05:30')::date end)`;
const datesUpTo = (last: string) => `coalesce('its dates up to ' || ${last}, 'no date')`;

const applicationsUnlikeTheirDates = applicationsBreaking('applications a', [
  [`a.days <> ${length}`, 'it records %s days, but its dates make %s', 'trim_scale(a.days)', length],
  [
    `(a.decided_at is not null) = (a.status in ('pending', 'deleted'))`,
    'it is %s, but records %s decision',
    'a.status',
    `case when a.decided_at is null then 'no' else 'a' end`,
  ],
  [
    `a.status <> 'cancelled' and num_nonnulls(a.restored_from, a.cancelled_at) > 0`,
    'it is %s, but records a cancellation',
    'a.status',
  ],
  [`a.status = 'cancelled' and (${restoresDates}) is not true`, 'it is cancelled, but restores no date'],
  [
    `a.status = 'cancelled' and ${restoresDates} and a.restored_from <> ${restoredFrom}`,
    'it restores from %s, but its cancellation calls for %s',
    'a.restored_from',
    restoredFrom,
  ],
  [
    `coalesce(a.days_restored, 0) <> ${daysRestored}`,
    'it records %s days restored, but %s were due',
    'trim_scale(coalesce(a.days_restored, 0))',
    daysRestored,
  ],
  [
    `a.blocked_until is distinct from ${heldUntil}`,
    'it blocks %s, but should block %s',
    datesUpTo('a.blocked_until'),
    datesUpTo(heldUntil),
  ],
]);

const due = (isPending: boolean) =>
  `case when (a.status = 'pending') = ${isPending} then coalesce(due.days, 0) else 0 end`;

/** Only what the rows leave is compared: a correction, or a recount, adds rows of its own. */
const applicationsUnlikeTheirLedger = applicationsBreaking(
  `(select a.id, year, ${heldFrom(1)} from ${yearsHeld}) due (application_id, year, days)
   full join (
     select application_id, year, employee_id, leave_type_code, taken_as, from_date, to_date,
       ${replayOf('used')} as used, ${replayOf('pending')} as pending
     from balance_ledger group by 1, 2, 3, 4, 5, 6, 7
   ) l using (application_id, year) as account
   join applications a on a.id = account.application_id`,
  [
    [
      `(coalesce(l.used, 0), coalesce(l.pending, 0)) <> (${due(false)}, ${due(true)})`,
      'being %s calls for %s used and %s pending in %s, but the ledger has %s and %s',
      'a.status',
      ...[due(false), due(true)].map((days) => `trim_scale(${days})`),
      'account.year',
      ...['used', 'pending'].map((figure) => `trim_scale(coalesce(l.${figure}, 0))`),
    ],
    [
      `l.year is not null and (l.employee_id, l.leave_type_code, coalesce(l.taken_as, l.leave_type_code))
        is distinct from (a.employee_id, a.charged_to, a.leave_type_code)`,
      'the ledger charges it to another employee or leave type',
    ],
    ['(l.from_date, l.to_date) <> (a.from_date, a.to_date)', 'the ledger has it on other dates'],
  ],
);

export const DIFFERENCES_OF_APPLICATIONS = [applicationsUnlikeTheirDates, applicationsUnlikeTheirLedger];
