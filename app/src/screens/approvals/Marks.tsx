import type { Approval } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useToday } from '../../store/hooks';
import { radius, space, tone } from '../../theme';
import { unusualCancellation } from '../applications/StatusHistory';

/** What an officer should not overlook: that it cannot wait or adjoins other leave, that the applicant has left, or how it ended. */
export function Marks({ approval: { application, applicant, absence } }: { approval: Approval }) {
  const { t } = useTranslation();
  const today = useToday() ?? '';
  const { status, fromDate } = application;
  const marks = [
    status === 'pending' && fromDate === today && t('approvals.startsToday'),
    status === 'pending' && fromDate < today && t('approvals.started'),
    absence && t('absence.mark'),
    !applicant.active && t('approvals.hasLeft'),
    unusualCancellation(application),
  ].filter((mark) => typeof mark === 'string');
  if (marks.length === 0) return null;
  return (
    <View style={styles.marks}>
      {marks.map((mark) => (
        <View key={mark} style={styles.mark}>
          <Text variant="smallStrong" colour={tone.pending.ink}>
            {mark}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  mark: {
    flexShrink: 1,
    paddingHorizontal: space.tight,
    borderRadius: radius.control / 2,
    backgroundColor: tone.pending.ground,
  },
});
