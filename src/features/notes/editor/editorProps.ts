import type { DOMProps } from 'expo/dom';
import type { RefObject } from 'react';

import type { MediaPreview } from '../../../core/notes/noteMediaService';
import type { ColorName } from '../../../ui/tokens';

export type EditorFormat = 'bold' | 'italic' | 'heading1' | 'heading2' | 'bulletList' | 'taskList';

export type EditorCommand =
  | { name: 'toggleFormat'; format: EditorFormat }
  | { name: 'insertMedia' | 'removeMedia'; attachmentId: string }
  | { name: 'undo' | 'redo' | 'focus' | 'blur' };

export interface EditorHandle {
  /** Undefined on the phone until the page has loaded. */
  runCommand?: (command: EditorCommand) => void;
}

export interface EditorStatus {
  activeFormats: EditorFormat[];
  canUndo: boolean;
  canRedo: boolean;
  isFocused: boolean;
  /** The web address of the link at the cursor. */
  linkUrl: string | null;
}

export type EditorLabels = Record<'body' | 'placeholder' | 'image' | 'video' | 'unavailableMedia', string>;

/** On the phone every call is an asynchronous JSON message. */
export interface EditorCallbacks {
  /** Resolves to the latest `RichTextNode` as JSON. Called again when the page reloads. */
  loadDocument: () => Promise<string>;
  /** Resolves to null when the media is missing or damaged. */
  loadPreview: (attachmentId: string) => Promise<MediaPreview | null>;
  /**
   * Receives every edit at once as a JSON `BlockPatch`, since a suspended page cannot be asked for its text.
   * The first patch of a page holds the whole document.
   */
  onChange: (patchJson: string) => void;
  /** The first call means that the document is on screen. */
  onStatusChange: (status: EditorStatus) => void;
  onOpenMedia: (attachmentId: string) => void;
  onLimitExceeded: () => void;
}

/** Every render serializes these again, so they hold no note content. */
export interface RichTextEditorProps extends EditorCallbacks {
  ref: RefObject<EditorHandle | null>;
  dom: DOMProps;
  colors: Record<ColorName, string>;
  fontScale: number;
  isRightToLeft: boolean;
  labels: EditorLabels;
}
