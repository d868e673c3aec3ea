import type { Balance } from '@employee-records/core';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { figureText } from '../strings/format';
import { colour } from '../theme';
import { Text } from './Text';

/** The share of a balance still available. The words beside it say the same, so readers skip it. */
export function Ring({ balance, size }: { balance: Balance; size: number }) {
  const share = balance.opening > 0 ? Math.max(balance.available, 0) / balance.opening : 0;
  const figure = figureText(balance.available);
  return (
    <View aria-hidden>
      <Circle
        animated={false}
        size={size}
        progress={share}
        thickness={6}
        borderWidth={0}
        color={colour.primary}
        unfilledColor={colour.tint}
      />
      <View style={styles.middle}>
        <Text
          variant={figure.length > 3 ? 'smallStrong' : 'strong'}
          allowFontScaling={false}
          colour={balance.available < 0 ? colour.danger : undefined}
        >
          {figure}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
