/** Replaces the top-level blocks between a kept start and a kept end. */
export interface BlockPatch<TBlock> {
  keptStartCount: number;
  blocks: TBlock[];
  keptEndCount: number;
}

/** Compares blocks by identity. With no `previousBlocks`, the patch replaces any list. */
export function createBlockPatch<TBlock>(
  previousBlocks: readonly TBlock[],
  nextBlocks: readonly TBlock[],
): BlockPatch<TBlock> {
  const maxKeptCount = Math.min(previousBlocks.length, nextBlocks.length);
  let keptStartCount = 0;
  while (keptStartCount < maxKeptCount && previousBlocks[keptStartCount] === nextBlocks[keptStartCount]) {
    keptStartCount += 1;
  }
  let keptEndCount = 0;
  while (
    keptStartCount + keptEndCount < maxKeptCount &&
    previousBlocks.at(-1 - keptEndCount) === nextBlocks.at(-1 - keptEndCount)
  ) {
    keptEndCount += 1;
  }
  return {
    keptStartCount,
    blocks: nextBlocks.slice(keptStartCount, nextBlocks.length - keptEndCount),
    keptEndCount,
  };
}

export function applyBlockPatch<TBlock>(
  previousBlocks: readonly TBlock[],
  { keptStartCount, blocks, keptEndCount }: BlockPatch<TBlock>,
): TBlock[] {
  return previousBlocks
    .slice(0, keptStartCount)
    .concat(blocks, previousBlocks.slice(previousBlocks.length - keptEndCount));
}
