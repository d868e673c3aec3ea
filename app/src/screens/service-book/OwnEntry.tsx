import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { layout } from '../../components/layout';
import type { BookEntry, PastEntry } from '../../store/service-book';
import { Chip } from './Chip';
import { EntryRow } from './EntryRow';
import { Corrections } from './History';
import { FLAG } from './ReportMistake';

interface Props {
  entry: BookEntry;
  previous: BookEntry | undefined;
  newest: boolean;
  found: boolean;
  unseen: boolean;
  /** A report about it awaits an answer. */
  reported: boolean;
  changes: readonly PastEntry[] | undefined;
  onReport?(entry: BookEntry): void;
}

/** An entry as its owner sees it. */
export const OwnEntry = memo(function OwnEntry({
  found,
  unseen,
  reported,
  changes,
  onReport,
  ...row
}: Props) {
  const { t } = useTranslation();
  const { entry } = row;
  const flag = onReport && (
    <IconButton
      icon={FLAG}
      size={20}
      label={t('book.report.on', { title: entry.title })}
      onPress={() => onReport(entry)}
    />
  );
  const status = (unseen || reported || changes) && (
    <View style={layout.spread}>
      {unseen && <Chip tone="pending" text={t(changes ? 'book.marks.corrected' : 'book.marks.added')} />}
      {reported && <Chip tone="plain" text={t('book.marks.reported')} />}
      {changes && <Corrections entry={entry} changes={changes} />}
    </View>
  );
  return (
    <EntryRow {...row} singledOut={found ? t('book.foundEntry') : undefined} corner={flag} status={status} />
  );
});
