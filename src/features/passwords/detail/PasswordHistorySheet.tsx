import { useTranslation } from 'react-i18next';

import type { Login } from '../../../core/entries/entry';
import { EntryService } from '../../../core/entries/entryService';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { confirmAction } from '../../../ui/dialogs';
import { SheetContent } from '../../../ui/SheetContent';
import { presentSheet } from '../../../ui/sheetStore';
import { useAction } from '../../shell/useAction';
import { useCopySecret } from '../../shell/useCopySecret';
import { useFormatters } from '../../shell/useFormatters';
import { useService } from '../../shell/vaultHooks';
import { FieldRow, SECRET_MASK } from './FieldRow';

function PasswordHistorySheet({ login, onClose }: { login: Login; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const entries = useService(EntryService);
  const copySecret = useCopySecret();

  const [clearHistory] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('passwords.history.clearTitle'),
      message: t('passwords.history.clearMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await entries.clearPasswordHistory(login.id);
    onClose();
  });

  return (
    <SheetContent
      title={t('passwords.history.title')}
      footer={<Button variant="neutral" label={t('passwords.history.clear')} onPress={clearHistory} />}
    >
      <Card dividerInset="text">
        {login.passwordHistory.map(({ password, replacedAt }, index) => (
          <FieldRow
            key={index}
            label={t('passwords.history.replaced', {
              date: t('common.dateAndTime', { date: formatDate(replacedAt), time: formatTime(replacedAt) }),
            })}
            value={password}
            mask={SECRET_MASK}
            onCopy={() => copySecret(t('passwords.history.oldPassword'), password)}
          />
        ))}
      </Card>
    </SheetContent>
  );
}

export function showPasswordHistory(login: Login): void {
  void presentSheet((close) => <PasswordHistorySheet login={login} onClose={close} />);
}
