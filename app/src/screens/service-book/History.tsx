import { mdiHistory } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Facts } from '../../components/Facts';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import type { EntryText, PastEntry } from '../../store/service-book';
import { dayText } from '../../strings/format';
import { colour, space } from '../../theme';
import { Differences } from './Differences';
import { datesOf, factOf } from './entryText';
import { Link } from './Link';

/** Of what was someone else's, the book's owner is sent nothing, not even a title. */
function Said({ before, after }: { before: EntryText; after: EntryText | undefined }) {
  if (before.title === '') return null;
  if (after) return <Differences before={before} after={after} />;
  return (
    <>
      <Text variant="smallStrong" selectable>
        {[before.title, datesOf(before)].filter(Boolean).join(' · ')}
      </Text>
      <Facts facts={before.details.map(factOf)} />
    </>
  );
}

interface Props {
  label: string;
  title: string;
  /** Newest first. */
  changes: readonly PastEntry[];
  /** The entry as it now stands, if the changes are all of one that is still in the book. */
  present?: EntryText;
  /** What the reader can do about one change. */
  action?(change: PastEntry): ReactNode;
}

/** A link that opens to what was said before, when it was changed, by whom and why. */
function History({ label, title, changes, present, action }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Link
        icon={{ path: mdiHistory }}
        label={label}
        onPress={() => setOpen(true)}
        style={{ paddingRight: space.gap }}
      />
      {open && (
        <Dialog title={title} dismiss={{ label: t('common.close'), onPress: () => setOpen(false) }}>
          {changes.map((past, index) => {
            const { id, change, at, by, reason, misfiled, before } = past;
            const after =
              present && change === 'corrected' ? (changes[index - 1]?.before ?? present) : undefined;
            return (
              <View key={id} style={layout.tinted}>
                <Text variant="strong" level={3}>
                  {t(`book.history.${change}`, { date: dayText(at) })}
                </Text>
                <Text variant="small" colour={colour.body}>
                  {by
                    ? t('book.history.by', { name: by.name, designation: by.designation })
                    : t('book.history.bySystem')}
                </Text>
                {reason !== null && (
                  <Text variant="small" colour={colour.body} selectable>
                    {t('book.history.reason', { reason })}
                  </Text>
                )}
                {misfiled && (
                  <Text variant="small" colour={colour.warning}>
                    {t('book.history.misfiled')}
                  </Text>
                )}
                <Said before={before} after={after} />
                {action?.(past)}
              </View>
            );
          })}
        </Dialog>
      )}
    </>
  );
}

type Shared = Pick<Props, 'changes' | 'action'>;

export function Corrections({ entry, ...props }: Shared & { entry: EntryText }) {
  const { t } = useTranslation();
  const [latest] = props.changes;
  if (!latest) return null;
  const label = t('book.history.open', { date: dayText(latest.at) });
  return <History {...props} label={label} title={entry.title} present={entry} />;
}

export function Removals(props: Shared) {
  const { t } = useTranslation();
  const count = props.changes.length;
  if (count === 0) return null;
  const title = t('book.history.removals');
  return <History {...props} label={t('common.counted', { label: title, count })} title={title} />;
}
