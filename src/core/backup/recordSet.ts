import type { RecordStore } from '../storage/recordStore';
import type { Identified, RecordType } from '../storage/recordType';

/** Decrypted records by type and id. */
export class RecordSet {
  private readonly recordsByType = new Map<RecordType, Map<string, Identified>>();

  /** The returned map is live: setting an entry adds the record. */
  getRecords<TRecord extends Identified>(type: RecordType<TRecord>): Map<string, TRecord> {
    const records = this.recordsByType.get(type) ?? new Map<string, Identified>();
    this.recordsByType.set(type, records);
    return records as Map<string, TRecord>;
  }

  countRecords(): number {
    return [...this.recordsByType.values()].reduce((count, records) => count + records.size, 0);
  }
}

/** The id of every record of `type` that the vault knows of, damaged or not. */
export function getStoredIds(store: RecordStore, type: RecordType): Set<string> {
  const ids = new Set(store.getSummaries(type).map(({ id }) => id));
  for (const damaged of store.getDamagedRecords()) if (damaged.type === type) ids.add(damaged.id);
  return ids;
}
