import type { NoteCode } from '@employee-records/core/import-messages';
import { countRows, named, notePeople, withIndexLookups, type Load } from '../load.js';
import { changedEmployees, employeesAfter, inScope } from './known.js';
import { isLive } from './reporting-lines.js';

const LEAVES = 'e.active and not p.active';
const LOSES_OFFICER = 'p.active and p.reporting_officer_id is null and e.reporting_officer_id is not null';
const OWN_OFFICER = 'p.active and p.reporting_officer_id = p.id';

/** What a planned row `p` takes from the stored person `e`, the gravest first. */
export const EFFECTS: Partial<Record<NoteCode, string>> = {
  'loses-access': LEAVES,
  'loses-password': 'not (e.active and p.active) and not same_name(e.name, p.name)',
  'cannot-apply': `${LOSES_OFFICER} or ${OWN_OFFICER}
    or p.active and p.reporting_officer_id in (select id from ${employeesAfter} officer where not active)`,
  'needs-new-code':
    'upper(e.auth_subject) <> upper(p.auth_subject) and (upper(e.auth_subject), upper(p.auth_subject)) <> (upper(e.employee_code), upper(p.employee_code))',
  'service-will-end': `p.active and p.left_on < coalesce(e.left_on, 'infinity')`,
};

/** The same, by kind, for a reader who has no time for every line. */
const SUMMARIES = [
  ['renamed', `${named('e')} || ' → ' || p.name`, 'e.active and p.active and not same_name(e.name, p.name)'],
  ['renumbered', `e.employee_code || ' → ' || ${named('p')}`, 'e.employee_code <> p.employee_code'],
  ['leavers', named('p'), LEAVES],
  ['reports-to-self', named('p'), OWN_OFFICER],
  ['officer-cleared', named('p'), LOSES_OFFICER],
] as const;

const leavers = `(select p.* from ${changedEmployees} where ${LEAVES}) leaver`;
const leaving = `(select p.* from ${changedEmployees} where p.active and p.left_on is distinct from e.left_on) leaver`;

/** Names those whose applications the change leaves open. */
async function noteApplications(load: Load): Promise<void> {
  await notePeople(
    load,
    'leavers-applications',
    `select ${named('leaver')} from ${leavers} join applications a on a.employee_id = leaver.id and ${isLive(load)}`,
  );
  await notePeople(
    load,
    'leave-after-leaving',
    `select ${named('leaver')} from ${leaving} join applications a on a.employee_id = leaver.id
     where a.blocked_until > leaver.left_on`,
  );
  await notePeople(
    load,
    'waiting-with-leaver',
    `select ${named('staff')} from ${leavers} join applications a on a.approver_id = leaver.id and ${isLive(load)}
     join employees staff on staff.id = a.employee_id where ${inScope(load, 'staff.id')}`,
  );
}

/** Says who changes name or code, who can no longer apply, and whose applications are left open. */
export async function noteConsequences(load: Load): Promise<void> {
  for (const [code, person, condition] of SUMMARIES) {
    await notePeople(
      load,
      code,
      `select ${person} from planned_employees p left join reachable_employees e using (id) where ${condition}`,
    );
  }
  await notePeople(
    load,
    'officer-left',
    `select ${named('staff')} from planned_employees staff
     join ${employeesAfter} officer on officer.id = staff.reporting_officer_id where staff.active and not officer.active
     union all
     select ${named('staff')} from ${leavers} join employees staff on staff.reporting_officer_id = leaver.id
     where staff.active and not exists (select from planned_employees p where p.id = staff.id) and ${inScope(load, 'staff.id')}`,
  );
  if (
    (await countRows(load, 'planned_employees where not is_new and (not active or left_on is not null)')) > 0
  )
    await withIndexLookups(load, () => noteApplications(load));
}
