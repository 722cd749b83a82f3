import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useIsRightToLeft, useTheme } from './theme';
import type { ColorName } from './tokens';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** A raw colour, such as a hue's foreground. Overrides `color`. */
  tint?: string;
  isFilled?: boolean;
  /** Mirrors the icon in right-to-left languages. */
  isDirectional?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', tint, isFilled, isDirectional }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && isDirectional;
  const strokeColor = tint ?? colors[color];
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={strokeColor} fill={isFilled ? strokeColor : 'none'} strokeWidth={2} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
