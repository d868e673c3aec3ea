import type { ImportFault } from '@employee-records/core/import-messages';
import type { UploadReport as Report } from '@employee-records/core/office';
import { Facts } from '../../components/Facts';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Call } from '../../services/http';
import { deskWords, Preview } from '../parts/Preview';
import { type Column, Table } from '../parts/Table';
import { counted, t } from '../strings';
import { questionsAbout } from '../upload/sheet-questions';

function Faults({ faults, count }: { faults: ImportFault[]; count: number }) {
  const words = deskWords();
  const columns: Column<ImportFault>[] = [
    [t('upload.file'), 3, ({ file, sheet }) => [file, sheet].filter(Boolean).join(' · ')],
    [t('upload.row'), 1, ({ row }) => row],
    [t('upload.column'), 3, ({ column, heading }) => heading ?? (column && words.field(column))],
    [t('upload.value'), 2, ({ value }) => value],
    [t('upload.fault'), 7, (fault) => words.say(fault)],
  ];
  return (
    <>
      <Notice text={t('upload.faults', counted(count))} detail={t('upload.fix')} />
      <Table label={t('upload.fault')} columns={columns} rows={faults} />
      {count > faults.length && <Text>{t('upload.more', counted(count - faults.length))}</Text>}
    </>
  );
}

interface Props {
  report: Report;
  saved: boolean;
  /** A sheet has a question that is no fault. */
  isAsking: boolean;
  call: Call<Report>;
}

/** The faults by row, or what the files would change, or what they did change. */
export function UploadReport({ report, saved, isAsking, call }: Props) {
  const words = deskWords();
  const questions = report.sheets.flatMap((sheet) => questionsAbout(sheet, report.faults));
  const faults = report.faults.filter((fault) => !questions.includes(fault));
  // Each sheet's card shows how its headings were read.
  const noteDetails = report.noteDetails.filter(
    ({ code }) => !['headings-read', 'ignored-columns', 'passed-over'].includes(code),
  );
  const notes = noteDetails.map((note, index) => (
    <Text key={index} variant="small">
      {words.note(note)}
    </Text>
  ));
  const asking = (isAsking || questions.length > 0) && <Notice tone="warning" text={t('upload.questions')} />;

  if (report.faultCount > 0) {
    return (
      <>
        {asking}
        {faults.length > 0 && <Faults faults={faults} count={report.faultCount - questions.length} />}
        {notes}
      </>
    );
  }
  const unchanged = report.added + report.changed + report.removed === 0;
  return (
    <>
      {asking || (
        <Notice
          tone="plain"
          text={t(saved ? 'upload.saved' : unchanged ? 'upload.unchanged' : 'upload.notSaved')}
        />
      )}
      <Facts facts={report.tables.map((counts) => [words.table(counts.tableId), words.counts(counts)])} />
      {saved || report.changeCount === 0 ? (
        notes
      ) : (
        <Preview report={{ ...report, noteDetails }} call={call} />
      )}
      {report.stale && report.changeCount === 0 && <Notice tone="warning" text={t('upload.stale')} />}
      {report.tables.some(({ tableId }) => ['leave_types', 'openings', 'credits'].includes(tableId)) && (
        <Text variant="small">{words.leaveTypes(report.leaveTypes)}</Text>
      )}
    </>
  );
}
