import { appointClerk } from '../../src/office/clerks.js';
import { startComparing } from './comparison.js';
import { startOf } from './model/calendar.js';
import { OFFICES, type Dice } from './model/choices.js';
import type { Person } from './model/credentials.js';
import { Register, type Member } from './model/register.js';
import type { Pair } from './rig/pair.js';
import { personnelSystem } from './rig/personnel.js';

/** Does something on the servers and the model together, compares, and names what came of it. */
export type Step = () => Promise<string>;
export type Weighted = [weight: number, step: Step][];

/** An office of five people and their clerk in an empty database, in the December before a leap year. */
export async function setScene({ database, servers, setClock }: Pair, dice: Dice) {
  const register = new Register();
  const personnel = personnelSystem(database);
  let calls = 0;
  const anyServer = () => servers[calls++ % servers.length];
  const now = () => new Date(register.time);

  async function addPerson(code: string, office: string, officer: Member | null, subject = code) {
    const particulars = { code, subject, name: `Holder of ${code}`, active: true };
    const id = await personnel.add({ ...particulars, office, officerId: officer?.id });
    return { ...particulars, id, secrets: [], sessions: [], token: '' };
  }

  async function signIn(person: Person & { token: string }) {
    const tokens = await personnel.signIn(person);
    person.sessions.push({ ...tokens, state: 'good' });
    person.token = tokens.accessToken;
  }

  async function moveClock(time: number) {
    register.setClock(time);
    await setClock(time);
  }

  await moveClock(startOf('2027-12-24'));
  for (const type of register.types) await personnel.setType(type);
  for (const code of ['E1', 'E2', 'E3', 'E4', 'E5']) {
    const [office, officer] = [dice.pick(OFFICES), register.members[0] ?? null];
    const records = { office, officer, lent: [], accounts: new Map(), news: [], keys: new Map() };
    register.members.push({ ...(await addPerson(code, office, officer)), ...records });
  }
  const [head, deputy] = register.members;
  head.officer = deputy;
  await personnel.transfer(head, deputy.id);
  const clerk = await addPerson('CLERK', OFFICES[0], null);
  await appointClerk(database, clerk.code, null);
  for (const person of [...register.members, clerk]) await signIn(person);

  return {
    ...{ register, dice, database, personnel, clerk, anyServer, now, addPerson, signIn, moveClock },
    compare: await startComparing(register, anyServer),
    /** What was last tried, for the report of a disagreement. */
    attempt: [] as unknown[],
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
