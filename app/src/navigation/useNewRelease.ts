import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import type { Routes } from '../screens/routes';
import { checkForRelease, watchForRelease } from '../services/device/release';
import { hasToast } from '../services/device/toast';
import type { State } from '../store';
import { useInForeground, useOnline } from '../store/hooks';
import { selectMe } from '../store/session/me';

const CHECK_EVERY_MS = 15 * 60_000;

function isBusy(state: State): boolean {
  const sending = Object.values(state.drafts.attempts).some((attempt) => attempt.state === 'sending');
  const showsCodes = state.codesNotice.due && Boolean(selectMe(state)?.signInCodes?.length);
  return sending || showsCodes || hasToast();
}

/** Asks for a new release whenever the app or its server comes back, and takes it at a safe moment. */
export function useNewRelease(navigation: NavigationContainerRef<Routes>): void {
  const store = useStore<State>();
  const [online, inForeground] = [useOnline(), useInForeground()];

  useEffect(
    () =>
      watchForRelease(() => {
        const screen = navigation.isReady() ? navigation.getCurrentRoute()?.name : undefined;
        return { busy: isBusy(store.getState()), atStart: screen === 'Home' || screen === 'SignIn' };
      }),
    [navigation, store],
  );

  useEffect(() => {
    if (!online || !inForeground) return;
    void checkForRelease();
    const timer = setInterval(checkForRelease, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [online, inForeground]);
}
