import type { Approval, Approvals } from '@employee-records/core';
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
import { goneText } from '../../store/outbox/wording';
import { useMe } from '../../store/session/profile';
import { ChangedNotice, withoutChanged } from '../applications/ChangedNotice';
import { DatesLine } from '../applications/DatesLine';
import { particularsOf } from '../applications/facts';
import { StatusHistory } from '../applications/StatusHistory';
import { TitleLine } from '../applications/TitleLine';
import type { ScreenProps } from '../routes';
import { ApplicantBalance } from './ApplicantBalance';
import { DecisionForm } from './DecisionForm';
import { Forwards } from './Forwards';
import { Marks } from './Marks';
import { OfficeNotice } from './OfficeNotice';
import { Overlaps } from './Overlaps';
import { WholeAbsence } from './WholeAbsence';

function Summary({ approval, deciding }: { approval: Approval; deciding: boolean }) {
  const { t } = useTranslation();
  const { application, applicant, absence } = approval;
  const { name, employeeCode, designation, office } = applicant;
  return (
    <>
      <Card>
        <PersonLine
          name={name}
          below={[t('common.pair', { first: employeeCode, second: designation }), office]}
        />
        <Marks approval={approval} />
        {deciding && <OfficeNotice approval={approval} />}
      </Card>
      {deciding && <Forwards application={application} />}
      <Card>
        <TitleLine heading application={application} />
        <DatesLine application={application} />
        <ApplicantBalance approval={approval} />
        <Facts facts={particularsOf(application)} />
      </Card>
      {absence && <WholeAbsence absence={absence} />}
      {!approval.withoutBackground && <Overlaps approval={approval} />}
    </>
  );
}

/** Why there is nothing to review. A refusal can tell before the reloaded record does. */
function Gone({ gone, told }: { gone: Approvals['gone']; told: string | undefined }) {
  const { t } = useTranslation();
  const fate =
    gone && (gone.movedTo ? t('approvals.movedTo', { name: gone.movedTo.name }) : t('approvals.withdrawn'));
  return <Placeholder icon="info" title={fate ?? told ?? t('approvals.notYours')} />;
}

/** A decision goes back to Who is away if it was made from there, and otherwise to the list with the next one. */
function useLeaveWhen(decided: boolean, { navigation, route }: ScreenProps<'Review'>) {
  const { kind, id } = route.params;
  const nextKind = useNextPending(kind, id)?.application.kind ?? kind;
  const focused = useIsFocused();
  useEffect(() => {
    if (!decided || !focused) return;
    if (navigation.getState().routes.at(-2)?.name === 'Away') navigation.goBack();
    else navigation.popTo('Approvals', { kind: nextKind });
  }, [decided, focused, navigation, nextKind]);
}

export function ReviewScreen(props: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const { kind, id } = props.route.params;
  const review = useReview(kind, id);
  const writer = useWrite(id);
  const officerId = useMe().data?.employee.id;
  useLeaveWhen(writer.done, props);

  const refusedAsGone = goneText(refusalIn(writer.failure));
  const shown = refusedAsGone ? null : review.data;
  const deciding = shown?.application.status === 'pending' && shown.application.approverId === officerId;
  const record = (
    <>
      {shown === undefined && <NotYet source={review} />}
      {shown === null && <Gone gone={review.reply?.gone} told={refusedAsGone} />}
      {shown && <Summary approval={shown} deciding={deciding} />}
    </>
  );

  return (
    <Screen title={t('approvals.review')} sources={[review]}>
      <ChangedNotice writer={writer} gone={shown === null} />
      {deciding ? (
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
