import type { LoginRequest, PasswordRequest } from '@employee-records/core';
import {
  type Credentials,
  credentialsIn,
  type Ending,
  openAccount,
  passwordAlreadyChosen,
  requestCredentials,
  storedCredentials,
} from '../../services/account';
import { clearAlerts } from '../../services/device/alerts';
import { SESSION } from '../../services/device/storedNames';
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
  (ending: Ending, expiredCode?: string): Thunk<Promise<void>> =>
  async (dispatch, _, extra) => {
    const { activeSession } = extra;
    if (!activeSession) return;
    extra.activeSession = undefined;
    const { account, persistence } = activeSession;
    const closing = [
      account.close(ending),
      ending === 'signed-out' ? persistence.forgetEverything() : persistence.forgetCache(),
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
      setTimeout(() => extra.activeSession?.account === account && dispatch(end('expired', employeeCode)));
    const account = openAccount(credentials, onExpired);
    extra.activeSession = { account, persistence, sync: createSync(dispatch) };
    dispatch(session.actions.began({ employeeCode, mustSetPassword }));
    dispatch(resumeInterrupted);
  };

/** An iPhone keeps its keychain when the app is removed. Whoever installs it again must sign in. */
async function endSessionOfRemovedApp(credentials: Credentials): Promise<void> {
  await openAccount(credentials, () => undefined).close('signed-out');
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
    } catch (error) {
      return { kind: (error as Error).name === 'SecurityError' ? 'blocked' : 'storage' };
    }
  };

export const signOut = end('signed-out');

/** On a person's own phone, all tabs share one session and one set of drafts. */
export const followOtherTab =
  (name: string | null, value: string | null): Thunk<Promise<void>> =>
  async (dispatch, _, { activeSession }) => {
    if (!activeSession) return;
    if (name !== null && name !== SESSION) {
      if (await activeSession.persistence.changedElsewhere(name)) dispatch(resumeInterrupted);
      return;
    }
    const stored = credentialsIn(value);
    if (!stored || !activeSession.account.adopt(stored)) await dispatch(end('in-another-tab'));
  };

/** Gives which password is now in force: the one just sent, or one chosen at an earlier try. */
export const savePassword =
  (request: PasswordRequest): Thunk<Promise<Result<'this' | 'earlier'>>> =>
  async (dispatch, _, { activeSession }) => {
    const { error } = (await activeSession?.account.changePassword(request)) ?? sessionExpired;
    if (error && !passwordAlreadyChosen(error)) return { error };
    dispatch(session.actions.passwordSet());
    return { data: error ? 'earlier' : 'this' };
  };
