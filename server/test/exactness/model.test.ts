import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPostgresDatabase, hasPostgres } from '../support/databases.js';
import type { Fault } from './rig/bundle.js';
import { startPair } from './rig/pair.js';
import { Disagreement, simulate } from './simulation.js';

const STEPS = 3000;

async function simulateWith(fault?: Fault) {
  const pair = await startPair(await createPostgresDatabase(), fault);
  onTestFinished(async () => void (await pair.stop()));
  return simulate(pair, '1', STEPS);
}

const kindsOfApplication = ['leave', 'leave across years', 'half day', 'tour'];
const refusals = `already-ended changed exceeds-maximum insufficient-balance invalid key-reused
  no-reporting-officer not-found overlap own-application`.split(/\s+/);
const everyOutcome = [
  ...['submit', 'approve', 'reject', 'delete', 'cancel'].flatMap((action) =>
    kindsOfApplication.map((kind) => `${action} ${kind}`),
  ),
  ...refusals.map((code) => `refused: ${code}`),
  ...['12-31', '01-01', '02-29', 'another time'].map((date) => `clock to ${date}`),
  ...['cancel once started', 'repeat answered', 'transfer', 'change of opening', 'reassign'],
];

const faults: Record<string, Fault> = {
  'the day turns at midnight in Greenwich': [/INDIA_OFFSET_MS = 330/, 'INDIA_OFFSET_MS = 0'],
  'a half day counts as a whole one': [/HALF_DAY = 5/, 'HALF_DAY = 10'],
  '31 December is charged to no year': [/\$\{year\}-12-31/, '${year}-12-30'],
  'a cancellation gives back days already taken': [/laterOf\(today, span\.fromDate\)/, 'span.fromDate'],
  'leave cannot be cancelled on its last day': [/today > span\.toDate/, 'today >= span.toDate'],
  'a stale version is accepted': [/action\.version !== application\d*\.version/, 'false'],
  'a retry is done again': [/request\.headers\["idempotency-key"\]/, 'undefined'],
  'an inactive officer is sent applications': [/and officer\.active/, ''],
};

it('has a model that imports nothing from the product', () => {
  const folder = join(import.meta.dirname, 'model');
  const source = readdirSync(folder).map((file) => readFileSync(join(folder, file), 'utf8'));
  const imports = source.join('').match(/(?<=from ')[^']+/g)!;
  expect(imports.filter((name) => !/^(\.\/\w+\.js|node:\w+)$/.test(name))).toEqual([]);
});

describe.skipIf(!hasPostgres)('two server processes beside a day-by-day model', { timeout: 600_000 }, () => {
  it(`agree at each of ${STEPS} random steps, which reach every kind of outcome`, async () => {
    expect(Object.keys(await simulateWith()).sort()).toEqual(everyOutcome.sort());
  });

  it.each(Object.keys(faults))('disagree when %s', async (name) => {
    await expect(simulateWith(faults[name])).rejects.toThrow(Disagreement);
  });
});
