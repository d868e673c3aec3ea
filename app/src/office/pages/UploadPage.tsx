import { IMPORT_TABLES } from '@employee-records/core/import-messages';
import { LARGEST_UPLOAD_MB, MOST_UPLOADED_FILES, sheetId } from '@employee-records/core/office';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/form/Checkbox';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { BookQuestions } from '../book/BookQuestions';
import { BroughtForwardFiles } from '../leave-types/BroughtForwardFiles';
import { MoveOffer } from '../people/MoveOffer';
import { Wrap } from '../parts/arrangement';
import { deskWords } from '../parts/Preview';
import { DownloadButton, SendingStatus } from '../parts/sending';
import { useOverview } from '../store';
import { t } from '../strings';
import { DropZone } from '../upload/DropZone';
import type { QuestionProps } from '../upload/questions';
import { SheetCard } from '../upload/SheetCard';
import { hasOpenQuestion, questionsAbout } from '../upload/sheet-questions';
import { useUpload } from '../upload/useUpload';
import { UploadReport } from './UploadReport';

/** Each draws nothing when it has nothing to ask. */
const QUESTIONS: ComponentType<QuestionProps>[] = [BookQuestions, BroughtForwardFiles, MoveOffer];

const FOR_ALL_ONLY = ['leave_types', 'holidays'];

export function UploadPage() {
  const words = deskWords();
  const overview = useOverview().data;
  const forEveryone = overview?.under === null;
  const upload = useUpload();
  const { files, overwrite, answers, report, refusal, sender, saving } = upload;

  const sheets = report?.sheets ?? [];
  const asOnMatters = overview?.leaveTypes.some(({ credited }) => credited) ?? false;
  const isAsking = sheets.some((sheet) => hasOpenQuestion(sheet, upload.answersTo(sheet), asOnMatters));
  const changesSomething = report && report.added + report.changed + report.removed > 0;
  const fingerprint = files.length > 0 && changesSomething && !isAsking ? report.fingerprint : null;
  return (
    <>
      <Card>
        <DropZone onFiles={upload.add} busy={sender.sending} />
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
              disabled={saving}
              onPress={() => upload.remove(file)}
            />
          </View>
        ))}
      </Card>
      {sheets.map((sheet) => (
        <SheetCard
          key={sheetId(sheet)}
          sheet={sheet}
          questions={questionsAbout(sheet, report?.faults ?? [])}
          answers={upload.answersTo(sheet)}
          disabled={saving}
          onAnswer={(more) => upload.answerSheet(sheet, more)}
        />
      ))}
      {(report || files.length > 0) && (
        <Card>
          {report && (
            <UploadReport
              report={report}
              saved={files.length === 0}
              isAsking={isAsking}
              call={upload.previewCall}
            />
          )}
          {report &&
            files.length > 0 &&
            QUESTIONS.map((Question, index) => (
              <Question
                key={index}
                report={report}
                answers={answers}
                onAnswer={upload.answer}
                disabled={sender.sending}
              />
            ))}
          {files.length > 0 && (
            <Checkbox
              label={words.overwriteLabel}
              checked={overwrite}
              disabled={saving}
              onChange={upload.setOverwrite}
            />
          )}
          <SendingStatus sender={sender} />
          <Wrap>
            {fingerprint !== null && (
              <Button
                label={t('confirm')}
                busy={sender.sending}
                onPress={() => upload.confirm(fingerprint)}
              />
            )}
            {sender.error && !report && (
              <Button label={t('translation:common.retry')} onPress={upload.retry} />
            )}
          </Wrap>
        </Card>
      )}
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
