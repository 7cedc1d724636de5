import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** `filePath` is absolute or relative to the project root. */
export function readText(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

export function readAllText(filePaths: string[]): string {
  return filePaths.map(readText).join('\n');
}

/** Returns the sorted paths below `directory` that match `pattern`, prefixed with `directory`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.resolve(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .map((entry) => `${directory}/${entry.replaceAll(path.sep, '/')}`)
    .filter((filePath) => pattern.test(filePath))
    .sort();
}

export function listKotlinFiles(): string[] {
  return listFiles('android/app/src/main/java', /\.kt$/);
}

export function listSwiftFiles(): string[] {
  return ['ios/Shared', 'ios/Spinery', 'ios/SpineryWidget'].flatMap((directory) =>
    listFiles(directory, /\.swift$/),
  );
}

/**
 * Returns the sorted, distinct values of the first capture group. Throws when nothing matches, so
 * that an outdated `pattern` cannot pass a test by comparing empty lists.
 */
export function findCaptures(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].map((match) => match[1] ?? '');
  if (captures.length === 0) {
    throw new Error(`pattern ${pattern} has no match`);
  }
  return [...new Set(captures)].sort();
}

/** Returns the command's standard output. */
export function runReactNativeCommand(commandArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...commandArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
