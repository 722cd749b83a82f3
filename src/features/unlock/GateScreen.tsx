import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface GateScreenProps {
  header?: ReactNode;
  emblem: ReactNode;
  title: string;
  message: string;
  /** A `PasswordForm`. */
  children: ReactNode;
  /** A `BiometricButton`. */
  alternative?: ReactNode;
}

/** The layout of every screen that asks for a password before showing something. */
export function GateScreen({ header, emblem, title, message, children, alternative }: GateScreenProps) {
  return (
    <Screen header={header}>
      <View style={header ? styles.shortSpacer : styles.spacer} />
      <View style={styles.heading}>
        {emblem}
        <Text role="heading" variant="title" isCentered numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </View>
      {children}
      <View style={styles.alternative}>{alternative}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spacer: { flexBasis: 92, flexShrink: 1 },
  shortSpacer: { flexBasis: spacing.xl, flexShrink: 1 },
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xl },
  title: { marginTop: spacing.lg },
  alternative: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: spacing.lg },
});
