import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { PreviewServices } from '../browser/preview-services';
import { PanelControls } from './PanelControls';
import { PanelOutputs } from './PanelOutputs';

const POLL_INTERVAL_MS = 200;

/** The app in a phone-sized frame, beside the controls of its stand-ins. */
export function PreviewPanel({ initialUrl }: { initialUrl: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // The stand-ins are mutable, so each poll stores a new wrapper to cause a render.
  const [{ services }, setPollResult] = useState<{ services?: PreviewServices | undefined }>({});

  useEffect(() => {
    const intervalId = setInterval(
      () => setPollResult({ services: frameRef.current?.contentWindow?.previewServices }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return (
    <div className="preview">
      <iframe ref={frameRef} title="Spinery" src={initialUrl} allow="camera" />
      <aside>
        <h1>Spinery preview</h1>
        {services && (
          <PanelControls
            services={services}
            onRestartApp={(query) =>
              frameRef.current?.contentWindow?.location.replace(`/?${query}`)
            }
          />
        )}
        {services && <PanelOutputs services={services} />}
      </aside>
    </div>
  );
}
