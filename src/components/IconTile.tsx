import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity } from '@/logic/color';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme-context';

interface IconTileProps {
  icon: LucideIcon;
  isLarge?: boolean;
  isDestructive?: boolean;
}

export function IconTile({
  icon: Icon,
  isLarge = false,
  isDestructive = false,
}: IconTileProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.tile, isLarge && styles.large, isDestructive && styles.destructive]}>
      <Icon
        size={isLarge ? 28 : 18}
        color={isDestructive ? theme.dangerColor : theme.accentColor}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: applyOpacity(theme.accentColor, 0.12),
  },
  large: { width: 64, height: 64, borderRadius: RADIUS.card },
  destructive: { backgroundColor: applyOpacity(theme.dangerColor, 0.12) },
}));
