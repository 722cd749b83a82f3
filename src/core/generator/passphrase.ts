import { type GeneratedSecret, type GeneratorOptions, generatorOptionsSchema } from './options';
import { CHARACTER_SETS } from './password';
import { chooseRandomItem, type RandomSource } from './randomChoice';

const SEPARATORS = { hyphen: '-', space: ' ', period: '.', underscore: '_' };

/** The Electronic Frontier Foundation's 7,776-word list (CC BY 4.0), in the version that zxcvbn-ts ships. */
export async function loadWordList(): Promise<readonly string[]> {
  return (await import('../passwords/wordLists/passphrase.json')).default.words;
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Throws a `ZodError` when an option is out of range. */
export function generatePassphrase(
  options: GeneratorOptions,
  wordList: readonly string[],
  random: RandomSource,
): GeneratedSecret {
  const { wordCount, separator, isCapitalized, endsWithDigit } = generatorOptionsSchema.parse(options);
  const words = Array.from({ length: wordCount }, () => chooseRandomItem(wordList, random));
  const phrase = (isCapitalized ? words.map(capitalizeWord) : words).join(SEPARATORS[separator]);
  const entropyBits = wordCount * Math.log2(wordList.length);
  if (!endsWithDigit) return { value: phrase, entropyBits };
  const { digits } = CHARACTER_SETS;
  return {
    value: phrase + chooseRandomItem(digits, random),
    entropyBits: entropyBits + Math.log2(digits.length),
  };
}
