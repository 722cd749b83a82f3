import { z } from 'zod';

import type { StrengthScore } from '../passwords/strength';
import { defineSetting } from '../storage/settings';

export const LENGTH_RANGE = { min: 8, max: 64 };
export const WORD_COUNT_RANGE = { min: 4, max: 12 };
export const CHARACTER_SET_NAMES = ['uppercase', 'lowercase', 'digits', 'symbols'] as const;
export const SEPARATOR_NAMES = ['hyphen', 'space', 'period', 'underscore'] as const;

export const generatorOptionsSchema = z.object({
  mode: z.enum(['password', 'passphrase']),
  length: z.int().min(LENGTH_RANGE.min).max(LENGTH_RANGE.max),
  characterSets: z.record(z.enum(CHARACTER_SET_NAMES), z.boolean()),
  avoidsLookAlikes: z.boolean(),
  wordCount: z.int().min(WORD_COUNT_RANGE.min).max(WORD_COUNT_RANGE.max),
  separator: z.enum(SEPARATOR_NAMES),
  isCapitalized: z.boolean(),
  endsWithDigit: z.boolean(),
});

export type GeneratorOptions = z.infer<typeof generatorOptionsSchema>;

export const generatorOptionsSetting = defineSetting('generatorOptions', generatorOptionsSchema, {
  mode: 'password',
  length: 20,
  characterSets: { uppercase: true, lowercase: true, digits: true, symbols: true },
  avoidsLookAlikes: false,
  wordCount: 6,
  separator: 'hyphen',
  isCapitalized: false,
  endsWithDigit: false,
});

export interface GeneratedSecret {
  value: string;
  entropyBits: number;
}

export function rateEntropy(entropyBits: number): StrengthScore {
  if (entropyBits >= 75) return 4;
  if (entropyBits >= 60) return 3;
  return entropyBits >= 45 ? 2 : 1;
}
