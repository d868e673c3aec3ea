import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe an outside address. Our own calls tell whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

const listeners = new Set<(reachable: boolean) => void>();

export function reportReachable(reachable: boolean): void {
  for (const listener of listeners) listener(reachable);
}

/** `onNetwork` hears when the device loses its network or joins one, which may or may not lead to the server. */
export function watchReachability(
  listener: (reachable: boolean) => void,
  onNetwork: (connected: boolean) => void,
): () => void {
  listeners.add(listener);
  const stop = NetInfo.addEventListener(({ isConnected }) => onNetwork(isConnected !== false));
  return () => {
    listeners.delete(listener);
    stop();
  };
}
