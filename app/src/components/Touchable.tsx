import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { colour, TARGET } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  children: ReactNode;
  onPress(): void;
  onDark?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and shaded while pressed. */
export function Touchable({ children, onDark, style, role = 'button', ...rest }: TouchableProps) {
  // A browser presses only buttons with the space bar, but people expect it of choices too.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        rest.onPress();
      },
    };
  return (
    <Pressable role={role} {...spaceBar} {...rest} style={[styles.target, style]}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && (
            <View
              style={[
                styles.shade,
                { backgroundColor: onDark ? colour.pressedOnDark : colour.pressedOnLight },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, overflow: 'hidden' },
  shade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
