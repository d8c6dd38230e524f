import { expect, type Page } from '@playwright/test';

import { field } from './batch-screen';
import { pickDate } from './pick-date';

interface NewIncubator {
  name?: string;
  type?: 'Still air' | 'Forced air' | 'Cabinet' | 'Automatic';
  capacity?: number;
}

interface NewBatch {
  bird?: string;
  /** The name of one to choose, or one to add. Left out: the one offered, or a new forced-air one. */
  incubator?: string | NewIncubator;
  hatcher?: string;
  eggs?: number | string;
  setDate?: string;
  breed?: string;
  eggSource?: string;
  name?: string;
}

const startingWith = (words: string) => new RegExp(`^${words}`);
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const type = (page: Page, name: string, text: string) => field(page, name).fill(text);

export const tap = (page: Page, name: string) => button(page, name).click();

export async function fillIncubator(page: Page, incubator: NewIncubator) {
  await type(page, 'Incubator name', incubator.name ?? 'Barn');
  await page
    .getByRole('radiogroup', { name: 'Type', exact: true })
    .getByRole('radio', { name: startingWith(incubator.type ?? 'Forced air') })
    .click();
  await type(page, 'Capacity', String(incubator.capacity ?? 48));
}

async function chooseIncubator(page: Page, incubator: NewBatch['incubator']) {
  await expect(page.getByText('Step 2 of 5')).toBeVisible();
  if (typeof incubator === 'string') {
    const select = page.getByRole('button', { name: /^Incubator:/ });
    if (await select.isVisible()) await select.click();
    await page.getByRole('radio', { name: startingWith(`${incubator} Holds`) }).click();
  } else if (await page.getByText('Add your incubator').isVisible()) {
    await fillIncubator(page, incubator ?? {});
  } else if (incubator) {
    await tap(page, 'Add incubator');
    await fillIncubator(page, incubator);
    await tap(page, 'Save incubator');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
}

/** From the Batches list to the wizard's review step. By default, 24 chicken eggs set today. */
export async function reviewBatch(page: Page, batch: NewBatch = {}) {
  await tap(page, 'Start batch');
  await page
    .getByRole('button', { name: startingWith(`${batch.bird ?? 'Chicken'} \\d+ days`) })
    .click();
  await chooseIncubator(page, batch.incubator);
  if (batch.hatcher) {
    await page.getByRole('button', { name: /^Hatcher:/ }).click();
    await page
      .getByRole('dialog')
      .getByRole('radio', { name: startingWith(batch.hatcher) })
      .click();
  }
  await tap(page, 'Next');
  await type(page, 'Eggs set', String(batch.eggs ?? 24));
  if (batch.setDate) await pickDate(page, 'Set date', batch.setDate);
  if (batch.breed) await type(page, 'Breed', batch.breed);
  if (batch.eggSource) await type(page, 'Egg source', batch.eggSource);
  if (batch.name) await type(page, 'Batch name', batch.name);
  await tap(page, 'Next');
  await expect(button(page, 'Save batch')).toBeVisible();
}

export async function saveReviewedBatch(page: Page) {
  await tap(page, 'Save batch');
  await expect(page.getByRole('heading', { name: 'New batch' })).toBeHidden();
}

/** From the Batches list to the new batch's own screen. */
export async function startBatch(page: Page, batch: NewBatch = {}) {
  await reviewBatch(page, batch);
  await saveReviewedBatch(page);
}
