import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCENES } from './scenes';
import { openScene } from './scenes/scene';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const DARK_BACKGROUND = 'rgb(21, 17, 12)';
const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=menuitem]';

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            control =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Resolves once the app has rendered in the dark theme. */
async function switchToDarkTheme(app: AppDriver): Promise<void> {
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await app.page.waitForFunction(
    color =>
      [...document.querySelectorAll('#root div')].some(
        element => getComputedStyle(element).backgroundColor === color,
      ),
    DARK_BACKGROUND,
  );
  await app.waitForStableScreen();
}

test.use({ colorScheme: 'light', reducedMotion: 'reduce' });

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`${sceneName} is accessible`, async ({ app, page }) => {
    const sceneElement = await openScene(app, scene);

    const smallTargets = await findSmallTargets(page);
    const lightViolations = await findSeriousViolations(page);
    await switchToDarkTheme(app);
    const darkViolations = await findSeriousViolations(page);

    await expect(sceneElement).toBeVisible();
    expect({ smallTargets, lightViolations, darkViolations }).toEqual({
      smallTargets: [],
      lightViolations: [],
      darkViolations: [],
    });
  });
}
