import type { ChainedCommands, Editor } from '@tiptap/core';

import type { EditorCommand, EditorFormat, EditorStatus } from '../editorProps';

interface FormatDefinition {
  typeName: string;
  attributes?: Record<string, number>;
  toggle: (chain: ChainedCommands) => ChainedCommands;
}

const FORMATS: Record<EditorFormat, FormatDefinition> = {
  bold: { typeName: 'bold', toggle: (chain) => chain.toggleBold() },
  italic: { typeName: 'italic', toggle: (chain) => chain.toggleItalic() },
  heading1: {
    typeName: 'heading',
    attributes: { level: 1 },
    toggle: (chain) => chain.toggleHeading({ level: 1 }),
  },
  heading2: {
    typeName: 'heading',
    attributes: { level: 2 },
    toggle: (chain) => chain.toggleHeading({ level: 2 }),
  },
  bulletList: { typeName: 'bulletList', toggle: (chain) => chain.toggleBulletList() },
  taskList: { typeName: 'taskList', toggle: (chain) => chain.toggleTaskList() },
};

export function getEditorStatus(editor: Editor): EditorStatus {
  const href = String(editor.getAttributes('link').href);
  return {
    activeFormats: (Object.keys(FORMATS) as EditorFormat[]).filter((format) =>
      editor.isActive(FORMATS[format].typeName, FORMATS[format].attributes),
    ),
    canUndo: editor.can().undo(),
    canRedo: editor.can().redo(),
    isFocused: editor.isFocused,
    linkUrl: /^https?:\/\//i.test(href) ? href : null,
  };
}

function findMediaPosition(editor: Editor, attachmentId: string): number | undefined {
  let mediaPosition: number | undefined;
  editor.state.doc.descendants((node, position) => {
    if (node.attrs.attachmentId === attachmentId) mediaPosition ??= position;
    return !node.isTextblock;
  });
  return mediaPosition;
}

/** Inserts after the top-level block of the cursor, so that no selected text is replaced. */
function insertMedia(editor: Editor, attachmentId: string): void {
  // A page that was reloaded during the pick has received the node with its document.
  if (findMediaPosition(editor, attachmentId) !== undefined) return;
  const { $to } = editor.state.selection;
  const isInEmptyBlock = $to.depth === 1 && $to.parent.content.size === 0;
  const to = $to.depth === 0 ? $to.pos : $to.after(1);
  const from = isInEmptyBlock ? $to.before(1) : to;
  editor
    .chain()
    .insertContentAt({ from, to }, [{ type: 'media', attrs: { attachmentId } }, { type: 'paragraph' }])
    .scrollIntoView()
    .run();
}

export function runEditorCommand(editor: Editor, command: EditorCommand): void {
  switch (command.name) {
    case 'toggleFormat':
      // Tiptap's own `focus` waits for a frame, in which a keystroke would be lost.
      editor.view.focus();
      FORMATS[command.format].toggle(editor.chain()).run();
      break;
    case 'insertMedia':
      insertMedia(editor, command.attachmentId);
      break;
    case 'removeMedia': {
      const position = findMediaPosition(editor, command.attachmentId);
      if (position !== undefined) editor.commands.deleteRange({ from: position, to: position + 1 });
      break;
    }
    case 'undo':
    case 'redo':
      editor.commands[command.name]();
      break;
    case 'focus':
      editor.view.focus();
      break;
    case 'blur':
      editor.view.dom.blur();
      break;
  }
}
