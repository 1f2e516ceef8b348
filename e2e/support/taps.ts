import type { Locator, Page } from '@playwright/test';

export type Box = { x: number; y: number; width: number; height: number };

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
    // A double click selects text, which cancels the press. A tap does not.
    addEventListener(
      'mousedown',
      event => {
        if (event.detail > 1) event.preventDefault();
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

/** Waits until `element` has stopped moving. */
export async function getBox(element: Locator): Promise<Box> {
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} has no bounding box`);
  return box;
}

export function getIntersection(first: Box, second: Box): Box | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Clicks a point of `element` that is also in one of `boxes`. */
export async function tapInside(element: Locator, boxes: Box[]): Promise<void> {
  const elementBox = await getBox(element);
  const area = boxes.map(box => getIntersection(elementBox, box)).find(Boolean);
  if (!area) throw new Error(`${element} overlaps no box in boxes`);
  await element
    .page()
    .mouse.click(area.x + area.width / 2, area.y + area.height / 2);
}
