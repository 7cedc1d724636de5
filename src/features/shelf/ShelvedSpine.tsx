import { memo, type ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Spine } from '@/components/bookcase/Spine';
import { describeSpine } from '@/logic/book-labels';
import { BOOK_MOVE_LABELS, getAvailableMoves, type BookMove } from '@/logic/book-moves';
import { ROW_BASELINE, ROW_INSET } from '@/logic/layout/row-layout';
import { SPINE_HEIGHTS } from '@/logic/spine/dimensions';
import type { Book } from '@/schemas/book';
import type { RevealRequest } from '@/state/interface-store';
import { SPINE_SLIDE_TIMING } from '@/theme/motion';
import type { DragValues } from './drag/drag-values';
import { RevealEffect } from './RevealEffect';

const PRESSED_RISE = 4;

interface ShelvedSpineProps {
  book: Book;
  /** The stored position, as a `SpinePoint`. */
  x: number;
  y: number;
  shelfName: string;
  shelfBookCount: number;
  shelfCount: number;
  isLifted: boolean;
  revealEffect: RevealRequest['effect'] | undefined;
  values: DragValues;
  onOpen(bookId: string): void;
  onMove(bookId: string, move: BookMove): void;
}

/** A spine that slides to its stored or displaced position. Touches go to the shelf's gesture. */
export const ShelvedSpine = memo(function ShelvedSpine({
  book,
  x,
  y,
  shelfName,
  shelfBookCount,
  shelfCount,
  isLifted,
  revealEffect,
  values: { displacements, pressedBookId },
  onOpen,
  onMove,
}: ShelvedSpineProps): ReactElement {
  const bookId = book.id;
  const point = useSharedValue({ x, y });

  useAnimatedReaction(
    () =>
      displacements.get()[bookId] ?? {
        x,
        y: pressedBookId.get() === bookId ? y - PRESSED_RISE : y,
      },
    (next, previous) => {
      const current = previous ?? point.get();
      if (next.x === current.x && next.y === current.y) return;
      const target = { x: next.x, y: next.y };
      // A lifted book's spine is invisible here, so it needs no animation.
      point.set(isLifted ? target : withTiming(target, SPINE_SLIDE_TIMING));
    },
  );

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: point.get().x }, { translateY: point.get().y }],
  }));

  const moves = getAvailableMoves(book.position, shelfBookCount, shelfCount);

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'activate') onOpen(bookId);
    else onMove(bookId, actionName as BookMove);
  }

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={describeSpine(book, shelfName, shelfBookCount)}
      accessibilityActions={[
        { name: 'activate', label: 'Open' },
        ...moves.map((move) => ({ name: move, label: BOOK_MOVE_LABELS[move] })),
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onAccessibilityTap={() => onOpen(bookId)}
      style={[
        styles.spine,
        { top: ROW_BASELINE - SPINE_HEIGHTS[book.height] },
        isLifted && styles.lifted,
        revealEffect !== undefined && styles.revealed,
        positionStyle,
      ]}
    >
      {revealEffect === undefined ? (
        <Spine book={book} />
      ) : (
        <RevealEffect effect={revealEffect}>
          <Spine book={book} />
        </RevealEffect>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  spine: { position: 'absolute', left: ROW_INSET },
  lifted: { opacity: 0 },
  revealed: { zIndex: 1 },
});
