import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { NotYet, Placeholder } from '../components/Placeholder';
import { Screen } from '../components/Screen';
import { useMe } from '../store/session/profile';

const Desk = lazy(() => import('./Desk'));

/** Only a clerk's browser downloads the desk. */
export function OfficeScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const outside = (
    <Screen title={t('appName')}>
      {me.data?.isClerk === false ? (
        <Placeholder icon="lock" title={t('rules.not-allowed')} />
      ) : (
        <NotYet source={me} />
      )}
    </Screen>
  );
  // Each of the desk's pages is a screen on the stack, and those underneath must not go on reading.
  if (!useIsFocused()) return null;
  return me.data?.isClerk ? (
    <Suspense fallback={outside}>
      <Desk />
    </Suspense>
  ) : (
    outside
  );
}
