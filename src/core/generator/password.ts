import {
  CHARACTER_SET_NAMES,
  type GeneratedSecret,
  type GeneratorOptions,
  generatorOptionsSchema,
} from './options';
import { chooseRandomItem, type RandomSource } from './randomChoice';

export const CHARACTER_SETS = {
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  digits: '0123456789',
  symbols: '!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~',
};
const LOOK_ALIKE_PATTERN = /[Il1|O0o'"`]/g;

/** Returns null when every character set is off. Throws a `ZodError` when an option is out of range. */
export function generatePassword(options: GeneratorOptions, random: RandomSource): GeneratedSecret | null {
  const { length, characterSets, avoidsLookAlikes } = generatorOptionsSchema.parse(options);
  const enabledSets = CHARACTER_SET_NAMES.filter((name) => characterSets[name]).map((name) =>
    avoidsLookAlikes ? CHARACTER_SETS[name].replace(LOOK_ALIKE_PATTERN, '') : CHARACTER_SETS[name],
  );
  const pool = enabledSets.join('');
  if (pool === '') return null;

  // Redrawing the whole password, instead of inserting a missing class, keeps all valid passwords equally likely.
  for (;;) {
    const characters = Array.from({ length }, () => chooseRandomItem(pool, random));
    if (enabledSets.every((set) => characters.some((character) => set.includes(character))))
      return { value: characters.join(''), entropyBits: length * Math.log2(pool.length) };
  }
}
