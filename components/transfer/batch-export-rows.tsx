import { type ReactElement, useState } from 'react';

import { PdfReadySheet } from '@/components/report/pdf-ready-sheet';
import { ExportRow } from '@/components/transfer/export-row';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useFarm } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { incubatorSheet } from '@/lib/exports/incubator-sheet';
import type { Batch } from '@/lib/records/batch';
import { isRunning } from '@/lib/schedule/status';

const SHEET_HINT = 'The day table, with boxes to tick';

interface BatchExportRowsProps {
  batch: Batch;
}

export function BatchExportRows({ batch }: BatchExportRowsProps): ReactElement {
  const farm = useFarm((whole) => whole);
  const format = useFormat();
  const [printing, setPrinting] = useState(false);

  return (
    <>
      <RowGroup title="Print and export" icon="share-2">
        <ListRow
          icon="printer"
          tone="neutral"
          title="Incubator sheet"
          hint={SHEET_HINT}
          onPress={() => setPrinting(true)}
        />
        {isRunning(batch) && <ExportRow kind="calendar" title="Calendar file" batches={[batch]} />}
        <ExportRow kind="batches" title="Summary as CSV" batches={[batch]} />
        <ExportRow kind="readings" title="Readings as CSV" batches={[batch]} />
        <ExportRow kind="money" title="Money as CSV" batches={[batch]} />
      </RowGroup>
      {printing && (
        <PdfReadySheet
          document={incubatorSheet(batch, farm, format)}
          hint={SHEET_HINT}
          onClose={() => setPrinting(false)}
        />
      )}
    </>
  );
}
