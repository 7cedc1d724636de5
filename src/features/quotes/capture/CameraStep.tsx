import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactElement } from 'react';
import type { Paragraph } from '@/logic/quotes/sentence-selection';
import { CameraNotice } from './CameraNotice';
import type { ScriptChoice } from './ScriptChips';
import { useCameraPermission } from './use-camera-permission';
import { usePageScanner } from './use-page-scanner';
import { Viewfinder } from './Viewfinder';

const PERMISSION_EXPLANATION =
  'Spinery uses the camera to read a sentence from the page. Photos stay on your phone and aren’t kept.';

const NOTICES = {
  requesting: { icon: Camera, title: 'Allow the camera', message: PERMISSION_EXPLANATION },
  refused: { icon: CameraOff, title: 'The camera is off', message: PERMISSION_EXPLANATION },
  unavailable: {
    icon: CameraOff,
    title: 'No camera on this device',
    message: 'You can still keep a quote by typing it.',
  },
  startFailed: {
    icon: CameraOff,
    title: 'The camera isn’t available',
    message: 'Another app may be using it. Try again, or type the quote.',
  },
  captureFailed: {
    icon: CameraOff,
    title: 'Couldn’t take the photo',
    message: 'Check that your phone has free space, then try again.',
  },
  noText: {
    icon: ScanSearch,
    title: 'No text found — retake or type',
    message: 'Hold the page flat in good light, and move close enough to read the words.',
  },
};

interface CameraStepProps extends ScriptChoice {
  onRecognize(paragraphs: Paragraph[]): void;
  onTypeInstead(): void;
}

/** Shows the viewfinder, or the reason why it cannot deliver text. */
export function CameraStep({
  script,
  onChangeScript,
  onRecognize,
  onTypeInstead,
}: CameraStepProps): ReactElement {
  const permission = useCameraPermission();
  const scanner = usePageScanner(onRecognize);
  const [hasStartFailed, setHasStartFailed] = useState(false);

  if (permission.status === 'requesting') {
    return <CameraNotice {...NOTICES.requesting} onTypeInstead={onTypeInstead} />;
  }
  if (permission.status === 'refused') {
    const action = { label: 'Open Settings', onPress: permission.openSettings };
    return <CameraNotice {...NOTICES.refused} action={action} onTypeInstead={onTypeInstead} />;
  }
  if (permission.status === 'unavailable') {
    return <CameraNotice {...NOTICES.unavailable} onTypeInstead={onTypeInstead} />;
  }
  if (hasStartFailed) {
    const action = { label: 'Try again', onPress: () => setHasStartFailed(false) };
    return <CameraNotice {...NOTICES.startFailed} action={action} onTypeInstead={onTypeInstead} />;
  }
  if (scanner.status === 'captureFailed' || scanner.status === 'noText') {
    const action = { label: 'Retake', onPress: scanner.resetStatus };
    return (
      <CameraNotice {...NOTICES[scanner.status]} action={action} onTypeInstead={onTypeInstead} />
    );
  }
  return (
    <Viewfinder
      hasPermission={permission.status === 'granted'}
      scanStatus={scanner.status}
      script={script}
      onChangeScript={onChangeScript}
      onTakePhoto={(camera) => scanner.scanPage(camera, script)}
      onUnavailable={() => setHasStartFailed(true)}
      onTypeInstead={onTypeInstead}
    />
  );
}
