import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { enableLiveReload } from './browser/live-reload';
import { createPreviewServices } from './browser/preview-services';
import { discardStrayClicks } from './browser/stray-clicks';
import { enableScrollLocking } from './browser/touch-scrolling';
import { applyUrlParameters } from './browser/url-parameters';
import { PreviewPanel } from './panel/PreviewPanel';

const MIN_PANEL_WINDOW_WIDTH = 900;

async function startPreview(): Promise<void> {
  const root = createRoot(document.body.appendChild(document.createElement('main')));
  if (window.self === window.top && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    const appUrl = window.location.href;
    window.history.replaceState(null, '', '/');
    root.render(<PreviewPanel initialUrl={appUrl} />);
    return;
  }

  const services = createPreviewServices();
  await applyUrlParameters(services);
  enableScrollLocking();
  discardStrayClicks();
  enableLiveReload();
  window.previewServices = services;
  root.render(<App services={services} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
});
