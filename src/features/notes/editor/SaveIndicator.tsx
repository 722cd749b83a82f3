import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SaveStatus } from '../../../core/notes/noteSession';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

const LINE_HEIGHT = 24;
const STATUS_ICONS = { pending: PencilLine, saved: Check, failed: CircleAlert };

export function SaveIndicator({ saveStatus }: { saveStatus: SaveStatus }) {
  const { t } = useTranslation();
  if (saveStatus === 'empty') return null;
  const color = saveStatus === 'failed' ? 'danger' : 'textMuted';
  return (
    <View style={styles.indicator}>
      <View style={styles.icon}>
        <Icon icon={STATUS_ICONS[saveStatus]} size={14} color={color} />
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t(`notes.save.${saveStatus}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Text that does not fit wraps to a clipped second line, which leaves the icon alone.
  indicator: {
    height: LINE_HEIGHT,
    overflow: 'hidden',
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginEnd: spacing.xs,
  },
  icon: { height: LINE_HEIGHT, justifyContent: 'center' },
});
