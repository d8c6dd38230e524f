import { expectAccessible } from '../support/axe';
import { button, field, figure, fill, openBatch, submit } from '../support/batch-screen';
import { aBatch, aFarm, preset } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { pickDate } from '../support/pick-date';
import { seedFarm } from '../support/seed-farm';

test('numbered eggs stay on track when the heaviest is taken out', async ({ app, page }) => {
  await seedFarm(
    page,
    aFarm({ batches: [aBatch({ name: 'Paddock', bird: preset('emu'), eggsSet: 3 })] }),
  );
  await app.open({ at: '2027-03-14T09:00:00Z' });
  await openBatch(page, 'Paddock', 'Log');
  await page.getByRole('radio', { name: 'Egg weights' }).click();
  await button(page, 'Weigh eggs').click();
  await button(page, 'Save weights').click();
  await expect(page.getByText('Weigh at least one egg.')).toBeVisible();
  await expectAccessible(page);
  await fill(page, { 'Egg 1': '600', 'Egg 2': '720', 'Egg 3': '500' });
  await pickDate(page, 'Date', '2027-03-01');
  await submit(page, 'Save weights');

  await button(page, 'Weigh eggs').click();
  await expect(page.getByText('720 g last time')).toBeVisible();
  await fill(page, { 'Egg 1': '579', 'Egg 3': '482,5' });
  await submit(page, 'Save weights');
  await expect(figure(page, 'Lost')).toContainText('3.5 %');
  await expect(
    page.getByRole('img', { name: /heading for 14.0 % against a target of 14.0 %/ }),
  ).toBeVisible();
  await expect(page.getByText('Hold the humidity')).toBeVisible();

  await button(page, 'Day 14 · Sun 14 Mar').click();
  await fill(page, { 'Egg 3': '495' });
  await submit(page, 'Save weights');
  await expect(page.getByText('Lower the humidity')).toBeVisible();
  await button(page, 'Each egg').click();
  await expect(figure(page, 'Egg 3')).toContainText('4.0 % (slow)');
});

test('a tray first weighed late is followed past the eggs taken off it', async ({ app, page }) => {
  await seedFarm(page, aFarm({ batches: [aBatch({ name: 'Layers' })] }));
  await app.open({ at: '2027-03-04T09:00:00Z' });
  await openBatch(page, 'Layers', 'Log');
  await button(page, 'Weigh eggs').click();
  await fill(page, { 'Tray with eggs': '1,664', 'Empty tray': '200' });
  await submit(page, 'Save weights');

  await app.returnAt('2027-03-11T09:00:00Z');
  await button(page, 'Weigh eggs').click();
  await expect(field(page, 'Empty tray')).toHaveValue('200');
  await fill(page, { 'Tray with eggs': '1440', 'Eggs on it': '22', 'The 2 eggs taken out': '140' });
  await submit(page, 'Save weights');
  await expect(figure(page, 'Lost')).toContainText('8.0 %');
  await expect(figure(page, 'Projected')).toContainText('16.8 %');
  await expect(page.getByText('Raise the humidity')).toBeVisible();

  await button(page, 'Day 11 · Thu 11 Mar').click();
  await button(page, 'Delete weighing').click();
  await submit(page, 'Delete');
  await expect(page.getByText('Weigh these again in a few days.')).toBeVisible();
});
