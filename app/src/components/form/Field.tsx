import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, radius, space, TARGET, typeScale } from '../../theme';
import { layout } from '../layout';
import { Text } from '../Text';
import { useAnnounce } from '../useAnnounce';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnounce(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="small" colour={colour.danger}>
      {message}
    </Text>
  );
}

export interface FieldProps {
  label: string;
  /** For the one field of a card, whose label is also the card's title. */
  prominent?: boolean;
}

interface Props extends FieldProps {
  children: ReactNode;
  error: string | undefined;
  aside?: string;
}

/** A label above a control, and its error beneath. */
export function Field({ label, prominent, aside, error, children }: Props) {
  return (
    <View style={{ gap: prominent ? space.tight : 2 }}>
      <View style={layout.spread}>
        <Text variant={prominent ? 'strong' : 'small'} style={layout.shrink}>
          {label}
        </Text>
        {aside !== undefined && <Text variant="caption">{aside}</Text>}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

/** For Paper's tick or dot inside a larger target, which is the control as far as fingers and readers go. */
export const onlyAMark = { 'aria-hidden': true, role: 'none', tabIndex: -1, pointerEvents: 'none' } as const;

/** The outlined box that every control wears. */
export const control = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TARGET + 2,
    paddingLeft: space.gap,
    borderWidth: 1,
    borderColor: colour.outline,
    borderRadius: radius.control,
    backgroundColor: colour.card,
  },
  focused: { borderColor: colour.primary, boxShadow: `0 0 0 1px ${colour.primary}` },
  wrong: { borderColor: colour.danger, boxShadow: `0 0 0 1px ${colour.danger}` },
  still: { backgroundColor: colour.page },
  value: { ...typeScale.body, color: colour.primary, flex: 1, minWidth: 0 },
});
