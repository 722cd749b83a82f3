import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SaveStatus } from '../../../core/notes/noteSession';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

export function SaveIndicator({ saveStatus }: { saveStatus: SaveStatus }) {
  const { t } = useTranslation();
  if (saveStatus === 'empty') return null;
  const color = saveStatus === 'failed' ? 'danger' : 'textMuted';
  return (
    <View style={styles.indicator}>
      {saveStatus !== 'pending' && (
        <Icon icon={saveStatus === 'saved' ? Check : CircleAlert} size={14} color={color} />
      )}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {t(`notes.save.${saveStatus}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginEnd: spacing.xs,
  },
  label: { flexShrink: 1 },
});
