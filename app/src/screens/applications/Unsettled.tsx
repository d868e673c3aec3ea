import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { useAttempt, useAttempts } from '../../store/outbox/hooks';
import { type Attempt, isUnsettled } from '../../store/outbox/slice';
import { selectSubject, subjectText } from '../../store/outbox/wording';
import { sortOf } from '../../store/outbox/write';
import { colour } from '../../theme';
import { FORM_ROUTE, useStack } from '../routes';

const stateText = ({ write, sending, answer }: Attempt) =>
  answer === 'earlier'
    ? translate('earlier.notSent')
    : translate(`writes.${sortOf(write)}.${sending ? 'sending' : 'unconfirmed'}`);

function UnsettledNotice({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { write } = attempt;
  const subject = useAppSelector((state) => selectSubject(state, write), shallowEqual);
  function open() {
    if (write.type === 'submit') navigation.navigate(FORM_ROUTE[write.kind]);
    else
      navigation.navigate(write.type === 'decide' ? 'Review' : 'Application', {
        kind: write.kind,
        id: write.id,
      });
  }
  return (
    <Notice
      tone={attempt.sending ? 'plain' : 'warning'}
      text={stateText(attempt)}
      detail={subjectText(subject)}
      action={{ label: t('common.view'), onPress: open }}
    />
  );
}

/** Each write that is not yet settled, or only that of one slot, with the way to where it can be. */
export function UnsettledNotices({ only }: { only?: string }) {
  return Object.entries(useAttempts())
    .filter(([slot, attempt]) => isUnsettled(attempt) && slot === (only ?? slot))
    .map(([slot, attempt]) => <UnsettledNotice key={slot} attempt={attempt} />);
}

/** A line for an application's row, while a write on it is not yet settled. */
export function UnsettledMark({ id }: { id: string }) {
  useTranslation();
  const attempt = useAttempt(id);
  if (!attempt || !isUnsettled(attempt)) return null;
  return (
    <Text variant="smallStrong" colour={colour.warning}>
      {stateText(attempt)}
    </Text>
  );
}
