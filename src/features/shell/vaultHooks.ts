import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import type { ServiceClass, UnlockedVault } from '../../core/session/unlockedVault';
import type { RecordStore } from '../../core/storage/recordStore';
import type { Identified, RecordType } from '../../core/storage/recordType';
import { getSetting, saveSetting, type Setting } from '../../core/storage/settings';

export const VaultContext = createContext<UnlockedVault | null>(null);

/** Available under the `(vault)` routes and in sheets, which all unmount at lock. */
export function useVault(): UnlockedVault {
  const vault = use(VaultContext);
  if (!vault) throw new Error('VaultContext is null because the vault is locked');
  return vault;
}

export function useService<TService>(serviceClass: ServiceClass<TService>): TService {
  return useVault().getService(serviceClass);
}

/** Re-renders when `select` returns a different value, so `select` must not create objects. */
export function useStoreValue<TValue>(select: (store: RecordStore) => TValue): TValue {
  const { store } = useVault();
  return useSyncExternalStore(store.subscribe, () => select(store));
}

/** In the order of `type.compareSummaries`, and including trashed records. */
export function useSummaries<TRecord extends Identified, TSummary extends Identified>(
  type: RecordType<TRecord, TSummary>,
) {
  return useStoreValue((store) => store.getSummaries(type));
}

/** `useSummaries` without the trashed records. */
export function useActiveSummaries<
  TRecord extends Identified,
  TSummary extends Identified & { deletedAt: number | null },
>(type: RecordType<TRecord, TSummary>) {
  const summaries = useSummaries(type);
  return useMemo(() => summaries.filter(({ deletedAt }) => deletedAt === null), [summaries]);
}

export function useSummary<TRecord extends Identified, TSummary extends Identified>(
  type: RecordType<TRecord, TSummary>,
  id: string | null | undefined,
) {
  return useStoreValue((store) => (id ? store.getSummary(type, id) : undefined));
}

export type RecordState<TRecord> =
  { status: 'loading' | 'missing' | 'damaged' } | { status: 'ready'; record: TRecord };

/** Decrypts one record, and again after each change to it. */
export function useRecord<TRecord extends Identified>(
  type: RecordType<TRecord>,
  id: string,
): RecordState<TRecord> {
  const { store } = useVault();
  const summary = useSummary(type, id);
  const [loaded, setLoaded] = useState<{ id: string; state: RecordState<TRecord> } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void store
      .findRecord(type, id)
      .then((record): RecordState<TRecord> => (record ? { status: 'ready', record } : { status: 'missing' }))
      .catch((): RecordState<TRecord> => ({ status: 'damaged' }))
      .then((state) => isCurrent && setLoaded({ id, state }));
    return () => {
      isCurrent = false;
    };
  }, [store, type, id, summary]);

  return loaded?.id === id ? loaded.state : { status: 'loading' };
}

export function useSetting<TValue>(setting: Setting<TValue>): [TValue, (value: TValue) => Promise<void>] {
  const { store } = useVault();
  return [useStoreValue(() => getSetting(store, setting)), (value) => saveSetting(store, setting, value)];
}

/** Runs `savePendingEdits` when the app leaves the foreground and before a lock. */
export function useFlushHandler(savePendingEdits: () => Promise<unknown>): void {
  const vault = useVault();
  const handleFlush = useEffectEvent(savePendingEdits);
  useEffect(() => vault.addFlushHandler(() => handleFlush()), [vault]);
}
