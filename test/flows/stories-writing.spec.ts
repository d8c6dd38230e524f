import sharp from 'sharp';

import { drawCandledEgg } from '../../dev/stories/sample-pictures';
import { expectAccessible } from '../support/axe';
import { aBatch, aFarm, anEntry, anOutcome } from '../support/farm-builder';
import { seedFarm } from '../support/seed-farm';
import { expect, test } from '../support/stories/stories-flow';
import { STORY } from '../support/stories/visitors';

test('Own story', async ({ page, server, stories }) => {
  await stories.open();
  await stories.button('Write').click();
  await stories.signIn();

  await stories.title.fill('No');
  await expect(page.getByText('2 / 80')).toBeVisible();
  await stories.button('Post story').click();
  await expect(page.getByText('The title needs at least 3 characters.')).toBeVisible();
  await expect(page.getByText('The story needs at least 20 characters.')).toBeVisible();
  await expectAccessible(page);
  await stories.compose('My first hatch');
  await stories.button('Post story').click();

  await expect(stories.card('My first hatch')).toContainText('Robin Ashby');
  await stories.card('My first hatch').click();
  await stories.button('Edit').click();
  await expect(stories.body).toHaveValue(STORY.body);
  await stories.title.fill('My best hatch');
  await stories.button('Save changes').click();
  await expect(page.getByRole('heading', { name: 'My best hatch' })).toBeVisible();
  await stories.button('Back').click();
  await expect(stories.card('My first hatch')).toBeHidden();

  await stories.card('My best hatch').click();
  await stories.button('Delete').click();
  await stories.button('Delete story').click();
  await expect(page.getByText('No stories yet')).toBeVisible();
  expect(await server.sql('select id from stories')).toEqual([]);

  await stories.button('Write').click();
  await expect(stories.title).toHaveValue('');
  const [{ token }] = await server.sql('select token from sessions');
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(
    token,
  );
});

test('a draft and its photos outlast a restart, and signing in again is one tap', async ({
  page,
  stories,
}) => {
  await stories.open();
  await stories.button('Write').click();
  await stories.signIn();
  await stories.compose('Veins on day 7');
  const buffer = await sharp(Buffer.from(drawCandledEgg())).resize(2400).png().toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    stories.button('Add photos').click(),
  ]);
  await chooser.setFiles(
    [1, 2, 3, 4].map((n) => ({ name: `${n}.png`, mimeType: 'image/png', buffer })),
  );
  await expect(page.getByText('3 / 3')).toBeVisible();
  await expect(stories.button('Add photos')).toBeHidden();
  await stories.button('Remove photo 3').click();

  await stories.restart();
  await stories.button('Write').click();
  await (
    await stories.openPopup()
  )
    .getByRole('button', { name: 'Continue as Robin Ashby' })
    .click();
  await expect(stories.title).toHaveValue('Veins on day 7');
  await expect(page.getByRole('img', { name: 'Photo 2' })).toHaveJSProperty('naturalWidth', 1600);
  await stories.button('Post story').click();
  await expect(stories.card('Veins on day 7').locator('img').first()).toHaveJSProperty(
    'naturalWidth',
    640,
  );

  await stories.restart();
  await stories.card('Veins on day 7').click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' }).last()).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await expect(stories.button('Edit')).toBeVisible();
  await expectAccessible(page);
});

test('a draft outlasts refusals, a lost answer and an ended sign-in, and posts once', async ({
  page,
  server,
  stories,
  expectedErrors,
}) => {
  expectedErrors.push(/status of (401|403|422)/, /ERR_FAILED/);
  await stories.open();
  await stories.button('Write').click();
  await stories.signIn();
  await stories.compose('Against the odds');
  const onNextPost = (handler) => page.route(`${server.url}/stories/*`, handler, { times: 1 });

  for (const status of [403, 422]) {
    const message = `The server’s own words for ${status}.`;
    await onNextPost((route) => route.fulfill({ status, json: { message } }));
    await stories.button('Post story').click();
    await expect(page.getByText(message)).toBeVisible();
  }

  await onNextPost((route) => route.fetch().then(() => route.abort()));
  await stories.button('Post story').click();
  await expect(page.getByText('Stories cannot be reached')).toBeVisible();
  await expect(stories.title).toHaveValue('Against the odds');

  const [{ email }] = await server.sql('select email from users');
  await server.sql('delete from sessions');
  await stories.button('Post story').click();
  await expect(page.getByRole('heading', { name: 'Sign in to post' })).toBeVisible();
  await stories.signIn(email);
  await expect(stories.card('Against the odds')).toBeVisible();
  expect(await server.sql('select title from stories')).toEqual([{ title: 'Against the odds' }]);
});

test('a report is shared as a story, with ROI only once it is switched on', async ({
  page,
  server,
  stories,
}) => {
  const money = [anEntry('eggs', 5000), anEntry('sale', 9000)];
  const batch = aBatch({
    name: 'Spring Sussex',
    setDate: '2024-03-01',
    outcome: anOutcome({ hatchedOn: '2024-03-22' }),
    money,
  });
  await seedFarm(page, aFarm({ batches: [batch] }));
  await stories.open();
  await stories.openTab('Dashboard');
  await stories.card('Spring Sussex').first().click();
  const preview = page.getByRole('group', { name: 'Batch summary' });

  async function share(title: string) {
    await stories.button('Share as story').click();
    await stories.title.fill(title);
    await stories.body.fill(STORY.body);
    await expect(preview).toContainText('83.3 %');
    await expect(preview).not.toContainText('80.0 %');
  }

  await share('Without the money');
  await stories.button('Post story').click();
  await stories.signIn();

  await share('With the money');
  await page.getByRole('switch', { name: 'Share ROI' }).click();
  await expect(preview).toContainText('80.0 %');
  await stories.button('Post story').click();
  await expect(stories.button('Share as story')).toBeVisible();

  const figures = { eggsSet: 24, hatched: 20, hatchRate: 83.3 };
  expect(
    await server.sql('select bird_name, batch_summary from stories order by created_at'),
  ).toEqual([
    { bird_name: 'Chicken', batch_summary: { ...figures, roi: null } },
    { bird_name: 'Chicken', batch_summary: { ...figures, roi: 80 } },
  ]);
});

test('a draft is kept on leaving, until it is discarded', async ({ page, stories }) => {
  await stories.open('stories=fake&refuse=403');
  await stories.button('Write').click();
  await stories.button('Sign in').click();
  await stories.compose('Second thoughts');
  await stories.button('Post story').click();
  await expect(page.getByText('The server refused that.')).toBeVisible();
  await stories.button('Back').click();

  await stories.button('Write').click();
  await expect(stories.title).toHaveValue('Second thoughts');
  await stories.button('Discard draft').click();
  await stories.button('Discard').click();
  await stories.button('Write').click();
  await expect(stories.title).toHaveValue('');
});
