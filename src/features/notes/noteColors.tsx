import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { NOTE_COLORS, type NoteColor } from '../../core/notes/note';
import { chooseOption } from '../../ui/dialogs';
import { useTheme } from '../../ui/theme';
import { radius } from '../../ui/tokens';

export function ColorDot({ color, size }: { color: NoteColor; size: number }) {
  const { colors, hues } = useTheme();
  const paint =
    color === 'none'
      ? { borderWidth: 2, borderColor: colors.textMuted }
      : { backgroundColor: hues[color].foreground };
  return <View style={[styles.dot, paint, { width: size, height: size }]} />;
}

export function getColorOptions() {
  return NOTE_COLORS.map((color) => ({
    value: color,
    title: t(`notes.colors.${color}`),
    leading: <ColorDot color={color} size={20} />,
  }));
}

/** Resolves to undefined when the sheet is dismissed. */
export function chooseColor(selectedValue?: NoteColor): Promise<NoteColor | undefined> {
  return chooseOption({ title: t('notes.color'), options: getColorOptions(), selectedValue });
}

const styles = StyleSheet.create({ dot: { borderRadius: radius.pill } });
