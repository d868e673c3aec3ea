import { execFileSync } from 'node:child_process';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import { describe, expect, it, onTestFinished } from 'vitest';
import { storedAccounts } from '../../src/accounts/accounts.js';
import { buildServer } from '../../src/server.js';
import { forward } from '../applications/support.js';
import { describeOnBoth } from '../support/databases.js';
import { clientOf } from '../support/office.js';
import { writtenBy } from './fixtures.js';
import { hasRelease } from './released-program.js';

const { dump, time, tokens, ids, writes } = writtenBy('0.2.0');

/** The schemas that 0.2.0's app holds every reply to, from git's history. */
async function releasedSchemas() {
  const outfile = join(
    import.meta.dirname,
    '../../../node_modules/.cache/employee-records/replies-0.2.0.mjs',
  );
  await build({
    entryPoints: ['./core/src/wire/replies/index'],
    outfile,
    bundle: true,
    format: 'esm',
    external: ['zod'],
    plugins: [
      {
        name: 'history',
        setup({ onResolve, onLoad }) {
          onResolve({ filter: /^\./ }, ({ path, importer }) => ({
            path: join(dirname(importer), `${path}.ts`),
            namespace: 'git',
          }));
          onLoad({ filter: /./ }, ({ path }) => ({
            contents: execFileSync('git', ['show', `d0276cd:${path}`]),
            loader: 'ts',
          }));
        },
      },
    ],
  });
  return import(outfile);
}

describe.skipIf(!hasRelease)('forwarding', () =>
  describeOnBoth(
    'in a database of release 0.2.0',
    (context) => {
      it("leaves that release's app its lists, its feed and its repeats", async () => {
        const records = { database: context.database, now: () => new Date(time) };
        const app = await buildServer(
          { ...records, accounts: storedAccounts(records) },
          { webRoot: '/none' },
        );
        onTestFinished(() => app.close());
        const as = (code: string) => clientOf(app, () => tokens[code].accessToken);
        const old = await releasedSchemas();

        const [{ who, method, url, body, key, reply }] = writes;
        const repeat = await as(who).call(method, url, body, { 'idempotency-key': key });
        expect(repeat.body).toEqual({ ...reply, forwards: [] });

        const [pending] = (await as('215').read('/leave-applications?status=pending')).items;
        const officer = Object.keys(ids).find((code) => ids[code] === pending.approverId)!;
        const people = ['215', officer, '200'];
        const cursors = await Promise.all(people.map((code) => as(code).read('/changes')));
        const queueOf = async (code: string) =>
          old
            .pageOf(old.approval)
            .parse(await as(code).read('/approvals?kind=leave'))
            .items.map(({ application }: any) => application.id);

        const forwarded = await forward(as(officer), pending, 'Please see');
        expect(await queueOf(officer)).not.toContain(pending.id);
        expect(await queueOf('200')).toContain(pending.id);
        await as('200').approve(forwarded);

        const own = old
          .pageOf(old.application)
          .parse(await as('215').read(`/leave-applications?id=${pending.id}`));
        expect(own.items).toMatchObject([{ status: 'approved', approverId: ids['200'] }]);
        const feeds = people.map(async (code, index) =>
          old.changes
            .parse(await as(code).read(`/changes?since=${cursors[index].cursor}`))
            .items.map(({ event }: any) => event),
        );
        expect(await Promise.all(feeds)).toEqual([
          ['submitted', 'approved'],
          ['deleted', 'approved'],
          ['submitted', 'approved'],
        ]);
      });
    },
    dump,
  ),
);
