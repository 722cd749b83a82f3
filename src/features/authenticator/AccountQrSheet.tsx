import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { OtpParameters } from '../../core/otp/otpAccount';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SecretText } from '../../ui/SecretText';
import { SheetContent } from '../../ui/SheetContent';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/tokens';
import { getAccountText } from './accountText';

const QR_CODE_SIZE = 256;

interface AccountQrSheetProps {
  account: OtpParameters;
  /** Rows of modules, including the quiet zone; true is dark. */
  modules: boolean[][];
  onClose: () => void;
}

export function AccountQrSheet({ account, modules, onClose }: AccountQrSheetProps) {
  const { t } = useTranslation();
  const path = modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <SheetContent
      title={getAccountText(account).title}
      message={t('authenticator.qr.message')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View accessible role="img" aria-label={t('authenticator.qr.imageLabel')} style={styles.code}>
        {/* Scanners expect black on white in either theme. */}
        <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${modules.length} ${modules.length}`}>
          <Rect width={modules.length} height={modules.length} fill="white" />
          <Path d={path} fill="black" />
        </Svg>
      </View>
      <Card isPadded>
        <View>
          <Text variant="caption" color="textMuted">
            {t('authenticator.form.secret')}
          </Text>
          <SecretText value={account.secret.replace(/.{4}(?=.)/g, '$& ')} />
        </View>
      </Card>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
});
