import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { getScanProgress, type ScanProgress } from '../../core/otp/scanBatch';
import { Banner } from '../../ui/Banner';
import { ProgressRing } from '../../ui/ProgressRing';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { ScanFlow } from './useScanFlow';

interface ProgressBannerProps {
  progress: ScanProgress;
  message: string;
  action: { label: string; onPress: () => void };
}

export function ScanProgressBanner({ progress, message, action }: ProgressBannerProps) {
  const { t } = useTranslation();
  const title = t('authenticator.transfer.progress', { ...progress });
  useAnnouncement(title);
  return (
    <Banner
      color="accent"
      leading={<ProgressRing fraction={progress.scannedCount / progress.partCount} size={24} />}
      title={title}
      message={message}
      actions={[action]}
    />
  );
}

function ErrorBanner({ message }: { message: string }) {
  useAnnouncement(message);
  return <Banner color="red" icon={CircleAlert} message={message} />;
}

/** The last scanning error and the progress of a transfer. */
export function ScanStatus({ flow: { errorText, batch, setIsReviewing } }: { flow: ScanFlow }) {
  const { t } = useTranslation();
  const progress = getScanProgress(batch);
  return (
    <>
      {!!errorText && <ErrorBanner message={errorText} />}
      {progress && (
        <ScanProgressBanner
          progress={progress}
          message={t('authenticator.transfer.scanNext')}
          action={{ label: t('authenticator.transfer.reviewNow'), onPress: () => setIsReviewing(true) }}
        />
      )}
    </>
  );
}
