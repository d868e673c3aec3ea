import type { Approval } from '@employee-records/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { PersonLine } from '../../components/PersonLine';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { refusalIn } from '../../services/failure';
import { useNextPending, useReview } from '../../store/approvals';
import { useWrite } from '../../store/outbox/hooks';
import { ChangedNotice, withoutChanged } from '../applications/ChangedNotice';
import { DatesLine } from '../applications/DatesLine';
import { particularsOf } from '../applications/facts';
import { StatusHistory } from '../applications/StatusHistory';
import { TitleLine } from '../applications/TitleLine';
import type { ScreenProps } from '../routes';
import { ApplicantBalance } from './ApplicantBalance';
import { DecisionForm } from './DecisionForm';
import { Marks } from './Marks';
import { Overlaps, OwnOfficeNotice } from './Overlaps';

function Summary({ approval }: { approval: Approval }) {
  const { t } = useTranslation();
  const { application, applicant } = approval;
  const { name, employeeCode, designation, office } = applicant;
  return (
    <>
      <Card>
        <PersonLine
          name={name}
          below={[t('common.pair', { first: employeeCode, second: designation }), office]}
        />
        <Marks approval={approval} />
        <OwnOfficeNotice approval={approval} />
      </Card>
      <Card>
        <TitleLine heading application={application} />
        <DatesLine application={application} />
        <ApplicantBalance approval={approval} />
        <Facts facts={particularsOf(application)} />
      </Card>
      <Overlaps approval={approval} />
    </>
  );
}

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const { kind, id } = route.params;
  const review = useReview(kind, id);
  const writer = useWrite(id);
  const refusal = refusalIn(writer.failure);
  const withdrawn = refusal?.code === 'changed' && refusal.current === null;

  // Whichever way the officer came, a decision ends on the list that holds the next application.
  const nextKind = useNextPending(kind, id)?.application.kind ?? kind;
  const focused = useIsFocused();
  useEffect(() => {
    if (writer.done && focused) navigation.popTo('Approvals', { kind: nextKind });
  }, [writer.done, focused, navigation, nextKind]);

  const shown = withdrawn ? null : review.data;
  const record = (
    <>
      {shown === undefined && <NotYet source={review} />}
      {shown === null && (
        <Placeholder icon="delete" title={t(withdrawn ? 'application.withdrawn' : 'application.notYours')} />
      )}
      {shown && <Summary approval={shown} />}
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
