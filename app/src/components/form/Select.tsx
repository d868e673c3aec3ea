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
}

export function Select<Values extends FieldValues, Output>({
  control,
  name,
  prompt,
  options,
  ...frame
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const chosen = options.some(({ value }) => value === field.value);
  return (
    <Field {...frame} error={errorText(fieldState.error)}>
      <View style={[look.box, styles.box, fieldState.invalid && look.wrong]}>
        <Picker<string>
          accessibilityLabel={frame.label}
          mode="dropdown"
          selectedValue={chosen ? field.value : ''}
          onValueChange={(value) => field.onChange(value)}
          dropdownIconColor={colour.primary}
          itemStyle={styles.wheel}
          style={[look.value, styles.picker]}
        >
          {(chosen ? options : [{ value: '', label: prompt }, ...options]).map((option) => (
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
  picker: { minHeight: TARGET, borderWidth: 0, backgroundColor: 'transparent' },
  wheel: { ...typeScale.body, color: colour.primary, height: 132 },
});
