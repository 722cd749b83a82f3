import { lightFormat } from 'date-fns/lightFormat';

import { withFileWriter } from '../files/fileAccess';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { ExportJob, type ExportOptions, type OmittedItem } from './exportJob';

export const EXPORT_KINDS = ['passwords', 'codes', 'notes'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

const EXPORT_FORMATS = {
  passwords: {
    extension: 'json',
    mimeType: 'application/json',
    loadWriter: async () => (await import('./bitwardenExport')).writeBitwardenJson,
  },
  codes: {
    extension: 'txt',
    mimeType: 'text/plain',
    loadWriter: async () => (await import('./otpLinksExport')).writeOtpLinks,
  },
  notes: {
    extension: 'zip',
    mimeType: 'application/zip',
    loadWriter: async () => (await import('./markdownExport')).writeMarkdownZip,
  },
} satisfies Record<ExportKind, object>;

export interface ExportedFile {
  kind: ExportKind;
  fileName: string;
  itemCount: number;
  omittedItems: OmittedItem[];
}

/** Writes unencrypted files for other apps. They are in the `temporary` directory, which a lock clears. */
export class ExportService {
  private readonly sharedFileNames = new Set<string>();

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'documents' | 'fileSystem'>,
  ) {}

  /** The caller verifies the master password first. A failure, a cancellation or a lock deletes the file. */
  async exportItems(kind: ExportKind, options: ExportOptions): Promise<ExportedFile> {
    const { extension, loadWriter } = EXPORT_FORMATS[kind];
    const writeItems = await loadWriter();
    const fileName = `secure-notes-${kind}-${lightFormat(this.ports.clock.getCurrentTimeMs(), 'yyyy-MM-dd')}.${extension}`;
    this.sharedFileNames.delete(fileName);
    return withFileWriter(this.ports.fileSystem, this.getUri(fileName), async (writer) => {
      const job = new ExportJob(this.vault, writer, options);
      await writeItems(job);
      await job.yieldIfDue();
      return { kind, fileName, itemCount: job.itemCount, omittedItems: job.omittedItems };
    });
  }

  shareFile({ kind, fileName }: ExportedFile): Promise<void> {
    this.sharedFileNames.add(fileName);
    return this.vault.guards.autoLock.runWithSystemUi(() =>
      this.ports.documents.shareFile(this.getUri(fileName), EXPORT_FORMATS[kind].mimeType),
    );
  }

  /** A shared file stays until the lock, because the receiving app may read it after the share sheet closes. */
  async deleteUnsharedFile({ fileName }: ExportedFile): Promise<void> {
    if (!this.sharedFileNames.has(fileName)) await this.ports.fileSystem.deleteFile(this.getUri(fileName));
  }

  private getUri(fileName: string): string {
    return this.ports.fileSystem.getFileUri('temporary', fileName);
  }
}
