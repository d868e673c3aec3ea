import type { Application } from '@employee-records/core';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { lengthText, rangeText } from '../../strings/format';
import { colour } from '../../theme';
import { IconLine } from './IconLine';

export function DatesLine({ application }: { application: Application }) {
  return (
    <View style={layout.spread}>
      <IconLine icon={<Icon name="calendar" size={20} colour={colour.muted} />}>
        <Text variant="small" colour={colour.body}>
          {rangeText(application)}
        </Text>
      </IconLine>
      <Text variant="smallStrong" style={layout.shrink}>
        {lengthText(application)}
      </Text>
    </View>
  );
}
