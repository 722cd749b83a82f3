import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { getDaysLeft } from '../../core/trash/daysLeft';
import { TrashService } from '../../core/trash/trashService';
import { confirmAction, showMenu } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { ItemRow } from '../../ui/ItemRow';
import { showToast } from '../../ui/toast';
import { usePorts } from '../shell/appContext';
import { useAction } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';
import type { TrashItem } from './useTrashItems';

const WARNING_DAY_COUNT = 3;

export function TrashRow({ item }: { item: TrashItem }) {
  const { t } = useTranslation();
  const { clock } = usePorts();
  const trash = useService(TrashService);
  const title = item.title || t('common.untitled');
  const daysLeft = getDaysLeft(item.deletedAt, clock.getCurrentTimeMs());
  const expiryText =
    daysLeft > 0 ? t('settings.trash.daysLeft', { count: daysLeft }) : t('settings.trash.expired');

  const [restoreItem] = useAction(async () => {
    await trash.restoreItems(item.kind, [item.id]);
    showToast(t('settings.trash.restored'));
  });

  const [purgeItem] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('settings.organize.deleteTitle', { name: title }),
      message: t('settings.trash.deleteMessage'),
      confirmLabel: t('settings.trash.deleteForGood'),
      isDestructive: true,
    });
    if (isConfirmed) await trash.purgeItems({ [item.kind]: [item.id] });
  });

  function showItemMenu() {
    showMenu({
      title,
      actions: [
        { title: t('settings.trash.restore'), icon: Undo2, onPress: restoreItem },
        { title: t('settings.trash.deleteForGood'), icon: Trash, isDestructive: true, onPress: purgeItem },
      ],
    });
  }

  return (
    <ItemRow
      tile={item.tile}
      title={title}
      subtitle={[expiryText, item.detail].filter(Boolean).join(' · ')}
      subtitleColor={daysLeft <= WARNING_DAY_COUNT ? 'warning' : 'textMuted'}
      onPress={showItemMenu}
      action={
        <IconButton
          variant="plain"
          color="accent"
          icon={Undo2}
          isDirectional
          label={`${t('settings.trash.restore')}, ${title}`}
          onPress={restoreItem}
        />
      }
    />
  );
}
