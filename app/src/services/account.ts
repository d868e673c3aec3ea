import type { LoginRequest, PasswordRequest } from '@employee-records/core';
import { loginReply, me, tokens } from '@employee-records/core/replies';
import * as z from 'zod';
import { randomKey } from './device/random';
import { chooseStorage, secrets, signInSecrets } from './device/storage';
import { SESSION } from './device/storedNames';
import { type Failure, refusalIn, type Result, sessionExpired } from './failure';
import { type Call, json, noContent, send } from './http';

export const getMe = () => ({ url: '/me', read: json(me) });

const SIGN_IN_KEY = 'sign-in-key';

const credentials = tokens.extend({
  employeeId: z.string(),
  employeeCode: z.string(),
  mustSetPassword: z.boolean(),
});
export type Credentials = z.infer<typeof credentials>;

export const credentialsIn = (stored: string | null): Credentials | undefined =>
  credentials.safeParse(JSON.parse(stored ?? 'null')).data;

export const storedCredentials = async () => credentialsIn(await secrets.get(SESSION));

const store = (value: Credentials) => secrets.set(SESSION, JSON.stringify(value));

/** Kept until a sign-in succeeds, so that a one-time code whose reply was lost still works on this device. */
async function signInKey(): Promise<string> {
  const key = (await signInSecrets.get(SIGN_IN_KEY)) ?? randomKey();
  await signInSecrets.set(SIGN_IN_KEY, key);
  return key;
}

export async function requestCredentials(request: LoginRequest): Promise<Result<Credentials>> {
  const { data, error } = await send({
    method: 'POST',
    url: '/auth/login',
    data: request,
    idempotencyKey: request.oneTimeCode ? await signInKey() : undefined,
    read: json(loginReply),
  });
  if (error) return { error };
  const { employee, ...rest } = data;
  const granted = { ...rest, employeeId: employee.id, employeeCode: employee.employeeCode };
  chooseStorage({ shared: request.sharedDevice ?? false, employeeId: employee.id });
  await store(granted);
  await signInSecrets.remove(SIGN_IN_KEY);
  return { data: granted };
}

/** When a session has ended in another tab, that tab has seen to the server and to what is stored. */
export type Ending = 'signed-out' | 'expired' | 'in-another-tab';

/** One person's signed-in calls. A reply that comes after `close` is never given to the next person. */
export interface Account {
  call<Data>(call: Call<Data>): Promise<Result<Data>>;
  changePassword(request: PasswordRequest): Promise<Result<null>>;
  /** Takes up the tokens that another tab has stored, unless they are someone else's. */
  adopt(stored: Credentials): boolean;
  /** Forgets the tokens at once. Signing out also tells the server, if it can be reached. */
  close(ending: Ending): Promise<void>;
}

const isExpired = ({ error }: Result<unknown>) => refusalIn(error)?.code === 'session-expired';

/** A first password is refused for want of the current one when an earlier choice, its reply lost, was saved. */
export function passwordAlreadyChosen(failure: Failure | undefined): boolean {
  const refusal = refusalIn(failure);
  return refusal?.code === 'invalid' && refusal.faults.currentPassword?.code === 'required';
}

export function openAccount(initial: Credentials, onExpired: () => void): Account {
  let current = initial;
  let closed = false;
  let expired = false;
  let renewal: Promise<Result<unknown>> | undefined;

  async function update(change: Partial<Credentials>) {
    current = { ...current, ...change };
    // Should the keystore fail, the session goes on from memory.
    if (!closed) await store(current).catch(() => undefined);
  }

  async function renew(): Promise<Result<unknown>> {
    const data = { refreshToken: current.refreshToken };
    const result = await send({ method: 'POST', url: '/auth/refresh', data, read: json(tokens) });
    if (result.data) await update(result.data);
    renewal = undefined;
    return result;
  }

  /** On 401, renews the tokens once, sharing that renewal with any other call that needs it. */
  async function authorised<Data>(call: Call<Data>): Promise<Result<Data>> {
    const tried = current;
    const first = await send(call, tried.accessToken);
    if (!isExpired(first)) return first;
    if (current === tried) {
      const { error } = await (renewal ??= renew());
      if (error) return { error };
    }
    return send(call, current.accessToken);
  }

  async function call<Data>(request: Call<Data>): Promise<Result<Data>> {
    if (closed || expired) return sessionExpired;
    const result = await authorised(request);
    if (closed) return sessionExpired;
    expired ||= isExpired(result);
    if (expired) onExpired();
    return result;
  }

  return {
    call,
    async changePassword(data) {
      const result = await call({ method: 'POST', url: '/auth/password', data, read: noContent });
      if (!result.error || passwordAlreadyChosen(result.error)) await update({ mustSetPassword: false });
      return result;
    },
    adopt(stored) {
      if (stored.employeeId === current.employeeId) current = stored;
      return current === stored;
    },
    async close(ending) {
      closed = true;
      if (ending === 'signed-out') void authorised({ method: 'POST', url: '/auth/logout', read: noContent });
      if (ending !== 'in-another-tab') await secrets.remove(SESSION);
    },
  };
}
