import { colour } from '../../theme';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  checked: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

/** Not Paper's checkbox, which draws its mark from a megabyte of icon font. */
export function CheckRow({ label, checked, disabled, onChange }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={layout.row}
    >
      <Icon name={checked ? 'checked' : 'unchecked'} />
      <Text colour={colour.primary} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}
