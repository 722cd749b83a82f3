import type { PreviewProps } from './previewProps';

export function ScannerControls(props: PreviewProps) {
  return null;
}
