import { StyleSheet } from 'react-native';
import { Checkbox as PaperCheckbox } from 'react-native-paper';
import { colour, radius, space } from '../../theme';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { onlyAMark } from './Field';

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, disabled }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <PaperCheckbox.Android {...onlyAMark} status={checked ? 'checked' : 'unchecked'} disabled={disabled} />
      <Text colour={colour.primary} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: space.tight,
    borderRadius: radius.control,
  },
});
