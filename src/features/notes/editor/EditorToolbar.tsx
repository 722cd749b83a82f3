import Bold from 'lucide-react-native/icons/bold';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type LucideIcon } from '../../../ui/Icon';
import { useTheme } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import type { EditorFormat } from './editorProps';

const FORMAT_BUTTONS: readonly { format: EditorFormat; icon: LucideIcon }[] = [
  { format: 'bold', icon: Bold },
  { format: 'italic', icon: Italic },
  { format: 'heading1', icon: Heading1 },
  { format: 'heading2', icon: Heading2 },
  { format: 'bulletList', icon: List },
  { format: 'taskList', icon: ListChecks },
];

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  /** Undefined for a button that is not a toggle. */
  isActive?: boolean;
  onPress: () => void;
}

function ToolbarButton({ icon, label, isActive, onPress }: ToolbarButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'switch'}
      label={label}
      aria-checked={isActive}
      onPress={() => onPress()}
      style={[styles.button, isActive && { backgroundColor: colors.accentMuted }]}
    >
      <Icon icon={icon} color={isActive ? 'accent' : 'text'} />
    </Touchable>
  );
}

interface EditorToolbarProps {
  activeFormats: readonly EditorFormat[];
  onToggleFormat: (format: EditorFormat) => void;
  onAttachMedia: () => void;
}

/** Grows by the height of the keyboard, so the text above it shrinks to the visible area. */
export function EditorToolbar({ activeFormats, onToggleFormat, onAttachMedia }: EditorToolbarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomInset = useSafeAreaInsets().bottom;
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(-keyboardOffset.value + spacing.sm, bottomInset + spacing.lg),
  }));

  return (
    <Animated.View style={keyboardStyle}>
      <View
        role="toolbar"
        style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        {FORMAT_BUTTONS.map(({ format, icon }) => (
          <ToolbarButton
            key={format}
            icon={icon}
            label={t(`notes.formats.${format}`)}
            isActive={activeFormats.includes(format)}
            onPress={() => onToggleFormat(format)}
          />
        ))}
        <ToolbarButton icon={ImagePlus} label={t('notes.media.attach')} onPress={onAttachMedia} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    alignSelf: 'center',
    width: '92%',
    minWidth: (FORMAT_BUTTONS.length + 1) * MIN_TOUCH_SIZE + 2 * spacing.xs + 2,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.08)',
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
