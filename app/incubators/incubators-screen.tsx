import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { IncubatorCard } from '@/components/incubators/incubator-card';
import { IncubatorSheet } from '@/components/incubators/incubator-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { Action } from '@/components/ui/option';
import { Screen } from '@/components/ui/screen';
import { useFarm } from '@/context/farm-context';

export default function IncubatorsScreen(): ReactElement {
  const navigation = useNavigation();
  const incubators = useFarm((farm) => farm.incubators);
  const [adding, setAdding] = useState(false);
  const add: Action = { label: 'Add incubator', icon: 'plus', onPress: () => setAdding(true) };
  const archivedLast = [...incubators].sort((a, b) => Number(a.archived) - Number(b.archived));

  return (
    <Screen title="Incubators" footer={incubators.length > 0 && <Button size="lg" {...add} />}>
      {incubators.length === 0 && (
        <EmptyState
          icon="box"
          tone="primary"
          title="No incubators yet"
          body="Add yours, and each batch gets targets that suit its type."
          action={add}
        />
      )}
      {archivedLast.map((incubator) => (
        <IncubatorCard
          key={incubator.id}
          incubator={incubator}
          onPress={() => navigation.navigate('Incubator', { incubatorId: incubator.id })}
        />
      ))}
      {adding && <IncubatorSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
