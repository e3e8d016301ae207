// Builds the release bundle of each platform and compiles it to build/<platform>.hbc.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_DIRECTORIES = ['benchmarks', 'dev', 'server', 'test'];
const MAX_BYTECODE_BYTES = 4_500_000;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command, args) {
  execFileSync(command, args, { stdio: 'inherit' });
}

function assertReleaseSourcesOnly(sourceMapPath) {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.includes(path.relative('.', source).split(path.sep)[0]),
  );
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development files: ${developmentSources.join(', ')}`);
  }
}

function buildBundle(platform) {
  const bundlePath = `build/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `build/${platform}.hbc`;

  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertReleaseSourcesOnly(sourceMapPath);

  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  // As in the native builds, -output-source-map moves debug information out of the bytecode.
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} is ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  console.log(`${bytecodePath}: ${(byteCount / 1e6).toFixed(2)} MB`);
}

mkdirSync('build', { recursive: true });
PLATFORMS.forEach(buildBundle);
