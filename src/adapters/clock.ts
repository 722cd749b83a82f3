import { secureNotesModule } from '../../modules/secure-notes';
import type { ClockPort } from '../core/ports/clock';

export function createClockAdapter(): ClockPort {
  return {
    getCurrentTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => secureNotesModule.getMonotonicTimeMs(),
  };
}
