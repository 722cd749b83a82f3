import type { PreviewProps } from './previewProps';

export function NotificationControls(props: PreviewProps) {
  return null;
}
