import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { type ColorName, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ItemRowProps {
  tile: ReactNode;
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Lets the app's own sentence wrap; a user's text is cut to one line. */
  wrapsSubtitle?: boolean;
  /** Renders `title` and `subtitle`, for example with search matches highlighted. */
  renderText?: (text: string) => ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  hasChevron?: boolean;
  /** At most one control, which is a separate touch target. */
  action?: ReactNode;
}

/** A list row: a tile, a title, one muted line and at most one action. */
export function ItemRow(props: ItemRowProps) {
  const {
    tile,
    title,
    subtitle,
    subtitleColor = 'textMuted',
    wrapsSubtitle,
    renderText,
    onPress,
    onLongPress,
    hasChevron,
    action,
  } = props;
  const content = (
    <>
      {tile}
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={1}>
          {renderText?.(title) ?? title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color={subtitleColor} numberOfLines={wrapsSubtitle ? undefined : 1}>
            {renderText?.(subtitle) ?? subtitle}
          </Text>
        )}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" isDirectional />}
    </>
  );
  const contentStyle = [styles.content, !!action && styles.beforeAction];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={[title, subtitle].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  beforeAction: { paddingEnd: spacing.sm },
  text: { flex: 1 },
  action: { marginEnd: spacing.sm },
});
