import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { refusalIn } from '../../services/failure';
import { useDraft } from '../../store/drafts';
import type { Writer } from '../../store/outbox/hooks';
import { space } from '../../theme';

/**
 * Goes above a record, however far that is scrolled, when it did not end as the person last asked: somebody
 * else changed it, or an earlier try went through. Its form is then gone, so this shows what was typed.
 */
export function ChangedNotice({ writer }: { writer: Writer }) {
  const { t } = useTranslation();
  const draft = useDraft(writer.slot);
  const refusal = refusalIn(writer.failure);
  const changed = refusal?.code === 'changed' ? refusal : undefined;
  if (!changed && !writer.overtaken) return null;

  const typed = draft?.remarks || draft?.cancelReason;
  const detail = [
    changed?.current !== null && t('application.nowStands'),
    typed && t('earlier.typed', { text: typed }),
  ];
  return (
    <ScrollView style={styles.place} contentContainerStyle={styles.margins}>
      <Notice
        tone="warning"
        text={t(changed ? 'rules.changed' : 'earlier.notSent')}
        detail={detail.filter(Boolean).join('\n') || undefined}
        action={changed ? undefined : { label: t('earlier.drop'), onPress: writer.discard }}
      />
    </ScrollView>
  );
}

/** The same writer, for the place by the button, which need not say it again. */
export const withoutChanged = (writer: Writer): Writer =>
  refusalIn(writer.failure)?.code === 'changed' ? { ...writer, failure: undefined } : writer;

const styles = StyleSheet.create({
  place: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  margins: { paddingHorizontal: space.page, paddingTop: space.page },
});
