import type { MatchOptions } from '@zxcvbn-ts/core';

import { createYielder } from '../async/timeSlicing';
import { loadWordList } from '../generator/passphrase';
import { matchWords, type WordList } from './wordMatcher';

export type StrengthScore = 0 | 1 | 2 | 3 | 4;

/** The estimator's cost grows faster than linearly with length; a prefix gives a lower bound on strength. */
const MAX_SCORED_LENGTH = 40;

/** The long lists go through a custom matcher, because the `dictionary` option indexes them in one blocking call. */
async function loadEstimator() {
  const yieldIfDue = createYielder();
  const { MatcherBaseClass, ZxcvbnFactory } = await import('@zxcvbn-ts/core');
  await yieldIfDue();
  const { adjacencyGraphs, rankedWords, wordSequences } = (await import('./wordLists/strength.json')).default;
  await yieldIfDue();
  const lists: WordList[] = rankedWords.map((text) => ({ name: 'ranked', lines: text.split('\n') }));
  await yieldIfDue();
  lists.push({ name: 'diceware', lines: (await loadWordList()).map((word) => `${word}\t1`).sort() });
  await yieldIfDue();

  class WordListMatching extends MatcherBaseClass {
    match({ password }: MatchOptions) {
      return matchWords(password, lists, this.options.l33tTable);
    }
  }
  // The library scores these matches by their `dictionary` pattern, so it calls neither function.
  const wordLists = { Matching: WordListMatching, scoring: () => 0, feedback: () => null };
  return new ZxcvbnFactory({ dictionary: wordSequences, graphs: adjacencyGraphs }, { wordLists });
}

let pendingEstimator: ReturnType<typeof loadEstimator> | undefined;

/** The word lists load on the first call. */
export async function estimateStrength(password: string): Promise<StrengthScore> {
  pendingEstimator ??= loadEstimator();
  return (await pendingEstimator).check(password.slice(0, MAX_SCORED_LENGTH)).score;
}
