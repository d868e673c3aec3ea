// On a person's own phone everything is kept in `localStorage`. On a shared computer it is in the tab's
// `sessionStorage`. Merely naming either one throws if the browser blocks site data.
import type * as Native from './storage';
import { SESSION } from './storedNames';

const LEFT_AT = 'left-at';
const CLOCK_SLACK_MS = 100;

/**
 * Reopening a closed tab brings its `sessionStorage` back. What tells that from a reload is that a reloaded
 * page is still there when the next one starts to load.
 */
function forgetClosedTab() {
  const leftAt = Number(sessionStorage.getItem(LEFT_AT));
  sessionStorage.removeItem(LEFT_AT);
  // A browser that is short of memory discards the page of a tab that stays open.
  if (leftAt > performance.timeOrigin - CLOCK_SLACK_MS || Reflect.get(document, 'wasDiscarded')) return;
  // Reloading the browser's error page is a reload too. The password is asked for, and the drafts wait.
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (navigation?.type === 'reload') sessionStorage.removeItem(SESSION);
  else sessionStorage.clear();
}

function firstArea(): Storage {
  forgetClosedTab();
  addEventListener('pagehide', () => sessionStorage.setItem(LEFT_AT, String(Date.now())));
  // Back can revive a page from memory, after its session has ended on another.
  addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
  return !(SESSION in sessionStorage) && SESSION in localStorage ? localStorage : sessionStorage;
}

let chosen: Storage | undefined;
const area = () => (chosen ??= firstArea());

// At once, so that a second reload straight after the first is still known for one.
try {
  area();
} catch {
  // Site data is blocked, which signing in will say.
}

const storeIn = (storage: () => Storage): Native.ListedStore => ({
  get: async (name) => storage().getItem(name),
  set: async (name, value) => storage().setItem(name, value),
  remove: async (name) => storage().removeItem(name),
  names: async () => Object.keys(storage()),
});

export const secrets = storeIn(area);
export const deviceStorage = secrets;
export const settings = storeIn(() => localStorage);
export const signInSecrets = storeIn(() => sessionStorage);

export const isSharedDevice = () => area() === sessionStorage;
export const mayHaveOtherTabs = () => !isSharedDevice();

/** Drafts that wait from an expired session follow their owner, if the answer is not the same as last time. */
export const chooseStorage: typeof Native.chooseStorage = ({ shared, employeeId }) => {
  const [to, from] = shared ? [sessionStorage, localStorage] : [localStorage, sessionStorage];
  chosen = to;
  // Without this a browser may clear the drafts when the phone fills up. Plain HTTP cannot ask.
  if (!shared) void navigator.storage?.persist();
  const theirs = (storage: Storage) => Object.keys(storage).filter((name) => name.includes(employeeId));
  if (SESSION in from || theirs(to).length > 0) return;
  for (const name of theirs(from)) {
    to.setItem(name, from[name]);
    from.removeItem(name);
  }
};

/** Tells what another tab of the same session has stored. The name is `null` when it cleared everything. */
export function watchOtherTabs(listener: Native.TabListener): () => void {
  const hear = ({ storageArea, key, newValue }: StorageEvent) =>
    storageArea === chosen && listener(key, newValue);
  addEventListener('storage', hear);
  return () => removeEventListener('storage', hear);
}
