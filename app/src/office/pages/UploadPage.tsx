import { IMPORT_TABLES, type ImportReport, importWords } from '@employee-records/core/import-messages';
import { LARGEST_UPLOAD_BYTES, LARGEST_UPLOAD_MB, MOST_UPLOADED_FILES } from '@employee-records/core/office';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/form/Checkbox';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { currentLanguage } from '../../strings/language';
import { colour, radius, space } from '../../theme';
import { upload } from '../calls';
import { Wrap } from '../parts/arrangement';
import { DownloadButton, SendingStatus } from '../parts/sending';
import { useOverview, useSender } from '../store';
import { t } from '../strings';
import { UploadReport } from './UploadReport';

const FOR_ALL_ONLY = ['leave_types', 'holidays'];

const tooLarge = (files: File[]) =>
  files.length > MOST_UPLOADED_FILES ||
  files.reduce((bytes, { size }) => bytes + size, 0) > LARGEST_UPLOAD_BYTES;

function DropZone({ onFiles, busy }: { onFiles(files: File[]): void; busy: boolean }) {
  async function choose() {
    const { assets } = await getDocumentAsync({
      multiple: true,
      base64: false,
      type: ['.xlsx', '.csv', '.tsv', '.txt'],
    });
    if (assets) onFiles(assets.flatMap(({ file }) => file ?? []));
  }
  return (
    <div
      onDragOver={(event) => event.preventDefault()}
      onDrop={(event) => {
        event.preventDefault();
        if (!busy) onFiles(Array.from(event.dataTransfer.files));
      }}
    >
      <View style={styles.zone}>
        <Text centred>{t('upload.drop')}</Text>
        <Button label={t('upload.choose')} busy={busy} onPress={choose} />
      </View>
    </div>
  );
}

export function UploadPage() {
  const words = importWords(currentLanguage(), 'desk');
  const forEveryone = useOverview().data?.under === null;
  const sender = useSender<ImportReport>({ writes: true });
  const [{ files, overwrite }, setChoice] = useState({ files: [] as File[], overwrite: false });
  const [refusal, setRefusal] = useState<'tooLarge' | 'unreadable'>();
  const [report, setReport] = useState<ImportReport>();

  async function preview(files: File[], overwrite = false) {
    setChoice({ files, overwrite });
    setRefusal(undefined);
    setReport(undefined);
    sender.clear();
    if (files.length > 0) setReport((await sender.send(upload(files, { overwrite }))).data);
  }

  /** Keeps copies, so that what is confirmed is what was previewed, whatever Excel saves meanwhile. */
  async function add(added: File[]) {
    const others = files.filter((file) => !added.some(({ name }) => name === file.name));
    if (tooLarge([...others, ...added])) return setRefusal('tooLarge');
    await Promise.all(added.map(async (file) => new File([await file.arrayBuffer()], file.name))).then(
      (copies) => preview([...others, ...copies]),
      () => setRefusal('unreadable'),
    );
  }

  async function confirm(fingerprint: string) {
    const { data } = await sender.send(upload(files, { overwrite, confirm: fingerprint }));
    if (!data) return;
    setReport(data);
    if (!data.dryRun && !data.stale && data.faultCount === 0) setChoice({ files: [], overwrite: false });
  }

  const fingerprint =
    files.length > 0 && report && report.added + report.changed + report.removed > 0
      ? report.fingerprint
      : null;
  return (
    <>
      <Card>
        <DropZone onFiles={add} busy={sender.sending} />
        {refusal && (
          <Notice
            text={t(`upload.${refusal}`, { megabytes: LARGEST_UPLOAD_MB, files: MOST_UPLOADED_FILES })}
          />
        )}
        {files.map((file) => (
          <View key={file.name} style={layout.row}>
            <Text variant="strong" style={layout.shrink}>
              {file.name}
            </Text>
            <IconButton
              icon="close"
              label={t('upload.remove', { name: file.name })}
              disabled={sender.sending}
              onPress={() => preview(files.filter((other) => other !== file))}
            />
          </View>
        ))}
        {report && <UploadReport report={report} saved={files.length === 0} />}
        {files.length > 0 && (
          <Checkbox
            label={words.overwriteLabel}
            checked={overwrite}
            disabled={sender.sending}
            onChange={(ticked) => preview(files, ticked)}
          />
        )}
        <SendingStatus sender={sender} />
        <Wrap>
          {fingerprint !== null && (
            <Button label={t('confirm')} busy={sender.sending} onPress={() => confirm(fingerprint)} />
          )}
          {sender.error && !report && (
            <Button label={t('translation:common.retry')} onPress={() => preview(files, overwrite)} />
          )}
        </Wrap>
      </Card>
      <Card title={t('upload.templates')}>
        <Text variant="small">{t('upload.templatesHelp')}</Text>
        <Wrap>
          {IMPORT_TABLES.filter((table) => forEveryone || !FOR_ALL_ONLY.includes(table)).map((table) => (
            <DownloadButton
              key={table}
              label={words.table(table)}
              path={`templates/${table}`}
              saveAs={`${table}.csv`}
            />
          ))}
        </Wrap>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  zone: {
    alignItems: 'center',
    gap: space.gap,
    padding: space.page,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colour.outline,
    borderRadius: radius.control,
  },
});
