import Svg, { Path } from 'react-native-svg';

import type { BrandMark } from '../../core/brands/brands';

export function BrandGlyph({ mark, size, color }: { mark: BrandMark; size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={mark.path} fill={color} />
    </Svg>
  );
}
