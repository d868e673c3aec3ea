import { type Ledger, toDays, toTenths } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { NotYet } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { useBalances, useLedger } from '../../store/balances';
import { figureText, leaveTypeText } from '../../strings/format';
import { colour, space } from '../../theme';
import type { ScreenProps } from '../routes';
import { BalanceWarning } from './BalanceCard';
import { hasEnded, outcomeOf } from './explain';
import { LabelledFigure } from './LabelledFigure';
import { itemLine, type LedgerLine, openingLines } from './ledgerLines';
import { Lines } from './Lines';

const availableBy = ({ opening, items }: Ledger) =>
  toDays(items.reduce((sum, { change }) => sum + toTenths(change), toTenths(opening)));

function Row({ date, title, notes, days, withdrawn }: LedgerLine) {
  const struck = withdrawn && styles.withdrawn;
  return (
    <View accessible style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        {date !== null && <Text variant="caption">{date}</Text>}
        <Text variant="smallStrong" style={struck}>
          {title}
        </Text>
        <Lines lines={notes} />
      </View>
      <Text variant="strong" colour={days > 0 && !withdrawn ? colour.success : colour.body} style={struck}>
        {days > 0 ? `+${days}` : figureText(days)}
      </Text>
    </View>
  );
}

/** Reads downwards like a passbook, with what it comes to always in view at the foot. */
export function LedgerScreen({ route }: ScreenProps<'Ledger'>) {
  const { t } = useTranslation();
  const { type, year } = route.params;
  const ledger = useLedger({ type, year });
  const balances = useBalances().data?.filter(({ leaveTypeCode }) => leaveTypeCode === type) ?? [];

  if (!ledger.data) {
    return (
      <Screen title={t('ledger.title')} sources={[ledger]}>
        <NotYet source={ledger} />
      </Screen>
    );
  }
  const available = availableBy(ledger.data);
  const balance = balances.find((candidate) => candidate.year === year);
  const ended = balance !== undefined && hasEnded(balance);
  return (
    <Screen title={t('ledger.title')} sources={[ledger]}>
      <List
        data={[...ledger.data.items].reverse()}
        style={styles.sheet}
        ListHeaderComponent={
          <View style={layout.stack}>
            <Text variant="strong" level={2}>
              {t('ledger.heading', { type: balances[0] ? leaveTypeText(balances[0].leaveType) : type, year })}
            </Text>
            {openingLines(ledger.data.openingParts, year, balances).map((line, index) => (
              <Row key={index} {...line} />
            ))}
            <LabelledFigure label={t('ledger.opening')} days={ledger.data.opening} />
          </View>
        }
        ListEmptyComponent={<Text variant="small">{t('ledger.empty')}</Text>}
        ListFooterComponent={
          // The balance comes in another reply, and explains this one only while the two agree.
          balance?.available === available ? (
            <>
              {ended && <Lines lines={outcomeOf(balance)} />}
              <BalanceWarning balance={balance} />
            </>
          ) : null
        }
        renderItem={({ item }) => <Row {...itemLine(item)} />}
      />
      <View style={[styles.sheet, styles.foot]}>
        <LabelledFigure label={t(ended ? 'balances.closing' : 'balances.available')} days={available} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colour.card },
  row: { paddingHorizontal: space.gap },
  withdrawn: { textDecorationLine: 'line-through' },
  foot: {
    paddingHorizontal: space.page,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderTopColor: colour.divider,
  },
});
