import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../../ui/tokens';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: MOTION_DURATION_MS };

/** Keeps the edges of a view of `length` that is magnified by `scale` outside the viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Pinch or double-tap to zoom; drag to pan. */
export function ZoomableImage({ uri, onError }: { uri: string; onError: () => void }) {
  const { t } = useTranslation();
  const viewport = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Returns the offsets that keep the point under the fingers in position. */
  function getZoomOffsets(nextScale: number, focalX: number, focalY: number) {
    'worklet';
    const { width, height } = viewport.get();
    const ratio = nextScale / scale.get();
    return {
      x: clampOffset(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio), width, nextScale),
      y: clampOffset(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio), height, nextScale),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE);
    const { x, y } = getZoomOffsets(nextScale, focalX, focalY);
    offsetX.set(x);
    offsetY.set(y);
    scale.set(nextScale);
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offsetX.set(clampOffset(offsetX.get() + changeX, viewport.get().width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, viewport.get().height, scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((event) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const { x, y } = getZoomOffsets(nextScale, event.x, event.y);
      offsetX.set(withTiming(x, TIMING));
      offsetY.set(withTiming(y, TIMING));
      scale.set(withTiming(nextScale, TIMING));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.set({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={t('notes.media.image')}
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            onError={onError}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  // expo-image decodes at the layout size, so twice the viewport keeps a zoomed photo sharp.
  image: { position: 'absolute', inset: '-50%', transform: [{ scale: 0.5 }], pointerEvents: 'none' },
});
