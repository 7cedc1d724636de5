import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { createSpinePreviews } from '@/logic/import/book-drafts';
import { type ImportPreview } from '@/logic/import/import-preview';
import type { BookRow } from '@/logic/import/parse-row';
import { describeFoundBooks } from '@/logic/import/preview-text';
import { ShelfBanner } from './ShelfBanner';

/** Enough of the thinnest spines to fill the banner on a tablet. */
const BANNER_BOOK_COUNT = 60;

interface ReviewHeaderProps {
  fileName: string;
  preview: ImportPreview;
  includedRows: readonly BookRow[];
}

export function ReviewHeader({ fileName, preview, includedRows }: ReviewHeaderProps): ReactElement {
  const hasNewBooks = preview.groups.length > 0;
  const rows = hasNewBooks ? includedRows : preview.existingRows;
  const books = useMemo(() => createSpinePreviews(rows.slice(0, BANNER_BOOK_COUNT)), [rows]);
  return (
    <>
      <ShelfBanner books={books} />
      <View style={styles.heading}>
        <AppText variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        <AppText role="heading" variant="headline">
          {describeFoundBooks(preview)}
        </AppText>
        {!hasNewBooks && <AppText tone="muted">There’s nothing new to add.</AppText>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
