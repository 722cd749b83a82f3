import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Image from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { usePorts, useSessionState } from '../shell/appContext';
import { NavigationHeader } from '../shell/headers';
import { useAction } from '../shell/useAction';
import { CodesGateGuard } from './CodesGateGuard';
import { ScanStatus } from './ScanStatus';
import { TransferReview } from './TransferReview';
import { useCameraPermission } from './useCameraPermission';
import { type ScanFlow, useScanFlow } from './useScanFlow';
import { Viewfinder } from './Viewfinder';

const openManualEntry = () => router.replace('/codes/new');

function CameraUnavailable({ reason, flow }: { reason: 'denied' | 'failed'; flow: ScanFlow }) {
  const { t } = useTranslation();
  const { system } = usePorts();
  const [openSettings] = useAction(() => system.openAppSettings());
  const isDenied = reason === 'denied';
  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader kind="close" title={t('authenticator.scan.title')} />}
      footer={
        <>
          <ScanStatus flow={flow} />
          {isDenied && <Button label={t('common.openSettings')} onPress={openSettings} />}
          <Button
            variant={isDenied ? 'secondary' : 'primary'}
            label={t('authenticator.enterManually')}
            onPress={openManualEntry}
          />
        </>
      }
    >
      <EmptyState
        icon={CameraOff}
        sideIcons={[QrCode, Keyboard]}
        title={t(`authenticator.scan.${reason}Title`)}
        message={t(`authenticator.scan.${reason}Message`)}
      >
        <Button
          variant="plain"
          icon={Image}
          label={t('authenticator.scan.chooseImage')}
          onPress={flow.scanImage}
        />
        <Button
          variant="plain"
          icon={ClipboardPaste}
          label={t('authenticator.scan.pasteLink')}
          onPress={flow.pasteLink}
        />
      </EmptyState>
    </Screen>
  );
}

function ScanContent() {
  const { t } = useTranslation();
  const flow = useScanFlow();
  const isCameraAllowed = useCameraPermission();
  const isInForeground = useSessionState(({ lifecycleState }) => lifecycleState !== 'background');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (flow.isReviewing) return <TransferReview flow={flow} />;
  if (isCameraAllowed === false) return <CameraUnavailable reason="denied" flow={flow} />;
  if (hasCameraFailed) return <CameraUnavailable reason="failed" flow={flow} />;
  return (
    <Screen
      header={
        <NavigationHeader kind="close" title={t('authenticator.scan.title')}>
          <IconButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            label={t(isTorchOn ? 'authenticator.scan.torchOff' : 'authenticator.scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </NavigationHeader>
      }
    >
      <Viewfinder
        isActive={isCameraAllowed === true && isInForeground}
        isTorchOn={isTorchOn}
        onScan={flow.acceptCameraText}
        onError={() => setHasCameraFailed(true)}
      />
      <ScanStatus flow={flow} />
      <Card dividerInset="icon">
        <Row icon={Image} title={t('authenticator.scan.chooseImage')} onPress={flow.scanImage} />
        <Row icon={ClipboardPaste} title={t('authenticator.scan.pasteLink')} onPress={flow.pasteLink} />
        <Row icon={Keyboard} title={t('authenticator.enterManually')} onPress={openManualEntry} />
      </Card>
    </Screen>
  );
}

export function ScanScreen() {
  return (
    <CodesGateGuard>
      <ScanContent />
    </CodesGateGuard>
  );
}
