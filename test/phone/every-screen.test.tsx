import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigation-ref';
import { sampleFarm } from '@/dev/sample/sample-farm';
import { readRegion } from '@/device/region';

import { openStore } from '../support/farm-builder';
import { phoneStorage } from './doubles/async-storage';
import { launch } from './launch';

const farm = sampleFarm(new Date(), readRegion());
const batchId = farm.batches.find(({ id, outcome }) => !outcome && farm.logs.weighings[id])!.id;
const routes = [
  ...['Batches', 'Dashboard', 'Stories', 'Guides', 'Settings'].map((tab) => [
    'Tabs',
    { screen: tab },
  ]),
  ...['table', 'log', 'candling', 'money', 'actions'].map((tab) => ['Batch', { batchId, tab }]),
  ...['Compare', 'Incubators', 'Birds', 'BirdEditor', 'Reminders', 'Backup', 'Export'].map(
    (name) => [name],
  ),
  ['EditBatch', { batchId }],
  ['Report', { batchId: farm.batches.find(({ outcome }) => outcome)!.id }],
  ['Brooder', { brooderId: farm.brooders[0].id }],
  ['Incubator', { incubatorId: farm.incubators[0].id }],
  ['Guide', { guideId: 'candling' }],
  ['Import', { kind: 'logger', batchId }],
];

/** A browser shows text that is outside a Text. A phone does not. */
const looseText = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text').flatMap(
    ({ children }) => children.filter((child) => typeof child === 'string'),
  );

test('the shipped app draws the screens of a farm with the phone’s own components', async () => {
  await (await openStore(phoneStorage)).replaceAll(farm);
  launch();
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  for (const [name, params] of routes) {
    await act(async () => navigationRef.reset({ routes: [{ name, params }] }));
    await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
    expect({
      name,
      params,
      titled: screen.queryAllByRole('heading').length > 0,
      failures: screen.queryAllByText(/could not be/).map(({ props }) => props.children),
      looseText: looseText(),
    }).toEqual({ name, params, titled: true, failures: [], looseText: [] });
  }
});
