import { Picker } from '@react-native-picker/picker';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { colour, space, TARGET, typeScale } from '../../theme';
import { control as look, Field, type FieldProps } from './Field';
import { errorText } from './rules';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  prompt: string;
  options: readonly { value: string; label: string }[];
  disabled?: boolean;
}

export function Select<Values extends FieldValues, Output>({
  control,
  name,
  prompt,
  options,
  disabled,
  ...frame
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const chosen = options.some(({ value }) => value === field.value);
  const still = disabled || field.disabled;
  // The prompt stays after a choice: a phone's picker holds a position, so its rows must not shift.
  const rows = [{ value: '', label: prompt }, ...options];
  return (
    <Field {...frame} error={errorText(fieldState.error)}>
      <View style={[look.box, styles.box, fieldState.invalid && look.wrong, still && look.still]}>
        <Picker<string>
          accessibilityLabel={frame.label}
          mode="dropdown"
          enabled={!still}
          numberOfLines={Platform.select({ android: 3 })}
          selectedValue={chosen ? field.value : ''}
          // The iPhone's wheel cannot be disabled, but it turns back to a value that is kept.
          onValueChange={(value) => still || field.onChange(value)}
          dropdownIconColor={colour.primary}
          itemStyle={styles.wheel}
          style={[look.value, styles.picker]}
        >
          {rows.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: Platform.select({
    web: { paddingLeft: space.tight, paddingRight: space.gap },
    default: { paddingLeft: 0 },
  }),
  picker: {
    minHeight: TARGET,
    borderWidth: 0,
    backgroundColor: 'transparent',
    // A browser would keep the choice to one line, and cut it off in large text.
    ...Platform.select({ web: { whiteSpace: 'normal' } }),
  },
  wheel: { ...typeScale.body, color: colour.primary, height: 132 },
});
