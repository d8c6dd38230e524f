import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/axe';
import { button, figure, goBack, openBatch, openTab } from '../support/batch-screen';
import { chooseFile } from '../support/choose-file';
import { aBatch, aFarm, anEntry, anOutcome, aReading } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { fixturePath } from '../support/importing';
import { seedFarm, storedFarm } from '../support/seed-farm';

const choose = (page: Page, name: string) => chooseFile(page, fixturePath(name));

async function answer(page: Page, question: string, option: string) {
  await button(page, new RegExp(`^${question}:`)).click();
  await page.getByRole('radio', { name: option }).click();
}

async function saved(page: Page, row: string) {
  await button(page, row).click();
  const download = page.waitForEvent('download');
  await button(page, 'Save to a folder').click();
  const file = await download;
  await button(page, /^Close$/)
    .last()
    .click();
  return {
    name: file.suggestedFilename(),
    mimeType: 'text/csv',
    buffer: await readFile(await file.path()),
  };
}

test('a logger’s file is previewed, imported, undone, and never added twice', async ({
  app,
  page,
}) => {
  const batch = aBatch({ name: 'Spring hens' });
  const logged = async () => (await storedFarm(page)).logs.intervals[batch.id] ?? [];
  await seedFarm(page, aFarm({ batches: [batch] }));
  await app.open({ at: '2027-03-03T09:00:00Z' });
  await openBatch(page, 'Spring hens', 'Log');
  await button(page, 'Import logger file').click();

  await choose(page, 'loggers/comma-clash.csv');
  await expect(page.getByRole('alert')).toContainText('between columns and as the decimal mark');
  await expectAccessible(page);

  await choose(page, 'loggers/italian-date-and-time-apart.csv');
  await expect(button(page, /^Import$/)).toBeDisabled();
  await answer(page, 'Date order', 'Month first');
  await expect(page.getByText('Before the eggs were set on 1 Mar 2027.')).toBeVisible();
  await expect(figure(page, 'First reading')).toContainText('3 Feb 2027, 08:00');
  await answer(page, 'Date order', 'Day first');
  await expect(figure(page, 'To import')).toContainText('3');
  await expectAccessible(page);
  await button(page, 'Import 3 readings').click();
  await expect.poll(logged).toHaveLength(1);
  await button(page, 'Undo import').click();
  await expect.poll(logged).toHaveLength(0);

  await choose(page, 'loggers/fahrenheit-beside-dust.csv');
  await button(page, 'Dates and figures').click();
  await answer(page, 'Unit in the file', '°C');
  await expect(figure(page, 'Refused')).toContainText('3');
  await answer(page, 'Unit in the file', '°F');
  await button(page, 'Import 3 readings').click();
  await button(page, 'Done').click();
  await openTab(page, 'Table');
  await expect(page.getByText(/37\.5.{1,4}40\.0/)).toBeVisible();

  await openTab(page, 'Log');
  await button(page, 'Import logger file').click();
  await choose(page, 'loggers/fahrenheit-beside-dust.csv');
  await expect(figure(page, 'Skipped')).toContainText('3');
  await button(page, 'Choose another file').click();
  await button(page, 'Remove logger readings').click();
  await button(page, /^Remove$/).click();
  await expect.poll(logged).toHaveLength(0);
});

test('past hatches are matched, count on the Dashboard and raise no reminders', async ({
  app,
  page,
}) => {
  await seedFarm(page, aFarm());
  await app.open();
  await openTab(page, 'Settings');
  await button(page, 'Import past hatches').click();
  expect(String((await saved(page, 'Get the template')).buffer)).toContain('Set date,Bird,Breed');

  await choose(page, 'hatches/strangers-and-faults.csv');
  await answer(page, 'Bird “Silkie”', 'Chicken');
  await answer(page, 'Incubator “Foam box”', 'Add as new: still air');
  await expect(figure(page, 'Refused')).toContainText('4');
  await expect(page.getByText('Row 3', { exact: true })).toBeVisible();
  await button(page, 'Import 2 batches').click();
  await expect(page.getByText('2 batches imported')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await openTab(page, 'Dashboard');
  await expect(page.getByText('+£30').first()).toBeVisible();
  expect(await app.pendingNotices()).toEqual([]);
});

test('records go out as files, and exported batches are known when they come back', async ({
  app,
  page,
  expectedErrors,
}) => {
  const running = aBatch({ name: 'Spring hens' });
  const money = [anEntry('eggs', 1500, { note: '=1+1' }), anEntry('sale', 1000)];
  const finished = aBatch({ setDate: '2027-01-04', outcome: anOutcome(), money });
  const readings = { [running.id]: [aReading('2027-03-01T08:00', 37.6, 48)] };
  await seedFarm(page, aFarm({ batches: [running, finished], logs: { readings } }));
  await app.open();
  await openTab(page, 'Settings');
  await button(page, /^Export/).click();
  await expect(button(page, 'Batches as CSV')).toBeVisible();
  await expectAccessible(page);

  const batches = await saved(page, 'Batches as CSV');
  expect(batches.name).toBe('pipday-batches-2027-03-01.csv');
  expect(String((await saved(page, 'Readings as CSV')).buffer)).toContain('By hand,37.6,48');
  expect(String((await saved(page, 'Money as CSV')).buffer)).toContain(",'=1+1");
  await goBack(page);
  await button(page, 'Import past hatches').click();
  await chooseFile(page, batches);
  await expect(figure(page, 'Skipped')).toContainText('2');

  await page.reload();
  await openBatch(page, 'Spring hens', 'Actions');
  expect(String((await saved(page, 'Calendar file')).buffer)).toContain(
    `UID:${running.id}-lockdown@pipday`,
  );
  // The printed frame runs no scripts, not even those that the test adds to every page.
  expectedErrors.push(/Blocked script execution in 'about:srcdoc'/);
  await button(page, 'Incubator sheet').click();
  await button(page, 'Preview and print').click();
  await expect.poll(async () => (await app.printed())?.html).toContain('Fri 19 Mar');
});
