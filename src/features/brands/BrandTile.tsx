import { StyleSheet, View } from 'react-native';

import { findBrandMark } from '../../core/brands/brands';
import { useTheme } from '../../ui/theme';
import { getTileStyle, InitialTile, TILE_SIZE } from '../../ui/Tile';
import { lightTheme } from '../../ui/tokens';
import { BrandGlyph } from './BrandGlyph';

const LIGHT_COLOR_LUMA = 175;
const DARK_COLOR_LUMA = 45;

/** Rec. 601 luma of a `#RRGGBB` colour, from 0 to 255. */
function getLuma(color: string): number {
  const getChannel = (offset: number) => parseInt(color.slice(offset, offset + 2), 16);
  return 0.299 * getChannel(1) + 0.587 * getChannel(3) + 0.114 * getChannel(5);
}

/** The bundled mark of the site, or the initial of `title` when the site is unknown. */
export function BrandTile({ title, url, size = TILE_SIZE }: { title: string; url?: string; size?: number }) {
  const { colors, isDark } = useTheme();
  const mark = findBrandMark(title, url);
  if (!mark) return <InitialTile title={title} size={size} />;

  const luma = getLuma(mark.color);
  const isLightColor = luma > LIGHT_COLOR_LUMA;
  const needsOutline = isDark ? luma < DARK_COLOR_LUMA : isLightColor;
  return (
    <View
      aria-hidden
      style={[
        getTileStyle(size, mark.color),
        needsOutline && [styles.outlined, { borderColor: colors.border }],
      ]}
    >
      <BrandGlyph
        mark={mark}
        size={size * 0.56}
        color={lightTheme.colors[isLightColor ? 'text' : 'surface']}
      />
    </View>
  );
}

const styles = StyleSheet.create({ outlined: { borderWidth: 1 } });
