import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const findOnPath = (...names: string[]) =>
  names
    .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);

export const fullChromium = {
  executablePath: process.env.CHROMIUM || findOnPath('chromium', 'chromium-browser', 'google-chrome'),
  args: ['--disable-gpu', '--disable-quic'],
};

/** The whole browser draws its own toolbars for every test, which the headless shell has none of. */
export const launchOptions = {
  ...fullChromium,
  executablePath:
    process.env.CHROMIUM || (findOnPath('chromium-headless-shell') ?? fullChromium.executablePath),
};

export const PHONE = {
  viewport: { width: 360, height: 780 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  // Its installing would slow every test. Those that are about it allow it.
  serviceWorkers: 'block' as const,
};
