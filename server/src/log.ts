import { DatabaseUnavailable } from './database/database.js';
import { SECOND } from './durations.js';

const OUTAGE_LOG_INTERVAL = 10 * SECOND;
let outageLoggedAt = -Infinity;

export function log(event: string, fields: object = {}): void {
  console.error(JSON.stringify({ time: new Date().toISOString(), pid: process.pid, event, ...fields }));
}

/** Logs where a failure happened and its kind. Its message may quote someone's data, and is left out. */
export function logFailure(where: string, error: unknown): void {
  if (error instanceof DatabaseUnavailable) {
    if (performance.now() - outageLoggedAt < OUTAGE_LOG_INTERVAL) return;
    outageLoggedAt = performance.now();
    return log('database-unavailable', { where, cause: error.message });
  }
  const { name, message, stack, code, constraint } = Object(error) as Record<string, string | undefined>;
  const frames = stack?.replace(message ?? '', '').match(/(?<=^ {4}at ).*/gm);
  log('failure', { where, name, code, constraint, frames });
}
