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
 * `gone` is true when the application has been deleted, or has moved to another officer.
 */
export function ChangedNotice({ writer, gone = false }: { writer: Writer; gone?: boolean }) {
  const { t } = useTranslation();
  const draft = useDraft(writer.slot);
  const changed = refusalIn(writer.failure)?.code === 'changed';
  const unsettled = writer.sending || writer.unconfirmed || writer.overtaken;
  const undecided = !unsettled && draft?.decision !== undefined && (changed || gone);
  if (!changed && !undecided && !writer.overtaken) return null;

  const typed = draft?.remarks || draft?.cancelReason;
  const [text = '', ...detail] = [
    changed && t('rules.changed'),
    writer.overtaken && t('earlier.notSent'),
    undecided && t('approvals.notRecorded'),
    !gone && t('application.nowStands'),
    typed && t('earlier.typed', { text: typed }),
  ].filter((line): line is string => Boolean(line));
  return (
    <ScrollView style={styles.place} contentContainerStyle={styles.margins}>
      <Notice
        tone="warning"
        text={text}
        detail={detail.join('\n') || undefined}
        action={writer.overtaken ? { label: t('earlier.drop'), onPress: writer.discard } : undefined}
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
