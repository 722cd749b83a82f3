import { t } from 'i18next';
import { useCallback } from 'react';

import { type TrashKind, TrashService } from '../../core/trash/trashService';
import { showToast } from '../../ui/toast';
import { useErrorReporter } from './useAction';
import { useService } from './vaultHooks';

/** Returns a function that trashes the items and offers Undo. It rejects when the write fails. */
export function useMoveToTrash(kind: TrashKind): (ids: readonly string[]) => Promise<void> {
  const trash = useService(TrashService);
  const reportError = useErrorReporter();
  return useCallback(
    async (ids) => {
      await trash.moveToTrash(kind, ids);
      showToast(t('common.movedToTrash'), {
        action: { label: t('common.undo'), onPress: () => trash.restoreItems(kind, ids).catch(reportError) },
      });
    },
    [kind, trash, reportError],
  );
}
