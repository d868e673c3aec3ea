import { message } from '@employee-records/core/import-messages';
import { note, type Load } from '../load.js';
import { NAMES, shown } from './settings.js';

/** What the desk's form has replaced in each setting since a file last changed it. Not said to carry meant "no". */
const deskEdits = `
  select code, field, coalesce(before, case when field = 'carries_forward' then 'false' end) as replaced from (
    select line.record as code, item.field, item.before,
      bool_and(entry.action = 'leave-type') over (partition by line.record, item.field order by entry.id desc) as by_form
    from office_log entry join office_log_changes line on line.log_id = entry.id and line.employee_id is null,
      json_to_recordset(line.fields) item (field text, before text)
    where entry.action in ('leave-type', 'upload') and line.kind = 'leave_types' and line.change = 'changed') edit
  where by_form`;

const putsBack = (name: string) => `(p.${name} is distinct from t.${name} and exists (
  select from edits where (code, field) = (p.code, '${name}') and replaced is not distinct from ${shown('p', name)}::text))`;

/** An old file must not undo an edit at the desk, nor be stopped by one. Such settings are left as stored, and named. */
export async function keepDeskEdits(load: Load): Promise<void> {
  const kept = await load.transaction.query<{ code: string }>(
    `with edits as materialized (${deskEdits})
     update known_leave_types p
     set ${NAMES.map((name) => `${name} = case when ${putsBack(name)} then t.${name} else p.${name} end`)}
     from leave_types t where t.code = p.code and (${NAMES.map(putsBack).join(' or ')}) returning p.code`,
  );
  if (kept.length > 0)
    note(load, message('desk-setting-kept', { types: kept.map(({ code }) => code).sort() }));
}
