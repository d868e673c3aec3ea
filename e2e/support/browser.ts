import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
  (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)),
);

export const launchOptions = {
  executablePath: process.env.CHROMIUM || onPath.find(existsSync),
  args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE = {
  viewport: { width: 360, height: 780 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  // Its installing would slow every test. Those that are about it allow it.
  serviceWorkers: 'block' as const,
};
