import type { LoginReply, LoginRequest, PasswordRequest, Tokens } from '@employee-records/core';
import type { Context } from '../context.js';
import type { Session } from './caller.js';
import { changePassword } from './change-password.js';
import { endSession, refreshSession } from './sessions.js';
import { signIn, type Device } from './sign-in.js';

/** How people get and give up their tokens. Each call throws `Refused` when it is refused. */
export interface Accounts {
  login(request: LoginRequest, device: Device): Promise<LoginReply>;
  refresh(refreshToken: string): Promise<Tokens>;
  logout(session: Session): Promise<void>;
  changePassword(session: Session, request: PasswordRequest): Promise<void>;
}

export function storedAccounts(context: Context): Accounts {
  return {
    login: (request, device) => signIn(context, request, device),
    refresh: (refreshToken) => refreshSession(context, refreshToken),
    logout: (session) => endSession(context, session.sessionId),
    changePassword: (session, request) => changePassword(context, session, request),
  };
}
