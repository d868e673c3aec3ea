import { type Approval, type Brief, isSameOffice } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { briefTitle } from '../../strings/format';
import { colour } from '../../theme';
import { briefDates } from '../applications/facts';
import { useStack } from '../routes';

function Overlap({ other }: { other: Brief }) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <View style={layout.spread}>
        <Text variant="smallStrong" style={layout.shrink}>
          {other.applicantName}
        </Text>
        <StatusChip status={other.status} />
      </View>
      <Text variant="small">{t('common.pair', { first: other.applicantCode, second: other.office })}</Text>
      <Text variant="small" colour={colour.body}>
        {t('common.pair', { first: briefTitle(other), second: briefDates(other) })}
      </Text>
    </View>
  );
}

/** Those of the applicant's own office, with the rest folded away. */
export function Overlaps({
  approval: { application, applicant, overlaps, overlapTotal },
}: {
  approval: Approval;
}) {
  const { t } = useTranslation();
  const navigation = useStack();
  const [unfolded, setUnfolded] = useState(false);
  const own = overlaps.filter(({ office }) => isSameOffice(office, applicant.office));
  const rest = overlaps.filter((other) => !own.includes(other));
  const unlisted = overlapTotal - overlaps.length;
  const row = (other: Brief) => <Overlap key={other.id} other={other} />;
  return (
    <Card title={t('approvals.overlaps')}>
      {overlapTotal === 0 && <Text variant="small">{t('approvals.noOverlaps')}</Text>}
      {own.map(row)}
      {overlapTotal > own.length && (
        <Touchable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={layout.row}>
          <Text variant="smallStrong" style={layout.fill}>
            {t(rest.length > 0 ? 'approvals.otherOffices' : 'approvals.more', {
              count: overlapTotal - own.length,
            })}
          </Text>
          <Icon name={unfolded ? 'up' : 'down'} />
        </Touchable>
      )}
      {unfolded && rest.map(row)}
      {unfolded && unlisted > 0 && (
        <>
          <Text variant="small">{t('approvals.unlisted', { count: unlisted })}</Text>
          <Button
            look="outline"
            label={t('away.title')}
            onPress={() => navigation.push('Away', { date: application.fromDate })}
          />
        </>
      )}
    </Card>
  );
}
