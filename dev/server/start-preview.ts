import path from 'node:path';
import { loadConfig, runServer } from 'metro';
import { createPageMiddleware } from './page-middleware';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 5200);
const BUNDLE_PATH = '/dev/index.bundle?platform=web';

async function startPreview(): Promise<void> {
  const config = await loadConfig({
    config: path.join(__dirname, '../metro.config.js'),
    port: PORT,
  });
  await runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [createPageMiddleware(BUNDLE_PATH)],
  });

  const origin = `http://${HOST}:${PORT}`;
  console.log('Building the preview. The first build takes about a minute.');
  const response = await fetch(`${origin}${BUNDLE_PATH}`);
  const responseText = await response.text();
  if (!response.ok)
    throw new Error(`the bundle request returned status ${response.status}: ${responseText}`);

  console.log(
    `\nSpinery is ready:\n  Preview        ${origin}/\n  Fresh install  ${origin}/?scenario=fresh\n  5,000 books    ${origin}/?scenario=large\n`,
  );
}

startPreview().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
