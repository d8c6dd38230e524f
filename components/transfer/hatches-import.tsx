import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { FileSheet } from '@/components/transfer/file-sheet';
import { ImportFlow } from '@/components/transfer/import-flow';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useFarm } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { MOST_HATCHES, openHatchesFile } from '@/lib/past-hatches/hatches-importer';
import { hatchesTemplate } from '@/lib/past-hatches/template';
import { paced } from '@/lib/progress';

export function HatchesImport(): ReactElement {
  const navigation = useNavigation();
  const farm = useFarm((whole) => whole);
  const format = useFormat();
  const { now, newId } = useServices();
  const [offering, setOffering] = useState(false);

  return (
    <ImportFlow
      title="Import past hatches"
      open={(text) => openHatchesFile(text, { farm, format, now: now(), newId }, paced())}
      onDone={() => navigation.goBack()}
    >
      <EmptyState
        icon="archive"
        tone="primary"
        title="Bring your earlier hatches along"
        body="Save your spreadsheet as a CSV file, with one hatch to a row. They count on the Dashboard and raise no reminders."
        className="grow-0 py-4"
      />
      <RowGroup hint={`A file may hold up to ${format.count(MOST_HATCHES)} hatches.`}>
        <ListRow
          icon="check-circle"
          title="Each row needs"
          hint="Set date, eggs set and the number hatched."
        />
        <ListRow
          icon="plus-circle"
          tone="info"
          title="It may also have"
          hint="Bird, breed, incubator, the other outcome counts, costs and sales."
        />
        <ListRow
          icon="file-text"
          tone="accent"
          title="Get the template"
          hint="Or keep your own column names."
          onPress={() => setOffering(true)}
        />
      </RowGroup>
      {offering && (
        <FileSheet
          file={hatchesTemplate(format.decimalMark)}
          contents="Fill it in with any spreadsheet app"
          onClose={() => setOffering(false)}
        />
      )}
    </ImportFlow>
  );
}
