/** Checks autolinking and runs codegen for both platforms. Needs no Android or Apple SDK. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');

type NativeModule = { name: string };
type AutolinkingReport = {
  dependencies: NativeModule[];
  duplicates: NativeModule[];
};

/** `verify` exits with 0 when it finds duplicates, so this function reads its JSON report. */
function verifyAutolinking(platform: string): void {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/autolinking'),
      'verify',
      `--platform=${platform}`,
      '--json',
    ],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  const { dependencies, duplicates }: AutolinkingReport = JSON.parse(output);
  if (duplicates.length > 0) {
    const names = duplicates.map(duplicate => duplicate.name).join(', ');
    throw new Error(`Duplicate native modules for ${platform}: ${names}`);
  }
  console.log(
    `${platform} autolinking: ${dependencies.length} modules, no duplicates`,
  );
}

function verifyCodegen(platform: string): void {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'hopshelf-codegen-'),
  );
  try {
    execFileSync(
      process.execPath,
      [
        require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
        `--path=${PROJECT_ROOT}`,
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
        '--source=app',
        // Without this flag, the core artifacts are written into node_modules.
        '--forceOutputPath',
      ],
      { cwd: PROJECT_ROOT, encoding: 'utf8' },
    );
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
  console.log(`${platform} codegen: passed`);
}

for (const platform of ['android', 'ios']) {
  verifyAutolinking(platform);
  verifyCodegen(platform);
}
