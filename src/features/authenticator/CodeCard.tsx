import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OtpParameters } from '../../core/otp/otpAccount';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { BrandTile } from '../brands/BrandTile';
import { formatAccountName, formatCode, formatSpokenCode, getAccountText } from './accountText';
import type { LiveCode } from './codeHooks';
import { CountdownRing } from './CountdownRing';

interface CodeCardProps {
  account: Omit<OtpParameters, 'secret'>;
  code: LiveCode;
  onCopy: () => void;
  onOpenMenu?: () => void;
}

export function CodeCard({ account, code: { current, next }, onCopy, onOpenMenu }: CodeCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, subtitle } = getAccountText(account);
  return (
    <Touchable
      label={`${formatAccountName(account)}, ${formatSpokenCode(current)}`}
      accessibilityHint={t('authenticator.copyCode')}
      onPress={onCopy}
      onLongPress={onOpenMenu}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={styles.heading}>
        <BrandTile title={title} />
        <View style={styles.names}>
          <Text variant="headline" numberOfLines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="secondary" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        <CountdownRing period={account.period} />
      </View>
      <View style={styles.codes}>
        {current.status === 'failed' ? (
          <Text color="danger">{t('common.damagedTitle')}</Text>
        ) : (
          <Text variant="otpCode" color={next ? 'warning' : 'accent'} style={styles.code}>
            {formatCode(current, account.digits)}
          </Text>
        )}
        {next?.status === 'ready' && (
          <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3} style={styles.next}>
            {t('authenticator.next')}{' '}
            <Text variant="secondary" weight="semibold" maxFontSizeMultiplier={1.3} style={styles.next}>
              {formatCode(next, account.digits)}
            </Text>
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  heading: { minHeight: 42, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  codes: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  code: { letterSpacing: 0.5 },
  // Two lines fit beside the code, so the card keeps its height on a narrow screen.
  next: { flexShrink: 1, lineHeight: 17, textAlign: 'right', paddingBottom: spacing.xs },
});
