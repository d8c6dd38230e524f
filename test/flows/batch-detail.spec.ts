import { expectAccessible } from '../support/axe';
import {
  button,
  dayRow,
  field,
  figure,
  fill,
  openBatch,
  openTab,
  submit,
} from '../support/batch-screen';
import { aBatch, aFarm, anEntry, aReading } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { pickDate } from '../support/pick-date';
import { seedFarm, storedFarm } from '../support/seed-farm';

const batch = aBatch({ name: 'Layers' });

test('readings are flagged, back-dated, edited and deleted', async ({ app, page }) => {
  await seedFarm(
    page,
    aFarm({ batches: [batch], logs: { turns: { [batch.id]: ['2027-03-18T08:00'] } } }),
  );
  await app.open({ at: '2027-03-19T09:00:00Z' });
  await openBatch(page, 'Layers');
  await expect(dayRow(page, 19)).toBeInViewport({ ratio: 1 });
  await expect(dayRow(page, 19)).toContainText(/Fri 19 Mar.*68 %.*Off.*Today.*Lockdown/);
  await expect(dayRow(page, 18)).toContainText('1 done');

  await button(page, 'Log reading').click();
  await expect(field(page, 'Temperature')).toBeFocused();
  await page.keyboard.type('99.5');
  await button(page, 'Save reading').click();
  await expect(page.getByText('Did you mean 99.5 °F?')).toBeVisible();
  await fill(page, { Temperature: '38,1', Humidity: '50' });
  await submit(page, 'Save reading');
  await expect(dayRow(page, 19).getByText('38.1 °C high')).toHaveCSS('color', 'rgb(185, 28, 28)');
  await expect(dayRow(page, 19)).toContainText('50 % low');

  await openTab(page, 'Log');
  await expect(page.getByRole('img', { name: /Chart of humidity/ })).toBeVisible();
  await button(page, '38.1 °C high').click();
  await fill(page, { Temperature: '38', Note: 'Lid was ajar' });
  await pickDate(page, 'Date', '2027-03-18');
  await pickDate(page, 'Time', '21:30');
  await submit(page, 'Save reading');
  await expect(page.getByRole('heading', { name: 'Day 18 · Thu 18 Mar' })).toBeVisible();
  await button(page, '21:30 38.0 °C 50 % Lid was ajar').click();
  await button(page, 'Delete reading').click();
  await submit(page, 'Delete');
  await expect(page.getByText('No readings yet')).toBeVisible();
});

test('a failed write says so and keeps the form', async ({ app, page }) => {
  await seedFarm(page, aFarm({ batches: [batch], settings: { unit: 'F' } }));
  await app.open();
  await openBatch(page, 'Layers');
  await button(page, 'Log reading').click();
  await fill(page, { Temperature: '99.7' });
  const working = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save reading').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(field(page, 'Temperature')).toHaveValue('99.7');
  expect((await storedFarm(page)).logs.readings).toEqual({});

  await working.evaluate((setItem) => void (Storage.prototype.setItem = setItem));
  await submit(page, 'Save reading');
  await expect(dayRow(page, 1)).toContainText('99.7 °F');
  expect((await storedFarm(page)).logs.readings[batch.id]).toEqual([
    {
      id: expect.any(String),
      at: expect.stringMatching(/^2027-03-01T09/),
      tempC: expect.closeTo(37.61),
    },
  ]);
});

test('a log that cannot be read is not shown as empty', async ({ app, page }) => {
  const readings = { [batch.id]: [aReading('2027-03-01T08:00', 37.7)] };
  await seedFarm(page, aFarm({ batches: [batch], logs: { readings } }));
  await app.open();
  await button(page, 'Layers').last().waitFor();
  const working = await page.evaluateHandle(() => Storage.prototype.getItem);
  await page.evaluate(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Busy');
    };
  });
  await openBatch(page, 'Layers');
  await expect(page.getByRole('alert')).toContainText('The log could not be opened');

  await working.evaluate((getItem) => void (Storage.prototype.getItem = getItem));
  await button(page, 'Try again').click();
  await expect(dayRow(page, 1)).toContainText('37.7 °C');
});

test('the day rolls over at midnight, and a late hatch waits for its keeper', async ({
  app,
  page,
}) => {
  await seedFarm(page, aFarm({ batches: [batch] }));
  await app.open({ at: '2027-03-21T23:50:00Z' });
  await openBatch(page, 'Layers');
  const summary = figure(page, 'Batch summary');
  await expect(summary).toContainText(/Day 21 of 21.*expected 21–22 Mar/);
  await expect(page.getByRole('listitem')).toHaveCount(21);

  await page.clock.fastForward('11:00');
  await expect(summary).toContainText('Due today');
  await expect(dayRow(page, 22)).toContainText('Today');
  await expect(page.getByText('Keep the lid shut and wait.')).toBeVisible();

  await app.returnAt('2027-03-23T08:00:00Z');
  await expect(summary).toContainText(/1 day past due.*Hatching/);
  await expect(dayRow(page, 23)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Record hatch')).toBeInViewport();
  await expectAccessible(page);
});

test('a logger’s days show their range and time out of range', async ({ app, page }) => {
  const intervals = [37.5, 39, 39, 37.4].map((tempC, step) => [
    `2027-03-01T08:${step}0`,
    [tempC, tempC, tempC, 10],
    null,
  ]);
  await seedFarm(page, aFarm({ batches: [batch], logs: { intervals: { [batch.id]: intervals } } }));
  await app.open();
  await openBatch(page, 'Layers');
  await expect(dayRow(page, 1)).toContainText(/Logger 37.4–39.0 °C.*high for about 20 min/);
  await openTab(page, 'Log');
  await expect(page.getByRole('img', { name: /^Chart of/ })).toHaveAccessibleName(
    /from 37.4 to 39.0 °C/,
  );
  await expectAccessible(page);
  await button(page, 'Import logger file or remove data').click();
  await expect(button(page, 'Remove logger readings')).toBeVisible();
});

test('a batch is abandoned, resumed, then deleted with all that is its own', async ({
  app,
  page,
}) => {
  const logs = { readings: { [batch.id]: [aReading('2027-03-01T10:00', 37.5)] } };
  await seedFarm(page, aFarm({ batches: [{ ...batch, money: [anEntry('eggs', 3000)] }], logs }));
  await app.open({ at: '2027-03-09T09:00:00Z' });
  await openBatch(page, 'Layers', 'Actions');
  await button(page, 'Abandon batch').click();
  await pickDate(page, 'Ended on', '2027-03-08');
  await submit(page, 'Abandon');
  await expect(figure(page, 'Batch summary')).toContainText(/Ended on day 8.*Abandoned/);
  await expect(button(page, 'Mark hatched')).toBeHidden();
  await button(page, 'Resume batch').click();
  await submit(page, 'Resume');
  await expect(figure(page, 'Batch summary')).toContainText(/Day 9 of 21.*Incubating/);
  await expectAccessible(page);

  await button(page, 'Delete batch').click();
  await submit(page, 'Cancel');
  await button(page, 'Delete batch').click();
  await submit(page, 'Delete');
  await expect(page.getByText('No batches yet')).toBeVisible();
  expect(await storedFarm(page)).toEqual(aFarm());
});
