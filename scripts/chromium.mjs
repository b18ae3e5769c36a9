import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** @returns {import('@playwright/test').LaunchOptions} */
export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return { executablePath, args: ['--disable-quic', '--font-render-hinting=none'] };
}
