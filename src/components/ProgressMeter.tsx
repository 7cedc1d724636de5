import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';

interface ProgressMeterProps {
  /** The meter's name for screen readers. */
  label: string;
  /** From 0 to 1; larger values fill the meter. */
  fraction: number;
}

export function ProgressMeter({ label, fraction }: ProgressMeterProps): ReactElement {
  const styles = useStyles();
  const percent = Math.min(1, fraction) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.borderColor,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: theme.accentColor },
}));
