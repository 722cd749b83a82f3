import type { RichTextNode } from '../../notes/richText';
import { InlineContent } from './inlineContent';

export type TextBlockTemplate = Pick<RichTextNode, 'type' | 'attrs'>;

export const PARAGRAPH: TextBlockTemplate = { type: 'paragraph' };

/** `isChecked` is null for an item without a checkbox. */
export function createListItem(blocks: RichTextNode[], isChecked: boolean | null): RichTextNode {
  // The editor requires an item to start with a paragraph.
  const content = blocks[0]?.type === 'paragraph' ? blocks : [{ ...PARAGRAPH }, ...blocks];
  return isChecked === null
    ? { type: 'listItem', content }
    : { type: 'taskItem', attrs: { checked: isChecked }, content };
}

/** Collects the blocks of one container: the document, a quotation or a list item. */
export class BlockBuilder {
  readonly blocks: RichTextNode[] = [];
  inline = new InlineContent();
  textBlockTemplate = PARAGRAPH;
  /** The state of the checkbox at the start of the current line, or null when it has none. */
  private isLineChecked: boolean | null = null;
  private checkboxLineList: RichTextNode | null = null;

  /** Makes the text that follows an item of a task list. */
  startCheckboxLine(isChecked: boolean): void {
    this.finishTextBlock();
    this.isLineChecked = isChecked;
  }

  addLineBreak(): void {
    if (this.isLineChecked === null) this.inline.addLineBreak();
    else this.finishTextBlock();
  }

  addBlock(block: RichTextNode): void {
    this.finishTextBlock();
    this.blocks.push(block);
  }

  /** Ends the current paragraph or heading. One of only whitespace is dropped unless `keepsBlank`. */
  finishTextBlock(keepsBlank = false): void {
    const { inline, isLineChecked } = this;
    if (!inline.isEmpty) this.inline = new InlineContent();
    if (!inline.hasContent && !keepsBlank) return;

    const nodes = inline.getNodes();
    const content = nodes.length > 0 ? { content: nodes } : {};
    this.isLineChecked = null;
    if (isLineChecked === null) {
      this.blocks.push({ ...this.textBlockTemplate, ...content });
      return;
    }
    if (this.blocks.at(-1) !== this.checkboxLineList) {
      this.checkboxLineList = { type: 'taskList', content: [] };
      this.blocks.push(this.checkboxLineList);
    }
    this.checkboxLineList?.content?.push(createListItem([{ ...PARAGRAPH, ...content }], isLineChecked));
  }
}
