import { type Browser, chromium } from 'playwright-core';
import { needProgram } from '../system-packages';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

export function chromiumPath(): string {
  const advice = 'Install Chromium or Google Chrome (on Debian: sudo apt-get install chromium), or set CHROME_PATH.';
  return process.env.CHROME_PATH ?? needProgram(NAMES, 'chromium', advice);
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: chromiumPath(), args: ['--disable-quic'] });
}
