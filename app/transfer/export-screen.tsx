import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ExportRow } from '@/components/transfer/export-row';
import { Callout } from '@/components/ui/callout';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useFarm } from '@/context/farm-context';
import { isRunning } from '@/lib/schedule/status';

export default function ExportScreen(): ReactElement {
  const navigation = useNavigation();
  const batches = useFarm((farm) => farm.batches);
  const running = batches.filter(isRunning);

  if (batches.length === 0) {
    return (
      <Screen title="Export">
        <EmptyState
          icon="upload"
          tone="info"
          title="Nothing to export yet"
          body="Once you have a batch, its records can go to a spreadsheet or a calendar."
          action={{
            label: 'Start batch',
            icon: 'plus',
            onPress: () => navigation.navigate('NewBatch'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Export" className="gap-6">
      <RowGroup title="For a spreadsheet" icon="grid" hint="Each file covers all your batches.">
        <ExportRow kind="batches" title="Batches as CSV" batches={batches} />
        <ExportRow kind="readings" title="Readings as CSV" batches={batches} />
        <ExportRow kind="money" title="Money as CSV" batches={batches} />
      </RowGroup>
      <RowGroup
        title="For a calendar"
        icon="calendar"
        hint={
          running.length > 0
            ? 'It covers every batch that is planned or incubating.'
            : 'No batch is planned or incubating, so there are no dates to export.'
        }
      >
        <ExportRow kind="calendar" title="Calendar file" batches={running} />
      </RowGroup>
      <Callout
        body="These files leave some records out. To keep everything or move to a new phone, make a backup."
        action={{ label: 'Go to backup', onPress: () => navigation.navigate('Backup') }}
      />
    </Screen>
  );
}
