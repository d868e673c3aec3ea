import type { LoginReply, LoginRequest, PasswordRequest, Tokens } from '@employee-records/core';
import type { Context } from '../context.js';
import type { Caller } from './caller.js';
import { changePassword } from './change-password.js';
import { endSession, refreshSession } from './sessions.js';
import { signIn } from './sign-in.js';

/** How people get and give up their tokens. Each call throws `Refused` when it is refused. */
export interface Accounts {
  login(request: LoginRequest, address: string): Promise<LoginReply>;
  refresh(refreshToken: string): Promise<Tokens>;
  logout(caller: Caller): Promise<void>;
  changePassword(caller: Caller, request: PasswordRequest): Promise<void>;
}

export function storedAccounts(context: Context): Accounts {
  return {
    login: (request, address) => signIn(context, request, address),
    refresh: (refreshToken) => refreshSession(context, refreshToken),
    logout: (caller) => endSession(context, caller.sessionId),
    changePassword: (caller, request) => changePassword(context, caller, request),
  };
}
