import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getFirstRowBooks,
  getRowWidth,
  ORNAMENT_WIDTH,
  ROW_BASELINE,
  ROW_HEIGHT,
  ROW_INSET,
} from '@/logic/layout/row-layout';
import type { SpineBook } from '@/schemas/book';
import { Ornament } from './Ornament';
import { ShelfBoard } from './ShelfBoard';
import { Spine } from './Spine';

interface ShelfRowProps {
  /** The row draws as many of these as fit. */
  books: readonly SpineBook[];
  /** The row's width before `scale`. */
  shelfWidth: number;
  scale?: number;
  hasOrnament?: boolean;
  /** Centres the books in the space beside the ornament. */
  isCentered?: boolean;
  /** Empty space before the first book, before `scale`. */
  booksOffset?: number;
}

/** One static, decorative row of books on a board, `ROW_HEIGHT` × `scale` high. */
export function ShelfRow({
  books,
  shelfWidth,
  scale = 1,
  hasOrnament = false,
  isCentered = false,
  booksOffset = 0,
}: ShelfRowProps): ReactElement {
  const rowWidth = getRowWidth(shelfWidth) - booksOffset - (hasOrnament ? ORNAMENT_WIDTH : 0);
  const booksFrame = {
    marginLeft: (ROW_INSET + booksOffset) * scale,
    width: rowWidth * scale,
    height: ROW_BASELINE * scale,
  };
  return (
    <View aria-hidden style={{ width: shelfWidth * scale, height: ROW_HEIGHT * scale }}>
      <ShelfBoard shelfWidth={shelfWidth} scale={scale} />
      {hasOrnament && <Ornament shelfWidth={shelfWidth} scale={scale} />}
      <View style={[styles.books, isCentered && styles.centered, booksFrame]}>
        {getFirstRowBooks(books, rowWidth).map((book) => (
          <Spine key={book.id} book={book} scale={scale} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  books: { flexDirection: 'row', alignItems: 'flex-end' },
  centered: { justifyContent: 'center' },
});
