import type { Page } from '@playwright/test';

import {
  button,
  field,
  figure,
  fill,
  goBack,
  openBatch,
  openTab,
  submit,
} from '../support/batch-screen';
import { aBatch, aFarm, anEntry, anIncubator, anOutcome } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { seedFarm } from '../support/seed-farm';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

test('Finances', async ({ app, page }) => {
  await seedFarm(page, aFarm({ batches: [aBatch({ name: 'Layers' })] }));
  await app.open({ at: '2027-03-22T09:00:00Z' });
  await openBatch(page, 'Layers', 'Money');
  await expect(page.getByText('No costs or sales yet')).toBeVisible();
  for (const [kind, Amount] of [
    ['Eggs', '30'],
    ['Electricity', '10'],
    ['Feed', '10'],
  ]) {
    await button(page, 'Add cost').click();
    await choose(page, kind);
    await fill(page, { Amount });
    await submit(page, 'Save cost');
  }
  await button(page, 'Add sale').click();
  await fill(page, { Amount: '90' });
  await submit(page, 'Save sale');
  await expect(figure(page, 'Cost per chick')).toContainText('—');

  await openTab(page, 'Actions');
  await button(page, 'Mark hatched').click();
  await fill(page, { Hatched: '20' });
  await submit(page, 'Save outcome');
  await expect(figure(page, 'How it adds up')).toContainText(/£2\.50.*80\.0\s%.*\+£40/);

  await goBack(page);
  await openTab(page, 'Money');
  await expect(figure(page, 'Cost per chick')).toContainText('£2.50');
  await expect(figure(page, 'Profit')).toContainText('+£40');
  await expect(figure(page, 'ROI')).toContainText('80.0 %');
});

test('amounts are worked out, corrected and deleted, and break-even follows', async ({
  app,
  page,
}) => {
  const batch = aBatch({ name: 'Layers', outcome: anOutcome(), money: [anEntry('eggs', 3000)] });
  await seedFarm(page, aFarm({ batches: [batch], incubators: [anIncubator({ watts: 60 })] }));
  await app.open({ at: '2027-03-25T09:00:00Z' });
  await openTab(page, 'Finished');
  await openBatch(page, 'Layers', 'Money');

  await button(page, 'Add cost').click();
  await fill(page, { Amount: '-5', Note: 'March bill' });
  await button(page, 'Save cost').click();
  await expect(page.getByText('An amount cannot be negative.')).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue('March bill');
  await choose(page, 'Electricity');
  await choose(page, 'From watts');
  await expect(field(page, 'Power')).toHaveValue('60');
  await fill(page, { 'Price per kWh': '0,245' });
  await expect(figure(page, 'Comes to')).toContainText(/£3\.70.*15\.1 kWh/);
  await submit(page, 'Save cost');

  await button(page, 'Add sale').click();
  await choose(page, 'Quantity × price');
  await fill(page, { Quantity: 'four', 'Price each': '4,50' });
  await button(page, 'Save sale').click();
  await expect(page.getByText('Enter a number, in digits.')).toBeVisible();
  await fill(page, { Quantity: '4' });
  await submit(page, 'Save sale');
  await expect(figure(page, 'Profit')).toContainText('−£15.70');
  await expect(page.getByText('Sell 4 more chicks to break even')).toBeVisible();

  await button(page, '4 × £4.50').click();
  await fill(page, { Quantity: '7' });
  await submit(page, 'Save sale');
  await expect(page.getByText('Sell 1 more chick to break even')).toBeVisible();

  await button(page, 'March bill').click();
  await expect(field(page, 'Price per kWh')).toHaveValue('0.245');
  await button(page, 'Delete cost').click();
  await submit(page, 'Delete');
  await expect(figure(page, 'Profit')).toContainText('+£1.50');
  await expect(page.getByText('to break even')).toBeHidden();
});
