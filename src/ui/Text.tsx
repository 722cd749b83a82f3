import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useTheme } from './theme';
import { type ColorName, fontFamilies, typography } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  isCentered?: boolean;
}

const LARGE_VARIANTS: ReadonlySet<string> = new Set(['largeTitle', 'title', 'otpCode']);

export function Text({ variant = 'body', color = 'text', weight, isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.has(variant) ? 1.3 : 2}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        variant === 'otpCode' && styles.tabular,
        isCentered ? styles.centered : styles.startAligned,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // React Native mirrors `left` in a right-to-left layout; `auto` would follow the device instead.
  startAligned: { textAlign: 'left' },
  tabular: { fontVariant: ['tabular-nums'] },
});
