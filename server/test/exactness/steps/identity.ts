// Every way in which a code, a subject, a name or an active mark can change. Codes and subjects come from one
// short list, so they are often somebody's old ones.
import { OFFICES } from '../model/choices.js';
import { amend, makeVoid, type Particulars, type Person } from '../model/credentials.js';
import type { Scene, Weighted } from '../scene.js';
import { credentialsIn } from './credentials.js';

const CODES = Array.from({ length: 12 }, (_, index) => `E${index + 1}`);
const MOST_HIRES = 2;

type Staff = Person & { office: string; token: string };
type Change = [Staff, Partial<Particulars>];

export async function identitySteps(scene: Scene): Promise<Weighted> {
  const { register, dice, database, personnel, now } = scene;
  const { issueCode, tryOn } = credentialsIn(scene);
  /** They take no leave, so their rows can be deleted. */
  const hires: Staff[] = [];
  const deleted: Staff[] = [];
  const staff = (): Staff[] => [...register.members, ...hires];
  const unused = (...fields: ('code' | 'subject')[]) =>
    dice.pick(
      CODES.filter((code) => staff().every((person) => fields.every((field) => person[field] !== code))),
    );
  let names = 0;

  async function checkCredentials(targets: Staff[]) {
    for (const target of targets) await tryOn(target, [...staff(), ...deleted.slice(-2)]);
    for (const person of staff()) {
      if (person.active && person.sessions.at(-1)?.state !== 'good') await scene.signIn(person);
    }
  }

  /** What each sort of change makes of one person, or of two. */
  const changes: Record<string, (one: Staff, other: Staff) => Change[]> = {
    'change a code alone': (one) => [[one, { code: unused('code') }]],
    'change a subject': (one) => [[one, { subject: unused('subject') }]],
    'clear a subject': (one) => [[one, { subject: one.code }]],
    renumber: (one) => [renumbering(one, unused('code', 'subject') ?? one.code)],
    'swap codes': (one, other) => [renumbering(one, other.code), renumbering(other, one.code)],
    'swap subjects': (one, other) => [
      [one, { subject: other.subject }],
      [other, { subject: one.subject }],
    ],
    rename: (one) => [[one, { name: `Name ${names++}` }]],
    deactivate: (one) => [[one, { active: false }]],
    reactivate: (one) => [[one, { active: true }]],
    "give a leaver's record to a newcomer": (one) => [[one, { active: true, name: `Name ${names++}` }]],
  };
  const forLeavers = Object.keys(changes).slice(-2);
  const forAnyone = Object.keys(changes).slice(0, -2);

  const renumbering = (person: Staff, code: string): Change => [
    person,
    person.subject === person.code ? { code, subject: code } : { code },
  ];

  const keepsUnique = (wanted: Change[]) =>
    (['code', 'subject'] as const).every((field) => {
      const values = staff().map((person) => new Map(wanted).get(person)?.[field] ?? person[field]);
      return new Set(values).size === values.length;
    });

  /** A file cannot change a code and leave behind a subject that is the same, except by naming that subject. */
  const asRecord = ([person, change]: Change) => {
    const next = { ...person, ...change };
    const implied = renumbering(person, next.code)[1].subject ?? person.subject;
    return {
      ...personnel.rowOf(next),
      active: next.active,
      ...(next.code !== person.code && { previous_code: person.code }),
      ...(next.subject !== implied && { auth_subject: next.subject === next.code ? '' : next.subject }),
    };
  };

  async function changeParticulars(): Promise<string> {
    const leaver = staff().find(({ active }) => !active);
    const returning = leaver && dice.percent(65);
    const what = dice.pick(returning ? forLeavers : [...forAnyone, 'deactivate']);
    const one = leaver && (returning || dice.percent(50)) ? leaver : dice.pick(staff());
    const wanted = changes[what](one, dice.pick(staff().filter((other) => other !== one)));
    if (!keepsUnique(wanted) || (leaver && what === 'deactivate')) return changeParticulars();

    const way = dice.percent(35) ? 'import' : 'SQL';
    scene.attempt = [
      what,
      way,
      wanted.map(([{ code, subject, active }, change]) => [code, subject, active, change]),
    ];
    await (way === 'SQL' ? personnel.amend(wanted) : personnel.load(wanted.map(asRecord), now()));
    for (const [person, change] of wanted) amend(person, change);
    for (const member of register.members) {
      if (member.active && member.leftOn && member.leftOn < register.today) member.leftOn = null;
    }
    await checkCredentials(wanted.map(([person]) => person));
    return `${what} by ${way}`;
  }

  async function hire() {
    if (hires.length === MOST_HIRES) {
      const [gone] = hires.splice(dice.below(MOST_HIRES), 1);
      await database.query('delete from employees where id = $1', [gone.id]);
      makeVoid([...gone.secrets, ...gone.sessions]);
      deleted.push(gone);
    }
    const code = unused('code');
    const subject = staff().some((person) => person.subject === code) ? unused('subject') : code;
    scene.attempt = ['hire', code, subject];
    const person = { ...(await scene.addPerson(code, OFFICES[0], null, subject)), office: OFFICES[0] };
    hires.push(person);
    await checkCredentials([person]);
    await issueCode(person, true);
    await checkCredentials([]);
    return 'hire';
  }

  async function takeBack() {
    const person = dice.pick(staff().filter(({ active }) => active));
    scene.attempt = ['issue a code', person.code];
    await issueCode(person, dice.percent(70));
    await checkCredentials(dice.percent(50) ? [person] : []);
    return 'issue a code';
  }

  for (const member of register.members) await issueCode(member, true);
  await checkCredentials([]);

  return [
    [5, changeParticulars],
    [1, hire],
    [1, takeBack],
  ];
}
