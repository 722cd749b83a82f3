import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IntegrityService } from '../../../core/integrity/integrityService';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ProgressPanel } from '../../../ui/ProgressPanel';
import { Screen } from '../../../ui/Screen';
import { NavigationHeader } from '../../shell/headers';
import { goBack } from '../../shell/navigation';
import { useService } from '../../shell/vaultHooks';
import { DamagedItemsScreen } from './DamagedItemsScreen';

export function CheckVaultScreen() {
  const { t } = useTranslation();
  const integrity = useService(IntegrityService);
  const [status, setStatus] = useState<'scanning' | 'finished' | 'failed'>('scanning');
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    if (status !== 'scanning') return;
    const controller = new AbortController();
    integrity.scanVault({ signal: controller.signal, onProgress: setFraction }).then(
      () => setStatus('finished'),
      () => controller.signal.aborted || setStatus('failed'),
    );
    return () => controller.abort();
  }, [integrity, status]);

  if (status === 'finished') return <DamagedItemsScreen />;
  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('settings.check.title')} />}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={goBack} />}
    >
      {status === 'failed' ? (
        <EmptyState
          icon={CircleAlert}
          color="red"
          title={t('common.crashTitle')}
          message={t('common.actionFailed')}
        >
          <Button label={t('common.tryAgain')} onPress={() => setStatus('scanning')} />
        </EmptyState>
      ) : (
        <View style={styles.progress}>
          <ProgressPanel fraction={fraction} title={t('settings.check.progress')} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, justifyContent: 'center' } });
