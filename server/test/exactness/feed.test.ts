import { describe, expect, it } from 'vitest';
import { hasPostgres } from '../support/databases.js';
import { followFeed, succeed } from './rig/client.js';
import { march, usePair } from './rig/racing.js';
import { createWriter, eventOf } from './rig/writer.js';

describe.skipIf(!hasPostgres)('the change feed beside concurrent writers', () => {
  const { pair, hire } = usePair();

  it('gives each poller every event exactly once, in order', async () => {
    let calls = 0;
    const eitherServer = () => pair.servers[calls++ % 2];
    const officer = await hire();
    const applicants = await Promise.all(Array.from({ length: 8 }, () => hire(officer)));
    const writers = applicants.map((applicant) =>
      createWriter(applicant, officer, march(15), (call) => succeed(eitherServer(), call)),
    );
    const follow = (who = officer) => followFeed(eitherServer(), who);
    const [eager, late, own] = await Promise.all([follow(), follow(), follow(applicants[0])]);

    let writing = true;
    async function poll(news: typeof eager) {
      const seen = [];
      while (writing) seen.push(...(await news(eitherServer())));
      return [...seen, ...(await news())].map(eventOf);
    }
    const writes = writers.map(async ({ cycle }) => {
      for (let cycles = 0; cycles < 40; cycles++) await cycle();
    });
    const [officerSaw, applicantSaw] = await Promise.all([
      poll(eager),
      poll(own),
      Promise.all(writes).finally(() => (writing = false)),
    ]);

    expect(officerSaw).toHaveLength(8 * 96);
    for (const { events } of writers)
      expect(officerSaw.filter((one) => events.includes(one))).toEqual(events);
    expect(applicantSaw).toEqual(writers[0].events);
    expect((await late()).map(eventOf)).toEqual(officerSaw);
  });
});
