import path from 'node:path';

import type { Page } from '@playwright/test';

import { SCENES } from './scenes';
import { openScene } from './scenes/scene';
import { expect, test } from './support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');

/**
 * Harsher than a phone: react-native-web reports a `fontScale` of 1, so the
 * large-text layouts stay off, and it ignores `maxFontSizeMultiplier`.
 */
async function scaleText(page: Page, textScale = 1): Promise<void> {
  await page.locator('[dir="auto"]').evaluateAll((elements, scale) => {
    // All sizes are read first, because nested text inherits its size.
    const measurements = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { style: element.style, fontSize, lineHeight };
    });
    for (const { style, fontSize, lineHeight } of measurements) {
      style.fontSize = `calc(${fontSize} * ${scale})`;
      style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, textScale);
}

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`captures ${sceneName}`, async ({ app, page }, { project }) => {
    const sceneElement = await openScene(app, scene);
    await scaleText(page, project.metadata.textScale);

    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, project.name, `${sceneName}.png`),
      animations: 'disabled',
    });

    // The state lasted until it was captured.
    await expect(sceneElement).toBeVisible();
  });
}
