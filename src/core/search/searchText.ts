const NON_ASCII_PATTERN = /[^\x00-\x7f]/;
/** Latin, Greek and Cyrillic accents, Arabic vowel marks and the Arabic tatweel. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f\u064b-\u065f\u0670\u0640]/g;
/** Letters that have no canonical decomposition. */
const LETTER_FOLDS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** Removes case, accents and width. The result also serves as a sort key. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter);
}

/** Joins searchable fields with a separator that no term can contain. */
export function createSearchText(fields: readonly string[]): string {
  return normalizeText(fields.filter(Boolean).join('\n'));
}

export function parseSearchTerms(query: string): string[] {
  return [...new Set(normalizeText(query).split(/\s+/))].filter(Boolean);
}

/** Keeps the items whose `searchText` contains every term, in their original order. */
export function filterByTerms<TItem extends { searchText: string }>(
  items: readonly TItem[],
  terms: readonly string[],
): readonly TItem[] {
  return terms.reduce((matches, term) => matches.filter((item) => item.searchText.includes(term)), items);
}

export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Offsets into the original text; `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

/** Returns the sorted, non-overlapping ranges of `text` that match one of `terms`. */
export function findMatchRanges(text: string, terms: readonly string[]): MatchRange[] {
  if (terms.length === 0) return [];
  let normalizedText = '';
  // sourceOffsets[i] is the offset in `text` of the character that produced normalizedText[i].
  const sourceOffsets: number[] = [];
  let sourceOffset = 0;
  for (const character of text) {
    normalizedText += normalizeText(character);
    while (sourceOffsets.length < normalizedText.length) sourceOffsets.push(sourceOffset);
    sourceOffset += character.length;
  }

  const ranges: MatchRange[] = [];
  for (const term of terms) {
    for (
      let index = normalizedText.indexOf(term);
      index >= 0;
      index = normalizedText.indexOf(term, index + term.length)
    ) {
      // A term can end inside the expansion of one character, such as the first `s` of `ß`.
      let endIndex = index + term.length;
      while (sourceOffsets[endIndex] === sourceOffsets[endIndex - 1]) endIndex += 1;
      ranges.push({ start: sourceOffsets[index] ?? 0, end: sourceOffsets[endIndex] ?? text.length });
    }
  }
  return mergeRanges(ranges);
}

function mergeRanges(ranges: MatchRange[]): MatchRange[] {
  const mergedRanges: MatchRange[] = [];
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.start <= lastRange.end) lastRange.end = Math.max(lastRange.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}
