import { t } from 'i18next';
import { showToast } from '../services/toast';
import { openVault } from '../services/vault';
import { drafts, storedDrafts } from './drafts';
import { type Feed, feed } from './feed';
import { queries } from './queries';
import type { State, Thunk } from './types';

/** Raise this when a cached reply changes shape. The cache is then fetched again. */
const CACHE = 'cache/1/';
/** Drafts cannot be fetched again: a new format needs a new name here, and a migration from this one. */
const DRAFTS = 'drafts/1';
const FEED = `${CACHE}feed`;
const QUERIES = `${CACHE}query/`;

type StoredQueries = Parameters<typeof queries.util.upsertQueryEntries>[0];

export interface Persistence {
  /** Writes whatever has changed since the last call. */
  save(state: State): Promise<void>;
  forgetCache(): Promise<void>;
  forgetEverything(): Promise<void>;
}

/** Each thing to keep: its name, what tells that it has changed, and what is written. */
function* keepsakes(state: State): Generator<[name: string, identity: unknown, value: unknown]> {
  yield [DRAFTS, state.drafts, state.drafts];
  yield [FEED, state.feed, state.feed];
  for (const [key, entry] of Object.entries(state.queries.queries)) {
    if (entry?.data === undefined || entry.endpointName === 'review') continue;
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
    const checkedDrafts = storedDrafts.safeParse(savedDrafts).data;
    if (checkedDrafts) dispatch(drafts.actions.restored(checkedDrafts));
    dispatch(queries.util.resetApiState());
    dispatch(queries.util.upsertQueryEntries(savedQueries as StoredQueries));
    dispatch(feed.actions.updated(savedFeed as Feed));

    const written = new Map(Array.from(keepsakes(getState()), ([name, identity]) => [name, identity]));
    let lastWrite = Promise.resolve();
    return {
      save(state) {
        for (const [name, identity, value] of keepsakes(state)) {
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
