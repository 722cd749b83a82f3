import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { PasswordVerdictMeter } from '../../audit/PasswordVerdict';
import { LinkedAccountRow } from '../../authenticator/LinkedAccountRow';
import { requestGeneratedPassword } from '../../generator/GeneratorSheet';
import { EntryTextField, useEntryForm } from './EntryTextField';

function PasswordField({ entryId }: { entryId: string | null }) {
  const { t } = useTranslation();
  const { control, setValue } = useEntryForm();
  const password = useWatch({ control, name: 'password' });

  async function fillGeneratedPassword() {
    const generatedPassword = await requestGeneratedPassword();
    if (generatedPassword)
      setValue('password', generatedPassword, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <EntryTextField
        name="password"
        nextName="url"
        kind="secret"
        label={t('passwords.fields.password')}
        trailing={
          password === '' ? (
            <Button
              isCompact
              variant="plain"
              label={t('passwords.generator.open')}
              onPress={fillGeneratedPassword}
            />
          ) : (
            <IconButton
              variant="plain"
              color="accent"
              icon={WandSparkles}
              label={t('passwords.generator.open')}
              onPress={fillGeneratedPassword}
            />
          )
        }
      />
      <PasswordVerdictMeter entryId={entryId} password={password} />
    </>
  );
}

export function LinkedAccountField() {
  const { field } = useController({ control: useEntryForm().control, name: 'otpAccountId' });
  return <LinkedAccountRow accountId={field.value} onChange={field.onChange} />;
}

export function LoginFields({ entryId }: { entryId: string | null }) {
  const { t } = useTranslation();
  return (
    <>
      <EntryTextField
        name="username"
        nextName="password"
        kind="verbatim"
        inputMode="email"
        label={t('passwords.fields.username')}
      />
      <PasswordField entryId={entryId} />
      <EntryTextField
        name="url"
        kind="verbatim"
        inputMode="url"
        returnKeyType="done"
        label={t('passwords.fields.url')}
      />
    </>
  );
}
