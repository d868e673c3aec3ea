import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
import { Searchbar } from '../../components/Searchbar';
import { Text } from '../../components/Text';
import type { BookEntry } from '../../store/service-book';
import { colour, space } from '../../theme';
import { useStack } from '../routes';
import { datesOf, factOf } from './entryText';
import { indexBook, type IndexedEntry, matchingDetails, search } from './search';
import { type Term, termsIn } from './search/terms';
import { SECTION_LOOK, useShownBook } from './sections';

const DETAILS_SHOWN = 2;
const LONGEST_QUERY = 200;
const NO_ENTRIES: BookEntry[] = [];

const Found = memo(function Found({ indexed, terms }: { indexed: IndexedEntry; terms: readonly Term[] }) {
  const { entry } = indexed;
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
        {matchingDetails(indexed, terms)
          .slice(0, DETAILS_SHOWN)
          .map(factOf)
          .map(([label, value], index) => (
            <Text key={index} variant="small" colour={colour.primary} numberOfLines={2}>
              {t('book.detail', { label, value })}
            </Text>
          ))}
      </View>
      <Icon name="right" />
    </Card>
  );
});

export function BookSearchScreen() {
  const { t } = useTranslation();
  const book = useShownBook();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  // Deferred, so that the screen and its keyboard open before the index is built.
  const entries = useDeferredValue(book.data?.entries, NO_ENTRIES);
  const index = useMemo(() => indexBook(entries ?? []), [entries]);
  const terms = useMemo(() => termsIn(query), [query]);
  const { found, dateOnly } = useMemo(() => search(index, terms), [index, terms]);

  function empty() {
    if (!book.data) return <NotYet source={book} />;
    if (query.trim() === '' || entries === NO_ENTRIES)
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
    <Screen title={t('book.searchTitle')} sources={[book]}>
      <View style={styles.top}>
        <Searchbar
          autoFocus
          label={t('book.search')}
          value={typed}
          onChangeText={(text) => setTyped(text.slice(0, LONGEST_QUERY))}
        />
        <Text
          role="status"
          aria-live="polite"
          variant={dateOnly ? 'smallStrong' : 'small'}
          colour={dateOnly ? colour.warning : undefined}
        >
          {found.length > 0 ? t(dateOnly ? 'book.foundForDate' : 'book.found', { count: found.length }) : ' '}
        </Text>
      </View>
      <List
        key={query}
        data={found}
        keyExtractor={(_, index) => String(index)}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={[layout.page, styles.list]}
        ListEmptyComponent={empty()}
        renderItem={({ item }) => <Found indexed={item} terms={terms} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.page, paddingTop: space.page, gap: space.tight },
  list: { paddingTop: space.tight },
});
