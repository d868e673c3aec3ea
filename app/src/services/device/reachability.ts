import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe an outside address. Our own calls tell whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

const listeners = new Set<(reachable: boolean) => void>();

export function reportReachable(reachable: boolean): void {
  for (const listener of listeners) listener(reachable);
}

/** `onNetwork` is called when the device joins a network, which may or may not lead to the server. */
export function watchReachability(listener: (reachable: boolean) => void, onNetwork: () => void): () => void {
  listeners.add(listener);
  const stop = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? listener(false) : onNetwork(),
  );
  return () => {
    listeners.delete(listener);
    stop();
  };
}
