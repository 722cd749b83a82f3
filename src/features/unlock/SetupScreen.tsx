import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { useSession } from '../shell/appContext';
import { CreateVaultScreen } from './CreateVaultScreen';

export function SetupScreen() {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <CreateVaultScreen
      title={t('vault.setup.title')}
      message={t('vault.setup.message')}
      submitLabel={t('vault.setup.submit')}
      createVault={(password) => session.createVault(password)}
      secondaryAction={
        <Button variant="plain" label={t('vault.setup.restore')} onPress={() => router.push('/restore')} />
      }
    />
  );
}
