import { expect, type Page } from '@playwright/test';

/** Taps the date or time field with this label and answers with "YYYY-MM-DD" or "HH:mm". */
export async function pickDate(page: Page, label: string | RegExp, value: string) {
  await page.getByRole('button', { name: label }).click();
  const dialog = page.getByTestId('date-dialog');
  await dialog.locator('input').fill(value);
  await dialog.getByRole('button', { name: 'OK', exact: true }).click();
  await expect(dialog).toBeHidden();
}
