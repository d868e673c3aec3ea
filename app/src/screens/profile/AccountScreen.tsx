import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Facts } from '../../components/Facts';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { PersonLine } from '../../components/PersonLine';
import { NotYet } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../store/hooks';
import { chooseLanguage } from '../../store/preferences';
import { useMe } from '../../store/session/profile';
import { signOut } from '../../store/session/signIn';
import type { ScreenProps } from '../routes';
import { SignInCodes } from './SignInCodes';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const me = useMe();
  const [leaving, setLeaving] = useState(false);
  const { employee, reportingOfficer, signInCodes = [] } = me.data ?? {};

  return (
    <Screen title={t('profile.title')} sources={[me]}>
      <Page>
        {employee ? (
          <>
            <Card>
              <PersonLine name={employee.name} below={employee.designation} />
              <Facts
                facts={[
                  [t('profile.employeeCode'), employee.employeeCode],
                  [t('profile.office'), employee.office],
                  [t('profile.department'), employee.department],
                ]}
              />
            </Card>
            <Card title={t('profile.officer')}>
              {reportingOfficer ? (
                <PersonLine name={reportingOfficer.name} below={reportingOfficer.designation} />
              ) : (
                <Text>{t('rules.no-reporting-officer')}</Text>
              )}
            </Card>
          </>
        ) : (
          <NotYet source={me} />
        )}
        <Card>
          <LanguageSwitch onChange={(language) => dispatch(chooseLanguage(language))} />
        </Card>
        <Button icon="lock" label={t('password.change')} onPress={() => navigation.navigate('Password')} />
        <Button
          icon="signOut"
          look="dangerOutline"
          label={t('profile.signOut')}
          onPress={() => setLeaving(true)}
        />
        <SignInCodes codes={signInCodes} />
      </Page>
      {leaving && (
        <Dialog
          title={t('profile.signOutTitle')}
          dismiss={{ label: t('profile.stay'), onPress: () => setLeaving(false) }}
          confirm={{ label: t('profile.signOut'), look: 'danger', onPress: () => dispatch(signOut) }}
        >
          <Text>{t('profile.signOutBody')}</Text>
        </Dialog>
      )}
    </Screen>
  );
}
