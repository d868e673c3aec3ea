import { type Approval, cancelledOnceStarted, KINDS, STATUSES } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { layout } from '../../components/layout';
import { PersonLine } from '../../components/PersonLine';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useApprovals, useMe } from '../../store/sources';
import { applicationTitle, dayText } from '../../strings/format';
import { colour, space } from '../../theme';
import { DatesLine } from '../applications/DatesLine';
import { cancelledText } from '../applications/StatusHistory';
import { type ScreenProps, useStack } from '../routes';

function Row({ approval: { application, applicant } }: { approval: Approval }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { kind, id, status, createdAt } = application;
  return (
    <Card onPress={() => navigation.navigate('Review', { kind, id })}>
      <PersonLine name={applicant.name} below={applicationTitle(application)}>
        {status === 'pending' ? (
          <Text variant="caption">{t('approvals.dated.pending', { date: dayText(createdAt) })}</Text>
        ) : (
          <StatusChip status={status} />
        )}
      </PersonLine>
      <DatesLine application={application} />
      {cancelledOnceStarted(application) && (
        <Text variant="smallStrong" colour={colour.warning}>
          {cancelledText(application)}
        </Text>
      )}
    </Card>
  );
}

export function ApprovalsScreen({ navigation, route }: ScreenProps<'Approvals'>) {
  const { t } = useTranslation();
  const { kind = 'leave', status = 'pending' } = route.params ?? {};
  const me = useMe();
  const approvals = useApprovals({ kind, status });
  const counts = me.data && {
    leave: me.data.counts.pendingLeaveApprovals,
    tour: me.data.counts.pendingTourApprovals,
  };
  const kinds = KINDS.map((value) => {
    const label = t(`${value}.name`);
    return { value, label: counts ? t('common.counted', { label, count: counts[value] }) : label };
  });

  function empty() {
    if (!approvals.data) return <NotYet source={approvals} />;
    if (status === 'pending')
      return (
        <Placeholder icon="check" title={t('home.nothingWaiting')} help={t('approvals.nonePendingHelp')} />
      );
    return <Placeholder title={t(`application.none.${status}`)} />;
  }

  return (
    <Screen title={t('approvals.title')} sources={[approvals, me]}>
      <Choices
        look="tabs"
        label={t('approvals.kind')}
        options={kinds}
        value={kind}
        onChange={(value) => navigation.setParams({ kind: value })}
      />
      <Choices
        look="chips"
        label={t('status.filter')}
        options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
      />
      <List
        key={kind + status}
        data={approvals.data}
        keyExtractor={({ application }) => application.id}
        contentContainerStyle={[layout.page, styles.list]}
        ListEmptyComponent={empty()}
        ListFooterComponent={approvals.more ? <NotYet source={approvals.more} /> : null}
        onEndReached={approvals.more?.refresh}
        onEndReachedThreshold={2}
        renderItem={({ item }) => <Row approval={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: space.tight } });
