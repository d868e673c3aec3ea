import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../store/hooks';
import type { Source } from '../store/source';
import { cardShadow, colour, COLUMN_WIDTH, space } from '../theme';
import { IconButton } from './Button';
import { failureText } from './failureText';
import { layout } from './layout';
import { Notice } from './Notice';
import { OfflineBanner } from './OfflineBanner';
import { RefreshButton, RefresherContext } from './scrolling';
import { Text } from './Text';
import { Toaster } from './Toaster';
import { useBrowserTitle } from './useBrowserTitle';

interface Props {
  title: string;
  children: ReactNode;
  /** What the screen shows. It can be refreshed, and the frame says when that has failed. */
  sources?: readonly Source<unknown>[];
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** For a screen that draws its own top. */
  bare?: boolean;
  /** False for a screen that draws under the home bar itself. */
  insetBottom?: boolean;
  /** For a page laid out for a desktop. Any other is a phone's column, however wide the window. */
  wide?: boolean;
}

/** The frame of every screen: header, offline banner, refreshing, and room for the keyboard. */
export function Screen({
  title,
  children,
  sources = [],
  actions,
  bare = false,
  insetBottom = true,
  wide,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  useBrowserTitle(title);

  async function onRefresh() {
    setRefreshing(true);
    await Promise.all(sources.map((source) => source.refresh()));
    setRefreshing(false);
  }
  const stale = online
    ? sources.find(({ data, failure }) => data !== undefined && failure)?.failure
    : undefined;

  return (
    <RefresherContext value={sources.length > 0 ? { refreshing, onRefresh } : undefined}>
      <View style={styles.backdrop}>
        <KeyboardAvoidingView
          role="main"
          behavior="padding"
          style={[layout.fill, styles.ground, !wide && styles.column]}
        >
          <View style={[styles.top, { paddingTop: insets.top }]}>
            {!bare && (
              <View style={styles.header}>
                {navigation.canGoBack() && (
                  <IconButton
                    onDark
                    icon="back"
                    label={t('common.back')}
                    onPress={() => navigation.goBack()}
                  />
                )}
                <Text variant="heading" level={1} colour={colour.onPrimary} style={styles.title}>
                  {title}
                </Text>
                {actions}
                <RefreshButton />
              </View>
            )}
          </View>
          <OfflineBanner sources={sources} />
          <Toaster />
          {stale && (
            <View style={styles.stale}>
              <Notice tone="warning" text={t('network.stale', { cause: failureText(stale) })} />
            </View>
          )}
          <View style={[layout.fill, insetBottom && { marginBottom: insets.bottom }]}>{children}</View>
        </KeyboardAvoidingView>
      </View>
    </RefresherContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colour.tint },
  ground: { overflow: 'hidden', backgroundColor: colour.page },
  column: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, boxShadow: cardShadow },
  top: { backgroundColor: colour.primary },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  title: { flex: 1, paddingHorizontal: space.tight },
  stale: { padding: space.tight },
});
