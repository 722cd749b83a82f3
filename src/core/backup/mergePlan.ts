import type { YieldIfDue } from '../async/timeSlicing';
import { attachmentType } from '../attachments/attachment';
import { type Entry, entryType } from '../entries/entry';
import { addToPasswordHistory } from '../entries/passwordHistory';
import { noteType, noteVersionType } from '../notes/note';
import { ENTITY_TYPES } from '../storage/entityTypes';
import type { RecordStore } from '../storage/recordStore';
import type { Identified, RecordType } from '../storage/recordType';
import { collectFileKeys } from './attachmentIntegrity';
import { getNamedItem, type NamedItem } from './itemNames';
import { getStoredIds, RecordSet } from './recordSet';

type Entity = Identified & { updatedAt: number };

export interface MergePlan {
  writtenRecords: RecordSet;
  /** Versions and attachments of the local notes that lose. */
  deletedRecords: { type: RecordType; id: string }[];
  overwrittenItems: NamedItem[];
  repairedItems: NamedItem[];
}

interface MergeInput {
  store: RecordStore;
  incoming: RecordSet;
  /** The local attachments whose files are missing or damaged. */
  damagedFileIds: ReadonlySet<string>;
  currentTimeMs: number;
  yieldIfDue: YieldIfDue;
}

interface MergeContext extends MergeInput {
  /** The intact local records that the backup also has. */
  local: RecordSet;
  plan: MergePlan;
}

const NOTE_PART_TYPES: readonly RecordType[] = [noteVersionType, attachmentType];

async function readLocalRecords({ store, incoming, yieldIfDue }: MergeInput): Promise<RecordSet> {
  const local = new RecordSet();
  for (const type of ENTITY_TYPES) {
    const incomingRecords = incoming.getRecords(type);
    if (incomingRecords.size === 0) continue;
    const localRecords = local.getRecords(type);
    for await (const batch of store.scanRecords(type)) {
      for (const { id, record } of batch) if (record && incomingRecords.has(id)) localRecords.set(id, record);
      await yieldIfDue();
    }
  }
  return local;
}

/** Returns `winner` with the password and the history of `loser` added to its history. */
function keepOverwrittenPasswords(winner: Entry, loser: Entry, currentTimeMs: number): Entry {
  if (winner.type !== 'login' || loser.type !== 'login') return winner;
  const knownPasswords = new Set(['', winner.password, ...winner.passwordHistory.map((old) => old.password)]);
  let passwordHistory = [
    ...winner.passwordHistory,
    ...loser.passwordHistory.filter(({ password }) => !knownPasswords.has(password)),
  ].sort((first, second) => second.replacedAt - first.replacedAt);
  if (!knownPasswords.has(loser.password)) {
    passwordHistory = addToPasswordHistory(passwordHistory, loser.password, currentTimeMs);
  }
  return { ...winner, passwordHistory };
}

async function planRecords(type: RecordType, context: MergeContext): Promise<void> {
  const { store, incoming, local, plan, currentTimeMs, yieldIfDue } = context;
  const storedIds = getStoredIds(store, type);
  for (const [id, record] of incoming.getRecords(type as RecordType<Entity>)) {
    const localRecord = local.getRecords(type as RecordType<Entity>).get(id);
    if (localRecord && localRecord.updatedAt >= record.updatedAt) continue;
    const writtenRecord =
      type === entryType && localRecord
        ? keepOverwrittenPasswords(record as Entry, localRecord as Entry, currentTimeMs)
        : record;
    plan.writtenRecords.getRecords(type).set(id, writtenRecord);
    if (!storedIds.has(id)) continue;
    (localRecord ? plan.overwrittenItems : plan.repairedItems).push(getNamedItem(store, type, id));
    await yieldIfDue();
  }
}

function planVersions({ store, incoming, local, plan }: MergeContext): void {
  const storedIds = getStoredIds(store, noteVersionType);
  for (const [id, version] of incoming.getRecords(noteVersionType)) {
    if (!plan.writtenRecords.getRecords(noteType).has(version.noteId)) {
      const isDamaged = storedIds.has(id) && !local.getRecords(noteVersionType).has(id);
      // A version is encrypted like its note, so a copy from before a lock change would leak or be unreadable.
      const [localLock, incomingLock] = [local, incoming].map((side) =>
        JSON.stringify(side.getRecords(noteType).get(version.noteId)?.lock),
      );
      if (!isDamaged || localLock !== incomingLock) continue;
      plan.repairedItems.push(getNamedItem(store, noteVersionType, id));
    }
    plan.writtenRecords.getRecords(noteVersionType).set(id, version);
  }
}

function planAttachments({ store, incoming, local, plan, damagedFileIds }: MergeContext): void {
  const storedIds = getStoredIds(store, attachmentType);
  const locallyUsedKeys = new Map<string, string>();
  local.getRecords(noteType).forEach((note) => collectFileKeys(note, locallyUsedKeys));
  for (const [id, attachment] of incoming.getRecords(attachmentType)) {
    // The content of an attachment never changes, so an intact local file needs no second copy.
    if (local.getRecords(attachmentType).has(id) && !damagedFileIds.has(id)) continue;
    if (!plan.writtenRecords.getRecords(noteType).has(attachment.noteId)) {
      if (!storedIds.has(id) && !locallyUsedKeys.has(id)) continue;
      const { name } = getNamedItem(store, noteType, attachment.noteId);
      plan.repairedItems.push({ type: attachmentType.name, id, name });
    }
    plan.writtenRecords.getRecords(attachmentType).set(id, attachment);
  }
}

function planDeletions({ store, incoming, local, plan }: MergeContext): void {
  const losingNoteIds = new Set<string>();
  const stillUsedKeys = new Map<string, string>();
  for (const [id, note] of plan.writtenRecords.getRecords(noteType)) {
    collectFileKeys(note, stillUsedKeys);
    // The versions of a damaged note may be all that remains of its later edits.
    const keepsVersions =
      !local.getRecords(noteType).has(id) &&
      note.lock.mode === 'none' &&
      store.getSummary(noteType, id)?.lockMode === 'none';
    if (!keepsVersions) losingNoteIds.add(id);
  }
  for (const type of NOTE_PART_TYPES) {
    for (const { id, noteId } of store.getSummaries(type) as readonly (Identified & { noteId: string })[]) {
      const isNeeded = incoming.getRecords(type).has(id) || stillUsedKeys.has(id);
      if (losingNoteIds.has(noteId) && !isNeeded) plan.deletedRecords.push({ type, id });
    }
  }
}

/** The newer `updatedAt` wins per id and the vault wins a tie. Versions and attachments follow their note. */
export async function planMerge(input: MergeInput): Promise<MergePlan> {
  const plan: MergePlan = {
    writtenRecords: new RecordSet(),
    deletedRecords: [],
    overwrittenItems: [],
    repairedItems: [],
  };
  const context = { ...input, local: await readLocalRecords(input), plan };
  for (const type of ENTITY_TYPES) if (!NOTE_PART_TYPES.includes(type)) await planRecords(type, context);
  planVersions(context);
  planAttachments(context);
  planDeletions(context);
  return plan;
}
