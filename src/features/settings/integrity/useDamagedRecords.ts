import { useStore } from 'zustand';

import { IntegrityService } from '../../../core/integrity/integrityService';
import type { DamagedRecord } from '../../../core/storage/recordStore';
import { useService, useStoreValue } from '../../shell/vaultHooks';

export function getRecordKey({ type, id }: DamagedRecord): string {
  return `${type.name}/${id}`;
}

export function useDamagedRecords(): DamagedRecord[] {
  const integrity = useService(IntegrityService);
  useStore(integrity.state);
  // `getDamagedRecords` returns a new array on every call, so the subscription compares the joined keys.
  useStoreValue(() => integrity.getDamagedRecords().map(getRecordKey).join());
  return integrity.getDamagedRecords();
}
