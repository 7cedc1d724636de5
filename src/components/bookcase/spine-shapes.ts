import { getLuminance } from '@/logic/color';
import type { BindingName } from '@/logic/spine/bindings';
import { SPINE_INK, SPINE_LABEL_COLOR } from '@/logic/spine/colors';
import { BLACK } from '@/theme/themes';

const CORNER_RADIUS = 2.5;
const FOOT_BAND_HEIGHT = 22;

/** The props of one SVG `Path`. */
export interface Shape {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
}

interface SpineFace {
  width: number;
  height: number;
  spineColor: string;
  inkColor: string;
}

function traceRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function traceEllipse(centerX: number, centerY: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${centerX - radiusX} ${centerY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

function traceRoundedRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const sideX = width - 2 * radius;
  const sideY = height - 2 * radius;
  return [
    `M${x + radius} ${y}`,
    `h${sideX}${arc} ${radius} ${radius}`,
    `v${sideY}${arc} ${-radius} ${radius}`,
    `h${-sideX}${arc} ${-radius} ${-radius}`,
    `v${-sideY}${arc} ${radius} ${-radius}z`,
  ].join('');
}

function traceRules(tops: number[], width: number, thickness: number): string {
  return tops.map((top) => traceRectangle(0, top, width, thickness)).join('');
}

function createOutline(
  d: string,
  stroke: string,
  strokeWidth: number,
  strokeOpacity: number,
): Shape {
  return { d, fill: 'none', stroke, strokeWidth, strokeOpacity };
}

/** Returns the path of a spine: a rectangle with rounded top corners. */
export function traceSpine(width: number, height: number): string {
  return `M0 ${height}V${CORNER_RADIUS}Q0 0 ${CORNER_RADIUS} 0H${width - CORNER_RADIUS}Q${width} 0 ${width} ${CORNER_RADIUS}V${height}z`;
}

/** Returns the shapes that decorate a spine. Shapes of one colour share a path to save views. */
export function getDecorationShapes(
  bindingName: BindingName,
  { width, height, spineColor, inkColor }: SpineFace,
): Shape[] {
  const centerX = width / 2;
  switch (bindingName) {
    case 'ruled':
      return [
        {
          d:
            traceRules([6, height - 7.4], width, 1.4) +
            traceRules([9.4, height - 10.1], width, 0.7),
          fill: inkColor,
          fillOpacity: 0.85,
        },
      ];
    case 'labelled':
      return [
        {
          d: `${traceRoundedRectangle(2, 9, width - 4, height - 32, 1.5)}M${centerX} ${height - 15.5}l2.6 3.6l-2.6 3.6l-2.6-3.6z`,
          fill: SPINE_LABEL_COLOR,
        },
        createOutline(traceRectangle(3.4, 11, width - 6.8, height - 36), SPINE_INK.dark, 0.5, 0.4),
      ];
    case 'modern':
      return [createOutline(traceEllipse(centerX, height - 10, 3, 3), inkColor, 1, 0.9)];
    case 'paperback':
      return [
        {
          d: traceRules([height - FOOT_BAND_HEIGHT], width, FOOT_BAND_HEIGHT),
          fill: getLuminance(spineColor) > 0.12 ? SPINE_INK.dark : SPINE_LABEL_COLOR,
        },
        { d: traceEllipse(centerX, height - FOOT_BAND_HEIGHT / 2, 2.8, 4), fill: spineColor },
      ];
    case 'banded': {
      const bandTops = [9, height - 21, height - 11];
      return [
        {
          d: traceRules(
            bandTops.map((top) => top + 3.4),
            width,
            1.6,
          ),
          fill: BLACK,
          fillOpacity: 0.3,
        },
        {
          d: traceRules(
            bandTops.flatMap((top) => [top, top + 2.6]),
            width,
            0.8,
          ),
          fill: inkColor,
          fillOpacity: 0.55,
        },
      ];
    }
    case 'framed':
      return [
        createOutline(
          traceRoundedRectangle(2.2, 5, width - 4.4, height - 10, Math.min(8, centerX - 2.2)),
          inkColor,
          0.6,
          0.55,
        ),
      ];
  }
}
