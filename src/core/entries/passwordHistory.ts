import type { Login } from './entry';

export const MAX_PASSWORD_HISTORY_LENGTH = 100;

export type PasswordHistory = Login['passwordHistory'];

/** Returns the history, newest first, with `password` in it once, at its latest replacement. Ignores an empty one. */
export function addToPasswordHistory(
  history: PasswordHistory,
  password: string,
  replacedAt: number,
): PasswordHistory {
  const isRecorded = history.some((item) => item.password === password && item.replacedAt >= replacedAt);
  if (password === '' || isRecorded) return history;
  const otherItems = history.filter((item) => item.password !== password);
  // The new item is never the one that the limit drops, even when the clock was set back.
  return [{ password, replacedAt }, ...otherItems.slice(0, MAX_PASSWORD_HISTORY_LENGTH - 1)].sort(
    (first, second) => second.replacedAt - first.replacedAt,
  );
}
