import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../store/hooks';
import type { Source } from '../store/sources';
import { colour, space } from '../theme';
import { IconButton } from './Button';
import { failureText } from './failureText';
import { layout } from './layout';
import { Notice } from './Notice';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

interface Refresher {
  refreshing: boolean;
  onRefresh(): void;
}

const RefresherContext = createContext<Refresher | undefined>(undefined);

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
}

/** The frame of every screen: header, offline banner, refreshing, and room for the keyboard. */
export function Screen({ title, children, sources = [], actions, bare = false, insetBottom = true }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  async function onRefresh() {
    setRefreshing(true);
    await Promise.all(sources.map((source) => source.refresh()));
    setRefreshing(false);
  }
  const stale = online
    ? sources.find(({ data, failure }) => data !== undefined && failure)?.failure
    : undefined;

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[layout.fill, styles.ground]}>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        {!bare && (
          <View style={styles.header}>
            {navigation.canGoBack() && (
              <IconButton onDark icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
            )}
            <Text variant="heading" level={1} colour={colour.onPrimary} style={styles.title}>
              {title}
            </Text>
            {actions}
            {sources.length > 0 && (
              <IconButton
                onDark
                icon="refresh"
                label={t('common.refresh')}
                busy={refreshing}
                onPress={onRefresh}
              />
            )}
          </View>
        )}
      </View>
      <OfflineBanner />
      {stale && (
        <View style={styles.stale}>
          <Notice tone="warning" text={t('network.stale', { cause: failureText(stale) })} />
        </View>
      )}
      <RefresherContext value={sources.length > 0 ? { refreshing, onRefresh } : undefined}>
        <View style={[layout.fill, insetBottom && { marginBottom: insets.bottom }]}>{children}</View>
      </RefresherContext>
    </KeyboardAvoidingView>
  );
}

/** Props for whatever scrolls in a `Screen`: pull to refresh on a phone, the keyboard in a browser. */
function useScrolling(): ScrollViewProps {
  const refresher = use(RefresherContext);
  const shared = { keyboardShouldPersistTaps: 'handled', contentContainerStyle: layout.page } as const;
  if (Platform.OS === 'web') return { ...shared, tabIndex: 0 };
  return {
    ...shared,
    refreshControl: refresher && <RefreshControl {...refresher} colors={[colour.primary]} />,
  };
}

export const Page = (props: ScrollViewProps) => <ScrollView {...useScrolling()} {...props} />;

/** Only the rows near the view are drawn, however long the list. */
export function List<Item>(props: FlatListProps<Item>) {
  return <FlatList initialNumToRender={6} windowSize={7} {...useScrolling()} {...props} />;
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colour.page },
  top: { backgroundColor: colour.primary },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  title: { flex: 1, paddingHorizontal: space.tight },
  stale: { padding: space.tight },
});
