import { Editor, Extension, getSchema, Mark } from '@tiptap/core';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import { Placeholder } from '@tiptap/extensions';
import { DOMParser, DOMSerializer, type Node, type Schema } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { StarterKit } from '@tiptap/starter-kit';

import type { RichTextNode } from '../../../../core/notes/richText';
import { createBlockPatch } from '../blockPatch';
import { getEditorStatus } from './editorCommands';
import { createMediaExtension, type GetEditorProps } from './mediaNode';

/** ProseMirror counts one per character and two per block. */
const MAX_DOCUMENT_SIZE = 2_000_000;
const MAX_NESTING_DEPTH = 48;
const CURSOR_MARGIN = 32;

/** Keeps a link's address without an `<a>` element, which the WebView would follow. */
const InertLink = Mark.create({
  name: 'link',
  inclusive: false,
  addAttributes: () => ({
    href: {
      default: null,
      parseHTML: (element) => element.getAttribute('href') ?? element.dataset.href,
      renderHTML: ({ href }) => ({ 'data-href': String(href) }),
    },
  }),
  parseHTML: () => [{ tag: 'a[href]' }, { tag: 'span[data-href]' }],
  renderHTML: ({ HTMLAttributes }) => ['span', HTMLAttributes, 0],
});

/** Tiptap's own code mark excludes every other mark, which would drop an imported link around code. */
const InlineCode = Mark.create({
  name: 'code',
  code: true,
  inclusive: false,
  parseHTML: () => [{ tag: 'code' }],
  renderHTML: () => ['code', 0],
});

/** Keeps an imported secret out of the notes list and search, also after it is edited. */
const HiddenText = Mark.create({
  name: 'hidden',
  clearable: false,
  keepOnSplit: false,
  parseHTML: () => [{ tag: 'span[data-hidden]' }],
  renderHTML: () => ['span', { 'data-hidden': '' }, 0],
});

function getDepth(node: Node): number {
  return node.isTextblock
    ? 1
    : 1 + node.children.reduce((depth, child) => Math.max(depth, getDepth(child)), 0);
}

/** Refuses growth beyond the limits. A note that already exceeds them stays editable. */
function createLimitExtension(onLimitExceeded: () => void) {
  const plugin = new Plugin({
    filterTransaction({ doc, docChanged }, { doc: previousDoc }) {
      if (!docChanged) return true;
      const depth = getDepth(doc);
      const isRefused =
        doc.nodeSize > Math.max(MAX_DOCUMENT_SIZE, previousDoc.nodeSize) ||
        (depth > MAX_NESTING_DEPTH && depth > getDepth(previousDoc));
      if (isRefused) onLimitExceeded();
      return !isRefused;
    },
  });
  return Extension.create({ name: 'limits', addProseMirrorPlugins: () => [plugin] });
}

function removeEmptyText(node: RichTextNode): RichTextNode {
  const content = node.content?.filter((child) => child.type !== 'text' || child.text).map(removeEmptyText);
  return { ...node, content };
}

/** Tiptap opens an invalid document as an empty one, so imported content is first fitted to the schema. */
function repairDocument(schema: Schema, storedDocument: RichTextNode): RichTextNode {
  const node = schema.nodeFromJSON(removeEmptyText(storedDocument));
  try {
    node.check();
    return node.toJSON();
  } catch {
    const fragment = DOMSerializer.fromSchema(schema).serializeFragment(node.content);
    return DOMParser.fromSchema(schema).parse(fragment, { preserveWhitespace: 'full' }).toJSON();
  }
}

/** Pasted HTML is parsed in an inert document, and only the nodes and marks of `richText.ts` are kept. */
export function createEditor(container: HTMLElement, documentJson: string, getProps: GetEditorProps): Editor {
  const { labels } = getProps();
  const extensions = [
    // A trailing node would edit a note that was only opened.
    StarterKit.configure({ code: false, link: false, trailingNode: false, dropcursor: false }),
    InertLink,
    InlineCode,
    HiddenText,
    TaskList,
    TaskItem.configure({
      nested: true,
      a11y: { checkboxLabel: (node) => node.firstChild?.textContent || labels.body },
    }),
    Placeholder.configure({ placeholder: labels.placeholder }),
    createMediaExtension(getProps),
    createLimitExtension(() => getProps().onLimitExceeded()),
  ];

  let reportedStatusJson = '';
  function reportStatus({ editor }: { editor: Editor }) {
    const status = getEditorStatus(editor);
    if (JSON.stringify(status) === reportedStatusJson) return;
    reportedStatusJson = JSON.stringify(status);
    getProps().onStatusChange(status);
  }

  // ProseMirror nodes are immutable, so an unchanged block keeps its identity.
  let reportedBlocks: readonly Node[] = [];
  function reportEdit({ editor }: { editor: Editor }) {
    const blocks = editor.state.doc.children;
    const patch = createBlockPatch(reportedBlocks, blocks);
    reportedBlocks = blocks;
    getProps().onChange(JSON.stringify(patch));
  }

  return new Editor({
    element: container,
    extensions,
    content: repairDocument(getSchema(extensions), JSON.parse(documentJson)),
    // Pasted text is kept as it is: `a*b*c` may be a password.
    enablePasteRules: false,
    enableInputRules: ['heading', 'bulletList', 'orderedList', 'taskItem', 'blockquote'],
    editorProps: {
      scrollMargin: CURSOR_MARGIN,
      scrollThreshold: CURSOR_MARGIN,
      attributes: {
        role: 'textbox',
        dir: 'auto',
        'aria-label': labels.body,
        'aria-multiline': 'true',
        autocomplete: 'off',
        autocorrect: 'off',
        spellcheck: 'false',
        writingsuggestions: 'false',
      },
    },
    onCreate: reportStatus,
    onTransaction: reportStatus,
    onUpdate: reportEdit,
  });
}
