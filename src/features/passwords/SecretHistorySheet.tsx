import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirmAction } from '../../ui/dialogs';
import { SheetContent } from '../../ui/SheetContent';
import { presentSheet } from '../../ui/sheetStore';
import { useAction } from '../shell/useAction';
import { useCopySecret } from '../shell/useCopySecret';
import { useFormatters } from '../shell/useFormatters';
import { FieldRow, SECRET_MASK } from './detail/FieldRow';

interface SecretHistory {
  /** The group of texts: a login's former passwords, or those copied from the generator. */
  textKey: 'history' | 'generatorHistory';
  message?: string;
  items: readonly { value: string; timeMs: number }[];
  clearItems: () => Promise<void>;
}

function SecretHistorySheet({
  textKey,
  message,
  items,
  clearItems,
  onClose,
}: SecretHistory & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const copySecret = useCopySecret();

  const [clearHistory] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('passwords.history.clearTitle'),
      message: t(`passwords.${textKey}.clearMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await clearItems();
    onClose();
  });

  return (
    <SheetContent
      title={t(`passwords.${textKey}.title`)}
      message={message}
      footer={<Button variant="neutral" label={t('passwords.history.clear')} onPress={clearHistory} />}
    >
      <Card dividerInset="text">
        {items.map(({ value, timeMs }, index) => (
          <FieldRow
            key={index}
            label={t(`passwords.${textKey}.itemLabel`, {
              date: t('common.dateAndTime', { date: formatDate(timeMs), time: formatTime(timeMs) }),
            })}
            value={value}
            mask={SECRET_MASK}
            onCopy={() => copySecret(t(`passwords.${textKey}.itemName`), value)}
          />
        ))}
      </Card>
    </SheetContent>
  );
}

export function showSecretHistory(history: SecretHistory): void {
  void presentSheet((close) => <SecretHistorySheet {...history} onClose={close} />);
}
