import type { Page } from '@playwright/test';

import { button, openTab } from './batch-screen';
import { chooseFile, type ChosenFile } from './choose-file';

export async function openBackup(page: Page) {
  await openTab(page, 'Settings');
  await button(page, 'Backup and restore').click();
}

/** From the sheet that says the backup is ready. */
export async function saveBackup(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Save to a folder').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  return download;
}

export const chooseBackup = (page: Page, file: ChosenFile) =>
  chooseFile(page, file, 'Restore from a file');
