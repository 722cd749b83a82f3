import { useTranslation } from 'react-i18next';

import { attachmentType } from '../../../core/attachments/attachment';
import { categoryType } from '../../../core/entries/category';
import { entryType } from '../../../core/entries/entry';
import { folderType } from '../../../core/notes/folder';
import { noteType, noteVersionType } from '../../../core/notes/note';
import { otpAccountType } from '../../../core/otp/otpAccount';
import type { DamagedRecord } from '../../../core/storage/recordStore';
import { taskType } from '../../../core/tasks/task';
import { formatAccountName } from '../../authenticator/accountText';
import { useCategoryName } from '../../passwords/useCategoryName';
import { useVault } from '../../shell/vaultHooks';

/** Names a damaged record from its last summary. A note's version or attachment takes the note's title. */
export function useRecordDescription({ type, id }: DamagedRecord): { name: string; kindName: string } {
  const { t } = useTranslation();
  const { store } = useVault();
  const getCategoryName = useCategoryName();

  function getNoteTitle(noteId: string | undefined) {
    return noteId && store.getSummary(noteType, noteId)?.title;
  }

  function describeRecord() {
    switch (type) {
      case noteType:
        return { kind: 'note', name: getNoteTitle(id) } as const;
      case noteVersionType:
        return {
          kind: 'noteVersion',
          name: getNoteTitle(store.getSummary(noteVersionType, id)?.noteId),
        } as const;
      case attachmentType:
        return {
          kind: 'attachment',
          name: getNoteTitle(store.getSummary(attachmentType, id)?.noteId),
        } as const;
      case entryType:
        return { kind: 'entry', name: store.getSummary(entryType, id)?.title } as const;
      case otpAccountType: {
        const account = store.getSummary(otpAccountType, id);
        return { kind: 'otpAccount', name: account && formatAccountName(account) } as const;
      }
      case taskType:
        return { kind: 'task', name: store.getSummary(taskType, id)?.title } as const;
      case folderType:
        return { kind: 'folder', name: store.getSummary(folderType, id)?.name } as const;
      case categoryType: {
        const category = store.getSummary(categoryType, id);
        return { kind: 'category', name: category && getCategoryName(category) } as const;
      }
      default:
        return { kind: 'other', name: t('common.appName') } as const;
    }
  }

  const { kind, name } = describeRecord();
  return { name: name || t('settings.damage.unknownName'), kindName: t(`settings.damage.kinds.${kind}`) };
}
