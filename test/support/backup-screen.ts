import type { FileChooser, Page } from '@playwright/test';

import { button, openTab } from './batch-screen';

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

export async function chooseBackup(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore from a file').click();
  await (await chooser).setFiles(file);
}
