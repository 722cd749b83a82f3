import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';

import { OtpError } from '../../core/otp/otpParameters';
import { getScanProgress, readScannedTexts, type ScanBatch } from '../../core/otp/scanBatch';
import { ScanHandoff } from '../../core/otp/scanHandoff';
import { ImageScanError } from '../../core/ports/scanner';
import { confirmAction } from '../../ui/dialogs';
import { usePorts, useSession } from '../shell/appContext';
import { goBack } from '../shell/navigation';
import { useAction } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';

export type ScanFlow = ReturnType<typeof useScanFlow>;

/** Turns codes from the camera, an image or the clipboard into the confirm form or a batch to review. */
export function useScanFlow() {
  const { scanner, clipboard, system } = usePorts();
  const { autoLock } = useSession();
  const navigation = useNavigation();
  const handoff = useService(ScanHandoff);
  const [batch, setBatch] = useState<ScanBatch>(new Map());
  const [isReviewing, setIsReviewing] = useState(false);
  const [errorText, setErrorText] = useState<string>();
  // The camera reports faster than React renders, and also while a picker is open.
  const batchRef = useRef(batch);
  const lastCameraTextRef = useRef<string>(undefined);
  const isFinishedRef = useRef(false);

  function showError(text: string) {
    system.playHaptic('error');
    setErrorText(text);
  }

  function acceptTexts(texts: readonly string[]) {
    if (isFinishedRef.current) return;
    try {
      const result = readScannedTexts(batchRef.current, texts);
      system.playHaptic('success');
      setErrorText(undefined);
      if (result.kind === 'account') {
        isFinishedRef.current = true;
        router.replace(`/codes/new?scanId=${handoff.putAccount(result.account)}`);
      } else {
        batchRef.current = result.batch;
        setBatch(result.batch);
        setIsReviewing(getScanProgress(result.batch) === null);
      }
    } catch (error) {
      if (!(error instanceof OtpError)) throw error;
      showError(t(`authenticator.errors.${error.reason}`));
    }
  }

  function acceptCameraText(text: string) {
    if (text === lastCameraTextRef.current) return;
    lastCameraTextRef.current = text;
    acceptTexts([text]);
  }

  const [scanImage] = useAction(async () => {
    try {
      const texts = await autoLock.runWithSystemUi(() => scanner.scanPickedImage());
      if (texts?.length === 0) showError(t('authenticator.errors.noCodeInImage'));
      else if (texts) acceptTexts(texts);
    } catch (error) {
      if (!(error instanceof ImageScanError)) throw error;
      const name = Platform.OS === 'android' ? 'imageUnreadableAndroid' : 'imageUnreadable';
      showError(t(`authenticator.errors.${name}`));
    }
  });

  const [pasteLink] = useAction(async () => {
    const text = (await autoLock.runWithSystemUi(() => clipboard.readText())).trim();
    if (text === '') showError(t('authenticator.errors.emptyClipboard'));
    else acceptTexts(text.split(/[\r\n]+/));
  });

  usePreventRemove(batch.size > 0, async ({ data }) => {
    const mayLeave =
      isFinishedRef.current ||
      (await confirmAction({
        title: t('authenticator.transfer.discardTitle'),
        message: t('authenticator.transfer.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  function finishFlow() {
    isFinishedRef.current = true;
    goBack();
  }

  return {
    batch,
    isReviewing,
    setIsReviewing,
    errorText,
    acceptCameraText,
    scanImage,
    pasteLink,
    finishFlow,
  };
}
