import type { DictionaryMatch, L33tMatch } from '@zxcvbn-ts/core';

import { compareText } from '../search/searchText';
import { findInsertionIndex } from '../storage/sortedList';

/** For each letter, the character sequences that can stand for it. */
type SubstitutionTable = Record<string, string[]>;

/** One way to read the password at an index: `substitution` is the typed text, and `letter` its meaning. */
interface Reading {
  letter: string;
  substitution: string;
}

export interface WordList {
  /** zxcvbn-ts scores a list named `diceware` by its size, and any other by rank. */
  name: string;
  /** `word<TAB>rank`, sorted by code unit. */
  lines: readonly string[];
}

/** Returns null when no word starts with `prefix`. `rank` is null when `prefix` is not itself a word. */
function lookUpPrefix({ lines }: WordList, prefix: string): { rank: number | null } | null {
  const line = lines[findInsertionIndex(lines, prefix, compareText)];
  if (!line?.startsWith(prefix)) return null;
  return { rank: line[prefix.length] === '\t' ? Number(line.slice(prefix.length + 1)) : null };
}

/** Lower-cases one code unit at a time, so that indexes stay those of `password`. */
function listReadings(password: string, substitutionTable: SubstitutionTable): Reading[][] {
  const characters = password.split('').map((character) => character.toLowerCase().charAt(0));
  const readingsByIndex = characters.map((letter): Reading[] => [{ letter, substitution: letter }]);
  const text = characters.join('');
  for (const [letter, substitutions] of Object.entries(substitutionTable)) {
    for (const substitution of substitutions) {
      for (
        let index = text.indexOf(substitution);
        index >= 0;
        index = text.indexOf(substitution, index + 1)
      ) {
        readingsByIndex[index]?.push({ letter, substitution });
      }
    }
  }
  return readingsByIndex;
}

function findWords(password: string, lists: readonly WordList[], substitutionTable: SubstitutionTable) {
  const readingsByIndex = listReadings(password, substitutionTable);
  const matches: L33tMatch[] = [];

  /** `prefix` is what the characters from `startIndex` to before `index` mean under `subs`. */
  function extendPrefix(list: WordList, startIndex: number, index: number, prefix: string, subs: Reading[]) {
    for (const reading of readingsByIndex[index] ?? []) {
      const matchedWord = prefix + reading.letter;
      const result = lookUpPrefix(list, matchedWord);
      if (!result) continue;
      const endIndex = index + reading.substitution.length;
      const isNewSubstitution =
        reading.letter !== reading.substitution &&
        !subs.some(
          ({ letter, substitution }) => letter === reading.letter && substitution === reading.substitution,
        );
      const nextSubs = isNewSubstitution ? [...subs, reading] : subs;
      const l33t = nextSubs.length > 0;
      // A single substituted character, such as 4 for "a", is no word.
      if (result.rank !== null && !(l33t && endIndex - startIndex === 1)) {
        matches.push({
          pattern: 'dictionary',
          i: startIndex,
          j: endIndex - 1,
          token: password.slice(startIndex, endIndex),
          matchedWord,
          rank: result.rank,
          dictionaryName: list.name,
          reversed: false,
          l33t,
          subs: nextSubs,
          subDisplay: '',
        });
      }
      extendPrefix(list, startIndex, endIndex, matchedWord, nextSubs);
    }
  }

  for (const list of lists) {
    for (let index = 0; index < password.length; index += 1) extendPrefix(list, index, index, '', []);
  }
  return matches;
}

function reverseText(text: string): string {
  return [...text].reverse().join('');
}

/** The dictionary matches of zxcvbn-ts: words of `lists` as written, with substitutions, or backwards. */
export function matchWords(
  password: string,
  lists: readonly WordList[],
  substitutionTable: SubstitutionTable,
): DictionaryMatch[] {
  const lastIndex = password.length - 1;
  const reversedMatches = findWords(reverseText(password), lists, {}).map((match) => ({
    ...match,
    i: lastIndex - match.j,
    j: lastIndex - match.i,
    token: reverseText(match.token),
    reversed: true,
  }));
  return [...findWords(password, lists, substitutionTable), ...reversedMatches];
}
