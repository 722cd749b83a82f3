import { attachmentType } from '../attachments/attachment';
import type { EncryptedFile } from '../attachments/attachmentFiles';
import { createId } from '../crypto/ids';
import { type Category, categoryType, MAX_CATEGORY_NAME_LENGTH } from '../entries/category';
import { type Entry, entryType } from '../entries/entry';
import { folderType, MAX_FOLDER_NAME_LENGTH } from '../notes/folder';
import { type AttachmentReference, getMediaKind, type NoteMedia, noteType } from '../notes/note';
import type { EncryptedThumbnail } from '../notes/noteMediaService';
import { getAccountIdentity } from '../otp/accountService';
import { type OtpAccount, otpAccountType, type OtpParameters } from '../otp/otpAccount';
import type { Ports } from '../ports';
import { normalizeText } from '../search/searchText';
import type { RecordStore } from '../storage/recordStore';
import { getNextSortOrder, type Ordered } from '../storage/sortOrder';
import type { Transaction } from '../storage/transaction';
import type {
  ImportedCard,
  ImportedIdentity,
  ImportedLogin,
  ImportedMedia,
  ImportedNote,
} from './importedItem';
import type { StorableItem } from './importPlan';
import { replaceMediaIds } from './noteMedia';

const IMPORTED_CATEGORY_ICON = 'tag';

/** Keeps the end of a long name, because that is where nested paths differ. */
function shortenName(name: string, maxLength: number): string {
  if (name.length <= maxLength) return name;
  return `…${name.slice(1 - maxLength).replace(/^[\udc00-\udfff]/, '')}`;
}

/** Returns a function that gives the id of the category or folder with a name, creating it on first use. */
function createGroupResolver(
  groups: readonly (Ordered & { name: string })[],
  maxNameLength: number,
  createGroup: (fields: { name: string; sortOrder: number }) => string,
): (sourceName: string | null) => string | null {
  const idsByName = new Map(groups.map(({ id, name }) => [normalizeText(name), id]));
  const firstSortOrder = getNextSortOrder(groups);
  return (sourceName) => {
    const name = shortenName(sourceName?.trim() ?? '', maxNameLength);
    if (name === '') return null;
    const id =
      idsByName.get(normalizeText(name)) ?? createGroup({ name, sortOrder: firstSortOrder + idsByName.size });
    idsByName.set(normalizeText(name), id);
    return id;
  };
}

export interface MediaFiles {
  original: EncryptedFile;
  thumbnail: EncryptedThumbnail | null;
}

interface RecordWriterOptions {
  store: RecordStore;
  transaction: Transaction;
  ports: Pick<Ports, 'clock' | 'crypto'>;
  liveAccounts: readonly OtpAccount[];
  filesByMedia: ReadonlyMap<ImportedMedia, MediaFiles>;
  getCategoryName(category: Category): string;
}

/** Stages the records of imported items, with the categories, folders and accounts that they need. */
export class RecordWriter {
  private readonly currentTimeMs: number;
  private readonly accountIdsByIdentity: Map<string, string>;
  private readonly resolveCategoryId;
  private readonly resolveFolderId;
  private nextAccountSortOrder: number;

  constructor(private readonly options: RecordWriterOptions) {
    const { store, transaction, ports, liveAccounts, getCategoryName } = options;
    this.currentTimeMs = ports.clock.getCurrentTimeMs();
    this.accountIdsByIdentity = new Map(
      liveAccounts.map((account) => [getAccountIdentity(account), account.id]),
    );
    this.nextAccountSortOrder = getNextSortOrder(store.getSummaries(otpAccountType));

    const categories = store
      .getSummaries(categoryType)
      .map((category) => ({ ...category, name: getCategoryName(category) }));
    this.resolveCategoryId = createGroupResolver(categories, MAX_CATEGORY_NAME_LENGTH, (fields) => {
      const category = { ...this.createEntityFields(), ...fields, icon: IMPORTED_CATEGORY_ICON };
      transaction.putRecord(categoryType, category);
      return category.id;
    });
    this.resolveFolderId = createGroupResolver(
      store.getSummaries(folderType),
      MAX_FOLDER_NAME_LENGTH,
      (fields) => {
        const folder = { ...this.createEntityFields(), ...fields };
        transaction.putRecord(folderType, folder);
        return folder.id;
      },
    );
  }

  stageItem(item: StorableItem): void {
    if (item.kind === 'otpAccount') this.resolveAccountId(item);
    else if (item.kind === 'note') this.stageNote(item);
    else this.options.transaction.putRecord(entryType, this.createEntry(item));
  }

  /** A time in the future would win every later backup merge, so it is capped. */
  private createEntityFields(source?: { createdAt: number | null; updatedAt: number | null }) {
    const limitTime = (timeMs?: number | null) =>
      Math.round(Math.min(timeMs ?? Infinity, this.currentTimeMs));
    return {
      id: createId(this.options.ports.crypto),
      createdAt: limitTime(source?.createdAt ?? source?.updatedAt),
      updatedAt: limitTime(source?.updatedAt ?? source?.createdAt),
    };
  }

  private resolveAccountId(otp: OtpParameters): string {
    const identity = getAccountIdentity(otp);
    const existingId = this.accountIdsByIdentity.get(identity);
    if (existingId) return existingId;
    const account = {
      ...otp,
      ...this.createEntityFields(),
      deletedAt: null,
      sortOrder: this.nextAccountSortOrder,
    };
    this.options.transaction.putRecord(otpAccountType, account);
    this.accountIdsByIdentity.set(identity, account.id);
    this.nextAccountSortOrder += 1;
    return account.id;
  }

  /** The record schema strips the fields that only an imported item has. */
  private createEntry(item: ImportedLogin | ImportedCard | ImportedIdentity): Entry {
    const vaultFields = {
      ...this.createEntityFields(item),
      deletedAt: null,
      categoryId: this.resolveCategoryId(item.categoryName),
    };
    switch (item.kind) {
      case 'login':
        return {
          ...item,
          ...vaultFields,
          type: 'login',
          otpAccountId: item.otp && this.resolveAccountId(item.otp),
        };
      case 'card':
        return { ...item, ...vaultFields, type: 'card' };
      case 'identity':
        return { ...item, ...vaultFields, type: 'identity' };
    }
  }

  private stageAttachment(noteId: string, { fileName, sizeBytes, key }: EncryptedFile): AttachmentReference {
    const attachment = { ...this.createEntityFields(), noteId, fileName, sizeBytes };
    this.options.transaction.putRecord(attachmentType, attachment);
    return { attachmentId: attachment.id, key };
  }

  private stageMedia(noteId: string, media: ImportedMedia): NoteMedia {
    const files = this.options.filesByMedia.get(media);
    if (!files) throw new Error('filesByMedia has no file for a media item of the note');
    const { original, thumbnail } = files;
    return {
      ...this.stageAttachment(noteId, original),
      kind: getMediaKind(media.mimeType),
      mimeType: media.mimeType,
      width: thumbnail?.width ?? null,
      height: thumbnail?.height ?? null,
      thumbnail: thumbnail && this.stageAttachment(noteId, thumbnail),
    };
  }

  private stageNote(note: ImportedNote): void {
    const entityFields = this.createEntityFields(note);
    const idsBySourceId = new Map<string, string>();
    const media = note.media.map((source) => {
      const noteMedia = this.stageMedia(entityFields.id, source);
      idsBySourceId.set(source.sourceId, noteMedia.attachmentId);
      return noteMedia;
    });
    this.options.transaction.putRecord(noteType, {
      ...entityFields,
      deletedAt: null,
      title: note.title,
      color: note.color,
      isPinned: note.isPinned,
      folderId: this.resolveFolderId(note.folderName),
      lock: { mode: 'none' },
      body: { content: { document: replaceMediaIds(note.document, idsBySourceId), media } },
    });
  }
}
