import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/IconButton';
import { SecretText } from '../../../ui/SecretText';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

/** Its length is fixed, so it does not disclose the length of the secret. */
export const SECRET_MASK = '••••••••••••';

export interface FieldRowProps {
  label: string;
  value: string;
  /** Makes the value a secret: this text is shown until the user reveals it. */
  mask?: string;
  onCopy: () => void;
  /** A button before Copy. */
  action?: ReactNode;
}

/** A labelled value. It is not selectable, because a selection would be copied without the clipboard's expiry. */
export function FieldRow({ label, value, mask, onCopy, action }: FieldRowProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        {!mask && <Text>{value}</Text>}
        {!!mask && isRevealed && <SecretText value={value} />}
        {!!mask && !isRevealed && (
          <Text variant="secret" aria-label={t('passwords.hiddenValue')}>
            {mask}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        {!!mask && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hideValue' : 'common.showValue', { name: label })}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {action}
        <IconButton
          variant="plain"
          icon={Copy}
          label={t('common.copyValue', { name: label })}
          onPress={onCopy}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingStart: spacing.lg, paddingEnd: spacing.sm },
  text: { flex: 1, gap: 2, paddingVertical: 11 },
  buttons: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: 10 },
});
