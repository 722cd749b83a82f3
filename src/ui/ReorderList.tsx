import { FlashList } from '@shopify/flash-list';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Card } from './Card';
import { Icon } from './Icon';
import { useTheme } from './theme';
import { FLOATING_SHADOW, radius, spacing } from './tokens';

const ROW_GAP = spacing.sm;
const ROW_TEXT_HEIGHT = 42;
const ROW_PADDING = 22;
const MARKER_HEIGHT = 3;

interface ReorderListProps<TItem> {
  items: readonly TItem[];
  /** Returns an `ItemRow` with `handle` as its action. The caller offers another way to move for screen readers. */
  renderRow: (item: TItem, index: number, handle: ReactNode) => ReactNode;
  onMove: (id: string, targetIndex: number) => void;
}

/** Rows have one height, so a drag distance converts to an index without measuring. */
function useRowPitch(): number {
  const { fontScale } = useWindowDimensions();
  return Math.ceil(ROW_TEXT_HEIGHT * Math.min(Math.max(fontScale, 1), 2)) + ROW_PADDING + ROW_GAP;
}

function getTargetIndex(startIndex: number, rowOffset: number, rowCount: number): number {
  'worklet';
  return Math.max(0, Math.min(startIndex + Math.round(rowOffset), rowCount - 1));
}

function Grip() {
  return (
    <View testID="drag-handle" collapsable={false} style={styles.grip}>
      <Icon icon={GripVertical} color="textMuted" />
    </View>
  );
}

/** A virtualized list whose rows are dragged by a handle. A copy follows the finger and a line marks the target. */
export function ReorderList<TItem extends { id: string }>({
  items,
  renderRow,
  onMove,
}: ReorderListProps<TItem>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const rowPitch = useRowPitch();
  const [draggedIndex, setDraggedIndex] = useState(-1);
  const scrollOffset = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const draggedItem = items[draggedIndex];
  const rowCount = items.length;

  function createDragGesture(id: string, index: number) {
    return Gesture.Pan()
      .minDistance(0)
      .onStart(() => {
        dragOffset.set(0);
        scheduleOnRN(setDraggedIndex, index);
      })
      .onUpdate(({ translationY }) => dragOffset.set(translationY))
      .onEnd(({ translationY }, isCompleted) => {
        const targetIndex = getTargetIndex(index, translationY / rowPitch, rowCount);
        if (isCompleted && targetIndex !== index) scheduleOnRN(onMove, id, targetIndex);
        scheduleOnRN(setDraggedIndex, -1);
      });
  }

  const copyStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: draggedIndex * rowPitch + dragOffset.get() - scrollOffset.get() }],
  }));
  const markerStyle = useAnimatedStyle(() => {
    const targetIndex = getTargetIndex(draggedIndex, dragOffset.get() / rowPitch, rowCount);
    const gapIndex = targetIndex > draggedIndex ? targetIndex + 1 : targetIndex;
    const gapCenter = gapIndex * rowPitch - scrollOffset.get() + ROW_GAP / 2;
    return { transform: [{ translateY: gapCenter - MARKER_HEIGHT / 2 }] };
  });

  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        scrollEnabled={!draggedItem}
        onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
        renderItem={({ item, index }) => (
          <View
            collapsable={false}
            style={[styles.cell, { height: rowPitch }, index === draggedIndex && styles.dimmed]}
          >
            <Card>
              {renderRow(
                item,
                index,
                <GestureDetector gesture={createDragGesture(item.id, index)}>
                  <Grip />
                </GestureDetector>,
              )}
            </Card>
          </View>
        )}
      />
      {draggedItem && (
        <View aria-hidden style={styles.overlay}>
          <Animated.View style={[styles.marker, { backgroundColor: colors.accent }, markerStyle]} />
          <Animated.View style={[styles.copy, { borderColor: colors.accent }, copyStyle]}>
            <Card>{renderRow(draggedItem, draggedIndex, <Grip />)}</Card>
          </Animated.View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  cell: { paddingTop: ROW_GAP },
  dimmed: { opacity: 0.3 },
  grip: { width: 48, height: 56, alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    height: MARKER_HEIGHT,
    borderRadius: radius.pill,
  },
  copy: {
    position: 'absolute',
    top: ROW_GAP,
    start: spacing.xxl,
    end: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
});
