import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { DEV, ROOT } from '@/dev/scripts/expo-cli';
import { serveFolder } from '@/dev/scripts/static-server';

import { button, figure, openBatch, openTab } from './support/batch-screen';
import { launchOptions, phoneScreen } from './support/chromium';

const GAP = 32;
const GROUND = '#d4d4d8';

const SCREENS: ['light' | 'dark', (page: Page) => Promise<unknown>][] = [
  ['light', (page) => figure(page, 'Today').waitFor()],
  ['dark', (page) => openBatch(page, 'Table quail')],
  [
    'light',
    async (page) => {
      await openTab(page, 'Brooding');
      await button(page, 'Replacement hens').click();
      await button(page, 'View report').click();
      await figure(page, 'How it adds up').waitFor();
    },
  ],
  [
    'dark',
    async (page) => {
      await openTab(page, 'Dashboard');
      await page.getByRole('img', { name: /profit/i }).waitFor();
    },
  ],
];

async function main() {
  const server = await serveFolder(path.join(DEV, 'dist'), 0);
  const browser = await chromium.launch(launchOptions);
  const pictures = [];
  for (const [colorScheme, open] of SCREENS) {
    const page = await browser.newPage({ ...phoneScreen, colorScheme, deviceScaleFactor: 1.5 });
    await page.clock.install({ time: '2027-04-12T09:00:00' });
    await page.goto(`http://localhost:${(server.address() as AddressInfo).port}/?demo`);
    await figure(page, 'Target').first().waitFor();
    await open(page);
    await page.waitForTimeout(1000);
    pictures.push(await page.screenshot());
  }
  await browser.close();
  server.close();
  await sharp(pictures, { join: { across: pictures.length, shim: GAP, background: GROUND } })
    .extend({ top: GAP, bottom: GAP, left: GAP, right: GAP, background: GROUND })
    .png({ palette: true })
    .toFile(path.join(ROOT, 'docs', 'images', 'screens.png'));
}

void main();
