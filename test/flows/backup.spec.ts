import { startGoogleStandIn } from '@/dev/drive/google-stand-in';

import { expectAccessible } from '../support/axe';
import { chooseBackup, openBackup, saveBackup } from '../support/backup-screen';
import { archiveOf } from '../support/backups';
import { button, figure, goBack, openBatch, openTab, submit } from '../support/batch-screen';
import { aBatch, aFarm, anEntry, aReading } from '../support/farm-builder';
import { expect, test as flow } from '../support/flow';
import { seedFarm, storedFarm } from '../support/seed-farm';

const test = flow.extend<{ google: Awaited<ReturnType<typeof startGoogleStandIn>> }>({
  google: async ({ page }, provide) => {
    const google = await startGoogleStandIn();
    await provide(google);
    await page.close();
    await google.stop();
  },
});

const farm = aFarm({
  batches: [
    aBatch({ id: 'sussex', name: 'Spring Sussex', money: [anEntry('eggs', 3000)] }),
    aBatch({ id: 'marans', name: 'Copper Marans', money: [anEntry('feed', 1250)] }),
  ],
  logs: { readings: { sussex: [aReading('2027-03-01T08:00', 37.6, 52)] } },
});
const backedUp = { ...farm, settings: { ...farm.settings, lastBackupAt: expect.any(String) } };
const zipFile = (bytes) => ({
  name: 'backup.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from(bytes),
});

async function deleteBatches(page, batches = farm.batches) {
  await page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name: 'Batches' }).click();
  for (const { name } of batches) {
    await openBatch(page, name, 'Actions');
    await button(page, 'Delete batch').click();
    await submit(page, 'Delete');
  }
}

test.beforeEach(({ page }) => seedFarm(page, farm));

test('Backup round trip', async ({ app, page }) => {
  await app.open();
  await openBackup(page);
  await expect(page.getByText('Google Drive is not available')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Make a backup file').click();
  await Promise.all([page.waitForEvent('download'), button(page, /^Share$/).click()]);
  expect(await storedFarm(page)).toEqual(farm);
  const download = await saveBackup(page);
  expect(download.suggestedFilename()).toMatch(/^pipday-backup-2027-03-01-09\d\d\.zip$/);
  await expect(figure(page, 'Last backup')).toContainText('Today');

  await goBack(page);
  await deleteBatches(page);
  await expect(page.getByText('No batches yet')).toBeVisible();
  await expect.poll(() => app.pendingNotices()).toEqual([]);

  await openBackup(page);
  await chooseBackup(page, await download.path());
  await expect(figure(page, 'Batches: 0 on this phone, 2 after the restore')).toBeVisible();
  await expect(page.getByText(/^Made 1 Mar 2027 at 09/)).toBeVisible();
  await expectAccessible(page);
  await submit(page, 'Restore');
  await expect(figure(page, 'Last backup')).toContainText('No record has changed since');
  expect(await storedFarm(page)).toEqual(backedUp);
  await expect.poll(() => app.pendingNotices()).not.toEqual([]);
  await goBack(page);
  await openTab(page, 'Batches');
  await expect(button(page, 'Spring Sussex').last()).toBeVisible();
  await openBatch(page, 'Copper Marans', 'Money');
  await expect(page.getByText('£12.50').first()).toBeVisible();
});

test('Backup round trip through Google Drive', async ({ app, page, google }) => {
  for (let day = 1; day <= 20; day++) {
    const modifiedTime = new Date(Date.UTC(2020, 0, day, 12)).toISOString();
    google.drive.files.push({
      id: `old-${day}`,
      name: 'old.zip',
      modifiedTime,
      bytes: new Uint8Array(9000),
    });
  }
  await app.open({ switches: `drivePort=${google.port}` });
  await openBackup(page);
  await button(page, 'Back up to Google Drive').click();
  await expect(page.getByText('Saved to Google Drive')).toBeVisible();
  await submit(page, 'Done');
  await expect(figure(page, 'Last backup')).toContainText('Today');
  const [token] = google.drive.tokens;
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(token);

  await goBack(page);
  await deleteBatches(page);
  await openBackup(page);
  await button(page, 'Restore from Google Drive').click();
  await button(page, 'Show older backups').click();
  await expect(button(page, /^1 Jan 2020 at 12:00\s*9 KB/)).toBeVisible();
  await button(page, /\d KB/).first().click();
  await submit(page, 'Restore');
  expect(await storedFarm(page)).toEqual(backedUp);
});

test('each Drive failure has its own words and changes nothing', async ({
  app,
  page,
  google,
  expectedErrors,
}) => {
  expectedErrors.push(/Failed to load resource/);
  await app.open({ switches: `drivePort=${google.port}` });
  await openBackup(page);
  let start = 'Back up to Google Drive';
  for (const [fault, words] of [
    ['consent-denied', 'not given access'],
    ['refused-token', 'did not accept your sign-in'],
    ['scope-unticked', 'not given access'],
    ['full', 'Drive is full'],
    ['rate-limit', 'too many requests'],
    ['dropped', 'connection to Google Drive was lost'],
  ] as const) {
    google.drive.fault = fault;
    await button(page, start).click();
    await expect(page.getByRole('alert')).toContainText(words, { timeout: 30_000 });
    expect(await storedFarm(page)).toEqual(farm);
    start = 'Try again';
  }
  google.drive.fault = undefined;
  await button(page, start).click();
  await expect(page.getByText('Saved to Google Drive')).toBeVisible();
});

test('a bad file changes nothing, and a restore can be undone after a restart', async ({
  app,
  page,
}) => {
  const older = await archiveOf(aFarm({ batches: [aBatch()] }));
  await app.open();
  await openBackup(page);
  await chooseBackup(page, zipFile(older.slice(0, -40)));
  await expect(page.getByText('Backup file not recognised')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('only part of it was copied');
  await submit(page, 'OK');
  await chooseBackup(page, zipFile(older));
  await submit(page, 'Cancel');
  expect(await storedFarm(page)).toEqual(farm);

  await chooseBackup(page, zipFile(older));
  await submit(page, 'Restore');
  await expect(figure(page, 'Last backup')).toContainText('20 Feb 2027 at 18:30');
  await page.reload();
  await openBackup(page);
  await button(page, 'Go back to earlier records').click();
  await expect(figure(page, 'Batches: 1 on this phone, 2 after the restore')).toBeVisible();
  await submit(page, 'Restore');
  expect(await storedFarm(page)).toEqual(farm);
  await button(page, 'Go back to earlier records').click();
  await expect(figure(page, 'Batches: 2 on this phone, 1 after the restore')).toBeVisible();
});

test('a month of changes with no backup brings a nudge that can be dismissed', async ({
  app,
  page,
}) => {
  const nudge = page.getByText('Time for a backup');
  await app.open();
  await deleteBatches(page, farm.batches.slice(1));
  await expect(nudge).toBeHidden();
  await app.returnAt('2027-03-31T10:00:00Z');
  await button(page, 'Back up now').click();
  await expect(figure(page, 'Last backup')).toContainText('None yet');
  await goBack(page);
  await button(page, 'Dismiss').click();
  await expect(nudge).toBeHidden();
  expect((await storedFarm(page)).settings.backupNudgeClosedAt).toContain('2027-03-31');
});

test.describe('recovery', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await page.waitForFunction(() => localStorage.getItem('pipday:snapshot-covers'));
  });

  test('a wiped store comes back from the automatic copy', async ({ page }) => {
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await expect(page.getByText('Your records did not open')).toBeVisible();
    await expectAccessible(page);
    await page.clock.fastForward('10:00');
    await page.reload();
    await button(page, 'Restore the automatic copy').click();
    await submit(page, 'Restore');
    await expect(button(page, 'Spring Sussex').last()).toBeVisible();
    expect(await storedFarm(page)).toEqual(farm);
  });

  test('an unreadable store is left alone until the keeper chooses', async ({ page }) => {
    const setHead = (text) =>
      page.evaluate((head) => localStorage.setItem('pipday:head', head), text);
    const stored = () =>
      page.evaluate(() =>
        Object.fromEntries(
          Object.entries(localStorage).filter(([key]) => key.startsWith('pipday:')),
        ),
      );
    const whole = await stored();
    await setHead('{');
    const damaged = await stored();
    await page.reload();
    await button(page, 'Try again').click();
    await expect(page.getByText('Your records still did not open')).toBeVisible();
    await button(page, 'Start with no records').click();
    await submit(page, 'Cancel');
    expect(await stored()).toEqual(damaged);
    await setHead(whole['pipday:head']);
    await button(page, 'Try again').click();
    await expect(button(page, 'Spring Sussex').last()).toBeVisible();

    await setHead('{');
    await page.reload();
    await button(page, 'Start with no records').click();
    const [copy] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Save the automatic copy first').click(),
    ]);
    await submit(page, 'Start afresh');
    await expect(page.getByText('No batches yet')).toBeVisible();

    await setHead('{');
    await page.reload();
    await chooseBackup(page, await copy.path());
    await submit(page, 'Restore');
    expect(await storedFarm(page)).toEqual(backedUp);
  });
});
