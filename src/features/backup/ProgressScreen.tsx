import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ByteProgress } from '../../core/backup/backupFile';
import { Button } from '../../ui/Button';
import { ProgressPanel } from '../../ui/ProgressPanel';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useFormatters } from '../shell/useFormatters';

export const NO_BYTE_PROGRESS: ByteProgress = { processedBytes: 0, totalBytes: 0 };

interface ProgressScreenProps {
  header: ReactNode;
  title: string;
  bytes: ByteProgress;
  /** Defaults to the fraction of `bytes`. */
  fraction?: number;
  onCancel: () => void;
  children?: ReactNode;
}

export function ProgressScreen({ header, title, bytes, fraction, onCancel, children }: ProgressScreenProps) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { processedBytes, totalBytes } = bytes;
  const sizes = { processed: formatByteSize(processedBytes), total: formatByteSize(totalBytes) };
  return (
    <Screen
      header={header}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <View style={styles.panel}>
        <ProgressPanel
          title={title}
          fraction={fraction ?? processedBytes / Math.max(totalBytes, 1)}
          // A space keeps the line's height, so the content below does not move between steps.
          detail={totalBytes > 0 ? t('backup.sizeProgress', sizes) : '\u00a0'}
        />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ panel: { marginTop: spacing.xxl } });
