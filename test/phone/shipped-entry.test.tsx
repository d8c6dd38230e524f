import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { shiftDate, toCalendarDate, toMoment } from '@/lib/dates/calendar';

import { openStore } from '../support/farm-builder';
import { phoneStorage } from './doubles/async-storage';
import { centre } from './doubles/notifications';
import { launch, tap } from './launch';

const type = async (label: RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const pending = (title: string) =>
  [...centre.pending.values()].find(({ content }) => content.title === title);

test('a batch started in the shipped app is stored, and its reminders reach the phone', async () => {
  launch();

  await tap('Start batch');
  await tap('Chicken');
  await type(/^Incubator name/, 'Barn');
  await tap('Forced air');
  await type(/^Capacity/, '48');
  await tap('Next');
  await type(/^Eggs set/, '24');
  await tap('Next');
  expect(centre.answered).toBeNull();
  await tap('Save batch');
  await waitFor(() => expect(centre.answered).toBe('granted'));

  const { batches, incubators } = await (await openStore(phoneStorage.copy())).readAll();
  const today = toCalendarDate(new Date());
  expect(incubators).toMatchObject([{ name: 'Barn', type: 'forcedAir', capacity: 48 }]);
  expect(batches).toMatchObject([{ bird: { name: 'Chicken' }, eggsSet: 24, setDate: today }]);

  const lockdown = pending('Lockdown: Chicken')!;
  expect(toMoment(lockdown.trigger.date)).toBe(`${shiftDate(today, 18)}T08:00`);
  expect(lockdown.content.data).toEqual({ batchId: batches[0].id });
  expect(pending('Hatch day: Chicken')).toBeDefined();
});
