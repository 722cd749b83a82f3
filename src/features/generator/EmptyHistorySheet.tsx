import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SheetContent } from '../../ui/SheetContent';
import { presentSheet } from '../../ui/sheetStore';
import { Text } from '../../ui/Text';
import { IconTile } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';

/** The "Recently copied" sheet before the first copy. */
export function showEmptyHistory(message: string): void {
  void presentSheet((close) => (
    <SheetContent
      title={t('passwords.generatorHistory.title')}
      footer={<Button variant="neutral" label={t('common.done')} onPress={() => close()} />}
    >
      <Card style={styles.card}>
        <IconTile icon={Copy} size={56} />
        <Text variant="headline" isCentered style={styles.title}>
          {t('passwords.generatorHistory.emptyTitle')}
        </Text>
        <Text variant="secondary" color="textMuted" isCentered>
          {message}
        </Text>
      </Card>
    </SheetContent>
  ));
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  title: { marginTop: spacing.sm },
});
