import type { Page } from '@playwright/test';

const TAP_INTERVAL_MS = { separate: 800, double: 200 };

/**
 * Sets each click's `timeStamp` to a fixed interval after the previous one, so
 * that the press guard's decisions do not depend on the machine's speed.
 */
export async function fixTapIntervals(page: Page): Promise<void> {
  await page.addInitScript(intervalMs => {
    let timestamp = 0;
    addEventListener(
      'click',
      event => {
        timestamp += event.detail > 1 ? intervalMs.double : intervalMs.separate;
        Object.defineProperty(event, 'timeStamp', { value: timestamp });
      },
      { capture: true },
    );
  }, TAP_INTERVAL_MS);
}

/** Clicks whatever is under the pointer, as the second tap of a double tap. */
export async function sendSecondTap({ mouse }: Page): Promise<void> {
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}
