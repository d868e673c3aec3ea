import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { departmentName } from '../../strings/department';
import { colour, space } from '../../theme';
import { SignInForm } from './SignInForm';

/** With less height than this, as when the keyboard is open, the mark gives way to the form and its button. */
const ROOM_FOR_BRAND = 560;

export function SignInScreen() {
  const { t } = useTranslation();
  const [height, setHeight] = useState(Infinity);
  const cramped = height < ROOM_FOR_BRAND;
  return (
    <Screen bare title={t('signIn.title')}>
      <Page
        contentContainerStyle={styles.page}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <LinearGradient
          colors={[colour.primary, colour.heroEnd, colour.page]}
          locations={[0, 0.55, 1]}
          style={[layout.page, styles.ground, cramped && styles.cramped]}
        >
          <View style={[styles.brand, cramped && styles.hidden]}>
            <View style={styles.mark}>
              <Icon name="mark" size={48} />
            </View>
            <Text variant="title" level={1} centred colour={colour.onPrimary}>
              {t('appName')}
            </Text>
            {departmentName() !== undefined && (
              <Text centred colour={colour.onPrimary}>
                {departmentName()}
              </Text>
            )}
          </View>
          <SignInForm cramped={cramped} />
        </LinearGradient>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  ground: { paddingHorizontal: 20, paddingTop: 48 },
  cramped: { paddingTop: space.tight },
  hidden: { display: 'none' },
  brand: { alignItems: 'center', marginBottom: space.gap },
  mark: {
    width: 88,
    height: 88,
    borderRadius: 44,
    marginBottom: space.gap,
    backgroundColor: colour.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
