import { type Attachment, attachmentType, MAX_ATTACHMENT_SIZE_BYTES } from '../attachments/attachment';
import {
  AttachmentFiles,
  AttachmentTooLargeError,
  type EncryptedFile,
  type TransferOptions,
} from '../attachments/attachmentFiles';
import { concatBytes } from '../crypto/bytes';
import { createId } from '../crypto/ids';
import { withFileReader, withFileWriter } from '../files/fileAccess';
import type { Ports } from '../ports';
import type { Bytes } from '../ports/crypto';
import type { ByteSink } from '../ports/fileSystem';
import type { MediaFile } from '../ports/media';
import type { UnlockedVault } from '../session/unlockedVault';
import { type AttachmentReference, getMediaKind, type NoteMedia, noteType } from './note';

const THUMBNAIL_SIZE = 1024;
/** An image without a thumbnail stands in for one up to this size. */
const MAX_PREVIEW_SIZE_BYTES = 4 * 1024 * 1024;
const MAX_COVER_CACHE_LENGTH = 16 * 1024 * 1024;

export interface MediaTransferOptions {
  signal?: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface EncryptedMedia {
  media: NoteMedia;
  attachments: Attachment[];
}

/** `uri` is a `data:` URI, or null when the media has no picture that is small enough. */
export interface MediaPreview extends Pick<NoteMedia, 'kind' | 'width' | 'height'> {
  uri: string | null;
}

export type EncryptedThumbnail = EncryptedFile & Pick<MediaFile, 'width' | 'height'>;

export class UnreadableImageError extends Error {
  override name = 'UnreadableImageError';

  constructor(mimeType: string) {
    super(`The file with mimeType ${mimeType} could not be decoded as an image`);
  }
}

function scaleProgress({ signal, onProgress }: MediaTransferOptions, sizeBytes: number): TransferOptions {
  return { signal, onProgress: (processedBytes) => onProgress?.(processedBytes / sizeBytes) };
}

/** iOS chooses a video's demuxer by the file extension. Image decoders read the content. */
function getFileExtension(mimeType: string): string {
  if (getMediaKind(mimeType) === 'image') return 'img';
  return mimeType === 'video/quicktime' ? 'mov' : 'mp4';
}

/** Encrypts picked files, and decrypts them for display. */
export class NoteMediaService {
  private readonly files: AttachmentFiles;
  /** By note id, in order of insertion. */
  private readonly coverCache = new Map<string, { coverId: string; preview: MediaPreview }>();

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto' | 'fileSystem' | 'media'>,
  ) {
    this.files = vault.getService(AttachmentFiles);
    vault.addCloseHandler(() => this.coverCache.clear());
    vault.store.subscribe(() => this.trimCoverCache());
  }

  /**
   * Encrypts `file` and its thumbnail, and deletes their plaintext. Call inside `AttachmentFiles.withLease`.
   * Throws `AttachmentTooLargeError` or `UnreadableImageError`.
   */
  async encryptMedia(
    noteId: string,
    file: MediaFile,
    options: MediaTransferOptions = {},
  ): Promise<EncryptedMedia> {
    const plaintextFiles = [file];
    try {
      const sizeBytes = await withFileReader(
        this.ports.fileSystem,
        file.uri,
        async (reader) => reader.sizeBytes,
      );
      if (sizeBytes > MAX_ATTACHMENT_SIZE_BYTES) throw new AttachmentTooLargeError(sizeBytes);

      const cleanFile = await this.removeMetadata(file);
      plaintextFiles.push(cleanFile);
      const thumbnailFile = await this.createThumbnailFile(cleanFile);
      if (thumbnailFile) plaintextFiles.push(thumbnailFile);

      const original = await this.encryptFile(noteId, cleanFile, options);
      const thumbnail = thumbnailFile && (await this.encryptFile(noteId, thumbnailFile));
      const { kind, mimeType, width, height } = cleanFile;
      return {
        media: {
          ...original.reference,
          kind,
          mimeType,
          width,
          height,
          thumbnail: thumbnail?.reference ?? null,
        },
        attachments: thumbnail ? [original.attachment, thumbnail.attachment] : [original.attachment],
      };
    } finally {
      await this.deletePlaintextFiles(plaintextFiles);
    }
  }

  /** For imported media. Resolves to null when the phone cannot decode it. Call inside `AttachmentFiles.withLease`. */
  async encryptThumbnail(bytes: Bytes, mimeType: string): Promise<EncryptedThumbnail | null> {
    const { fileSystem } = this.ports;
    const uri = this.createTemporaryUri(mimeType);
    const file: MediaFile = { uri, kind: getMediaKind(mimeType), mimeType, width: null, height: null };
    const plaintextFiles = [file];
    try {
      await withFileWriter(fileSystem, uri, (writer) => writer.writeBytes(bytes));
      const thumbnailFile = await this.createThumbnailFile(file);
      if (!thumbnailFile) return null;
      plaintextFiles.push(thumbnailFile);
      const encryptedFile = await withFileReader(fileSystem, thumbnailFile.uri, (reader) =>
        this.files.encryptToFile(reader),
      );
      return { ...encryptedFile, width: thumbnailFile.width, height: thumbnailFile.height };
    } finally {
      await this.deletePlaintextFiles(plaintextFiles);
    }
  }

  /** Never rejects: the next lock or launch repeats a failed deletion. */
  async deletePlaintextFiles(files: readonly { uri: string }[]): Promise<void> {
    await Promise.allSettled(files.map(({ uri }) => this.ports.fileSystem.deleteFile(uri)));
  }

  /** Decrypts into memory and returns a `data:` URI. */
  async readDataUri(
    reference: AttachmentReference,
    mimeType: string,
    options?: MediaTransferOptions,
  ): Promise<string> {
    const chunks: Bytes[] = [];
    await this.decryptAttachment(
      reference,
      { writeBytes: async (bytes) => void chunks.push(bytes) },
      options,
    );
    return `data:${mimeType};base64,${this.ports.crypto.encodeBase64(concatBytes(chunks))}`;
  }

  async readPreview(media: NoteMedia): Promise<MediaPreview> {
    const { kind, width, height, thumbnail } = media;
    if (thumbnail) return { kind, width, height, uri: await this.readDataUri(thumbnail, 'image/jpeg') };
    const sizeBytes = this.vault.store.getSummary(attachmentType, media.attachmentId)?.sizeBytes ?? 0;
    const isSmallImage = kind === 'image' && sizeBytes <= MAX_PREVIEW_SIZE_BYTES;
    return { kind, width, height, uri: isSmallImage ? await this.readDataUri(media, media.mimeType) : null };
  }

  /** Resolves to the preview of `NoteSummary.coverId`, or to null when the note has none. */
  async readCover(noteId: string): Promise<MediaPreview | null> {
    const cachedCover = this.coverCache.get(noteId);
    if (cachedCover) return cachedCover.preview;

    const { body } = await this.vault.store.getRecord(noteType, noteId);
    const media = 'content' in body ? body.content.media[0] : undefined;
    if (!media) return null;
    const preview = await this.readPreview(media);
    this.coverCache.set(noteId, { coverId: media.attachmentId, preview });
    this.trimCoverCache();
    return preview;
  }

  /** The phone's players accept only files. The caller deletes the result with `deletePlaintextFiles`. */
  async createPlaybackFile(media: NoteMedia, options?: MediaTransferOptions): Promise<string> {
    const uri = this.createTemporaryUri(media.mimeType);
    await withFileWriter(this.ports.fileSystem, uri, (writer) =>
      this.decryptAttachment(media, writer, options),
    );
    return uri;
  }

  private createTemporaryUri(mimeType: string): string {
    const { crypto, fileSystem } = this.ports;
    return fileSystem.getFileUri('temporary', `${createId(crypto)}.${getFileExtension(mimeType)}`);
  }

  /** A codec that this phone cannot decode must not prevent storing the file. */
  private createThumbnailFile(file: MediaFile): Promise<MediaFile | null> {
    return this.ports.media.createThumbnail(file, THUMBNAIL_SIZE).catch(() => null);
  }

  private async removeMetadata(file: MediaFile): Promise<MediaFile> {
    // Re-encoding would keep only the first frame of a GIF, a format without EXIF.
    if (file.kind === 'video' || file.mimeType === 'image/gif') return file;
    try {
      return await this.ports.media.reencodeImage(file);
    } catch {
      throw new UnreadableImageError(file.mimeType);
    }
  }

  private async encryptFile(noteId: string, { uri }: MediaFile, options: MediaTransferOptions = {}) {
    const { clock, crypto, fileSystem } = this.ports;
    const { key, fileName, sizeBytes } = await withFileReader(fileSystem, uri, (reader) =>
      this.files.encryptToFile(reader, scaleProgress(options, reader.sizeBytes)),
    );
    const id = createId(crypto);
    const createdAt = clock.getCurrentTimeMs();
    return {
      reference: { attachmentId: id, key },
      attachment: { id, noteId, fileName, sizeBytes, createdAt, updatedAt: createdAt },
    };
  }

  private async decryptAttachment(
    { attachmentId, key }: AttachmentReference,
    sink: ByteSink,
    options: MediaTransferOptions = {},
  ): Promise<void> {
    const { fileName, sizeBytes } = await this.vault.store.getRecord(attachmentType, attachmentId);
    await this.files.decryptFile({ fileName, key }, sink, scaleProgress(options, sizeBytes));
  }

  /** Drops the oldest covers beyond the size limit, and those that a lock or an edit has replaced. */
  private trimCoverCache(): void {
    let cacheLength = 0;
    for (const [noteId, { coverId, preview }] of [...this.coverCache].reverse()) {
      cacheLength += preview.uri?.length ?? 0;
      const isCurrent = this.vault.store.getSummary(noteType, noteId)?.coverId === coverId;
      if (!isCurrent || cacheLength > MAX_COVER_CACHE_LENGTH) this.coverCache.delete(noteId);
    }
  }
}
