import type { Balance, LeaveType } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Figures } from '../../components/Figures';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Ring } from '../../components/Ring';
import { Text } from '../../components/Text';
import { figureText, leaveTypeText } from '../../strings/format';
import { colour } from '../../theme';
import { LeaveIcon } from '../applications/KindIcon';
import { useStack } from '../routes';
import { hasEnded, outcomeOf, warningOf } from './explain';
import { Lines } from './Lines';

const FIGURES = ['opening', 'used', 'pending', 'available'] as const;

export function BalanceWarning({ balance }: { balance: Balance }) {
  const warning = warningOf(balance);
  if (!warning) return null;
  return (
    <Text variant="smallStrong" colour={balance.available < 0 ? colour.danger : colour.warning}>
      {warning}
    </Text>
  );
}

/** For a type with no figures to show. */
export const TypeCard = ({ type, notes }: { type: LeaveType; notes: string[] }) => (
  <Card style={layout.row}>
    <LeaveIcon type={type} />
    <View style={layout.fill}>
      <Text variant="strong" level={2}>
        {leaveTypeText(type)}
      </Text>
      <Lines lines={notes} />
    </View>
  </Card>
);

export function BalanceCard({ balance, notes }: { balance: Balance; notes: string[] }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const ended = hasEnded(balance);
  return (
    <Card
      hint={t('balances.ledgerHint')}
      onPress={() => navigation.navigate('Ledger', { type: balance.leaveTypeCode, year: balance.year })}
    >
      <View style={layout.row}>
        {ended ? <LeaveIcon type={balance.leaveType} /> : <Ring balance={balance} size={64} />}
        <View style={layout.fill}>
          <Text variant="strong">{leaveTypeText(balance.leaveType)}</Text>
          <Lines lines={outcomeOf(balance)} />
        </View>
        <Icon name="right" />
      </View>
      <Figures
        figures={FIGURES.map((name) => ({
          value: figureText(balance[name]),
          caption: t(`balances.${ended && name === 'available' ? 'closing' : name}`),
          short: balance[name] < 0,
        }))}
      />
      <BalanceWarning balance={balance} />
      <Lines lines={notes} />
    </Card>
  );
}
