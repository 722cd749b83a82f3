import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EXPORT_STEPS, type ExportProgress } from '../../core/backup/backupExporter';
import { countStoredItems } from '../../core/backup/itemCounts';
import { Card } from '../../ui/Card';
import { ProgressRing } from '../../ui/ProgressRing';
import { Row } from '../../ui/Row';
import { CheckIndicator } from '../../ui/SelectionIndicators';
import { useStoreValue } from '../shell/vaultHooks';
import { NO_BYTE_PROGRESS, ProgressScreen } from './ProgressScreen';

interface ExportProgressScreenProps {
  header: ReactNode;
  progress: ExportProgress;
  onCancel: () => void;
}

export function ExportProgressScreen({ header, progress, onCancel }: ExportProgressScreenProps) {
  const { t } = useTranslation();
  const itemCount = useStoreValue(countStoredItems);
  const { step: currentStep, processedCount, totalCount, fraction } = progress;
  const currentIndex = EXPORT_STEPS.indexOf(currentStep);
  const titleByStep = {
    records: t('backup.export.recordsStep', { count: itemCount }),
    media: t('backup.export.mediaStep'),
    verification: t('backup.export.verificationStep'),
  };
  return (
    <ProgressScreen
      header={header}
      title={t('backup.export.progress')}
      fraction={fraction}
      bytes={
        currentStep === 'records'
          ? NO_BYTE_PROGRESS
          : { processedBytes: processedCount, totalBytes: totalCount }
      }
      onCancel={onCancel}
    >
      <Card dividerInset="icon">
        {EXPORT_STEPS.map((step, index) => (
          <Row
            key={step}
            title={titleByStep[step]}
            leading={
              index === currentIndex ? (
                <ProgressRing size={24} fraction={Math.max(processedCount / Math.max(totalCount, 1), 0.05)} />
              ) : (
                <CheckIndicator isRound isChecked={index < currentIndex} />
              )
            }
          />
        ))}
      </Card>
    </ProgressScreen>
  );
}
