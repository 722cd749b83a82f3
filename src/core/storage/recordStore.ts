import { SerialQueue } from '../async/serialQueue';
import { createYielder, splitIntoChunks } from '../async/timeSlicing';
import type { VaultKey } from '../crypto/secretKey';
import type { SqlConnection, SqlStatement } from '../ports/database';
import { DamagedRecordError, ignoreDamage, InvalidRecordError, VaultLockedError } from './errors';
import { IndexTable } from './indexTable';
import type { RecordIndex } from './recordIndex';
import { RecordIndexEditor } from './recordIndexEditor';
import { parseCurrentCopy, RecordPageChanges, RecordPageTable } from './recordPageTable';
import { RECORD_BATCH_SIZE, RecordTable, type StoredRecord } from './recordTable';
import { type Identified, parseRecord, type RecordType } from './recordType';
import { getRequiredRecord, type RecordReader, Transaction } from './transaction';

export interface DamagedRecord {
  type: RecordType;
  id: string;
}

/** Receives the ids that one commit wrote or deleted, by type. The map is empty when damage was found. */
export type StoreListener = (changedIdsByType: ReadonlyMap<RecordType, readonly string[]>) => void;

export interface CommitOptions {
  /** Aborting it before the SQL transaction starts leaves the store unchanged. */
  signal?: AbortSignal;
  /** Receives the fraction of the records that are encrypted, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

function validateRecord(type: RecordType, record: Identified): Identified {
  const validRecord = parseRecord(type, record);
  if (validRecord) return validRecord;
  const fieldPaths = type.schema.safeParse(record).error?.issues.map((issue) => issue.path.join('.')) ?? [];
  throw new InvalidRecordError(type.name, fieldPaths);
}

/** The encrypted store behind every entity. Summaries are in memory; records are decrypted on demand. */
export class RecordStore implements RecordReader {
  private readonly records: RecordTable;
  private readonly indexTable: IndexTable;
  private readonly recordPages: RecordPageTable;
  private readonly indexes = new Map<RecordType, RecordIndex>();
  private readonly listeners = new Set<StoreListener>();
  private readonly writeQueue = new SerialQueue();
  private startedCommitCount = 0;
  private finishedCommitCount = 0;
  private isClosed = false;

  constructor(
    private readonly connection: SqlConnection,
    key: VaultKey,
  ) {
    this.records = new RecordTable(connection, key);
    this.indexTable = new IndexTable(connection, key, this.records);
    this.recordPages = new RecordPageTable(connection, key);
  }

  /** Makes the summaries of `types` available. Must not be awaited inside `transact`. */
  loadIndexes(types: readonly RecordType[]): Promise<void> {
    return this.enqueueWrite(async () => {
      for (const type of types) await this.ensureIndex(type);
    });
  }

  /** In the order of `type.compareSummaries`. The array keeps its identity until a record of `type` changes. */
  getSummaries<TRecord extends Identified, TSummary extends Identified>(type: RecordType<TRecord, TSummary>) {
    return this.getIndex(type).summaries as readonly TSummary[];
  }

  /** The summary keeps its identity until its record changes. */
  getSummary<TRecord extends Identified, TSummary extends Identified>(
    type: RecordType<TRecord, TSummary>,
    id: string,
  ) {
    return this.getIndex(type).getSummary(id) as TSummary | undefined;
  }

  /** The damage found so far, by reads and index rebuilds. */
  getDamagedRecords(): DamagedRecord[] {
    return [...this.indexes].flatMap(([type, index]) => index.getDamagedIds().map((id) => ({ type, id })));
  }

  async findRecord<TRecord extends Identified>(
    type: RecordType<TRecord>,
    id: string,
  ): Promise<TRecord | null> {
    this.assertOpen();
    const { finishedCommitCount } = this;
    const stored = await this.records.readRow(type, id);
    if (stored?.record) return stored.record;
    // An indexed record without a row is damaged, unless a commit inserted or deleted it during the read.
    const overlapsCommit = this.startedCommitCount !== finishedCommitCount;
    if (!stored && (overlapsCommit || !this.indexes.get(type)?.hasRecord(id))) return null;
    this.markDamaged(type, id);
    throw new DamagedRecordError(type.name, id);
  }

  /** Throws `RecordNotFoundError` or `DamagedRecordError`. */
  getRecord<TRecord extends Identified>(type: RecordType<TRecord>, id: string): Promise<TRecord> {
    return getRequiredRecord(this, type, id);
  }

  /** Yields every row of `type` in batches, releasing the thread between them. A missing row counts as damage. */
  async *scanRecords<TRecord extends Identified>(
    type: RecordType<TRecord>,
  ): AsyncGenerator<StoredRecord<TRecord>[]> {
    this.assertOpen();
    const yieldIfDue = createYielder();
    const scannedIds = new Set<string>();
    for await (const batch of this.records.scanRows(type)) {
      for (const { id, record } of batch) {
        scannedIds.add(id);
        if (!record) this.markDamaged(type, id);
      }
      yield batch;
      await yieldIfDue();
    }
    // A damaged id can hide its own row, or make the scan skip intact ones.
    for (const summaries of splitIntoChunks(this.indexes.get(type)?.summaries ?? [], RECORD_BATCH_SIZE)) {
      for (const { id } of summaries.filter((summary) => !scannedIds.has(summary.id))) {
        const record = await this.findRecord(type, id).catch(ignoreDamage);
        if (record) yield [{ id, record }];
      }
      await yieldIfDue();
    }
  }

  /**
   * A faster `scanRecords` that reads a record's copy where it has a current one, and so overlooks damage to
   * that record's row. Call it inside `transact`, so that no commit changes the pages meanwhile.
   */
  async *scanCopies(type: RecordType): AsyncGenerator<StoredRecord<Identified>[]> {
    if (!type.hasRecordPages) return yield* this.scanRecords(type);
    const yieldIfDue = createYielder();
    for (const [pageNumber, { summaries }] of this.getIndex(type).pages) {
      const copiesById = await this.recordPages.readPage(type, pageNumber);
      let batch: StoredRecord<Identified>[] = [];
      for (const summary of summaries) {
        const { id } = summary;
        const copy = parseCurrentCopy(type, summary, copiesById.get(id));
        batch.push({ id, record: copy ?? (await this.findRecord(type, id).catch(ignoreDamage)) });
        // A record without a copy can be long, so it ends the batch.
        if (copy && batch.length < RECORD_BATCH_SIZE) continue;
        yield batch;
        batch = [];
        await yieldIfDue();
      }
      yield batch;
      await yieldIfDue();
    }
  }

  /**
   * Runs `operation` with exclusive write access, then commits its records and their index pages in one
   * SQL transaction. Awaiting a nested `transact` deadlocks.
   */
  transact<TResult>(
    operation: (transaction: Transaction) => TResult | Promise<TResult>,
    options: CommitOptions = {},
  ): Promise<TResult> {
    return this.enqueueWrite(async () => {
      const transaction = new Transaction(this);
      const result = await operation(transaction);
      if (transaction.changesByType.size > 0) await this.commitTransaction(transaction, options);
      return result;
    });
  }

  /** Returns the function that removes `listener`. */
  subscribe = (listener: StoreListener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Finishes the queued writes, then drops every summary. */
  closeStore(): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      this.isClosed = true;
      this.indexes.clear();
      this.listeners.clear();
    });
  }

  private async commitTransaction(
    { changesByType }: Transaction,
    { signal, onProgress }: CommitOptions,
  ): Promise<void> {
    const statements: SqlStatement[] = [];
    const nextIndexes = new Map<RecordType, RecordIndex>();
    const yieldIfDue = createYielder(signal);
    const changeCount = [...changesByType.values()].reduce((count, changes) => count + changes.size, 0);
    let encryptedCount = 0;

    for (const [type, changes] of changesByType) {
      const editor = new RecordIndexEditor(type, await this.ensureIndex(type));
      const pageChanges = new RecordPageChanges();
      for (const [id, record] of changes) {
        const validRecord = record && validateRecord(type, record);
        editor.setSummary(id, validRecord && type.summarize(validRecord));
        if (type.hasRecordPages) pageChanges.setRecord(id, validRecord);
        statements.push(await this.records.createStatement(type, id, validRecord));
        encryptedCount += 1;
        if (encryptedCount % RECORD_BATCH_SIZE === 0 || encryptedCount === changeCount) {
          onProgress?.(encryptedCount / changeCount);
        }
        await yieldIfDue();
      }
      const { index, changedPages } = await editor.buildIndex(yieldIfDue);
      statements.push(...(await this.indexTable.createStatements(type, changedPages, yieldIfDue)));
      statements.push(...(await this.recordPages.createStatements(type, pageChanges, yieldIfDue)));
      nextIndexes.set(type, index);
    }

    this.startedCommitCount += 1;
    try {
      await this.connection.executeBatch(statements);
    } finally {
      this.finishedCommitCount += 1;
    }
    for (const [type, index] of nextIndexes) this.indexes.set(type, index);
    this.notifyListeners(
      new Map(Array.from(changesByType, ([type, changes]) => [type, [...changes.keys()]])),
    );
  }

  private markDamaged(type: RecordType, id: string): void {
    const index = this.indexes.get(type);
    if (!index || index.isDamaged(id)) return;
    this.indexes.set(type, index.addDamagedId(id));
    this.notifyListeners(new Map());
  }

  private notifyListeners(changedIdsByType: Parameters<StoreListener>[0]): void {
    for (const listener of [...this.listeners]) listener(changedIdsByType);
  }

  private enqueueWrite<TResult>(operation: () => Promise<TResult>): Promise<TResult> {
    return this.writeQueue.enqueue(() => {
      this.assertOpen();
      return operation();
    });
  }

  private async ensureIndex(type: RecordType): Promise<RecordIndex> {
    const index = this.indexes.get(type) ?? (await this.indexTable.loadIndex(type));
    this.indexes.set(type, index);
    return index;
  }

  private getIndex(type: RecordType): RecordIndex {
    this.assertOpen();
    const index = this.indexes.get(type);
    if (!index) throw new Error(`The ${type.name} index was read before loadIndexes`);
    return index;
  }

  private assertOpen(): void {
    if (this.isClosed) throw new VaultLockedError();
  }
}
