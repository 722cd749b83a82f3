import { EntryUsage } from '../../core/entries/entryUsage';
import { useCopySecret } from '../shell/useCopySecret';
import { useService } from '../shell/vaultHooks';

/** Copies values of one entry and records that it was used. */
export function useCopyFromEntry(entryId: string) {
  const usage = useService(EntryUsage);
  const copySecret = useCopySecret();

  function recordUse(usedValue: Parameters<EntryUsage['recordUse']>[1]) {
    // Usage only orders the list, so a failed write must not report the copy as failed.
    usage.recordUse(entryId, usedValue).catch(() => undefined);
  }

  function copyValue(name: string, value: string, { isPassword = false } = {}) {
    copySecret(name, value);
    recordUse(isPassword ? 'password' : 'other');
  }

  return { copyValue, recordUse };
}
