import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './theme';
import { spacing } from './tokens';

interface ScreenProps {
  header?: ReactNode;
  children?: ReactNode;
  /** Buttons that stay within thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list does. It then gets no gutter. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** The frame of every screen: background, safe areas, gutters and keyboard avoidance. */
export function Screen({ header, children, footer, isScrollable = true, scrollRef }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, bottomPadding, { backgroundColor: colors.background }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
