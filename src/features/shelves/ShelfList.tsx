import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useBottomPadding } from '@/components/use-bottom-padding';
import type { ShelfContents } from '@/logic/book-order';
import { useShelfContents } from '@/state/library-hooks';
import { GUTTER, SPACING } from '@/theme/metrics';
import { CARD_GAP, getSlotHeight } from './card-layout';
import { DraggableSlot } from './reorder/DraggableSlot';
import { useShelfReorder } from './reorder/use-shelf-reorder';
import { ShelfCard } from './ShelfCard';
import { useMoveShelf } from './use-move-shelf';
import { useShelfMenu } from './use-shelf-menu';

/** The number of cards that are mounted beyond each edge of the viewport. */
const OVERSCAN_CARD_COUNT = 2;

/**
 * The shelves as reorderable cards. It mounts only the cards near the viewport, and does not use
 * FlashList, which would recycle the card that holds the gesture.
 */
export function ShelfList({ footer }: { footer: ReactNode }): ReactElement {
  const window = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const isMotionReduced = useReducedMotion();
  const contents = useShelfContents();
  const openMenu = useShelfMenu({ hasMoveOptions: true });
  const moveShelf = useMoveShelf();
  const [viewportHeight, setViewportHeight] = useState(window.height);
  const slotHeight = getSlotHeight(window.fontScale);
  const reorder = useShelfReorder(slotHeight, viewportHeight - paddingBottom);
  const { scrollViewRef, scrollHandler, firstVisibleIndex } = reorder.scroll;
  const shelfCount = contents.length;
  const previousShelfCountRef = useRef(shelfCount);

  function shouldMountCard({ shelf }: ShelfContents): boolean {
    const lastVisibleIndex = firstVisibleIndex + Math.ceil(viewportHeight / slotHeight);
    const isNearViewport =
      shelf.order >= firstVisibleIndex - OVERSCAN_CARD_COUNT &&
      shelf.order <= lastVisibleIndex + OVERSCAN_CARD_COUNT;
    return isNearViewport || shelf.id === reorder.liftedShelfId;
  }

  function renderCard({ shelf, books }: ShelfContents): ReactElement {
    const card = (
      <ShelfCard
        key={shelf.id}
        shelf={shelf}
        books={books}
        shelfCount={shelfCount}
        isLifted={shelf.id === reorder.liftedShelfId}
        onOpenMenu={openMenu}
        onMove={moveShelf}
      />
    );
    if (shelfCount === 1) return card;
    return (
      <DraggableSlot key={shelf.id} shelf={shelf} reorder={reorder}>
        {card}
      </DraggableSlot>
    );
  }

  function updateViewportHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The height can be 0 while another screen covers this one.
    if (layout.height > 0) setViewportHeight(layout.height);
  }

  function scrollToAddedShelf(): void {
    if (shelfCount > previousShelfCountRef.current) {
      scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
    previousShelfCountRef.current = shelfCount;
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      scrollEnabled={reorder.liftedShelfId === null}
      scrollEventThrottle={16}
      onScroll={scrollHandler}
      onLayout={updateViewportHeight}
      onContentSizeChange={scrollToAddedShelf}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={[styles.cards, { height: shelfCount * slotHeight }]}>
        {contents.filter(shouldMountCard).map(renderCard)}
      </View>
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  cards: { paddingBottom: CARD_GAP },
});
