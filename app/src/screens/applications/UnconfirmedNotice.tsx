import { applicantAction } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useToday } from '../../store/hooks';
import { sortOf } from '../../store/outbox/write';
import { CancelDialog } from './CancelDialog';
import { type ActionDialogProps, DeleteDialog } from './DeleteDialog';

/** Heads one's own application while its deletion or cancellation is unconfirmed, with both ways to settle that. */
export function UnconfirmedNotice({ application, writer }: Omit<ActionDialogProps, 'onClose'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [askedAbout, setAskedAbout] = useState<number>();
  const { write, unconfirmed, dismiss } = writer;
  const action = today && applicantAction(application, today);
  const asking = askedAbout === application.version && action;
  const dialog = { application, writer, onClose: () => setAskedAbout(undefined) };
  const retry = { label: t('common.retry'), onPress: () => setAskedAbout(application.version) };
  return (
    <>
      {unconfirmed && write && (
        <>
          <Notice
            tone="warning"
            text={t(`writes.${sortOf(write)}.unconfirmed`)}
            action={action === write.type ? retry : undefined}
          />
          <Button look="link" label={t('failure.dismiss')} onPress={dismiss} />
        </>
      )}
      {asking === 'delete' && <DeleteDialog {...dialog} />}
      {asking === 'cancel' && today && <CancelDialog {...dialog} today={today} />}
    </>
  );
}
