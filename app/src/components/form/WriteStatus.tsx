import { useTranslation } from 'react-i18next';
import { useOnline } from '../../store/hooks';
import type { Writer } from '../../store/outbox/hooks';
import type { ButtonProps } from '../Button';
import { failureText } from '../failureText';
import { Notice } from '../Notice';

/** The button that sends a write: off while offline, and Retry while a try is unconfirmed. */
export function useWriteButton(
  writer: Writer,
  label: string,
): Pick<ButtonProps, 'label' | 'busy' | 'disabled'> {
  const { t } = useTranslation();
  const online = useOnline();
  return {
    label: writer.unconfirmed ? t('common.retry') : label,
    busy: writer.sending,
    disabled: !online && !writer.sending,
  };
}

export function ConnectNotice() {
  const { t } = useTranslation();
  return useOnline() ? null : <Notice tone="plain" text={t('network.connect')} />;
}

interface Props {
  writer: Writer;
  /** More about a refusal, from the form that knows its context. */
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Goes above a write's button: why it is off, or what became of the last try. */
export function WriteStatus({ writer: { failure, unconfirmed }, ...more }: Props) {
  const { t } = useTranslation();
  const doubt = t('failure.unconfirmed');
  return (
    <>
      {unconfirmed && (
        <Notice tone="warning" text={failure ? failureText(failure) : doubt} detail={failure && doubt} />
      )}
      {!unconfirmed && failure && <Notice text={failureText(failure)} {...more} />}
      <ConnectNotice />
    </>
  );
}
