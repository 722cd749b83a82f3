export interface ClipboardPort {
  /** Copies `text` as sensitive. The OS clears it after `clearAfterMs`, even while the app is suspended. */
  copySecret(text: string, clearAfterMs: number): Promise<void>;
  readText(): Promise<string>;
  clearClipboard(): Promise<void>;
}
