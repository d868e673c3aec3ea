import { type Ledger, type LedgerItem, toDays, toTenths } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { NotYet } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { useBalances, useLedger } from '../../store/sources';
import { dayText, figureText, rangeText } from '../../strings/format';
import { colour, space } from '../../theme';
import type { ScreenProps } from '../routes';
import { LabelledFigure } from './LabelledFigure';

const availableBy = ({ opening, items }: Ledger) =>
  toDays(items.reduce((sum, { change }) => sum + toTenths(change), toTenths(opening)));

function Row({ item }: { item: LedgerItem }) {
  const { t } = useTranslation();
  return (
    <View accessible style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <Text variant="caption">{dayText(item.at)}</Text>
        <Text variant="smallStrong">{t(`ledger.${item.kind}`)}</Text>
        <Text variant="small">{t('ledger.forDates', { dates: rangeText(item) })}</Text>
      </View>
      <Text variant="strong" colour={item.change > 0 ? colour.success : colour.body}>
        {item.change > 0 ? `+${item.change}` : figureText(item.change)}
      </Text>
    </View>
  );
}

export function LedgerScreen({ route: { params } }: ScreenProps<'Ledger'>) {
  const { t } = useTranslation();
  const ledger = useLedger({ type: params.type, year: params.year });
  const type =
    useBalances().data?.find(({ leaveTypeCode }) => leaveTypeCode === params.type)?.leaveType.name ??
    params.type;
  return (
    <Screen title={t('ledger.title')} sources={[ledger]}>
      <Page>
        {ledger.data ? (
          <Card title={t('ledger.heading', { type, year: params.year })}>
            <LabelledFigure label={t('balances.available')} days={availableBy(ledger.data)} />
            {ledger.data.items.map((item) => (
              <Row key={item.id} item={item} />
            ))}
            {ledger.data.items.length === 0 && <Text variant="small">{t('ledger.empty')}</Text>}
            <LabelledFigure label={t('ledger.opening')} days={ledger.data.opening} />
          </Card>
        ) : (
          <NotYet source={ledger} />
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gap, paddingVertical: 2 },
});
