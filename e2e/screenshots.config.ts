import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import type { DeviceOptions } from './support/fixtures';

const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig<DeviceOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: '../test-results/screenshots',
  use: { ...baseConfig.use, deviceScaleFactor: 2, reducedMotion: 'reduce' },
  // A project's name is its directory under screenshots/.
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'fr-small', use: { locale: 'fr-FR', viewport: SMALL_PHONE } },
    { name: 'es-small', use: { locale: 'es-ES', viewport: SMALL_PHONE } },
    { name: 'fr-large', use: { locale: 'fr-FR', fontScale: 2 } },
  ],
});
