import sharp from 'sharp';

import { drawCandledEgg } from '../../dev/stories/sample-pictures';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/stories/stories-flow';
import { signUp } from '../support/stories/visitors';

test('a fifth report hides a story, and a moderator decides on it', async ({
  page,
  server,
  stories,
}) => {
  const [author, ...readers] = await Promise.all([1, 2, 3, 4, 5].map(() => signUp(server)));
  const moderator = await signUp(server, { moderator: true });
  const { urls } = (await author.upload(await sharp(Buffer.from(drawCandledEgg())).toBuffer()))
    .body;
  const { id } = await author.post({ title: 'Doubtful advice', photoUrls: urls });
  await Promise.all(readers.map(({ call }) => call('POST', `/stories/${id}/report`)));

  await stories.open();
  await stories.card('Doubtful advice').click();
  await stories.button('Report').click();
  await stories.signIn(moderator.email);
  await stories.button('Report story').click();
  await expect(page.getByText('Reported. Thank you.')).toBeVisible();
  await expect(page.getByText('No stories yet')).toBeVisible();

  await stories.button('Reported stories').click();
  const entry = page.getByRole('group', { name: 'Doubtful advice' });
  await expect(entry).toContainText('5 reports');
  await expect(entry.locator('img')).toHaveJSProperty('naturalWidth', 640);
  await stories.button('Keep hidden').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();

  await page.getByRole('tab', { name: 'Taken down' }).click();
  await stories.button('Restore').click();
  await expect(page.getByText('Nothing taken down')).toBeVisible();
  await stories.button('Back').click();
  await expect(stories.card('Doubtful advice')).toBeVisible();
});

test('a keeper changes their name, signs out for good and deletes their account', async ({
  page,
  server,
  stories,
}) => {
  const keeper = await signUp(server);
  await keeper.post({ title: 'An early story' });
  await stories.open();
  async function openAccount() {
    await stories.openTab('Settings');
    await page.getByRole('button', { name: /^Account/ }).click();
  }

  await openAccount();
  await stories.signIn(keeper.email);
  await stories.button('Change your name').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Hill Farm');
  await stories.button('Save name').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
  await stories.button('Back').click();
  await stories.openTab();
  await expect(stories.card('An early story')).toContainText('Hill Farm');

  await openAccount();
  await stories.button('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  const popup = await stories.openPopup();
  await expect(popup.getByLabel('Email')).toBeVisible();
  await expectAccessible(popup);
  await popup.close();

  await stories.signIn(keeper.email);
  await stories.button('Delete account').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('You are signed out')).toBeVisible();
  await stories.button('Back').click();
  await stories.openTab();
  await expect(page.getByText('No stories yet')).toBeVisible();
  expect(await server.sql('select id from users')).toEqual([]);
});
