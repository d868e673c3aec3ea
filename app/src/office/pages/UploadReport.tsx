import { type ImportFault, type ImportReport, importWords } from '@employee-records/core/import-messages';
import { ScrollView } from 'react-native';
import { Facts } from '../../components/Facts';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { currentLanguage } from '../../strings/language';
import { type Column, Table } from '../parts/Table';
import { counted, t } from '../strings';

/** The faults by row, or what the files would change, or what they did change. */
export function UploadReport({ report, saved }: { report: ImportReport; saved: boolean }) {
  const words = importWords(currentLanguage(), 'desk');
  const { faults, faultCount, tables, changedEmployees, changedOpenings } = report;
  const notes = report.noteDetails.map((note, index) => (
    <Text key={index} variant="small">
      {words.note(note)}
    </Text>
  ));

  if (faultCount > 0) {
    const columns: Column<ImportFault>[] = [
      [t('upload.file'), 3, ({ file, sheet }) => [file, sheet].filter(Boolean).join(' · ')],
      [t('upload.row'), 1, ({ row }) => row],
      [t('upload.column'), 3, ({ column }) => column],
      [t('upload.value'), 2, ({ value }) => value],
      [t('upload.fault'), 7, (fault) => words.say(fault)],
    ];
    return (
      <>
        <Notice text={t('upload.faults', counted(faultCount))} detail={t('upload.fix')} />
        <Table label={t('upload.fault')} columns={columns} rows={faults} />
        {faultCount > faults.length && <Text>{t('upload.more', counted(faultCount - faults.length))}</Text>}
        {notes}
      </>
    );
  }

  const changes = [...changedEmployees.map(words.employee), ...changedOpenings.map(words.opening)];
  const unchanged = report.added + report.changed + report.removed === 0;
  return (
    <>
      {report.stale && <Notice tone="warning" text={t('upload.stale')} />}
      <Notice
        tone="plain"
        text={t(saved ? 'upload.saved' : unchanged ? 'upload.unchanged' : 'upload.notSaved')}
      />
      <Facts facts={tables.map((counts) => [words.table(counts.tableId), words.counts(counts)])} />
      {changes.length > 0 && !saved && (
        <>
          <Text variant="smallStrong">{t('upload.changes')}</Text>
          <ScrollView tabIndex={0} style={[layout.tinted, { maxHeight: 240 }]}>
            <Text variant="small">{changes.join('\n')}</Text>
          </ScrollView>
        </>
      )}
      <Text variant="small">{words.leaveTypes(report.leaveTypes)}</Text>
      {notes}
    </>
  );
}
