import { Platform } from 'react-native';

import { createNotifier } from '@/device/notifier';
import { centre } from '@/test/phone/doubles/notifications';

const aNotice = (id: string, title = 'Lockdown') => ({
  id,
  title,
  body: 'Stop turning the eggs.',
  fireAt: new Date(Date.now() + 3_600_000),
  target: { batchId: 'sussex' },
});

async function allowedNotifier() {
  const notifier = createNotifier();
  expect(await notifier.askPermission()).toBe('granted');
  return notifier;
}

test('schedules, replaces and cancels by id', async () => {
  const notifier = await allowedNotifier();
  for (const notice of [aNotice('a'), aNotice('b'), aNotice('a', 'Hatch day')])
    await notifier.schedule(notice);
  await notifier.cancel('b');
  expect(await notifier.pendingIds()).toEqual(['a']);
  expect(centre.pending.get('a')?.content.title).toBe('Hatch day');
});

test('reports a refusal', async () => {
  centre.answer = 'denied';
  expect(await createNotifier().askPermission()).toBe('denied');
});

test('counts a channel that the keeper switched off as denied', async () => {
  const notifier = await allowedNotifier();
  centre.channels.forEach((channel) => (channel.importance = 2));
  expect(await notifier.permission()).toBe(Platform.OS === 'android' ? 'denied' : 'granted');
});

test('shows notices while the app is open', async () => {
  createNotifier();
  expect(await centre.handler?.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('reports the tap that launched the app once, and later taps as they come', async () => {
  const notifier = await allowedNotifier();
  await notifier.schedule(aNotice('a'));
  await notifier.schedule({ ...aNotice('b'), target: { brooderId: 'shed' } });
  const listener = jest.fn();
  centre.tap('a');
  const stop = notifier.onTap(listener);
  centre.tap('a');
  centre.tap('b');
  stop();
  notifier.onTap(listener);
  expect(listener.mock.calls).toEqual([[{ batchId: 'sussex' }], [{ brooderId: 'shed' }]]);
});
