import { Node } from '@tiptap/core';

import type { MediaPreview } from '../../../../core/notes/noteMediaService';
import type { RichTextEditorProps } from '../editorProps';

export type GetEditorProps = () => Omit<RichTextEditorProps, 'ref'>;

function showPreview(element: HTMLElement, preview: MediaPreview | null, getProps: GetEditorProps): void {
  const label = getProps().labels[preview?.kind ?? 'unavailableMedia'];
  element.setAttribute('aria-label', label);
  element.dataset.kind = preview?.kind;
  if (!preview?.uri) {
    element.textContent = preview?.kind === 'video' ? '' : label;
    return;
  }
  const image = document.createElement('img');
  image.alt = '';
  image.draggable = false;
  image.src = preview.uri;
  element.append(image);
}

/** A block that holds only an attachment id. Its picture is requested when it is scrolled into view. */
export function createMediaExtension(getProps: GetEditorProps) {
  // Only the note that holds an attachment has its key, so media pasted from another note is dropped.
  const ownIds = new Set<string>();
  return Node.create({
    name: 'media',
    group: 'block',
    atom: true,
    addAttributes: () => ({
      attachmentId: { default: null, rendered: false, parseHTML: (element) => element.dataset.media },
    }),
    parseHTML: () => [
      { tag: 'div[data-media]', getAttrs: (element) => ownIds.has(element.dataset.media ?? '') && null },
    ],
    renderHTML({ node }) {
      const attachmentId = String(node.attrs.attachmentId);
      ownIds.add(attachmentId);
      return ['div', { 'data-media': attachmentId }];
    },
    addNodeView:
      () =>
      ({ node }) => {
        const attachmentId = String(node.attrs.attachmentId);
        const element = document.createElement('div');
        element.className = 'media';
        element.setAttribute('role', 'button');
        element.addEventListener('mousedown', (event) => event.preventDefault());
        element.addEventListener('click', () => getProps().onOpenMedia(attachmentId));

        const observer = new IntersectionObserver((entries) => {
          if (!entries.some((entry) => entry.isIntersecting)) return;
          observer.disconnect();
          void getProps()
            .loadPreview(attachmentId)
            .then((preview) => showPreview(element, preview, getProps));
        });
        observer.observe(element);
        return {
          dom: element,
          stopEvent: () => true,
          ignoreMutation: () => true,
          destroy: () => observer.disconnect(),
        };
      },
  });
}
