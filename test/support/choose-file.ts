import type { FileChooser, Page } from '@playwright/test';

/** Hands a file to the import screen. */
export async function chooseFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles(file);
}
