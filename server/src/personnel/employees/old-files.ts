import { message } from '@employee-records/core/import-messages';
import { firstFewOf, named, note, type Load } from '../load.js';
import { FIELDS } from './columns.js';
import { changedEmployees } from './known.js';

// An old file must not undo later work, and one edit at the desk must not stop a nightly import. So without
// `overwrite`, what looks like a step back is left as stored and named, and the rest loads.

/** Rows for a new person under a code that someone was renumbered from, or that undo the desk's renumbering. */
const formerCodes = `
  select upper(s.employee_code) as key, concat_ws(' ', s.employee_code, s.name) as person
  from staged_employees s join former_codes former on former.code = upper(s.employee_code)
  left join reachable_employees previous on upper(previous.employee_code) = upper(s.previous_code)
  where not exists (select from named_employees e where upper(e.employee_code) = former.code)
    and (previous.id is null or exists (
      select from desk_edits d
      where d.employee_id = previous.id and d.field = 'employee_code' and upper(d.replaced) = former.code))`;

/** Leaves out every row under such a code, in every table, and every mention of it as an officer. */
export async function leaveOutFormerCodes(load: Load): Promise<void> {
  const people = await firstFewOf(load, `select person from (${formerCodes}) former`);
  if (people.length === 0) return;
  note(load, message('former-codes', { people }));
  const deletions = ['employees', 'openings', 'credits', 'entries'].map(
    (table) => `delete from staged_${table} where upper(employee_code) in (table left_out_codes)`,
  );
  await load.transaction.script(`
    create temp table left_out_codes on commit drop as select key from (${formerCodes}) former;
    update staged_employees set reporting_officer_code = null where upper(reporting_officer_code) in (table left_out_codes);
    ${deletions.join(';')}`);
}

type KeptNote = 'leaver-kept' | 'officer-not-removed' | 'desk-edit-kept';

/** Puts back each stored field for which its condition holds, and names those people. */
async function keepStored(load: Load, code: KeptNote, conditions: Record<string, string>): Promise<void> {
  const any = `(${Object.values(conditions).join(' or ')})`;
  const people = await firstFewOf(load, `select ${named('e')} from ${changedEmployees} where ${any}`);
  if (people.length === 0) return;
  note(load, message(code, { people }));
  const kept = Object.entries(conditions).map(
    ([field, condition]) => `${field} = case when ${condition} then e.${field} else p.${field} end`,
  );
  await load.transaction.script(
    `update planned_employees p set ${kept} from reachable_employees e where e.id = p.id and ${any}`,
  );
}

const putsBack = (field: string) => `(p.${field} is distinct from e.${field} and exists (
  select from desk_edits d
  where d.employee_id = p.id and d.field = '${field}' and d.replaced is not distinct from p.${field}::text))`;

export async function keepLaterWork(load: Load): Promise<void> {
  const returns = `(not e.active and p.active and coalesce(p.left_on >= '${load.options.today}', true))`;
  await keepStored(load, 'leaver-kept', {
    active: returns,
    left_on: returns,
    joined_on: `(${returns} and p.joined_on > e.left_on)`,
  });
  await keepStored(load, 'officer-not-removed', {
    reporting_officer_id: '(p.reporting_officer_id is null and e.reporting_officer_id is not null)',
  });
  const fields = FIELDS.filter((field) => field !== 'employee_code');
  await keepStored(
    load,
    'desk-edit-kept',
    Object.fromEntries(fields.map((field) => [field, putsBack(field)])),
  );
}

/** The values that the plan replaces. For someone who is handed over, the officer is their usual one. */
const replacedValues = `
  select p.id, field, replaced from ${changedEmployees}, lateral (values ${FIELDS.map((field) => {
    const before = field === 'reporting_officer_id' ? 'p.usual_officer_id' : `e.${field}`;
    return `('${field}', ${before}::text, p.${field} is distinct from e.${field} or ${field === 'reporting_officer_id'} and p.ends_loan)`;
  })}) item (field, replaced, differs) where differs`;

/** Remembers what the desk replaces, until a command of the operator's changes that field again. */
export const rememberDeskEdits = ({ transaction, options }: Load): Promise<void> =>
  transaction.script(
    options.clerk
      ? `insert into desk_edits ${replacedValues}`
      : `delete from desk_edits d using (${replacedValues}) r where (d.employee_id, d.field) = (r.id, r.field)`,
  );
