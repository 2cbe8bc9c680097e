import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the browser at `CHROMIUM_PATH`, else `chromium` on the PATH, without its background network traffic. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
