import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { IconTile, type TileColor } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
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
    <View style={styles.heading}>
      <IconTile icon={icon} color={color} size={72} />
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  title: { marginTop: spacing.sm },
});
