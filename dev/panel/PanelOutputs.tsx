import type { ReactElement } from 'react';
import type { WidgetSnapshot } from '@/schemas/widget-snapshot';
import type { PreviewServices } from '../browser/preview-services';

function getWidgetUrl({ isEntitled, book }: WidgetSnapshot): string {
  if (!isEntitled) return 'spinery://upgrade';
  return book === null ? 'spinery://shelf' : `spinery://book/${encodeURIComponent(book.id)}`;
}

/** What the app has handed to the share sheet, the photo library and the widget. */
export function PanelOutputs({
  services: { share, photoLibrary, widget, links },
}: {
  services: PreviewServices;
}): ReactElement {
  const { snapshot } = widget;
  const images = {
    'Last shared image': share.sharedUris.at(-1),
    'Last saved image': photoLibrary.savedUris.at(-1),
  };
  return (
    <>
      {Object.entries(images).map(
        ([title, uri]) =>
          uri && (
            <section key={title}>
              <h2>{title}</h2>
              <a href={uri} download="spinery.png">
                <img src={uri} alt={title} />
              </a>
            </section>
          ),
      )}
      {snapshot && (
        <section>
          <h2>Widget snapshot</h2>
          <button onClick={() => links.emitEvent(getWidgetUrl(snapshot))}>tap the widget</button>
          <pre>{JSON.stringify(snapshot, null, 2)}</pre>
        </section>
      )}
    </>
  );
}
