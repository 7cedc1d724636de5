import type { LucideIcon } from 'lucide-react-native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme-context';

interface SideControlProps {
  icon: LucideIcon;
  label: string;
  /** Makes the control a switch. */
  isOn?: boolean;
  onPress(): void;
}

function SideControl({ icon: Icon, label, isOn, onPress }: SideControlProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <PressableArea
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View style={[styles.controlIcon, isOn && styles.activeControlIcon]}>
        <Icon size={20} color={isOn ? theme.accentTextColor : theme.textColor} />
      </View>
      <AppText variant="label" tone="muted" isCentered>
        {label}
      </AppText>
    </PressableArea>
  );
}

interface ShutterBarProps {
  canTakePhoto: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  onTakePhoto(): void;
  onToggleTorch(): void;
  onTypeInstead(): void;
}

export function ShutterBar({
  canTakePhoto,
  hasTorch,
  isTorchOn,
  onTakePhoto,
  onToggleTorch,
  onTypeInstead,
}: ShutterBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <SideControl icon={Keyboard} label="Type instead" onPress={onTypeInstead} />
      </View>
      <PressableArea
        aria-label="Take photo"
        disabled={!canTakePhoto}
        onPress={() => onTakePhoto()}
        style={styles.shutter}
      >
        <View style={styles.shutterDisc} />
      </PressableArea>
      <View style={styles.side}>
        {hasTorch && (
          <SideControl icon={Flashlight} label="Torch" isOn={isTorchOn} onPress={onToggleTorch} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  side: { flex: 1 },
  control: { alignItems: 'center', gap: SPACING.xs },
  controlIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: theme.borderColor,
    backgroundColor: theme.surfaceColor,
  },
  activeControlIcon: { borderColor: theme.accentColor, backgroundColor: theme.accentColor },
  shutter: {
    width: 76,
    height: 76,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: theme.accentColor,
  },
  shutterDisc: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: theme.accentColor },
}));
