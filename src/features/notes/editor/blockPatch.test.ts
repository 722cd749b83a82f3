import fc from 'fast-check';

import { applyBlockPatch, createBlockPatch } from './blockPatch';

const blockList = fc.array(fc.constantFrom('a', 'b'));

test('applying a patch reproduces the next blocks', () => {
  fc.assert(
    fc.property(blockList, blockList, (previousBlocks, nextBlocks) => {
      expect(applyBlockPatch(previousBlocks, createBlockPatch(previousBlocks, nextBlocks))).toEqual(
        nextBlocks,
      );
    }),
  );
});

test('the first patch of a page replaces whatever the receiver holds', () => {
  expect(applyBlockPatch(['stale'], createBlockPatch([], ['a', 'b']))).toEqual(['a', 'b']);
});

test('a patch holds only the edited block', () => {
  expect(createBlockPatch(['a', 'b', 'c'], ['a', 'x', 'c']).blocks).toEqual(['x']);
});
