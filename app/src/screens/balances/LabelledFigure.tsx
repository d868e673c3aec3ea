import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { figureText } from '../../strings/format';
import { colour } from '../../theme';

export function LabelledFigure({ label, days }: { label: string; days: number }) {
  return (
    <View accessible style={[layout.tinted, layout.row]}>
      <Text variant="small" colour={colour.body} style={layout.fill}>
        {label}
      </Text>
      <Text variant="title" colour={days < 0 ? colour.danger : undefined}>
        {figureText(days)}
      </Text>
    </View>
  );
}
