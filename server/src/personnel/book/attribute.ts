import type { Queryable } from '../../database/database.js';

interface Author {
  clerkId?: string;
  now: Date;
  reason?: string | null;
  misfiled?: boolean;
}

/** The database keeps the history of books, and takes from these settings who made the next changes, when and why. */
export async function attributeChanges(transaction: Queryable, author: Author): Promise<void> {
  const settings = {
    clerk_id: author.clerkId ?? '',
    changed_at: author.now.toISOString(),
    reason: author.reason ?? '',
    misfiled: author.misfiled ?? false,
  };
  await transaction.query(
    `select set_config('employee_records.' || key, value, true) from json_each_text($settings::text::json)`,
    { settings: JSON.stringify(settings) },
  );
}
