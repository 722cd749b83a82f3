import { Parser } from 'htmlparser2';

import type { YieldIfDue } from '../async/timeSlicing';
import { assertWithinLimit } from './limits';

const CHUNK_LENGTH = 32 * 1024;

export interface MarkupElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: MarkupNode[];
}

export type MarkupNode = MarkupElement | string;

/**
 * Returns a nameless element that holds the top-level nodes. No DTD or custom entity is resolved.
 * Throws `ImportError` past the nesting limit, so callers may recurse over the result.
 */
export async function parseMarkup(
  text: string,
  language: 'xml' | 'html',
  yieldIfDue: YieldIfDue,
): Promise<MarkupElement> {
  const root: MarkupElement = { name: '', attributes: {}, children: [] };
  const openElements: MarkupElement[] = [];
  const getSiblings = () => (openElements.at(-1) ?? root).children;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const element = { name, attributes, children: [] };
        getSiblings().push(element);
        assertWithinLimit('nestingDepth', openElements.push(element));
      },
      onclosetag: () => openElements.pop(),
      ontext(data) {
        const siblings = getSiblings();
        if (typeof siblings.at(-1) === 'string') siblings[siblings.length - 1] += data;
        else siblings.push(data);
      },
    },
    { xmlMode: language === 'xml', recognizeSelfClosing: true, recognizeCDATA: true },
  );
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
    await yieldIfDue();
  }
  parser.end();
  return root;
}

export function findChildren(parent: MarkupElement | undefined, name: string): MarkupElement[] {
  return (parent?.children ?? []).filter(
    (child): child is MarkupElement => typeof child === 'object' && child.name === name,
  );
}

/** Follows `path`, taking the first child of each name. */
export function findElement(parent: MarkupElement | undefined, ...path: string[]): MarkupElement | undefined {
  return path.reduce((element, name) => findChildren(element, name)[0], parent);
}

/** Returns the text directly inside the element at `path`, or an empty string when it is missing. */
export function getText(parent: MarkupElement | undefined, ...path: string[]): string {
  return (findElement(parent, ...path)?.children ?? []).filter((child) => typeof child === 'string').join('');
}
