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
  const moving = held.filter(
    (entry) => isLive(register, entry) && ![undefined, entry.approver].includes(rightfulHolder(entry)),
  );
  for (const entry of moving) {
    entry.lentBy = [];
    moveTo(register, entry, rightfulHolder(entry)!);
  }
  return moving;
}

/** Whoever is the stand-in, or is above him, reports upward instead, if there is anyone there. */
export function handOver(register: Register, from: Member, to: Member, handover: string) {
  const staff = register.members.filter(
    (member) => member.active && member !== from && member.officer === from,
  );
  const aboveStandIn = [to];
  for (const { officer } of aboveStandIn)
    if (officer && !aboveStandIn.includes(from) && !aboveStandIn.includes(officer))
      aboveStandIn.push(officer);
  const upward = aboveStandIn.includes(from.officer!) ? null : from.officer;
  const moving = staff.filter((member) => upward || !aboveStandIn.includes(member));
  for (const member of moving) {
    member.officer = aboveStandIn.includes(member) ? upward : to;
    member.lent.push({ handover, from });
  }
  for (const entry of register.heldBy(from).filter((entry) => isLive(register, entry))) {
    if (entry.forwards.length === 0) {
      if (moving.includes(entry.applicant)) reassign(register, [entry]);
      continue;
    }
    const standIn = entry.applicant === to ? rightfulHolder(entry) : to;
    if (!standIn || standIn === from) continue;
    if (entry.lentBy.includes(standIn)) entry.lentBy.splice(entry.lentBy.indexOf(standIn));
    else entry.lentBy.push(from);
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
  for (const entry of register.entries.filter((entry) => isLive(register, entry))) {
    if (entry.lentBy.includes(owner)) {
      if (entry.approver === owner) continue;
      entry.lentBy.splice(entry.lentBy.indexOf(owner));
      moveTo(register, entry, owner);
    } else if (followsLineOf(entry, staff) && standIns.has(entry.approver)) reassign(register, [entry]);
  }
}
