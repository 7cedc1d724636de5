import type { ReactElement } from 'react';
import { EmptyExport } from '@/features/export/EmptyExport';
import { ExportButtons } from '@/features/export/ExportButtons';
import { ExportFrame } from '@/features/export/ExportFrame';
import { PreviewPager } from '@/features/export/PreviewPager';
import { ShelfChips } from '@/features/export/ShelfChips';
import { useExportActions } from '@/features/export/use-export-actions';
import { useExportSelection } from '@/features/export/use-export-selection';
import type { ScreenProps } from './routes';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactElement {
  const selection = useExportSelection(route.params.shelfId);
  const actions = useExportActions(selection);
  const { shelf, pages, selectShelf } = selection;

  return (
    <ExportFrame
      captureView={actions.captureView}
      chips={<ShelfChips selectedShelfId={shelf?.id} onSelect={selectShelf} />}
      buttons={<ExportButtons actions={actions} pageCount={pages.length} />}
    >
      {pages.length > 0 ? (
        <PreviewPager key={shelf?.id} selection={selection} />
      ) : (
        <EmptyExport
          onAdd={() => navigation.navigate('BookForm', shelf ? { shelfId: shelf.id } : {})}
        />
      )}
    </ExportFrame>
  );
}
