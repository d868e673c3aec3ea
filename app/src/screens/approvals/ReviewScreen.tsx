import type { Approval } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { type Fact, Facts } from '../../components/Facts';
import { PersonLine } from '../../components/PersonLine';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { refusalIn } from '../../store/outside';
import { useReview } from '../../store/sources';
import { useWrite } from '../../store/useWrite';
import { briefTitle, rangeText } from '../../strings/format';
import { ChangedNotice, withoutChanged } from '../applications/ChangedNotice';
import { factsOf } from '../applications/facts';
import { StatusHistory } from '../applications/StatusHistory';
import { TitleLine } from '../applications/TitleLine';
import { LabelledFigure } from '../balances/LabelledFigure';
import { type ScreenProps, useBackWhen } from '../routes';
import { DecisionForm } from './DecisionForm';

function Summary({ approval: { application, applicant, balances } }: { approval: Approval }) {
  const { t } = useTranslation();
  const type: Fact = [t('leave.type'), application.kind === 'leave' ? application.leaveTypeName : null];
  const charged = application.status === 'pending' || application.status === 'approved';
  return (
    <Card>
      <PersonLine name={applicant.name} below={applicant.designation}>
        <StatusChip status={application.status} />
      </PersonLine>
      <Facts facts={[type, ...factsOf(application)]} />
      {balances.map(({ year, available }) => (
        <LabelledFigure
          key={year}
          label={t(charged ? 'approvals.availableAfter' : 'approvals.availableNow', { year })}
          days={available}
        />
      ))}
    </Card>
  );
}

function Overlaps({ approval: { overlaps, overlapTotal } }: { approval: Approval }) {
  const { t } = useTranslation();
  const unlisted = overlapTotal - overlaps.length;
  return (
    <Card title={t('approvals.overlaps')}>
      {overlaps.map((other) => (
        <View key={other.id} accessible>
          <TitleLine title={other.applicantName} status={other.status} />
          <Text variant="small">
            {t('common.pair', { first: briefTitle(other), second: rangeText(other) })}
          </Text>
        </View>
      ))}
      {overlapTotal === 0 && <Text variant="small">{t('approvals.noOverlaps')}</Text>}
      {unlisted > 0 && <Text variant="small">{t('approvals.more', { count: unlisted })}</Text>}
    </Card>
  );
}

export function ReviewScreen({
  route: {
    params: { kind, id },
  },
}: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const review = useReview(kind, id);
  const writer = useWrite(id);
  const approval = review.data;
  const refusal = refusalIn(writer.failure);
  const withdrawn = refusal?.code === 'changed' && refusal.current === null;
  useBackWhen(writer.done);

  const shown = withdrawn ? null : approval;
  const record = (
    <>
      {shown === undefined && <NotYet source={review} />}
      {shown === null && (
        <Placeholder icon="delete" title={t(withdrawn ? 'application.withdrawn' : 'application.notYours')} />
      )}
      {shown && <Summary approval={shown} />}
      {shown && <Overlaps approval={shown} />}
    </>
  );

  return (
    <Screen title={t('approvals.review')} sources={[review]}>
      <ChangedNotice writer={writer} />
      {shown?.application.status === 'pending' ? (
        <DecisionForm application={shown.application} writer={withoutChanged(writer)}>
          {record}
        </DecisionForm>
      ) : (
        <Page>
          {record}
          {shown && <StatusHistory application={shown.application} />}
        </Page>
      )}
    </Screen>
  );
}
