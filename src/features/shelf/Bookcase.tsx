import { useImperativeHandle, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useDerivedValue } from 'react-native-reanimated';
import { useAutoScroll } from '@/components/scroll/use-auto-scroll';
import { useTrackedScroll } from '@/components/scroll/use-tracked-scroll';
import type { BookMove } from '@/logic/book-moves';
import {
  computeBookcaseLayout,
  findShelfInView,
  sliceLayout,
} from '@/logic/layout/bookcase-layout';
import { createDragArea } from '@/logic/layout/drag-area';
import { getRowWidth, ROW_HEIGHT } from '@/logic/layout/row-layout';
import {
  getViewportRange,
  PLACEHOLDER_OVERSCAN,
  SPINE_OVERSCAN,
} from '@/logic/layout/vertical-range';
import type { Shelf } from '@/schemas/shelf';
import { useShelfContents } from '@/state/library-hooks';
import { useDragValues } from './drag/drag-values';
import { LiftedSpine } from './drag/LiftedSpine';
import { useEdgeSpeed } from './drag/use-edge-speed';
import { useDragLifecycle } from './drag/use-drag-lifecycle';
import { useReflow } from './drag/use-reflow';
import { useShelfGesture } from './drag/use-shelf-gesture';
import { MountedRows } from './MountedRows';
import { ScrollEdge } from './ScrollEdge';
import { getHeaderHeight, ShelfHeader } from './ShelfHeader';
import { useReveal } from './use-reveal';

export interface BookcaseHandle {
  getShelfInView(): Shelf | undefined;
}

interface BookcaseProps {
  ref?: Ref<BookcaseHandle>;
  width: number;
  /** Scrollable space under the last shelf. */
  bottomPadding: number;
  onOpenBook(bookId: string): void;
  onMoveBook(bookId: string, move: BookMove): void;
  onOpenShelfMenu(shelf: Shelf): void;
}

/** The scrolling shelves with their drag. Only the rows near the viewport are mounted. */
export function Bookcase({
  ref,
  width,
  bottomPadding,
  onOpenBook,
  onMoveBook,
  onOpenShelfMenu,
}: BookcaseProps): ReactElement {
  const window = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(window.height);
  const contents = useShelfContents();
  const scroll = useTrackedScroll(ROW_HEIGHT);
  const { scrollViewRef, scrollHandler, scrollOffset, firstVisibleIndex } = scroll;
  const rowWidth = getRowWidth(width);
  const headerHeight = getHeaderHeight(window.fontScale);

  const layout = useMemo(
    () => computeBookcaseLayout(contents, rowWidth, headerHeight),
    [contents, rowWidth, headerHeight],
  );
  const contentHeight = layout.height + bottomPadding;
  const mountedShelves = sliceLayout(
    layout,
    getViewportRange(firstVisibleIndex, viewportHeight, PLACEHOLDER_OVERSCAN),
  );
  const spineRange = useMemo(
    () => getViewportRange(firstVisibleIndex, viewportHeight, SPINE_OVERSCAN),
    [firstVisibleIndex, viewportHeight],
  );
  const dragArea = useMemo(
    () => createDragArea(sliceLayout(layout, spineRange), rowWidth),
    [layout, spineRange, rowWidth],
  );
  const area = useDerivedValue(() => dragArea);

  const values = useDragValues();
  const lifecycle = useDragLifecycle(values, rowWidth);
  const { liftedBook } = lifecycle;
  const isDragging = liftedBook !== undefined;
  const gesture = useShelfGesture({ values, area, scroll, lifecycle, onOpenBook });
  useReflow(values, area, scrollOffset);
  const speed = useEdgeSpeed(values, viewportHeight);
  useAutoScroll(scroll, { isDragging, speed, maxOffset: contentHeight - viewportHeight });

  const reveal = useReveal(layout, scroll, viewportHeight - bottomPadding);
  useImperativeHandle(ref, () => ({
    getShelfInView: () => findShelfInView(layout, scrollOffset.get()),
  }));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A screen that another screen covers can report a height of 0.
    if (nativeEvent.layout.height > 0) setViewportHeight(nativeEvent.layout.height);
  }

  return (
    <View style={styles.viewport} onLayout={handleLayout}>
      <Animated.ScrollView
        ref={scrollViewRef}
        testID="bookcase"
        scrollEnabled={!isDragging}
        scrollEventThrottle={16}
        onScroll={scrollHandler}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={{ height: contentHeight }}>
            <MountedRows
              shelves={mountedShelves}
              spineRange={spineRange}
              shelfCount={contents.length}
              shelfWidth={width}
              area={area}
              values={values}
              liftedBookId={liftedBook?.id}
              reveal={reveal}
              onOpenBook={onOpenBook}
              onMoveBook={onMoveBook}
            />
            {mountedShelves.map(({ shelf, bookCount, top }) => (
              <ShelfHeader
                key={shelf.id}
                shelf={shelf}
                bookCount={bookCount}
                top={top}
                height={headerHeight}
                onOpenMenu={onOpenShelfMenu}
              />
            ))}
          </View>
        </GestureDetector>
      </Animated.ScrollView>
      <ScrollEdge scrollOffset={scrollOffset} />
      {isDragging && <LiftedSpine book={liftedBook} values={values} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
