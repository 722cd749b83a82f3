import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useSession, useSessionState } from '../shell/appContext';
import { useAction } from '../shell/useAction';

/** Empty while the database opens; otherwise explains why it did not. */
export function StartScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const status = useSessionState((state) => state.status);
  const [retryStart, isBusy] = useAction(() => session.startSession());
  return (
    <Screen isScrollable={false}>
      {status === 'newerFormat' && (
        <EmptyState
          icon={CircleArrowUp}
          title={t('vault.newerFormatTitle')}
          message={t('vault.newerFormatMessage')}
        />
      )}
      {status === 'unreadable' && (
        <EmptyState
          icon={TriangleAlert}
          color="red"
          title={t('vault.unreadableTitle')}
          message={t('vault.unreadableMessage')}
        >
          <Button label={t('common.tryAgain')} onPress={retryStart} isBusy={isBusy} />
        </EmptyState>
      )}
    </Screen>
  );
}
