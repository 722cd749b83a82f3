import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { storedAccountSchemas, toAccountFormValues } from '../../core/otp/accountForm';
import { AccountService } from '../../core/otp/accountService';
import { type OtpAccount, otpAccountType } from '../../core/otp/otpAccount';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { NavigationHeader } from '../shell/headers';
import { UnavailableScreen } from '../shell/UnavailableScreen';
import { useAction } from '../shell/useAction';
import { useFormDraft } from '../shell/useFormDraft';
import { useRecord, useService } from '../shell/vaultHooks';
import { AccountFormFields } from './AccountFormFields';
import { CodesGateGuard } from './CodesGateGuard';
import { UnsavedCodeCard } from './UnsavedCodeCard';
import { useAccountActions } from './useAccountActions';

function EditAccountForm({ account }: { account: OtpAccount }) {
  const { t } = useTranslation();
  const accounts = useService(AccountService);
  const { showQrCode, trashAccount } = useAccountActions();
  const form = useForm({
    resolver: zodResolver(storedAccountSchemas.form),
    defaultValues: toAccountFormValues(account),
  });
  const { closeForm } = useFormDraft(form);
  const { issuer = '', label = '', ...codeFields } = useWatch({ control: form.control });
  const parameters = storedAccountSchemas.codeFields.safeParse(codeFields).data ?? account;

  const [saveAccount, isSaving] = useAction(
    form.handleSubmit(async (changes) => {
      await accounts.updateAccount(account.id, changes);
      await closeForm();
    }),
  );

  return (
    <Screen
      header={
        <NavigationHeader kind="close" title={t('authenticator.form.editTitle')}>
          <Button isCompact label={t('common.save')} onPress={saveAccount} isBusy={isSaving} />
        </NavigationHeader>
      }
    >
      <UnsavedCodeCard account={{ ...parameters, issuer, label }} />
      <AccountFormFields form={form} />
      <Card dividerInset="icon">
        <Row icon={QrCode} title={t('authenticator.qr.show')} onPress={() => showQrCode(account.id)} />
        <Row
          icon={Trash}
          title={t('common.moveToTrash')}
          isDestructive
          onPress={() => trashAccount(account.id, closeForm)}
        />
      </Card>
    </Screen>
  );
}

function StoredAccount() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const state = useRecord(otpAccountType, id);
  if (state.status !== 'ready') return <UnavailableScreen status={state.status} />;
  return <EditAccountForm key={id} account={state.record} />;
}

export function EditAccountScreen() {
  return (
    <CodesGateGuard>
      <StoredAccount />
    </CodesGateGuard>
  );
}
