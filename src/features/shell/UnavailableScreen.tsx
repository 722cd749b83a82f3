import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { NavigationHeader } from './headers';
import { useOrphanDraftCleanup } from './useFormDraft';

/** Stands in for a screen whose record is not `ready`. */
export function UnavailableScreen({ status }: { status: 'loading' | 'missing' | 'damaged' }) {
  const { t } = useTranslation();
  useOrphanDraftCleanup(status === 'missing');
  return (
    <Screen header={<NavigationHeader />} isScrollable={false}>
      {status === 'missing' && (
        <EmptyState
          icon={FileQuestionMark}
          title={t('common.missingTitle')}
          message={t('common.missingMessage')}
        />
      )}
      {status === 'damaged' && (
        <EmptyState
          icon={TriangleAlert}
          color="red"
          title={t('common.damagedTitle')}
          message={t('common.damagedMessage')}
        />
      )}
    </Screen>
  );
}
