import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  name: string;
  above?: string;
  below?: string | readonly string[];
  /** Goes at the end of the name's line. */
  children?: ReactNode;
}

export function PersonLine({ name, above, below = [], children }: Props) {
  return (
    <View style={layout.row}>
      <Avatar name={name} />
      <View style={layout.fill}>
        {above !== undefined && <Text variant="caption">{above}</Text>}
        <View style={layout.spread}>
          <Text variant="strong" style={layout.shrink}>
            {name}
          </Text>
          {children}
        </View>
        {[below].flat().map((line, index) => (
          <Text key={index} variant="small">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}
