import { useTranslation } from 'react-i18next';
import { useOnline } from '../../store/hooks';
import type { Writer } from '../../store/outbox/hooks';
import { sortOf } from '../../store/outbox/write';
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
  /** False where there is already another way to give the write up. */
  dismissible?: boolean;
}

/** Goes above a write's button: why it is off, or what became of the last try. */
export function WriteStatus({ writer, dismissible = true, ...more }: Props) {
  const { t } = useTranslation();
  const { write, failure, unconfirmed, dismiss } = writer;
  return (
    <>
      {unconfirmed && write && (
        <Notice
          tone="warning"
          text={failure ? failureText(failure) : t(`writes.${sortOf(write)}.unconfirmed`)}
          detail={t(failure ? 'failure.unconfirmed' : 'failure.safeToRetry')}
          action={dismissible ? { label: t('failure.dismiss'), onPress: dismiss } : undefined}
        />
      )}
      {!unconfirmed && failure && <Notice text={failureText(failure)} {...more} />}
      <ConnectNotice />
    </>
  );
}
