import { type Application, type Kind, type Status, STATUSES, toDays, toTenths } from '@employee-records/core';
import { t as translate } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { useApplications } from '../../store/sources';
import { applicationTitle, dayText } from '../../strings/format';
import { cardShadow, radius, space } from '../../theme';
import { FORM_ROUTE, type ScreenProps, useStack } from '../routes';
import { DatesLine } from './DatesLine';
import { TitleLine } from './TitleLine';

/** The line that matters most for each status. */
function gistOf(application: Application): string {
  const { status, approver, createdAt, remarks, cancelReason } = application;
  if (status === 'pending')
    return translate('application.with', { name: approver.name, date: dayText(createdAt) });
  if (status === 'rejected' && remarks) return remarks;
  if (application.kind === 'tour') return cancelReason ?? application.purpose;
  const { days, daysRestored: restored, reason } = application;
  if (restored === null) return reason;
  if (restored === days) return translate('application.allRestored', { count: days });
  return translate('application.takenAndRestored', {
    taken: toDays(toTenths(days) - toTenths(restored)),
    restored,
  });
}

function ApplicationList({ kind }: { kind: Kind }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const applications = useApplications(kind);
  const [filter, setFilter] = useState<Status | 'all'>('all');
  const filters = (['all', ...STATUSES] as const).map((value) => ({ value, label: t(`status.${value}`) }));

  function empty() {
    if (!applications.data) return <NotYet source={applications} />;
    if (filter === 'all') return <Placeholder title={t(`${kind}.empty`)} help={t(`${kind}.emptyHelp`)} />;
    return <Placeholder title={t(`application.none.${filter}`)} />;
  }

  return (
    <Screen title={t(`${kind}.list`)} sources={[applications]}>
      <Choices
        look="chips"
        label={t('status.filter')}
        options={filters}
        value={filter}
        onChange={setFilter}
      />
      <List
        key={filter}
        data={applications.data?.filter(({ status }) => filter === 'all' || status === filter)}
        contentContainerStyle={[layout.page, styles.list]}
        ListEmptyComponent={empty()}
        renderItem={({ item }) => (
          <Card onPress={() => navigation.navigate('Application', { kind, id: item.id })} style={styles.row}>
            <TitleLine title={applicationTitle(item)} status={item.status} />
            <DatesLine application={item} />
            <Text variant="small" numberOfLines={2}>
              {gistOf(item)}
            </Text>
          </Card>
        )}
      />
      <Button
        icon="plus"
        label={t('application.new')}
        onPress={() => navigation.navigate(FORM_ROUTE[kind])}
        style={styles.floating}
      />
    </Screen>
  );
}

/** Starts afresh after a submission, unfiltered and at the top, where the new application is. */
export function ApplicationListScreen({
  route: {
    params: { kind },
  },
}: ScreenProps<'Applications'>) {
  const submissions = useAppSelector((state) => state.completions[kind]);
  return <ApplicationList key={`${kind} ${submissions}`} kind={kind} />;
}

const styles = StyleSheet.create({
  list: { paddingTop: space.tight, paddingBottom: 96 },
  row: { gap: 4 },
  floating: {
    position: 'absolute',
    right: space.page,
    bottom: space.page,
    minHeight: 56,
    paddingHorizontal: 22,
    borderRadius: radius.card,
    boxShadow: cardShadow,
  },
});
