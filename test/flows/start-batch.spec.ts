import { expectAccessible } from '../support/axe';
import { button, dayRow, field, figure, fill, openBatch, submit } from '../support/batch-screen';
import { aBatch, aFarm, anIncubator, anOutcome, placedIn } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { pickDate } from '../support/pick-date';
import { seedFarm, storedFarm } from '../support/seed-farm';
import { reviewBatch, saveReviewedBatch, startBatch, tap } from '../support/start-batch';

/** Such as "03-19 Lockdown". */
async function reminders(app) {
  const notices = await app.pendingNotices();
  return notices.flatMap(({ fireAt, title, body }) =>
    Object.entries({
      Turn: /three turns|\bTurn\b/,
      Candle: /candl/i,
      Lockdown: /lock ?down/i,
      Hatch: /expected/,
    })
      .filter(([, words]) => words.test(`${title} ${body}`))
      .map(([kind]) => `${fireAt.toISOString().slice(5, 10)} ${kind}`),
  );
}

test('Empty start', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('No batches yet')).toBeVisible();
  await expect(button(page, 'Start batch')).toBeVisible();
  await expectAccessible(page);
});

test('Batch schedule', async ({ app, page }) => {
  await app.open();
  await startBatch(page, { bird: 'Chicken', incubator: { type: 'Forced air' }, eggs: 24 });

  const rows = page.getByRole('listitem', { name: /^Day \d+$/ });
  await expect(rows).toHaveCount(21);
  await expect(rows.filter({ hasText: 'Lockdown' })).toHaveAccessibleName('Day 19');
  await expect(rows.filter({ hasText: 'Candling' })).toHaveCount(2);
  await expect(dayRow(page, 7)).toContainText('Candling');
  await expect(dayRow(page, 14)).toContainText('Candling');
  await expect(rows.filter({ hasText: '37.5 °C' })).toHaveCount(21);
});

test('Still air target', async ({ app, page }) => {
  await seedFarm(page, aFarm({ incubators: [anIncubator({ type: 'stillAir' })] }));
  await app.open();
  await reviewBatch(page);
  await expect(figure(page, 'Temperature')).toContainText('38.3 °C');
  await expect(figure(page, 'Targets')).toContainText('top of the eggs');
  await saveReviewedBatch(page);
  await expect(dayRow(page, 1)).toContainText('38.3 °C');
});

test('Automatic turning', async ({ app, page }) => {
  await seedFarm(page, aFarm({ incubators: [anIncubator({ type: 'automatic' })] }));
  await app.open();
  await reviewBatch(page);
  await expect(page.getByRole('switch')).toBeHidden();
  await saveReviewedBatch(page);
  await expect
    .poll(() => reminders(app))
    .toEqual(['03-07 Candle', '03-14 Candle', '03-19 Lockdown', '03-21 Hatch']);
});

test('Rescheduling', async ({ app, page }) => {
  const milestones = async () => (await reminders(app)).filter((line) => !line.endsWith('Turn'));
  const lastTurn = async () => (await reminders(app)).findLast((line) => line.endsWith('Turn'));
  await seedFarm(page, aFarm({ batches: [aBatch()] }));
  await app.open();
  await expect
    .poll(milestones)
    .toEqual(['03-07 Candle', '03-14 Candle', '03-19 Lockdown', '03-21 Hatch']);
  await expect.poll(lastTurn).toBe('03-18 Turn');

  await openBatch(page, 'Day 1 of 21', 'Actions');
  await button(page, /^Edit batch/)
    .last()
    .click();
  await pickDate(page, 'Set date', '2027-02-27');
  await expectAccessible(page);
  await tap(page, 'Save changes');

  await expect(figure(page, 'Batch summary')).toContainText('Day 3 of 21');
  await expect
    .poll(milestones)
    .toEqual(['03-05 Candle', '03-12 Candle', '03-17 Lockdown', '03-19 Hatch']);
  await expect.poll(lastTurn).toBe('03-16 Turn');
});

test('a batch takes five taps and the egg count, and is there after a restart', async ({
  app,
  page,
}) => {
  const shed = anIncubator({ id: 'shed', name: 'Shed', type: 'cabinet' });
  const earlier = aBatch({
    incubator: placedIn(shed),
    setDate: '2027-01-01',
    outcome: anOutcome(),
  });
  await seedFarm(page, aFarm({ incubators: [anIncubator(), shed], batches: [earlier] }));
  await page.addInitScript('taps = 0; addEventListener("pointerdown", () => taps++, true)');
  await app.open();

  await tap(page, 'Start batch');
  await button(page, /^Duck/).click();
  await expect(page.getByRole('radio', { name: /^Shed/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /^Cabinet/ })).toBeChecked();
  await expectAccessible(page);
  await tap(page, 'Next');
  await expect(field(page, 'Eggs set')).toBeFocused();
  await page.keyboard.type('12');
  await tap(page, 'Next');
  await expectAccessible(page);
  await tap(page, 'Save batch');
  await expect(figure(page, 'Batch summary')).toContainText('Day 1 of 28');
  expect(await page.evaluate('taps')).toBe(5);

  await page.reload();
  await expect(button(page, 'Day 1 of 28')).toHaveText(
    /Duck.*Shed.*Candle in 6 days.*Due 28–29 Mar.*Eggs12/,
  );
});

test('the wizard explains bad input, drops unsafe targets and asks before discarding', async ({
  app,
  page,
}) => {
  await app.open();
  await tap(page, 'Start batch');
  await page.getByRole('searchbox').fill('EMU');
  await button(page, /^Emu/).click();
  await tap(page, 'Next');
  await expect(page.getByRole('alert')).toContainText(['Choose a type', 'Enter a number']);
  await page.getByRole('radio', { name: /^Still air/ }).click();
  await expect(page.getByText('Still air is unfit for these eggs')).toBeVisible();
  await fill(page, { Capacity: '4' });
  await tap(page, 'Next');

  await fill(page, { 'Eggs set': '5001' });
  await tap(page, 'Next');
  await expect(page.getByRole('alert')).toContainText('from 1 to 5000');
  await fill(page, { 'Eggs set': '6' });
  await tap(page, 'Cancel new batch');
  await submit(page, 'Keep editing');
  await tap(page, 'Next');
  await expect(page.getByText('2 eggs over capacity')).toBeVisible();

  await tap(page, 'Adjust');
  await fill(page, { Temperature: '37,1', 'Incubation days': '50' });
  await submit(page, 'Use these targets');
  await expect(figure(page, 'Temperature')).toContainText('37.1 °C');
  await button(page, /^My incubator/).click();
  await page.getByRole('radio', { name: /^Forced air/ }).click();
  await tap(page, 'Next');
  await expect(field(page, 'Eggs set')).toHaveValue('6');
  await tap(page, 'Next');
  await expect(figure(page, 'Temperature')).toContainText('36.2 °C');
  await expect(button(page, 'Use mine again')).toBeVisible();

  await page.getByRole('switch', { name: 'Remind me at every turn' }).click();
  await pickDate(page, 'Further turn 2', '21:30');
  await saveReviewedBatch(page);
  const { batches, incubators, settings } = await storedFarm(page);
  expect(batches.map(({ overrides }) => overrides)).toEqual([{ incubationDays: 50 }]);
  expect(incubators).toMatchObject([{ type: 'forcedAir', capacity: 4 }]);
  expect(settings.turningTimes).toEqual(['14:00', '21:30']);
});
