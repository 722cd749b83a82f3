import fc from 'fast-check';

import { createSearchText, filterByTerms, findMatchRanges, parseSearchTerms } from './searchText';

function isMatch(query, ...fields) {
  return filterByTerms([{ searchText: createSearchText(fields) }], parseSearchTerms(query)).length === 1;
}

function getMatchedTexts(query, text) {
  return findMatchRanges(text, parseSearchTerms(query)).map(({ start, end }) => text.slice(start, end));
}

describe('matching', () => {
  test.each([
    ['electricite', 'Électricité'],
    ['ÉLECTRICITÉ', 'electricite'],
    ['izmir', 'İzmir Işık'],
    ['ışık', 'İzmir Işık'],
    ['密码 银行', '我的银行卡密码'],
    ['密码\u3000银行', '我的银行卡密码'],
    ['strasse', 'Straße'],
    ['ΟΔΟΣ', 'οδός'],
    ['ещё', 'ЕЩЕ'],
    ['احمد', 'أَحْمَد'],
    ['パス', 'ﾊﾟｽﾜｰﾄﾞ'],
    ["l'eau", 'L’eau'],
    ['c++ (1)', 'C++ (1)'],
  ])('%s finds %s', (query, text) => {
    expect(isMatch(query, text)).toBe(true);
  });

  test('requires every term', () => {
    expect(isMatch('bank card', 'Bank account')).toBe(false);
  });

  test('finds terms in different fields', () => {
    expect(isMatch('mail work', 'Work', 'mail@example.com')).toBe(true);
  });

  test('does not match one term across two fields', () => {
    expect(isMatch('workmail', 'Work', 'mail')).toBe(false);
  });

  test('treats regular expression syntax as text', () => {
    expect(isMatch('.*', 'Bank')).toBe(false);
  });

  test('keeps Devanagari vowel signs distinct', () => {
    expect(isMatch('काम', 'कम')).toBe(false);
  });

  test('parses a repeated term once', () => {
    expect(parseSearchTerms(' Bank  bank BANK ')).toEqual(['bank']);
  });

  test('finds any text by itself', () => {
    fc.assert(fc.property(fc.string({ unit: 'grapheme' }), (text) => isMatch(text, text)));
  });
});

describe('findMatchRanges', () => {
  test.each([
    ['electricite', 'Mon Électricité', ['Électricité']],
    ['cafe', 'Cafe\u0301 noir', ['Cafe\u0301']],
    ['ışık', 'İzmir Işık', ['Işık']],
    ['密码 银行', '我的银行卡密码', ['银行', '密码']],
    ['stras', 'Straße', ['Straß']],
    ['bank', '🏦 Bank', ['Bank']],
    ['abc bcd', 'abcde', ['abcd']],
    ['', 'Bank', []],
  ])('locates "%s" in %s', (query, text, expectedTexts) => {
    expect(getMatchedTexts(query, text)).toEqual(expectedTexts);
  });

  test('returns ordered, disjoint ranges of whole characters', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom('s', 'ß', 'é', 'e', '\u0301', '𝐬', '🄪', '〔', ' '),
    });
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (text, query) => {
        let previousEnd = -1;
        for (const { start, end } of findMatchRanges(text, parseSearchTerms(query))) {
          expect(start).toBeGreaterThan(previousEnd);
          expect(end).toBeGreaterThan(start);
          expect(text.slice(start, end).isWellFormed()).toBe(true);
          previousEnd = end;
        }
      }),
    );
  });
});
