import type { BookReport, EntryChange } from '@employee-records/core/office';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Differences } from '../../screens/service-book/Differences';
import { EntryCard } from '../../screens/service-book/EntryRow';
import { counted, t } from '../strings';
import { readPreviewed } from './calls';

export function EntryChangeView({ before, after }: EntryChange) {
  const shown = after ?? before;
  if (!shown) return null;
  if (!before || !after)
    return (
      <EntryCard entry={readPreviewed(shown)} singledOut={t(after ? 'changes.added' : 'changes.removed')} />
    );
  return (
    <View>
      <Text variant="strong">{before.title}</Text>
      <Differences before={readPreviewed(before)} after={readPreviewed(after)} />
    </View>
  );
}

export const More = ({ shown, total }: { shown: BookReport['changes' | 'questions']; total: number }) =>
  total > shown.length && <Text>{t('changes.more', counted(total - shown.length))}</Text>;
