import path from 'node:path';

import type { Page } from '@playwright/test';

import { IMAGE_ORIGIN } from './beers';

const DEV_DIRECTORY = path.join(__dirname, '..', '..', 'dev');

/** Stands in for the provider's image host. */
export async function serveImages(page: Page): Promise<void> {
  await page.route(`${IMAGE_ORIGIN}/labels/*`, route => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: path.join(DEV_DIRECTORY, pathname) });
  });
  // 9:16 on white, like the provider's photographs.
  await page.route(`${IMAGE_ORIGIN}/bottle.svg`, route =>
    route.fulfill({ path: path.join(__dirname, 'bottle.svg') }),
  );
  await page.route(`${IMAGE_ORIGIN}/corrupt.jpg`, route =>
    route.fulfill({ contentType: 'image/jpeg', body: 'not an image' }),
  );
}
