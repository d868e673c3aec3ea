import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colour, radius, space, TARGET } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ink: colour.onPrimary, ground: colour.primary, edge: colour.primary },
  danger: { ink: colour.onPrimary, ground: colour.danger, edge: colour.danger },
  outline: { ink: colour.primary, ground: colour.card, edge: colour.outline },
  dangerOutline: { ink: colour.danger, ground: colour.card, edge: colour.danger },
  link: { ink: colour.primary, ground: 'transparent', edge: 'transparent' },
  disabled: { ink: colour.body, ground: colour.divider, edge: colour.divider },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
}: ButtonProps) {
  const { ink, ground, edge } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touchable
      onPress={() => busy || onPress()}
      disabled={disabled}
      aria-busy={busy}
      onDark={ink === colour.onPrimary}
      style={[styles.button, { backgroundColor: ground, borderColor: edge }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={20} color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} colour={ink} />
      )}
      <Text variant="strong" colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  onDark?: boolean;
  size?: number;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, size, busy, ...rest }: IconButtonProps) {
  const ink = rest.onDark ? colour.onPrimary : rest.disabled ? colour.rail : colour.primary;
  return (
    <Touchable aria-label={label} aria-busy={busy} {...rest} style={styles.round}>
      {busy ? (
        <ActivityIndicator aria-hidden size={20} color={ink} />
      ) : (
        <Icon name={icon} size={size} colour={ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.page,
    paddingVertical: space.tight,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: TARGET / 2 },
});
