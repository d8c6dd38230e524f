import { expectAccessible } from '../support/axe';
import { button, fill, openTab, submit } from '../support/batch-screen';
import { aBatch, aBrooder, aFarm, anEntry, anOutcome, preset } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { seedFarm } from '../support/seed-farm';
import { tap } from '../support/start-batch';

const shelves = (page) => page.getByRole('tablist', { name: 'Batches' }).getByRole('tab');

test('the list shelves, counts and searches batches and brooders', async ({ app, page }) => {
  const hatched = { setDate: '2027-01-10', outcome: anOutcome({ hatched: 18 }) };
  const batches = [
    aBatch({ breed: 'Sussex', setDate: '2027-02-11' }),
    aBatch({ bird: preset('duck'), setDate: '2027-03-04' }),
    aBatch({ ...hatched, id: 'brooded', breed: 'Marans' }),
    aBatch({ ...hatched, name: 'Winter', money: [anEntry('eggs', 5000), anEntry('sale', 9000)] }),
    aBatch({ bird: preset('goose'), setDate: '2027-01-01', abandonedOn: '2027-01-09' }),
  ];
  const brooders = [
    aBrooder({ batchId: 'brooded', chicks: 18 }),
    aBrooder({ name: 'Market chicks', startDate: '2026-12-01', endedOn: '2027-01-12' }),
  ];
  await seedFarm(page, aFarm({ batches, brooders }));
  await app.open();

  await expect(shelves(page)).toHaveText(['Active2', 'Brooding1', 'Finished3']);
  await expect(button(page, 'Day 19 of 21')).toHaveText(/Sussex.*Lockdown today.*3–4 Mar.*68 %/);
  await expect(button(page, 'Starts in 3 days')).toContainText('Planned');
  await openTab(page, 'Finished');
  await expect(button(page, 'Winter')).toHaveText(/18 of 24.*75\.0 %.*\+£40/);
  await expect(button(page, 'Goose')).toContainText('Abandoned');
  await expect(button(page, 'Market chicks')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('searchbox').fill(' MARANS chick');
  await expect(shelves(page)).toHaveText(['Active0', 'Brooding1', 'Finished0']);
  await tap(page, 'Show 1 under Brooding');
  await expect(button(page, 'Shed brooder')).toBeVisible();
});

test('bought chicks can be brooded on a fresh install', async ({ app, page }) => {
  await app.open();
  await button(page, 'Bought chicks?').click();
  await fill(page, { 'Brooder name': 'Garage', Chicks: '6' });
  await button(page, /^Bird:/).click();
  await page.getByRole('radio', { name: /^Chicken/ }).click();
  await submit(page, 'Start brooding');
  await tap(page, 'Back');
  await expect(shelves(page)).toHaveText(['Active0', 'Brooding1', 'Finished0']);
  await expect(button(page, 'Garage')).toBeVisible();
});
