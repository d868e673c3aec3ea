import { useEffect, useState } from 'react';
import { msSinceTouch } from '../../services/device/activity';
import { prepareAlerts } from '../../services/device/alerts';
import { watchReachability } from '../../services/device/reachability';
import { isSharedDevice } from '../../services/device/storage';
import { probeServer } from '../../services/http';
import { useLanguage } from '../../strings/language';
import type { Thunk } from '..';
import { useAppDispatch, useInForeground, useOnline } from '../hooks';
import { me } from '../session/me';
import { profileTopic } from '../session/profile';
import { synchronise } from '../source';
import { freshen } from '../topics';
import { network } from './network';

const POLL_MS = 60_000;
const FIRST_PROBE_MS = 1_000;
const SLOWEST_PROBE_MS = 15_000;

/** Keeps `network.online` true to life. Our own server is probed, and only while it seems out of reach. */
export function useReachability(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const inForeground = useInForeground();
  const [networksJoined, setNetworksJoined] = useState(0);

  useEffect(
    () =>
      watchReachability(
        (reachable) => dispatch(network.actions.reachable(reachable)),
        (connected) => {
          dispatch(network.actions.connected(connected));
          if (connected) setNetworksJoined((count) => count + 1);
        },
      ),
    [dispatch],
  );

  useEffect(() => {
    if (online || !inForeground) return;
    let timer: ReturnType<typeof setTimeout>;
    const probeAfter = (delay: number) => {
      timer = setTimeout(() => {
        void probeServer();
        probeAfter(Math.min(delay * 2, SLOWEST_PROBE_MS));
      }, delay);
    };
    probeAfter(FIRST_PROBE_MS);
    return () => clearTimeout(timer);
  }, [online, inForeground, networksJoined]);
}

/** The server ends a shared computer's idle session and ignores polls, so someone who only reads or types must be told of. */
const reportActivity: Thunk = (dispatch, getState) => {
  const { fulfilledTimeStamp: toldAt = 0 } = me.select(undefined)(getState());
  if (isSharedDevice() && Date.now() - msSinceTouch() > toldAt) void dispatch(freshen(profileTopic));
};

/** While someone is signed in: polls on opening, on coming back, and every minute. Never in the background. */
export function useSync(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const inForeground = useInForeground();

  // Without permission there are no alerts, and nothing else changes. Android's channel has a name to translate.
  const language = useLanguage();
  useEffect(() => void prepareAlerts().catch(() => undefined), [language]);

  useEffect(() => {
    if (!online || !inForeground) return;
    void dispatch(synchronise('everything'));
    const timer = setInterval(() => {
      void dispatch(synchronise('feed'));
      dispatch(reportActivity);
    }, POLL_MS);
    return () => clearInterval(timer);
  }, [dispatch, online, inForeground]);
}
