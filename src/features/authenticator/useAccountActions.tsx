import { router } from 'expo-router';
import { t } from 'i18next';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';

import { type OtpAccountSummary, otpAccountType } from '../../core/otp/otpAccount';
import { confirmAction, type MenuAction, showMenu } from '../../ui/dialogs';
import { presentSheet } from '../../ui/sheetStore';
import { useAction } from '../shell/useAction';
import { useMoveToTrash } from '../shell/useMoveToTrash';
import { useVault } from '../shell/vaultHooks';
import { requestAuthentication } from '../unlock/requestAuthentication';
import { AccountQrSheet } from './AccountQrSheet';
import { getAccountText } from './accountText';

export function useAccountActions() {
  const { store } = useVault();
  const moveToTrash = useMoveToTrash('otpAccount');

  const [showQrCode] = useAction(async (accountId: string) => {
    if (!(await requestAuthentication({ message: t('authenticator.qr.authenticate') }))) return;
    const { encodeAccountQrCode } = await import('../../core/otp/accountQrCode');
    const account = await store.getRecord(otpAccountType, accountId);
    const modules = encodeAccountQrCode(account);
    await presentSheet((close) => <AccountQrSheet account={account} modules={modules} onClose={close} />);
  });

  const [trashAccount] = useAction(async (accountId: string, onTrashed?: () => Promise<void>) => {
    const isConfirmed = await confirmAction({
      title: t('authenticator.trash.title'),
      message: t('authenticator.trash.message'),
      confirmLabel: t('common.moveToTrash'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await moveToTrash([accountId]);
    await onTrashed?.();
  });

  function showAccountMenu(account: OtpAccountSummary, extraActions: MenuAction[] = []): void {
    const { id } = account;
    showMenu({
      title: getAccountText(account).title,
      actions: [
        { icon: Pencil, title: t('common.edit'), onPress: () => router.push(`/codes/edit?id=${id}`) },
        ...extraActions,
        { icon: QrCode, title: t('authenticator.qr.show'), onPress: () => showQrCode(id) },
        { icon: Trash, title: t('common.moveToTrash'), isDestructive: true, onPress: () => trashAccount(id) },
      ],
    });
  }

  return { showQrCode, trashAccount, showAccountMenu };
}
