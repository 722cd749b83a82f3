import { StyleSheet } from 'react-native';

import { CheckIndicator } from '../../ui/SelectionIndicators';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface AcknowledgementProps {
  text: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A warning that the user must tick. */
export function Acknowledgement({ text, isChecked, onChange }: AcknowledgementProps) {
  const { hues } = useTheme();
  return (
    <Touchable
      role="checkbox"
      label={text}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.box, { backgroundColor: hues.yellow.background }]}
    >
      <CheckIndicator isChecked={isChecked} />
      <Text variant="secondary" style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  text: { flex: 1 },
});
