import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** Never shows `error`, whose message could quote vault content. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false}>
      <EmptyState
        icon={TriangleAlert}
        color="orange"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
