import type { Person } from '@employee-records/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useWriteButton, WriteStatus } from '../../components/form/WriteStatus';
import { PersonLine } from '../../components/PersonLine';
import { Text } from '../../components/Text';
import type { Writer } from '../../store/outbox/hooks';

interface Props {
  to: Person;
  writer: Writer;
  /** The field for remarks. */
  children: ReactNode;
  onConfirm(): void;
  onClose(): void;
}

export function ForwardDialog({ to, writer, children, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const button = useWriteButton(writer, t('forward.confirm'));
  return (
    <Dialog
      title={t('forward.title')}
      dismiss={{ label: t('common.close'), onPress: onClose }}
      confirm={{ ...button, onPress: onConfirm }}
    >
      <PersonLine above={t('form.goesTo')} name={to.name} below={[to.designation, to.office]} />
      <Text variant="small">{t('forward.help')}</Text>
      {children}
      <WriteStatus writer={writer} dismissible={false} />
    </Dialog>
  );
}
