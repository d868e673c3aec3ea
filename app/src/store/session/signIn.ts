import type { LoginRequest, PasswordRequest } from '@employee-records/core';
import {
  type Credentials,
  openAccount,
  passwordAlreadyChosen,
  requestCredentials,
  storedCredentials,
} from '../../services/account';
import { clearAlerts } from '../../services/device/alerts';
import { hideToast } from '../../services/device/toast';
import { hasVault, openVault } from '../../services/device/vault';
import { type Failure, type Result, sessionExpired } from '../../services/failure';
import type { Thunk } from '..';
import { forgetReplies } from '../api';
import { resumeInterrupted } from '../outbox/unconfirmedWrites';
import { restore } from '../persistence';
import { createSync } from '../sync/rounds';
import { session } from './slice';

/** Expiry keeps the drafts for the same person's return. Signing out keeps nothing. */
const end =
  ({ expiredCode }: { expiredCode?: string }): Thunk<Promise<void>> =>
  async (dispatch, _, extra) => {
    const { activeSession } = extra;
    if (!activeSession) return;
    extra.activeSession = undefined;
    const expired = expiredCode !== undefined;
    const closing = [
      activeSession.account.close({ tellServer: !expired }),
      expired ? activeSession.persistence.forgetCache() : activeSession.persistence.forgetEverything(),
      clearAlerts(),
    ];
    hideToast();
    dispatch(session.actions.ended({ expiredCode }));
    dispatch(forgetReplies);
    await Promise.allSettled(closing);
  };

const begin =
  (credentials: Credentials): Thunk<Promise<void>> =>
  async (dispatch, _, extra) => {
    const { employeeId, employeeCode, mustSetPassword } = credentials;
    const persistence = await dispatch(restore(employeeId));
    // A turn later, so that the call which met the expiry can first record what became of it.
    const onExpired = () =>
      setTimeout(
        () => extra.activeSession?.account === account && dispatch(end({ expiredCode: employeeCode })),
      );
    const account = openAccount(credentials, onExpired);
    extra.activeSession = { account, persistence, sync: createSync(dispatch) };
    dispatch(session.actions.began({ employeeCode, mustSetPassword }));
    dispatch(resumeInterrupted);
  };

/** An iPhone keeps its keychain when the app is removed. Whoever installs it again must sign in. */
async function endSessionOfRemovedApp(credentials: Credentials): Promise<void> {
  await openAccount(credentials, () => undefined).close({ tellServer: true });
  await (await openVault(credentials.employeeId)).destroy();
}

/** Opens the stored session, if there is one, without asking the server. */
export const start: Thunk<Promise<void>> = async (dispatch) => {
  try {
    const credentials = await storedCredentials();
    if (credentials && (await hasVault(credentials.employeeId))) return await dispatch(begin(credentials));
    if (credentials) await endSessionOfRemovedApp(credentials);
  } catch {
    // A keystore that can no longer be read holds no session. Signing in again replaces it.
  }
  dispatch(session.actions.ended({}));
};

export const signIn =
  (request: LoginRequest): Thunk<Promise<Failure | undefined>> =>
  async (dispatch) => {
    try {
      const { data, error } = await requestCredentials(request);
      if (data) await dispatch(begin(data));
      return error;
    } catch {
      return { kind: 'storage' };
    }
  };

export const signOut = end({});

/** Gives which password is now in force: the one just sent, or one chosen at an earlier try. */
export const savePassword =
  (request: PasswordRequest): Thunk<Promise<Result<'this' | 'earlier'>>> =>
  async (dispatch, _, { activeSession }) => {
    const { error } = (await activeSession?.account.changePassword(request)) ?? sessionExpired;
    if (error && !passwordAlreadyChosen(error)) return { error };
    dispatch(session.actions.passwordSet());
    return { data: error ? 'earlier' : 'this' };
  };
