import type { Application } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useWriteButton, WriteStatus } from '../../components/form/WriteStatus';
import { Text } from '../../components/Text';
import type { Writer } from '../../store/outbox/hooks';
import { applicationTitle, rangeText } from '../../strings/format';
import { DaysReturned } from './DaysReturned';

export interface ActionDialogProps {
  application: Application;
  writer: Writer;
  onClose(): void;
}

export function DeleteDialog({ application, writer, onClose }: ActionDialogProps) {
  const { t } = useTranslation();
  const { id, kind, version } = application;
  const button = useWriteButton(writer, t('application.delete'));
  const confirm = () => writer.send({ type: 'delete', kind, id, body: { version } });

  return (
    <Dialog
      title={t('application.deleteTitle')}
      dismiss={{ label: t('application.keep'), onPress: onClose }}
      confirm={{ ...button, look: 'danger', onPress: confirm }}
    >
      <Text variant="strong">
        {t('common.pair', { first: applicationTitle(application), second: rangeText(application) })}
      </Text>
      {application.kind === 'leave' && <DaysReturned leave={application} />}
      <WriteStatus writer={writer} dismissible={false} />
    </Dialog>
  );
}
