import { memo, type ReactElement } from 'react';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { ThemeBackground } from '@/components/bookcase/ThemeBackground';
import type { SpineBook } from '@/schemas/book';

/** The preview's shelf before its scale: about eight spines and the ornament. */
const SHELF_WIDTH = 330;
const MAX_SCALE = 0.85;

interface ThemePreviewProps {
  books: readonly SpineBook[];
  width: number;
}

/** One row of `books` in the context's theme. The wall fills the parent. */
export const ThemePreview = memo(function ThemePreview({
  books,
  width,
}: ThemePreviewProps): ReactElement {
  const scale = Math.min(MAX_SCALE, width / SHELF_WIDTH);
  return (
    <>
      <ThemeBackground isThumbnail />
      <ShelfRow books={books} shelfWidth={width / scale} scale={scale} hasOrnament />
    </>
  );
});
