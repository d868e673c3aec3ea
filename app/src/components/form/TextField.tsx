import { countCharacters } from '@employee-records/core';
import { useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button';
import { Field, type FieldProps } from './Field';
import { errorText } from './rules';
import { TextBox, type TextBoxProps } from './TextBox';

interface Props<Values extends FieldValues, Output> extends FieldProps, TextBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shows a count against this limit. Typing past it is an error, never cut off. */
  limit?: number;
  disabled?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  prominent,
  limit,
  disabled,
  ...input
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const count =
    limit === undefined
      ? undefined
      : t('common.characters', { used: countCharacters(field.value.trim()), limit });
  return (
    <Field label={label} prominent={prominent} aside={count} error={errorText(fieldState.error)}>
      <TextBox
        readOnly={disabled || field.disabled || undefined}
        {...input}
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        wrong={fieldState.invalid}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? 'hide' : 'show'}
      size={20}
      label={t(shown ? 'signIn.hidePassword' : 'signIn.showPassword')}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      {...props}
      icon="lock"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
    />
  );
}
