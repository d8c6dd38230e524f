import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text as SvgText } from 'react-native-svg';

import DashboardScreen from '@/app/dashboard/dashboard-screen';
import { FarmContext } from '@/context/farm-context';
import { FormatProvider } from '@/context/format-context';
import { type Services, ServicesContext } from '@/context/services-context';
import type { TabRoutes } from '@/lib/routes';

import { aBatch, aFarm, anEntry, anOutcome, openStore } from '../support/farm-builder';
import { MemoryStorage } from '../support/memory-storage';

const Tabs = createBottomTabNavigator<TabRoutes>();
const services = { region: { locale: 'en-GB', decimalMark: '.' } } as Services;
const soldFor = (amount: number) =>
  aBatch({ outcome: anOutcome(), money: [anEntry('sale', amount)] });

it('draws the Dashboard, and leaves it be while another tab saves', async () => {
  const store = await openStore(new MemoryStorage());
  await store.replaceAll(aFarm({ batches: [soldFor(4000)] }));
  const navigation = createNavigationContainerRef<TabRoutes>();
  const onRender = jest.fn();
  render(
    <ServicesContext value={services}>
      <FarmContext value={store}>
        <FormatProvider>
          <NavigationContainer ref={navigation}>
            <Tabs.Navigator>
              <Tabs.Screen name="Dashboard">
                {() => (
                  <Profiler id="dashboard" onRender={onRender}>
                    <DashboardScreen />
                  </Profiler>
                )}
              </Tabs.Screen>
              <Tabs.Screen name="Batches">{() => null}</Tabs.Screen>
            </Tabs.Navigator>
          </NavigationContainer>
        </FormatProvider>
      </FarmContext>
    </ServicesContext>,
  );
  for (const summary of [/^Hatch rate: /, /^Profit: /]) {
    const frame = await screen.findByLabelText(summary, {}, { timeout: 50_000 });
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 340 } } });
  }
  const axisLabels = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children);
  expect(axisLabels).toEqual(expect.arrayContaining(['100 %', '£40']));

  await act(async () => navigation.navigate('Batches'));
  onRender.mockClear();
  await act(() => store.change((farm) => ({ ...farm, batches: [...farm.batches, soldFor(500)] })));
  expect(onRender).not.toHaveBeenCalled();

  await act(async () => navigation.navigate('Dashboard'));
  expect(screen.getByText('+£45')).toBeTruthy();
});
