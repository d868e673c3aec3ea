import { setTimeout } from 'node:timers/promises';
import {
  LockUnavailable,
  prepared,
  type BoundStatement,
  type Database,
  type Decision,
} from '../database/database.js';
import { lockFor } from '../database/locks.js';
import { SECOND } from '../durations.js';

/** Requests take turns by the advisory lock, account or none. The row's lock orders them with the office's changes. */
const lockAccount = prepared(`
  with turn as materialized (select ${lockFor('account', '$subject')})
  select (select true from accounts where subject = $subject for update nowait) from turn`);

const PATIENCE = 2 * SECOND;

/**
 * `readThenWrite` for whatever checks or changes credentials. An import may hold the row for minutes, so this
 * waits for it without a connection, which others need.
 */
export async function withAccountLocked<Row, Result>(
  database: Database,
  subject: string,
  read: BoundStatement,
  decide: (rows: Row[]) => Decision<Result>,
): Promise<Result> {
  const deadline = performance.now() + PATIENCE;
  for (;;) {
    try {
      return await database.readThenWrite([lockAccount, { subject }], read, decide);
    } catch (error) {
      if (!(error instanceof LockUnavailable) || performance.now() > deadline) throw error;
      await setTimeout(PATIENCE / 10);
    }
  }
}
