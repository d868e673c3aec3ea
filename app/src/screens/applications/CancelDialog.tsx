import {
  cancelRequest,
  type IsoDate,
  lengthOf,
  LIMITS,
  parseFields,
  spanRestored,
  toDays,
} from '@employee-records/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { failureText } from '../../components/failureText';
import { TextField } from '../../components/form/TextField';
import { useDraftForm } from '../../components/form/useDraftForm';
import { ConnectNotice, useWriteButton, WriteStatus } from '../../components/form/WriteStatus';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Result } from '../../services/failure';
import { useAppDispatch, useIsOpen } from '../../store/hooks';
import { fetchToday } from '../../store/session/profile';
import { colour } from '../../theme';
import { DaysReturned } from './DaysReturned';
import type { ActionDialogProps } from './DeleteDialog';

/** What comes back depends on the date, so the server is asked for it before the promise, and again before sending. */
export function CancelDialog({
  application,
  today,
  writer,
  onClose,
}: ActionDialogProps & { today: IsoDate }) {
  const { t } = useTranslation();
  const { id, kind, version, approver } = application;
  const { form } = useDraftForm({
    slot: id,
    blank: { cancelReason: '' },
    parse: (values) => parseFields(cancelRequest, { ...values, version }),
  });
  const dispatch = useAppDispatch();
  const isOpen = useIsOpen();
  const [date, setDate] = useState<Result<IsoDate | undefined>>();
  const [dateKnown, setDateKnown] = useState(false);
  const [dateMoved, setDateMoved] = useState(false);
  if (date?.data && !dateKnown) setDateKnown(true);
  useEffect(() => void dispatch(fetchToday).then(setDate), [dispatch]);

  const confirm = form.handleSubmit(async (body) => {
    const fresh = await dispatch(fetchToday);
    setDate(fresh);
    if (fresh.error || !dateKnown) return;
    setDateMoved(fresh.data !== today);
    if (fresh.data === today && isOpen()) await writer.send({ type: 'cancel', kind, id, body });
  });

  const button = useWriteButton(writer, t(date?.error ? 'common.retry' : `${kind}.cancel`));
  const { isSubmitting } = form.formState;
  const restored = kind === 'leave' && dateKnown ? spanRestored(application, today) : null;
  const taken = restored ? toDays(lengthOf(application) - lengthOf(restored)) : 0;
  return (
    <Dialog
      title={t(`${kind}.cancelTitle`)}
      dismiss={{ label: t(`${kind}.keep`), onPress: onClose }}
      confirm={{
        ...button,
        busy: button.busy || isSubmitting,
        disabled: button.disabled || !date,
        look: 'danger',
        onPress: confirm,
      }}
    >
      <View style={layout.tinted}>
        {!date && <Text variant="smallStrong">{t('application.checkingDate')}</Text>}
        {restored && application.kind === 'leave' && <DaysReturned leave={application} givenUp={restored} />}
        {taken > 0 && (
          <Text variant="small" colour={colour.body}>
            {t('days.staysUsed', { count: taken })}
          </Text>
        )}
        <Text variant="small" colour={colour.body}>
          {t('application.officerTold', { name: approver.name })}
        </Text>
      </View>
      <TextField
        control={form.control}
        name="cancelReason"
        label={t('application.cancelReason')}
        limit={LIMITS.longText}
        disabled={isSubmitting || writer.sending}
        multiline
      />
      {dateMoved && <Notice tone="warning" text={t('application.dateMoved')} />}
      {date?.error ? (
        <>
          <Notice text={failureText(date.error)} />
          <ConnectNotice />
        </>
      ) : (
        <WriteStatus writer={writer} dismissible={false} />
      )}
    </Dialog>
  );
}
