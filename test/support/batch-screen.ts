import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const dayRow = (page: Page, day: number) =>
  page.getByRole('listitem', { name: `Day ${day}`, exact: true });
export const goBack = (page: Page) => button(page, /^Back$/).click();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

/** From the Batches list, where a batch's card stands below its chores for today. */
export async function openBatch(page: Page, title: string, tab?: string) {
  await button(page, title).last().click();
  await figure(page, 'Batch summary').waitFor();
  if (tab) await openTab(page, tab);
}

/** Presses a sheet's button and waits for the sheet to close. */
export async function submit(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
