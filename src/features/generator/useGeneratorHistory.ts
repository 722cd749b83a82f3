import { useTranslation } from 'react-i18next';

import { GeneratorHistory, MAX_COPIED_SECRET_COUNT } from '../../core/generator/generatorHistory';
import { showSecretHistory } from '../passwords/SecretHistorySheet';
import { useAction } from '../shell/useAction';
import { useCopySecret } from '../shell/useCopySecret';
import { useService } from '../shell/vaultHooks';
import { showEmptyHistory } from './EmptyHistorySheet';

export function useGeneratorHistory() {
  const { t } = useTranslation();
  const history = useService(GeneratorHistory);
  const copySecret = useCopySecret();

  // A secret reaches the clipboard only once it is stored, so none can be in use and unrecoverable.
  const [storeAndCopySecret] = useAction(async (name: string, value: string) => {
    await history.addSecret(value);
    copySecret(name, value);
  });

  const [showHistory] = useAction(async () => {
    const secrets = await history.listSecrets();
    const message = t('passwords.generatorHistory.message', { limit: MAX_COPIED_SECRET_COUNT });
    if (secrets.length === 0) return showEmptyHistory(message);
    showSecretHistory({
      textKey: 'generatorHistory',
      message,
      items: secrets.map(({ value, copiedAt }) => ({ value, timeMs: copiedAt })),
      clearItems: () => history.clearSecrets(),
    });
  });

  return { storeAndCopySecret, showHistory };
}
