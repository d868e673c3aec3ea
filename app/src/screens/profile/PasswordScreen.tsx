import {
  type FieldFaults,
  LIMITS,
  newPasswordFault,
  parseFields,
  passwordRequest,
} from '@employee-records/core';
import { t as translate } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { failureText } from '../../components/failureText';
import { Footer } from '../../components/form/Footer';
import { checkedBy, showBesideFields } from '../../components/form/rules';
import { PasswordField } from '../../components/form/TextField';
import { ConnectNotice } from '../../components/form/WriteStatus';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { showToast } from '../../services/device/toast';
import type { Failure } from '../../services/failure';
import { useAppDispatch, useOnline, useAppSelector } from '../../store/hooks';
import { savePassword, signOut } from '../../store/session/signIn';
import type { ScreenProps } from '../routes';

const blank = { currentPassword: '', newPassword: '', repeated: '' };

/** Changes the password, or sets the first one after a one-time code. */
export function PasswordScreen({ navigation, route }: ScreenProps<'Password' | 'FirstPassword'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const first = route.name === 'FirstPassword';
  const employeeCode = useAppSelector(({ session }) =>
    session.phase === 'signed-in' ? session.employeeCode : '',
  );
  const [failure, setFailure] = useState<Failure>();
  const [sending, setSending] = useState(false);
  const [unconfirmed, setUnconfirmed] = useState(false);

  const { control, handleSubmit, setError } = useForm({
    defaultValues: blank,
    disabled: sending,
    resolver: checkedBy(({ currentPassword, newPassword, repeated }: typeof blank) => {
      const parsed = parseFields(passwordRequest, first ? { newPassword } : { currentPassword, newPassword });
      const faults: FieldFaults = { ...parsed.faults };
      const ownCode = newPasswordFault(newPassword, employeeCode);
      if (ownCode) faults.newPassword = ownCode;
      if (repeated !== newPassword) faults.repeated = { code: 'passwords-differ' };
      return Object.keys(faults).length > 0 ? { faults } : parsed;
    }),
  });

  const submit = handleSubmit(async (request) => {
    setSending(true);
    const { data: saved, error } = await dispatch(savePassword(request));
    setSending(false);
    setFailure(showBesideFields(error, setError) ? undefined : error);
    if (error) return setUnconfirmed(unconfirmed || error.kind !== 'refused');
    if (saved === 'earlier') showToast(() => translate('password.earlierSaved'), { stays: true });
    else showToast(() => translate(first ? 'password.chosen' : 'password.saved'));
    if (!first) navigation.goBack();
  });

  return (
    <Screen title={t(first ? 'password.choose' : 'password.change')}>
      <Page>
        <Card>
          {first ? (
            <Text>{t('password.chooseWhy')}</Text>
          ) : (
            <PasswordField
              control={control}
              name="currentPassword"
              label={t('password.current')}
              autoComplete="current-password"
            />
          )}
          <PasswordField
            control={control}
            name="newPassword"
            label={t('password.new')}
            autoComplete="new-password"
          />
          <Text variant="caption">{t('password.rule', { limit: LIMITS.shortestPassword })}</Text>
          <PasswordField
            control={control}
            name="repeated"
            label={t('password.repeat')}
            autoComplete="new-password"
          />
        </Card>
        {first && <Button look="link" label={t('profile.signOut')} onPress={() => dispatch(signOut)} />}
      </Page>
      <Footer
        button={{
          label: t('password.save'),
          busy: sending,
          disabled: !online,
          onPress: submit,
        }}
      >
        {failure && <Notice text={failureText(failure)} />}
        {unconfirmed && <Notice tone="warning" text={t('password.unconfirmed')} />}
        <ConnectNotice />
      </Footer>
    </Screen>
  );
}
