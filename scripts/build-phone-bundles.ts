import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'tests', 'benchmarks'];
const MAX_JAVASCRIPT_BYTE_COUNT = 4_000_000;

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface BundlePaths {
  directory: string;
  javascript: string;
  sourceMap: string;
  bytecode: string;
}

function getBundlePaths(platform: string): BundlePaths {
  const directory = path.join(PROJECT_ROOT, 'build', platform);
  return {
    directory,
    javascript: path.join(directory, 'index.bundle'),
    sourceMap: path.join(directory, 'index.bundle.map'),
    bytecode: path.join(directory, 'index.hbc'),
  };
}

function bundleJavaScript(platform: string, paths: BundlePaths): void {
  execFileSync(
    process.execPath,
    [
      path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${paths.javascript}`,
      `--sourcemap-output=${paths.sourceMap}`,
      `--assets-dest=${paths.directory}`,
    ],
    { cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function compileBytecode(paths: BundlePaths): void {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (!compilerPath) {
    throw new Error(`hermes-compiler has no binary for platform ${process.platform}`);
  }
  execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', compilerPath),
    ['-emit-binary', '-O', '-w', '-out', paths.bytecode, paths.javascript],
    { stdio: 'inherit' },
  );
}

function assertNoDevelopmentCode(paths: BundlePaths): void {
  const { sources } = JSON.parse(readFileSync(paths.sourceMap, 'utf8')) as { sources: string[] };
  const developmentSources = sources
    .map((source) => path.relative(PROJECT_ROOT, source))
    .filter((source) =>
      DEVELOPMENT_DIRECTORIES.some((directory) => source.startsWith(directory + path.sep)),
    );
  if (developmentSources.length > 0) {
    throw new Error(`${paths.javascript} holds development code: ${developmentSources.join(', ')}`);
  }
}

function assertSizeWithinLimit(paths: BundlePaths): void {
  const byteCount = statSync(paths.javascript).size;
  if (byteCount > MAX_JAVASCRIPT_BYTE_COUNT) {
    throw new Error(
      `${paths.javascript} has ${byteCount} bytes; the limit is ${MAX_JAVASCRIPT_BYTE_COUNT}`,
    );
  }
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const paths = getBundlePaths(platform);
  rmSync(paths.directory, { recursive: true, force: true });
  mkdirSync(paths.directory, { recursive: true });

  bundleJavaScript(platform, paths);
  assertNoDevelopmentCode(paths);
  assertSizeWithinLimit(paths);
  compileBytecode(paths);

  const javascriptSize = formatFileSize(paths.javascript);
  const bytecodeSize = formatFileSize(paths.bytecode);
  console.log(`${platform}: ${javascriptSize} of JavaScript, ${bytecodeSize} of Hermes bytecode`);
}
