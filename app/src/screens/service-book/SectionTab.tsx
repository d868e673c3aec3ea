import { KINDS } from '@employee-records/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { List } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { helpContact } from '../../strings/department';
import { dayText } from '../../strings/format';
import { space, TARGET } from '../../theme';
import { type BookTabs, useStack } from '../routes';
import { EntryRow } from './EntryRow';
import { yearIn } from './entryText';
import { PrintBook } from './PrintBook';
import { SECTION_LOOK, useSections } from './sections';
import { YearJump } from './YearJump';

const LONG_SECTION = 10;

export function SectionTab({ navigation, route: { name: section, params } }: BottomTabScreenProps<BookTabs>) {
  const { t } = useTranslation();
  const stack = useStack();
  const book = useSections();
  // Counted, so that the same year chosen again also goes back to its top.
  const [jump, setJump] = useState<{ year: string; count: number }>();
  const entries = book.data?.[section] ?? [];
  const updatedAt = entries.reduce(
    (latest, entry) => (entry.updatedAt > latest ? entry.updatedAt : latest),
    '',
  );
  const kind = KINDS.find((name) => name === section);
  const years = [...new Set(entries.flatMap((entry) => yearIn(entry) ?? []))];
  const long = entries.length >= LONG_SECTION && years.length > 1;
  // A search result or a year opens the list at its entry. Rows differ in height, so scrolling there would mean drawing all above it.
  const newer = Math.max(
    entries.findIndex((entry) => (jump ? yearIn(entry) === jump.year : entry.id === params?.entry)),
    0,
  );
  const shown = entries.slice(newer);

  function startAt(year?: string) {
    setJump(year ? { year, count: (jump?.count ?? 0) + 1 } : undefined);
    if (params?.entry) navigation.setParams({ entry: undefined });
  }

  const header = (
    <View style={styles.header}>
      <View>
        <Text variant="title" level={2}>
          {t(`book.sections.${section}`)}
        </Text>
        <View style={layout.spread}>
          {updatedAt !== '' && (
            <Text variant="caption">{t('book.updated', { date: dayText(updatedAt) })}</Text>
          )}
          <PrintBook section={section} />
        </View>
      </View>
      {kind && newer === 0 && (
        <>
          <Text variant="small">{t('book.recordedLater')}</Text>
          <Button
            look="outline"
            icon={kind}
            label={t('book.open', { screen: t(`${kind}.list`) })}
            onPress={() => stack.navigate('Applications', { kind })}
          />
        </>
      )}
      {newer > 0 && (
        <Button
          look="outline"
          icon="up"
          label={t('book.showNewer', { count: newer })}
          onPress={() => startAt()}
        />
      )}
    </View>
  );

  return (
    <>
      <List
        key={jump?.count ?? params?.entry}
        data={shown}
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        contentContainerStyle={[layout.page, styles.list, long && styles.underYearJump]}
        ListHeaderComponent={header}
        ListEmptyComponent={
          book.data ? (
            <Placeholder icon={SECTION_LOOK[section].icon} title={t('book.empty')} />
          ) : (
            <NotYet source={book} />
          )
        }
        ListFooterComponent={
          <Text variant="small" centred selectable style={styles.footer}>
            {t('book.mistake', { contact: helpContact() })}
          </Text>
        }
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            previous={shown[index - 1]}
            newest={newer + index === 0}
            found={item.id === params?.entry}
          />
        )}
      />
      {long && <YearJump years={years} chosen={jump?.year} onChoose={startAt} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingTop: space.tight },
  underYearJump: { paddingBottom: 2 * TARGET },
  header: { gap: space.tight, paddingBottom: space.tight },
  footer: { paddingTop: space.gap },
});
