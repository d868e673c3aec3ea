import type { Status } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, tone } from '../theme';
import { Text } from './Text';

export function StatusChip({ status }: { status: Status }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.chip, { backgroundColor: tone[status].ground }]}>
      <Text variant="smallStrong" colour={tone[status].ink}>
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.chip, paddingHorizontal: space.gap, paddingVertical: 2 },
});
