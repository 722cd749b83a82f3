import { createStore } from 'zustand/vanilla';

import { createYielder } from '../async/timeSlicing';
import { type Attachment, attachmentType } from '../attachments/attachment';
import { collectFileKeys, isFileIntact } from '../backup/attachmentIntegrity';
import { categoryType } from '../entries/category';
import { CategoryService } from '../entries/categoryService';
import { folderType } from '../notes/folder';
import { FolderService } from '../notes/folderService';
import { type Note, noteType, noteVersionType } from '../notes/note';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { ENTITY_TYPES } from '../storage/entityTypes';
import type { DamagedRecord } from '../storage/recordStore';
import { TRASH_KINDS, TrashService } from '../trash/trashService';

/** For progress: checking one record takes about as long as decrypting this much of a file. */
const RECORD_WEIGHT_BYTES = 20_000;

interface ScanOptions {
  signal?: AbortSignal;
  /** Receives a value from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

function getFileWeight({ sizeBytes }: Attachment): number {
  return Math.ceil(sizeBytes / RECORD_WEIGHT_BYTES);
}

export class IntegrityService {
  /** The attachment files that failed the last scan. A restore writes a new file name, which clears the damage. */
  readonly state = createStore(() => ({ damagedFiles: [] as Attachment[] }));

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'fileSystem'>,
  ) {}

  /** Decrypts and validates every entity record and attachment file. `getDamagedRecords` then lists the failures. */
  async scanVault({ signal, onProgress }: ScanOptions = {}): Promise<void> {
    const { store, lockSignal } = this.vault;
    const yieldIfDue = createYielder(signal, lockSignal);
    const attachments = store.getSummaries(attachmentType);
    const totalWeight =
      ENTITY_TYPES.reduce((count, type) => count + store.getSummaries(type).length, 0) +
      attachments.reduce((weight, attachment) => weight + getFileWeight(attachment), 0);
    let scannedWeight = 0;
    const addProgress = (weight: number) => {
      scannedWeight += weight;
      onProgress?.(Math.min(scannedWeight / totalWeight, 1));
      return yieldIfDue();
    };

    const keysByAttachmentId = new Map<string, string>();
    for (const type of ENTITY_TYPES) {
      const hasNoteBody = type === noteType || type === noteVersionType;
      for await (const batch of store.scanRecords(type)) {
        for (const { record } of batch) {
          if (record && hasNoteBody) collectFileKeys(record as Note, keysByAttachmentId);
        }
        await addProgress(batch.length);
      }
    }

    const damagedFiles: Attachment[] = [];
    for (const attachment of attachments) {
      const key = keysByAttachmentId.get(attachment.id);
      const isIntact = await isFileIntact(this.vault, this.ports.fileSystem, attachment, key, signal);
      if (!isIntact) damagedFiles.push(attachment);
      await addProgress(getFileWeight(attachment));
    }
    this.state.setState({ damagedFiles });
  }

  /** The store's damaged records, and the attachments whose file is damaged. */
  getDamagedRecords(): DamagedRecord[] {
    const { store } = this.vault;
    const records = store.getDamagedRecords();
    const listedIds = new Set(records.filter(({ type }) => type === attachmentType).map(({ id }) => id));
    const files = this.state
      .getState()
      .damagedFiles.filter(({ id, fileName }) => store.getSummary(attachmentType, id)?.fileName === fileName)
      .filter(({ id }) => !listedIds.has(id));
    return [...records, ...files.map(({ id }) => ({ type: attachmentType, id }))];
  }

  /** Deletes the record permanently and clears the links to it. Does nothing if it is no longer damaged. */
  async deleteDamagedRecord({ type, id }: DamagedRecord): Promise<void> {
    const { vault } = this;
    if (!this.getDamagedRecords().some((record) => record.type === type && record.id === id)) return;
    const trashKind = TRASH_KINDS.find((kind) => kind === type.name);
    if (trashKind) return vault.getService(TrashService).purgeItems({ [trashKind]: [id] });
    if (type === categoryType) return vault.getService(CategoryService).deleteCategory(id);
    if (type === folderType) return vault.getService(FolderService).deleteFolder(id);
    return vault.store.transact((transaction) => transaction.deleteRecord(type, id));
  }
}
