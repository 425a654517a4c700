import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function getChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (chromiumPath === undefined) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return chromiumPath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: getChromiumPath(), args: ['--disable-gpu', '--disable-quic'] });
}
