import type { ImportFormat } from '../../core/import/importer';

/** `id` selects the "how to export" text. A source without a `name` has a translated one. */
export const SOURCE_GROUPS = [
  {
    id: 'passwords',
    sources: [
      { id: 'bitwarden', name: 'Bitwarden', url: 'bitwarden.com' },
      { id: 'onePassword', name: '1Password', url: '1password.com' },
      { id: 'chrome', name: 'Chrome', url: 'google.com' },
      { id: 'apple', name: 'Apple Passwords', url: 'apple.com' },
      { id: 'protonPass', name: 'Proton Pass', url: 'proton.me' },
      { id: 'keePass', name: 'KeePass, KeePassXC', url: 'keepassxc.org' },
      { id: 'lastPass', name: 'LastPass', url: 'lastpass.com' },
      { id: 'dashlane', name: 'Dashlane', url: 'dashlane.com' },
      { id: 'nordPass', name: 'NordPass', url: 'nordpass.com' },
      { id: 'firefox', name: 'Firefox', url: 'firefox.com' },
      { id: 'csv' },
    ],
  },
  {
    id: 'codes',
    sources: [
      { id: 'googleAuthenticator', name: 'Google Authenticator', url: 'google.com' },
      { id: 'aegis', name: 'Aegis', url: 'getaegis.app' },
      { id: 'twoFas', name: '2FAS', url: '2fas.com' },
      { id: 'ente', name: 'Ente Auth', url: 'ente.io' },
      { id: 'andOtp', name: 'andOTP', url: '' },
    ],
  },
  {
    id: 'notes',
    sources: [
      { id: 'keep', name: 'Google Keep', url: 'keep.google.com' },
      { id: 'evernote', name: 'Evernote', url: 'evernote.com' },
      { id: 'markdown' },
    ],
  },
] as const;

export type Source = (typeof SOURCE_GROUPS)[number]['sources'][number];

/** Product and format names, which are not translated. */
export const FORMAT_NAMES: Record<ImportFormat, string> = {
  'bitwarden-json': 'Bitwarden',
  'bitwarden-csv': 'Bitwarden',
  '1password-1pux': '1Password',
  '1password-csv': '1Password',
  'proton-pass': 'Proton Pass',
  'proton-pass-csv': 'Proton Pass',
  'chrome-csv': 'Chrome',
  'firefox-csv': 'Firefox',
  'apple-passwords-csv': 'Apple Passwords',
  'safari-zip': 'Safari',
  'lastpass-csv': 'LastPass',
  'keepass-csv': 'KeePass',
  'keepassxc-csv': 'KeePassXC',
  'dashlane-csv': 'Dashlane',
  'dashlane-zip': 'Dashlane',
  'nordpass-csv': 'NordPass',
  'generic-csv': 'CSV',
  'keepass-kdbx': 'KeePass',
  aegis: 'Aegis',
  '2fas': '2FAS',
  andotp: 'andOTP',
  'otp-links': 'otpauth',
  'google-keep': 'Google Keep',
  'evernote-enex': 'Evernote',
  markdown: 'Markdown',
};
