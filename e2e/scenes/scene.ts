import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';

/** Brings the app to a state, and returns an element that proves it. */
export type Scene = (app: AppDriver) => Promise<Locator>;

export type Scenes = Record<string, Scene>;

/** The toasts and the request timeout are longer; nothing else is. */
const MAX_TIMER_MS = 3000;

/** Opens `scene` and keeps it from ending, however slow the machine is. */
export async function openScene(app: AppDriver, scene: Scene): Promise<void> {
  await app.page.addInitScript(maxTimerMs => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, receiver, parameters) =>
        parameters[1] > maxTimerMs
          ? 0
          : Reflect.apply(target, receiver, parameters),
    });
  }, MAX_TIMER_MS);
  await expect(await scene(app)).toBeVisible();
  await app.waitForStableScreen();
}
