import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { List } from '../../components/scrolling';
import { Text } from '../../components/Text';
import type { BookEntry } from '../../store/service-book';
import { useSeeing } from '../../store/service-book/unseen';
import { helpContact } from '../../strings/department';
import { space, TARGET } from '../../theme';
import type { BookTabs } from '../routes';
import { startingAt, yearIn } from './entryText';
import { OwnEntry } from './OwnEntry';
import { ReportDialog } from './ReportMistake';
import { SectionHeader } from './SectionHeader';
import { SECTION_LOOK, useShownBook } from './sections';
import { YearJump } from './YearJump';

const LONG_SECTION = 10;

export function SectionTab({ navigation, route: { name: section, params } }: BottomTabScreenProps<BookTabs>) {
  const { t } = useTranslation();
  const source = useShownBook();
  const book = source.data;
  const unseen = useSeeing(section, useIsFocused());
  // Counted, so that the same year chosen again also goes back to its top.
  const [jump, setJump] = useState<{ to: BookEntry; count: number }>();
  const [reporting, setReporting] = useState<{ entry?: BookEntry }>();
  const report = useCallback((entry?: BookEntry) => setReporting({ entry }), []);

  const entries = book?.sections[section] ?? [];
  const years = [...new Set(entries.flatMap((entry) => yearIn(entry) ?? []))];
  const long = entries.length >= LONG_SECTION && years.length > 1;
  const shown = startingAt(entries, jump?.to.id ?? params?.entry);
  const reported =
    book?.queries.filter(({ status }) => status === 'open').map(({ entryId }) => entryId) ?? [];

  function startAt(entry?: BookEntry) {
    setJump(entry && { to: entry, count: (jump?.count ?? 0) + 1 });
    if (params?.entry) navigation.setParams({ entry: undefined });
  }

  return (
    <>
      <List
        key={jump?.count ?? params?.entry}
        data={shown}
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        contentContainerStyle={[layout.page, styles.list, long && styles.underYearJump]}
        ListHeaderComponent={
          <SectionHeader
            section={section}
            book={book}
            unseen={unseen}
            newer={entries.length - shown.length}
            onStartAt={startAt}
            onReport={report}
          />
        }
        ListEmptyComponent={
          book ? (
            <Placeholder icon={SECTION_LOOK[section].icon} title={t('book.empty')} />
          ) : (
            <NotYet source={source} />
          )
        }
        ListFooterComponent={
          <Text variant="small" centred selectable style={styles.footer}>
            {t('book.mistake', { contact: helpContact() })}
          </Text>
        }
        renderItem={({ item, index }) => (
          <OwnEntry
            entry={item}
            previous={shown[index - 1]}
            newest={item === entries[0]}
            found={item.id === params?.entry}
            unseen={unseen.includes(item.mark)}
            reported={reported.includes(item.id)}
            changes={book?.changes.get(item.id)}
            onReport={book?.canReport ? report : undefined}
          />
        )}
      />
      {long && (
        <YearJump
          years={years}
          chosen={jump && yearIn(jump.to)}
          onChoose={(year) => startAt(entries.find((entry) => yearIn(entry) === year))}
        />
      )}
      {reporting && <ReportDialog section={section} {...reporting} onClose={() => setReporting(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingTop: space.tight },
  underYearJump: { paddingBottom: 2 * TARGET },
  footer: { paddingTop: space.gap },
});
