import { useMemo, useState } from 'react';
import { useSafeWidth } from '@/components/use-content-width';
import { computeExportPages, type ExportPage } from '@/logic/layout/export-layout';
import type { Shelf } from '@/schemas/shelf';
import { useShelfContents } from '@/state/library-hooks';

export interface ExportSelection {
  /** Undefined when all shelves are selected. */
  shelf: Shelf | undefined;
  /** Empty when the selection has no books. */
  pages: readonly ExportPage[];
  pageIndex: number;
  selectShelf(shelfId: string | undefined): void;
  selectPage(pageIndex: number): void;
}

/** Holds the shelf and the page in the preview. An undefined shelf id selects all shelves. */
export function useExportSelection(initialShelfId: string | undefined): ExportSelection {
  const allContents = useShelfContents();
  const screenWidth = useSafeWidth();
  const [shelfId, setShelfId] = useState(initialShelfId);
  const [pageIndex, setPageIndex] = useState(0);
  const selectedContents = allContents.find(({ shelf }) => shelf.id === shelfId);

  const pages = useMemo(() => {
    const contents = selectedContents ? [selectedContents] : allContents;
    return computeExportPages(
      contents.map(({ books }) => books),
      screenWidth,
    );
  }, [selectedContents, allContents, screenWidth]);

  function selectShelf(nextShelfId: string | undefined): void {
    if (nextShelfId === shelfId) return;
    setShelfId(nextShelfId);
    setPageIndex(0);
  }

  return {
    shelf: selectedContents?.shelf,
    pages,
    pageIndex: Math.max(0, Math.min(pageIndex, pages.length - 1)),
    selectShelf,
    selectPage: setPageIndex,
  };
}
