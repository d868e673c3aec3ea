import { ScrollView, StyleSheet, View } from 'react-native';
import { colour, radius, space, TARGET } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Chips filter a list; tabs share the width and switch the view. */
  look: 'chips' | 'tabs';
}

export function Choices<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  look,
}: Props<Value>) {
  const tabs = look === 'tabs';
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.scroller}>
        <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
          {options.map((option) => {
            const chosen = option.value === value;
            return (
              <Touchable
                key={option.value}
                {...(tabs
                  ? { role: 'tab', 'aria-selected': chosen }
                  : { role: 'radio', 'aria-checked': chosen })}
                onPress={() => onChange(option.value)}
                style={tabs ? styles.tabTarget : styles.chipTarget}
              >
                <View style={[styles.face, tabs ? styles.tab : styles.chip, chosen && styles.chosen]}>
                  <Text
                    variant={tabs ? 'strong' : 'smallStrong'}
                    colour={chosen ? colour.onPrimary : undefined}
                  >
                    {option.label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 1, paddingHorizontal: space.page, paddingTop: space.tight },
  row: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  tabTarget: { flexGrow: 1, marginTop: space.tight, borderRadius: radius.control },
  chipTarget: { justifyContent: 'center', borderRadius: TARGET / 2 },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colour.outline,
    backgroundColor: colour.card,
  },
  tab: { minHeight: TARGET, borderRadius: radius.control },
  chip: { minHeight: 36, borderRadius: radius.chip },
  chosen: { backgroundColor: colour.primary, borderColor: colour.primary },
});
