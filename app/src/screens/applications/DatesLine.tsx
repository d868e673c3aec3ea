import type { Application } from '@employee-records/core';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { lengthText, rangeText } from '../../strings/format';
import { colour, space } from '../../theme';

export function DatesLine({ application }: { application: Application }) {
  return (
    <View style={layout.spread}>
      <View style={styles.dates}>
        <Icon name="calendar" size={18} colour={colour.body} />
        <Text variant="small" colour={colour.body} style={layout.shrink}>
          {rangeText(application)}
        </Text>
      </View>
      <Text variant="smallStrong">{lengthText(application)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', alignItems: 'center', gap: space.tight, flexShrink: 1 },
});
