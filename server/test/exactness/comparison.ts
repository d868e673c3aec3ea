import assert from 'node:assert/strict';
import { yearsOf, type Entry, type Member, type Register } from './model/register.js';
import { approvalViews, balancesView, homeView, ledgerViews, listView } from './model/views.js';
import { followFeed, get, succeed } from './rig/client.js';
import type { Server } from './rig/pair.js';

/**
 * The parts of a reply that the model speaks of, and the model with its functions worked out. `String` in the
 * model stands for any text.
 */
function sideBySide(reply: any, model: any): [unknown, unknown] {
  if (model === String) return [typeof reply, 'string'];
  if (typeof model === 'function' && reply) return sideBySide(reply, model(reply));
  if (!(model instanceof Object && reply instanceof Object)) return [reply, model];
  const [trimmed, workedOut]: any[] = Array.isArray(reply) ? [[...reply], []] : [{}, {}];
  for (const key of Object.keys(model)) [trimmed[key], workedOut[key]] = sideBySide(reply[key], model[key]);
  return [trimmed, workedOut];
}

export function assertAgrees(what: string, reply: unknown, model: unknown) {
  const [trimmed, workedOut] = sideBySide({ [what]: reply }, { [what]: model });
  assert.deepEqual(trimmed, workedOut);
}

/** Holds what people read from the API against the model. */
export async function startComparing(register: Register, anyServer: () => Server) {
  const feeds = await Promise.all(register.members.map((member) => followFeed(anyServer(), member)));

  async function compare(member: Member | null, ...views: Record<string, unknown>[]) {
    if (!member?.active) return;
    const reads = views.flatMap(Object.entries).map(async ([path, view]) => {
      assertAgrees(`${member.code} ${path}`, await succeed(anyServer(), get(member, path)), view);
    });
    await Promise.all(reads);
  }

  const balances = (member: Member) => compare(member, balancesView(register, member));

  return {
    balances,
    everyBalance: () => Promise.all(register.members.map(balances)),
    account: (member: Member, type: string, year: number) =>
      compare(
        member,
        balancesView(register, member),
        ledgerViews(register, register.account(member, type), [year]),
      ),
    afterWrite: ({ applicant, approver, account, marks, kind, status }: Entry) =>
      Promise.all([
        compare(
          applicant,
          balancesView(register, applicant),
          account ? ledgerViews(register, account, yearsOf(marks)) : {},
        ),
        status === 'pending' && compare(approver, approvalViews(register, approver!, kind)),
      ]),
    home: (member: Member) => compare(member, homeView(register, member)),
    async everything() {
      for (const [index, member] of register.members.entries()) {
        if (!member.active) continue;
        await compare(
          member,
          homeView(register, member),
          balancesView(register, member),
          ...[...member.accounts.values()].map((account) => ledgerViews(register, account)),
          ...['leave', 'tour'].flatMap((kind) => [
            listView(register, member, kind),
            approvalViews(register, member, kind),
          ]),
        );
        assertAgrees(`${member.code} /changes`, await feeds[index](anyServer()), member.news.splice(0));
      }
    },
  };
}
