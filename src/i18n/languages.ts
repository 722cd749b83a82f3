/** Each language under its own name, keyed by BCP 47 tag. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  'pt-BR': 'Português (Brasil)',
  ru: 'Русский',
  ar: 'العربية',
  hi: 'हिन्दी',
  ja: '日本語',
  'zh-Hans': '简体中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function getPrimarySubtag(languageTag: string): string {
  return languageTag.toLowerCase().split(/[-_]/)[0] ?? '';
}

/** Returns the first supported language among `preferredTags`, or English. */
export function resolveLanguage(preferredTags: readonly string[]): Language {
  for (const tag of preferredTags) {
    const language = LANGUAGES.find((candidate) => getPrimarySubtag(candidate) === getPrimarySubtag(tag));
    if (language) return language;
  }
  return 'en';
}

export function isRightToLeftLanguage(language: string): boolean {
  return language === 'ar';
}

/** The bundled fonts cover Latin, Greek and Cyrillic only. */
export function needsSystemFont(language: string): boolean {
  return ['ar', 'hi', 'ja', 'zh-Hans'].includes(language);
}
