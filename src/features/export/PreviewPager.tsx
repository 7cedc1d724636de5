import { useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ExportPage } from '@/logic/layout/export-layout';
import { PagerControls } from './PagerControls';
import { PreviewPage } from './PreviewPage';
import type { ExportSelection } from './use-export-selection';

/** The current page and its neighbours. A page holds well over a hundred spines. */
const MOUNTED_PAGE_COUNT = 3;

/** The pages of `selection`, changed by a swipe or with the buttons under them. */
export function PreviewPager({ selection }: { selection: ExportSelection }): ReactElement {
  const { shelf, pages, pageIndex, selectPage } = selection;
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<ExportPage>>(null);
  const visibleIndexRef = useRef(pageIndex);
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A screen that another screen covers can report a width of 0.
    if (nativeEvent.layout.width > 0) setViewport(nativeEvent.layout);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visibleIndex = Math.round(
      nativeEvent.contentOffset.x / nativeEvent.layoutMeasurement.width,
    );
    // The first half of a button's scroll animation must not reselect the previous page.
    if (visibleIndex === visibleIndexRef.current || pages[visibleIndex] === undefined) return;
    visibleIndexRef.current = visibleIndex;
    selectPage(visibleIndex);
  }

  function scrollToPage(index: number): void {
    selectPage(index);
    listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  return (
    <View style={styles.fill}>
      <View testID="export-preview" onLayout={handleLayout} style={styles.fill}>
        {viewport !== null && (
          <FlatList
            // A rotation changes every page's offset; remounting returns to `pageIndex`.
            key={viewport.width}
            ref={listRef}
            data={pages}
            horizontal
            pagingEnabled
            scrollEnabled={pages.length > 1}
            showsHorizontalScrollIndicator={false}
            initialScrollIndex={pageIndex}
            initialNumToRender={1}
            maxToRenderPerBatch={1}
            windowSize={MOUNTED_PAGE_COUNT}
            getItemLayout={(_pages, index) => ({
              index,
              length: viewport.width,
              offset: index * viewport.width,
            })}
            renderItem={({ item, index }) => (
              <PreviewPage
                page={item}
                sourceName={shelf?.name ?? 'all shelves'}
                isCurrent={index === pageIndex}
                viewport={viewport}
              />
            )}
            onScroll={handleScroll}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {pages.length > 1 && (
        <PagerControls pageIndex={pageIndex} pageCount={pages.length} onSelect={scrollToPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
