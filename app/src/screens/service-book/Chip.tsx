import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { radius, space, tone as tones } from '../../theme';

export function Chip({ text, tone }: { text: string; tone: keyof typeof tones }) {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].ground }]}>
      <Text variant="smallStrong" colour={tones[tone].ink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, borderRadius: radius.chip, paddingHorizontal: space.gap, paddingVertical: 2 },
});
