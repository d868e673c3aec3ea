import type { Device } from './device';
import type { Timers } from './timers';

/** What a fake native module can reach. */
export interface Host {
  device: Device;
  timers: Timers;
  /** Those that the app is still waiting on, by id. */
  requests: Map<number, AbortController>;
  /** Sends one of React Native's device events to the app. */
  emit(event: string, payload?: unknown): void;
  /** Records something that fails the test. */
  fault(what: string): void;
}

/** Methods whose effect no test can see. Any method that a fake does not have is an error to call. */
export const ignoring = (methods: string) =>
  Object.fromEntries(
    methods
      .trim()
      .split(/\s+/)
      .map((method) => [method, () => undefined]),
  );

export const listened = ignoring('addListener removeListeners');

/** Hands out modules by name. `null` is one that the app may look for and not find. */
export function registry(host: Host, modules: Record<string, object | null>) {
  return new Proxy(modules, {
    get(_, name) {
      if (typeof name === 'string' && !(name in modules)) host.fault(`Unknown native module ${name}`);
      return modules[name as string];
    },
  });
}
