import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCENES } from './scenes';
import { openScene } from './scenes/scene';
import { expect, test } from './support/fixtures';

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

test.use({ reducedMotion: 'reduce' });

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [sceneName, scene] of Object.entries(SCENES)) {
      test(`${sceneName} has no serious axe violation`, async ({
        app,
        page,
      }) => {
        await openScene(app, scene);

        expect(await findSeriousViolations(page)).toEqual([]);
      });
    }
  });
}

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`${sceneName} has no target under 48 px`, async ({ app, page }) => {
    await openScene(app, scene);

    expect(await findSmallTargets(page)).toEqual([]);
  });
}
