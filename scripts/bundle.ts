/** Builds both production bundles into build/ and checks their content and size. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_ANDROID_BYTECODE_BYTES = 4.5 * BYTES_PER_MEGABYTE;
const PROJECT_ROOT = path.resolve(__dirname, '..');
const HERMESC_BY_OS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const binaryPath = HERMESC_BY_OS[process.platform];
  if (!binaryPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  return path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    binaryPath,
  );
}

/** Uses the options of the native release builds, which leave minification to hermesc. */
function createBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.ts',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      stdio: 'inherit',
    },
  );
}

/** A source map lists every module and asset by its path from the project root. */
function findDevSources(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  if (!sourceMap.sources.includes('/index.ts')) {
    throw new Error(
      `Unexpected path format in ${sourceMapPath}: sources lacks "/index.ts"`,
    );
  }
  return sourceMap.sources.filter(source => source.startsWith('/dev/'));
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  execFileSync(
    getHermescPath(),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  createBundle(platform, bundlePath);
  const devSources = findDevSources(`${bundlePath}.map`);
  if (devSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains files from dev/: ${devSources.join(', ')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);
  const byteCount = fs.statSync(bytecodePath).size;
  console.log(
    `${platform} bytecode: ${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`,
  );
  if (platform === 'android' && byteCount > MAX_ANDROID_BYTECODE_BYTES) {
    throw new Error(
      `The android bytecode has ${byteCount} bytes; the limit is ${MAX_ANDROID_BYTECODE_BYTES}`,
    );
  }
}
