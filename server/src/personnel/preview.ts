import type { Change } from '@employee-records/core/import-messages';
import { LIMITS } from './limits.js';
import { countRows, type Load } from './load.js';

/** The lines of the preview. `fields` and `effect` are those of a `Change`, and `place` orders the lines. */
export const createPreview = `
  create temp table previewed_changes (
    kind text, place bigint, change text, employee_id uuid, employee_code text, name text, record text,
    fields json, effect json
  ) on commit drop`;

/**
 * SQL for a line's `fields`: those that differ, given each one's expressions before and after. A field that holds
 * an employee's code also has that person's name before and after.
 */
export function changedFields(
  fields: Record<string, [before: string, after: string, ...names: [] | [string, string]]>,
): string {
  const items = Object.entries(fields).map(([field, [before, after, beforeName, afterName]]) => {
    const names = beforeName ? `, 'beforeName', ${beforeName}, 'afterName', ${afterName}` : '';
    return `case when (${before})::text is distinct from (${after})::text
      then json_build_object('field', '${field}', 'before', (${before})::text, 'after', (${after})::text${names}) end`;
  });
  return `('[' || concat_ws(',', ${items.join(', ')}) || ']')::json`;
}

/** Whatever takes something away comes first, and what is merely new comes last. */
export const LINE_ORDER = `effect is null, change <> 'removed', change = 'added', place, employee_code, record`;

/** SQL for a `Change`, from a row of `previewed_changes` or of the log. */
export const changeJson = (row: string): string => `json_build_object(
  'table', ${row}.kind, 'change', ${row}.change, 'employeeCode', ${row}.employee_code, 'name', ${row}.name,
  'record', ${row}.record, 'fields', ${row}.fields, 'effect', ${row}.effect)`;

export type PreviewLine = Change & { place: number | null; employeeId: string | null };

/** For lines that are worked out in code rather than by a plan's SQL. */
export async function addToPreview(load: Pick<Load, 'transaction'>, lines: PreviewLine[]): Promise<void> {
  await load.transaction.query(
    `insert into previewed_changes select * from json_to_recordset($1::text::json) line (
       "table" text, place bigint, change text, "employeeId" uuid, "employeeCode" text, name text, record text,
       fields json, effect json)`,
    [JSON.stringify(lines)],
  );
}

export async function readPreview(load: Load): Promise<{ changes: Change[]; changeCount: number }> {
  const rows = await load.transaction.query<{ change: Change }>(
    `select ${changeJson('line')} as change from (
       select * from previewed_changes
       order by ${LINE_ORDER} limit ${LIMITS.previewed}) line`,
  );
  return {
    changes: rows.map(({ change }) => change),
    changeCount: await countRows(load, 'previewed_changes'),
  };
}
