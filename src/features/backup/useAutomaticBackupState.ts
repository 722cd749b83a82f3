import { useStore } from 'zustand';

import {
  AutomaticBackup,
  automaticBackupSetting,
  type AutomaticBackupState,
} from '../../core/backup/automaticBackup';
import { useService, useSetting } from '../shell/vaultHooks';

/** Null while automatic backups are off. Includes a failure that a full disk kept from being stored. */
export function useAutomaticBackupState(): AutomaticBackupState | null {
  const [state] = useSetting(automaticBackupSetting);
  const { hasFailed } = useStore(useService(AutomaticBackup).lastRun);
  return state && { ...state, hasFailed: state.hasFailed || hasFailed };
}
