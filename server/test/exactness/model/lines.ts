// Reporting lines, and the applications that follow them.
import { officerOf, type Entry, type Member, type Register } from './register.js';
import { announce } from './rules.js';

export function transfer(member: Member, officer: Member | null) {
  if (member.officer !== officer) Object.assign(member, { officer, lent: [] });
}

export const isLive = ({ today }: Register, { status, toDate }: Entry) =>
  status === 'pending' || (status === 'approved' && toDate >= today);

/** Moves what is still live to each applicant's present officer, and gives what it moved. */
export function reassign(register: Register, held: Entry[]) {
  const moving = held.filter(
    (entry) => isLive(register, entry) && ![null, entry.approver].includes(officerOf(entry.applicant)),
  );
  for (const entry of moving) {
    const from = entry.approver;
    entry.approver = officerOf(entry.applicant);
    entry.version++;
    announce(register, entry, entry.status === 'pending' ? 'submitted' : 'approved', 'reassigned');
    announce(register, entry, 'deleted', 'reassigned', [from]);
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
  reassign(
    register,
    register.heldBy(from).filter(({ applicant }) => moving.includes(applicant)),
  );
}

/**
 * The staff's applications come back from everyone who stood in. Someone whom a later handover has moved on stays
 * there, and comes all the way back when that one ends.
 */
export function handBack(register: Register, handover: string) {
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
  const theirs = register.entries.filter(({ applicant }) => staff.includes(applicant));
  reassign(
    register,
    theirs.filter(({ approver }) => standIns.has(approver)),
  );
}
