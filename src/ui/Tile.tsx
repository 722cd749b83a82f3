import { StyleSheet, View } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { type ColorPair, type Hue, HUES } from './tokens';

export const TILE_SIZE = 40;

export type TileColor = Hue | 'accent' | 'neutral';

export function useTileColors(color: TileColor): ColorPair {
  const { colors, hues } = useTheme();
  if (color === 'accent') return { foreground: colors.accent, background: colors.accentMuted };
  if (color === 'neutral') return { foreground: colors.textMuted, background: colors.surfaceMuted };
  return hues[color];
}

export function getTileStyle(size: number, backgroundColor: string) {
  return [styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }];
}

export function IconTile({
  icon,
  color = 'accent',
  size = TILE_SIZE,
}: {
  icon: LucideIcon;
  color?: TileColor;
  size?: number;
}) {
  const { foreground, background } = useTileColors(color);
  return (
    <View style={getTileStyle(size, background)}>
      <Icon icon={icon} size={size * 0.48} tint={foreground} />
    </View>
  );
}

/** The first character of `title`, on a hue that the title determines. */
export function InitialTile({ title, size = TILE_SIZE }: { title: string; size?: number }) {
  const characters = [...title.trim()];
  const hash = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { foreground, background } = useTileColors(HUES[hash % HUES.length] ?? 'accent');
  return (
    <View aria-hidden style={getTileStyle(size, background)}>
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {characters[0]?.toUpperCase() ?? '?'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
