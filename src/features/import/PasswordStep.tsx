import FileLock from 'lucide-react-native/icons/file-lock';
import { useTranslation } from 'react-i18next';

import type { RefusedFile } from '../../core/import/parseFile';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/Tile';
import { GateScreen } from '../unlock/GateScreen';
import { PasswordForm } from '../unlock/PasswordForm';
import { ImportHeader } from './ImportHeader';

interface PasswordStepProps {
  refusedFile: RefusedFile;
  onSubmit: (password: string) => Promise<void>;
  /** Absent when this is the only file. */
  onSkip?: () => void;
}

export function PasswordStep({ refusedFile: { file, format }, onSubmit, onSkip }: PasswordStepProps) {
  const { t } = useTranslation();
  return (
    <GateScreen
      header={<ImportHeader />}
      emblem={<IconTile icon={FileLock} color="blue" size={72} />}
      title={t('transfer.password.title')}
      message={t('transfer.password.message', { fileName: file.name })}
      alternative={onSkip && <Button variant="plain" label={t('transfer.skipFile')} onPress={onSkip} />}
    >
      <PasswordForm
        scope="import"
        label={t('transfer.password.label')}
        submitLabel={t('common.continue')}
        // A missing key file cannot be told from a wrong password.
        wrongPasswordText={format === 'keepass-kdbx' ? t('transfer.password.wrongKeePass') : undefined}
        autoFocus
        onSubmit={onSubmit}
      />
    </GateScreen>
  );
}
