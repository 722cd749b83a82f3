import type { VaultKey } from '../crypto/secretKey';
import type { Ports } from '../ports';
import type { SqlConnection } from '../ports/database';
import { draftType } from '../storage/drafts';
import { ENTITY_TYPES } from '../storage/entityTypes';
import { RecordStore } from '../storage/recordStore';
import { settingType } from '../storage/settings';
import type { AutoLock } from './autoLock';
import type { Credentials } from './credentials';
import type { PasswordThrottle } from './passwordThrottle';

export type ServiceClass<TService> = new (vault: UnlockedVault, ports: Ports) => TService;

/** The parts of the session that services use. */
export interface SessionGuards {
  autoLock: AutoLock;
  credentials: Credentials;
  throttle: PasswordThrottle;
}

/** Everything that exists only between an unlock and the next lock. */
export class UnlockedVault {
  readonly store: RecordStore;
  private readonly lockController = new AbortController();
  private readonly services = new Map<ServiceClass<unknown>, unknown>();
  private readonly flushHandlers = new Set<() => Promise<unknown>>();
  private readonly closeHandlers = new Set<() => void>();

  /** Aborted when a lock begins. Long operations stop on it; writes are still accepted until the flush ends. */
  readonly lockSignal = this.lockController.signal;

  private constructor(
    connection: SqlConnection,
    readonly key: VaultKey,
    readonly guards: SessionGuards,
    private readonly ports: Ports,
  ) {
    this.store = new RecordStore(connection, key);
  }

  /** Takes ownership of `key`. */
  static async openVault(connection: SqlConnection, key: VaultKey, guards: SessionGuards, ports: Ports) {
    const vault = new UnlockedVault(connection, key, guards, ports);
    try {
      await vault.store.loadIndexes([settingType, draftType, ...ENTITY_TYPES]);
      return vault;
    } catch (error) {
      await vault.closeVault();
      throw error;
    }
  }

  /** Returns this unlock's instance of `serviceClass`, constructing it on first use. */
  getService<TService>(serviceClass: ServiceClass<TService>): TService {
    if (!this.services.has(serviceClass)) this.services.set(serviceClass, new serviceClass(this, this.ports));
    return this.services.get(serviceClass) as TService;
  }

  /** `handler` saves pending edits when the app leaves the foreground and before a lock. Returns its remover. */
  addFlushHandler(handler: () => Promise<unknown>): () => void {
    this.flushHandlers.add(handler);
    return () => this.flushHandlers.delete(handler);
  }

  /** `handler` destroys keys and drops caches at lock, after the last write. Returns its remover. */
  addCloseHandler(handler: () => void): () => void {
    this.closeHandlers.add(handler);
    return () => this.closeHandlers.delete(handler);
  }

  /** Never rejects: a failed save must not keep the vault unlocked. */
  async flushPendingEdits(): Promise<void> {
    await Promise.allSettled([...this.flushHandlers].map(async (handler) => handler()));
  }

  /** Calls `onFlushed` once the UI may unmount, then finishes the queued writes and destroys the key. */
  async closeVault(onFlushed?: () => void): Promise<void> {
    this.lockController.abort();
    await this.flushPendingEdits();
    onFlushed?.();
    await this.store.closeStore();
    this.key.destroy();
    for (const handler of this.closeHandlers) handler();
    this.closeHandlers.clear();
    this.flushHandlers.clear();
    this.services.clear();
  }
}
