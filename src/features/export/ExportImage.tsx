import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { ThemeBackground } from '@/components/bookcase/ThemeBackground';
import { EXPORT_SIZE } from '@/logic/layout/export-frame';
import type { ExportPage } from '@/logic/layout/export-layout';

interface ExportImageProps {
  page: ExportPage;
  /** The size at which one pixel of the exported file is drawn. */
  pointsPerPixel: number;
}

/** Draws one page, for the preview and for the capture alike. */
export const ExportImage = memo(function ExportImage({
  page,
  pointsPerPixel,
}: ExportImageProps): ReactElement {
  const size = {
    width: EXPORT_SIZE.width * pointsPerPixel,
    height: EXPORT_SIZE.height * pointsPerPixel,
  };
  return (
    <View style={[styles.image, size]}>
      <ThemeBackground />
      {page.rows.map(({ books, hasOrnament }, rowIndex) => (
        <ShelfRow
          key={rowIndex}
          books={books}
          shelfWidth={page.shelfWidth}
          scale={page.scale * pointsPerPixel}
          hasOrnament={hasOrnament}
          isCentered={page.rows.length === 1}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  image: { alignItems: 'center', justifyContent: 'center' },
});
