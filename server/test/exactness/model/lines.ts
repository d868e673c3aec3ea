// Reporting lines, and the applications that follow them.
import { officerOf, type Entry, type Member, type Register } from './register.js';
import { moveTo } from './rules.js';

export function transfer(member: Member, officer: Member | null) {
  if (member.officer !== officer) Object.assign(member, { officer, lent: [] });
}

export const isLive = ({ today }: Register, { status, toDate }: Entry) =>
  status === 'pending' || (status === 'approved' && toDate >= today);

/** A forwarded application belongs above its last forwarder, or failing that with him, and so on downwards. */
function rightfulHolder({ applicant, forwards }: Entry) {
  const above = forwards.toReversed().flatMap(({ by }) => [officerOf(by), by]);
  return [...above, officerOf(applicant)].find((officer) => officer?.active && officer !== applicant);
}

/** Whose reporting line an application follows. */
const followsLineOf = ({ applicant, forwards }: Entry, staff: Member[]) =>
  staff.includes(applicant) || staff.includes(forwards.at(-1)?.by as Member);

/** Moves what is still live to its rightful holder, and gives what it moved. */
export function reassign(register: Register, held: Entry[]) {
  const moving = held.filter((entry) => isLive(register, entry) && ![undefined, entry.approver].includes(rightfulHolder(entry)));
  for (const entry of moving) {
    entry.lentBy = [];
    moveTo(register, entry, rightfulHolder(entry)!);
  }
  return moving;
}

/** A stand-in who is one of the staff reports upward instead, if there is anyone there. */
export function handOver(register: Register, from: Member, to: Member, handover: string) {
  const staff = register.members.filter(
    (member) => member.active && member !== from && member.officer === from,
  );
  const moving = staff.filter((member) => member !== to || ![null, from, to].includes(from.officer));
  for (const member of moving) {
    member.officer = member === to ? from.officer : to;
    member.lent.push({ handover, from });
  }
  for (const entry of register.heldBy(from).filter((entry) => isLive(register, entry))) {
    if (entry.forwards.length === 0) {
      if (moving.includes(entry.applicant)) reassign(register, [entry]);
      continue;
    }
    const standIn = entry.applicant === to ? rightfulHolder(entry) : to;
    if (!standIn || standIn === from) continue;
    entry.lentBy.push(from);
    moveTo(register, entry, standIn);
  }
}

/**
 * The staff's applications come back from everyone who stood in. Someone whom a later handover has moved on stays
 * there, and comes all the way back when that one ends.
 */
export function handBack(register: Register, handover: string, owner: Member) {
  const isThis = (link: Member['lent'][number]) => link.handover === handover;
  const staff = register.members.filter(({ lent }) => lent.some(isThis));
  const standIns = new Set<Member | null>();
  for (const member of staff) {
    const place = member.lent.findIndex(isThis);
    const [{ from }] = member.lent.splice(place, 1);
    if (member.lent[place]) {
      member.lent[place].from = from;
    } else {
      standIns.add(member.officer);
      member.officer = from;
    }
  }
  const lent = register.entries.filter((entry) => isLive(register, entry) && entry.lentBy.includes(owner));
  for (const entry of lent) {
    entry.lentBy.splice(entry.lentBy.indexOf(owner));
    if (entry.approver !== owner) moveTo(register, entry, owner);
  }
  const theirs = register.entries.filter((entry) => !lent.includes(entry) && followsLineOf(entry, staff));
  reassign(
    register,
    theirs.filter(({ approver }) => standIns.has(approver)),
  );
}
