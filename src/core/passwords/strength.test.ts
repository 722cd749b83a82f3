import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import * as common from '@zxcvbn-ts/language-common';
import * as english from '@zxcvbn-ts/language-en';
import fc from 'fast-check';

import { estimateStrength } from './strength';

test.each(['password', 'P@ssw0rd1', 'qwertyuiop'])(
  'scores the guessable password %s at most 1',
  async (password) => {
    expect(await estimateStrength(password)).toBeLessThanOrEqual(1);
  },
);

test.each(['tK7#vq2Rm!xW9pLd', 'gravel-mosaic-tundra-violin'])('scores %s 4', async (password) => {
  expect(await estimateStrength(password)).toBe(4);
});

test('scores a very long password by its prefix', async () => {
  expect(await estimateStrength(`${'a'.repeat(100_000)}tK7#vq2Rm!xW9pLd`)).toBe(0);
});

test('agrees with zxcvbn-ts on its own dictionaries', () => {
  const dictionary = { ...common.dictionary, ...english.dictionary };
  const reference = new ZxcvbnFactory({ dictionary, graphs: common.adjacencyGraphs });
  const substituteLetters = (word) =>
    word.replace(/[aeilmostw]/g, (letter, index) => {
      const substitutions = reference.options.l33tTable[letter];
      return substitutions[index % (substitutions.length + 1)] ?? letter;
    });
  const words = fc.oneof(
    ...Object.values(dictionary)
      .filter((list) => list.length > 1000)
      .map((list) => fc.noBias(fc.nat(list.length - 1)).map((index) => list[index])),
    fc.constantFrom('one', 'two', 'three', 'monday', 'tuesday', 'Ünïcödé', 'İ', '😀', '\t'),
    fc.string({ maxLength: 4 }),
  );
  const transforms = fc.constantFrom(
    (word) => word,
    (word) => word.replace(/^./, (letter) => letter.toUpperCase()),
    (word) => [...word].reverse().join(''),
    (word) => word + word,
    substituteLetters,
  );
  const parts = fc.tuple(words, transforms).map(([word, transform]) => transform(word));
  const passwords = fc.array(parts, { minLength: 1, maxLength: 3 }).map((list) => list.join('').slice(0, 40));
  return fc.assert(
    fc.asyncProperty(passwords, async (password) => {
      expect(await estimateStrength(password)).toBe(reference.check(password).score);
    }),
    { numRuns: 500 },
  );
});
