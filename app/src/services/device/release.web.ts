// The service worker keeps one release's files. The next release's worker waits until this page lets it in.
import { msSinceTouch } from './activity';
import type * as Native from './release';

const LOOK_EVERY_MS = 500;
const PAUSE_MS = 1500;

/** There is none on plain HTTP, and Metro's live reload must not be cached. */
const workers = __DEV__ ? undefined : (navigator.serviceWorker as ServiceWorkerContainer | undefined);
let registration: ServiceWorkerRegistration | undefined;

/** Another release has taken over, at the word of this tab or of another. */
let replaced = false;
let controlled = Boolean(workers?.controller);
workers?.addEventListener('controllerchange', () => {
  replaced = controlled;
  controlled = true;
});

const letIn = () => registration?.waiting?.postMessage('take over');

function isSafe({ busy, atStart }: Native.Moment): boolean {
  if (busy) return false;
  if (msSinceTouch() === Infinity) return true;
  const typed = Array.from(document.querySelectorAll('input')).some(({ value }) => value !== '');
  return atStart && !typed && !document.querySelector('[aria-modal=true]') && msSinceTouch() > PAUSE_MS;
}

/** Loads a new release at the first moment at which nothing would be lost. */
export const watchForRelease: typeof Native.watchForRelease = (moment) => {
  if (!workers) return () => undefined;
  const timer = setInterval(() => {
    if (!(replaced || registration?.waiting) || !isSafe(moment())) return;
    if (!replaced) return letIn();
    clearInterval(timer);
    location.reload();
  }, LOOK_EVERY_MS);
  return () => clearInterval(timer);
};

/** Installs the worker, or has it look for a new release. */
export async function checkForRelease(): Promise<void> {
  try {
    registration = await workers?.register('/app/worker.js', { scope: '/' });
    if (registration?.active) await registration.update();
  } catch {
    // With no signal, or with site data blocked, the app goes on as it is.
  }
}

/** A part of the app that failed to download cannot be asked for again without loading the page. */
export const startAgain: typeof Native.startAgain = async ({ error, online }) => {
  const partMissing = error instanceof Error && error.name === 'AsyncRequireError';
  // Any other crash would only come again at the same address.
  if (!partMissing || !online) history.replaceState(null, '', '/app/');
  if (!online) return false;
  // The part may be gone from the server, with the release that this worker keeps.
  if (partMissing) await registration?.unregister();
  location.reload();
  return true;
};
