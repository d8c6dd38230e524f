import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/stories/stories-flow';
import { signUp } from '../support/stories/visitors';

test('Offline stories', async ({ page, context, baseURL, server, stories, expectedErrors }) => {
  expectedErrors.push(/ERR_INTERNET_DISCONNECTED/);
  const author = await signUp(server);
  await author.post({ title: 'Seen before the flight' });
  await stories.open();
  await expect(stories.card('Seen before the flight')).toBeVisible();

  await page.reload();
  // A phone has the app installed, so only the app's own files still load.
  await context.route(`${baseURL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  await author.post({ title: 'Posted meanwhile' });
  await stories.openTab();

  await expect(page.getByRole('alert')).toContainText('You are offline');
  await expect(stories.button('Write')).toBeDisabled();
  await expect(stories.card('Posted meanwhile')).toBeHidden();
  await expectAccessible(page);
  await stories.card('Seen before the flight').click();
  await expect(page.getByRole('heading', { name: 'Seen before the flight' })).toBeVisible();
  await stories.button('Back').click();

  await context.setOffline(false);
  await expect(stories.card('Posted meanwhile')).toBeVisible();
  await expect(stories.button('Write')).toBeEnabled();
  await context.unrouteAll({ behavior: 'ignoreErrors' });
});

test('an unreachable server never looks like an empty feed', async ({
  page,
  server,
  stories,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_FAILED/);
  await (await signUp(server)).post({ title: 'Worth the wait' });
  const cutOff = () => page.route(`${server.url}/**`, (route) => route.abort());
  await cutOff();
  await stories.open();
  await expect(page.getByText('Stories is offline')).toBeVisible();
  await expect(page.getByText('No stories yet')).toBeHidden();

  await page.unrouteAll();
  await stories.button('Try again').click();
  await expect(stories.card('Worth the wait')).toBeVisible();

  await cutOff();
  await stories.restart();
  await expect(page.getByText('Stories is offline')).toBeVisible();
  await expect(stories.card('Worth the wait')).toBeVisible();
  await expect(stories.button('Write')).toBeDisabled();
});

test('a slow call shows a spinner, then gives up after 15 seconds with a retry', async ({
  page,
  stories,
}) => {
  await stories.open('stories=fake&delay=600000');
  await expect(page.getByRole('progressbar', { name: 'Fetching stories' })).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(page.getByText('That took too long')).toBeVisible();
  await stories.button('Try again').click();
  await expect(page.getByRole('progressbar', { name: 'Fetching stories' })).toBeVisible();
});

test('a build with no server says that Stories is not available', async ({ page, stories }) => {
  await stories.open('stories=');
  await expect(page.getByText('Stories is not available')).toBeVisible();
});

test('a reader pages, filters and hides an author without signing in', async ({
  page,
  server,
  stories,
}) => {
  const [regular, seller] = [await signUp(server), await signUp(server, { displayName: 'Deals' })];
  await regular.post({ title: 'The oldest of all', birdName: 'Emu' });
  await Promise.all(Array.from({ length: 44 }, () => regular.post()));
  await seller.post({ title: 'Buy my incubators' });
  await stories.open();

  await stories.card('Buy my incubators').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(stories.card('The oldest of all')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole('radio', { name: 'Duck', exact: true }).click();
  await expect(page.getByText('No stories about this bird yet')).toBeVisible();
  await stories.button('Find a bird').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Emu' }).click();
  await expect(stories.card('The oldest of all')).toBeInViewport();
  await expect(stories.card('A good hatch')).toHaveCount(0);

  await page.getByRole('radio', { name: 'All birds' }).click();
  await stories.card('Buy my incubators').click();
  await expect(stories.button('Edit')).toBeHidden();
  await stories.button('Hide this author').click();
  await stories.button('Hide author').click();
  await expect(stories.button('Write')).toBeVisible();
  await stories.restart();
  await expect(stories.card('A good hatch').first()).toBeVisible();
  await expect(stories.card('Buy my incubators')).toBeHidden();

  await stories.openTab('Settings');
  await page.getByRole('button', { name: /^Account/ }).click();
  await stories.button('Show Deals').click();
  await stories.button('Back').click();
  await stories.openTab();
  await expect(stories.card('Buy my incubators')).toBeVisible();
});
