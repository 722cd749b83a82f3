import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createNewPasswordSchema, type NewPasswordValues } from '../../core/session/newPassword';
import { FormTextField } from '../../ui/FormTextField';
import { StrengthMeter } from './StrengthMeter';

interface NewPasswordForm {
  form: UseFormReturn<NewPasswordValues>;
  minLength: number;
  /** Resolves to the password, or shows the errors and resolves to null. */
  validatePassword: () => Promise<string | null>;
}

export function useNewPasswordForm(minLength: number): NewPasswordForm {
  const form = useForm<NewPasswordValues>({
    defaultValues: { password: '', repeatedPassword: '' },
    resolver: zodResolver(createNewPasswordSchema(minLength)),
  });

  async function validatePassword() {
    let validPassword: string | null = null;
    await form.handleSubmit(({ password }) => void (validPassword = password))();
    return validPassword;
  }

  return { form, minLength, validatePassword };
}

interface NewPasswordFieldsProps {
  newPassword: NewPasswordForm;
  label: string;
  repeatLabel: string;
  onSubmit?: () => void;
}

/** A new password typed twice, with its strength. */
export function NewPasswordFields({
  newPassword: { form, minLength },
  label,
  repeatLabel,
  onSubmit,
}: NewPasswordFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const password = useWatch({ control, name: 'password' });
  return (
    <>
      <FormTextField
        control={control}
        name="password"
        kind="secret"
        label={label}
        errorText={t('vault.passwordTooShort', { minLength })}
        onNext={() => form.setFocus('repeatedPassword')}
      />
      <StrengthMeter password={password} emptyLabel={t('vault.passwordLengthHint', { minLength })} />
      <FormTextField
        control={control}
        name="repeatedPassword"
        kind="secret"
        label={repeatLabel}
        errorText={t('vault.passwordMismatch')}
        returnKeyType="done"
        onSubmitEditing={() => onSubmit?.()}
      />
    </>
  );
}
