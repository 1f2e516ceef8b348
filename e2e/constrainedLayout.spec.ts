import type { Locator } from '@playwright/test';

import { SCENES } from './scenes';
import { openScene } from './scenes/scene';
import { expect, test } from './support/fixtures';

/** Each returns the button that its state offers. */
const ERROR_SCENE_NAMES = ['explore-error', 'yours-catalog-error'];

function getEdges(locator: Locator): Promise<DOMRect> {
  return locator.evaluate(element => element.getBoundingClientRect().toJSON());
}

test.use({ reducedMotion: 'reduce' });

for (const [name, options] of Object.entries({
  'at 320 × 568': { locale: 'es-ES', viewport: { width: 320, height: 568 } },
  'at 200% font size': { locale: 'fr-FR', fontScale: 2 },
})) {
  test.describe(name, () => {
    test.use(options);

    for (const sceneName of ERROR_SCENE_NAMES) {
      test(`${sceneName} shows Retry above the tab bar`, async ({ app }) => {
        const button = await getEdges(await openScene(app, SCENES[sceneName]!));
        const tabBar = await getEdges(app.getByRole('tablist'));

        expect(button.bottom).toBeLessThan(tabBar.top);
      });
    }
  });
}

test.describe('the preview at 200% font size', () => {
  test.use({ fontScale: 2 });

  test('doubles body text', async ({ app }) => {
    await app.launchPreview({ isFirstLaunch: true });

    const notice = app.getText(app.t('ageNotice.notice'));
    await expect(notice).toHaveCSS('font-size', '32px');
  });

  test('stops at the limit of a button', async ({ app }) => {
    await app.launchPreview({ isFirstLaunch: true });

    const label = app.getText(app.t('ageNotice.continue'));
    await expect(label).toHaveCSS('font-size', '22.5px');
  });
});
