import { StyleSheet, View } from 'react-native';
import { RadioButton } from 'react-native-paper';
import { colour, radius, space, tone as tones } from '../../theme';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { onlyAMark } from './Field';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; tone?: keyof typeof tones }[];
  value: string;
  disabled?: boolean;
  onChange(value: Value): void;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  disabled,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const { ink, ground } = tones[(chosen && option.tone) || 'plain'];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              chosen && { backgroundColor: ground, borderColor: ink, boxShadow: `inset 0 0 0 1px ${ink}` },
            ]}
          >
            <RadioButton.Android
              {...onlyAMark}
              value={option.value}
              status={chosen ? 'checked' : 'unchecked'}
              color={ink}
              uncheckedColor={colour.outline}
            />
            <Text variant="strong" colour={ink} style={layout.shrink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 124,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    paddingRight: space.tight,
    borderWidth: 1,
    borderColor: colour.outline,
    borderRadius: radius.control,
    backgroundColor: colour.card,
  },
});
