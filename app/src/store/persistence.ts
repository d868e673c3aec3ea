import { t } from 'i18next';
import * as z from 'zod';
import { showToast } from '../services/device/toast';
import { openVault } from '../services/device/vault';
import { probeServer } from '../services/http';
import type { State, Thunk } from '.';
import type { Persistence } from './activeSession';
import { api, forgetReplies } from './api';
import { drafts, storedForms } from './drafts/slice';
import { storedAttempts } from './outbox/attempt';
import { outbox } from './outbox/slice';
import { bookSeen } from './service-book/seen';
import { sync, type SyncState } from './sync/slice';

/** Raise this when a cached reply changes shape, and list the old name below. The cache is then fetched again. */
const CACHE = 'cache/3/';
const EARLIER_CACHES = ['cache/1/', 'cache/2/'];
/** Drafts cannot be fetched again, so their schemas also read what every earlier release stored. */
const DRAFTS = 'drafts/1';
/** Outlasts an expiry, so that what happened meanwhile is told after signing in again. */
const CURSOR = 'cursor/1';
/** Outlasts an expiry too, so that entries made meanwhile are marked as new. */
const BOOK_SEEN = 'book-seen/1';
const SYNC = `${CACHE}sync`;
const QUERIES = `${CACHE}query/`;
const LATE_QUERIES = `${CACHE}late-query/`;

/** Too large to make the first screen wait for. */
const LATE_ENDPOINTS = ['book'];

const storedDrafts = z.object({ forms: storedForms.catch({}), attempts: storedAttempts.catch({}) });

type StoredQueries = Parameters<typeof api.util.upsertQueryEntries>[0];

/** Each thing to keep: its name, what tells that it has changed, and what is written. */
function* persistedEntries(
  state: State,
  cacheIsShared: boolean,
): Generator<[name: string, identity: unknown, value: unknown]> {
  yield [DRAFTS, state.drafts, state.drafts];
  yield [BOOK_SEEN, state.bookSeen, state.bookSeen];
  for (const [key, entry] of Object.entries(state.api.queries)) {
    if (entry?.data === undefined) continue;
    const { endpointName, originalArgs: arg, data: value } = entry;
    const folder = LATE_ENDPOINTS.includes(endpointName) ? LATE_QUERIES : QUERIES;
    yield [folder + key, value, { endpointName, arg, value }];
  }
  // Each vouches for what comes before it, so the order keeps them true if the app is killed midway.
  // Stamps cannot vouch for entries that another tab also writes, so the next start then fetches them all.
  yield [SYNC, state.sync, cacheIsShared ? { ...state.sync, stamps: {} } : state.sync];
  yield [CURSOR, state.sync.cursor, { cursor: state.sync.cursor }];
}

/** Loads what this employee has on the device into the store. */
export const restore =
  (employeeId: string): Thunk<Promise<Persistence>> =>
  async (dispatch, getState, extra) => {
    const vault = await openVault(employeeId);
    // What can be fetched again need not be readable. The drafts must be, or the next save would replace them.
    const readCached = (prefix: string) => vault.read(prefix).catch(() => []);
    const [[savedDrafts], [savedSeen], [savedCursor], [savedSync], savedQueries] = await Promise.all([
      vault.read(DRAFTS),
      readCached(BOOK_SEEN),
      readCached(CURSOR),
      readCached(SYNC),
      readCached(QUERIES),
    ]);
    await Promise.all(EARLIER_CACHES.map(vault.remove));

    const written = new Map<string, unknown>();
    let restoring = false;
    let cacheIsShared = false;

    function restoreDrafts(saved: unknown) {
      const { forms = {}, attempts = {} } = storedDrafts.safeParse(saved).data ?? {};
      restoring = true;
      dispatch(drafts.actions.restored(forms));
      dispatch(outbox.actions.restored(attempts));
      restoring = false;
      written.set(DRAFTS, getState().drafts);
    }

    const fromDevice = new WeakSet<object>();
    function restoreQueries(entries: StoredQueries) {
      for (const { value } of entries) fromDevice.add(value);
      dispatch(api.util.upsertQueryEntries(entries));
    }
    restoreDrafts(savedDrafts);
    dispatch(bookSeen.actions.restored(savedSeen ?? {}));
    dispatch(forgetReplies);
    restoreQueries(savedQueries as StoredQueries);
    dispatch(sync.actions.restored((savedSync ?? savedCursor ?? {}) as Partial<SyncState>));

    let lastWrite = Promise.resolve();
    let late: Promise<void> | undefined;

    async function write(name: string, value: unknown) {
      try {
        await vault.write(name, value);
      } catch {
        if (name === DRAFTS) showToast(t('failure.notSaved'), { stays: true });
        // The older copy must not pass for this one. A missing entry is simply fetched again.
        else await vault.remove(name).catch(() => undefined);
      }
    }

    async function restoreLate() {
      const entries = await readCached(LATE_QUERIES);
      if (extra.activeSession?.persistence === persistence) restoreQueries(entries as StoredQueries);
    }

    const persistence: Persistence = {
      save() {
        if (restoring) return lastWrite;
        for (const [name, identity, value] of persistedEntries(getState(), cacheIsShared)) {
          if (written.get(name) === identity) continue;
          written.set(name, identity);
          if (!fromDevice.delete(identity as object)) lastWrite = write(name, value);
        }
        return lastWrite;
      },
      restoreLate: () => (late ??= restoreLate()),
      async changedElsewhere(name) {
        cacheIsShared ||= vault.holds(name, CACHE);
        if (!vault.holds(name, DRAFTS)) return false;
        const [saved] = await vault.read(DRAFTS);
        if (extra.activeSession?.persistence === persistence) restoreDrafts(saved);
        return true;
      },
      forgetCache: () => vault.remove('cache/'),
      forgetEverything: vault.destroy,
    };
    return persistence;
  };

/** Forgets every cached record, in case one of them is what a screen choked on, unless they cannot be fetched again. True if it did. */
export const dropCache: Thunk<Promise<boolean>> = async (dispatch, getState, { activeSession }) => {
  if ((await probeServer()).error) return false;
  await activeSession?.persistence.forgetCache();
  dispatch(forgetReplies);
  dispatch(sync.actions.restored({ cursor: getState().sync.cursor }));
  return true;
};
