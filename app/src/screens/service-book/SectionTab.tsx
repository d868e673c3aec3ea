import { KINDS } from '@employee-records/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { List } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { helpContact } from '../../store/outside';
import { dayText } from '../../strings/format';
import { space } from '../../theme';
import { type BookTabs, useStack } from '../routes';
import { EntryRow } from './EntryRow';
import { SECTION_LOOK, useSections } from './sections';

export function SectionTab({ navigation, route: { name: section, params } }: BottomTabScreenProps<BookTabs>) {
  const { t } = useTranslation();
  const stack = useStack();
  const book = useSections();
  const entries = book.data?.[section] ?? [];
  const updatedAt = entries.reduce(
    (latest, entry) => (entry.updatedAt > latest ? entry.updatedAt : latest),
    '',
  );
  const kind = KINDS.find((name) => name === section);
  // A search result opens the list at its entry. Rows differ in height, so scrolling there would mean drawing all above it.
  const newer = Math.max(
    entries.findIndex(({ id }) => id === params?.entry),
    0,
  );
  const shown = entries.slice(newer);

  const header = (
    <View style={styles.header}>
      <View style={layout.spread}>
        <Text variant="title" level={2} style={layout.shrink}>
          {t(`book.sections.${section}`)}
        </Text>
        {updatedAt !== '' && <Text variant="caption">{t('book.updated', { date: dayText(updatedAt) })}</Text>}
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
          onPress={() => navigation.setParams({ entry: undefined })}
        />
      )}
    </View>
  );

  return (
    <List
      key={params?.entry}
      data={shown}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      contentContainerStyle={[layout.page, styles.list]}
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
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: space.tight, paddingBottom: space.gap },
  footer: { paddingTop: space.gap },
});
