import type { ClipboardPort } from '../../src/core/ports/clipboard';
import type { ClockPort } from '../../src/core/ports/clock';

export interface ClipboardStandIn extends ClipboardPort {
  /** Plays another app that copies `text`. */
  writeText(text: string): void;
}

/** Expires its content by the clock, as the iOS pasteboard does. */
export function createClipboardStandIn(clock: ClockPort): ClipboardStandIn {
  let content = { text: '', expiresAtMs: Infinity };
  return {
    writeText(text) {
      content = { text, expiresAtMs: Infinity };
    },
    async copySecret(text, clearAfterMs) {
      content = { text, expiresAtMs: clock.getMonotonicTimeMs() + clearAfterMs };
    },
    readText: async () => (clock.getMonotonicTimeMs() < content.expiresAtMs ? content.text : ''),
    async clearClipboard() {
      content = { text: '', expiresAtMs: Infinity };
    },
  };
}
