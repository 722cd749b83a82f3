/** The translation key of the tab that lists each kind of item. */
export const KIND_TITLE_KEYS = {
  note: 'common.tabs.notes',
  entry: 'common.tabs.passwords',
  otpAccount: 'common.tabs.authenticator',
  task: 'common.tabs.tasks',
} as const;
