import { expectAccessible } from '../support/axe';
import { aFarm } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { seedFarm } from '../support/seed-farm';

test('a keeper searches the guides and reads them in Fahrenheit', async ({ app, page }) => {
  await seedFarm(page, aFarm({ settings: { unit: 'F' } }));
  await app.open();
  await page.getByRole('tab', { name: 'Guides' }).click();
  const search = page.getByRole('searchbox', { name: 'Search guides' });
  await search.fill('tractor');
  await expect(page.getByText('No guides found')).toBeVisible();

  await search.fill('99.5');
  await page.getByRole('button', { name: 'What temperature do chicken eggs need?' }).click();
  await page.getByRole('button', { name: 'Guide: Holding the temperature' }).click();
  await expect(page.getByText('more than 0.9 °F from the target')).toBeVisible();
  await expectAccessible(page);
});
