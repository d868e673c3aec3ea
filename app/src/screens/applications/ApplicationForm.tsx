import type { Kind, LeaveFacts } from '@employee-records/core';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Footer } from '../../components/form/Footer';
import { showBesideFields } from '../../components/form/rules';
import type { DraftForm } from '../../components/form/useDraftForm';
import { useWriteButton, WriteStatus } from '../../components/form/WriteStatus';
import { Notice } from '../../components/Notice';
import { PersonLine } from '../../components/PersonLine';
import { NotYet } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { refusalIn } from '../../services/failure';
import type { FormValues } from '../../store/drafts';
import { useWrite } from '../../store/outbox/hooks';
import type { Write } from '../../store/outbox/write';
import { leaveTypeText, rangeText } from '../../strings/format';
import { useStack } from '../routes';
import { type Dated, DatesCard } from './DatesCard';
import { DiscardDraft, DraftChoice } from './DiscardDraft';
import { EarlierTryDialog } from './EarlierTryDialog';
import { explain } from './explain';
import { useExtended } from './FollowUp';
import { useApplicant } from './useApplicant';

type Submission = Extract<Write, { type: 'submit' }>;

interface Props<Values extends FormValues, Body> {
  kind: Kind;
  draft: DraftForm<Values, Body>;
  /** Absent for a tour, and for leave until its type is chosen. */
  leave?: LeaveFacts;
  /** The kind's own fields: above the dates, inside their card, and below them. */
  first: ReactNode;
  withDates?: ReactNode;
  last: ReactNode;
}

const gistOf = (values: Dated, leave: LeaveFacts | undefined) =>
  [leave?.type && leaveTypeText(leave.type), values.toDate && rangeText(values)].filter(Boolean).join(', ');

/** The frame of Apply Leave and Apply Tour. */
export function ApplicationForm<Values extends FormValues & Dated, Body extends Submission['body']>(
  props: Props<Values, Body>,
) {
  const { kind, draft } = props;
  const { t } = useTranslation();
  const navigation = useStack();
  const applicant = useApplicant();
  const writer = useWrite(kind);
  const button = useWriteButton(writer, t('form.submit'));
  const form = draft.form as unknown as UseFormReturn<Dated>;
  const { watch, setError, formState } = form;
  const { failure, clearFailure, done, overtaken } = writer;
  const focused = useIsFocused();
  const [postponed, setPostponed] = useState(false);
  const extended = useExtended(kind, watch());

  // Once a try has left, the cached balances may already be net of it. Counting from them would take its days twice.
  const sent = writer.sending || writer.unconfirmed || done;
  const [balancesBefore, setBalancesBefore] = useState(props.leave?.balances);
  if (!sent && balancesBefore !== props.leave?.balances) setBalancesBefore(props.leave?.balances);
  const leave = props.leave && { ...props.leave, balances: balancesBefore ?? props.leave.balances };

  useEffect(() => void showBesideFields(failure, setError), [failure, setError]);
  useEffect(() => watch((_, { name }) => name && clearFailure()).unsubscribe, [watch, clearFailure]);
  // Away from the form, the person may well remove what a refusal was about.
  useEffect(clearFailure, [focused, clearFailure]);
  useEffect(() => {
    if (!draft.hasDraft) clearFailure();
  }, [draft.hasDraft, clearFailure]);
  useEffect(() => {
    if (done && focused) navigation.popTo('Applications', { kind });
  }, [done, focused, navigation, kind]);

  const submit = draft.form.handleSubmit((body) => {
    if (done) return undefined;
    draft.keep();
    return writer.send({ type: 'submit', kind, body } as Submission);
  });

  const { me, today } = applicant;
  if (!me.data || !today) {
    return (
      <Screen title={t(`${kind}.apply`)}>
        <NotYet source={me} />
      </Screen>
    );
  }

  const { reportingOfficer } = me.data;
  const context = { today, leave, navigation };
  const refusal = refusalIn(failure);
  const faulty = formState.isSubmitted && !failure && Object.keys(formState.errors).length > 0;
  const choose = { label: t('earlier.choose'), onPress: () => setPostponed(false) };

  return (
    <Screen title={t(`${kind}.apply`)}>
      <Page>
        {draft.resumed && <Notice tone="plain" text={t('form.draftKept')} />}
        {reportingOfficer ? (
          <Card>
            <PersonLine above={t('form.goesTo')} name={reportingOfficer.name} />
          </Card>
        ) : (
          <Notice
            tone="warning"
            text={t('rules.no-reporting-officer')}
            {...explain({ code: 'no-reporting-officer' }, context)}
          />
        )}
        {props.first}
        <DatesCard
          form={form}
          applicant={applicant}
          leave={leave}
          extended={extended}
          quiet={sent || overtaken || refusal !== undefined}
        >
          {props.withDates}
        </DatesCard>
        {props.last}
        {draft.hasDraft && !writer.sending && (
          <DiscardDraft unconfirmed={writer.unconfirmed} onDiscard={draft.discard} />
        )}
      </Page>
      <Footer button={overtaken ? choose : { ...button, onPress: submit }}>
        {faulty && <Notice text={t('form.checkFields')} />}
        {overtaken && postponed && <Notice tone="warning" text={t('earlier.notSent')} />}
        <WriteStatus writer={writer} dismissible={false} {...explain(refusal, context)} />
      </Footer>
      {focused && overtaken && !postponed && (
        <EarlierTryDialog kind={kind} writer={writer} onPostpone={() => setPostponed(true)} />
      )}
      {focused && !overtaken && !writer.sending && draft.choice && (
        <DraftChoice
          gist={gistOf(form.getValues(), leave)}
          unconfirmed={writer.unconfirmed}
          {...draft.choice}
        />
      )}
    </Screen>
  );
}
