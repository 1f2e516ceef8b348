import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { fixTapIntervals } from './taps';

export { expect };

export const test = baseTest.extend<{ app: AppDriver }>({
  /** Fails the test on an unexpected error or a request outside loopback. */
  app: async ({ context, page, locale }, runTest) => {
    const app = new AppDriver(page, locale);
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
