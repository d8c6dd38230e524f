import type { Page } from '@playwright/test';

import { shiftDate } from '@/lib/dates/calendar';

import { expectAccessible } from '../support/axe';
import { button, figure, goBack, openTab } from '../support/batch-screen';
import {
  aBatch,
  aFarm,
  anEntry,
  anIncubator,
  anOutcome,
  placedIn,
  preset,
} from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { seedFarm } from '../support/seed-farm';

const sussex = aBatch({
  breed: 'Sussex',
  eggSource: 'Own flock',
  setDate: '2026-11-02',
  outcome: anOutcome({ hatched: 20 }),
  money: [anEntry('eggs', 5000), anEntry('sale', 9000)],
});
const silkie = aBatch({
  breed: 'Silkie',
  eggSource: 'By post',
  setDate: '2027-01-04',
  eggsSet: 12,
  outcome: anOutcome({ hatched: 5 }),
  money: [anEntry('eggs', 3000), anEntry('sale', 2500)],
});

const chart = (page: Page, name: RegExp) => page.getByRole('img', { name }).locator('svg').first();

test('Dashboard', async ({ app, page }) => {
  await seedFarm(page, aFarm({ batches: [silkie, sussex] }));
  await app.open();
  await openTab(page, 'Dashboard');

  for (const [part, text] of [
    [button(page, 'Best batch'), /Sussex.*\+£40/],
    [button(page, 'Worst batch'), /Silkie.*−£5/],
    [figure(page, 'Cost'), '£80'],
    [figure(page, 'Revenue'), '£115'],
    [figure(page, 'Lifetime profit'), '+£35'],
    [figure(page, 'Eggs set'), '36'],
    [figure(page, 'ROI'), '43.8 %'],
  ] as const) {
    await expect(part).toContainText(text);
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await expect(chart(page, /^Hatch rate: .*83.3 %.*41.7 %/)).toBeVisible();
  await expect(chart(page, /^Profit: .*\+£40.*−£5/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Worst batch').click();
  await expect(figure(page, 'Hatch rate')).toContainText('5 of 12');

  // Chicks in a brooder may yet be sold, so their batch leaves the ranking.
  await button(page, 'Move to brooder').click();
  await button(page, 'Start brooding').click();
  await expect(button(page, 'End brooding')).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Open brooder')).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Best so far')).toContainText('+£40');
  await expect(button(page, 'Worst batch')).toBeHidden();
  await expect(figure(page, 'Lifetime profit')).toContainText('+£35');
});

test('An empty Dashboard says what to do', async ({ app, page }) => {
  await app.open();
  await openTab(page, 'Dashboard');
  await expect(page.getByText('Finish a batch to see results')).toBeVisible();
  await expect(button(page, 'Start batch')).toBeVisible();
});

test('Five years of batches stay readable on the Dashboard', async ({ app, page }) => {
  const batches = Array.from({ length: 260 }, (_, week) =>
    aBatch({
      name: `Week ${week + 1}`,
      setDate: shiftDate('2022-01-03', week * 7),
      outcome: anOutcome(),
      money: [anEntry('sale', 1000)],
    }),
  );
  await seedFarm(page, aFarm({ batches }));
  await app.open();
  await openTab(page, 'Dashboard');
  await expect(chart(page, /^Hatch rate: Q1 ’22 .* Q4 ’26 83.3 %$/)).toBeVisible();

  const rows = figure(page, 'Profit by batch').getByRole('button', { name: /^Week/ });
  await expect(rows).toHaveCount(8);
  await expect(rows.first()).toContainText('Week 260');
  await button(page, 'Earlier batches').click();
  await expect(rows.first()).toContainText('Week 252');
  await openTab(page, 'All time');
  await expect(chart(page, /^Profit: Q1 ’22 \+£130;/)).toBeVisible();
});

test('Compare ranks birds, breeds, incubators, sources and years', async ({ app, page }) => {
  const cabinet = anIncubator({ id: 'cabinet', name: 'Big cabinet', type: 'cabinet' });
  const uncostedQuail = aBatch({
    bird: preset('japanese-quail'),
    incubator: placedIn(cabinet),
    eggSource: 'own flock',
    setDate: '2027-01-20',
    eggsSet: 120,
    outcome: anOutcome({ hatched: 96 }),
  });
  await seedFarm(
    page,
    aFarm({
      incubators: [anIncubator(), cabinet],
      batches: [sussex, silkie, uncostedQuail, aBatch()],
    }),
  );
  await app.open();
  await openTab(page, 'Dashboard');
  await button(page, 'Compare').click();

  const places = (...names: string[]) =>
    Promise.all(
      names.map((name, index) =>
        expect(figure(page, name)).toHaveText(new RegExp(`^${index + 1}`)),
      ),
    );
  await places('Japanese quail', 'Chicken');
  await expect(figure(page, 'Chicken')).toContainText(/69.4 %36 eggs.*£3.2036 eggs.*\+£3536 eggs/);
  await expect(figure(page, 'Japanese quail')).toContainText('Cost per chick—Not recorded');
  await expectAccessible(page);

  await openTab(page, 'Breed');
  await places('Sussex, Chicken', 'No breed noted, Japanese quail', 'Silkie, Chicken');
  await expect(figure(page, 'Sussex, Chicken')).toContainText('Few eggs');
  await openTab(page, 'Incubator');
  await places('Big cabinet', 'Barn');
  await page.getByRole('radio', { name: 'Cost per chick' }).click();
  await places('Barn');
  await openTab(page, 'Egg source');
  await expect(figure(page, 'Own flock')).toContainText(/80.6 %144 eggs.*£2.5024 eggs/);

  await openTab(page, 'Year');
  await expect(figure(page, '2027')).toContainText('132 eggs');
  await button(page, 'Birds included').click();
  await page.getByRole('radio', { name: 'Chicken' }).click();
  await expect(figure(page, '2027')).toContainText('41.7 %12 eggs');
});
