import { useMemo } from 'react';
import { getPreviewBooks } from '@/logic/preview-books';
import type { SpineBook } from '@/schemas/book';
import { useShelfContents } from './library-hooks';

export function usePreviewBooks(): readonly SpineBook[] {
  const shelfContents = useShelfContents();
  return useMemo(() => getPreviewBooks(shelfContents), [shelfContents]);
}
