import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { appointClerk } from '../../../src/office/clerks.js';
import { createPostgresDatabase } from '../../support/databases.js';
import type { Fault } from './bundle.js';
import { get, send, succeed, type Call, type Reply } from './client.js';
import { startPair, type Pair } from './pair.js';
import { differencesIn, personnelSystem, type Employee } from './personnel.js';
import { behindLock } from './waiting.js';

export const march = (day: number) => `2027-03-${day}`;

export const outcomeOf = ({ status, body }: Reply) => (status < 300 ? status : `${status} ${body.code}`);

/** How many replies had each outcome. */
export function tally(replies: Reply[]) {
  const counts: Record<string, number> = {};
  for (const outcome of replies.map(outcomeOf)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** Two server processes for a suite, on 10 March 2027. After each test, `verify` must be clean. */
export function usePair(fault?: Fault) {
  const pair = {} as Pair;
  beforeAll(async () => {
    Object.assign(pair, await startPair(await createPostgresDatabase(), fault));
    await pair.setClock(Date.parse('2027-03-10T10:00:00+05:30'));
  });
  afterEach(async () => expect(await differencesIn(pair.database)).toEqual([]));
  afterAll(() => pair.stop());

  const done = (call: Call) => succeed(pair.servers[0], call);
  const hire = (officer?: Employee) => personnelSystem(pair.database).hire(officer, { 2027: 20 });
  const atOnce = (calls: Call[]) =>
    Promise.all(calls.map((call, turn) => send(pair.servers[turn % 2], call)));
  /**
   * Sends the calls to the two processes in turn. None can write until two are inside their transactions,
   * so they do collide, however the machine schedules them.
   */
  const race = (calls: Call[]) =>
    behindLock(pair.database, 'lock table applications in exclusive mode', () => atOnce(calls));

  return {
    pair,
    done,
    hire,
    /** Someone with 20 days of earned leave, and their officer. */
    async hireTwo() {
      const officer = await hire();
      return { officer, applicant: await hire(officer) };
    },
    async hireClerk() {
      const clerk = await hire();
      await appointClerk(pair.database, clerk.code, null);
      return clerk;
    },
    race,
    /** Races two calls, each of them first in every other round. Gives the replies in the order of the calls. */
    duel: async (round: number, calls: Call[]) =>
      round % 2 ? (await race(calls.toReversed())).reverse() : race(calls),
    balanceOf: async (who: Employee, wanted = 2027) =>
      (await done(get(who, '/leave-balances'))).items.find(({ year }: any) => year === wanted),
    async applicationsOf(who: Employee) {
      const pages = ['leave', 'tour'].map((kind) => done(get(who, `/${kind}-applications?limit=200`)));
      return (await Promise.all(pages)).flatMap(({ items }) => items);
    },
  };
}
