import { t } from 'i18next';

import { changeLanguage } from '.';
import { LANGUAGES, resolveLanguage } from './languages';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['sv-SE', 'fr-CA', 'en-GB'], 'fr'],
  [['sv-SE'], 'en'],
  [[], 'en'],
])('resolves the device locales %j to %s', (preferredTags, expectedLanguage) => {
  expect(resolveLanguage(preferredTags)).toBe(expectedLanguage);
});

test.each(LANGUAGES)('loads the text of %s', async (language) => {
  await changeLanguage(language);
  expect(t('common.tabs.settings')).toBe(require(`./locales/${language}.json`).common.tabs.settings);
});

test.each([
  ['ru', 21, 'Повторите через 21 секунду'],
  ['ru', 22, 'Повторите через 22 секунды'],
  ['ru', 25, 'Повторите через 25 секунд'],
  ['ar', 2, 'أعد المحاولة بعد ثانيتين'],
])('selects the %s plural form for %i', async (language, count, expectedText) => {
  await changeLanguage(language);
  expect(t('vault.lockout.seconds', { count })).toBe(expectedText);
});
