import { useEffect, useRef, useState } from 'react';

import { CancelledError } from '../../core/async/cancellation';
import { type BackupContents, readBackupContents } from '../../core/backup/backupContents';
import { type BackupFile, inspectBackupFile, unlockBackup } from '../../core/backup/backupFile';
import { BackupFileError, type BackupRefusal } from '../../core/backup/errors';
import { usePorts, useSession } from '../shell/appContext';
import type { BackupFileDetails } from './BackupSummary';
import { NO_BYTE_PROGRESS } from './ProgressScreen';
import { useCancellableTask } from './useCancellableTask';

export interface OpenedBackup {
  details: BackupFileDetails;
  contents: BackupContents;
}

type OpenerState =
  | { step: 'intro' }
  | { step: 'refused'; reason: BackupRefusal }
  | { step: 'password'; details: BackupFileDetails; file: BackupFile }
  | ({ step: 'opened' } & OpenedBackup);

/** Picks, unlocks and reads a backup. Its temporary copy and its key last until the screen unmounts. */
export function useBackupOpener() {
  const ports = usePorts();
  const { autoLock, throttle } = useSession();
  const { progress, runTask, cancelTask } = useCancellableTask(NO_BYTE_PROGRESS);
  const [state, setState] = useState<OpenerState>({ step: 'intro' });
  const [pickedUri, setPickedUri] = useState<string | null>(null);
  const isUnmountedRef = useRef(false);

  useEffect(() => {
    isUnmountedRef.current = false;
    return () => void (isUnmountedRef.current = true);
  }, []);

  useEffect(() => {
    if (pickedUri === null) return;
    // The next lock or launch repeats a failed deletion.
    return () => void ports.fileSystem.deleteFile(pickedUri).catch(() => undefined);
  }, [ports, pickedUri]);

  const openedKey = state.step === 'opened' ? state.contents.backup.key : null;
  useEffect(() => () => openedKey?.destroy(), [openedKey]);

  function showRefusal(error: unknown): void {
    if (!(error instanceof BackupFileError)) throw error;
    setState({ step: 'refused', reason: error.reason });
  }

  async function pickFile(): Promise<void> {
    const [document] = await autoLock.runWithSystemUi(() =>
      ports.documents.pickDocuments({ allowsMultiple: false }),
    );
    if (!document) return;
    setPickedUri(document.uri);
    const file = await inspectBackupFile(ports, document.uri);
    const details = { ...document, createdAt: Date.parse(file.header.createdAt) };
    setState({ step: 'password', details, file });
  }

  async function openFile(details: BackupFileDetails, file: BackupFile, password: string): Promise<void> {
    const backup = await unlockBackup(ports, throttle, file, password);
    try {
      if (isUnmountedRef.current) throw new CancelledError();
      await runTask(async (options) =>
        setState({ step: 'opened', details, contents: await readBackupContents(ports, backup, options) }),
      );
    } catch (error) {
      backup.key.destroy();
      throw error;
    }
  }

  return {
    state,
    progress,
    cancelTask,
    pickFile: () => pickFile().catch(showRefusal),
    /** Rejects with `WrongPasswordError` or `LockoutError`. */
    openFile: (...args: Parameters<typeof openFile>) => openFile(...args).catch(showRefusal),
  };
}
