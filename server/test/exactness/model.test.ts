import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPostgresDatabase, hasPostgres } from '../support/databases.js';
import type { Fault } from './rig/bundle.js';
import { startPair } from './rig/pair.js';
import { Disagreement, simulate } from './simulation.js';

const STEPS = 2000;

async function simulateWith(fault?: Fault) {
  const pair = await startPair(await createPostgresDatabase(), fault);
  onTestFinished(async () => void (await pair.stop()));
  return simulate(pair, '1', STEPS);
}

/** Each is a part of some outcome's name. */
const mustHappen = `submit, approve, reject, delete, cancel once started, repeat answered, half day, tour,
  across years, before a stated year, charged to another type, with free dates, with no balance,
  record paper leave, correct what was approved, correct what was cancelled,
  state an opening, repeat an opening, remove an opening, an opening by import, change a type, add a holiday,
  credit by SQL, credit by import, credit by desk, credit repeated, credit refused,
  transfer by SQL, transfer by import, reassign pending, reassign approved, hand over, hand back,
  change a code alone, change a subject, renumber, swap codes, swap subjects, deactivate, reactivate,
  to a newcomer, hire, issue a code, across New Year, 12-31, 02-29,
  already-ended, changed, exceeds-maximum, insufficient-balance, invalid, key-reused, no-reporting-officer,
  not-found, overlap, own-application, session-expired`.split(/,\s+/);

const faults: Record<string, Fault> = {
  'the day turns at midnight in Greenwich': [/INDIA_OFFSET_MS = 330/, 'INDIA_OFFSET_MS = 0'],
  'a half day counts as a whole one': [/HALF_DAY = 5/, 'HALF_DAY = 10'],
  '31 December is charged to no year': [/(?<=toDate: `\$\{year\d*\})-12-31/, '-12-30'],
  'a cancellation gives back days already taken': [/\{ fromDate: today\d* \}/, '{}'],
  'leave cannot be cancelled on its last day': [/today > span\.toDate/, 'today >= span.toDate'],
  'a stale version is accepted': [/version\d* === application\d*\.version/, 'true'],
  'a retry is done again': [/(?<=idempotencyKey: )request\d*\.headers\["idempotency-key"\]/, 'undefined'],
  'an inactive officer is sent applications': [/and officer\.active/, ''],
  'days cross New Year beyond the limit': [/carryLimit \?\? Infinity/, 'Infinity'],
  "December may spend next January's days": [/ \+ spareLater/, ' + Infinity'],
  'a stated year misses late changes': [/reaching\(after.*?\) - reaching\(before.*?\)/, '0'],
  'the weeks of a month are counted from nought': [
    /Math\.ceil\((Number\(date\d*\.slice\(8\)\)) \/ 7\)/,
    'Math.floor($1 / 7)',
  ],
  'commuted leave is charged day for day': [/span\.chargeRate \?\? 1/, '1'],
  'a password opens whoever has its subject': [
    /and \(select id from employees where id = a\.employee_id\) is not distinct from e\.id/,
    '',
  ],
};

it('has a model that imports nothing from the product', () => {
  const folder = join(import.meta.dirname, 'model');
  const source = readdirSync(folder).map((file) => readFileSync(join(folder, file), 'utf8'));
  const imports = source.join('').match(/(?<=from ')[^']+/g)!;
  expect(imports.filter((name) => !/^(\.\/\w+\.js|node:\w+)$/.test(name))).toEqual([]);
});

describe.skipIf(!hasPostgres)('two server processes beside a day-by-day model', { timeout: 600_000 }, () => {
  it(`agree at each of ${STEPS} random steps, which reach every kind of outcome`, async () => {
    const happened = Object.keys(await simulateWith()).join();
    expect(mustHappen.filter((outcome) => !happened.includes(outcome))).toEqual([]);
  });

  it.each(Object.keys(faults))('disagree when %s', async (name) => {
    await expect(simulateWith(faults[name])).rejects.toThrow(Disagreement);
  });
});
