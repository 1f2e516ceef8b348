import type { Locator } from '@playwright/test';

const POINTER_MOVE_COUNT = 12;

/** Drags from the center of `element` by a distance in pixels. */
export async function dragElement(
  element: Locator,
  { x = 0, y = 0 }: { x?: number; y?: number },
): Promise<void> {
  // Waits until the element has stopped moving.
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} has no bounding box`);
  const { mouse } = element.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
    steps: POINTER_MOVE_COUNT,
  });
  await mouse.up();
}

export function swipeLeft(row: Locator): Promise<void> {
  return dragElement(row, { x: -180 });
}

export async function scrollToCenter(element: Locator): Promise<Locator> {
  await element.evaluate(node => node.scrollIntoView({ block: 'center' }));
  return element;
}
