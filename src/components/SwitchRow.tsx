import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { applyOpacity } from '@/logic/color';
import { RADIUS } from '@/theme/metrics';
import { CONTROL_TIMING } from '@/theme/motion';
import { createThemedStyles } from '@/theme/theme-context';
import { PressableArea } from './PressableArea';
import { RowContent, type RowContentProps } from './RowContent';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowContentProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, CONTROL_TIMING) }],
  }));
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <PressableArea role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <RowContent {...content} trailing={indicator} />
    </PressableArea>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(theme.mutedTextColor, 0.45),
  },
  activeTrack: { backgroundColor: theme.accentColor },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: theme.surfaceColor },
}));
