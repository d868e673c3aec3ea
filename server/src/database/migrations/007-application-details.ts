const person = (id: string) => `(
  select jsonb_build_object('id', e.id, 'employeeCode', e.employee_code, 'name', e.name,
    'designation', e.designation, 'office', e.office, 'active', e.active)
  from employees e where e.id = ${id})`;

/** How each application was charged, who acted on it, and what the office did to it. */
export const applicationDetails = `
create domain day_half text check (value in ('forenoon', 'afternoon'));
create domain change_cause text check (value in ('reassigned', 'office'));

-- Leave that the office records for someone with no reporting officer has no approver.
alter table applications
  alter approver_id drop not null,
  add charged_to text,
  add charge_rate integer default 1,
  add free_dates date[] default '{}',
  add half day_half,
  add restored_from date,
  add order_number text,
  add request_key text,
  add decided_by uuid,
  add cancelled_by uuid,
  add reassigned_at timestamptz(3),
  add reassigned_by uuid;
-- taken_as is the leave's own type, where it was charged to another.
alter table balance_ledger add taken_as text, add recorded_by uuid;
alter table changes add cause change_cause;

drop index applications_of_employee, applications_team_dates;
update applications set
  charged_to = leave_type_code,
  decided_by = case when decided_at is not null then approver_id end,
  cancelled_by = case when status = 'cancelled' then employee_id end,
  restored_from = case when status = 'cancelled'
    then greatest(from_date, (cancelled_at at time zone interval '+05:30')::date) end;
update applications a set request_key = r.key from idempotency_records r
where a.id = (r.reply::jsonb ->> 'id')::uuid and r.reply::jsonb ->> 'version' = '1';
create index applications_of_employee on applications (employee_id, kind, created_at, write_order)
  include (approver_id, status);
create index applications_team_dates on applications (approver_id, blocked_until, from_date)
  where blocked_until is not null;

-- A request repeated across the upgrade gets its first reply, in the present shape and without deleted text.
update idempotency_records r set reply = (
  r.reply::jsonb
  || jsonb_build_object(
    'number', upper(left(a.kind, 1)) || '-' || a.write_order,
    'approver', ${person(`(r.reply::jsonb ->> 'approverId')::uuid`)},
    'decidedBy', case when r.reply::jsonb ->> 'decidedAt' is not null then ${person('a.decided_by')} end,
    'cancelledBy', case when r.reply::jsonb ->> 'status' = 'cancelled' then ${person('a.cancelled_by')} end,
    'restoredFrom', case when r.reply::jsonb ->> 'status' = 'cancelled' then a.restored_from end,
    'reassignedAt', null, 'reassignedBy', null,
    'requestKey', case when r.caller_id = a.employee_id then a.request_key end)
  || case a.kind when 'tour' then '{}' else jsonb_build_object(
    'leaveTypeNameHi', null, 'half', null, 'freeDates', '[]'::jsonb, 'chargedTo', a.charged_to,
    'chargeRate', 1, 'orderNumber', null) end
  || case when a.status <> 'deleted' then '{}'
    when a.kind = 'tour' then '{"purpose": "", "estimatedCost": null}'
    else '{"reason": "", "leaveAddress": null, "contact": null}' end::jsonb
)::text
from applications a where a.id = (r.reply::jsonb ->> 'id')::uuid;
`;
