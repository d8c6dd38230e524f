import { expectAccessible } from '../support/axe';
import {
  button,
  dayRow,
  field,
  figure,
  fill,
  openBatch,
  openTab,
  submit,
} from '../support/batch-screen';
import { aBatch, aFarm, anIncubator, placedIn, preset } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { pickDate } from '../support/pick-date';
import { seedFarm, storedFarm } from '../support/seed-farm';
import {
  fillIncubator,
  reviewBatch,
  saveReviewedBatch,
  startBatch,
  tap,
} from '../support/start-batch';

async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await button(page, new RegExp(`^${name}`)).click();
}

test('incubators are added, retyped after a warning, archived and deleted', async ({
  app,
  page,
}) => {
  const barn = anIncubator({ type: 'stillAir' });
  const batch = aBatch({ incubator: placedIn(barn), overrides: { tempC: 38.9 } });
  await seedFarm(page, aFarm({ incubators: [barn], batches: [batch] }));
  await app.open();
  await openSetting(page, 'Incubators');

  await tap(page, 'Add incubator');
  await fillIncubator(page, { name: ' barn ' });
  await tap(page, 'Save incubator');
  await expect(page.getByRole('alert')).toContainText('Another incubator has this name.');
  await fill(page, { 'Incubator name': 'Spare', Power: '80' });
  await submit(page, 'Save incubator');
  await button(page, /^Spare.*80\sW/).click();
  await tap(page, 'Delete incubator');
  await submit(page, 'Delete');

  await button(page, /^Barn/).click();
  await tap(page, 'Edit incubator');
  await page.getByRole('radio', { name: /^Automatic/ }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'Chicken: 38.9 °C becomes 37.5 °C; your own targets go; turning reminders stop.',
  );
  await submit(page, 'Save incubator');
  await expect.poll(() => app.pendingNotices()).toHaveLength(4);

  await expect(button(page, 'Delete incubator')).toBeHidden();
  await button(page, 'Archive incubator').click();
  await expect(button(page, 'Use it again')).toBeVisible();
  await expectAccessible(page);
  expect((await storedFarm(page)).incubators).toEqual([
    { ...barn, type: 'automatic', autoTurn: true, archived: true },
  ]);
});

test('a custom bird starts from a preset, and editing it leaves its batches be', async ({
  app,
  page,
}) => {
  await seedFarm(page, aFarm());
  await app.open();
  await openSetting(page, 'Birds');
  await button(page, /^Pheasant/).click();
  await expect(figure(page, 'Lockdown day')).toContainText('22');
  await tap(page, 'Copy as a custom bird');
  await expect(field(page, 'Incubation days')).toHaveValue('24');

  await fill(page, { 'Bird name': ' CHICKEN ', Humidity: '44' });
  await button(page, 'Most like').click();
  await page.getByRole('radio', { name: /^Turkey/ }).click();
  await expect(field(page, 'Incubation days')).toHaveValue('28');
  await expect(field(page, 'Humidity')).toHaveValue('44');
  await tap(page, 'Save bird');
  await expect(page.getByRole('alert')).toContainText('A preset has this name.');
  await fill(page, { 'Bird name': 'Grouse', 'Incubation days': '25', 'Candling days': '16 and 9' });
  await expect(figure(page, 'If set today')).toHaveText(
    /Tue 9 Mar.*Tue 16 Mar.*Tue 23 Mar.*25–26 Mar/,
  );
  await expectAccessible(page);
  await tap(page, 'Save bird');
  await expect(button(page, /^Grouse/)).toBeVisible();

  await tap(page, 'Back');
  await openTab(page, 'Batches');
  await startBatch(page, { bird: 'Grouse' });
  await tap(page, 'Back');
  await openSetting(page, 'Birds');
  await button(page, /^Grouse/).click();
  await expect(page.getByText('so it cannot be deleted')).toBeVisible();
  await fill(page, { 'Incubation days': '30' });
  await tap(page, 'Save bird');
  await expect(button(page, /^Grouse/)).toContainText('30 days');
  expect((await storedFarm(page)).batches[0].bird).toMatchObject({
    incubationDays: 25,
    group: 'turkey',
  });

  await tap(page, 'Add a custom bird');
  await fill(page, { 'Bird name': 'Dodo' });
  await tap(page, 'Save bird');
  await button(page, /^Dodo/).click();
  await tap(page, 'Delete bird');
  await submit(page, 'Delete');
  await expect(button(page, /^(Grouse|Dodo)/)).toHaveText([/Grouse/]);
});

test('staggered sets: repeat in three taps, work back from a hatch day, see the free places', async ({
  app,
  page,
}) => {
  const cabinet = anIncubator({ name: 'Big one', type: 'cabinet', autoTurn: true, capacity: 300 });
  const hatcher = anIncubator({ id: 'box', name: 'Hatch box', type: 'stillAir', capacity: 150 });
  const first = aBatch({
    bird: preset('japanese-quail'),
    breed: 'Jumbo',
    eggsSet: 120,
    setDate: '2027-02-22',
    incubator: placedIn(cabinet),
    hatcher: { id: 'box', type: 'stillAir' },
  });
  await seedFarm(page, aFarm({ incubators: [cabinet, hatcher], batches: [first] }));
  await app.open();

  await openBatch(page, 'Day 8 of 17');
  await openTab(page, 'Actions');
  await button(page, /^Repeat batch/).click();
  await saveReviewedBatch(page);
  await expect(figure(page, 'Batch summary')).toContainText('Day 1 of 17');
  await expect(dayRow(page, 14)).toContainText('37.6 °C');
  await expect(dayRow(page, 15)).toContainText('38.4 °C');
  await expect
    .poll(async () =>
      (await app.pendingNotices()).filter(({ body }) => body.includes('move them to Hatch box')),
    )
    .toHaveLength(2);

  await page.reload();
  await reviewBatch(page, { bird: 'Japanese quail', eggs: 200, breed: 'jumbo ' });
  await button(page, /^Japanese quail · Jumbo/).click();
  await tap(page, 'Work back from a hatch date');
  await pickDate(page, 'Wanted hatch day', '2027-03-10');
  await tap(page, 'Next');
  await expect(page.getByRole('alert')).toContainText('Eggs set today would hatch from 17 Mar.');
  await pickDate(page, 'Wanted hatch day', '2027-03-24');
  await expect(page.getByText('Set the eggs on Mon 8 Mar to hatch 24–25 Mar.')).toBeVisible();
  await tap(page, 'Next');
  await expect(
    page.getByText('Big one holds 300, and would have 320 in it on 8 Mar.'),
  ).toBeVisible();
  await saveReviewedBatch(page);

  await tap(page, 'Back');
  await reviewBatch(page, { setDate: '2027-03-15' });
  await expect(
    page.getByText(/^On 22–25 Mar, Japanese quail.* needs 70 %.* this batch still needs 50 %/),
  ).toBeVisible();
  await saveReviewedBatch(page);

  await tap(page, 'Back');
  await openSetting(page, 'Incubators');
  await button(page, /^Big one/).click();
  await expect(figure(page, 'Timeline').getByRole('button')).toHaveCount(4);
  await expect(figure(page, 'Free places').getByRole('group')).toHaveText([
    '1–7 Mar60 free',
    '8–14 Mar20 over',
    '15–25 Mar76 free',
    '26 Mar–5 Apr276 free',
    'From 6 Apr300 free',
  ]);
});
