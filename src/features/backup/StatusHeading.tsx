import type { LucideIcon } from '../../ui/Icon';
import { PageHeading } from '../../ui/PageHeading';
import { IconTile, type TileColor } from '../../ui/Tile';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface StatusHeadingProps {
  icon: LucideIcon;
  color?: TileColor;
  title: string;
  message: string;
}

/** Introduces a step of a flow. Steps share a route, so it announces itself to screen readers. */
export function StatusHeading({ icon, color, title, message }: StatusHeadingProps) {
  useAnnouncement(title);
  return (
    <PageHeading emblem={<IconTile icon={icon} color={color} size={72} />} title={title} message={message} />
  );
}
