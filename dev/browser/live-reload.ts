/** Reloads the page when Metro reports a changed source file. Disabled under WebDriver. */
export function enableLiveReload(): void {
  const bundleUrl = document.querySelector<HTMLScriptElement>('script[src]')?.src;
  if (navigator.webdriver || bundleUrl === undefined) return;

  const socket = new WebSocket(`ws://${window.location.host}/hot`);
  socket.addEventListener('open', () =>
    socket.send(JSON.stringify({ type: 'register-entrypoints', entryPoints: [bundleUrl] })),
  );
  socket.addEventListener('message', (event: MessageEvent<string>) => {
    const message: { type: string; body?: { isInitialUpdate?: boolean } } = JSON.parse(event.data);
    if (message.type === 'update' && !message.body?.isInitialUpdate) window.location.reload();
  });
}
