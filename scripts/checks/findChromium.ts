import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { onPath } from './onPath';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  [...onPath(NAMES), chromium.executablePath()].find(existsSync);
