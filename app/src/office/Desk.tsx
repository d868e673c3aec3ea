import {
  mdiAccountSearch,
  mdiCalendarPlus,
  mdiCalendarStar,
  mdiClipboardCheckOutline,
  mdiFileChartOutline,
  mdiFileUploadOutline,
  mdiFormatListChecks,
  mdiHistory,
  mdiKeyOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { layout } from '../components/layout';
import { Screen } from '../components/Screen';
import { Page } from '../components/scrolling';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useStack } from '../screens/routes';
import { useAppDispatch } from '../store/hooks';
import { colour, radius, space } from '../theme';
import { HolidaysPage } from './holidays/HolidaysPage';
import { LeaveTypesPage } from './leave-types/LeaveTypesPage';
import { CreditPage } from './pages/CreditPage';
import { LogPage } from './pages/LogPage';
import { PeoplePage } from './pages/PeoplePage';
import { ReportsPage } from './pages/ReportsPage';
import { SlipsPage } from './pages/SlipsPage';
import { ToDoPage } from './pages/ToDoPage';
import { UploadPage } from './pages/UploadPage';
import { useWide } from './parts/arrangement';
import { PersonPage } from './person/PersonPage';
import { PAGES, usePlace } from './places';
import { readAgain, useOverview } from './store';
import { t } from './strings';

const CONTENTS = {
  'to-do': { icon: mdiClipboardCheckOutline, Content: ToDoPage },
  people: { icon: mdiAccountSearch, Content: PeoplePage },
  slips: { icon: mdiKeyOutline, Content: SlipsPage },
  credit: { icon: mdiCalendarPlus, Content: CreditPage },
  holidays: { icon: mdiCalendarStar, Content: HolidaysPage },
  'leave-types': { icon: mdiFormatListChecks, Content: LeaveTypesPage },
  upload: { icon: mdiFileUploadOutline, Content: UploadPage },
  reports: { icon: mdiFileChartOutline, Content: ReportsPage },
  log: { icon: mdiHistory, Content: LogPage },
};

function Menu() {
  const place = usePlace();
  const wide = useWide();
  return (
    <View role="navigation" aria-label={t('title')} style={wide ? styles.column : styles.chips}>
      {PAGES.map((page) => (
        <Touchable
          key={page}
          aria-current={page === place.page ? 'page' : undefined}
          onPress={() => place.open(page)}
          style={[styles.entry, !wide && styles.chip, page === place.page && styles.current]}
        >
          {wide && <Icon name={{ path: CONTENTS[page].icon }} />}
          <Text variant={wide ? 'strong' : 'smallStrong'} style={layout.shrink}>
            {t(`pages.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export default function Desk() {
  // A change of language redraws the whole desk from here, since nothing below is memoised.
  useTranslation();
  const navigation = useStack();
  const dispatch = useAppDispatch();
  const wide = useWide();
  const { page, id } = usePlace();
  const overview = useOverview().data;
  const Content = page === 'people' && id ? PersonPage : CONTENTS[page].Content;
  const actions = (
    <>
      <IconButton
        onDark
        icon="refresh"
        label={t('translation:common.refresh')}
        onPress={() => dispatch(readAgain)}
      />
      <IconButton onDark icon="close" label={t('close')} onPress={() => navigation.popTo('Home')} />
    </>
  );

  return (
    <Screen wide title={t('title')} actions={actions}>
      <View style={styles.desk}>
        {wide && (
          <ScrollView style={styles.side}>
            <Menu />
          </ScrollView>
        )}
        <Page key={`${page}/${id}`} contentContainerStyle={[layout.page, styles.content]}>
          {!wide && <Menu />}
          <View style={layout.spread}>
            <Text variant="title" level={2} style={layout.shrink}>
              {t(`pages.${page}`)}
            </Text>
            <Text variant="small" style={layout.shrink}>
              {overview && (overview.under ? t('scope.under', overview.under) : t('scope.all'))}
            </Text>
          </View>
          <Content />
        </Page>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row' },
  side: {
    flexGrow: 0,
    flexShrink: 0,
    width: 224,
    backgroundColor: colour.card,
    borderRightWidth: 1,
    borderColor: colour.divider,
  },
  content: { width: '100%', maxWidth: 1200, alignSelf: 'center' },
  column: { paddingVertical: space.gap },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gap,
    borderLeftWidth: 4,
    borderColor: 'transparent',
  },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderLeftWidth: 1,
    borderColor: colour.rail,
    borderRadius: radius.control,
    backgroundColor: colour.card,
  },
  current: { backgroundColor: colour.tint, borderLeftWidth: 4, borderLeftColor: colour.accent },
});
