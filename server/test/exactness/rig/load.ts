import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import type { Database } from '../../../src/database/database.js';
import { dateAt, yearIn } from '../model/calendar.js';
import { followFeed, get, send, succeed, type Call, type Reply } from './client.js';
import type { Server } from './pair.js';
import { personnelSystem } from './personnel.js';
import { until } from './waiting.js';
import { createWriter, eventOf } from './writer.js';

const WRITERS = 6;

async function everyApplication(server: Server, who: { token: string }) {
  const found = new Map();
  for (const kind of ['leave', 'tour']) {
    let query: string | null = '';
    while (query !== null) {
      const { items, nextCursor } = await succeed(
        server,
        get(who, `/${kind}-applications?limit=200${query}`),
      );
      for (const item of items) found.set(item.id, item);
      query = nextCursor && `&cursor=${nextCursor}`;
    }
  }
  return found;
}

/**
 * Writers that behave as the app does: a write whose outcome is unknown is sent again with its key, and one
 * that was acknowledged never is. `servers` may change while they run.
 */
export async function startLoad(database: Database, servers: Server[]) {
  const year = yearIn(dateAt(Date.now())) + 2;
  const { hire } = personnelSystem(database);
  const officer = await hire();
  const counts = { acknowledged: 0, unavailable: 0, cutOff: 0 };
  let [calls, running, abandoned] = [0, true, false];

  async function deliver(call: Call) {
    while (!abandoned) {
      const reply: Reply | null = await send(servers[calls++ % 2], call).catch(() => {
        counts.cutOff++;
        return null;
      });
      if (reply && reply.status !== 503) {
        assert(reply.status < 300, `${call.method} ${call.path}: ${JSON.stringify(reply)}`);
        counts.acknowledged++;
        return reply.body;
      }
      if (reply) counts.unavailable++;
      await sleep(50);
    }
    throw new Error('The load was abandoned.');
  }

  const writers = await Promise.all(
    Array.from({ length: WRITERS }, async () => {
      const applicant = await hire(officer, { [year]: 300, [year + 1]: 300 });
      const news = await followFeed(servers[0], applicant);
      return { ...createWriter(applicant, officer, `${year}-12-21`, deliver), news };
    }),
  );
  const ended = Promise.all(
    writers.map(async ({ cycle }) => {
      while (running) await cycle();
    }),
  );
  ended.catch(() => undefined);

  return {
    counts,
    abandon: () => void (abandoned = true),
    /** Waits until every writer has had more writes acknowledged, or fails with the first that was refused. */
    async progress() {
      const goals = writers.map(({ events }) => events.length + 3);
      const reached = () => abandoned || writers.every(({ events }, index) => events.length >= goals[index]);
      await Promise.race([ended, until('every writer gets on', reached)]);
    },
    /** Stops, and expects the records to be what was acknowledged: no less, and no more. */
    async settle() {
      running = false;
      await ended;
      for (const { applicant, applications, events, news, daysUsed } of writers) {
        expect(await everyApplication(servers[0], applicant)).toEqual(applications);
        expect((await news(servers[1])).map(eventOf)).toEqual(events);
        const [one, next] = (await succeed(servers[0], get(applicant, '/leave-balances'))).items;
        expect([one.used + next.used, one.pending + next.pending]).toEqual([daysUsed(), 0]);
      }
    },
  };
}
