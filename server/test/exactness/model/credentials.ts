// Whose each credential is. It belongs to the person it was given to, whatever becomes of codes and subjects.

export interface Particulars {
  code: string;
  subject: string;
  name: string;
  active: boolean;
}

export interface Credential {
  /** A `doubtful` one may open its owner's record or nobody's: the rules ask only that it open no other. */
  state: 'good' | 'doubtful' | 'void';
}

export interface Secret extends Credential {
  typed: { password: string } | { oneTimeCode: string };
}

export interface Session extends Credential {
  accessToken: string;
  refreshToken: string;
}

export interface Person extends Particulars {
  id: string;
  secrets: Secret[];
  sessions: Session[];
}

export function makeVoid(credentials: Credential[]) {
  for (const credential of credentials) credential.state = 'void';
}

export function amend(person: Person, change: Partial<Particulars>) {
  const next = { ...person, ...change };
  const renumbered = person.subject === person.code && next.subject === next.code;
  if (next.subject !== person.subject || !next.active) makeVoid(person.sessions);
  if (next.subject !== person.subject && !renumbered) {
    for (const secret of person.secrets) if (secret.state === 'good') secret.state = 'doubtful';
  }
  // A leaver's record under another name is somebody else's.
  if (next.name !== person.name && !(person.active && next.active)) makeVoid(person.secrets);
  Object.assign(person, change);
}

/** The ids that a credential of `owner` may open when it is tried on `target`. `null` is nobody's. */
export function mayOpen(owner: Person, { state }: Credential, target = owner): (string | null)[] {
  if (target !== owner || !owner.active || state === 'void') return [null];
  return state === 'good' ? [owner.id] : [owner.id, null];
}
