import { t } from 'i18next';
import * as z from 'zod';
import { showToast } from '../services/device/toast';
import { openVault } from '../services/device/vault';
import type { State, Thunk } from '.';
import { api, forgetReplies } from './api';
import { drafts, storedForms } from './drafts';
import { outbox, storedAttempts } from './outbox/slice';
import { sync, type SyncState } from './sync/slice';

/** Raise this when a cached reply changes shape. The cache is then fetched again. */
const CACHE = 'cache/2/';
/** Drafts cannot be fetched again: a new format needs a new name here, and a migration from this one. */
const DRAFTS = 'drafts/1';
const FEED = `${CACHE}feed`;
const QUERIES = `${CACHE}query/`;

const storedDrafts = z.object({ forms: storedForms, attempts: storedAttempts });

type StoredQueries = Parameters<typeof api.util.upsertQueryEntries>[0];

export interface Persistence {
  /** Writes whatever has changed since the last call. */
  save(): Promise<void>;
  forgetCache(): Promise<void>;
  forgetEverything(): Promise<void>;
}

/** Each thing to keep: its name, what tells that it has changed, and what is written. */
function* persistedEntries(state: State): Generator<[name: string, identity: unknown, value: unknown]> {
  yield [DRAFTS, state.drafts, state.drafts];
  yield [FEED, state.sync, state.sync];
  for (const [key, entry] of Object.entries(state.api.queries)) {
    if (entry?.data === undefined) continue;
    yield [
      QUERIES + key,
      entry.data,
      { endpointName: entry.endpointName, arg: entry.originalArgs, value: entry.data },
    ];
  }
}

/** Loads what this employee has on the device into the store. */
export const restore =
  (employeeId: string): Thunk<Promise<Persistence>> =>
  async (dispatch, getState) => {
    const vault = await openVault(employeeId);
    const [[savedDrafts], [savedFeed], savedQueries] = await Promise.all([
      vault.read(DRAFTS),
      vault.read(FEED),
      vault.read(QUERIES),
    ]);
    const { forms = {}, attempts = {} } = storedDrafts.safeParse(savedDrafts).data ?? {};
    dispatch(drafts.actions.restored(forms));
    dispatch(outbox.actions.restored(attempts));
    dispatch(forgetReplies);
    dispatch(api.util.upsertQueryEntries(savedQueries as StoredQueries));
    dispatch(sync.actions.restored(savedFeed as SyncState));

    const written = new Map(Array.from(persistedEntries(getState()), ([name, identity]) => [name, identity]));
    let lastWrite = Promise.resolve();
    return {
      save() {
        for (const [name, identity, value] of persistedEntries(getState())) {
          if (written.get(name) === identity) continue;
          written.set(name, identity);
          // A cache entry that cannot be written is only fetched again, so nobody needs telling.
          lastWrite = vault.write(name, value).catch(() => {
            if (name === DRAFTS) showToast(t('failure.notSaved'));
          });
        }
        return lastWrite;
      },
      forgetCache: () => vault.remove('cache/'),
      forgetEverything: vault.destroy,
    };
  };
