import type { Locator } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';

/** Brings the app to a state, and returns an element that proves it. */
export type Scene = (app: AppDriver) => Promise<Locator>;

export type Scenes = Record<string, Scene>;
