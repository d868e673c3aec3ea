import {
  cancelRequest,
  type IsoDate,
  lengthOf,
  LIMITS,
  parseFields,
  spanRestored,
  toDays,
} from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';
import { useDraftForm } from '../../components/form/useDraftForm';
import { useWriteButton, WriteStatus } from '../../components/form/WriteStatus';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { rangeText } from '../../strings/format';
import { colour } from '../../theme';
import type { ActionDialogProps } from './DeleteDialog';

export function CancelDialog({
  application,
  today,
  writer,
  onClose,
}: ActionDialogProps & { today: IsoDate }) {
  const { t } = useTranslation();
  const { id, kind, version, approver } = application;
  const button = useWriteButton(writer, t(`${kind}.cancel`));
  const { form } = useDraftForm({
    slot: id,
    blank: { cancelReason: '' },
    parse: (values) => parseFields(cancelRequest, { ...values, version }),
  });
  const confirm = form.handleSubmit((body) => writer.send({ type: 'cancel', kind, id, body }));

  const restored = kind === 'leave' ? spanRestored(application, today) : null;
  const taken = restored ? toDays(lengthOf(application) - lengthOf(restored)) : 0;
  return (
    <Dialog
      title={t(`${kind}.cancelTitle`)}
      dismiss={{ label: t(`${kind}.keep`), onPress: onClose }}
      confirm={{ ...button, look: 'danger', onPress: confirm }}
    >
      <View style={layout.tinted}>
        {restored && (
          <Text variant="smallStrong">
            {t('application.cancelReturns', {
              count: toDays(lengthOf(restored)),
              dates: rangeText(restored),
            })}
          </Text>
        )}
        {taken > 0 && (
          <Text variant="small" colour={colour.body}>
            {t('application.staysUsed', { count: taken })}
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
        multiline
      />
      <WriteStatus writer={writer} />
    </Dialog>
  );
}
