import { ImportError, type RefusalReason } from './importError';

const MIB = 1024 * 1024;

export const IMPORT_LIMITS = {
  /** Of all files picked together. */
  fileSizeBytes: { maximum: 256 * MIB, reason: 'fileTooLarge' },
  unzippedSizeBytes: { maximum: 512 * MIB, reason: 'unzippedTooLarge' },
  /** Items of one import, and entries of one zip file. */
  itemCount: { maximum: 100_000, reason: 'tooManyItems' },
  nestingDepth: { maximum: 100, reason: 'nestingTooDeep' },
  pbkdf2IterationCount: { maximum: 10_000_000, reason: 'kdfTooExpensive' },
  aesKdfRoundCount: { maximum: 300_000_000, reason: 'kdfTooExpensive' },
  kdfMemoryKib: { maximum: 1024 * 1024, reason: 'kdfTooExpensive' },
  kdfParallelism: { maximum: 64, reason: 'kdfTooExpensive' },
  /** Memory multiplied by the number of passes over it. */
  kdfWorkKib: { maximum: 16 * 1024 * 1024, reason: 'kdfTooExpensive' },
} as const satisfies Record<string, { maximum: number; reason: RefusalReason }>;

export function assertWithinLimit(limitName: keyof typeof IMPORT_LIMITS, value: number): void {
  const { maximum, reason } = IMPORT_LIMITS[limitName];
  if (value > maximum) throw new ImportError(reason, `${limitName} must be at most ${maximum}, got ${value}`);
}

export function assertMemoryHardKdfCost(cost: {
  memoryKib: number;
  iterationCount: number;
  parallelism: number;
}): void {
  assertWithinLimit('kdfMemoryKib', cost.memoryKib);
  assertWithinLimit('kdfParallelism', cost.parallelism);
  assertWithinLimit('kdfWorkKib', cost.memoryKib * cost.iterationCount);
}
