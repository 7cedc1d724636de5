import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { applyOpacity } from '@/logic/color';
import { RADIUS, SPACING } from '@/theme/metrics';
import { BLACK } from '@/theme/themes';
import { VIEWFINDER_THEME } from './viewfinder-theme';

/** Dark, because the image behind the guide is mostly paper. */
const GUIDE_COLOR = applyOpacity(BLACK, 0.68);

const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

export function FramingGuide(): ReactElement {
  return (
    <View style={styles.guide}>
      {CORNER_POSITIONS.map((position, index) => (
        <View
          key={index}
          style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
        />
      ))}
      <View style={styles.hint}>
        <AppText variant="label" isCentered>
          Frame the text · Tap to focus
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: SPACING.md,
    padding: SPACING.md,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADIUS.sheet - SPACING.md,
    borderColor: GUIDE_COLOR,
  },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    backgroundColor: VIEWFINDER_THEME.surfaceColor,
  },
});
