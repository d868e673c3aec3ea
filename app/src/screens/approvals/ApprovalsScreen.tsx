import { type Approval, type Kind, KINDS, LIMITS, type Status, STATUSES } from '@employee-records/core';
import { mdiAccountClock } from '@mdi/js';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
import { Searchbar } from '../../components/Searchbar';
import { useApprovals } from '../../store/approvals';
import { useApprovalSearch } from '../../store/approvals/search';
import type { Source } from '../../store/source';
import { useCounts } from '../../store/sync/counts';
import { space } from '../../theme';
import { UnsettledNotices } from '../applications/Unsettled';
import { type ScreenProps, useStack } from '../routes';
import { ApprovalRow } from './ApprovalRow';

type Filter = Status | 'forwarded';

const COUNT_OF = { leave: 'pendingLeaveApprovals', tour: 'pendingTourApprovals' } as const;
const TYPING_PAUSE_MS = 400;

/** The text as it stood when typing last paused, so that a slow line is not asked at every letter. */
function usePaused(text: string): string {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && paused;
}

function Filters({ kind, filter }: { kind: Kind; filter: Filter }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const counts = useCounts();
  const kinds = KINDS.map((value) => {
    const label = t(`${value}.name`);
    const count = filter === 'pending' ? counts?.[COUNT_OF[value]] : undefined;
    return { value, label: count === undefined ? label : t('common.counted', { label, count }) };
  });
  const filters: { value: Filter; label: string }[] = [
    ...STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
    { value: 'forwarded', label: t('forward.list') },
  ];
  return (
    <>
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
        options={filters}
        value={filter}
        onChange={(value) =>
          navigation.setParams(
            value === 'forwarded' ? { list: value, status: undefined } : { list: undefined, status: value },
          )
        }
      />
    </>
  );
}

interface RowsProps {
  approvals: Source<Approval[]> & { more?: Source<never> };
  none: ReactElement;
}

function Rows({ approvals, none }: RowsProps) {
  const { t } = useTranslation();
  const navigation = useStack();
  return (
    <List
      data={approvals.data}
      keyExtractor={({ application }) => application.id}
      contentContainerStyle={[layout.page, styles.list]}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <UnsettledNotices only="decide" />
          <Button
            look="outline"
            icon={{ path: mdiAccountClock }}
            label={t('away.title')}
            onPress={() => navigation.navigate('Away')}
          />
        </>
      }
      ListEmptyComponent={approvals.data ? none : <NotYet source={approvals} />}
      ListFooterComponent={approvals.more ? <NotYet source={approvals.more} /> : null}
      onEndReached={approvals.more?.refresh}
      onEndReachedThreshold={2}
      renderItem={({ item }) => <ApprovalRow approval={item} />}
    />
  );
}

export function ApprovalsScreen({ route }: ScreenProps<'Approvals'>) {
  const { t } = useTranslation();
  const { kind = 'leave', status = 'pending', list } = route.params ?? {};
  const filter = list === 'forwarded' ? list : status;
  const [typed, setTyped] = useState('');
  const name = usePaused(filter === 'pending' ? '' : typed.trim().slice(0, LIMITS.code)) || undefined;
  const search =
    filter === 'forwarded' ? { kind, name, forwarded: 'true' as const } : name && { kind, name, status };
  const [kept, found] = [useApprovals({ kind, status }), useApprovalSearch(search || undefined)];
  const approvals = search ? found : kept;

  function none() {
    if (name) return <Placeholder icon="search" title={t('approvals.noneNamed', { name })} />;
    if (filter !== 'pending') return <Placeholder title={t(`application.none.${filter}`)} />;
    return (
      <Placeholder icon="check" title={t('home.nothingWaiting')} help={t('approvals.nonePendingHelp')} />
    );
  }

  return (
    <Screen title={t('approvals.title')} sources={[approvals]}>
      <Filters kind={kind} filter={filter} />
      {filter !== 'pending' && (
        <View style={styles.search}>
          <Searchbar label={t('approvals.search')} value={typed} onChangeText={setTyped} />
        </View>
      )}
      <Rows key={[kind, filter, name].join()} approvals={approvals} none={none()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.tight },
  header: { gap: space.gap },
  search: { paddingHorizontal: space.page, paddingTop: 4 },
});
