import type { Page } from '@playwright/test';

import {
  button,
  dayRow,
  figure,
  fill,
  goBack,
  openBatch,
  openTab,
  submit,
} from '../support/batch-screen';
import { aFarm, anIncubator } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { seedFarm } from '../support/seed-farm';
import { saveReviewedBatch, startBatch } from '../support/start-batch';

test.describe.configure({ timeout: 240_000 });

const tick = (page: Page, name: string) => page.getByRole('checkbox', { name }).click();

/** Opens a sheet, fills it in and saves it. */
async function enter(
  page: Page,
  opener: string | RegExp,
  values: Record<string, string>,
  save: string,
) {
  await button(page, opener).first().click();
  await fill(page, values);
  await submit(page, save);
}

test.describe('a first-timer in the United States', () => {
  test.use({ locale: 'en-US' });

  test('takes 12 eggs in still air from a planned batch through the brooder to the dashboard', async ({
    app,
    page,
  }) => {
    const on = (date: string) => app.returnAt(`2027-${date}T09:00:00Z`);
    await app.open({ at: '2027-02-27T09:00:00Z' });
    await startBatch(page, {
      incubator: { name: 'Foam box', type: 'Still air', capacity: 12 },
      eggs: 12,
      setDate: '2027-03-01',
    });
    await expect(figure(page, 'Batch summary')).toContainText(/Starts in 2 days.*Planned/);
    await expect(dayRow(page, 1)).toContainText('100.9 °F');
    await openTab(page, 'Money');
    await enter(page, 'Add cost', { Amount: '24' }, 'Save cost');

    await on('03-01');
    await openTab(page, 'Table');
    await enter(page, 'Log reading', { Temperature: '99.5', Humidity: '48' }, 'Save reading');
    await expect(dayRow(page, 1)).toContainText(/99\.5\s°F.*low/);
    await goBack(page);
    await button(page, 'Turn Chicken').click();
    await expect(figure(page, 'Foam box')).toContainText('1 of 3 turns');

    await on('03-07');
    await enter(page, 'Candle Chicken', { Fertile: '11', Clear: '1' }, 'Save candling');
    await on('03-19');
    await tick(page, 'Lock down Chicken');
    await on('03-22');
    await expect(figure(page, 'Foam box')).toContainText('Due today');
    await enter(page, 'Record hatch', { Hatched: '10', 'Dead in shell': '1' }, 'Save outcome');
    await expect(figure(page, 'How it went')).toContainText('A good hatch');

    await enter(page, 'Move to brooder', {}, 'Start brooding');
    await expect(figure(page, 'Heat plan')).toContainText(/Week 1This week.*95\.0\s°F/);
    await page.reload();
    await on('05-03');
    await openTab(page, 'Brooding');
    await button(page, 'All 6 weeks done').click();
    await enter(page, 'End brooding', {}, 'End brooding');
    await expect.poll(() => app.pendingNotices()).toEqual([]);
    await button(page, 'Costs and sales').click();
    await enter(page, 'Add sale', { Amount: '60' }, 'Save sale');

    await page.reload();
    await openTab(page, 'Dashboard');
    await expect(figure(page, 'Lifetime profit')).toContainText('+$36');
    await expect(figure(page, 'ROI')).toContainText('150.0 %');
  });
});

test.describe('a quail breeder in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('sets 120 a week in a cabinet with a hatcher, typing decimal commas', async ({
    app,
    page,
  }) => {
    const on = (date: string) => app.returnAt(`2027-${date}T07:00:00Z`);
    const incubators = [
      anIncubator({ name: 'Schrank', type: 'cabinet', capacity: 360, autoTurn: true }),
      anIncubator({ id: 'hatcher', name: 'Schlupfbox', capacity: 130 }),
    ];
    await seedFarm(page, aFarm({ incubators, settings: { currency: 'EUR' } }));
    await app.open();
    await startBatch(page, {
      bird: 'Japanese quail',
      incubator: 'Schrank',
      hatcher: 'Schlupfbox',
      eggs: 120,
      eggSource: 'Eigene Zucht',
    });
    await openTab(page, 'Money');
    await enter(page, 'Add cost', { Amount: '28,80' }, 'Save cost');
    for (const monday of ['03-08', '03-15']) {
      await on(monday);
      await openTab(page, 'Actions');
      await button(page, 'Repeat batch').click();
      await saveReviewedBatch(page);
      await expect(figure(page, 'Batch summary')).toContainText('Day 1 of 17');
    }
    await expect
      .poll(async () => (await app.pendingNotices())[0].body)
      .toMatch('move them to Schlupfbox');

    await page.reload();
    await expect(figure(page, 'Schrank')).toContainText('Move to Schlupfbox');
    await tick(page, 'Lock down Japanese quail eggs (set 1 Mar)');
    await button(page, 'Log reading').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Schrank' }).click();
    await fill(page, { Temperature: '37,6', Humidity: '45' });
    await button(page, 'Save reading').click();
    await expect(button(page, 'Save reading')).toBeHidden();
    await submit(page, 'Close');

    await on('03-18');
    await enter(
      page,
      'Record hatch',
      { Hatched: '72', Clear: '10', Pipped: '18', 'Dead in shell': '14' },
      'Save outcome',
    );
    await expect(figure(page, 'Hatch rate')).toContainText('60,0 %');
    await expect(figure(page, 'How it adds up')).toContainText('0,40 €');
    await expect(figure(page, 'What went wrong')).toContainText(/18 chicks pipped/i);

    await page.reload();
    await openBatch(page, 'Day 11 of 17');
    await expect(dayRow(page, 8)).toContainText('37,6 °C');
  });
});

test('an emu breeder weighs each egg, corrects the humidity and waits out a late hatch', async ({
  app,
  page,
}) => {
  const on = (date: string) => app.returnAt(`2027-${date}T09:00:00Z`);
  const weigh = (...grams: number[]) =>
    enter(
      page,
      'Weigh Emu',
      Object.fromEntries(grams.map((weight, index) => [`Egg ${index + 1}`, String(weight)])),
      'Save weights',
    );
  async function expectAdvice(advice: string) {
    await openBatch(page, 'of 52', 'Log');
    await page.getByRole('radio', { name: 'Egg weights' }).click();
    await expect(page.getByText(advice)).toBeVisible();
    await goBack(page);
  }

  await app.open({ at: '2027-01-04T09:00:00Z' });
  await startBatch(page, { bird: 'Emu', incubator: { type: 'Automatic', capacity: 8 }, eggs: 3 });
  await expect(dayRow(page, 1)).toContainText('36.2 °C');
  await goBack(page);
  await weigh(600, 640, 560);
  await on('01-11');
  await weigh(593, 633, 554);
  await expectAdvice('Lower the humidity');
  await on('02-01');
  await weigh(555, 592, 518);
  await expectAdvice('Hold the humidity');

  await on('02-26');
  await openBatch(page, '1 day past due');
  await expect(dayRow(page, 54)).toBeVisible();
  await enter(page, 'Record hatch', { Hatched: '2', Clear: '1' }, 'Save outcome');
  await expect(figure(page, 'Hatch rate')).toContainText('66.7 %2 of 3');
  await expect(figure(page, 'How it went')).toContainText('A good hatch');
});
