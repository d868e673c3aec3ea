// What each read of the API should give, by its path. A function is given that part of the reply, and says what
// the part should be.
import { tidy, type Account } from './account.js';
import { yearIn } from './calendar.js';
import { blocking, chargesOf, hasOwnBalance, officerOf, shown, yearsOf } from './register.js';
import type { Entry, Member, Register } from './register.js';

type Views = Record<string, unknown>;

const page = (items: unknown[]) => ({ items, total: items.length });
const ofKind = (entries: Entry[], wanted: string) => entries.filter(({ kind }) => kind === wanted);

function balanceOf(register: Register, account: Account, year: number) {
  const { opening, used, pending, available, carried } = account.balance(year);
  const past = year < yearIn(register.today);
  return {
    ...{ leaveTypeCode: account.type.code, year, opening, used, pending, available },
    usable: account.usable(`${year}-12-31`),
    carriedForward: past ? carried : null,
    lapsed: past ? Math.max(0, tidy(available - carried)) : null,
  };
}

/** The years that must be shown: those with anything in them and, where days carry, all up to the next. */
function yearsHeld(register: Register, account: Account) {
  if (!hasOwnBalance(account.type)) return [];
  const years = new Set(account.recordedYears());
  const last = account.type.carries ? yearIn(register.today) + 1 : 0;
  for (let year = Math.min(...years); year <= last; year++) years.add(year);
  return [...years];
}

/** The server may list further years, such as one whose only leave was withdrawn, but with the right figures. */
export function balancesView(register: Register, member: Member): Views {
  const held = [...member.accounts].flatMap(([leaveTypeCode, account]) =>
    yearsHeld(register, account).map((year) => ({ leaveTypeCode, year })),
  );
  function items(listed: typeof held) {
    const wanted = [...held, ...listed].filter(({ year }) => year >= yearIn(register.today) - 1);
    const names = new Set(wanted.map(({ leaveTypeCode, year }) => `${year} ${leaveTypeCode}`));
    return [...names].sort().map((name) => {
      const [year, code] = name.split(' ');
      return balanceOf(register, register.account(member, code), Number(year));
    });
  }
  return { '/leave-balances': { items } };
}

export function listView(register: Register, member: Member, kind: string): Views {
  const applications = ofKind(register.entriesOf(member), kind).map(shown).reverse();
  return { [`/${kind}-applications?limit=200`]: page(applications) };
}

/** An opening may be told in any number of lines, which add up to the model's figure for each kind. */
const partsAddingUpTo = (parts: Record<string, number>) => (listed: { kind: string; days: number }[]) => {
  const missing = { ...parts };
  for (const { kind, days } of listed) missing[kind] = tidy(missing[kind] - days);
  return [
    ...listed,
    ...Object.entries(missing).flatMap(([kind, days]) => (days === 0 ? [] : [{ kind, days }])),
  ];
};

export function ledgerViews(register: Register, account: Account, only?: number[]): Views {
  const views: Views = {};
  for (const year of yearsHeld(register, account).filter((year) => only?.includes(year) ?? true)) {
    const { opening, parts } = account.balance(year);
    views[`/leave-balances/${account.type.code}/ledger?year=${year}`] = {
      opening,
      openingParts: partsAddingUpTo(parts),
      items: account.ledger.filter((row) => row.year === year).reverse(),
    };
  }
  return views;
}

export function approvalViews(register: Register, officer: Member, kind: string): Views {
  const held = register.seenBy(officer);
  const isAway = ({ active, leftOn }: Member, date: string) =>
    date <= (leftOn ?? date) && (active || date < register.today);
  const approvals = ofKind(register.waitingFor(officer), kind).map((entry) => {
    const { account, marks, fromDate, toDate } = entry;
    const overlaps = held.filter(
      (other) =>
        other !== entry &&
        blocking(other).some(
          ({ date }) => fromDate <= date && date <= toDate && isAway(other.applicant, date),
        ),
    );
    const charged = chargesOf(marks).map(({ year }) => year);
    // A year in which it has only free dates may be shown too.
    const balances = (listed: { year: number }[]) =>
      (account && hasOwnBalance(account.type) ? yearsOf(marks) : [])
        .filter((year) => charged.includes(year) || listed.some((balance) => balance.year === year))
        .map((year) => balanceOf(register, account!, year));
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
