import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '../shell/headers';

export function ImportHeader() {
  const { t } = useTranslation();
  return <NavigationHeader kind="close" title={t('common.importFromAnotherApp')} />;
}
