import { use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { SystemFontContext, useTheme } from './theme';
import { type ColorName, fontFamilies, typography } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  isCentered?: boolean;
}

const LARGE_VARIANTS: ReadonlySet<string> = new Set(['largeTitle', 'title', 'otpCode']);

/** A fallback font ignores the weight that an Inter family name carries, and letter spacing breaks joined scripts. */
const SYSTEM_FONT_STYLES = new Map<string, TextStyle>([
  [fontFamilies.regular, { fontFamily: 'System', fontWeight: '400', letterSpacing: 0 }],
  [fontFamilies.medium, { fontFamily: 'System', fontWeight: '500', letterSpacing: 0 }],
  [fontFamilies.semibold, { fontFamily: 'System', fontWeight: '600', letterSpacing: 0 }],
  [fontFamilies.bold, { fontFamily: 'System', fontWeight: '700', letterSpacing: 0 }],
]);

export function Text({ variant = 'body', color = 'text', weight, isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const usesSystemFont = use(SystemFontContext) && variant !== 'otpCode';
  const fontFamily = weight ? fontFamilies[weight] : typography[variant].fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.has(variant) ? 1.3 : 2}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], fontFamily },
        usesSystemFont && SYSTEM_FONT_STYLES.get(fontFamily),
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
