import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { applyOpacity } from '@/logic/color';
import { useTheme } from '@/theme/theme-context';
import { BLACK, WHITE } from '@/theme/themes';
import { TrackedImage } from './TrackedImage';

const BOARD_TOP = 157;
const BOARD_INSET = 6;
/** The top face narrows by this much on each side towards the wall. */
const BACK_EDGE_INSET = 9;
const TOP_FACE_HEIGHT = 11;
const FRONT_FACE_HEIGHT = 15;
const BOARD_HEIGHT = TOP_FACE_HEIGHT + FRONT_FACE_HEIGHT;
const FRONT_EDGE_OFFSET = TOP_FACE_HEIGHT / BOARD_HEIGHT;
const SHADOW_OPACITY = { light: 0.42, dark: 0.8 };

interface ShelfBoardProps {
  /** The width and top of the board's row, before `scale`. */
  shelfWidth: number;
  rowTop?: number;
  scale?: number;
}

/** The board of one row, positioned absolutely in its parent. */
export const ShelfBoard = memo(function ShelfBoard({
  shelfWidth,
  rowTop = 0,
  scale = 1,
}: ShelfBoardProps): ReactElement {
  const theme = useTheme();
  const gradientId = useId();
  const width = shelfWidth - 2 * BOARD_INSET;
  const backRight = width - BACK_EDGE_INSET;
  const shadowColor = applyOpacity(BLACK, SHADOW_OPACITY[theme.scheme]);

  function getFrame(
    left: number,
    top: number,
    frameWidth: number,
    height: number,
  ): { position: 'absolute'; left: number; top: number; width: number; height: number } {
    return {
      position: 'absolute',
      left: left * scale,
      top: top * scale,
      width: frameWidth * scale,
      height: height * scale,
    };
  }
  const frontFrame = getFrame(0, TOP_FACE_HEIGHT, width, FRONT_FACE_HEIGHT);

  return (
    <View
      aria-hidden
      style={[styles.board, getFrame(BOARD_INSET, rowTop + BOARD_TOP, width, BOARD_HEIGHT)]}
    >
      <View
        style={[
          frontFrame,
          { boxShadow: `0 ${11 * scale}px ${12 * scale}px ${-2 * scale}px ${shadowColor}` },
        ]}
      />
      <TrackedImage
        source={theme.shelfTexture}
        resizeMode="stretch"
        style={getFrame(BACK_EDGE_INSET, 0, backRight - BACK_EDGE_INSET, BOARD_HEIGHT)}
      />
      <TrackedImage source={theme.shelfTexture} resizeMode="stretch" style={frontFrame} />
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${BOARD_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={BLACK} stopOpacity={0.27} />
              <Stop offset={FRONT_EDGE_OFFSET} stopColor={theme.lightTint} stopOpacity={0.33} />
              <Stop offset={FRONT_EDGE_OFFSET + 0.01} stopColor={WHITE} stopOpacity={0.4} />
              <Stop offset={FRONT_EDGE_OFFSET + 0.06} stopColor={BLACK} stopOpacity={0.02} />
              <Stop offset={1} stopColor={BLACK} stopOpacity={0.2} />
            </LinearGradient>
          </Defs>
          <Path
            d={`M0 ${TOP_FACE_HEIGHT}L${BACK_EDGE_INSET} 0h1V${TOP_FACE_HEIGHT}zM${width} ${TOP_FACE_HEIGHT}L${backRight} 0h-1V${TOP_FACE_HEIGHT}z`}
            fill={theme.boardColor}
          />
          <Path
            d={`M0 ${TOP_FACE_HEIGHT}L${BACK_EDGE_INSET} 0H${backRight}L${width} ${TOP_FACE_HEIGHT}V${BOARD_HEIGHT}H0z`}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  board: { pointerEvents: 'none' },
});
