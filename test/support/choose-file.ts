import type { FileChooser, Page } from '@playwright/test';

import { button } from './batch-screen';

export type ChosenFile = Parameters<FileChooser['setFiles']>[0];

/** Presses the button that asks for a file, and hands this one over. */
export async function chooseFile(page: Page, file: ChosenFile, name = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(file);
}
