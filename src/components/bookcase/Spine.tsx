import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { applyOpacity } from '@/logic/color';
import { BINDINGS, getBindingName } from '@/logic/spine/bindings';
import { getInkColor, SPINE_INK } from '@/logic/spine/colors';
import { getSpineWidth, SPINE_HEIGHTS } from '@/logic/spine/dimensions';
import type { SpineBook } from '@/schemas/book';
import { BLACK, WHITE } from '@/theme/themes';
import { getDecorationShapes, traceSpine } from './spine-shapes';
import { SpineText } from './SpineText';

const SHADOW_COLOR = applyOpacity(BLACK, 0.35);

const CURVATURE_STOPS = [
  { offset: 0, stopColor: BLACK, stopOpacity: 0.3 },
  { offset: 0.1, stopColor: BLACK, stopOpacity: 0 },
  { offset: 0.26, stopColor: WHITE, stopOpacity: 0.16 },
  { offset: 0.55, stopColor: WHITE, stopOpacity: 0 },
  { offset: 0.88, stopColor: BLACK, stopOpacity: 0.11 },
  { offset: 1, stopColor: BLACK, stopOpacity: 0.36 },
].map((stop) => <Stop key={stop.offset} {...stop} />);

interface SpineProps {
  book: SpineBook;
  /** Resizes the drawing itself, so that it stays sharp where a transform would not. */
  scale?: number;
}

/** A book's spine. It is hidden from screen readers; its parent provides the label. */
export const Spine = memo(function Spine({ book, scale = 1 }: SpineProps): ReactElement {
  const gradientId = useId();
  const { spineColor } = book;
  const width = getSpineWidth(book.thickness);
  const height = SPINE_HEIGHTS[book.height];
  const bindingName = getBindingName(book.id, width);
  const inkColor = getInkColor(spineColor);
  const outline = traceSpine(width, height);
  const scaledStyle = {
    width: width * scale,
    height: height * scale,
    boxShadow: `${2 * scale}px 0 ${3 * scale}px ${-scale}px ${SHADOW_COLOR}`,
  };

  return (
    <View aria-hidden style={[styles.spine, scaledStyle]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId}>{CURVATURE_STOPS}</LinearGradient>
        </Defs>
        <Path d={outline} fill={spineColor} />
        {getDecorationShapes(bindingName, { width, height, spineColor, inkColor }).map(
          (shape, index) => (
            <Path key={index} {...shape} />
          ),
        )}
        <Path d={outline} fill={`url(#${gradientId})`} />
      </Svg>
      <SpineText
        book={book}
        binding={BINDINGS[bindingName]}
        color={bindingName === 'labelled' ? SPINE_INK.dark : inkColor}
        scale={scale}
      />
    </View>
  );
}, hasSameAppearance);

/** A move replaces the record of every renumbered book, and none of those needs a redraw. */
function hasSameAppearance(
  { book: previous, scale: previousScale }: SpineProps,
  { book: next, scale: nextScale }: SpineProps,
): boolean {
  return (
    previousScale === nextScale &&
    previous.id === next.id &&
    previous.title === next.title &&
    previous.author === next.author &&
    previous.spineColor === next.spineColor &&
    previous.height === next.height &&
    previous.thickness === next.thickness
  );
}

const styles = StyleSheet.create({
  spine: {
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    pointerEvents: 'none',
  },
});
