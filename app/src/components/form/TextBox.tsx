import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colour, space, TARGET } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { control } from './Field';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  wrong?: boolean;
  /** A button at the end of the box. */
  trailing?: ReactNode;
}

export function TextBox({ icon, wrong, trailing, ...input }: TextBoxProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        control.box,
        focused && control.focused,
        wrong && control.wrong,
        input.readOnly && control.still,
      ]}
    >
      {icon && <Icon name={icon} size={20} />}
      <TextInput
        placeholderTextColor={colour.muted}
        aria-invalid={wrong}
        // iOS brings a field out from behind the keyboard only if the field does not itself scroll.
        scrollEnabled={!input.multiline}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[control.value, styles.input, input.multiline && styles.lines]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TARGET,
    paddingLeft: 0,
    paddingRight: space.gap,
    paddingVertical: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { textAlignVertical: 'top' },
});
