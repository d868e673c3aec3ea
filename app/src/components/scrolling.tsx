import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type FlatListProps,
  Platform,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { colour } from '../theme';
import { IconButton } from './Button';
import { layout } from './layout';

/** Given by a `Screen` that has something to refresh. */
export const RefresherContext = createContext<{ refreshing: boolean; onRefresh(): void } | undefined>(
  undefined,
);

/** For those who do not know to pull, and for browsers, where pulling does nothing. */
export function RefreshButton() {
  const { t } = useTranslation();
  const refresher = use(RefresherContext);
  if (!refresher) return null;
  return (
    <IconButton
      onDark
      icon="refresh"
      label={t('common.refresh')}
      busy={refresher.refreshing}
      onPress={refresher.onRefresh}
    />
  );
}

/** Pull to refresh on a phone; scrolling by keyboard in a browser. */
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

/**
 * Only the rows near the view are drawn, however long the list. They stay attached, since on Android
 * the text of a row that was once clipped cannot be selected.
 */
export function List<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      removeClippedSubviews={false}
      initialNumToRender={6}
      windowSize={7}
      {...useScrolling()}
      {...props}
    />
  );
}
