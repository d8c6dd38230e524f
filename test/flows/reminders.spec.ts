import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/axe';
import { aBatch, aBrooder, aFarm } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { pickDate } from '../support/pick-date';
import { seedFarm, storedFarm } from '../support/seed-farm';

async function openReminderSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Reminders/ }).click();
}

test('denied notifications show a banner until they are allowed in the system’s settings', async ({
  app,
  page,
}) => {
  await seedFarm(page, aFarm({ batches: [aBatch()] }));
  await app.open({ switches: 'notifications=denied' });
  await expect(page.getByText('Notifications are off')).toBeVisible();

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByText('Notifications are off')).toBeHidden();
});

test('a tapped reminder opens its batch, its brooder, or the list when it covers several', async ({
  app,
  page,
}) => {
  await seedFarm(
    page,
    aFarm({
      batches: [aBatch({ name: 'Sussex' })],
      brooders: [aBrooder({ startDate: '2027-03-10' })],
    }),
  );
  await app.open();
  await expect.poll(app.pendingNotices).not.toEqual([]);
  const notices = await app.pendingNotices();
  const tap = (title: string) =>
    app.tapNotice(notices.find((notice) => notice.title === title)!.id);

  await page.clock.fastForward('23:00:00');
  await page.getByRole('button', { name: 'Turn the eggs: Sussex Eggs need' }).click();
  await expect(page.getByRole('heading', { name: 'Sussex', level: 1 })).toBeVisible();

  await tap('Check the brooder: Shed brooder');
  await expect(page.getByRole('heading', { name: 'Shed brooder', level: 1 })).toBeVisible();

  await tap('Lockdown: Sussex, and 1 more');
  await expect(page.getByRole('tab', { name: 'Batches', selected: true })).toBeVisible();
});

test('times and switches in Settings change what the phone holds', async ({ app, page }) => {
  const timesOf = async (heading: string) => {
    const notices = (await app.pendingNotices()).filter(({ title }) => title.startsWith(heading));
    return [...new Set(notices.map(({ fireAt }) => fireAt.toISOString().slice(11, 16)))].sort();
  };
  await seedFarm(page, aFarm({ batches: [aBatch()] }));
  await app.open();
  await openReminderSettings(page);

  await pickDate(page, 'Reminder time', '07:15');
  await pickDate(page, 'Add a turning time', '21:00');
  await pickDate(page, 'Add a turning time', '14:00');
  await expect.poll(() => timesOf('Turn')).toEqual(['07:15', '14:00', '21:00']);
  expect(await timesOf('Lockdown')).toEqual(['08:00']);
  await expectAccessible(page);

  await pickDate(page, 'Add a turning time', '14:00');
  await expect(page.getByText('There is already a turning reminder at 14:00.')).toBeVisible();
  await page.getByRole('button', { name: 'Remove 21:00' }).click();
  await page.getByRole('switch', { name: 'Turning' }).click();
  await expect.poll(() => timesOf('Turn')).toEqual([]);
  expect((await storedFarm(page)).settings).toMatchObject({
    reminderTime: '07:15',
    turningTimes: ['14:00'],
    enabledKinds: ['candle', 'lockdown', 'hatch', 'brooderCheck'],
  });

  await page.getByRole('button', { name: 'Send a test reminder' }).click();
  await expect(page.getByText('A test reminder is due in 10 seconds')).toBeVisible();
  await page.clock.fastForward(11_000);
  await expect(page.getByText('Reminders are working')).toBeVisible();
});
