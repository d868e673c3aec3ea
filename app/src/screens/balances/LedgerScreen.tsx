import { type Ledger, type LedgerItem, toDays, toTenths } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { NotYet } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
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
      {ledger.data ? (
        <List
          data={ledger.data.items}
          initialNumToRender={8}
          style={styles.sheet}
          ListHeaderComponent={
            <View style={layout.stack}>
              <Text variant="strong" level={2}>
                {t('ledger.heading', { type, year: params.year })}
              </Text>
              <LabelledFigure label={t('balances.available')} days={availableBy(ledger.data)} />
            </View>
          }
          ListEmptyComponent={<Text variant="small">{t('ledger.empty')}</Text>}
          ListFooterComponent={<LabelledFigure label={t('ledger.opening')} days={ledger.data.opening} />}
          renderItem={({ item }) => <Row item={item} />}
        />
      ) : (
        <NotYet source={ledger} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colour.card },
  row: { paddingHorizontal: space.gap },
});
