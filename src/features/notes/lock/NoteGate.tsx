import { useIsFocused } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NoteSummary } from '../../../core/notes/note';
import type { NoteKey } from '../../../core/notes/noteBody';
import { NoteLockService, StaleKeystoreWrapError } from '../../../core/notes/noteLockService';
import { Banner } from '../../../ui/Banner';
import { IconTile } from '../../../ui/Tile';
import { NavigationHeader } from '../../shell/headers';
import { useService } from '../../shell/vaultHooks';
import { BiometricButton } from '../../unlock/BiometricButton';
import { GateScreen } from '../../unlock/GateScreen';
import { PasswordForm } from '../../unlock/PasswordForm';
import { useBiometrics } from '../../unlock/useBiometrics';

interface NoteGateProps {
  note: NoteSummary;
  /** Takes ownership of `key`. */
  onRelease: (key: NoteKey) => Promise<void>;
}

function useGateLayout({ title }: NoteSummary) {
  const { t } = useTranslation();
  return {
    header: <NavigationHeader />,
    emblem: <IconTile icon={LockKeyhole} size={88} />,
    title: title.trim() || t('common.untitled'),
  };
}

function PasswordGate({ note, onRelease }: NoteGateProps) {
  const { t } = useTranslation();
  const locks = useService(NoteLockService);
  const isFocused = useIsFocused();
  return (
    <GateScreen {...useGateLayout(note)} message={t('notes.gate.passwordMessage')}>
      <PasswordForm
        scope={`note/${note.id}`}
        label={t('notes.lock.password')}
        submitLabel={t('notes.gate.submit')}
        autoFocus={isFocused}
        onSubmit={(password) => locks.releaseKeyWithPassword(note.id, password).then(onRelease)}
      />
    </GateScreen>
  );
}

function BiometricGate({ note, onRelease }: NoteGateProps) {
  const { t } = useTranslation();
  const { isEnabled, sensorName, icon } = useBiometrics();
  const locks = useService(NoteLockService);
  const isFocused = useIsFocused();
  const [isStale, setIsStale] = useState(false);
  useEffect(() => () => locks.discardKeystoreKey(), [locks]);

  async function openWithBiometric(promptMessage: string) {
    try {
      await onRelease(await locks.releaseKeyWithBiometric(note.id, promptMessage));
    } catch (error) {
      if (!(error instanceof StaleKeystoreWrapError)) throw error;
      setIsStale(true);
    }
  }

  return (
    <GateScreen
      {...useGateLayout(note)}
      message={
        isEnabled && !isStale
          ? t('notes.gate.biometricMessage', { sensor: sensorName })
          : t('notes.gate.masterMessage')
      }
      alternative={
        isStale ? (
          <Banner
            color="yellow"
            icon={icon}
            title={t('vault.biometric.invalidatedTitle')}
            message={t('notes.gate.staleMessage', { sensor: sensorName })}
          />
        ) : (
          <BiometricButton promptsAutomatically={isFocused} onAuthenticate={openWithBiometric} />
        )
      }
    >
      <PasswordForm
        scope="master"
        label={t('vault.masterPassword')}
        submitLabel={t('notes.gate.submit')}
        autoFocus={isFocused && !isEnabled}
        onSubmit={(password) => locks.releaseKeyWithMasterPassword(note.id, password).then(onRelease)}
      />
    </GateScreen>
  );
}

export function NoteGate(props: NoteGateProps) {
  return props.note.lockMode === 'password' ? <PasswordGate {...props} /> : <BiometricGate {...props} />;
}
