import { z } from 'zod';

import { isOtpLink, parseOtpLink, parseOtpLinkQuery } from '../../otp/otpLink';
import { OtpError } from '../../otp/otpParameters';
import { isTransferLink, parseTransferLink, type TransferPart } from '../../otp/transferLink';
import type { ImportedItem } from '../importedItem';
import type { Importer } from '../importer';
import { ImportError } from '../importError';
import type { InputFile } from '../inputFile';
import { createUnsupported } from '../itemBuilders';
import { assertWithinLimit } from '../limits';
import { convertAccount, formatRecordNumber } from './accountRecords';

const enteDisplaySchema = z.object({ trashed: z.boolean().nullish(), note: z.string().nullish() });

/** Without blank lines and `#` comments. Older Ente Auth versions separate links with commas. */
function listLines(text: string): string[] {
  return text
    .split(/[\r\n]+|,(?=otpauth:)/i)
    .map((line) => line.trim().replace(/^"(.*)"$/, '$1'))
    .filter((line) => line !== '' && !line.startsWith('#'));
}

function isEncryptedEnteExport(file: InputFile): boolean {
  return file.hasJsonKeys('kdfParams', 'encryptedData');
}

/** Ente Auth adds its own state to each link as JSON. */
function readEnteDisplay(link: string): z.infer<typeof enteDisplaySchema> {
  try {
    return enteDisplaySchema.parse(JSON.parse(parseOtpLinkQuery(link).get('codedisplay') ?? '{}'));
  } catch {
    return {};
  }
}

function convertOtpLink(link: string): ImportedItem[] {
  const { trashed, note } = readEnteDisplay(link);
  return trashed ? [] : convertAccount(() => parseOtpLink(link, { isImport: true }), note);
}

/** Tracks the parts of Google Authenticator transfers, which may come in any order and more than once. */
class TransferBatches {
  private readonly links = new Set<string>();
  private readonly batches = new Map<number, { partCount: number; partIndexes: Set<number> }>();

  convertLink(link: string, lineIndex: number): ImportedItem[] {
    if (this.links.has(link)) return [];
    this.links.add(link);
    try {
      return this.convertPart(parseTransferLink(link));
    } catch (error) {
      if (!(error instanceof OtpError)) throw error;
      return [createUnsupported(formatRecordNumber(lineIndex), error.reason)];
    }
  }

  /** Each is titled with its position, such as "2/3". */
  listMissingParts(): ImportedItem[] {
    const batches = [...this.batches.values()];
    assertWithinLimit(
      'itemCount',
      batches.reduce((count, { partCount }) => count + partCount, 0),
    );
    return batches.flatMap(({ partCount, partIndexes }) =>
      Array.from({ length: partCount }, (_, index) => index)
        .filter((index) => !partIndexes.has(index))
        .map((index) => createUnsupported(`${index + 1}/${partCount}`, 'missingTransferPart')),
    );
  }

  private convertPart({
    batchId,
    partIndex,
    partCount,
    accounts,
    refusedAccounts,
  }: TransferPart): ImportedItem[] {
    const batch = this.batches.get(batchId) ?? { partCount, partIndexes: new Set() };
    this.batches.set(batchId, batch);
    batch.partIndexes.add(partIndex);
    return [
      ...accounts.map((account): ImportedItem => ({ kind: 'otpAccount', ...account })),
      ...refusedAccounts.map(({ title, reason }) => createUnsupported(title, reason)),
    ];
  }
}

/** One `otpauth://` or `otpauth-migration://` link per line, which is also Ente Auth's plain export. */
export const otpLinksImporter: Importer = {
  format: 'otp-links',

  detectFile(file) {
    const text = file.getText() ?? '';
    if (!/otpauth/i.test(text)) return isEncryptedEnteExport(file);
    // A text that only mentions a link is a note.
    const lines = listLines(text);
    const linkCount = lines.filter((line) => isOtpLink(line) || isTransferLink(line)).length;
    return linkCount > 0 && linkCount * 2 >= lines.length;
  },

  async readItems(file, { yieldIfDue }) {
    if (isEncryptedEnteExport(file)) {
      throw new ImportError('unsupportedEncryption', 'an Ente Auth export must be plain text');
    }
    const lines = listLines(file.requireText());
    assertWithinLimit('itemCount', lines.length);
    const batches = new TransferBatches();
    const items: ImportedItem[] = [];
    for (const [index, line] of lines.entries()) {
      if (isTransferLink(line)) items.push(...batches.convertLink(line, index));
      else if (isOtpLink(line)) items.push(...convertOtpLink(line));
      else
        items.push(
          createUnsupported(formatRecordNumber(index), /^steam:/i.test(line) ? 'steam' : 'invalidRecord'),
        );
      await yieldIfDue();
    }
    return [...items, ...batches.listMissingParts()];
  },
};
