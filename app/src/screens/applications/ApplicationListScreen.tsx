import {
  type Application,
  type Balance,
  type Kind,
  type Status,
  STATUSES,
  toDays,
  toTenths,
} from '@employee-records/core';
import { t as translate } from 'i18next';
import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { useApplications } from '../../store/applications';
import { useBalances } from '../../store/balances';
import { useAttempt, useOnWritten } from '../../store/outbox/hooks';
import { isUnsettled } from '../../store/outbox/attempt';
import { cancelledText, takesOwnBalance } from '../../strings/days';
import { colour, space } from '../../theme';
import { FORM_ROUTE, type ScreenProps, useStack } from '../routes';
import { DatesLine } from './DatesLine';
import { reasonOf } from './facts';
import { waitingText } from './StatusHistory';
import { TitleLine } from './TitleLine';
import { UnsettledMark, UnsettledNotices } from './Unsettled';

/** The line that matters most for each status. */
function gistOf(application: Application, balances: readonly Balance[]): string {
  const { status, remarks, cancelReason } = application;
  if (status === 'pending') return waitingText(application);
  if (status === 'rejected' && remarks) return remarks;
  if (application.kind === 'tour' || application.daysRestored === null)
    return cancelReason ?? reasonOf(application);
  const { days, daysRestored: restored } = application;
  if (restored === days || !takesOwnBalance(application)) return cancelledText(application, balances);
  return translate('days.takenAndRestored', { taken: toDays(toTenths(days) - toTenths(restored)), restored });
}

function Row({ application }: { application: Application }) {
  useTranslation();
  const navigation = useStack();
  const balances = useBalances().data ?? [];
  const { kind, id, number } = application;
  return (
    <Card onPress={() => navigation.navigate('Application', { kind, id })} style={styles.row}>
      <TitleLine application={application} />
      <DatesLine application={application} />
      <View style={layout.spread}>
        <Text variant="small" numberOfLines={2} style={styles.gist}>
          {gistOf(application, balances)}
        </Text>
        <Text variant="caption">{number}</Text>
      </View>
      <UnsettledMark id={id} />
    </Card>
  );
}

const plus = () => <Icon name="plus" colour={colour.onPrimary} />;

function ApplicationList({ kind }: { kind: Kind }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const applications = useApplications(kind);
  const attempt = useAttempt(kind);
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
        ListHeaderComponent={isUnsettled(attempt) ? <UnsettledNotices only={kind} /> : null}
        ListEmptyComponent={empty()}
        renderItem={({ item }) => <Row application={item} />}
      />
      <FAB
        icon={plus}
        animated={false}
        label={t('application.new')}
        color={colour.onPrimary}
        onPress={() => navigation.navigate(FORM_ROUTE[kind])}
        style={styles.floating}
      />
    </Screen>
  );
}

/** Starts afresh after a submission, unfiltered and at the top, where the new application is. */
export function ApplicationListScreen({ route }: ScreenProps<'Applications'>) {
  const { kind } = route.params;
  const [submissions, count] = useReducer((earlier: number) => earlier + 1, 0);
  useOnWritten(kind, count);
  return <ApplicationList key={`${kind} ${submissions}`} kind={kind} />;
}

const styles = StyleSheet.create({
  list: { paddingTop: space.tight, paddingBottom: 96 },
  row: { gap: 4 },
  gist: { flexGrow: 1, flexShrink: 1, flexBasis: '75%' },
  floating: { position: 'absolute', right: space.page, bottom: space.page, backgroundColor: colour.primary },
});
