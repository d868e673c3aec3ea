import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { colour, space, TARGET, typeScale } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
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
  const chosen = options.find(({ value }) => value === field.value);
  const [focused, setFocused] = useState(false);
  const still = disabled || field.disabled;
  // The prompt stays after a choice: a phone's picker holds a position, so its rows must not shift.
  const rows = [{ value: '', label: prompt }, ...options];
  return (
    <Field {...frame} error={errorText(fieldState.error)}>
      <View
        style={[
          look.box,
          styles.box,
          focused && look.focused,
          fieldState.invalid && look.wrong,
          still && look.still,
        ]}
      >
        {/* A browser cuts its own box off at one line, so that lies unseen over text which can wrap. */}
        {Platform.OS === 'web' && (
          <>
            <Text style={look.value}>{chosen?.label ?? prompt}</Text>
            <Icon name="down" size={20} />
          </>
        )}
        <Picker<string>
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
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
    web: { paddingVertical: 4, paddingRight: space.tight },
    default: { paddingLeft: 0 },
  }),
  picker: Platform.select({
    web: { ...StyleSheet.absoluteFill, width: '100%', opacity: 0 },
    default: { minHeight: TARGET, backgroundColor: 'transparent' },
  }),
  wheel: { ...typeScale.body, color: colour.primary, height: 132 },
});
