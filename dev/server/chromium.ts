import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined)
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};
