import { type BookQuery, LIMITS, type Section, SECTIONS } from '@employee-records/core';
import type { ImportReport } from '@employee-records/core/import-messages';
import { answerQueryRequest, misfiledRequest } from '@employee-records/core/office';
import { Dialog } from '../../components/Dialog';
import { Select } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { NotYet } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import type { BookEntry, Detail, EntryText } from '../../store/service-book';
import type { Source } from '../../store/source';
import { ActionDialog } from '../parts/ActionDialog';
import { TickField, type Typed } from '../parts/fields';
import { RecordDialog } from '../parts/RecordDialog';
import { useRead } from '../store';
import { t } from '../strings';
import { addEntry, answerQuery, correctEntry, getUsualLabels, markMisfiled, strikeEntry } from './calls';
import { EntryChangeView } from './EntryChanges';
import { EntryFields, ReasonFields, ReportedMistake, reportedText } from './EntryFields';
import { entryFrom, typedFrom } from './entryForm';

interface About {
  personId: string;
  /** A reported mistake that the change may put right. */
  query?: BookQuery;
  onClose(): void;
}

export const sectionName = (section: Section) => t(`translation:book.sections.${section}`);

const showEntry = ({ report }: { report: ImportReport }) =>
  report.book?.changes.map((change, index) => <EntryChangeView key={index} {...change} />);

const BLANK = { reason: '', misfiled: '', closesReport: 'yes' };
const closing = (typed: Typed, { query }: About) => ({ queryId: typed.closesReport ? query?.id : undefined });

const changeOf = (typed: Typed, about: About & { entry: BookEntry }) => ({
  ...closing(typed, about),
  employeeId: about.personId,
  updatedAt: about.entry.updatedAt,
  reason: typed.reason,
  misfiled: Boolean(typed.misfiled),
});

export const WaitingDialog = ({
  title,
  source,
  onClose,
}: {
  title: string;
  source: Source<unknown>;
  onClose(): void;
}) => (
  <Dialog title={title} dismiss={{ label: t('translation:common.close'), onPress: onClose }}>
    <NotYet source={source} />
  </Dialog>
);

/** `draft` is what the form opens with. Without details of its own, it gets the labels usual in its section. */
export function AddEntryDialog({
  draft,
  ...about
}: About & { draft: Pick<EntryText, 'section'> & Partial<EntryText> }) {
  const title = t('keeping.addTitle', { section: sectionName(draft.section) });
  const usual = useRead(getUsualLabels(draft.section), { skip: draft.details !== undefined });
  const details = draft.details ?? usual.data?.labels.map((label): Detail => [label, null]);
  if (!details) return <WaitingDialog title={title} source={usual} onClose={about.onClose} />;
  const undated = { fromDate: null, fromPrecision: 'day', toDate: null, toPrecision: 'day' } as const;
  const entry = { title: '', ...undated, ...draft, details };
  return (
    <RecordDialog
      title={title}
      blank={{ ...BLANK, ...typedFrom(entry) }}
      fields={(control) => (
        <>
          <ReportedMistake control={control} query={about.query} />
          <EntryFields control={control} entry={entry} />
        </>
      )}
      call={(typed, step) =>
        addEntry(about.personId)({ ...entryFrom(typed, entry, false), ...closing(typed, about), ...step })
      }
      offers={showEntry}
      onClose={about.onClose}
    />
  );
}

export function CorrectDialog(about: About & { entry: BookEntry }) {
  const { entry, query, onClose } = about;
  const sections = SECTIONS.map((value) => ({ value, label: sectionName(value) }));
  return (
    <RecordDialog
      title={t('keeping.correctTitle', { title: entry.title })}
      blank={{ ...BLANK, ...typedFrom(entry) }}
      fields={(control) => (
        <>
          <ReportedMistake control={control} query={query} />
          <ReasonFields control={control} />
          <Select
            control={control}
            name="section"
            label={t('translation:book.parts.section')}
            prompt={t('fields.choose')}
            options={sections}
          />
          <EntryFields control={control} entry={entry} />
          {entry.details.length > 0 && <Text variant="small">{t('keeping.emptyRemoves')}</Text>}
        </>
      )}
      call={(typed, step) =>
        correctEntry(entry.id)({ ...entryFrom(typed, entry, true), ...changeOf(typed, about), ...step })
      }
      offers={showEntry}
      onClose={onClose}
    />
  );
}

export function StrikeDialog(about: About & { entry: BookEntry }) {
  const { entry, query, onClose } = about;
  return (
    <RecordDialog
      title={t('keeping.strikeTitle', { title: entry.title })}
      blank={BLANK}
      fields={(control) => (
        <>
          <ReportedMistake control={control} query={query} />
          <ReasonFields control={control} />
        </>
      )}
      call={(typed, step) => strikeEntry(entry.id)({ ...changeOf(typed, about), ...step })}
      offers={showEntry}
      onClose={onClose}
    />
  );
}

export const MisfiledDialog = ({ personId, changeId, onClose }: About & { changeId: number }) => (
  <ActionDialog
    title={t('keeping.misfiled')}
    blank={{}}
    schema={misfiledRequest}
    toRequest={() => ({ changeId })}
    promise={() => t('keeping.misfiledPromise')}
    call={markMisfiled(personId)}
    outcome={() => t('keeping.misfiledDone')}
    onClose={onClose}
  />
);

export const AnswerDialog = ({ query, onClose }: { query: BookQuery; onClose(): void }) => (
  <ActionDialog
    title={t('bookQueries.answerTitle')}
    blank={{ answer: '', corrected: '' }}
    schema={answerQueryRequest}
    toRequest={({ answer, corrected }) => ({ answer, corrected: Boolean(corrected) })}
    fields={(control) => (
      <>
        <Notice tone="plain" text={reportedText(query)} />
        <TextField
          control={control}
          name="answer"
          label={t('bookQueries.answerLabel')}
          limit={LIMITS.longText}
          multiline
        />
        <TickField control={control} name="corrected" label={t('bookQueries.corrected')} />
      </>
    )}
    promise={() => undefined}
    call={answerQuery(query.id)}
    outcome={() => t('bookQueries.answered')}
    onClose={onClose}
  />
);
