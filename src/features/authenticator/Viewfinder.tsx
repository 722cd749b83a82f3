import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ScannerViewProps } from '../../core/ports/scanner';
import { Text } from '../../ui/Text';
import { darkTheme, radius, spacing } from '../../ui/tokens';
import { usePlatformViews } from '../shell/appContext';

const FRAME_CORNERS =
  'M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78';
/** The overlay sits on a camera image, so it is light on dark in either theme. */
const OVERLAY_COLORS = darkTheme.colors;

/** The camera image with an aiming frame. The camera stays off while `isActive` is false. */
export function Viewfinder({ isActive, ...scannerProps }: ScannerViewProps & { isActive: boolean }) {
  const { t } = useTranslation();
  const { ScannerView } = usePlatformViews();
  return (
    <View style={styles.viewfinder}>
      {isActive && <ScannerView {...scannerProps} />}
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={FRAME_CORNERS}
            fill="none"
            stroke={OVERLAY_COLORS.accent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <Text variant="secondary" weight="medium" isCentered style={styles.hintText}>
          {t('authenticator.scan.hint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: OVERLAY_COLORS.surface,
  },
  frame: { width: 236, height: 236, flexShrink: 1 },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: OVERLAY_COLORS.scrim,
  },
  hintText: { color: OVERLAY_COLORS.text },
});
