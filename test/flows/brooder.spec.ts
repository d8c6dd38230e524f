import { button, figure, fill, goBack, openBatch, openTab, submit } from '../support/batch-screen';
import { aBatch, aFarm, anOutcome, preset } from '../support/farm-builder';
import { expect, test } from '../support/flow';
import { seedFarm } from '../support/seed-farm';

test('bought chicks are brooded without a batch, from the first check to the end', async ({
  app,
  page,
}) => {
  await app.open({ at: '2027-03-01T07:00:00Z' });
  await button(page, /bought chicks/i).click();
  await fill(page, { 'Brooder name': 'Garage', Chicks: '12' });
  await button(page, 'Start brooding').click();
  await expect(page.getByText('Choose a bird.', { exact: true })).toBeVisible();
  await button(page, /^Bird/).click();
  await page.getByRole('radio', { name: 'Chicken' }).click();
  await submit(page, 'Start brooding');
  await expect(figure(page, 'Heat plan')).toContainText(/Week 1This week.*35\.0\s°C/);
  await expect.poll(() => app.pendingNotices()).toHaveLength(42);

  await app.returnAt('2027-03-09T09:00:00Z');
  await expect(figure(page, 'Heat plan')).toContainText(/Week 2This week/);
  await button(page, 'Record a loss').click();
  await fill(page, { 'Chicks lost': '13' });
  await button(page, 'Save loss').click();
  await expect(page.getByText('more than the 12 chicks in the brooder')).toBeVisible();
  await fill(page, { 'Chicks lost': '1' });
  await submit(page, 'Save loss');
  await expect(figure(page, 'Survival')).toContainText('91.7 %');

  await page.reload();
  await openTab(page, 'Brooding');
  await button(page, /Garage.*Week 2 of 6/).click();
  await button(page, 'End brooding').click();
  await submit(page, 'End brooding');
  await expect.poll(() => app.pendingNotices()).toEqual([]);
  await goBack(page);
  await openTab(page, 'Finished');
  await button(page, /Garage.*Ended 9 Mar/).click();
  await button(page, 'Delete brooder').click();
  await submit(page, 'Delete');
  await expect(page.getByText('No batches yet')).toBeVisible();
});

test('a brooder cannot hold more chicks than hatched, and warns of chicks that need feeding', async ({
  app,
  page,
}) => {
  const batch = aBatch({
    name: 'Squabs',
    bird: preset('pigeon'),
    outcome: anOutcome({ hatched: 6 }),
  });
  await seedFarm(page, aFarm({ batches: [batch] }));
  await app.open({ at: '2027-03-19T09:00:00Z' });
  await openTab(page, 'Finished');
  await openBatch(page, 'Squabs', 'Actions');
  await button(page, 'Move to brooder').click();
  await fill(page, { Chicks: '7' });
  await button(page, 'Start brooding').click();
  await expect(page.getByText('more than the 6 hatched')).toBeVisible();
  await fill(page, { Chicks: '6' });
  await submit(page, 'Start brooding');
  await expect(page.getByText('These chicks cannot feed themselves')).toBeVisible();
});
