import type { Application, Approval } from '@employee-records/core';
import { mdiMessageTextOutline } from '@mdi/js';
import { t as translate } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { PersonLine } from '../../components/PersonLine';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session/me';
import { applicationTitle, dayText } from '../../strings/format';
import { colour } from '../../theme';
import { DatesLine } from '../applications/DatesLine';
import { reasonOf } from '../applications/facts';
import { IconLine } from '../applications/IconLine';
import { KindIcon } from '../applications/KindIcon';
import { Standing } from '../applications/Standing';
import { decidedText, waitingText } from '../applications/StatusHistory';
import { UnsettledMark } from '../applications/Unsettled';
import { useStack } from '../routes';
import { Marks } from './Marks';

const REASON = { path: mdiMessageTextOutline };

/** Who decided it, who has it if not the reader, or who passed it up to the reader. */
function whoText(application: Application, readerId: string | undefined): string | null {
  if (application.status !== 'pending') return decidedText(application);
  if (application.approverId !== readerId) return waitingText(application);
  const forwarder = application.forwards.at(-1)?.by;
  return forwarder ? translate('forward.byName', { name: forwarder.name }) : null;
}

export const ApprovalRow = memo(function ApprovalRow({ approval }: { approval: Approval }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { application, applicant } = approval;
  const { kind, id, status, createdAt, decidedAt, cancelledAt } = application;
  const who = whoText(
    application,
    useAppSelector((state) => selectMe(state)?.employee.id),
  );
  return (
    <Card onPress={() => navigation.navigate('Review', { kind, id })} style={styles.row}>
      <PersonLine
        name={applicant.name}
        below={t('common.pair', { first: applicant.employeeCode, second: applicant.office })}
      >
        {status !== 'pending' && <Standing application={application} />}
      </PersonLine>
      <View style={layout.spread}>
        <IconLine icon={<KindIcon application={application} size={20} />}>
          <Text variant="smallStrong">{applicationTitle(application)}</Text>
        </IconLine>
        <Text variant="caption" style={layout.shrink}>
          {t(`approvals.dated.${status}`, { date: dayText(cancelledAt ?? decidedAt ?? createdAt) })}
        </Text>
      </View>
      <DatesLine application={application} />
      <IconLine icon={<Icon name={REASON} size={20} colour={colour.muted} />}>
        <Text variant="small" numberOfLines={1}>
          {reasonOf(application)}
        </Text>
      </IconLine>
      {who && <Text variant="caption">{who}</Text>}
      <Marks approval={approval} />
      <UnsettledMark id={id} />
    </Card>
  );
});

const styles = StyleSheet.create({ row: { gap: 4 } });
