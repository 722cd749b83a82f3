import { t } from 'i18next';
import { useCallback } from 'react';

import { showToast } from '../../ui/toast';
import { usePorts } from './appContext';
import { useErrorReporter } from './useAction';

const CLIPBOARD_TIMEOUT_MS = 30_000;

/** Returns a function that copies `value` for 30 seconds and confirms it by `name`, such as "Password". */
export function useCopySecret(): (name: string, value: string) => void {
  const { clipboard, system } = usePorts();
  const reportError = useErrorReporter();
  return useCallback(
    (name, value) => {
      clipboard.copySecret(value, CLIPBOARD_TIMEOUT_MS).then(() => {
        system.playHaptic('success');
        showToast(t('common.copied', { name }));
      }, reportError);
    },
    [clipboard, system, reportError],
  );
}
