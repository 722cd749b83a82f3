import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { MIN_MASTER_PASSWORD_LENGTH } from '../../core/session/newPassword';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SheetContent } from '../../ui/SheetContent';
import { presentSheet } from '../../ui/sheetStore';
import { showToast } from '../../ui/toast';
import { useSession } from '../shell/appContext';
import { NavigationHeader } from '../shell/headers';
import { goBack } from '../shell/navigation';
import { useAction } from '../shell/useAction';
import { NewPasswordFields, useNewPasswordForm } from '../unlock/NewPasswordFields';
import { PasswordForm } from '../unlock/PasswordForm';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { credentials } = useSession();
  const newPassword = useNewPasswordForm(MIN_MASTER_PASSWORD_LENGTH);

  const [submitForm] = useAction(async () => {
    const password = await newPassword.validatePassword();
    if (password === null) return;
    const isChanged = await presentSheet<boolean>((close) => (
      <SheetContent title={t('vault.confirmTitle')} message={t('settings.password.confirmMessage')}>
        <PasswordForm
          scope="master"
          label={t('settings.password.current')}
          submitLabel={t('settings.password.submit')}
          autoFocus
          onSubmit={async (currentPassword) => {
            await credentials.changePassword(currentPassword, password);
            // Shown here because the change also completes when the sheet is dismissed during key derivation.
            showToast(t('settings.password.changed'));
            close(true);
          }}
        />
      </SheetContent>
    ));
    if (isChanged) goBack();
  });

  return (
    <Screen
      header={<NavigationHeader kind="close" title={t('settings.password.title')} />}
      footer={<Button label={t('common.continue')} onPress={submitForm} />}
    >
      <NewPasswordFields
        newPassword={newPassword}
        label={t('settings.password.new')}
        repeatLabel={t('settings.password.repeat')}
        onSubmit={submitForm}
      />
      <Banner color="orange" icon={TriangleAlert} message={t('settings.password.warning')} />
    </Screen>
  );
}
