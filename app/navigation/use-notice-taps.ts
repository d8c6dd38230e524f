import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { navigationRef } from '@/app/navigation/navigation-ref';
import { useFarmStore } from '@/context/farm-context';
import { useServices } from '@/context/services-context';
import type { Farm } from '@/lib/records/farm';
import type { NoticeTarget } from '@/lib/services/notifier';

/** Pushes, so that a form the keeper was filling in is still there on the way back. */
function show(screen: 'Batch' | 'Brooder', target: NoticeTarget): void {
  const route = navigationRef.getCurrentRoute();
  const shown: NoticeTarget = route?.name === screen ? { ...route.params } : {};
  if (shown.batchId === target.batchId && shown.brooderId === target.brooderId) return;
  navigationRef.dispatch(StackActions.push(screen, target));
}

function openTarget({ batches, brooders }: Farm, { batchId, brooderId }: NoticeTarget): void {
  if (batches.some(({ id }) => id === batchId)) show('Batch', { batchId });
  else if (brooders.some(({ id }) => id === brooderId)) show('Brooder', { brooderId });
  else navigationRef.navigate('Tabs', { screen: 'Batches' }, { pop: true });
}

export function useNoticeTaps(navigatorIsReady: boolean): void {
  const { notifier } = useServices();
  const store = useFarmStore();
  useEffect(() => {
    if (!navigatorIsReady) return;
    return notifier.onTap((target) => openTarget(store.state.getState().farm, target));
  }, [navigatorIsReady, notifier, store]);
}
