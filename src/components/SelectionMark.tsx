import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme-context';

const MARK_SIZE = 24;

/** As wide as the icon button that it replaces, so that a row's text does not reflow. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Check size={15} strokeWidth={3} color={theme.accentTextColor} />}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginHorizontal: (MIN_TOUCH_SIZE - MARK_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: theme.mutedTextColor,
  },
  selected: { borderColor: theme.accentColor, backgroundColor: theme.accentColor },
}));
