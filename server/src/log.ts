import { pino, stdTimeFunctions } from 'pino';
import { DatabaseUnavailable } from './database/database.js';
import { SECOND } from './durations.js';

/** Not given to Fastify, whose own lines quote addresses and errors' messages. */
export const log = pino({ timestamp: stdTimeFunctions.isoTime, messageKey: 'event' }, process.stderr);

const OUTAGE_LOG_INTERVAL = 10 * SECOND;
let outageLoggedAt = -Infinity;

/** Logs where a failure happened and its kind. Its message may quote someone's data, and is left out. */
export function logFailure(where: string, error: unknown): void {
  if (error instanceof DatabaseUnavailable) {
    if (performance.now() - outageLoggedAt < OUTAGE_LOG_INTERVAL) return;
    outageLoggedAt = performance.now();
    return log.error({ where, cause: error.message }, 'database-unavailable');
  }
  const { name, message, stack, code, constraint } = Object(error) as Record<string, string | undefined>;
  const frames = stack?.replace(message ?? '', '').match(/(?<=^ {4}at ).*/gm);
  log.error({ where, name, code, constraint, frames }, 'failure');
}
