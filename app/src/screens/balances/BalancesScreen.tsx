import { yearOf } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Figures } from '../../components/Figures';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Ring } from '../../components/Ring';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { useToday } from '../../store/hooks';
import { helpContact } from '../../store/outside';
import { useBalances, useFreshStanding, useMe } from '../../store/sources';
import { figureText } from '../../strings/format';
import { colour } from '../../theme';
import { useStack } from '../routes';
import { type Holding, holdingsIn } from './holdings';

const FIGURES = ['opening', 'used', 'pending', 'available'] as const;

function BalanceCard({ holding: { type, balance }, year }: { holding: Holding; year: number }) {
  const { t } = useTranslation();
  const navigation = useStack();
  if (!balance) {
    return (
      <Card title={type.name}>
        <Text variant="small">{t('home.notRecorded', { year })}</Text>
      </Card>
    );
  }
  return (
    <Card
      hint={t('balances.ledgerHint')}
      onPress={() => navigation.navigate('Ledger', { type: type.code, year })}
    >
      <View style={layout.row}>
        <Ring balance={balance} size={64} />
        <View style={layout.fill}>
          <Text variant="strong">{type.name}</Text>
          <Text variant="small">
            {t('balances.daysAvailable', { count: balance.available, figure: figureText(balance.available) })}
          </Text>
        </View>
        <Icon name="right" />
      </View>
      <Figures
        figures={FIGURES.map((name) => ({
          value: figureText(balance[name]),
          caption: t(`balances.${name}`),
          short: balance[name] < 0,
        }))}
      />
      {balance.available < 0 && (
        <Text variant="small" colour={colour.danger}>
          {t('balances.overdrawn', { contact: helpContact() })}
        </Text>
      )}
    </Card>
  );
}

export function BalancesScreen() {
  const { t } = useTranslation();
  const [me, balances, today] = [useMe(), useBalances(), useToday()];
  const [chosenYear, setChosenYear] = useState<number>();
  useFreshStanding();

  if (!balances.data || !today) {
    return (
      <Screen title={t('balances.title')} sources={[balances]}>
        <NotYet source={balances.data ? me : balances} />
      </Screen>
    );
  }
  const year = chosenYear ?? yearOf(today);
  const years = [...new Set([yearOf(today), ...balances.data.map((balance) => balance.year)])].sort();
  const holdings = holdingsIn(year, balances.data);
  return (
    <Screen title={t('balances.title')} sources={[balances]}>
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
        {holdings.map((holding) => (
          <BalanceCard key={holding.type.code} holding={holding} year={year} />
        ))}
        {holdings.length === 0 && (
          <Placeholder title={t('balances.none')} help={t('balances.noneForYear', { year })} />
        )}
      </Page>
    </Screen>
  );
}
