import type { PreviewProps } from './previewProps';

export function MediaControls(props: PreviewProps) {
  return null;
}
