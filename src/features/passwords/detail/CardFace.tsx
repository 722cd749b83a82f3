import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { findBrandMark } from '../../../core/brands/brands';
import { formatCardExpiry } from '../../../core/entries/cardExpiry';
import { maskCardNumber } from '../../../core/entries/cardNumber';
import type { Card } from '../../../core/entries/entry';
import { Text } from '../../../ui/Text';
import { FIXED_DIRECTION_STYLE, lightTheme, radius, spacing } from '../../../ui/tokens';
import { BrandGlyph } from '../../brands/BrandGlyph';

const GRADIENT_COLORS = ['#2A9D80', lightTheme.colors.accent, '#083F35'];
const FOREGROUND_COLOR = lightTheme.colors.onAccent;
const MARK_SIZE = 48;

/** The picture of a payment card. It has the same colours in both themes and never shows the whole number. */
export function CardFace({ card }: { card: Card }) {
  const { t } = useTranslation();
  const gradientId = useId();
  const mark = findBrandMark(card.brand);
  return (
    <View style={[styles.face, FIXED_DIRECTION_STYLE]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx="100%" cy="0%" r="130%">
            {GRADIENT_COLORS.map((color, index) => (
              <Stop key={color} offset={index / (GRADIENT_COLORS.length - 1)} stopColor={color} />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.content}>
        <View style={styles.line}>
          <Text role="heading" variant="headline" numberOfLines={2} style={[styles.text, styles.fill]}>
            {card.title || t('common.untitled')}
          </Text>
          {mark ? (
            <View accessible role="img" aria-label={mark.name} style={styles.mark}>
              <BrandGlyph mark={mark} size={MARK_SIZE} color={FOREGROUND_COLOR} />
            </View>
          ) : (
            <Text variant="headline" numberOfLines={1} style={[styles.text, styles.brandName]}>
              {card.brand}
            </Text>
          )}
        </View>
        <View aria-hidden style={styles.details}>
          <Text
            variant="secret"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={[styles.text, styles.number]}
          >
            {maskCardNumber(card.number)}
          </Text>
          <View style={styles.line}>
            <Text variant="secondary" numberOfLines={1} style={[styles.text, styles.fill, styles.holder]}>
              {card.holder}
            </Text>
            <Text variant="secondary" style={styles.text}>
              {formatCardExpiry(card).short}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: lightTheme.colors.accent,
  },
  content: { minHeight: 212, justifyContent: 'space-between', gap: spacing.lg, padding: 22 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { gap: spacing.lg },
  fill: { flex: 1 },
  text: { color: FOREGROUND_COLOR },
  mark: { marginVertical: -spacing.sm },
  brandName: { maxWidth: '45%' },
  number: { fontSize: 21, lineHeight: 28 },
  holder: { textTransform: 'uppercase' },
});
