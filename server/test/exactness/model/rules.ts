// The leave rules a second time, one date at a time. Nothing in this folder imports from the product.
import { everyDate, fiveYearsAfter, turn } from './calendar.js';
import { inYear, officerOf, shown, total, TYPES, yearsOf } from './register.js';
import type { Entry, Expected, Form, Member, Register } from './register.js';

export type Request = { caller: Member; key?: string } & (
  | { action: 'submit'; form: Form }
  | { action: 'approve' | 'reject' | 'delete' | 'cancel'; entry: Entry; version: number }
);

const refuse = (status: number, code: string, more = {}): Expected => ({ status, body: { code, ...more } });
const refuseField = (field: string) => refuse(422, 'invalid', { fields: { [field]: String } });

function post(entry: Entry, marks: Entry['marks'], rows: Record<string, 1 | -1>) {
  if (entry.kind === 'tour') return;
  for (const year of yearsOf(marks)) {
    for (const [kind, sign] of Object.entries(rows)) {
      const change = sign * total(inYear(marks, year));
      entry.applicant.ledger.push({
        balance: `${entry.type} ${year}`,
        applicationId: entry.id,
        kind,
        change,
      });
    }
  }
}

function announce(register: Register, entry: Entry, event: string) {
  const status = entry.status === 'deleted' ? 'pending' : entry.status;
  for (const { news } of [entry.applicant, entry.approver]) {
    news.push({ event, at: register.now, application: { id: entry.id, status } });
  }
}

function submit(register: Register, applicant: Member, form: Form, id: string): Expected {
  const { fromDate, toDate, halfDay, type } = form;
  if (toDate < fromDate) return refuseField('toDate');
  if (fromDate < turn(register.today, -30)) return refuseField('fromDate');
  if (toDate > fiveYearsAfter(register.today)) return refuseField('toDate');

  const dates = everyDate(fromDate, toDate);
  const marks: Entry['marks'] = dates.map((date) => ({ date, worth: halfDay ? 0.5 : 1, state: 'reserved' }));
  if (type) {
    const { halfDays, maximum } = TYPES[type];
    if (halfDay && (!halfDays || dates.length > 1)) return refuseField('halfDay');
    if (total(marks) > maximum) return refuse(422, 'exceeds-maximum', { maximum });
  }

  const approver = officerOf(applicant);
  if (!approver) return refuse(422, 'no-reporting-officer', { detail: 'No reporting officer assigned.' });

  for (const year of type ? yearsOf(marks) : []) {
    const available = Math.max(0, register.balance(applicant, type!, year).available);
    const detail = `Insufficient balance: ${available} days available.`;
    if (total(inYear(marks, year)) > available) {
      return refuse(422, 'insufficient-balance', { available, year, detail });
    }
  }

  for (const date of dates) {
    const holder = register
      .entriesOf(applicant)
      .find((other) => other.marks.some((mark) => mark.date === date && mark.state !== 'free'));
    if (holder) return refuse(422, 'overlap', { conflict: { id: holder.id, status: holder.status } });
  }

  const times = { createdAt: register.now, decidedAt: null, cancelledAt: null };
  const entry: Entry = {
    ...form,
    ...{ id, applicant, approver, marks, times },
    status: 'pending',
    version: 1,
    daysRestored: null,
  };
  register.entries.push(entry);
  post(entry, marks, { reserve: -1 });
  announce(register, entry, 'submitted');
  return { status: 201, body: shown(entry) };
}

const OUTCOMES = { approve: 'approved', reject: 'rejected', delete: 'deleted', cancel: 'cancelled' } as const;

function change(register: Register, request: Request & { entry: Entry }): Expected {
  const { caller, action, entry, version } = request;
  const deciding = action === 'approve' || action === 'reject';
  if (deciding && caller === entry.applicant) return refuse(403, 'own-application');
  if (caller !== (deciding ? entry.approver : entry.applicant)) return refuse(404, 'not-found');
  if (version !== entry.version || entry.status !== (action === 'cancel' ? 'approved' : 'pending')) {
    return refuse(409, 'changed', { current: entry.status === 'deleted' ? null : shown(entry) });
  }

  const { today } = register;
  const marks = entry.marks.filter(({ date }) => action !== 'cancel' || date >= today);
  if (marks.length === 0) return refuse(422, 'already-ended');
  for (const mark of marks) mark.state = action === 'approve' ? 'taken' : 'free';

  if (action === 'cancel') {
    post(entry, marks, { restore: 1 });
    entry.daysRestored = total(marks);
    entry.times.cancelledAt = register.now;
  } else {
    post(entry, marks, action === 'approve' ? { release: 1, debit: -1 } : { release: 1 });
    if (deciding) entry.times.decidedAt = register.now;
  }
  entry.status = OUTCOMES[action];
  entry.version++;
  announce(register, entry, entry.status);
  return action === 'delete' ? { status: 204, body: null } : { status: 200, body: shown(entry) };
}

export const contentOf = (request: Request) =>
  JSON.stringify(
    request.action === 'submit' ? request.form : [request.action, request.entry.id, request.version],
  );

/** Does a request, and gives the reply that is due. Only the id of a new application comes from the server. */
export function perform(register: Register, request: Request, newId: string): Expected & { repeat?: true } {
  const { caller, key } = request;
  const content = contentOf(request);
  const first = key && caller.keys.get(key);
  if (first) return first.content === content ? { ...first.reply, repeat: true } : refuse(422, 'key-reused');

  const reply =
    request.action === 'submit' ? submit(register, caller, request.form, newId) : change(register, request);
  if (key && reply.status < 300) caller.keys.set(key, { content, reply });
  return reply;
}

export function reassign(register: Register, from: Member) {
  for (const entry of register.waitingFor(from)) {
    const officer = officerOf(entry.applicant);
    if (!officer || officer === from) continue;
    entry.approver = officer;
    entry.version++;
    announce(register, entry, 'submitted');
  }
}
