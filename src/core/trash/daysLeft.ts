import { millisecondsInDay } from 'date-fns/constants';

import { TRASH_RETENTION_MS } from './trashService';

/** Whole days until an item expires, rounded up. It stays within the retention period when the clock was set back. */
export function getDaysLeft(deletedAt: number, currentTimeMs: number): number {
  const elapsedMs = Math.max(currentTimeMs - deletedAt, 0);
  return Math.max(Math.ceil((TRASH_RETENTION_MS - elapsedMs) / millisecondsInDay), 0);
}
