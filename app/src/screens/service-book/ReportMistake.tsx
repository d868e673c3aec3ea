import { bookQueryRequest, LIMITS, parseFields, type Section } from '@employee-records/core';
import { mdiFlagOutline } from '@mdi/js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';
import { useDraftForm } from '../../components/form/useDraftForm';
import { useWriteButton, WriteStatus } from '../../components/form/WriteStatus';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useWrite } from '../../store/outbox/hooks';
import { slotOf } from '../../store/outbox/write';
import type { BookEntry } from '../../store/service-book';
import { datesOf } from './entryText';
import { Link } from './Link';

export const FLAG = { path: mdiFlagOutline };

const nameOf = (entry: BookEntry) => [entry.title, datesOf(entry)].filter(Boolean).join(', ');

/** Without an entry, it reports something missing from the section. What is typed is kept until it is sent. */
export function ReportDialog({
  section,
  entry,
  onClose,
}: {
  section: Section;
  entry?: BookEntry;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const about = { section, entryId: entry?.id ?? null };
  const slot = slotOf({ type: 'report', body: { ...about, note: '' } });
  const writer = useWrite(slot);
  const { form, keep } = useDraftForm({
    slot,
    blank: { note: '' },
    parse: (values) => parseFields(bookQueryRequest, { ...values, ...about }),
  });
  useEffect(() => void (writer.done && onClose()), [writer.done, onClose]);

  const send = form.handleSubmit((body) => {
    keep();
    return writer.send({ type: 'report', body });
  });
  const drop = { label: t('earlier.drop'), onPress: () => (writer.discard(), onClose()) };
  return (
    <Dialog
      title={t('book.report.title')}
      dismiss={{ label: t('common.close'), onPress: onClose }}
      confirm={{ ...useWriteButton(writer, t('book.report.send')), onPress: send }}
    >
      <Text variant="smallStrong">
        {t('common.pair', {
          first: t(`book.sections.${section}`),
          second: entry ? nameOf(entry) : t('book.report.missing'),
        })}
      </Text>
      <TextField
        control={form.control}
        name="note"
        label={t(entry ? 'book.report.whatIsWrong' : 'book.report.whatIsMissing')}
        limit={LIMITS.longText}
        multiline
      />
      <Text variant="small">{t('book.report.goesTo')}</Text>
      {writer.overtaken && <Notice tone="warning" text={t('book.report.earlierTry')} action={drop} />}
      <WriteStatus writer={writer} />
    </Dialog>
  );
}

const OFFERED = 10;

interface Props {
  entries: readonly BookEntry[];
  onChoose(entry?: BookEntry): void;
}

/** The way in for someone who has not noticed the flag on each entry. */
export function ReportLink({ entries, onChoose }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const choose = (entry?: BookEntry) => () => {
    setOpen(false);
    onChoose(entry);
  };
  return (
    <>
      <Link
        icon={FLAG}
        label={t('book.report.title')}
        onPress={entries.length > 0 ? () => setOpen(true) : choose()}
      />
      {open && (
        <Dialog
          title={t('book.report.which')}
          dismiss={{ label: t('common.close'), onPress: () => setOpen(false) }}
        >
          <Button look="outline" icon="plus" label={t('book.report.missing')} onPress={choose()} />
          {entries.slice(0, OFFERED).map((entry) => (
            <Button key={entry.id} look="outline" label={nameOf(entry)} onPress={choose(entry)} />
          ))}
          {entries.length > OFFERED && <Text variant="small">{t('book.report.olderEntries')}</Text>}
        </Dialog>
      )}
    </>
  );
}
