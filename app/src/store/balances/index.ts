import { type Balance, type Ledger, replay, toTenths } from '@employee-records/core';
import { getBalances, getLedger, type LedgerKey } from '../../services/balances';
import { api, revalidating } from '../api';
import { load, type Source, type Topic, useKeptSource, useSyncOnOpening, useTopicSource } from '../source';

export const { balances, ledger } = api.injectEndpoints({
  endpoints: (build) => ({
    balances: build.query({ queryFn: revalidating(getBalances()) }),
    ledger: build.query<Ledger, LedgerKey>({ query: getLedger }),
  }),
}).endpoints;

function explains(held: Ledger | undefined, { opening, pending, used }: Balance): boolean {
  if (held?.opening !== opening) return false;
  const [totals] = replay(held.items.map((item) => ({ ...item, change: toTenths(item.change) })));
  return (totals?.pending ?? 0) === toTenths(pending) && (totals?.used ?? 0) === toTenths(used);
}

/** The balances, then each ledger that no longer adds up to its balance. */
export const balancesTopic: Topic = {
  name: 'ledgers',
  // Days taken and given back between two looks leave the balance as it was, and the ledger longer.
  isTouchedBy: ({ mine, event, application }) =>
    mine && application.kind === 'leave' && event !== 'submitted' && event !== 'approved',
  refresh: (need) => async (dispatch, getState) => {
    const failure = await dispatch(load(balances, undefined, need.recheck));
    if (failure) return failure;
    const loads = balances
      .select(undefined)(getState())
      .data?.value.items.map((balance) => {
        const key = { type: balance.leaveTypeCode, year: balance.year };
        return dispatch(
          load(ledger, key, need.stale || !explains(ledger.select(key)(getState()).data, balance)),
        );
      });
    return (await Promise.all(loads ?? [])).find(Boolean);
  },
};

/** The balances, with the kinds of leave on offer and the holidays. */
export function useLeaveAccount() {
  const source = useKeptSource(balances.useQuery(undefined), balances);
  return { ...source, data: source.data?.value };
}

export function useBalances(): Source<Balance[]> {
  const source = useLeaveAccount();
  return { ...source, data: source.data?.items };
}

export const useLedger = (key: LedgerKey) =>
  useTopicSource(ledger.useQuery(key), balancesTopic, useSyncOnOpening());
