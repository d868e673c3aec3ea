import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPostgresDatabase, hasPostgres } from '../support/databases.js';
import { startPair } from './rig/pair.js';
import { accountInCore, officeOn, simulate } from './simulation.js';

const STEPS = 2000;

/** Each is a part of some outcome's name. */
const mustHappen = `submit, approve, reject, delete, cancel once started, repeat answered, half day, tour,
  across years, before a stated year, charged to another type, with free dates, with no balance,
  record paper leave, correct what was approved, correct what was cancelled,
  state an opening, repeat an opening, remove an opening, an opening by import, change a type, add a holiday,
  credit by SQL, credit by import, credit by desk, credit repeated, credit refused,
  an order for everyone, an order with a part, withdraw an order, a joiner, a leaver, forward,
  transfer by SQL, transfer by import, reassign pending, reassign approved, hand over, hand back,
  change a code alone, change a subject, renumber, swap codes, swap subjects, deactivate, reactivate,
  to a newcomer, hire, issue a code, across New Year, 12-31, 02-29,
  already-ended, changed, exceeds-maximum, insufficient-balance, invalid, key-reused, no-reporting-officer,
  not-found, overlap, own-application, session-expired`.split(/,\s+/);

it('has a model that imports nothing from the product', () => {
  const folder = join(import.meta.dirname, 'model');
  const source = readdirSync(folder).map((file) => readFileSync(join(folder, file), 'utf8'));
  const imports = source.join('').match(/(?<=from ')[^']+/g)!;
  expect(imports.filter((name) => !/^(\.\/\w+\.js|node:\w+)$/.test(name))).toEqual([]);
});

it("agrees with core's arithmetic over 5,000 random steps in one account", async () => {
  expect(Object.keys(await simulate(accountInCore, '1', 5000))).toEqual(
    expect.arrayContaining(['restate an opening', 'change a type', 'withdraw an order', 'reject']),
  );
});

describe.skipIf(!hasPostgres)('two server processes beside a day-by-day model', { timeout: 600_000 }, () => {
  it(`agree at each of ${STEPS} random steps, which reach every kind of outcome`, async () => {
    const pair = await startPair(await createPostgresDatabase());
    onTestFinished(async () => void (await pair.stop()));
    const happened = Object.keys(await simulate(officeOn(pair), '1', STEPS)).join();
    expect(mustHappen.filter((outcome) => !happened.includes(outcome))).toEqual([]);
  });
});
