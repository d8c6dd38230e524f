import { type ReactElement, useState } from 'react';

import { CautionList } from '@/components/birds/caution-list';
import { FreePlacesCard } from '@/components/incubators/free-places-card';
import { IncubatorActions } from '@/components/incubators/incubator-actions';
import { IncubatorCard } from '@/components/incubators/incubator-card';
import { IncubatorSheet } from '@/components/incubators/incubator-sheet';
import { StaysCard } from '@/components/incubators/stays-card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useFarm } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import { staysIn } from '@/lib/incubators/occupancy';
import { machineWarnings } from '@/lib/incubators/warnings';
import type { RouteProps } from '@/lib/routes';

export default function IncubatorScreen({ route }: RouteProps<'Incubator'>): ReactElement {
  const { incubatorId } = route.params;
  const today = useToday();
  const incubator = useFarm(({ incubators }) => incubators.find(({ id }) => id === incubatorId));
  const batches = useFarm((farm) => farm.batches);
  const [editing, setEditing] = useState(false);
  const stays = staysIn(batches, incubatorId, today);

  if (!incubator) {
    return (
      <Screen title="Incubator">
        <EmptyState
          icon="box"
          title="This incubator has been deleted"
          body="Go back to see the others."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Incubator"
      right={
        <IconButton
          icon="edit-2"
          tone="primary"
          label="Edit incubator"
          onPress={() => setEditing(true)}
        />
      }
    >
      <IncubatorCard incubator={incubator} />
      {stays.length === 0 ? (
        <EmptyState
          compact
          icon="calendar"
          title="Nothing in it, and nothing planned"
          body="Start a batch in it to see a timeline with the free places."
        />
      ) : (
        <>
          <StaysCard stays={stays} />
          <CautionList cautions={machineWarnings(incubator, batches, today)} />
          <FreePlacesCard capacity={incubator.capacity} stays={stays} />
        </>
      )}
      <IncubatorActions incubator={incubator} />
      {editing && <IncubatorSheet incubator={incubator} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
