import { type Absence, countDates } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { layout } from '../../components/layout';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { briefTitle, daysText, rangeText } from '../../strings/format';
import { briefDates, dateList } from '../applications/facts';

/** The applicant's leave that no working day parts from this one. */
export function WholeAbsence({ absence }: { absence: Absence }) {
  const { t } = useTranslation();
  const whole = t('common.pair', { first: rangeText(absence), second: daysText(countDates(absence)) });
  return (
    <Card title={t('absence.title')}>
      {absence.adjoining.map((other) => (
        <View key={other.id} accessible>
          <View style={layout.spread}>
            <Text variant="smallStrong" style={layout.shrink}>
              {briefTitle(other)}
            </Text>
            <StatusChip status={other.status} />
          </View>
          <Text variant="small">{briefDates(other)}</Text>
        </View>
      ))}
      <Facts
        facts={[
          [t('absence.whole'), whole],
          [t('absence.between'), dateList(absence.daysBetween)],
        ]}
      />
    </Card>
  );
}
