import { button, figure, fill, submit } from '../support/batch-screen';
import { aBatch, aBrooder, aFarm, anIncubator, placedIn } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { seedFarm, storedFarm } from '../support/seed-farm';

const shed = anIncubator({ id: 'shed', name: 'Shed', type: 'automatic' });
const incubators = [anIncubator(), shed];

test('the day’s chores are ticked, undone and opened from Today', async ({ app, page }) => {
  const batches = [
    aBatch({ id: 'layers', name: 'Layers', setDate: '2027-03-14' }),
    aBatch({ id: 'bantams', name: 'Bantams', setDate: '2027-03-18' }),
    aBatch({ name: 'Broilers', incubator: placedIn(shed) }),
  ];
  await seedFarm(page, aFarm({ batches, incubators, brooders: [aBrooder()] }));
  await app.open({ at: '2027-03-20T09:00:00Z' });
  const barn = figure(page, 'Barn');

  await button(page, 'Turn 2 batches').click();
  await expect(barn).toContainText('1 of 3 turns · last at 09:0');
  await button(page, 'Undo').click();
  await expect(barn).toContainText('0 of 3 turns');
  await button(page, 'Turn 2 batches').click();

  await expect(figure(page, 'Shed')).toContainText('1 day late');
  await page.getByRole('checkbox', { name: 'Lock down Broilers' }).click();
  await expect(figure(page, 'Shed')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Check Shed brooder' }).click();

  await button(page, 'Candle Layers').click();
  await fill(page, { Fertile: '24' });
  await submit(page, 'Save candling');

  await page.reload();
  await expect(barn).toContainText(/1 of 3 turns.*Candle LayersDone/);
  await expect(page.getByRole('checkbox', { name: 'Check Shed brooder' })).toBeChecked();
  await expect(figure(page, 'Today')).toContainText('1 to do');

  await button(page, 'Next 7 days').click();
  await expect(figure(page, 'Sun 21 Mar')).toContainText('Hatch day: Broilers');
  await button(page, /^Close$/).click();

  await button(page, 'Log reading').click();
  await button(page, 'Barn Layers, Bantams').click();
  await fill(page, { Temperature: '37.6' });
  await button(page, 'Save reading').click();
  await expect
    .poll(async () => (await storedFarm(page)).logs.readings)
    .toEqual({
      layers: [expect.objectContaining({ tempC: 37.6 })],
      bantams: [expect.objectContaining({ tempC: 37.6 })],
    });
});

test('with ten batches Today stays compact, and keeps the lockdown in view', async ({
  app,
  page,
}) => {
  const batches = Array.from({ length: 10 }, (_, index) =>
    aBatch({
      name: `Tray ${index + 1}`,
      setDate: `2027-03-${String(1 + index).padStart(2, '0')}`,
      incubator: placedIn(incubators[index % 2]),
    }),
  );
  await seedFarm(page, aFarm({ batches: batches.reverse(), incubators }));
  await app.open({ at: '2027-03-19T09:00:00Z' });
  await expect(page.getByRole('checkbox', { name: 'Lock down Tray 1' })).toBeVisible();
  expect((await figure(page, 'Today').boundingBox())!.height).toBeLessThan(400);
  await button(page, 'Skip').first().click();
  await button(page, 'Show 7 more').click();
  await expect(button(page, /^Candle Tray/)).toHaveCount(9);
});
