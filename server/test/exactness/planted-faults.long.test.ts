import { describe, expect, it, onTestFinished } from 'vitest';
import { createPostgresDatabase, hasPostgres } from '../support/databases.js';
import type { Fault } from './rig/bundle.js';
import { startPair } from './rig/pair.js';
import { Disagreement, officeOn, simulate } from './simulation.js';

const YEARS = 'core/src/leave-account/years.ts';

const faults: Record<string, Fault> = {
  'the day turns at midnight in Greenwich': [
    'core/src/dates.ts',
    'INDIA_OFFSET_MS = 330',
    'INDIA_OFFSET_MS = 0',
  ],
  'a half day counts as a whole one': ['core/src/charges.ts', '* HALF_DAY', '* ONE_DAY'],
  '31 December is charged to no year': [
    'core/src/charges.ts',
    '-01-01`, toDate: `${year}-12-31',
    '-01-01`, toDate: `${year}-12-30',
  ],
  'commuted leave is charged day for day': ['core/src/charges.ts', 'span.chargeRate ?? 1', '1'],
  'a cancellation gives back days already taken': ['core/src/cycle.ts', '{ fromDate: today }', '{}'],
  'leave cannot be cancelled on its last day': [
    'core/src/cycle.ts',
    'today > span.toDate',
    'today >= span.toDate',
  ],
  'a stale version is accepted': ['core/src/cycle.ts', 'version === application.version', 'true'],
  'the weeks of a month are counted from nought': ['core/src/holidays.ts', 'Math.ceil(', 'Math.floor('],
  'days cross New Year beyond the limit': [YEARS, 'toTenths(carryLimit ?? Infinity)', 'Infinity'],
  'days cross 1 July beyond the limit': [YEARS, 'entitlement.hasJulyCredit ?', 'false ?'],
  'a figure as on September is split': [YEARS, 'figure.asOn <= `${year}-07-01`', 'true'],
  'a stated year misses late changes': [YEARS, 'carried - (allowedFor.get(year) ?? 0)', '0'],
  "December may spend next January's days": [
    'core/src/leave-account/periods.ts',
    '+ spareLater',
    '+ Infinity',
  ],
  'a retry is done again': [
    'server/src/applications/routes.ts',
    "request.headers['idempotency-key']",
    'undefined',
  ],
  'an inactive officer is sent applications': ['server/src/accounts/employee.ts', 'and officer.active', ''],
  'a password opens whoever has its subject': [
    'server/src/accounts/sign-in.ts',
    'and (select id from employees where id = a.employee_id) is not distinct from e.id',
    '',
  ],
};

describe.skipIf(!hasPostgres)('the simulation finds it', { timeout: 600_000 }, () => {
  it.each(Object.keys(faults))('when %s', async (name) => {
    const pair = await startPair(await createPostgresDatabase(), faults[name]);
    onTestFinished(async () => void (await pair.stop()));
    await expect(simulate(officeOn(pair), '1', 4000)).rejects.toThrow(Disagreement);
  });
});
