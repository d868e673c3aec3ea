// What each read of the API should give, by its path.
import { yearIn } from './calendar.js';
import { officerOf, shown, TYPES, yearsOf, type Entry, type Member, type Register } from './register.js';

type Views = Record<string, unknown>;

const page = (items: unknown[]) => ({ items, total: items.length });
const ofKind = (entries: Entry[], wanted: string) => entries.filter(({ kind }) => kind === wanted);

export function ownViews(register: Register, member: Member, kind: string): Views {
  const held = [...member.openings.keys()].map((name) => name.split(' '));
  const balances = held
    .map(([type, year]) => register.balance(member, type, Number(year)))
    .filter(({ year }) => year >= yearIn(register.today) - 1)
    .sort((a, b) => a.year - b.year || a.leaveTypeCode.localeCompare(b.leaveTypeCode));
  const applications = ofKind(register.entriesOf(member), kind).map(shown).reverse();
  return { '/leave-balances': { items: balances }, [`/${kind}-applications?limit=200`]: page(applications) };
}

export function ledgerViews(member: Member, types = Object.keys(TYPES), years?: number[]): Views {
  const views: Views = {};
  for (const [name, opening] of member.openings) {
    const [type, year] = name.split(' ');
    if (!types.includes(type) || years?.includes(Number(year)) === false) continue;
    const items = member.ledger.filter(({ balance }) => balance === name).map(({ balance, ...row }) => row);
    views[`/leave-balances/${type}/ledger?year=${year}`] = { opening, items: items.reverse() };
  }
  return views;
}

export function approvalViews(register: Register, officer: Member, kind: string): Views {
  const live = register.entries.filter(
    ({ approver, status }) => approver === officer && (status === 'pending' || status === 'approved'),
  );
  const approvals = ofKind(register.waitingFor(officer), kind).map((entry) => {
    const dates = new Set(entry.marks.map(({ date }) => date));
    const overlaps = live.filter(
      (other) => other !== entry && other.marks.some(({ date }) => dates.has(date)),
    );
    const { applicant, type, marks } = entry;
    const balances = type ? yearsOf(marks).map((year) => register.balance(applicant, type, year)) : [];
    return { application: shown(entry), balances, overlapTotal: overlaps.length };
  });
  return { [`/approvals?kind=${kind}&limit=200`]: page(approvals) };
}

export function homeView(register: Register, member: Member): Views {
  const pending = register.entriesOf(member).filter(({ status }) => status === 'pending');
  const pendingApprovals = register.waitingFor(member).length;
  const officer = officerOf(member);
  const me = {
    today: register.today,
    reportingOfficer: officer && { id: officer.id },
    isOfficer:
      pendingApprovals > 0 || register.members.some((other) => other.active && officerOf(other) === member),
    counts: {
      pendingLeave: ofKind(pending, 'leave').length,
      pendingTours: ofKind(pending, 'tour').length,
      pendingApprovals,
    },
  };
  return { '/me': me };
}
