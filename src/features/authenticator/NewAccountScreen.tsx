import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import { useEffect, useMemo } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMPTY_ACCOUNT_FORM, newAccountSchemas, toAccountFormValues } from '../../core/otp/accountForm';
import { AccountService } from '../../core/otp/accountService';
import type { OtpParameters } from '../../core/otp/otpAccount';
import { isOtpLink, parseOtpLink } from '../../core/otp/otpLink';
import { OtpError } from '../../core/otp/otpParameters';
import { ScanHandoff } from '../../core/otp/scanHandoff';
import { type CodeParameters, getCodeIdentity } from '../../core/otp/totp';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { NavigationHeader } from '../shell/headers';
import { useAction } from '../shell/useAction';
import { useFormDraft } from '../shell/useFormDraft';
import { useService } from '../shell/vaultHooks';
import { type AccountForm, AccountFormFields } from './AccountFormFields';
import { formatAccountName } from './accountText';
import { CodesGateGuard } from './CodesGateGuard';
import { UnsavedCodeCard } from './UnsavedCodeCard';
import { useAccountSnapshot } from './useActiveAccounts';

/** The defaults stay empty, so the form counts as changed and is kept as a draft. */
function fillForm(form: AccountForm, account: OtpParameters): void {
  form.reset(toAccountFormValues(account), { keepDefaultValues: true });
}

/** Takes a setup key, or a whole link, which fills in every field. */
function SecretField({ form }: { form: AccountForm }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'secret' });

  function handleChange(text: string) {
    // A link that is being typed would parse before its last parameters arrive.
    const isKeystroke = text.slice(0, -1) === value || value.slice(0, -1) === text;
    if (isKeystroke || !isOtpLink(text)) return onChange(text);
    try {
      const account = parseOtpLink(text);
      const { issuer, label } = form.getValues();
      fillForm(form, { ...account, issuer: account.issuer || issuer, label: account.label || label });
    } catch (parseError) {
      if (!(parseError instanceof OtpError)) throw parseError;
      onChange(text);
      form.setError('secret', { type: 'link', message: t(`authenticator.errors.${parseError.reason}`) });
    }
  }

  return (
    <TextField
      ref={ref}
      kind="secret"
      label={t('authenticator.form.secret')}
      value={value}
      error={error?.type === 'link' ? error.message : error && t('authenticator.errors.invalidOtp')}
      onChangeText={handleChange}
      onBlur={onBlur}
    />
  );
}

function DuplicateBanner({ parameters }: { parameters: CodeParameters }) {
  const { t } = useTranslation();
  const storedAccounts = useAccountSnapshot();
  const accountsByIdentity = useMemo(
    () => new Map(storedAccounts?.map((account) => [getCodeIdentity(account), account])),
    [storedAccounts],
  );
  const duplicate = accountsByIdentity.get(getCodeIdentity(parameters));
  if (!duplicate) return null;
  return (
    <Banner
      color="yellow"
      icon={CopyCheck}
      title={t('authenticator.alreadyAdded')}
      message={t('authenticator.form.duplicate', { name: formatAccountName(duplicate) })}
    />
  );
}

function NewAccountForm() {
  const { t } = useTranslation();
  const { scanId } = useLocalSearchParams<{ scanId?: string }>();
  const accounts = useService(AccountService);
  const handoff = useService(ScanHandoff);
  const form = useForm({ resolver: zodResolver(newAccountSchemas.form), defaultValues: EMPTY_ACCOUNT_FORM });
  const { closeForm } = useFormDraft(form);
  const { issuer = '', label = '', ...codeFields } = useWatch({ control: form.control });
  const parameters = newAccountSchemas.codeFields.safeParse(codeFields).data;

  useEffect(() => {
    const scannedAccount = scanId && handoff.takeAccount(scanId);
    if (scannedAccount) fillForm(form, scannedAccount);
  }, [form, handoff, scanId]);

  const [saveAccount, isSaving] = useAction(
    form.handleSubmit(async (account) => {
      const addedCount = await accounts.addAccounts([account]);
      showToast(t(addedCount > 0 ? 'authenticator.form.added' : 'authenticator.alreadyAdded'));
      await closeForm();
    }),
  );

  const preview = parameters && (
    <>
      <UnsavedCodeCard account={{ ...parameters, issuer, label }} />
      <DuplicateBanner parameters={parameters} />
    </>
  );
  // While a key is typed, the preview appears below the fields so that they do not move.
  return (
    <Screen
      header={<NavigationHeader kind="close" title={t('authenticator.form.newTitle')} />}
      footer={<Button label={t('common.save')} onPress={saveAccount} isBusy={isSaving} />}
    >
      {!!scanId && preview}
      <AccountFormFields form={form} secretField={<SecretField form={form} />} />
      {!scanId && preview}
    </Screen>
  );
}

export function NewAccountScreen() {
  return (
    <CodesGateGuard>
      <NewAccountForm />
    </CodesGateGuard>
  );
}
