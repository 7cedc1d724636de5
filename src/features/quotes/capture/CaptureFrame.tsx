import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/ScreenFrame';

type CaptureFrameProps = Omit<ComponentProps<typeof ScreenFrame>, 'title' | 'leading'>;

/** The frame that every step of Quote Capture shares. */
export function CaptureFrame(frameProps: CaptureFrameProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenFrame
      title="Capture quote"
      leading={<IconButton icon={X} label="Close" onPress={navigation.goBack} />}
      {...frameProps}
    />
  );
}
