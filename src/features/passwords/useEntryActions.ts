import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { type CopyableField, entryType, getCopyableFields } from '../../core/entries/entry';
import { EntryService } from '../../core/entries/entryService';
import { EntryUsage } from '../../core/entries/entryUsage';
import { type MenuAction, showMenu } from '../../ui/dialogs';
import { useCopyCode } from '../authenticator/useCopyCode';
import { usePorts } from '../shell/appContext';
import { useErrorReporter } from '../shell/useAction';
import { useMoveToTrash } from '../shell/useMoveToTrash';
import { useService, useVault } from '../shell/vaultHooks';
import { useCopyFromEntry } from './useCopyFromEntry';

/** What can be done to an entry without opening it. Each action reports its own failure. */
export function useEntryActions({ id, isFavorite }: { id: string; isFavorite: boolean }) {
  const { t } = useTranslation();
  const { system } = usePorts();
  const { store } = useVault();
  const entries = useService(EntryService);
  const moveToTrash = useMoveToTrash('entry');
  const reportError = useErrorReporter();
  const usage = useService(EntryUsage);
  const copyCode = useCopyCode();
  const { copyValue, recordUse } = useCopyFromEntry(id);

  const editAction = {
    title: t('common.edit'),
    icon: Pencil,
    onPress: () => router.push({ pathname: '/entries/edit', params: { id } }),
  };
  const favoriteAction = {
    title: t(isFavorite ? 'passwords.removeFavorite' : 'passwords.addFavorite'),
    icon: isFavorite ? StarOff : Star,
    onPress: () => void entries.setFavorite(id, !isFavorite).catch(reportError),
  };
  const trashAction = {
    title: t('common.moveToTrash'),
    icon: Trash,
    isDestructive: true,
    onPress: () => void moveToTrash([id]).catch(reportError),
  };

  function createCopyAction({ field, value }: { field: CopyableField; value: string }): MenuAction {
    return {
      title: t(`passwords.copy.${field}`),
      icon: Copy,
      onPress: () => copyValue(t(`passwords.fields.${field}`), value, { isPassword: field === 'password' }),
    };
  }

  function createCodeAction(accountId: string): MenuAction {
    return {
      title: t('passwords.copy.code'),
      icon: ShieldCheck,
      onPress() {
        recordUse('code');
        copyCode(accountId);
      },
    };
  }

  async function copyPrimaryField() {
    const [primaryField] = getCopyableFields(await store.getRecord(entryType, id));
    if (primaryField) createCopyAction(primaryField).onPress();
  }

  async function showQuickMenu() {
    const entry = await store.getRecord(entryType, id);
    const accountId = usage.findLinkedAccountId(id);
    system.playHaptic('selection');
    showMenu({
      title: entry.title || t('common.untitled'),
      actions: [
        ...getCopyableFields(entry).map(createCopyAction),
        accountId !== null && createCodeAction(accountId),
        editAction,
        favoriteAction,
        trashAction,
      ],
    });
  }

  return {
    editAction,
    favoriteAction,
    trashAction,
    copyPrimaryField: () => void copyPrimaryField().catch(reportError),
    showQuickMenu: () => void showQuickMenu().catch(reportError),
  };
}
