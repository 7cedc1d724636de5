import type { ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextStyle } from 'react-native';
import { applyOpacity } from '@/logic/color';
import type { Binding } from '@/logic/spine/bindings';
import { getSpineWidth, SPINE_HEIGHTS } from '@/logic/spine/dimensions';
import { AUTHOR_FONT, fitLettering, LINE_PITCH } from '@/logic/spine/lettering';
import type { SpineBook } from '@/schemas/book';
import { FONTS } from '@/theme/typography';

/** A line's box is taller than its pitch, in em, because the phones clip glyphs to the box. */
const LINE_BOX_HEIGHT = 1.5;
const AUTHOR_PITCH = 1.4;
const AUTHOR_OPACITY = 0.85;

/** Android rounds font sizes up to whole pixels, which would ellipsise a reduced title. */
function scaleFontSize(fontSize: number, scale: number): number {
  if (Platform.OS !== 'android' || scale >= 1) return fontSize * scale;
  const pixelSize = 1 / PixelRatio.get();
  return Math.max(pixelSize, fontSize * scale - pixelSize);
}

interface SpineTextProps {
  book: SpineBook;
  binding: Binding;
  color: string;
  scale: number;
}

/** Core `Text` is used because SVG text has no ellipsis and loses Arabic joining on Android. */
export function SpineText({
  book,
  binding,
  color,
  scale,
}: SpineTextProps): ReactElement | ReactElement[] {
  const { title, author, isUpright } = fitLettering(book, binding);
  const width = getSpineWidth(book.thickness);
  const length = SPINE_HEIGHTS[book.height] - binding.topMargin - binding.bottomMargin;
  const centerY = binding.topMargin + length / 2;

  if (isUpright) {
    const lineHeight = title.fontSize * LINE_PITCH;
    const style: TextStyle = {
      color,
      fontFamily: FONTS.medium,
      fontSize: title.fontSize * scale,
      lineHeight: lineHeight * scale,
      width: width * scale,
      top: (centerY - (title.lines.length * lineHeight) / 2) * scale,
    };
    return (
      <Text allowFontScaling={false} style={[styles.text, style]}>
        {title.lines.join('\n')}
      </Text>
    );
  }

  const lines = [
    ...title.lines.map((text) => ({
      text,
      font: binding.font,
      fontSize: title.fontSize,
      pitch: title.fontSize * LINE_PITCH,
      lineColor: color,
    })),
    ...(author?.lines.map((text) => ({
      text,
      font: AUTHOR_FONT,
      fontSize: author.fontSize,
      pitch: author.fontSize * AUTHOR_PITCH,
      lineColor: applyOpacity(color, AUTHOR_OPACITY),
    })) ?? []),
  ];
  const sumPitches = (lineCount: number): number =>
    lines.slice(0, lineCount).reduce((sum, line) => sum + line.pitch, 0);
  // Text that reads from top to bottom has its first line on the right.
  const rightEdge = (width + sumPitches(lines.length)) / 2;

  return lines.map(({ text, font, fontSize, pitch, lineColor }, index) => {
    const centerX = rightEdge - sumPitches(index) - pitch / 2;
    const lineHeight = fontSize * LINE_BOX_HEIGHT;
    const style: TextStyle = {
      color: lineColor,
      fontFamily: FONTS[font],
      fontSize: scaleFontSize(fontSize, scale),
      lineHeight: lineHeight * scale,
      width: length * scale,
      maxWidth: length * scale,
      left: (centerX - length / 2) * scale,
      top: (centerY - lineHeight / 2) * scale,
    };
    return (
      <Text
        key={index}
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, styles.rotated, style]}
      >
        {text}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  text: { position: 'absolute', textAlign: 'center', includeFontPadding: false },
  rotated: { transform: [{ rotate: '90deg' }] },
});
