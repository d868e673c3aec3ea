import type { Application, Kind } from '@employee-records/core';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Facts } from '../../components/Facts';
import { useWriteButton, WriteStatus } from '../../components/form/WriteStatus';
import { layout } from '../../components/layout';
import { NotYet } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import { showToast } from '../../services/device/toast';
import { useApplicationMadeUnder } from '../../store/applications';
import { useAttempt, useOnWritten, useWrite, type Writer } from '../../store/outbox/hooks';
import { useStack } from '../routes';
import { factsOf } from './facts';
import { TitleLine } from './TitleLine';

function Replace({
  application: { id, kind, version },
  onDeleted,
}: {
  application: Application;
  onDeleted(): void;
}) {
  const { t } = useTranslation();
  const writer = useWrite(id);
  const label = t('earlier.replace');
  const button = useWriteButton(writer, label);
  useOnWritten(id, onDeleted);
  return (
    <>
      <Button
        {...button}
        label={label}
        look="dangerOutline"
        onPress={() => writer.send({ type: 'delete', kind, id, body: { version } })}
      />
      <WriteStatus writer={writer} dismissible={false} />
    </>
  );
}

interface Props {
  kind: Kind;
  writer: Writer;
  onPostpone(): void;
}

/** Shows the application that an earlier try made, and asks about the edits. None of its choices sends them. */
export function EarlierTryDialog({ kind, writer, onPostpone }: Props) {
  const { t } = useTranslation();
  const navigation = useStack();
  const source = useApplicationMadeUnder(kind, useAttempt(kind)?.key);
  const application = source.data;

  function dropEdits() {
    writer.discard();
    navigation.popTo('Applications', { kind });
  }
  function goOn() {
    writer.dismiss();
    showToast(() => translate('earlier.nowSubmit'), { about: kind });
  }

  return (
    <Dialog title={t('earlier.title')} dismiss={{ label: t('earlier.later'), onPress: onPostpone }}>
      {application === undefined && <NotYet source={source} />}
      {application === null && <Text variant="strong">{t('outcome.deletedSince')}</Text>}
      {application && (
        <View style={layout.tinted}>
          <TitleLine application={application} />
          <Facts facts={factsOf(application)} />
        </View>
      )}
      {application !== undefined && (
        <>
          <Text>{t('earlier.question')}</Text>
          {application?.status === 'pending' && <Replace application={application} onDeleted={goOn} />}
          <Button look="outline" label={t('earlier.another')} onPress={goOn} />
          <Button look="outline" label={t('earlier.drop')} onPress={dropEdits} />
        </>
      )}
    </Dialog>
  );
}
