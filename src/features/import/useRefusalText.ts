import { useTranslation } from 'react-i18next';

import type { ImportError } from '../../core/import/importError';
import { IMPORT_LIMITS } from '../../core/import/limits';
import { useFormatters } from '../shell/useFormatters';

/** Returns a function that explains a refusal: its cause, and what to do. */
export function useRefusalText(): (error: ImportError) => string {
  const { t } = useTranslation();
  const { formatByteSize, formatNumber } = useFormatters();
  return ({ reason, lineNumber }) =>
    t(`transfer.refusals.${reason}`, {
      lineNumber,
      maxFileSize: formatByteSize(IMPORT_LIMITS.fileSizeBytes.maximum),
      maxUnzippedSize: formatByteSize(IMPORT_LIMITS.unzippedSizeBytes.maximum),
      maxItemCount: formatNumber(IMPORT_LIMITS.itemCount.maximum),
    });
}
