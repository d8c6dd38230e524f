import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

/** Stands in for any screen whose batch has been deleted, as when an old reminder is tapped. */
export function MissingBatch(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Batch">
      <EmptyState
        icon="egg"
        title="This batch has been deleted"
        body="Its readings, money and reminders went with it."
        action={{
          label: 'Go to Batches',
          onPress: () => navigation.navigate('Tabs', { screen: 'Batches' }, { pop: true }),
        }}
      />
    </Screen>
  );
}
