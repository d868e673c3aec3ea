import { Readable } from 'node:stream';
import Fastify from 'fastify';
import { afterAll, describe, expect, it } from 'vitest';
import { DatabaseUnavailable } from '../../src/database/database.js';
import { sendWhole } from '../../src/http/downloads.js';
import { handleError } from '../../src/http/problems.js';

const LINE = 'मीरा ठाकुर,EL,30\r\n';

function* lines(fails: boolean) {
  for (let count = 0; count < 100; count++) yield LINE.repeat(100);
  if (fails) throw new DatabaseUnavailable('terminating connection');
}

describe('a download', async () => {
  const app = Fastify().setErrorHandler(handleError);
  app.get('/:outcome', ({ params }: any, reply) =>
    sendWhole(reply, 'balances.csv', Readable.from(lines(params.outcome === 'fails'))),
  );
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  afterAll(() => app.close());

  it.each(['gzip', 'identity'])('says how long it is, as sent in %s and as a file', async (encoding) => {
    const reply = await fetch(`${origin}/whole`, { headers: { 'accept-encoding': encoding } });
    const text = await reply.text();
    expect(text === LINE.repeat(10_000)).toBe(true);
    expect(Number(reply.headers.get('file-length'))).toBe(Buffer.byteLength(text));
    expect(Number(reply.headers.get('content-length'))).toBeGreaterThan(0);
  });

  it('is an error, with none of the file, when the database drops part of the way', async () => {
    const reply = await fetch(`${origin}/fails`);
    expect([reply.status, reply.headers.get('content-disposition')]).toEqual([503, null]);
    expect(await reply.json()).toMatchObject({ code: 'unavailable' });
  });
});
