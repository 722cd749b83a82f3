import type { OtpParameters } from './otpAccount';
import { isOtpLink, parseOtpLink } from './otpLink';
import { OtpError } from './otpParameters';
import { isTransferLink, parseTransferLink, type TransferPart } from './transferLink';

/** The parts scanned so far by link, in scanning order. A plain link counts as a batch of one part. */
export type ScanBatch = ReadonlyMap<string, TransferPart>;

export type ScanResult = { kind: 'account'; account: OtpParameters } | { kind: 'batch'; batch: ScanBatch };

export interface ScanProgress {
  scannedCount: number;
  partCount: number;
}

const SINGLE_PART: TransferPart = {
  batchId: 0,
  partIndex: 0,
  partCount: 1,
  accounts: [],
  refusedAccounts: [],
};

function parsePart(link: string): TransferPart {
  return isTransferLink(link) ? parseTransferLink(link) : { ...SINGLE_PART, accounts: [parseOtpLink(link)] };
}

function parsePartOrRefusal(link: string): TransferPart {
  try {
    return parsePart(link);
  } catch (error) {
    if (!(error instanceof OtpError)) throw error;
    return { ...SINGLE_PART, refusedAccounts: [{ title: error.title, reason: error.reason }] };
  }
}

/**
 * Reads the QR codes of one image or the lines of one paste. Throws `OtpError` when they hold no link, or a
 * single link that is unusable; an unusable link among several is listed as refused.
 */
export function readScannedTexts(batch: ScanBatch, texts: readonly string[]): ScanResult {
  const links = texts.filter((text) => isOtpLink(text) || isTransferLink(text));
  const [firstLink] = links;
  if (!firstLink) throw new OtpError('invalidOtp', 'texts holds no otpauth or otpauth-migration link');

  const isSingleLink = links.length === 1;
  if (isSingleLink && batch.size === 0 && isOtpLink(firstLink)) {
    return { kind: 'account', account: parseOtpLink(firstLink) };
  }
  const nextBatch = new Map(batch);
  for (const link of links) nextBatch.set(link, isSingleLink ? parsePart(link) : parsePartOrRefusal(link));
  return { kind: 'batch', batch: nextBatch };
}

/** Returns the progress of the most recent transfer that still lacks a part, or null when none does. */
export function getScanProgress(batch: ScanBatch): ScanProgress | null {
  const transfers = new Map<string, { partCount: number; partIndexes: Set<number> }>();
  for (const { batchId, partCount, partIndex } of batch.values()) {
    const key = `${batchId}/${partCount}`;
    const transfer = transfers.get(key) ?? { partCount, partIndexes: new Set() };
    transfer.partIndexes.add(partIndex);
    transfers.set(key, transfer);
  }
  const incomplete = [...transfers.values()].findLast(
    ({ partCount, partIndexes }) => partIndexes.size < partCount,
  );
  return incomplete ? { scannedCount: incomplete.partIndexes.size, partCount: incomplete.partCount } : null;
}

/** Joins the parts in the order of the source app, whatever the scanning order was. */
export function mergeScanBatch(batch: ScanBatch): Pick<TransferPart, 'accounts' | 'refusedAccounts'> {
  const parts = [...batch.values()].sort(
    (first, second) => first.batchId - second.batchId || first.partIndex - second.partIndex,
  );
  return {
    accounts: parts.flatMap((part) => part.accounts),
    refusedAccounts: parts.flatMap((part) => part.refusedAccounts),
  };
}
