import { hasOwnBalance, yearOf } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '../../components/Choices';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { useLeaveAccount } from '../../store/balances';
import { useToday } from '../../store/hooks';
import { useMe } from '../../store/session/profile';
import { useSyncOnOpening } from '../../store/source';
import { BalanceCard, TypeCard } from './BalanceCard';
import { notesOn, termsOfType } from './explain';
import { holdingsIn } from './holdings';
import { PrintAccount } from './PrintAccount';

export function BalancesScreen() {
  const { t } = useTranslation();
  const [me, account, today] = [useMe(), useLeaveAccount(), useToday()];
  const [chosenYear, setChosenYear] = useState<number>();
  useSyncOnOpening();

  if (!account.data || !today) {
    return (
      <Screen title={t('balances.title')} sources={[account]}>
        <NotYet source={account.data ? me : account} />
      </Screen>
    );
  }
  const { items: balances, leaveTypes } = account.data;
  const thisYear = yearOf(today);
  const year = chosenYear ?? thisYear;
  const years = [...new Set([thisYear, ...balances.map((balance) => balance.year)])].sort();
  const holdings = holdingsIn(year, balances).filter(({ type, balance }) => type.offered || balance);
  const others = year < thisYear ? [] : leaveTypes.filter((type) => !hasOwnBalance(type));
  return (
    <Screen title={t('balances.title')} sources={[account]}>
      {years.length > 1 && (
        <Choices
          look="tabs"
          label={t('balances.year')}
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={setChosenYear}
        />
      )}
      <Page>
        {holdings.length === 0 && (
          <Placeholder title={t('balances.none')} help={t('balances.noneForYear', { year })} />
        )}
        {holdings.map(({ type, balance }) =>
          balance ? (
            <BalanceCard key={type.code} balance={balance} notes={notesOn(balance, leaveTypes, today)} />
          ) : (
            <TypeCard key={type.code} type={type} notes={[t('home.notRecorded', { year })]} />
          ),
        )}
        {others.map((type) => (
          <TypeCard key={type.code} type={type} notes={termsOfType(type, balances)} />
        ))}
        <PrintAccount types={holdings.map(({ type }) => type)} />
      </Page>
    </Screen>
  );
}
