import assert from 'node:assert/strict';
import { yearsOf, type Entry, type Member, type Register } from './model/register.js';
import { approvalViews, homeView, ledgerViews, ownViews } from './model/views.js';
import { followFeed, get, succeed } from './rig/client.js';
import type { Server } from './rig/pair.js';

/** The parts of a reply that the model speaks of. `String` in the model stands for any text. */
function trimmedTo(model: any, reply: any): unknown {
  if (model === String) return typeof reply === 'string' ? String : reply;
  if (!(model instanceof Object && reply instanceof Object)) return reply;
  if (Array.isArray(reply)) return reply.map((item, index) => trimmedTo(model[index], item));
  return Object.fromEntries(Object.keys(model).map((key) => [key, trimmedTo(model[key], reply[key])]));
}

export function assertAgrees(what: string, reply: unknown, model: unknown) {
  assert.deepEqual({ [what]: trimmedTo(model, reply) }, { [what]: model });
}

/** Holds what people read from the API against the model. */
export async function startComparing(register: Register, servers: Server[]) {
  const readers = register.members.filter(({ active }) => active);
  const feeds = await Promise.all(readers.map((member) => followFeed(servers[0], member)));

  async function compare(server: Server, member: Member, views: Record<string, unknown>) {
    const paths = Object.keys(views);
    const [news, ...replies] = await Promise.all([
      feeds[readers.indexOf(member)](server),
      ...paths.map((path) => succeed(server, get(member, path))),
    ]);
    paths.forEach((path, index) => assertAgrees(path, replies[index], views[path]));
    assertAgrees('/changes', news, member.news.splice(0));
  }

  return {
    /** All that a write may have touched. A refused submission has no entry. */
    async afterWrite(server: Server, applicant: Member, kind: string, entry?: Entry) {
      const ledgers = entry?.type ? ledgerViews(applicant, [entry.type], yearsOf(entry.marks)) : {};
      await Promise.all([
        compare(server, applicant, { ...ownViews(register, applicant, kind), ...ledgers }),
        entry && compare(server, entry.approver, approvalViews(register, entry.approver, kind)),
      ]);
    },
    home: (server: Server, member: Member) =>
      compare(server, member, { ...homeView(register, member), ...ownViews(register, member, 'leave') }),
    async everything(server: Server) {
      for (const member of readers) {
        const lists = ['leave', 'tour'].flatMap((kind) => [
          ownViews(register, member, kind),
          approvalViews(register, member, kind),
        ]);
        await compare(
          server,
          member,
          Object.assign(homeView(register, member), ledgerViews(member), ...lists),
        );
      }
    },
  };
}
