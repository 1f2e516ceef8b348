import type { Locator } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';

/** Brings the app to a state, and returns an element that proves it. */
export type Scene = (app: AppDriver) => Promise<Locator>;

export type Scenes = Record<string, Scene>;

/** Longer timers never fire: they hide a toast or end a loading state. */
const MAX_TIMER_MS = 3000;

/** Opens `scene` and keeps it from ending, however slow the machine is. */
export async function openScene(
  app: AppDriver,
  scene: Scene,
): Promise<Locator> {
  await app.page.addInitScript(maxTimerMs => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, receiver, parameters) =>
        parameters[1] > maxTimerMs
          ? 0
          : Reflect.apply(target, receiver, parameters),
    });
  }, MAX_TIMER_MS);
  const sceneElement = await scene(app);
  await sceneElement.waitFor();
  await app.waitForStableScreen();
  return sceneElement;
}
