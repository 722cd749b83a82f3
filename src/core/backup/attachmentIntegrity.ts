import { CancelledError } from '../async/cancellation';
import { createYielder } from '../async/timeSlicing';
import type { Attachment } from '../attachments/attachment';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import { NONCE_LENGTH, TAG_LENGTH } from '../crypto/secretKey';
import { SEGMENT_CIPHERTEXT_LENGTH, SEGMENT_PLAINTEXT_LENGTH } from '../crypto/segmentedEncryption';
import { withFileReader } from '../files/fileAccess';
import type { Note } from '../notes/note';
import type { FileSystemPort } from '../ports/fileSystem';
import type { UnlockedVault } from '../session/unlockedVault';
import { DISCARDING_SINK } from './byteStreams';

export function getEncryptedFileSize(plaintextSizeBytes: number): number {
  const segmentCount = Math.max(1, Math.ceil(plaintextSizeBytes / SEGMENT_PLAINTEXT_LENGTH));
  return NONCE_LENGTH + plaintextSizeBytes + segmentCount * TAG_LENGTH;
}

/** Adds the file keys of a note or version to `keysByAttachmentId`. A locked body exposes none. */
export function collectFileKeys({ body }: Pick<Note, 'body'>, keysByAttachmentId: Map<string, string>): void {
  if (!('content' in body)) return;
  for (const { attachmentId, key, thumbnail } of body.content.media) {
    keysByAttachmentId.set(attachmentId, key);
    if (thumbnail) keysByAttachmentId.set(thumbnail.attachmentId, thumbnail.key);
  }
}

/** Reads the whole file. Without `key`, it can detect only a missing, unreadable or resized file. */
export async function isFileIntact(
  vault: UnlockedVault,
  fileSystem: FileSystemPort,
  { fileName, sizeBytes }: Attachment,
  key: string | undefined,
  signal: AbortSignal | undefined,
): Promise<boolean> {
  const files = vault.getService(AttachmentFiles);
  const yieldIfDue = createYielder(signal, vault.lockSignal);
  try {
    return await withFileReader(fileSystem, files.getUri(fileName), async (reader) => {
      if (reader.sizeBytes !== getEncryptedFileSize(sizeBytes)) return false;
      if (key) await files.decryptFile({ fileName, key }, DISCARDING_SINK, { signal });
      else while ((await reader.readBytes(SEGMENT_CIPHERTEXT_LENGTH)).length > 0) await yieldIfDue();
      return true;
    });
  } catch (error) {
    if (error instanceof CancelledError) throw error;
    return false;
  }
}
