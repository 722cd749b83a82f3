import { LANGUAGES } from './languages';
import english from './locales/en.json';

const PLURAL_KEY_PATTERN = /^(.+)_(zero|one|two|few|many|other)$/;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function loadTexts(language, namespace) {
  return new Map(flattenTexts(require(`./locales/${language}.json`)[namespace]));
}

/** Replaces the English plural forms of each key with the CLDR forms of `language`. */
function getExpectedKeys(englishTexts, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishTexts.keys()].flatMap((key) => {
    const [, baseKey, category] = PLURAL_KEY_PATTERN.exec(key) ?? [];
    // i18next uses a `zero` form in every language that provides one.
    return !baseKey || category === 'zero' ? key : pluralCategories.map((name) => `${baseKey}_${name}`);
  });
  return [...new Set(keys)].sort();
}

function isSingleNumberCategory(language, category) {
  const pluralRules = new Intl.PluralRules(language);
  const counts = [...Array.from({ length: 200 }, (_, index) => index + 1), 1e6, 2e6];
  return counts.filter((count) => pluralRules.select(count) === category).length <= 1;
}

function getPlaceholders(text, isCountOptional) {
  const names = Array.from(text.matchAll(/{{\s*([\w.]+)/g), ([, name]) => name);
  return [...new Set(names)].filter((name) => !(isCountOptional && name === 'count')).sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  describe.each(Object.keys(english))('%s', (namespace) => {
    const englishTexts = loadTexts('en', namespace);
    const texts = loadTexts(language, namespace);

    test('has every key and plural form, and no others', () => {
      expect([...texts.keys()].sort()).toEqual(getExpectedKeys(englishTexts, language));
    });

    test('has the placeholders of the English text', () => {
      const mismatchedKeys = [...texts].flatMap(([key, text]) => {
        const [, baseKey, category] = PLURAL_KEY_PATTERN.exec(key) ?? [];
        const isCountOptional = !!baseKey && isSingleNumberCategory(language, category);
        const placeholders = getPlaceholders(text, isCountOptional).join();
        const englishText = englishTexts.get(baseKey ? `${baseKey}_other` : key) ?? '';
        return placeholders === getPlaceholders(englishText, isCountOptional).join() ? [] : key;
      });
      expect(mismatchedKeys).toEqual([]);
    });

    test('has no empty text', () => {
      expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
    });
  });
});
