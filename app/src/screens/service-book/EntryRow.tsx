import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { TimelineStop } from '../../components/Timeline';
import type { EntryText } from '../../store/service-book';
import { colour, radius, space } from '../../theme';
import { datesOf, factOf, yearIn } from './entryText';
import { SECTION_LOOK } from './sections';

interface CardProps {
  entry: EntryText;
  /** Why it is picked out from the others. */
  singledOut?: string;
  /** Beside the title. */
  corner?: ReactNode;
  /** Under the title, where it is seen however long the entry is. */
  status?: ReactNode;
  children?: ReactNode;
}

export function EntryCard({ entry, singledOut, corner, status, children }: CardProps) {
  const { icon, layout: look } = SECTION_LOOK[entry.section];
  const dates = datesOf(entry);
  const facts = entry.details.map(factOf);
  return (
    <Card style={singledOut !== undefined && styles.singledOut}>
      {singledOut !== undefined && (
        <Text variant="caption" colour={colour.warning}>
          {singledOut}
        </Text>
      )}
      <View style={layout.row}>
        {(look === 'cards' || look === 'record') && (
          <View style={styles.emblem}>
            <Icon name={icon} size={22} />
          </View>
        )}
        <View style={layout.fill}>
          <Text variant={look === 'record' ? 'heading' : 'strong'} level={3} selectable>
            {entry.title}
          </Text>
          {dates !== undefined && (
            <Text variant="small" selectable>
              {dates}
            </Text>
          )}
        </View>
        {corner}
      </View>
      {status}
      {facts.length > 0 && <Facts facts={facts} />}
      {children}
    </Card>
  );
}

interface Props extends CardProps {
  /** The entry above it in the list, if any. */
  previous: EntryText | undefined;
  newest: boolean;
}

/** An entry in its section's layout, under a year heading if it is the first of its year. */
export function EntryRow({ previous, newest, ...props }: Props) {
  const { entry } = props;
  const { t } = useTranslation();
  const look = SECTION_LOOK[entry.section].layout;
  const card = <EntryCard {...props} />;
  const startsYear = !previous || yearIn(previous) !== yearIn(entry);
  const heading = startsYear && (
    <Text variant={look === 'years' ? 'heading' : 'strong'} level={3}>
      {yearIn(entry) ?? t('book.undated')}
    </Text>
  );
  if (look === 'timeline') {
    return (
      <TimelineStop dot={startsYear ? (newest ? colour.accent : colour.primary) : undefined}>
        {heading}
        {card}
      </TimelineStop>
    );
  }
  return (
    <View style={styles.row}>
      {look === 'years' && heading}
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingBottom: space.gap },
  singledOut: { borderWidth: 2, borderColor: colour.accent },
  emblem: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    backgroundColor: colour.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
