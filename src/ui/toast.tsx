import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Icon } from './Icon';
import { useIsSheetOpen } from './sheetStore';
import { Text } from './Text';
import { useTheme } from './theme';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, MOTION_DURATION_MS, radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const ICON_BY_TONE = { success: Check, info: Info, error: CircleAlert };
const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

interface ToastOptions {
  tone?: keyof typeof ICON_BY_TONE;
  action?: { label: string; onPress: () => unknown };
}

interface ToastProps extends ToastOptions {
  message: string;
}

const useToastState = create<{ toast: ToastProps | null; toastCount: number }>(() => ({
  toast: null,
  toastCount: 0,
}));

/** Replaces the current toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastState.setState(({ toastCount }) => ({
    toast: { message, ...options },
    toastCount: toastCount + 1,
  }));
}

export function hideToast(): void {
  useToastState.setState({ toast: null });
}

function Toast({ message, tone = 'success', action }: ToastProps) {
  const { colors } = useTheme();
  const visibility = useSharedValue(0);
  const durationMs = action || tone !== 'success' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    visibility.set(withTiming(1, { duration: MOTION_DURATION_MS }));
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, visibility]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (1 - visibility.get()) * spacing.md }],
  }));

  return (
    <Animated.View
      pointerEvents="box-none"
      role="status"
      style={[styles.toast, { backgroundColor: colors.text }, animatedStyle]}
    >
      <View style={styles.content}>
        <Icon icon={ICON_BY_TONE[tone]} size={18} color="background" />
        <Text variant="secondary" weight="medium" color="background" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="secondary" weight="bold" color="accentMuted">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** `bottomClearance` lifts the toast above the controls at the bottom of the screen. */
export function ToastHost({ bottomClearance }: { bottomClearance: number }) {
  const { toast, toastCount } = useToastState();
  const insets = useSafeAreaInsets();
  // A sheet fills the bottom of the screen, where the toast would hide its buttons.
  const isAtTop = useIsSheetOpen();
  if (!toast) return null;
  const position = isAtTop ? { top: insets.top + spacing.sm } : { bottom: insets.bottom + bottomClearance };
  return (
    <KeyboardStickyView pointerEvents="box-none" style={[styles.host, position]} enabled={!isAtTop}>
      <Toast key={toastCount} {...toast} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: spacing.lg, end: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    boxShadow: FLOATING_SHADOW,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
