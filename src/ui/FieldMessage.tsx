import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

export function FieldMessage({
  message,
  color = 'danger',
}: {
  message: string;
  color?: 'danger' | 'warning';
}) {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.message}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={16} color={color} />
      </View>
      <Text variant="secondary" color={color} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
