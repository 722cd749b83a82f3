import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Card } from '../../ui/Card';
import { ItemRow } from '../../ui/ItemRow';
import { IconTile } from '../../ui/Tile';

/** Stands in for the authenticator accounts of a list while the codes gate is closed. */
export function LockedCodesCard({ onPress }: { onPress: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ItemRow
        tile={<IconTile icon={Lock} color="neutral" />}
        title={t('search.codesLocked')}
        subtitle={t('search.unlockCodes')}
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}
