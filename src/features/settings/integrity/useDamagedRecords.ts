import type { DamagedRecord } from '../../../core/storage/recordStore';
import { useStoreValue, useVault } from '../../shell/vaultHooks';

export function getRecordKey({ type, id }: DamagedRecord): string {
  return `${type.name}/${id}`;
}

export function useDamagedRecords(): DamagedRecord[] {
  // `getDamagedRecords` returns a new array on every call, so the subscription compares the joined keys.
  useStoreValue((store) => store.getDamagedRecords().map(getRecordKey).join());
  return useVault().store.getDamagedRecords();
}
