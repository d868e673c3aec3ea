import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { EntryText } from '../../store/service-book';
import { colour, space } from '../../theme';
import { datesOf, factOf } from './entryText';

/** Each part of an entry that a correction changes, as it was and as it became. */
export function Differences({ before, after }: { before: EntryText; after: EntryText }) {
  const { t } = useTranslation();
  const headOf = (entry: EntryText) => [t(`book.sections.${entry.section}`), entry.title, datesOf(entry)];
  const [headWas, headIs] = [headOf(before), headOf(after)];
  const [was, is] = [new Map(before.details.map(factOf)), new Map(after.details.map(factOf))];
  const parts = [
    ...(['section', 'title', 'dates'] as const).map((part, index) => [
      t(`book.parts.${part}`),
      headWas[index],
      headIs[index],
    ]),
    ...[...new Set([...was.keys(), ...is.keys()])].map((label) => [label, was.get(label), is.get(label)]),
  ].filter(([, earlier, later]) => earlier !== later);

  return (
    <View>
      {parts.map(([label, earlier = t('book.blank'), later = t('book.blank')], index) => (
        <View key={index} style={styles.part}>
          <Text variant="smallStrong">{label}</Text>
          <Text variant="small" colour={colour.body} selectable>
            {t('book.history.before', { value: earlier })}
          </Text>
          <Text variant="small" colour={colour.success} selectable>
            {t('book.history.after', { value: later })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: space.tight / 2, borderTopWidth: 1, borderTopColor: colour.divider },
});
