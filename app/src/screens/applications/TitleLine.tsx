import type { Status } from '@employee-records/core';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';

export function TitleLine({ title, status, heading }: { title: string; status: Status; heading?: boolean }) {
  return (
    <View style={layout.spread}>
      <Text variant={heading ? 'heading' : 'strong'} level={heading ? 2 : undefined} style={layout.shrink}>
        {title}
      </Text>
      <StatusChip status={status} />
    </View>
  );
}
