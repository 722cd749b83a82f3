import type { CryptoPort } from '../ports/crypto';

export type RandomSource = Pick<CryptoPort, 'getRandomBytes'>;

const SAMPLE_RANGE = 0x1_0000;

/** Chooses uniformly. Samples above the last whole multiple of the length are redrawn, which avoids modulo bias. */
export function chooseRandomItem(items: ArrayLike<string>, random: RandomSource): string {
  if (items.length < 1 || items.length > SAMPLE_RANGE)
    throw new RangeError(`items.length must be between 1 and ${SAMPLE_RANGE}, got ${items.length}`);
  const sampleLimit = SAMPLE_RANGE - (SAMPLE_RANGE % items.length);
  for (;;) {
    const [highByte = 0, lowByte = 0] = random.getRandomBytes(2);
    const sample = highByte * 0x100 + lowByte;
    if (sample < sampleLimit) return items[sample % items.length] as string;
  }
}
