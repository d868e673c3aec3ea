import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { useAttempt, useAttempts } from '../../store/outbox/hooks';
import { isUnsettled, type UnsettledAttempt } from '../../store/outbox/attempt';
import { selectSubject, type Subject, subjectText } from '../../store/outbox/wording';
import { sortOf } from '../../store/outbox/write';
import { colour } from '../../theme';
import { FORM_ROUTE, useStack } from '../routes';

const stateText = ({ write, state }: UnsettledAttempt) =>
  translate(state === 'overtaken' ? 'earlier.notSent' : `writes.${sortOf(write)}.${state}`);

/** Says what the try that went through has made of the application. */
const standing = (subject: Subject) =>
  subject.application &&
  translate('outcome.now', {
    subject: subjectText(subject),
    status: translate(`status.${subject.application.status}`),
  });

function UnsettledNotice({ attempt }: { attempt: UnsettledAttempt }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { write } = attempt;
  const subject = useAppSelector(
    (state) => (write.type === 'report' ? {} : selectSubject(state, write)),
    shallowEqual,
  );
  function open() {
    if (write.type === 'submit') navigation.navigate(FORM_ROUTE[write.kind]);
    else if (write.type === 'report') navigation.navigate('Book');
    else
      navigation.navigate(write.type === 'decide' ? 'Review' : 'Application', {
        kind: write.kind,
        id: write.id,
      });
  }
  return (
    <Notice
      tone={attempt.state === 'sending' ? 'plain' : 'warning'}
      text={stateText(attempt)}
      detail={attempt.state === 'overtaken' ? standing(subject) : subjectText(subject)}
      action={{ label: t('common.view'), onPress: open }}
    />
  );
}

/** A notice for each write that is not settled yet (or for one slot's, or `decide` for the decisions), with a button that opens its screen. */
export function UnsettledNotices({ only }: { only?: string }) {
  return Object.entries(useAttempts()).map(
    ([slot, attempt]) =>
      isUnsettled(attempt) &&
      [undefined, slot, attempt.write.type].includes(only) && (
        <UnsettledNotice key={slot} attempt={attempt} />
      ),
  );
}

/** A line for an application's row, while a write on it is not yet settled. */
export function UnsettledMark({ id }: { id: string }) {
  useTranslation();
  const attempt = useAttempt(id);
  if (!isUnsettled(attempt)) return null;
  return (
    <Text variant="smallStrong" colour={colour.warning}>
      {stateText(attempt)}
    </Text>
  );
}
