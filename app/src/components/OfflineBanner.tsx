import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { profileTopic } from '../store/session/profile';
import type { Source } from '../store/source';
import { selectCheckedAt } from '../store/topics';
import { momentText } from '../strings/format';
import { colour, space } from '../theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useAnnounce } from './useAnnounce';

/** Gives the age of the oldest thing on the screen or, if the screen names nothing, of the profile. */
export function OfflineBanner({ sources }: { sources: readonly Source<unknown>[] }) {
  const { t } = useTranslation();
  const { online, connected } = useAppSelector((state) => state.network);
  const profileAge = useAppSelector((state) => selectCheckedAt(state, profileTopic));
  const oldest =
    sources.length > 0 ? sources.flatMap(({ checkedAt }) => checkedAt ?? []).sort()[0] : profileAge;
  const cause = connected ? 'serverDown' : 'offline';
  const message = oldest ? t(`network.${cause}Since`, { moment: momentText(oldest) }) : t(`network.${cause}`);
  useAnnounce(online ? undefined : message);
  if (online) return null;
  return (
    <View role="alert" style={[layout.row, styles.banner]}>
      <Icon name="offline" size={20} colour={colour.onPrimary} />
      <Text variant="small" colour={colour.onPrimary} style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colour.body, paddingHorizontal: space.page, paddingVertical: 6 },
});
