import { loginRequest, parseFields } from '@employee-records/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { failureText } from '../../components/failureText';
import { Checkbox } from '../../components/form/Checkbox';
import { checkedBy } from '../../components/form/rules';
import { PasswordField, TextField } from '../../components/form/TextField';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Failure } from '../../services/failure';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseLanguage } from '../../store/preferences';
import { signIn } from '../../store/session/signIn';
import { helpContact } from '../../strings/department';
import { space } from '../../theme';

/** When `cramped`, the language switch moves to the end, so that the fields and their button stay in view. */
export function SignInForm({ cramped }: { cramped: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const expiredCode = useAppSelector(({ session }) =>
    session.phase === 'signed-out' ? session.expiredCode : undefined,
  );
  const [credential, setCredential] = useState<'password' | 'oneTimeCode'>('password');
  const [failure, setFailure] = useState<Failure>();
  const [ownPhone, setOwnPhone] = useState(Platform.OS !== 'web');
  const blank = { employeeCode: expiredCode ?? '', password: '', oneTimeCode: '' };
  const { control, handleSubmit, setFocus, clearErrors, formState } = useForm({
    defaultValues: blank,
    resolver: checkedBy((values: typeof blank) =>
      parseFields(loginRequest, { employeeCode: values.employeeCode, [credential]: values[credential] }),
    ),
  });

  const submit = handleSubmit(async (request) => {
    setFailure(undefined);
    setFailure(await dispatch(signIn({ ...request, sharedDevice: !ownPhone })));
  });

  function switchCredential() {
    setCredential(credential === 'password' ? 'oneTimeCode' : 'password');
    setFailure(undefined);
    clearErrors();
  }

  const lastField = {
    control,
    returnKeyType: 'go',
    onSubmitEditing: () => formState.isSubmitting || submit(),
  } as const;
  const languageSwitch = <LanguageSwitch onChange={(language) => dispatch(chooseLanguage(language))} />;
  return (
    <Card style={styles.card}>
      {!cramped && languageSwitch}
      <Text variant="title" level={2} centred>
        {t('signIn.title')}
      </Text>
      {expiredCode !== undefined && <Notice tone="plain" text={t('signIn.expired')} />}
      <TextField
        control={control}
        name="employeeCode"
        label={t('signIn.employeeCode')}
        icon="badge"
        autoComplete="username"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus(credential)}
      />
      {credential === 'password' ? (
        <PasswordField
          {...lastField}
          name="password"
          label={t('signIn.password')}
          autoComplete="current-password"
        />
      ) : (
        <TextField
          {...lastField}
          name="oneTimeCode"
          label={t('signIn.oneTimeCode')}
          icon="key"
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {Platform.OS === 'web' && (
        <View>
          <Checkbox label={t('device.own')} checked={ownPhone} onChange={setOwnPhone} />
          {!cramped && <Text variant="caption">{t(ownPhone ? 'device.ownHelp' : 'device.sharedHelp')}</Text>}
        </View>
      )}
      {failure && <Notice text={failureText(failure)} />}
      <Button
        icon="signIn"
        label={t('signIn.title')}
        busy={formState.isSubmitting}
        onPress={submit}
        style={styles.submit}
      />
      <Button
        look="link"
        label={t(credential === 'password' ? 'signIn.useCode' : 'signIn.usePassword')}
        onPress={switchCredential}
      />
      <Text variant="small" centred>
        {t('signIn.help', { contact: helpContact() })}
      </Text>
      {cramped && languageSwitch}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 24, padding: 22, gap: 10 },
  submit: { marginTop: space.tight },
});
