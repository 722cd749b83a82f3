import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { generatorOptionsSetting } from './options';
import { generatePassphrase, loadWordList } from './passphrase';
import { generatePassword } from './password';
import { chooseRandomItem } from './randomChoice';

const random = { getRandomBytes: (length) => randomBytes(length) };
const defaults = generatorOptionsSetting.defaultValue;
const PATTERNS = { uppercase: /[A-Z]/, lowercase: /[a-z]/, digits: /\d/, symbols: /[^A-Za-z\d]/ };

describe('chooseRandomItem', () => {
  test.each([10, 94, 7776])(
    'one pass over all samples chooses each of %i items equally often',
    (itemCount) => {
      // Descending, so that the samples which must be redrawn come first.
      let sample = 0x1_0000;
      const countdown = {
        getRandomBytes() {
          sample -= 1;
          return Uint8Array.of(sample >> 8, sample & 0xff);
        },
      };
      const items = Array.from({ length: itemCount }, (_, index) => String(index));
      const counts = new Array(itemCount).fill(0);
      while (sample > 0) counts[chooseRandomItem(items, countdown)] += 1;
      expect(new Set(counts)).toEqual(new Set([Math.floor(0x1_0000 / itemCount)]));
    },
  );

  test('rejects an empty list', () => {
    expect(() => chooseRandomItem([], random)).toThrow(RangeError);
  });
});

describe('generatePassword', () => {
  test('has the chosen length and exactly the enabled kinds of character', () => {
    const characterSets = fc
      .record({
        uppercase: fc.boolean(),
        lowercase: fc.boolean(),
        digits: fc.boolean(),
        symbols: fc.boolean(),
      })
      .filter((sets) => Object.values(sets).includes(true));
    const changes = fc.record({
      length: fc.integer({ min: 8, max: 64 }),
      avoidsLookAlikes: fc.boolean(),
      characterSets,
    });
    fc.assert(
      fc.property(changes, (options) => {
        const { value } = generatePassword({ ...defaults, ...options }, random);
        expect(value).toHaveLength(options.length);
        for (const [name, isEnabled] of Object.entries(options.characterSets))
          expect(PATTERNS[name].test(value)).toBe(isEnabled);
      }),
    );
  });

  test('avoids look-alikes', () => {
    const options = { ...defaults, length: 64, avoidsLookAlikes: true };
    const values = Array.from({ length: 50 }, () => generatePassword(options, random).value);
    expect(values.join('')).not.toMatch(/[Il1|O0o]/);
  });

  test('the default is 20 characters from a pool of 94', () => {
    expect(generatePassword(defaults, random).entropyBits).toBeCloseTo(131.09, 2);
  });

  test('returns null when every set is off', () => {
    const characterSets = { uppercase: false, lowercase: false, digits: false, symbols: false };
    expect(generatePassword({ ...defaults, characterSets }, random)).toBeNull();
  });

  test.each([3, 65, 8.5])('rejects the length %d', (length) => {
    expect(() => generatePassword({ ...defaults, length }, random)).toThrow(/length/);
  });
});

describe('generatePassphrase', () => {
  test('the word list has 7,776 distinct words that contain no separator', async () => {
    const words = await loadWordList();
    expect(words).toHaveLength(7776);
    expect(new Set(words.filter((word) => /^[a-z]+$/.test(word))).size).toBe(7776);
  });

  test('the default is six hyphenated words', async () => {
    const { value, entropyBits } = generatePassphrase(defaults, await loadWordList(), random);
    expect(value).toMatch(/^[a-z]+(-[a-z]+){5}$/);
    expect(entropyBits).toBeCloseTo(77.55, 2);
  });

  test('follows every option', async () => {
    const options = {
      ...defaults,
      wordCount: 4,
      separator: 'space',
      isCapitalized: true,
      endsWithDigit: true,
    };
    const { value, entropyBits } = generatePassphrase(options, await loadWordList(), random);
    expect(value).toMatch(/^[A-Z][a-z]+( [A-Z][a-z]+){3}\d$/);
    expect(entropyBits).toBeCloseTo(55.02, 2);
  });
});
