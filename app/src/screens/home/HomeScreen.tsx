import { KINDS, yearOf } from '@employee-records/core';
import { mdiOfficeBuilding } from '@mdi/js';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Page, RefreshButton } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { OfficeScreen } from '../../office/entry';
import { useHeldApplications } from '../../store/applications';
import { useBalances } from '../../store/balances';
import { useToday } from '../../store/hooks';
import { useMe } from '../../store/session/profile';
import { useCounts } from '../../store/sync/counts';
import { colour, radius, space } from '../../theme';
import { UnsettledNotices } from '../applications/Unsettled';
import { holdingsIn } from '../balances/holdings';
import { SignInCodesNotice } from '../profile/SignInCodes';
import type { ScreenProps } from '../routes';
import { BookNews } from '../service-book/BookNews';
import { Grid } from './Grid';
import { DraftTile, NewsTile, NextLeaveTile } from './reminders';
import { ApprovalsTile, HoldingTile, LinkTile, WideTile } from './tiles';

const OVERLAP = 48;

function Holdings() {
  const { t } = useTranslation();
  const [me, balances, today] = [useMe(), useBalances(), useToday()];
  if (!balances.data || !today) {
    return (
      <Card>
        <NotYet source={balances.data ? me : balances} />
      </Card>
    );
  }
  const year = yearOf(today);
  const holdings = holdingsIn(year, balances.data).filter(({ type }) => type.offered);
  if (holdings.length === 0) {
    return (
      <Card>
        <Placeholder title={t('balances.none')} help={t('balances.noneForYear', { year })} />
      </Card>
    );
  }
  return (
    <Grid>
      {holdings.map((holding) => (
        <HoldingTile key={holding.type.code} holding={holding} year={year} />
      ))}
    </Grid>
  );
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const [me, balances, today] = [useMe(), useBalances(), useToday()];
  const leave = useHeldApplications('leave');
  const counts = useCounts();
  const { employee, isOfficer, hasApprovals, isClerk } = me.data ?? {};
  const pending = (count: number | undefined) =>
    count === undefined ? undefined : count > 0 ? t('home.ownPending', { count }) : t('home.nonePending');

  return (
    <Screen bare title={t('home.title')} sources={[me, balances, leave]}>
      <Page contentContainerStyle={styles.page}>
        <LinearGradient colors={[colour.primary, colour.heroEnd]} style={styles.hero}>
          <View style={styles.nameLine}>
            <Text variant="title" level={1} colour={colour.onPrimary} style={[layout.fill, layout.shrink]}>
              {employee?.name ?? t('appName')}
            </Text>
            <RefreshButton />
            <IconButton
              onDark
              icon="profile"
              size={36}
              label={t('profile.title')}
              onPress={() => navigation.navigate('Account')}
            />
          </View>
          <Text variant="small" colour={colour.onPrimary}>
            {employee?.designation}
          </Text>
          <Text variant="small" colour={colour.onPrimary}>
            {employee?.office}
          </Text>
        </LinearGradient>
        <View style={[layout.page, styles.cards]}>
          <Holdings />
          <UnsettledNotices />
          <SignInCodesNotice />
          <BookNews />
          {(isOfficer || hasApprovals) && counts && <ApprovalsTile counts={counts} />}
          {isClerk && OfficeScreen && (
            <WideTile
              mark={<Icon name={{ path: mdiOfficeBuilding }} />}
              title={t('home.desk')}
              caption={t('home.deskHelp')}
              onPress={() => navigation.navigate('Office')}
            />
          )}
          {KINDS.map((kind) => (
            <DraftTile key={kind} kind={kind} />
          ))}
          <NextLeaveTile />
          <NewsTile />
          <Grid>
            <LinkTile
              icon="leave"
              title={t('leave.list')}
              caption={pending(counts?.pendingLeave)}
              onPress={() => navigation.navigate('Applications', { kind: 'leave' })}
            />
            <LinkTile
              icon="tour"
              title={t('tour.list')}
              caption={pending(counts?.pendingTours)}
              onPress={() => navigation.navigate('Applications', { kind: 'tour' })}
            />
            <LinkTile
              icon="book"
              title={t('book.title')}
              caption={t('home.sections')}
              onPress={() => navigation.navigate('Book')}
            />
            <LinkTile
              icon="balance"
              title={t('balances.title')}
              caption={today && String(yearOf(today))}
              onPress={() => navigation.navigate('Balances')}
            />
          </Grid>
          <Button icon="plus" label={t('home.apply')} onPress={() => navigation.navigate('NewLeave')} />
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  hero: {
    padding: space.page,
    paddingRight: space.tight,
    paddingTop: space.tight,
    paddingBottom: OVERLAP + space.page,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  nameLine: { flexDirection: 'row', alignItems: 'center' },
  cards: { marginTop: -OVERLAP, paddingTop: 0 },
});
