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

/** Raise this when a cached reply changes shape. The cache is then fetched again. */
const CACHE = 'cache/3/';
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
function* persistedEntries(state: State): Generator<[name: string, identity: unknown, value: unknown]> {
  yield [DRAFTS, state.drafts, state.drafts];
  yield [BOOK_SEEN, state.bookSeen, state.bookSeen];
  for (const [key, entry] of Object.entries(state.api.queries)) {
    if (entry?.data === undefined) continue;
    const { endpointName, originalArgs: arg, data: value } = entry;
    const folder = LATE_ENDPOINTS.includes(endpointName) ? LATE_QUERIES : QUERIES;
    yield [folder + key, value, { endpointName, arg, value }];
  }
  // Each vouches for what comes before it, so the order keeps them true if the app is killed midway.
  yield [SYNC, state.sync, state.sync];
  yield [CURSOR, state.sync.cursor, { cursor: state.sync.cursor }];
}

/** Loads what this employee has on the device into the store. */
export const restore =
  (employeeId: string): Thunk<Promise<Persistence>> =>
  async (dispatch, getState, extra) => {
    const vault = await openVault(employeeId);
    const [[savedDrafts], [savedSeen], [savedCursor], [savedSync], savedQueries] = await Promise.all([
      vault.read(DRAFTS),
      vault.read(BOOK_SEEN),
      vault.read(CURSOR),
      vault.read(SYNC),
      vault.read(QUERIES),
    ]);
    // Whatever an earlier release cached.
    if (savedQueries.length === 0) await vault.remove('cache/');

    const fromDevice = new WeakSet<object>();
    function restoreQueries(entries: StoredQueries) {
      for (const { value } of entries) fromDevice.add(value);
      dispatch(api.util.upsertQueryEntries(entries));
    }
    const { forms = {}, attempts = {} } = storedDrafts.safeParse(savedDrafts).data ?? {};
    dispatch(drafts.actions.restored(forms));
    dispatch(outbox.actions.restored(attempts));
    dispatch(bookSeen.actions.restored(savedSeen ?? {}));
    dispatch(forgetReplies);
    restoreQueries(savedQueries as StoredQueries);
    dispatch(sync.actions.restored((savedSync ?? savedCursor ?? {}) as Partial<SyncState>));

    const written = new Map<string, unknown>([[DRAFTS, getState().drafts]]);
    let lastWrite = Promise.resolve();
    let late: Promise<void> | undefined;

    async function write(name: string, value: unknown) {
      try {
        await vault.write(name, value);
      } catch {
        if (name === DRAFTS) showToast(t('failure.notSaved'));
        // The older copy must not pass for this one. A missing entry is simply fetched again.
        else await vault.remove(name).catch(() => undefined);
      }
    }

    async function restoreLate() {
      const entries = await vault.read(LATE_QUERIES).catch(() => []);
      if (extra.activeSession?.persistence === persistence) restoreQueries(entries as StoredQueries);
    }

    const persistence: Persistence = {
      save() {
        for (const [name, identity, value] of persistedEntries(getState())) {
          if (written.get(name) === identity) continue;
          written.set(name, identity);
          if (!fromDevice.delete(identity as object)) lastWrite = write(name, value);
        }
        return lastWrite;
      },
      restoreLate: () => (late ??= restoreLate()),
      forgetCache: () => vault.remove('cache/'),
      forgetEverything: vault.destroy,
    };
    return persistence;
  };

/** Forgets every cached record, in case one of them is what a screen choked on, unless they cannot be fetched again. */
export const dropCache: Thunk<Promise<void>> = async (dispatch, getState, { activeSession }) => {
  if ((await probeServer()).error) return;
  await activeSession?.persistence.forgetCache();
  dispatch(forgetReplies);
  dispatch(sync.actions.restored({ cursor: getState().sync.cursor }));
};
