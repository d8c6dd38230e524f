import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ReactElement, useState } from 'react';

import { navigationRef } from '@/app/navigation/navigation-ref';
import { screenLayout } from '@/app/navigation/screen-layout';
import { TabsNavigator } from '@/app/navigation/tabs-navigator';
import { useNoticeTaps } from '@/app/navigation/use-notice-taps';
import { usePalette, useScheme } from '@/context/theme-context';
import type { Routes } from '@/lib/routes';

const Stack = createNativeStackNavigator<Routes>();

const NewBatch = lazy(() => import('@/app/batches/new-batch-screen'));
const EditBatch = lazy(() => import('@/app/batches/edit-batch-screen'));
const Batch = lazy(() => import('@/app/batch/batch-screen'));
const Report = lazy(() => import('@/app/batch/report-screen'));
const Brooder = lazy(() => import('@/app/brooder/brooder-screen'));
const Compare = lazy(() => import('@/app/dashboard/compare-screen'));
const Guide = lazy(() => import('@/app/guides/guide-screen'));
const Incubators = lazy(() => import('@/app/incubators/incubators-screen'));
const Incubator = lazy(() => import('@/app/incubators/incubator-screen'));
const Birds = lazy(() => import('@/app/birds/birds-screen'));
const BirdEditor = lazy(() => import('@/app/birds/bird-editor-screen'));
const Reminders = lazy(() => import('@/app/settings/reminders-screen'));
const Backup = lazy(() => import('@/app/settings/backup-screen'));
const Import = lazy(() => import('@/app/transfer/import-screen'));
const Export = lazy(() => import('@/app/transfer/export-screen'));
const Story = lazy(() => import('@/app/stories/story-screen'));
const StoryEditor = lazy(() => import('@/app/stories/story-editor-screen'));
const Moderation = lazy(() => import('@/app/stories/moderation-screen'));
const Account = lazy(() => import('@/app/settings/account-screen'));

export function RootNavigator(): ReactElement {
  const [ready, setReady] = useState(false);
  useNoticeTaps(ready);
  const { background } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setReady(true)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={TabsNavigator} />
        <Stack.Screen name="NewBatch" component={NewBatch} />
        <Stack.Screen name="EditBatch" component={EditBatch} />
        <Stack.Screen name="Batch" component={Batch} />
        <Stack.Screen name="Report" component={Report} />
        <Stack.Screen name="Brooder" component={Brooder} />
        <Stack.Screen name="Compare" component={Compare} />
        <Stack.Screen name="Guide" component={Guide} />
        <Stack.Screen name="Incubators" component={Incubators} />
        <Stack.Screen name="Incubator" component={Incubator} />
        <Stack.Screen name="Birds" component={Birds} />
        <Stack.Screen name="BirdEditor" component={BirdEditor} />
        <Stack.Screen name="Reminders" component={Reminders} />
        <Stack.Screen name="Backup" component={Backup} />
        <Stack.Screen name="Import" component={Import} />
        <Stack.Screen name="Export" component={Export} />
        <Stack.Screen name="Story" component={Story} />
        <Stack.Screen name="StoryEditor" component={StoryEditor} />
        <Stack.Screen name="Moderation" component={Moderation} />
        <Stack.Screen name="Account" component={Account} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
