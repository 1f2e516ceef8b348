import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The installed Chromium: `CHROMIUM_PATH`, or `chromium` on the PATH. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    // Restricts Chromium's own requests, which bypass routing, to loopback.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}
