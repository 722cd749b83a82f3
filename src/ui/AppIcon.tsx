import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { darkTheme, lightTheme } from './tokens';

export function AppIcon({ size }: { size: number }) {
  const { accent, surface } = lightTheme.colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={28} fill={accent} />
        <Path d="M34 20h21l15 15v33a8 8 0 0 1-8 8H34a8 8 0 0 1-8-8V28a8 8 0 0 1 8-8z" fill={surface} />
        <Path d="M55 20l15 15h-9a6 6 0 0 1-6-6z" fill={darkTheme.colors.accent} />
        <Circle cx={48} cy={49} r={7} fill={accent} />
        <Path d="M45 52h6l2 12H43z" fill={accent} stroke={accent} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
