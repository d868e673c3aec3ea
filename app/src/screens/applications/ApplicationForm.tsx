import { checkSubmission, type DateRange, type Kind, type LeaveFacts } from '@employee-records/core';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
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
import { Text } from '../../components/Text';
import { refusalIn } from '../../services/failure';
import type { FormValues } from '../../store/drafts';
import { useWrite } from '../../store/outbox/hooks';
import type { Write } from '../../store/outbox/write';
import { refusalText } from '../../strings/format';
import { useStack } from '../routes';
import { DatesField } from './DatesField';
import { DayCount } from './DayCount';
import { DiscardDraft } from './DiscardDraft';
import { explain } from './explain';
import { useApplicant } from './useApplicant';

type Dated = { fromDate: string; toDate: string; halfDay?: boolean };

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

/** The frame of Apply Leave and Apply Tour. It warns from the cache; only the server refuses. */
export function ApplicationForm<Values extends FormValues & Dated, Body extends Write['body']>(
  props: Props<Values, Body>,
) {
  const { kind, draft, leave } = props;
  const { t } = useTranslation();
  const navigation = useStack();
  const { me, today, bookings } = useApplicant();
  const writer = useWrite(kind);
  const button = useWriteButton(writer, t('form.submit'));
  const { watch, setValue, setError, formState } = draft.form as unknown as UseFormReturn<Dated>;
  const { failure, clearFailure, done } = writer;
  const focused = useIsFocused();

  useEffect(() => void showBesideFields(failure, setError), [failure, setError]);
  useEffect(() => watch((_, { name }) => name && clearFailure()).unsubscribe, [watch, clearFailure]);
  // Away from the form, the person may well remove what a refusal was about.
  useEffect(clearFailure, [focused, clearFailure]);
  useEffect(() => {
    if (done && focused) navigation.popTo('Applications', { kind });
  }, [done, focused, navigation, kind]);

  const send = (body?: Body) => writer.send(body && ({ type: 'submit', kind, body } as Write));
  // An unconfirmed try can be sent again even if the form has since been made invalid.
  const submit = draft.form.handleSubmit(send, () => writer.unconfirmed && send());

  function setDates({ fromDate, toDate }: DateRange) {
    setValue('fromDate', fromDate, { shouldValidate: formState.isSubmitted });
    setValue('toDate', toDate, { shouldValidate: formState.isSubmitted });
  }

  if (!me.data || !today) {
    return (
      <Screen title={t(`${kind}.apply`)}>
        <NotYet source={me} />
      </Screen>
    );
  }

  const { reportingOfficer } = me.data;
  const values = watch();
  const span = values.fromDate && values.toDate ? values : undefined;
  const context = { today, leave, navigation };
  const refusal = refusalIn(failure);
  // Once sent, the cache may hold this very application: it is no conflict, and its days are not taken twice.
  const sent = writer.sending || writer.unconfirmed || done;
  const quiet = sent || refusal !== undefined;
  const warning = span && !quiet && checkSubmission(span, { today, hasOfficer: true, bookings, leave });
  const { fromDate, toDate, halfDay } = formState.errors;
  const faulty = formState.isSubmitted && !failure && Object.keys(formState.errors).length > 0;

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
        <Card>
          <DatesField
            today={today}
            range={span}
            bookings={bookings}
            error={(fromDate ?? toDate ?? halfDay)?.message}
            onChange={setDates}
          />
          {props.withDates}
          {span && <DayCount span={span} leave={sent ? undefined : leave} today={today} />}
          <Text variant="caption">{t('form.holidaysCount')}</Text>
          {warning && <Notice tone="warning" text={refusalText(warning)} {...explain(warning, context)} />}
        </Card>
        {props.last}
        {draft.hasDraft && !writer.sending && (
          <DiscardDraft unconfirmed={writer.unconfirmed} onDiscard={draft.discard} />
        )}
      </Page>
      <Footer button={{ ...button, onPress: submit }}>
        {faulty && <Notice text={t('form.checkFields')} />}
        <WriteStatus writer={writer} {...explain(refusal, context)} />
      </Footer>
    </Screen>
  );
}
