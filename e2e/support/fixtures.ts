import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { fixTapIntervals } from './taps';

export { expect };

export type DeviceOptions = { fontScale: number | undefined };

export const test = baseTest.extend<DeviceOptions & { app: AppDriver }>({
  fontScale: [undefined, { option: true }],
  /** Fails the test on an unexpected error or a request outside loopback. */
  app: async ({ context, page, locale, fontScale }, runTest) => {
    const app = new AppDriver(page, locale, fontScale);
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(String(error)));
    page.on('console', message => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await context.route(
      url => url.hostname !== '127.0.0.1',
      route => {
        errors.push(`Request outside loopback: ${route.request().url()}`);
        return route.abort();
      },
    );
    await fixTapIntervals(page);

    await runTest(app);

    await page.close();
    await app.stopProvider();
    expect(
      errors.filter(error => !app.isErrorAllowed(error)),
      'unexpected browser errors',
    ).toEqual([]);
  },
});
