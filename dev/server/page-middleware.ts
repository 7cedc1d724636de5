import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import connect from 'connect';
import serveStatic from 'serve-static';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const STATIC_DIRECTORIES = {
  '/preview/assets': 'assets',
  '/preview/samples': 'dev/samples',
  '/preview/tesseract': 'node_modules/tesseract.js/dist',
  '/preview/tesseract-core': 'node_modules/tesseract.js-core',
  '/preview/tesseract-data': 'node_modules/@tesseract.js-data/eng/4.0.0_best_int',
};

function renderFontFaces(): string {
  return readdirSync(path.join(PROJECT_DIRECTORY, 'assets/fonts'))
    .map(
      (fileName) =>
        `@font-face { font-family: '${path.parse(fileName).name}'; src: url(/preview/assets/fonts/${fileName}); }`,
    )
    .join('\n');
}

function renderPage(bundlePath: string): string {
  return `<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
  <title>Spinery</title>
  <link rel="icon" href="/preview/assets/icon/app-icon-small.png" />
  <style>${renderFontFaces()}\n${readFileSync(path.join(__dirname, 'page.css'), 'utf8')}</style>
  <body><script src="${bundlePath}"></script></body>
</html>`;
}

/** Serves a page that runs the bundle at `bundlePath`, with the fonts and the files that the stand-ins load. */
export function createPageMiddleware(bundlePath: string): connect.Server {
  const middleware = connect();
  for (const [urlPath, directory] of Object.entries(STATIC_DIRECTORIES)) {
    middleware.use(urlPath, serveStatic(path.join(PROJECT_DIRECTORY, directory)));
  }
  middleware.use((request, response, next) => {
    if (request.url?.split('?')[0] !== '/') return next();
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(renderPage(bundlePath));
  });
  return middleware;
}
