import { type Entry, entryType } from '../../core/entries/entry';
import { type RecordState, useRecord } from '../shell/vaultHooks';

/** Decrypts an entry. One in the trash counts as missing. */
export function useActiveEntry(id: string): RecordState<Entry> {
  const state = useRecord(entryType, id);
  return state.status === 'ready' && state.record.deletedAt !== null ? { status: 'missing' } : state;
}
