import {
  button,
  dayRow,
  field,
  figure,
  fill,
  goBack,
  openBatch,
  openTab,
  submit,
} from '../support/batch-screen';
import { aBatch, aFarm } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { seedFarm, storedFarm } from '../support/seed-farm';

test('Outcome validation', async ({ app, page }) => {
  await seedFarm(page, aFarm({ batches: [aBatch({ name: 'Layers', eggsSet: 10 })] }));
  await app.open({ at: '2027-03-21T09:00:00Z' });
  await openBatch(page, 'Layers', 'Actions');
  await button(page, 'Mark hatched').click();
  await fill(page, { Hatched: '8', Pipped: '1', 'Dead in shell': '1', Clear: '2' });
  await button(page, 'Save outcome').click();
  await expect(page.getByRole('alert')).toContainText('add up to 12, more than the 10 eggs set');
  expect((await storedFarm(page)).batches[0].outcome).toBeUndefined();

  await fill(page, { Hatched: '6' });
  await submit(page, 'Save outcome');
  expect((await storedFarm(page)).batches[0].outcome).toMatchObject({ hatched: 6, clear: 2 });
});

test('a hatch runs from readings to its outcome with no network, and survives a restart', async ({
  app,
  page,
  baseURL,
}) => {
  // The app's own files stand for what is installed on the phone. Nothing else can be reached.
  await page.route(
    (url) => url.origin !== new URL(baseURL!).origin,
    (route) => route.abort('internetdisconnected'),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await seedFarm(page, aFarm({ batches: [aBatch({ name: 'Layers', eggsSet: 42 })] }));
  await app.open({ at: '2027-03-07T19:00:00Z' });
  await openBatch(page, 'Layers');
  await button(page, 'Log reading').click();
  await fill(page, { Temperature: '37.6', Humidity: '52' });
  await submit(page, 'Save reading');

  await openTab(page, 'Candling');
  await button(page, 'Record candling').click();
  await fill(page, { Fertile: '36', Clear: '4', 'Early dead': '2' });
  await submit(page, 'Save candling');
  await button(page, 'Edit day 7 candling').click();
  await fill(page, { Fertile: '35', Clear: '5' });
  await submit(page, 'Save candling');
  await expect(figure(page, 'Day 7 candling')).toContainText('35 eggs left');

  await app.returnAt('2027-03-14T19:00:00Z');
  await button(page, 'Record candling').click();
  await fill(page, { Fertile: '35', 'Early dead': '1' });
  await button(page, 'Save candling').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'more than the 35 in the incubator',
  );
  await fill(page, { Fertile: '34' });
  await submit(page, 'Save candling');

  await app.returnAt('2027-03-22T19:00:00Z');
  await openTab(page, 'Table');
  await button(page, 'Record hatch').click();
  await expect(field(page, 'Clear')).toHaveValue('5');
  await fill(page, { Hatched: '29', Pipped: '2', 'Dead in shell': '3' });
  await expect(page.getByText('42 of 42 eggs counted, with 3 early deaths')).toBeVisible();
  await submit(page, 'Save outcome');
  await expect(page.getByText('78.4 %').first()).toBeVisible();

  await page.reload();
  await openTab(page, 'Finished');
  await openBatch(page, 'Layers');
  await expect(figure(page, 'Batch summary')).toContainText(/29 hatched.*Finished.*69.0 % of 42/);
  await expect(dayRow(page, 7)).toContainText('37.6 °C');
  await expect(button(page, 'View report')).toBeVisible();
  await openTab(page, 'Candling');
  await button(page, 'Edit day 14 candling').click();
  await button(page, 'Delete candling').click();
  await submit(page, 'Delete');
  expect((await storedFarm(page)).batches[0].candlings).toMatchObject([{ day: 7, clear: 5 }]);
});

test('an early hatch moves to the brooder by way of its outcome, which can be taken back', async ({
  app,
  page,
}) => {
  await seedFarm(page, aFarm({ batches: [aBatch({ name: 'Layers' })] }));
  await app.open({ at: '2027-03-20T09:00:00Z' });
  await openBatch(page, 'Layers', 'Actions');
  await button(page, 'Move to brooder').click();
  await fill(page, { Hatched: '20' });
  await button(page, 'Save outcome').click();
  await expect(field(page, 'Chicks')).toHaveValue('20');
  await submit(page, 'Start brooding');
  await expect(page.getByRole('heading', { name: 'Brooder', exact: true })).toBeVisible();
  await goBack(page);
  await expect(figure(page, 'Batch summary')).toContainText(/20 hatched.*Brooding/);
  await expect(button(page, 'Open brooder')).toBeVisible();

  await button(page, 'Edit outcome').click();
  await fill(page, { Hatched: '19' });
  await button(page, 'Save outcome').click();
  await expect(page.getByRole('alert')).toContainText('more than the 19 hatched');
  await button(page, 'Delete outcome').click();
  await expect(page.getByText('Its brooder and any losses are deleted too.')).toBeVisible();
  await submit(page, 'Delete');
  await expect(figure(page, 'Batch summary')).toContainText(/Day 20 of 21.*Lockdown/);
});
