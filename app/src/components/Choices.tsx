import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { colour, radius, space, TARGET } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  /** `language` is for a label that is not in the app's language, so that a screen reader can say it. */
  options: readonly { value: Value; label: string; language?: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Chips filter a list. Tabs switch the view and segments pick a setting; both share the width. */
  look: 'chips' | 'tabs' | 'segments';
}

const spokenIn = (language: string | undefined) =>
  Platform.OS === 'web' ? { lang: language } : { accessibilityLanguage: language };

export function ChoiceRow<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  look,
}: Props<Value>) {
  const [tabs, chips] = [look === 'tabs', look === 'chips'];
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            {...spokenIn(option.language)}
            onPress={() => onChange(option.value)}
            style={chips ? styles.chipTarget : [styles.wideTarget, tabs && styles.tabTarget]}
          >
            <View style={[styles.face, chips ? styles.chip : styles.wide, chosen && styles.chosen]}>
              <Text variant={chips ? 'smallStrong' : 'strong'} colour={chosen ? colour.onPrimary : undefined}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A row of choices at the top of a page, which scrolls sideways when it is too long. */
export function Choices<Value extends string | number>(props: Props<Value>) {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.scroller}>
        <ChoiceRow {...props} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 1, paddingHorizontal: space.page, paddingTop: space.tight },
  row: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  wideTarget: { flexGrow: 1, borderRadius: radius.control },
  tabTarget: { marginTop: space.tight },
  chipTarget: { justifyContent: 'center', borderRadius: radius.chip },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colour.outline,
    backgroundColor: colour.card,
  },
  wide: { minHeight: TARGET, borderRadius: radius.control },
  chip: { minHeight: 36, borderRadius: radius.chip },
  chosen: { backgroundColor: colour.primary, borderColor: colour.primary },
});
