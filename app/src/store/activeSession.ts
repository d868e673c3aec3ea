import type { Account } from '../services/account';

/**
 * How much a round of syncing asks. `feed` costs one call while nothing happens. `records` also asks after
 * what the personnel system changes without a word in the feed, and `everything` after the service book too.
 */
export type Depth = 'feed' | 'records' | 'everything';

export type Sync = (depth: Depth) => Promise<void>;

export interface Persistence {
  /** Writes whatever has changed since the last call. */
  save(): Promise<void>;
  /** Loads, once, what the first screen did not wait for. */
  restoreLate(): Promise<void>;
  /** Takes in what another tab has stored under a name. True if that was the drafts. */
  changedElsewhere(name: string): Promise<boolean>;
  forgetCache(): Promise<void>;
  forgetEverything(): Promise<void>;
}

/** What belongs to the signed-in person and is not plain data. */
export type ActiveSession = { account: Account; persistence: Persistence; sync: Sync };

/** The last argument of every thunk. */
export type Extra = { activeSession?: ActiveSession };
