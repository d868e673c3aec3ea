import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { refusalIn } from '../../services/failure';
import type { Writer } from '../../store/outbox/hooks';
import { space } from '../../theme';

/** After a 409: says so above the record as it now is, however far that is scrolled. */
export function ChangedNotice({ writer }: { writer: Writer }) {
  const { t } = useTranslation();
  const refusal = refusalIn(writer.failure);
  if (refusal?.code !== 'changed') return null;
  return (
    <View style={styles.place}>
      <Notice
        tone="warning"
        text={t('rules.changed')}
        detail={refusal.current ? t('application.nowStands') : undefined}
      />
    </View>
  );
}

/** The same writer, for the place by the button, which need not say it again. */
export const withoutChanged = (writer: Writer): Writer =>
  refusalIn(writer.failure)?.code === 'changed' ? { ...writer, failure: undefined } : writer;

const styles = StyleSheet.create({ place: { paddingHorizontal: space.page, paddingTop: space.page } });
