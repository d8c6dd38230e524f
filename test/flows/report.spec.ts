import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { dateOfDay, dayNumbers } from '@/lib/schedule/plan';

import { expectAccessible } from '../support/axe';
import { button, figure, goBack, openTab } from '../support/batch-screen';
import { aBatch, aFarm, anEntry, anOutcome, aReading } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { seedFarm } from '../support/seed-farm';

const fair = aBatch({
  breed: 'Sussex',
  eggsSet: 42,
  candlings: [{ id: 'first-look', day: 7, fertile: 34, clear: 5, earlyDead: 3 }],
  outcome: anOutcome({ hatched: 29, clear: 5, deadInShell: 2, pipped: 1 }),
  money: [anEntry('eggs', 5800), anEntry('sale', 14500)],
});
const good = aBatch({
  breed: 'sussex',
  setDate: '2027-01-04',
  outcome: anOutcome({ hatched: 21, clear: 2, deadInShell: 1 }),
  money: [anEntry('sale', 2000)],
});
const drowned = aBatch({
  breed: '<b>&"',
  outcome: anOutcome({ hatched: 10, clear: 2, deadInShell: 12 }),
  money: [anEntry('eggs', 3000)],
});
const dampReadings = dayNumbers(1, 21).map((day) =>
  aReading(`${dateOfDay(drowned.setDate, day)}T08:00`, 37.5, 70),
);

const openReport = (page: Page, result: string) =>
  figure(page, 'Profit by batch').getByRole('button', { name: result }).click();

test.beforeEach(async ({ app, page }) => {
  await seedFarm(
    page,
    aFarm({ batches: [good, fair, drowned], logs: { readings: { [drowned.id]: dampReadings } } }),
  );
  await app.open({ at: '2027-03-23T09:00:00Z' });
  await openTab(page, 'Dashboard');
});

test('A report shows where every egg went, the money and the trend', async ({ page }) => {
  await openReport(page, '29 of 42');
  await expect(figure(page, 'Hatch rate')).toContainText('69.0 %29 of 42');
  await expect(figure(page, 'Of fertile')).toContainText('78.4 %29 of 37');
  await expect(figure(page, 'Fertility')).toContainText('88.1 %37 of 42');
  await expect(
    page.getByRole('img', {
      name: /^Of 42 set: 29 hatched; 5 clear; 3 early dead;.* 2 unaccounted for/,
    }),
  ).toContainText('42');
  await expect(figure(page, 'How it adds up')).toContainText(/£58.*£145.*£2.*150.0 %.*\+£87/);
  await expect(figure(page, 'Hatch rate trend')).toContainText(
    '18.5 points below your earlier hatch',
  );
  await expect(
    page.getByRole('img', { name: 'Hatch rate: 4 Jan 87.5 %; 1 Mar 69.0 %' }),
  ).toContainText('4 Jan');
  await expectAccessible(page);

  await button(page, 'Open batch').click();
  await expect(figure(page, 'Batch summary')).toContainText('42');
});

test('A good hatch is told so, and a poor one is shown its evidence', async ({ page }) => {
  await openReport(page, '21 of 24');
  await expect(figure(page, 'How it went')).toContainText('A good hatch');
  await expect(page.getByRole('heading', { name: 'Next time' })).toBeHidden();
  await goBack(page);

  await openReport(page, '10 of 24');
  await expect(figure(page, 'What went wrong')).toContainText('rules of thumb');
  await expect(figure(page, 'Dead in shell losses')).toContainText(
    /High.*54.5 % of fertile.*2–5 %/,
  );
  await expect(figure(page, '12 chicks died in the shell')).toContainText(
    'humidity was high in 18 of 18 readings',
  );
  await expect(figure(page, 'Humidity readings')).toContainText('3 of 21 in range');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);

  await button(page, 'Run drier until lockdown').click();
  await expect(page.getByRole('heading', { name: 'Getting humidity right' })).toBeVisible();
});

test('The PDF prints a breed as it was typed', async ({ app, page, context, expectedErrors }) => {
  // The print frame allows no scripts, and says so when the test's clock tries to enter it.
  expectedErrors.push(/Blocked script execution in 'about:srcdoc'/);
  await openReport(page, '10 of 24');
  await button(page, 'Export PDF').click();
  await button(page, 'Share or save').click();
  const { fileName, html } = await app.printed();
  expect(fileName).toBe('hatch-report-chicken-b-2027-03-01.pdf');
  expect(html).not.toMatch(/<script|https?:|@import|url\(/);

  const paper = await context.newPage();
  await paper.setContent(html);
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: await paper.pdf(),
    encoding: 'utf8',
  });
  for (const words of [
    'Chicken · <b>&"',
    '41.7 %',
    '−£30',
    '12 chicks died in the shell',
    'Run drier until lockdown',
    'Getting humidity right',
  ]) {
    expect(text).toContain(words);
  }
});
