// Gives people credentials as the office does, and tries them on each other's codes.
import assert from 'node:assert/strict';
import { issueCodesTo } from '../../../src/accounts/codes.js';
import { makeVoid, mayOpen, type Credential, type Person, type Secret } from '../model/credentials.js';
import { get, post, send, succeed, type Reply } from '../rig/client.js';
import type { Scene } from '../scene.js';

/** Of each person's secrets and sessions, the older ones have been seen to be void many times already. */
const LATEST = 3;
const signedOut = { token: '' };

export function credentialsIn(scene: Scene) {
  const { database, anyServer, now } = scene;
  let [passwords, tries] = [0, 0];

  function judge({ status, body }: Reply, owner: Person, credential: Credential, target = owner) {
    const opened = status === 401 || status === 404 ? null : (body.employee?.id ?? status);
    assert(
      mayOpen(owner, credential, target).includes(opened),
      `${JSON.stringify(credential)} of ${owner.code}, tried on ${target.code}, got ${status} ${JSON.stringify(body)}`,
    );
  }

  /** A one-time code that gets in is spent, and its owner then chooses a password. */
  async function trySecret(owner: Person, secret: Secret, target: Person) {
    // So many wrong tries would be made to wait, and would then show nothing.
    if (tries++ % 4 === 0) await database.query('delete from sign_in_failures');
    const reply = await send(
      anyServer(),
      post(signedOut, '/auth/login', { employeeCode: target.code, ...secret.typed }),
    );
    judge(reply, owner, secret, target);
    if (reply.status !== 200 || 'password' in secret.typed) return;

    const newPassword = `password ${passwords++}`;
    await succeed(anyServer(), post({ token: reply.body.accessToken }, '/auth/password', { newPassword }));
    makeVoid([secret, ...owner.sessions]);
    owner.secrets.push({ typed: { password: newPassword }, state: 'good' });
  }

  async function trySessions(owner: Person) {
    for (const session of owner.sessions.slice(-LATEST)) {
      judge(await send(anyServer(), get({ token: session.accessToken }, '/me')), owner, session);
      if (session.state !== 'void') continue;
      const refresh = post(signedOut, '/auth/refresh', { refreshToken: session.refreshToken });
      judge(await send(anyServer(), refresh), owner, session);
    }
  }

  return {
    /** Issues a one-time code, which takes the account back. */
    async issueCode(person: Person, useIt: boolean) {
      const [issued] = await database.transaction((transaction) =>
        issueCodesTo(transaction, [person.id], { now: now(), issuerId: null, onlyNew: false }),
      );
      makeVoid([...person.secrets, ...person.sessions]);
      // One that is put by may be past its week when it is tried.
      const secret: Secret = {
        typed: { oneTimeCode: issued.one_time_code },
        state: useIt ? 'good' : 'doubtful',
      };
      person.secrets.push(secret);
      if (useIt) await trySecret(person, secret, person);
    },

    /** Tries the target's own credentials on its code, and the latest secret of each of the others. */
    async tryOn(target: Person, everyone: Person[]) {
      await trySessions(target);
      for (const owner of everyone) {
        for (const secret of owner.secrets.slice(owner === target ? -LATEST : -1)) {
          await trySecret(owner, secret, target);
        }
      }
    },
  };
}
