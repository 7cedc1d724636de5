import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, useTheme } from '@/theme/theme-context';
import { TrackedImage } from './TrackedImage';

/** Fills its parent with the theme's wall. Small previews use the thumbnail to save memory. */
export function ThemeBackground({ isThumbnail = false }: { isThumbnail?: boolean }): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.wall}>
      <TrackedImage
        source={isThumbnail ? theme.thumbnail : theme.background}
        resizeMode="cover"
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  wall: {
    ...StyleSheet.absoluteFill,
    backgroundColor: theme.backgroundColor,
    pointerEvents: 'none',
  },
  image: { width: '100%', height: '100%' },
}));
