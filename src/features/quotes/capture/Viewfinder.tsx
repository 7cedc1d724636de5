import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/state/app-context';
import { RADIUS, SPACING } from '@/theme/metrics';
import { ThemeContext, useTheme } from '@/theme/theme-context';
import { CaptureFrame } from './CaptureFrame';
import { FocusArea } from './FocusArea';
import { FramingGuide } from './FramingGuide';
import { RecognitionOverlay } from './RecognitionOverlay';
import { ScriptChips, type ScriptChoice } from './ScriptChips';
import { ShutterBar } from './ShutterBar';
import type { ScanStatus } from './use-page-scanner';
import { VIEWFINDER_THEME } from './viewfinder-theme';

interface ViewfinderProps extends ScriptChoice {
  /** False while the permission is being checked; the camera is then not mounted. */
  hasPermission: boolean;
  scanStatus: ScanStatus;
  onTakePhoto(camera: CameraHandle): void;
  onUnavailable(): void;
  onTypeInstead(): void;
}

function useIsInForeground(): boolean {
  const { lifecycle } = useServices();
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(
    () => lifecycle.subscribe((state) => setIsInForeground(state !== 'background')),
    [lifecycle],
  );
  return isInForeground;
}

/** The viewfinder is dark in every theme, and shares its route with steps that are not. */
function useLightStatusBar(): void {
  const navigation = useNavigation();
  const { statusBarStyle } = useTheme();
  useEffect(() => {
    navigation.setOptions({ statusBarStyle: 'light' });
    return () => navigation.setOptions({ statusBarStyle });
  }, [navigation, statusBarStyle]);
}

export function Viewfinder({
  hasPermission,
  scanStatus,
  onTakePhoto,
  onUnavailable,
  onTypeInstead,
  ...scriptChoice
}: ViewfinderProps): ReactElement {
  const { CameraPreview } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isRecognizing = scanStatus === 'recognizing';
  const isActive = isFocused && isInForeground && !isRecognizing;
  useLightStatusBar();

  const shutterBar = (
    <ShutterBar
      canTakePhoto={capabilities !== null && scanStatus === 'idle'}
      hasTorch={capabilities?.hasTorch ?? false}
      isTorchOn={isTorchOn}
      onTakePhoto={() => cameraRef.current && onTakePhoto(cameraRef.current)}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onTypeInstead={onTypeInstead}
    />
  );

  return (
    <ThemeContext value={VIEWFINDER_THEME}>
      <CaptureFrame isScrollable={false} footer={shutterBar}>
        <View style={styles.cameraImage}>
          {hasPermission && (
            <CameraPreview
              ref={cameraRef}
              isActive={isActive}
              isTorchOn={isTorchOn && isActive}
              onReady={setCapabilities}
              onUnavailable={onUnavailable}
            />
          )}
          <FocusArea onFocusPoint={(point) => cameraRef.current?.focusAt(point)} />
          {isRecognizing ? <RecognitionOverlay /> : <FramingGuide />}
        </View>
        <ScriptChips {...scriptChoice} />
      </CaptureFrame>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  cameraImage: {
    flex: 1,
    marginTop: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: VIEWFINDER_THEME.surfaceColor,
  },
});
