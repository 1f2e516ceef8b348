import path from 'node:path';

import { SCENES } from './scenes';
import { openScene } from './scenes/scene';
import { expect, test } from './support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`captures ${sceneName}`, async ({ app, page }, { project }) => {
    const sceneElement = await openScene(app, scene);

    // A phone has no pointer to leave a button hovered.
    await page.mouse.move(0, 0);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, project.name, `${sceneName}.png`),
      animations: 'disabled',
    });

    // The state lasted until it was captured.
    await expect(sceneElement).toBeVisible();
  });
}
