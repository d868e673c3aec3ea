import { KINDS, STATUSES } from '@employee-records/core';
import { mdiAccountClock } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
import { useApprovals } from '../../store/approvals';
import { useCounts } from '../../store/sync/counts';
import { space } from '../../theme';
import type { ScreenProps } from '../routes';
import { ApprovalRow } from './ApprovalRow';

const COUNT_OF = { leave: 'pendingLeaveApprovals', tour: 'pendingTourApprovals' } as const;

export function ApprovalsScreen({ navigation, route }: ScreenProps<'Approvals'>) {
  const { t } = useTranslation();
  const { kind = 'leave', status = 'pending' } = route.params ?? {};
  const approvals = useApprovals({ kind, status });
  const counts = useCounts();
  const kinds = KINDS.map((value) => {
    const label = t(`${value}.name`);
    return { value, label: counts ? t('common.counted', { label, count: counts[COUNT_OF[value]] }) : label };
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
    <Screen title={t('approvals.title')} sources={[approvals]}>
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
        ListHeaderComponent={
          <Button
            look="outline"
            icon={{ path: mdiAccountClock }}
            label={t('away.title')}
            onPress={() => navigation.navigate('Away')}
          />
        }
        ListEmptyComponent={empty()}
        ListFooterComponent={approvals.more ? <NotYet source={approvals.more} /> : null}
        onEndReached={approvals.more?.refresh}
        onEndReachedThreshold={2}
        renderItem={({ item }) => <ApprovalRow approval={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: space.tight } });
