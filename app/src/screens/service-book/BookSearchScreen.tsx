import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { TextBox } from '../../components/form/TextBox';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
import { Text } from '../../components/Text';
import type { BookEntry } from '../../store/outside';
import { useBook } from '../../store/sources';
import { colour, space } from '../../theme';
import { useStack } from '../routes';
import { indexBook, matchingDetails, search, type Word, wordsIn } from './search';
import { datesOf, SECTION_LOOK } from './sections';

const DETAILS_SHOWN = 2;
const NO_ENTRIES: BookEntry[] = [];

const Found = memo(function Found({ entry, words }: { entry: BookEntry; words: readonly Word[] }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const section = t(`book.sections.${entry.section}`);
  const dates = datesOf(entry);
  return (
    <Card
      onPress={() => navigation.push('Book', { screen: entry.section, params: { entry: entry.id } })}
      style={layout.row}
    >
      <Icon name={SECTION_LOOK[entry.section].icon} />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={2}>
          {entry.title}
        </Text>
        <Text variant="small">{dates ? t('common.pair', { first: section, second: dates }) : section}</Text>
        {matchingDetails(entry, words)
          .slice(0, DETAILS_SHOWN)
          .map(([label, value], index) => (
            <Text key={index} variant="small" colour={colour.primary} numberOfLines={2}>
              {t('book.detail', { label: label ?? t('book.details'), value: value ?? t('book.blank') })}
            </Text>
          ))}
      </View>
      <Icon name="right" />
    </Card>
  );
});

export function BookSearchScreen() {
  const { t } = useTranslation();
  const book = useBook();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  // Deferred, so that the screen and its keyboard open before the index is built.
  const entries = useDeferredValue(book.data, NO_ENTRIES);
  const index = useMemo(() => indexBook(entries ?? []), [entries]);
  const words = useMemo(() => wordsIn(query), [query]);
  const found = useMemo(() => (words.length > 0 ? search(index, words) : []), [index, words]);

  function empty() {
    if (!book.data) return <NotYet source={book} />;
    if (words.length === 0 || entries === NO_ENTRIES)
      return <Placeholder icon="search" title={t('book.search')} help={t('book.searchHelp')} />;
    return (
      <Placeholder
        icon="search"
        title={t('book.notFound', { text: query.trim() })}
        help={t('book.notFoundHelp')}
      />
    );
  }

  return (
    <Screen title={t('book.searchTitle')}>
      <View style={styles.top}>
        <TextBox
          autoFocus
          icon="search"
          aria-label={t('book.search')}
          placeholder={t('book.search')}
          inputMode="search"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
        <Text role="status" aria-live="polite" variant="small">
          {found.length > 0 ? t('book.found', { count: found.length }) : ' '}
        </Text>
      </View>
      <List
        key={query}
        data={found}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={[layout.page, styles.list]}
        ListEmptyComponent={empty()}
        renderItem={({ item }) => <Found entry={item} words={words} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.page, paddingTop: space.page, gap: space.tight },
  list: { paddingTop: space.tight },
});
