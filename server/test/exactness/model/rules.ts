// The leave rules a second time, one date at a time. Nothing in this folder imports from the product.
import type { Mark } from './account.js';
import type { Person } from './credentials.js';
import { blocking, chargesOf, officerOf, readersOf, shown } from './register.js';
import type { Entry, Expected, Form, Member, Register } from './register.js';
import { assess, refuse, refuseField } from './submission.js';

export type Request = { caller: Member; key?: string } & (
  | { action: 'submit'; form: Form }
  | { action: 'approve' | 'reject' | 'forward' | 'delete' | 'cancel'; entry: Entry; version: number }
);

const SIGNS = { reserve: -1, release: 1, debit: -1, restore: 1 };

function post({ id, account }: Entry, marks: Mark[], state: Mark['state'], kinds: (keyof typeof SIGNS)[]) {
  account?.move(marks, state);
  for (const mark of marks) mark.state = state;
  for (const { year, cost } of chargesOf(marks)) {
    for (const kind of kinds)
      account!.ledger.push({ year, applicationId: id, kind, change: SIGNS[kind] * cost });
  }
}

export function announce(
  register: Register,
  entry: Entry,
  event: string,
  cause: string | null = null,
  hearers = [entry.applicant, ...readersOf(entry)],
) {
  for (const hearer of hearers)
    hearer.news.push({ event, cause, at: register.now, application: { id: entry.id } });
}

/** With a clerk, records leave that was sanctioned on paper. */
export function submit(
  register: Register,
  applicant: Member,
  form: Form,
  id: string,
  clerk?: Person,
): Expected {
  const assessed = assess(register, applicant, form, Boolean(clerk));
  if ('status' in assessed) return assessed;

  const entry: Entry = {
    ...form,
    ...assessed,
    id,
    applicant,
    approver: officerOf(applicant),
    status: clerk ? 'approved' : 'pending',
    forwards: [],
    lentBy: [],
    version: 1,
    decidedBy: clerk ?? null,
    cancelledBy: null,
    times: { createdAt: register.now, decidedAt: clerk ? register.now : null, cancelledAt: null },
  };
  register.entries.push(entry);
  if (clerk) {
    post(entry, entry.marks, 'taken', ['reserve', 'release', 'debit']);
    announce(register, entry, 'approved', 'office');
  } else {
    post(entry, entry.marks, 'reserved', ['reserve']);
    announce(register, entry, 'submitted');
  }
  return { status: 201, body: shown(entry) };
}

function conclude(register: Register, entry: Entry, status: Entry['status'], cause?: string): Expected {
  entry.status = status;
  entry.version++;
  announce(register, entry, status, cause);
  return status === 'deleted' ? { status: 204, body: null } : { status: 200, body: shown(entry) };
}

function cancel(register: Register, entry: Entry, firstRestored: string, by: Person): Expected {
  post(
    entry,
    blocking(entry).filter(({ date }) => date >= firstRestored),
    'returned',
    ['restore'],
  );
  entry.times.cancelledAt = register.now;
  entry.cancelledBy = by;
  return conclude(register, entry, 'cancelled', by === entry.applicant ? undefined : 'office');
}

const asItStands = (entry: Entry) => (entry.status === 'deleted' ? null : shown(entry));

/** The applicant and the new holder hear of it as it stands. To everyone else, it has gone. */
export function moveTo(register: Register, entry: Entry, officer: Member) {
  const others = readersOf(entry).filter((reader) => reader !== officer);
  entry.approver = officer;
  entry.version++;
  announce(register, entry, entry.status === 'pending' ? 'submitted' : 'approved', 'reassigned', [
    entry.applicant,
    officer,
  ]);
  announce(register, entry, 'deleted', 'reassigned', others);
}

function forward(register: Register, entry: Entry, by: Member): Expected {
  const to = officerOf(by);
  const unfit = [entry.applicant, ...entry.forwards.flatMap((earlier) => [earlier.by, earlier.to])];
  if (!to || unfit.includes(to)) return refuse(422, 'no-reporting-officer');
  entry.forwards.push({ by, to });
  entry.lentBy = [];
  moveTo(register, entry, to);
  return { status: 200, body: shown(entry) };
}

function change(register: Register, request: Request & { entry: Entry }): Expected {
  const { caller, action, entry, version } = request;
  const deciding = action !== 'delete' && action !== 'cancel';
  if (deciding && caller === entry.applicant) return refuse(403, 'own-application');
  const concerned = deciding ? register.seenBy(caller).includes(entry) : caller === entry.applicant;
  if (!concerned) return refuse(404, 'not-found');
  if (version !== entry.version || entry.status !== (action === 'cancel' ? 'approved' : 'pending')) {
    return refuse(409, 'changed', { current: asItStands(entry) });
  }

  if (deciding && caller !== entry.approver) return refuse(404, 'not-found');

  if (action === 'forward') return forward(register, entry, caller);
  if (action === 'cancel') {
    return register.today > entry.toDate
      ? refuse(422, 'already-ended')
      : cancel(register, entry, register.today, caller);
  }
  if (deciding) {
    entry.times.decidedAt = register.now;
    entry.decidedBy = caller;
  }
  if (action === 'approve') {
    post(entry, entry.marks, 'taken', ['release', 'debit']);
    return conclude(register, entry, 'approved');
  }
  post(entry, entry.marks, 'returned', ['release']);
  return conclude(register, entry, deciding ? 'rejected' : 'deleted');
}

/** The office cancels from any date that still counts as taken. */
export function correct(
  register: Register,
  entry: Entry,
  version: number,
  restoreFrom: string,
  clerk: Person,
) {
  const taken = entry.marks.filter(({ state }) => state === 'taken');
  if (version !== entry.version || !['approved', 'cancelled'].includes(entry.status))
    return refuse(409, 'changed');
  if (!taken.some(({ date }) => date === restoreFrom)) return refuseField('restoreFrom');
  return cancel(register, entry, restoreFrom, clerk);
}

export const contentOf = (request: Request) =>
  JSON.stringify(
    request.action === 'submit' ? request.form : [request.action, request.entry.id, request.version],
  );

/** Does a request, and gives the reply that is due. Only the id of a new application comes from the server. */
export function perform(register: Register, request: Request, newId: string): Expected & { repeat?: true } {
  const { caller, key } = request;
  if (!caller.active) return refuse(401, 'session-expired');
  const content = contentOf(request);
  const first = key && caller.keys.get(key);
  if (first) {
    // A deletion erases what was written on the application, its forwarding included.
    if (first.entry.status === 'deleted' && first.reply.body?.forwards) first.reply.body.forwards = [];
    if (first.content === content) return { ...first.reply, repeat: true };
    const theirs = [first.entry.applicant, ...readersOf(first.entry)].includes(caller);
    return refuse(422, 'key-reused', { first: theirs ? asItStands(first.entry) : null });
  }

  const submitting = request.action === 'submit';
  const reply = submitting ? submit(register, caller, request.form, newId) : change(register, request);
  if (key && reply.status < 300) {
    caller.keys.set(key, { content, reply, entry: submitting ? register.entries.at(-1)! : request.entry });
  }
  return reply;
}
