import type { Person } from '@employee-records/core';
import { mdiDownload } from '@mdi/js';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { failureText } from '../../components/failureText';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { refusalIn } from '../../services/failure';
import type { Call } from '../../services/http';
import { briefTitle, rangeText } from '../../strings/format';
import { colour } from '../../theme';
import { getFile } from '../calls';
import { type Sender, useSender } from '../store';
import { personText, t } from '../strings';

/** How far a long request has come, or why it failed. */
export function SendingStatus({
  sender: { percent, error },
}: {
  sender: Pick<Sender<unknown>, 'percent' | 'error'>;
}) {
  if (error) {
    const refusal = refusalIn(error);
    const code = refusal?.code;
    if (refusal?.code === 'overlap') {
      const { conflict } = refusal;
      const what = conflict.kind === 'tour' ? t('onTour') : briefTitle(conflict);
      return <Notice text={t('paperLeave.overlap', { what, dates: rangeText(conflict) })} />;
    }
    if (code === 'key-reused') return <Notice tone="warning" text={t('sending.earlierTry')} />;
    if (code === 'not-allowed') return <Notice text={t('sending.notAllowed')} />;
    return <Notice text={failureText(error)} detail={code ? undefined : t('sending.safeToRepeat')} />;
  }
  if (percent === undefined) return null;
  return (
    <View>
      <Text variant="small">{t('sending.working')}</Text>
      <progress
        aria-label={t('sending.working')}
        max={100}
        value={percent || undefined}
        style={{ width: '100%', accentColor: colour.primary }}
      />
    </View>
  );
}

export const LeftOut = ({ people }: { people: Person[] }) =>
  people.length > 0 && (
    <Notice
      tone="warning"
      text={t('sending.leftOut', { names: people.map(personText).join(', ') })}
      detail={t('sending.leftOutWhy')}
    />
  );

type DownloadProps = Pick<ButtonProps, 'label'> & { saveAs: string } & (
    { path: string; params?: object } | { call: Call<Blob> }
  );

export function DownloadButton({ label, saveAs, ...source }: DownloadProps) {
  const sender = useSender<Blob>({ writes: false });
  async function download() {
    const { data } = await sender.send('call' in source ? source.call : getFile(source.path, source.params));
    if (!data) return;
    const href = URL.createObjectURL(data);
    Object.assign(document.createElement('a'), { href, download: saveAs }).click();
    URL.revokeObjectURL(href);
  }
  return (
    <>
      <Button
        look="outline"
        icon={{ path: mdiDownload }}
        label={label}
        busy={sender.sending}
        onPress={download}
      />
      {sender.error?.kind === 'unreadable' ? (
        <Notice text={t('sending.cutOff')} />
      ) : (
        <SendingStatus sender={sender} />
      )}
    </>
  );
}
