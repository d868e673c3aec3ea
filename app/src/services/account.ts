import type { LoginRequest, PasswordRequest } from '@employee-records/core';
import { loginReply, me, tokens } from '@employee-records/core/replies';
import * as z from 'zod';
import { randomKey } from './device/random';
import { secrets } from './device/storage';
import { type Failure, refusalIn, type Result, sessionExpired } from './failure';
import { type Call, json, noContent, send } from './http';

export const getMe = () => ({ url: '/me', read: json(me) });

const STORED_AS = 'session';
const SIGN_IN_KEY = 'sign-in-key';

const credentials = tokens.extend({
  employeeId: z.string(),
  employeeCode: z.string(),
  mustSetPassword: z.boolean(),
});
export type Credentials = z.infer<typeof credentials>;

export async function storedCredentials(): Promise<Credentials | undefined> {
  return credentials.safeParse(JSON.parse((await secrets.get(STORED_AS)) ?? 'null')).data;
}

const store = (value: Credentials) => secrets.set(STORED_AS, JSON.stringify(value));

/** Kept until a sign-in succeeds, so that a one-time code whose reply was lost still works on this device. */
async function signInKey(): Promise<string> {
  const key = (await secrets.get(SIGN_IN_KEY)) ?? randomKey();
  await secrets.set(SIGN_IN_KEY, key);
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
  await store(granted);
  await secrets.remove(SIGN_IN_KEY);
  return { data: granted };
}

/** One person's signed-in calls. A reply that comes after `close` is never given to the next person. */
export interface Account {
  call<Data>(call: Call<Data>): Promise<Result<Data>>;
  changePassword(request: PasswordRequest): Promise<Result<null>>;
  /** Forgets the tokens at once, and tells the server if asked to and if it can be reached. */
  close(options: { tellServer: boolean }): Promise<void>;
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
    async close({ tellServer }) {
      closed = true;
      if (tellServer) void authorised({ method: 'POST', url: '/auth/logout', read: noContent });
      await secrets.remove(STORED_AS);
    },
  };
}
