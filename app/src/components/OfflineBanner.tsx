import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline, useAppSelector } from '../store/hooks';
import { momentText } from '../strings/format';
import { colour, space } from '../theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useAnnounce } from './useAnnounce';

export function OfflineBanner() {
  const { t } = useTranslation();
  const online = useOnline();
  const fetchedAt = useAppSelector((state) => state.sync.fetchedAt);
  const message = fetchedAt
    ? t('network.offlineSince', { moment: momentText(fetchedAt) })
    : t('network.offline');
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
