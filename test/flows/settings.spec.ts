import { button, figure, openBatch, openTab } from '../support/batch-screen';
import { aBatch, aFarm, anEntry } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { seedFarm } from '../support/seed-farm';

test('unit, currency and theme take effect at once, and are kept', async ({ app, page }) => {
  await seedFarm(
    page,
    aFarm({ batches: [aBatch({ name: 'Layers', money: [anEntry('eggs', 1250)] })] }),
  );
  await app.open();
  await expect(figure(page, 'Target')).toContainText('37.5 °C');
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: '°F' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, 'Currency').click();
  await page.getByRole('radio', { name: 'EUR Euro' }).click();
  await openTab(page, 'Batches');
  await expect(figure(page, 'Target')).toContainText('99.5 °F');

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Batches' })).toHaveCSS(
    'color',
    'rgb(34, 197, 94)',
  );
  await openBatch(page, 'Layers', 'Money');
  await expect(figure(page, 'Costs')).toContainText('€12.50');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a new install starts in °F', async ({ app, page }) => {
    await app.open();
    await openTab(page, 'Settings');
    await expect(page.getByRole('radio', { name: '°F' })).toBeChecked();
  });
});
