import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from './ProgressRing';
import { Text } from './Text';
import { spacing } from './tokens';

interface ProgressPanelProps {
  /** From 0 to 1. */
  fraction: number;
  title: string;
  detail?: string;
}

/** The large progress display of a long operation. */
export function ProgressPanel({ fraction, title, detail }: ProgressPanelProps) {
  // A screen timeout would send the app to the background, where auto-lock cancels the operation.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percent = Math.floor(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.panel}
    >
      <ProgressRing fraction={fraction} size={132} strokeWidth={12}>
        <Text variant="otpCode" weight="bold" allowFontScaling={false}>{`${percent}%`}</Text>
      </ProgressRing>
      <Text variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      {!!detail && (
        <Text color="textMuted" isCentered>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  title: { marginTop: spacing.lg },
});
