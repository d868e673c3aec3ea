import { KINDS, type Section } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import type { BookEntry } from '../../store/service-book';
import { markOfRemoval } from '../../store/service-book/unseen';
import { dayText } from '../../strings/format';
import { space } from '../../theme';
import { useStack } from '../routes';
import { Chip } from './Chip';
import { Removals } from './History';
import { Link } from './Link';
import { PrintBook } from './PrintBook';
import { ReportLink } from './ReportMistake';
import { removedFrom, type ShownBook } from './sections';

const POINTED_OUT = 3;

interface Props {
  section: Section;
  book: ShownBook | undefined;
  unseen: readonly string[];
  /** How many entries lie above the one that the list starts at. */
  newer: number;
  onStartAt(entry?: BookEntry): void;
  onReport(entry?: BookEntry): void;
}

export function SectionHeader({ section, book, unseen, newer, onStartAt, onReport }: Props) {
  const { t } = useTranslation();
  const navigation = useStack();
  const entries = book?.sections[section] ?? [];
  const updatedAt = entries.reduce(
    (latest, entry) => (entry.updatedAt > latest ? entry.updatedAt : latest),
    '',
  );
  const kind = KINDS.find((name) => name === section);
  const removed = book ? removedFrom(book, section) : [];
  // New entries are mostly at the top, but a corrected one may be years down the list.
  const furtherDown = entries.filter(
    ({ mark }, index) =>
      index > 0 && unseen.includes(mark) && !unseen.includes(entries[index - 1]?.mark ?? ''),
  );
  return (
    <View style={styles.header}>
      <View>
        <Text variant="title" level={2}>
          {t(`book.sections.${section}`)}
        </Text>
        {updatedAt !== '' && <Text variant="caption">{t('book.updated', { date: dayText(updatedAt) })}</Text>}
        <View style={layout.spread}>
          <PrintBook section={section} />
          {book?.canReport && <ReportLink entries={entries} onChoose={onReport} />}
          {book && book.queries.length > 0 && (
            <Link
              icon="empty"
              label={t('common.counted', { label: t('book.queries.title'), count: book.queries.length })}
              onPress={() => navigation.navigate('BookQueries')}
            />
          )}
          <Removals changes={removed} />
          {removed.some((change) => unseen.includes(markOfRemoval(change))) && (
            <Chip tone="pending" text={t('book.marks.removed')} />
          )}
        </View>
      </View>
      {newer === 0 &&
        furtherDown
          .slice(0, POINTED_OUT)
          .map((entry) => (
            <Button
              key={entry.id}
              look="outline"
              icon="down"
              label={t('book.marks.goTo', { title: entry.title })}
              onPress={() => onStartAt(entry)}
            />
          ))}
      {kind && newer === 0 && (
        <>
          <Text variant="small">{t('book.recordedLater')}</Text>
          <Button
            look="outline"
            icon={kind}
            label={t('book.open', { screen: t(`${kind}.list`) })}
            onPress={() => navigation.navigate('Applications', { kind })}
          />
        </>
      )}
      {newer > 0 && (
        <Button
          look="outline"
          icon="up"
          label={t('book.showNewer', { count: newer })}
          onPress={() => onStartAt()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: space.tight, paddingBottom: space.tight } });
