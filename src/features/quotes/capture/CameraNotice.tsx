import type { LucideIcon } from 'lucide-react-native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { StatusMessage } from '@/components/StatusMessage';
import { useAnnouncement } from '@/components/use-announcement';
import { CaptureFrame } from './CaptureFrame';

interface CameraNoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The main action. Without one, "Type instead" is the main action. */
  action?: { label: string; onPress(): void };
  onTypeInstead(): void;
}

/** Replaces the viewfinder to explain why there is no text from the camera. */
export function CameraNotice({
  action,
  onTypeInstead,
  ...status
}: CameraNoticeProps): ReactElement {
  useAnnouncement(status.title);

  const footer = (
    <>
      {action && <Button {...action} />}
      <Button
        label="Type instead"
        icon={Keyboard}
        variant={action ? 'secondary' : 'primary'}
        onPress={onTypeInstead}
      />
    </>
  );

  return (
    <CaptureFrame footer={footer}>
      <StatusMessage {...status} />
    </CaptureFrame>
  );
}
