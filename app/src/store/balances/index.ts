import type { Balance, Ledger } from '@employee-records/core';
import { getBalances, getLedger, type LedgerKey } from '../../services/balances';
import type { State } from '..';
import { api, revalidating } from '../api';
import { type Source, useSyncOnOpening } from '../source';
import { keptRead, useKept } from '../topics';

const { balances, ledger } = api.injectEndpoints({
  endpoints: (build) => ({
    balances: build.query({ queryFn: revalidating(getBalances()) }),
    ledger: build.query<Ledger, LedgerKey>({ query: getLedger }),
  }),
}).endpoints;

export const balancesTopic = keptRead(balances, undefined);

export const selectBalances = (state: State): Balance[] =>
  balancesTopic.select(state).data?.value.items ?? [];

const ledgerTopic = ({ type, year }: LedgerKey) =>
  keptRead(
    ledger,
    { type, year },
    {
      // Days taken and given back between two looks leave the balance as it was, and the ledger longer.
      isTouchedBy: ({ mine, event, application }) =>
        mine && application.kind === 'leave' && event !== 'submitted' && event !== 'approved',
      restsOn: (state) =>
        selectBalances(state).find((held) => held.leaveTypeCode === type && held.year === year),
    },
  );

export const ledgerTopics = (state: State) =>
  selectBalances(state).map(({ leaveTypeCode: type, year }) => ledgerTopic({ type, year }));

/** The balances, with the kinds of leave on offer and the holidays. */
export function useLeaveAccount() {
  const source = useKept(balancesTopic);
  return { ...source, data: source.data?.value };
}

export function useBalances(): Source<Balance[]> {
  const source = useLeaveAccount();
  return { ...source, data: source.data?.items };
}

export const useLedger = (key: LedgerKey) => useKept(ledgerTopic(key), useSyncOnOpening());
