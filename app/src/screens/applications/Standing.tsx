import type { Application } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { rangeText } from '../../strings/format';
import { space } from '../../theme';
import { takenBeforeCancelling } from './facts';

/** The status. Beside Cancelled go the dates taken, if any, which that word alone would deny. */
export function Standing({ application }: { application: Application }) {
  const { t } = useTranslation();
  const taken = takenBeforeCancelling(application);
  return (
    <View style={styles.standing}>
      <StatusChip status={application.status} />
      {taken && (
        <Text variant="smallStrong" style={layout.shrink}>
          {t(`${application.kind}.taken`, { dates: rangeText(taken) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.tight,
    flexShrink: 1,
  },
});
