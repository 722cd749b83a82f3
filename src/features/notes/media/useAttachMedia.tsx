import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi, useStore } from 'zustand';

import { MAX_ATTACHMENT_SIZE_BYTES } from '../../../core/attachments/attachment';
import { AttachmentTooLargeError } from '../../../core/attachments/attachmentFiles';
import { NoteMediaService, UnreadableImageError } from '../../../core/notes/noteMediaService';
import type { NoteSession } from '../../../core/notes/noteSession';
import type { MediaFile, MediaSource } from '../../../core/ports/media';
import { Button } from '../../../ui/Button';
import { confirmAction, showMenu } from '../../../ui/dialogs';
import { ProgressPanel } from '../../../ui/ProgressPanel';
import { SheetContent } from '../../../ui/SheetContent';
import { presentSheet } from '../../../ui/sheetStore';
import { showToast } from '../../../ui/toast';
import { usePorts, useSession } from '../../shell/appContext';
import { useAction } from '../../shell/useAction';
import { useFormatters } from '../../shell/useFormatters';
import { useService } from '../../shell/vaultHooks';

function ProgressSheet({ progress, onCancel }: { progress: StoreApi<number>; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <SheetContent footer={<Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />}>
      <ProgressPanel fraction={useStore(progress)} title={t('notes.media.encrypting')} />
    </SheetContent>
  );
}

/** Shows a progress sheet during `operation`. Dismissing the sheet aborts `signal`. */
async function runWithProgress(
  operation: (signal: AbortSignal, setFraction: (fraction: number) => void) => Promise<void>,
) {
  const progress = createStore(() => 0);
  const controller = new AbortController();
  let closeSheet = () => {};
  void presentSheet((close) => {
    closeSheet = close;
    return <ProgressSheet progress={progress} onCancel={close} />;
  }).then(() => controller.abort());
  await operation(controller.signal, (fraction) => progress.setState(fraction, true)).finally(closeSheet);
}

/** Returns a function that asks for a source, then stores the picked files in the note one by one. */
export function useAttachMedia(session: NoteSession, onAttached: (attachmentId: string) => void): () => void {
  const { t } = useTranslation();
  const { media, system } = usePorts();
  const { autoLock } = useSession();
  const { formatByteSize } = useFormatters();
  const mediaService = useService(NoteMediaService);

  /** One refused file does not stop the others. */
  function reportRefusal(error: unknown) {
    if (error instanceof AttachmentTooLargeError) {
      showToast(t('notes.media.tooLarge', { limit: formatByteSize(MAX_ATTACHMENT_SIZE_BYTES) }), {
        tone: 'error',
      });
    } else if (error instanceof UnreadableImageError) {
      showToast(t('notes.media.unreadable'), { tone: 'error' });
    } else {
      throw error;
    }
  }

  function attachFiles(files: readonly MediaFile[]) {
    return runWithProgress(async (signal, setFraction) => {
      for (const [index, file] of files.entries()) {
        const onProgress = (fraction: number) => setFraction((index + fraction) / files.length);
        await session.attachMedia(file, { signal, onProgress }).then(onAttached, reportRefusal);
      }
    });
  }

  async function offerSettings() {
    const isConfirmed = await confirmAction({
      title: t('notes.media.cameraDeniedTitle'),
      message: t('notes.media.cameraDeniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await system.openAppSettings();
  }

  const [pickMedia] = useAction(async (source: MediaSource) => {
    const result = await autoLock.runWithSystemUi(() => media.pickMedia(source));
    if (result.status === 'cameraDenied') return offerSettings();
    try {
      // The vault may have locked while the picker was open.
      if (result.files.length > 0 && !session.state.getState().isClosed) await attachFiles(result.files);
    } finally {
      await mediaService.deletePlaintextFiles(result.files);
    }
  });

  return () =>
    showMenu({
      title: t('notes.media.attach'),
      actions: [
        { title: t('notes.media.library'), icon: Images, onPress: () => pickMedia('library') },
        { title: t('notes.media.photoCamera'), icon: Camera, onPress: () => pickMedia('photoCamera') },
        media.canRecordVideo && {
          title: t('notes.media.videoCamera'),
          icon: Video,
          onPress: () => pickMedia('videoCamera'),
        },
      ],
    });
}
