import { balances, ledger, statement } from '@employee-records/core/replies';
import { json } from './http';

export const getBalances = () => ({ url: '/leave-balances', read: json(balances) });

export type LedgerKey = { type: string; year: number };

export const getLedger = ({ type, year }: LedgerKey) => ({
  url: `/leave-balances/${encodeURIComponent(type)}/ledger`,
  params: { year },
  read: json(ledger),
});

export const getStatement = (type: string) => ({
  url: `/leave-balances/${encodeURIComponent(type)}/statement`,
  read: json(statement),
});
