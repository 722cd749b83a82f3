import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { type PresentedSheet, removeSheet, useSheets } from './sheetStore';
import { useTheme } from './theme';
import { MOTION_DURATION_MS, radius, spacing } from './tokens';

const SLIDE_DISTANCE = 320;
const DISMISS_DISTANCE = 80;

function Sheet({ sheet, isTopmost }: { sheet: PresentedSheet; isTopmost: boolean }) {
  const { key, content, isClosing, dismiss } = sheet;
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const visibility = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    visibility.set(withTiming(isClosing ? 0 : 1, { duration: MOTION_DURATION_MS }));
    if (!isClosing) return;
    const timer = setTimeout(() => removeSheet(key), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing, key, visibility]);

  useEffect(() => {
    if (!isTopmost) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost, dismiss]);

  const dragGesture = Gesture.Pan()
    .onChange((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(dismiss);
      else dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(visibility.get() * 2, 1),
    transform: [{ translateY: (1 - visibility.get()) * SLIDE_DISTANCE + dragOffset.get() }],
  }));

  return (
    <View aria-hidden={!isTopmost} style={[styles.overlay, isClosing && styles.inert]}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={dismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        pointerEvents="box-none"
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          role="dialog"
          onAccessibilityEscape={dismiss}
          style={[
            styles.panel,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.lg },
            isDark && { borderColor: colors.border, borderTopWidth: 1 },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
            </View>
          </GestureDetector>
          {content}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Draws sheets inside the app's own window, so screen protection and the privacy cover apply to them. */
export function SheetHost() {
  const sheets = useSheets();
  const topmostSheet = sheets.filter((sheet) => !sheet.isClosing).at(-1);
  return sheets.map((sheet) => <Sheet key={sheet.key} sheet={sheet} isTopmost={sheet === topmostSheet} />);
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet },
  handleArea: { height: spacing.xl, alignItems: 'center', paddingTop: spacing.sm },
  handle: { width: 36, height: 4, borderRadius: radius.pill },
});
