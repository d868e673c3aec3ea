import { balanceIn, EMPTY_ACCOUNT, type LeaveType } from '@employee-records/core';
import type { Change } from '@employee-records/core/import-messages';
import type { CreditItem, CreditItems, ItemsQuery } from '@employee-records/core/office';
import type { Queryable } from '../../database/database.js';
import { accountsOf } from '../../leave-account/stored.js';

const PAGE_SIZE = 500;

type Listed = Omit<CreditItem, 'before' | 'after'> & { fields: Change['fields'] | null; total: number };

/**
 * A page of an order's people, with their balances as `previewed_changes` has them. `people` is SQL for their
 * `employee_id`, `days` and `basis`, and for `is_usual`, which puts them after the exceptions.
 */
export async function readItems(
  transaction: Queryable,
  { people, type, year }: { people: string; type: LeaveType; year: number },
  { q = '', cursor = '0' }: ItemsQuery,
): Promise<CreditItems> {
  const start = Number(cursor);
  const rows = await transaction.query<Listed>(
    `select e.id as "employeeId", e.employee_code as "employeeCode", e.name, e.joined_on as "joinedOn",
       e.left_on as "leftOn", p.days, p.basis, line.fields, line.effect, count(*) over () as total
     from (${people}) p join employees e on e.id = p.employee_id left join previewed_changes line using (employee_id)
     where strpos(lower(e.name || ' ' || e.employee_code), lower($q)) > 0
     order by line.effect->>'code' is distinct from 'overdraws', p.is_usual, line.effect is null, e.employee_code
     limit ${PAGE_SIZE} offset $start`,
    { q, start },
  );
  const untouched = rows.flatMap(({ employeeId, fields }) => (fields ? [] : [employeeId]));
  const accounts = await accountsOf(transaction, untouched, type.code);

  const items = rows.map(({ fields, total, ...item }) => {
    const line = fields?.find(({ field }) => field === 'available');
    if (line) return { ...item, before: Number(line.before), after: Number(line.after) };
    const available = balanceIn(year, type, accounts.get(item.employeeId) ?? EMPTY_ACCOUNT)?.available ?? 0;
    return { ...item, before: available, after: available };
  });
  const total = rows[0]?.total ?? 0;
  return { items, total, nextCursor: start + PAGE_SIZE < total ? String(start + PAGE_SIZE) : null };
}
