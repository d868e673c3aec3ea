import type { BookQuery } from '@employee-records/core';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { type BookEntry, useBookCheckOnOpening } from '../../store/service-book';
import { useSeeing } from '../../store/service-book/unseen';
import { dayText } from '../../strings/format';
import { colour } from '../../theme';
import { useStack } from '../routes';
import { Chip } from './Chip';
import { Link } from './Link';
import { FLAG } from './ReportMistake';
import { SECTION_LOOK, useShownBook } from './sections';

const TONES = { open: 'pending', corrected: 'approved', answered: 'plain' } as const;

function QueryCard({ query, entry }: { query: BookQuery; entry: BookEntry | undefined }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { section, status, note, answer, closedBy, closedAt } = query;
  const sectionName = t(`book.sections.${section}`);
  return (
    <Card>
      <View style={layout.spread}>
        <Text variant="strong" level={2} style={layout.shrink}>
          {entry?.title ?? sectionName}
        </Text>
        <Chip tone={TONES[status]} text={t(`book.queries.status.${status}`)} />
      </View>
      <Text selectable>{note}</Text>
      <Text variant="caption">{t('book.queries.sent', { date: dayText(query.createdAt) })}</Text>
      {closedBy && closedAt && (
        <View style={layout.tinted}>
          <Text variant="smallStrong">
            {t('common.pair', { first: closedBy.name, second: dayText(closedAt) })}
          </Text>
          <Text variant="small" colour={colour.body} selectable>
            {answer ?? t('book.queries.added')}
          </Text>
        </View>
      )}
      <Link
        icon={SECTION_LOOK[section].icon}
        label={t('book.open', { screen: sectionName })}
        onPress={() => navigation.push('Book', { screen: entry?.section ?? section })}
      />
    </Card>
  );
}

/** The mistakes that the person has reported, and what became of each. */
export function BookQueriesScreen() {
  const { t } = useTranslation();
  const source = useShownBook();
  const book = source.data;
  useBookCheckOnOpening();
  useSeeing('answers', useIsFocused());
  return (
    <Screen title={t('book.queries.title')} sources={[source]}>
      <List
        data={book?.queries}
        ListEmptyComponent={
          book ? (
            <Placeholder icon={FLAG} title={t('book.queries.none')} help={t('book.queries.noneHelp')} />
          ) : (
            <NotYet source={source} />
          )
        }
        renderItem={({ item }) => (
          <QueryCard query={item} entry={book?.entries.find(({ id }) => id === item.entryId)} />
        )}
      />
    </Screen>
  );
}
