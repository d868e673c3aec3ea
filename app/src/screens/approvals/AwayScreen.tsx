import { type Approval, type IsoDate, officeKey } from '@employee-records/core';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { PersonLine } from '../../components/PersonLine';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { useAway } from '../../store/approvals';
import { useToday } from '../../store/hooks';
import { useMe } from '../../store/session/profile';
import { applicationTitle } from '../../strings/format';
import { colour, space } from '../../theme';
import { DatesLine } from '../applications/DatesLine';
import { Standing } from '../applications/Standing';
import { type ScreenProps, useStack } from '../routes';
import { DayPicker } from './DayPicker';

const isPending = ({ application }: Approval) => application.status === 'pending';

/** Nobody holds two applications on one date, so these are also counts of people. */
function tallyOf(approvals: readonly Approval[]): string {
  const pending = approvals.filter(isPending).length;
  const away = approvals.length - pending;
  return translate(pending > 0 ? 'away.tallyWithPending' : 'away.tally', { away, pending });
}

/** The office with the most people out comes first, and its first row carries its heading. */
function rowsByOffice(approvals: readonly Approval[]): { approval: Approval; office?: Approval[] }[] {
  const offices = new Map<string, Approval[]>();
  for (const approval of [...approvals.filter((one) => !isPending(one)), ...approvals.filter(isPending)]) {
    const name = officeKey(approval.applicant.office);
    offices.set(name, [...(offices.get(name) ?? []), approval]);
  }
  return [...offices]
    .sort(([a, inA], [b, inB]) => inB.length - inA.length || (a < b ? -1 : 1))
    .flatMap(([, office]) =>
      office.map((approval, index) => (index === 0 ? { approval, office } : { approval })),
    );
}

function Row({ approval: { application, applicant }, office }: { approval: Approval; office?: Approval[] }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { kind, id } = application;
  return (
    <View style={styles.group}>
      {office && (
        <View style={layout.spread}>
          <Text variant="strong" level={2} style={layout.shrink}>
            {applicant.office}
          </Text>
          <Text variant="small" colour={colour.body} style={layout.shrink}>
            {tallyOf(office)}
          </Text>
        </View>
      )}
      <Card onPress={() => navigation.push('Review', { kind, id })} style={styles.row}>
        <PersonLine
          name={applicant.name}
          below={t('common.pair', { first: applicant.employeeCode, second: applicationTitle(application) })}
        >
          <Standing application={application} />
        </PersonLine>
        <DatesLine application={application} />
      </Card>
    </View>
  );
}

function Away({ navigation, route, today }: ScreenProps<'Away'> & { today: IsoDate }) {
  const { t } = useTranslation();
  const date = route.params?.date ?? today;
  const away = useAway(date);
  return (
    <Screen title={t('away.title')} sources={[away]}>
      <DayPicker today={today} date={date} onChange={(picked) => navigation.setParams({ date: picked })} />
      <List
        key={date}
        data={away.data && rowsByOffice(away.data)}
        keyExtractor={({ approval }) => approval.application.id}
        contentContainerStyle={[layout.page, styles.list]}
        ListHeaderComponent={
          away.data?.length ? (
            <View role="status" style={layout.tinted}>
              <Text variant="smallStrong">{t('away.inAll', { tally: tallyOf(away.data) })}</Text>
            </View>
          ) : null
        }
        ListEmptyComponent={
          away.data ? <Placeholder icon="check" title={t('away.nobody')} /> : <NotYet source={away} />
        }
        renderItem={({ item }) => <Row {...item} />}
      />
    </Screen>
  );
}

export function AwayScreen(props: ScreenProps<'Away'>) {
  const { t } = useTranslation();
  const [me, today] = [useMe(), useToday()];
  if (today) return <Away {...props} today={today} />;
  return (
    <Screen title={t('away.title')}>
      <NotYet source={me} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.tight },
  group: { gap: space.tight },
  row: { gap: 4, paddingVertical: 10 },
});
