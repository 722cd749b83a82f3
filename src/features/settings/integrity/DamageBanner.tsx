import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui/Banner';
import { useDamagedRecords } from './useDamagedRecords';

export function DamageBanner() {
  const { t } = useTranslation();
  const count = useDamagedRecords().length;
  if (count === 0) return null;
  return (
    <Banner
      color="red"
      icon={TriangleAlert}
      title={t('settings.damage.count', { count })}
      message={t('settings.damage.bannerMessage')}
      actions={[{ label: t('settings.damage.review'), onPress: () => router.push('/settings/damaged') }]}
    />
  );
}
