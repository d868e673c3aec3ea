import { expect } from '@playwright/test';
import type { Office } from './office.js';
import type { Phone } from './phone.js';

/** One of the four writes, with its screen filled in and waiting for the last tap. */
export interface ReadyWrite extends Team {
  /** Who is signed in. */
  actor: string;
  /** Matches this write's request, and for a submission the list's too. */
  path: string;
  button: string;
  /** What the app says once it has gone through. */
  outcome: string;
  /** The field that holds `TYPED`, if it has one. */
  field?: string;
  /** The status and version of each application of the employee. */
  before: string[];
  after: string[];
}

export const TYPED = 'Typed with one thumb';
const DATES = ['2027-03-15', '2027-03-19'] as const;

export type Team = { employee: string; officer: string };
type Prepare = (office: Office, phone: Phone, team: Team) => Promise<Omit<ReadyWrite, keyof Team>>;

const preparations = {
  async submit(_, phone, { employee: actor }) {
    await phone.signIn(actor);
    await phone.fillLeave('Earned', [...DATES]);
    const outcome = 'Sent to Kavita Negi: Earned Leave, 15–19 Mar 2027.';
    const path = '/leave-applications';
    return { actor, path, button: 'Submit', outcome, field: 'Reason', before: [], after: ['pending 1'] };
  },

  async delete(office, phone, { employee: actor }) {
    const path = `/leave-applications/${(await office.leave(actor, ...DATES)).id}`;
    await phone.signIn(actor);
    await phone.tap(/^My Leave/, /^Earned Leave/, 'Delete');
    return {
      actor,
      path,
      button: 'Delete',
      outcome: 'Application deleted.',
      before: ['pending 1'],
      after: [],
    };
  },

  async cancel(office, phone, { employee: actor }) {
    const { id } = await office.approve(office.leave(actor, ...DATES));
    await phone.signIn(actor);
    await phone.tap(/^My Leave/, /^Earned Leave/, 'Cancel leave');
    return {
      actor,
      path: `/leave-applications/${id}/cancel`,
      button: 'Cancel leave',
      outcome: 'Leave cancelled. 5 days restored.',
      field: 'Reason for cancelling',
      before: ['approved 2'],
      after: ['cancelled 3'],
    };
  },

  async decide(office, phone, { employee, officer: actor }) {
    const { id } = await office.leave(employee, ...DATES);
    await phone.signIn(actor);
    await phone.tap(/^Pending approvals/, /Meera Thakur/, phone.radio('Reject'));
    return {
      actor,
      path: `/approvals/${id}/decision`,
      button: 'Confirm',
      outcome: 'Rejected: Earned Leave, 15–19 Mar 2027. Meera Thakur will be told.',
      field: 'Remarks',
      before: ['pending 1'],
      after: ['rejected 2'],
    };
  },
} satisfies Record<string, Prepare>;

export const WRITES = Object.keys(preparations) as (keyof typeof preparations)[];

export async function prepare(name: keyof typeof preparations, office: Office, phone: Phone) {
  const team = await office.team();
  const write: ReadyWrite = { ...team, ...(await preparations[name](office, phone, team)) };
  if (write.field) await phone.field(write.field).fill(TYPED);
  await phone.settled();

  const stored = async () =>
    (await office.leaveOf(team.employee)).map(({ status, version }) => `${status} ${version}`);
  return {
    ...write,
    /** The server has nothing of it, and the phone still has the text. */
    async isUndone() {
      expect(await stored()).toEqual(write.before);
      if (write.field) await expect(phone.field(write.field)).toHaveValue(TYPED);
    },
    /** The person is told, and the server has it once. */
    async isDone() {
      await phone.sees(write.outcome);
      expect(await stored()).toEqual(write.after);
    },
  };
}

/** The next write is carried out and answered with a proxy's 502, as is every call after it, until `mend`. */
export async function loseNextReply({ page }: Phone) {
  let lost = false;
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    async (route) => {
      if (!lost && route.request().method() === 'GET') return route.continue();
      if (!lost) await route.fetch();
      lost = true;
      await route.fulfill({ status: 502 });
    },
  );
  return { mend: () => page.unrouteAll() };
}

/** The next write waits until the returned function lets it through, or answers it with a 502. */
export async function holdNextWrite({ page }: Phone) {
  let release!: (fate: 'arrives' | 'fails') => void;
  const fate = new Promise((resolve) => (release = resolve));
  let held = false;
  await page.route('**', async (route) => {
    if (held || route.request().method() === 'GET') return route.continue();
    held = true;
    await ((await fate) === 'arrives' ? route.continue() : route.fulfill({ status: 502 }));
  });
  return release;
}
