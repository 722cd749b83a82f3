import type { Card, Identity, Login } from '../entries/entry';
import type { Note } from '../notes/note';
import type { RichTextNode } from '../notes/richText';
import type { OtpParameters } from '../otp/otpAccount';
import type { Bytes } from '../ports/crypto';

interface SourceTimestamps {
  /** Null when the source does not record it. */
  createdAt: number | null;
  updatedAt: number | null;
}

type VaultFieldName = 'id' | 'type' | 'categoryId' | 'otpAccountId' | 'createdAt' | 'updatedAt' | 'deletedAt';
type ImportedEntry<TEntry> = Omit<TEntry, VaultFieldName> &
  SourceTimestamps & { categoryName: string | null };

export type ImportedLogin = ImportedEntry<Login> & { kind: 'login'; otp: OtpParameters | null };
export type ImportedCard = ImportedEntry<Card> & { kind: 'card' };
export type ImportedIdentity = ImportedEntry<Identity> & { kind: 'identity' };
export type ImportedOtpAccount = OtpParameters & { kind: 'otpAccount' };

export interface ImportedMedia {
  /** The `attrs.attachmentId` of the `media` nodes that show this file, until the import assigns a real id. */
  sourceId: string;
  mimeType: string;
  sizeBytes: number;
  /** Decodes or inflates on demand, so one file is in memory at a time. */
  readBytes(): Promise<Bytes>;
}

export interface ImportedNote extends SourceTimestamps, Pick<Note, 'title' | 'color' | 'isPinned'> {
  kind: 'note';
  folderName: string | null;
  document: RichTextNode;
  media: ImportedMedia[];
  /** True for an item type that the app lacks, such as a Wi-Fi network, which is offered as a note. */
  isConverted: boolean;
}

export type UnsupportedReason =
  | 'passkey'
  | 'hotp'
  | 'steam'
  | 'otpType'
  | 'invalidOtp'
  | 'attachment'
  | 'attachmentTooLarge'
  | 'missingAttachment'
  | 'otpNote'
  | 'missingTransferPart'
  | 'noteTooLarge'
  | 'lockedNote'
  | 'encryptedContent'
  | 'browserAccount'
  | 'invalidRecord';

export interface UnsupportedItem {
  kind: 'unsupported';
  title: string;
  reason: UnsupportedReason;
  /** True when the item itself is imported and only this part of it, such as an attachment, is left out. */
  isPartial: boolean;
}

export type ImportedItem =
  ImportedLogin | ImportedCard | ImportedIdentity | ImportedOtpAccount | ImportedNote | UnsupportedItem;
