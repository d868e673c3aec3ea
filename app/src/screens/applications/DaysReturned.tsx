import { chargesByYear, type Span, toDays } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useBalances } from '../../store/balances';
import { daysText, leaveTypeText, rangeText } from '../../strings/format';
import { colour } from '../../theme';

/** What giving up a leave, or the rest of one, returns: in all, and to each year of the balance that gave it. */
export function DaysReturned({ span, dated = false }: { span: Span; dated?: boolean }) {
  const { t } = useTranslation();
  const type = useBalances().data?.find(({ leaveTypeCode }) => leaveTypeCode === span.chargedTo)?.leaveType;
  const charges = chargesByYear(span);
  if (charges.length === 0) return <Text variant="smallStrong">{t('returned.none')}</Text>;

  const count = toDays(charges.reduce((sum, { tenths }) => sum + tenths, 0));
  const name = type ? leaveTypeText(type) : span.chargedTo;
  return (
    <View>
      <Text variant="smallStrong">
        {t(dated ? 'returned.dated' : 'returned.all', { count, dates: rangeText(span) })}
      </Text>
      {charges.map(({ year, tenths }) => (
        <Text key={year} variant="small" colour={colour.body}>
          {t('returned.toYear', { name, year, days: daysText(toDays(tenths)) })}
        </Text>
      ))}
    </View>
  );
}
