import { SECTIONS } from '@employee-records/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useBook, useBookCheckOnOpening } from '../../store/service-book';
import type { BookTabs, ScreenProps } from '../routes';
import { SectionBar } from './SectionBar';
import { SectionTab } from './SectionTab';

const Tabs = createBottomTabNavigator<BookTabs>();

export function BookScreen({ navigation }: ScreenProps<'Book'>) {
  const { t } = useTranslation();
  const book = useBook();
  useBookCheckOnOpening();
  const search = (
    <IconButton
      onDark
      icon="search"
      label={t('book.search')}
      onPress={() => navigation.navigate('BookSearch', undefined, { pop: true })}
    />
  );
  return (
    <Screen title={t('book.title')} sources={[book]} actions={search} insetBottom={false}>
      <Tabs.Navigator
        backBehavior="none"
        tabBar={(props) => <SectionBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {SECTIONS.map((section) => (
          <Tabs.Screen key={section} name={section} component={SectionTab} />
        ))}
      </Tabs.Navigator>
    </Screen>
  );
}
