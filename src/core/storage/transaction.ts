import { RecordNotFoundError } from './errors';
import type { Identified, RecordType } from './recordType';

export interface RecordReader {
  /** Resolves to null when no such record exists. Throws `DamagedRecordError`. */
  findRecord<TRecord extends Identified>(type: RecordType<TRecord>, id: string): Promise<TRecord | null>;
}

/** Stages writes that `RecordStore.transact` commits together or not at all. */
export class Transaction implements RecordReader {
  /** A null record is a deletion. */
  readonly changesByType = new Map<RecordType, Map<string, Identified | null>>();

  constructor(private readonly committed: RecordReader) {}

  /** Includes the writes staged so far. */
  async findRecord<TRecord extends Identified>(
    type: RecordType<TRecord>,
    id: string,
  ): Promise<TRecord | null> {
    const staged = this.changesByType.get(type)?.get(id) as TRecord | null | undefined;
    return staged === undefined ? this.committed.findRecord(type, id) : staged;
  }

  getRecord<TRecord extends Identified>(type: RecordType<TRecord>, id: string): Promise<TRecord> {
    return getRequiredRecord(this, type, id);
  }

  putRecord<TRecord extends Identified>(type: RecordType<TRecord>, record: NoInfer<TRecord>): void {
    this.getChanges(type).set(record.id, record);
  }

  deleteRecord(type: RecordType, id: string): void {
    this.getChanges(type).set(id, null);
  }

  /** Replaces the record with the result of `update`. Throws `RecordNotFoundError`. */
  async updateRecord<TRecord extends Identified>(
    type: RecordType<TRecord>,
    id: string,
    update: (record: TRecord) => NoInfer<TRecord>,
  ): Promise<void> {
    this.putRecord(type, update(await this.getRecord(type, id)));
  }

  private getChanges(type: RecordType) {
    const changes = this.changesByType.get(type) ?? new Map<string, Identified | null>();
    this.changesByType.set(type, changes);
    return changes;
  }
}

export async function getRequiredRecord<TRecord extends Identified>(
  reader: RecordReader,
  type: RecordType<TRecord>,
  id: string,
): Promise<TRecord> {
  const record = await reader.findRecord(type, id);
  if (!record) throw new RecordNotFoundError(type.name, id);
  return record;
}
